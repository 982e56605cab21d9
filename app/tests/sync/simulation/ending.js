import assert from 'node:assert/strict';
import { ENTITY_TYPES, parentIdOf } from '../../../../protocol/entities.js';
import { findEntry } from '../../../src/database/entries.js';
import {
  allowingRefusal,
  MARKED_FIELDS,
  recordsOn,
  settleOne,
} from './actions.js';

const MOST_ROUNDS = 25;

/** With the line mended, everyone syncs and settles until nothing is left. */
export async function settleEverything(campaign, firstPick) {
  let pick = firstPick;
  campaign.phones.forEach(phone => (phone.clockAheadMs = 0));

  for (let round = 0; round < MOST_ROUNDS; round++) {
    let isQuiet = true;
    for (const phone of campaign.phones) {
      const hadUnsent = (await phone.unsentCount()) > 0;
      const logs = hadUnsent
        ? await phone.syncBothWays()
        : [await phone.sync.download()];
      logs.forEach(({ message }) => assert.equal(message.error, undefined));
      for (const { id } of await phone.problems.list()) {
        const problem = await phone.problems.get(id);
        await (problem &&
          allowingRefusal(settleOne(campaign, phone, problem, pick++)));
      }
      isQuiet &&= !hadUnsent && !logs[0].message.restored;
    }
    if (isQuiet) {
      return;
    }
  }
  const left = await Promise.all(
    campaign.phones.map(phone => phone.db.query('SELECT * FROM outbox')),
  );
  assert.fail(`Unsent work has no way out: ${JSON.stringify(left)}`);
}

const byId = records =>
  Object.fromEntries(records.map(record => [record.id, record]));

async function assertPhonesMatch({ phones }, rows) {
  for (const phone of phones) {
    for (const type of ENTITY_TYPES) {
      const ofSite = rows.filter(
        row => row.siteId === phone.siteId() && row.entityType === type,
      );
      assert.deepEqual(
        byId(await recordsOn(phone, type)),
        byId(ofSite.map(row => row.data)),
      );
    }
  }
}

function assertNoEditIsLost({ saved, replaced, deleted }, rows) {
  const places = new Map();
  for (const { entityType, data, siteId } of rows) {
    for (const mark of MARKED_FIELDS[entityType]
      .map(field => data[field])
      .filter(text => saved.has(text))) {
      assert.equal(siteId, saved.get(mark).siteId, `${mark} crossed sites`);
      places.set(mark, [...(places.get(mark) ?? []), entityType]);
    }
  }
  for (const [mark, { id }] of saved) {
    assert.ok(
      places.has(mark) || replaced.has(mark) || deleted.has(id),
      `${mark} was lost`,
    );
  }
}

async function assertEachRecordArrivedOnce({ made, completed, deleted }, rows) {
  const stored = new Map(rows.map(row => [row.id, row]));
  assert.deepEqual(
    [...stored.keys()].filter(id => !made.has(id)),
    [],
    'records that nobody made',
  );

  for (const [madeId, { phone, type }] of made) {
    // The phone that made it knows whether it was merged into a twin.
    const entry = await findEntry(phone.db, type, madeId);
    const row = entry && stored.get(entry.data.id);
    assert.ok(row || deleted.has(madeId), `a ${type} was lost`);
    assert.equal(row?.siteId ?? phone.siteId(), phone.siteId());
    assert.ok(
      !row || type === 'participant' || stored.has(parentIdOf(type, row.data)),
    );
    if (completed.has(madeId)) {
      assert.equal(
        row.data.status,
        'submitted',
        `a completed ${type} was not submitted`,
      );
    }
  }
}

export async function assertNothingWentWrong(campaign) {
  const { server, siteIds } = campaign;
  const rows = (
    await Promise.all(siteIds.map(siteId => server.rows('records', { siteId })))
  ).flat();
  await assertPhonesMatch(campaign, rows);
  assertNoEditIsLost(campaign, rows);
  await assertEachRecordArrivedOnce(campaign, rows);
}
