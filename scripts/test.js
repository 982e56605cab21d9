import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { buildSqlite } from './buildSqlite.js';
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
    needs: 'better-sqlite3',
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
  {
    name: 'package',
    needs: 'PostgreSQL',
    // It installs from the registry several times, which takes minutes.
    onlyInCi: true,
    command: nodeTests(filesIn('scripts/tests')),
  },
];

const FINDERS = {
  PostgreSQL: findPostgresFolder,
  Chromium: findChromium,
  'better-sqlite3': buildSqlite,
};
const { CI } = process.env;

async function passes({ name, command: [program, ...args] }) {
  const postgres =
    name === 'postgres' ? await startScratchPostgres() : undefined;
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

async function outcomeOf(step) {
  if (step.onlyInCi && !CI && !asked.includes(step.name)) {
    return `skipped: runs in CI, or with npm test -- ${step.name}`;
  }
  if (step.needs && !FINDERS[step.needs]()) {
    return `${CI ? 'FAILED' : 'skipped'}: ${step.needs} was not found`;
  }
  return (await passes(step)) ? 'passed' : 'FAILED';
}

const outcomes = new Map();
for (const step of STEPS) {
  if (asked.length > 0 && !asked.includes(step.name)) continue;
  console.log(`\n=== ${step.name}`);
  outcomes.set(step.name, await outcomeOf(step));
}

console.log();
for (const [name, outcome] of outcomes) console.log(name.padEnd(10) + outcome);
const [passed, failed, skipped] = ['passed', 'FAILED', 'skipped'].map(
  word => [...outcomes.values()].filter(text => text.startsWith(word)).length,
);
console.log(
  `\n${passed} passed, ${failed} failed${skipped ? `, ${skipped} skipped` : ''}`,
);
process.exitCode = failed > 0 ? 1 : 0;
