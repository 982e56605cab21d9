import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { buildSqlite } from './buildSqlite.js';
import { startScratchPostgres } from './scratchPostgres.js';

// A long run of the sync simulation: npm run simulate -- --histories 10000 --seed 100

const HISTORIES_A_SEED = 250;

const { values } = parseArgs({
  options: {
    histories: { type: 'string', default: '10000' },
    seed: { type: 'string', default: '100' },
    workers: { type: 'string', default: String(availableParallelism()) },
  },
});
const [histories, firstSeed, workers] = [
  values.histories,
  values.seed,
  values.workers,
].map(Number);
if (
  ![histories, firstSeed, workers].every(
    value => Number.isInteger(value) && value > 0,
  )
) {
  throw new Error(
    '--histories, --seed and --workers take whole numbers above 0.',
  );
}
if (!buildSqlite()) throw new Error('better-sqlite3 could not be built.');

const postgres = await startScratchPostgres({ fsync: 'off' });
const tally = { passed: 0, failedSeeds: 0 };
let started = 0;

async function work() {
  while (started < histories) {
    const seed = firstSeed + started / HISTORIES_A_SEED;
    const runs = Math.min(HISTORIES_A_SEED, histories - started);
    started += HISTORIES_A_SEED;
    const child = spawn(
      process.execPath,
      ['app/tests/sync/simulation.node.js'],
      {
        env: {
          ...process.env,
          TEST_DATABASE_URL: postgres.url,
          SIMULATION_RUNS: runs,
          SIMULATION_SEED: seed,
        },
        stdio: ['ignore', 'pipe', 'inherit'],
      },
    );
    const [output, [code]] = await Promise.all([
      child.stdout.toArray(),
      once(child, 'exit'),
    ]);
    if (code === 0) tally.passed += runs;
    else tally.failedSeeds++;
    console.log(
      code === 0
        ? `seed ${seed}: ${runs} passed`
        : `seed ${seed} FAILED\n${output.join('')}`,
    );
  }
}

await Promise.all(Array.from({ length: workers }, work)).finally(
  postgres.remove,
);
console.log(
  `${tally.passed} histories passed, ${tally.failedSeeds} seeds failed`,
);
process.exitCode = tally.failedSeeds > 0 ? 1 : 0;
