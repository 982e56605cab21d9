import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import {
  madeUpBaseline,
  madeUpParticipant,
  madeUpVisit,
} from '../../demo/madeUpRecords.js';

let lastNumber = 90000;

export const newParticipant = (user, overrides) =>
  madeUpParticipant(user, ++lastNumber, overrides);

/** A participant on the server, with a baseline and a visit that are sent with this status. */
export async function storePerson(user, status = 'complete') {
  const participant = await user.store('participant', newParticipant(user));
  return {
    participant,
    baseline: await user.store(
      'baselineForm',
      madeUpBaseline(participant, { status }),
    ),
    visit: await user.store('visit', madeUpVisit(participant, { status })),
  };
}

export const makeJpeg = (width = 64, height = 48) =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      noise: { type: 'gaussian', mean: 128, sigma: 30 },
    },
  })
    .jpeg()
    .toBuffer();

export const imageFieldsFor = (visit, overrides) => ({
  id: randomUUID(),
  visitId: visit.id,
  caption: 'ตับกลีบขวา',
  region: 'liver',
  takenAt: '2026-11-02T03:00:00.000Z',
  ...overrides,
});

export const storeImage = async (user, visit) =>
  (await user.sendImage(imageFieldsFor(visit), await makeJpeg())).json().image;

export const verdict = ({ outcome, reason }) =>
  [outcome, reason].filter(Boolean).join(' ');
