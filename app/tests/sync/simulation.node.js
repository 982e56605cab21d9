import { after, test } from 'node:test';
import fc from 'fast-check';
import { startTestServer } from '../../../server/tests/support/server.js';
import { ACTIONS, allowingRefusal } from './simulation/actions.js';
import { PHONE_COUNT, startCampaign } from './simulation/campaign.js';
import {
  assertNothingWentWrong,
  settleEverything,
} from './simulation/ending.js';
import { FAULTS } from './simulation/faults.js';

// `npm run simulate` sets these for a long run.
const numRuns = Number(process.env.SIMULATION_RUNS ?? 30);
const seed = Number(process.env.SIMULATION_SEED ?? 1);

const server = await startTestServer();
after(server.close);

const WEIGHTS = {
  register: 4,
  editParticipant: 3,
  addForm: 4,
  editForm: 4,
  completeForm: 2,
  addImage: 2,
  changeImage: 2,
  settle: 4,
  upload: 6,
  download: 3,
  bothWays: 4,
};

const step = fc.record({
  action: fc.constantFrom(
    ...Object.keys(ACTIONS).flatMap(name =>
      Array(WEIGHTS[name] ?? 1).fill(name),
    ),
  ),
  // The second site's one phone gets a smaller share.
  phone: fc.nat(2 * PHONE_COUNT - 2).map(n => n % PHONE_COUNT),
  pick: fc.nat(59),
  variant: fc.nat(59),
  faults: fc.array(fc.constantFrom(...Object.keys(FAULTS)), { maxLength: 3 }),
});

async function playHistory(steps, endingPick) {
  const campaign = await startCampaign(server);
  try {
    for (const { action, phone, ...details } of steps) {
      await allowingRefusal(
        ACTIONS[action](campaign, campaign.phones[phone], details),
      );
    }
    await settleEverything(campaign, endingPick);
    await assertNothingWentWrong(campaign);
  } finally {
    campaign.phones.forEach(phone => phone.db.close());
  }
}

test(`${numRuns} random histories of four phones at two sites lose, double and leak nothing`, () =>
  fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.array(step, { maxLength: 100, size: 'max' })),
      fc.nat(5),
      playHistory,
    ),
    {
      numRuns,
      seed,
    },
  ));
