#!/usr/bin/env node
const USAGE = `Usage:
  cca-capture demo              Run the demo on this machine, with made-up data
  cca-capture serve             Run the real server
  cca-capture admin add EMAIL   Print a one-time link that sets up or resets an administrator
  cca-capture admin remove EMAIL
                                End an administrator's access
  cca-capture restored          After a restore from a backup, end all sessions and links

Settings come from the environment. The demo reads PORT and DATA_DIR. The others need
DATABASE_URL, SECRET_KEY and PUBLIC_URL, and serve needs more: see docs/deployment.md.`;

const COMMANDS = ['demo', 'serve', 'admin', 'restored'];

const explain = error =>
  error.syscall === 'listen' || error.syscall === 'bind'
    ? `Cannot listen on ${error.address} port ${error.port} (${error.code}). ${
        error.code === 'EADDRINUSE'
          ? 'Another program uses it: stop that, or set PORT.'
          : 'Set another PORT or HOST.'
      }`
    : error.message;

const words = process.argv.slice(2);
const [name, ...args] = words;
if (name === 'help' || words.includes('--help') || words.includes('-h')) {
  console.log(USAGE);
} else if (!COMMANDS.includes(name) || (name !== 'admin' && args.length > 0)) {
  console.error(USAGE);
  process.exitCode = 2;
} else {
  try {
    // Loaded on demand, so that one command never pays for another's libraries.
    const { run } = await import(`./commands/${name}.js`);
    await run(args, process.env);
  } catch (error) {
    console.error(`cca-capture: ${explain(error)}`);
    process.exit(1);
  }
}
