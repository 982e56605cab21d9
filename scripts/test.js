import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { findChromium, findPostgresFolder } from './programs.js';
import { startScratchPostgres } from './scratchPostgres.js';

// Lint and every test. Name some steps to run only those: npm test -- server browser

const filesIn = (folder, ending = '.test.js') =>
  (existsSync(folder) ? readdirSync(folder) : [])
    .filter(name => name.endsWith(ending))
    .map(name => join(folder, name));
const nodeTests = (...files) => [
  process.execPath,
  '--test',
  '--test-reporter=spec',
  ...files.flat(),
];
const npm = (...args) => ['npm', 'run', '--silent', ...args];

const serverTests = () => [
  ...filesIn('server/tests'),
  ...filesIn('server/tests/portal'),
];

const STEPS = [
  { name: 'lint', command: npm('lint') },
  { name: 'protocol', command: nodeTests(filesIn('protocol/tests')) },
  { name: 'server', command: nodeTests(serverTests()) },
  {
    name: 'postgres',
    needs: 'PostgreSQL',
    command: nodeTests(serverTests(), filesIn('server/tests/postgres')),
  },
  {
    name: 'sync',
    command: nodeTests(
      ['database', 'sync', 'session'].flatMap(part =>
        filesIn(`app/tests/${part}`, '.node.js'),
      ),
    ),
  },
  { name: 'app', command: npm('--prefix', 'app', 'test') },
  { name: 'bundle', command: npm('--prefix', 'app', 'bundle') },
  { name: 'web', command: npm('--prefix', 'app', 'build:web') },
  {
    name: 'browser',
    needs: 'Chromium',
    command: nodeTests('--test-concurrency=2', filesIn('e2e')),
  },
];

const FOUND = { PostgreSQL: findPostgresFolder(), Chromium: findChromium() };

async function passes({ needs, command: [program, ...args] }) {
  const postgres =
    needs === 'PostgreSQL' ? await startScratchPostgres() : undefined;
  const env = { ...process.env, TEST_DATABASE_URL: postgres?.url };
  const { status } = spawnSync(program, args, { stdio: 'inherit', env });
  postgres?.remove();
  return status === 0;
}

const asked = process.argv.slice(2);
const unknown = asked.find(name => !STEPS.some(step => step.name === name));
if (unknown) {
  console.error(
    `No step is called "${unknown}". Steps: ${STEPS.map(step => step.name).join(', ')}`,
  );
  process.exit(2);
}

const summary = [];
for (const step of STEPS.filter(
  ({ name }) => asked.length === 0 || asked.includes(name),
)) {
  console.log(`\n=== ${step.name}`);
  let outcome;
  if (step.needs && !FOUND[step.needs]) {
    outcome = `${process.env.CI ? 'FAILED' : 'skipped'}: ${step.needs} was not found`;
  } else {
    outcome = (await passes(step)) ? 'passed' : 'FAILED';
  }
  summary.push(`${step.name.padEnd(10)}${outcome}`);
  if (outcome.startsWith('FAILED')) process.exitCode = 1;
}
console.log(`\n${summary.join('\n')}`);
