#!/usr/bin/env node
const USAGE = `Usage:
  cca-capture demo   Run the demo on this machine, with made-up data (PORT, DATA_DIR)`;

// Loaded on demand, so that one command never pays for another's libraries.
const COMMANDS = new Map([['demo', () => import('./commands/demo.js')]]);

const [name, ...args] = process.argv.slice(2);
if (COMMANDS.has(name)) {
  try {
    const { run } = await COMMANDS.get(name)();
    await run(args, process.env);
  } catch (error) {
    console.error(`cca-capture: ${error.message}`);
    process.exit(1);
  }
} else if (['help', '--help', '-h'].includes(name)) {
  console.log(USAGE);
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
