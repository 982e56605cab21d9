import fc from 'fast-check';
import { ACTIONS, allowingRefusal } from './actions.js';
import { PHONE_COUNT, startCampaign } from './campaign.js';
import { assertNothingWentWrong, settleEverything } from './ending.js';
import { FAULTS } from './faults.js';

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

/** Up to 100 steps, and a number that decides the choices made at the end. */
export const histories = fc.noBias(
  fc.tuple(fc.array(step, { maxLength: 100, size: 'max' }), fc.nat(5)),
);

export async function playHistory(server, [steps, endingPick]) {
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
