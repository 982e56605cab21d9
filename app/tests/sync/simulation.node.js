import { after, test } from 'node:test';
import fc from 'fast-check';
import { startTestServer } from '../../../server/tests/support/server.js';
import { histories, playHistory } from './simulation/histories.js';
import { RARE_HISTORIES } from './simulation/rareHistories.js';

// `npm run simulate` sets these for a long run.
const numRuns = Number(process.env.SIMULATION_RUNS ?? 30);
const seed = Number(process.env.SIMULATION_SEED ?? 1);
// Shrinking a failed history takes minutes.
const endOnFailure = !process.env.SIMULATION_SHRINK;

const server = await startTestServer();
after(server.close);

test(`${numRuns} random histories of four phones at two sites lose, double and leak nothing`, () =>
  fc.assert(
    fc.asyncProperty(histories, history => playHistory(server, history)),
    { numRuns, seed, includeErrorInReport: true, endOnFailure },
  ));

for (const [name, history] of Object.entries(RARE_HISTORIES)) {
  test(`nothing goes wrong when ${name}`, () => playHistory(server, history));
}
