import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import {
  changeOf,
  madeUpBaseline,
  madeUpVisit,
} from '../demo/madeUpRecords.js';
import {
  imageFieldsFor,
  makeJpeg,
  newParticipant,
  storeImage,
  storePerson,
  verdict,
} from './support/records.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(server.close);

const officerA = await server.as('officer');
const intruder = await server.as(
  await server.addAccount('site-b', 'supervisor'),
);
const theirs = await storePerson(officerA, 'draft');
const theirImage = await storeImage(officerA, theirs.visit);
const own = await storePerson(intruder, 'draft');

const siteA = () => server.rows('records', { siteId: 'site-a' });
const untouched = await siteA();
afterEach(async () => assert.deepEqual(await siteA(), untouched));

function assertTellsNothing(result, expected) {
  assert.equal(verdict(result), expected);
  assert.equal(result.serverSnapshot, undefined);
  assert.ok(!result.version && !result.status);
}

test('a download holds only the own site, whatever the request says', async () => {
  const page = await intruder.download({ siteId: 'site-a' });
  const records = [
    page.participants,
    page.baselineForms,
    page.visits,
    page.images,
  ].flat();
  assert.deepEqual(
    records.map(record => record.id),
    [own.participant.id, own.baseline.id, own.visit.id],
  );
  assert.ok(!page.staff.some(person => person.id === officerA.id));
});

test('by record ID, with a right or a stale version: no change and no conflict snapshot', async () => {
  const underOwn = {
    siteId: 'site-b',
    participantId: own.participant.id,
    examinerId: intruder.id,
  };
  const attempts = [
    [
      'participant',
      { ...theirs.participant, siteId: 'site-b', registeredBy: intruder.id },
    ],
    ['baselineForm', { ...theirs.baseline, ...underOwn }],
    [
      'visit',
      { ...theirs.visit, ...underOwn, id: theirs.visit.id.toUpperCase() },
    ],
    ['image', { ...theirImage, siteId: 'site-b', visitId: own.visit.id }],
  ];
  for (const [type, data] of attempts) {
    for (const baseVersion of [0, 1, 7]) {
      const result = await intruder.change(type, data, {
        baseVersion,
        reopen: { reason: '' },
      });
      assertTellsNothing(result, 'refused wrong_site');
    }
  }
  const reply = await intruder.sendImage(
    imageFieldsFor(own.visit, { id: theirImage.id }),
    await makeJpeg(),
  );
  assert.equal(reply.json().code, 'wrong_site');
});

test('by siteId, on a new record or by moving an own one', async () => {
  const planted = newParticipant(intruder, { siteId: 'site-a' });
  assertTellsNothing(
    await intruder.change('participant', planted),
    'refused wrong_site',
  );
  const moved = await intruder.change('visit', {
    ...own.visit,
    siteId: 'site-a',
  });
  assert.equal(verdict(moved), 'refused wrong_site');
});

test('by parent ID, which looks like a parent that does not exist', async () => {
  const parent = {
    ...theirs.participant,
    siteId: 'site-b',
    registeredBy: intruder.id,
  };
  assertTellsNothing(
    await intruder.change('visit', madeUpVisit(parent)),
    'refused missing_parent',
  );
  assertTellsNothing(
    await intruder.change('baselineForm', madeUpBaseline(parent)),
    'refused missing_parent',
  );
  const moved = await intruder.change('visit', {
    ...own.visit,
    participantId: parent.id,
  });
  assert.equal(verdict(moved), 'refused missing_parent');
});

test('by examiner, registrar or author', async () => {
  const attempts = {
    examinerId: changeOf(
      'visit',
      madeUpVisit(own.participant, { examinerId: officerA.id }),
    ),
    registeredBy: changeOf(
      'participant',
      newParticipant(intruder, { registeredBy: officerA.id }),
    ),
    editedBy: changeOf('participant', newParticipant(intruder), {
      editedBy: officerA.id,
    }),
  };
  for (const [field, change] of Object.entries(attempts)) {
    const [result] = await intruder.upload(change);
    assert.deepEqual(
      [result.reason, result.fields],
      ['invalid', { [field]: 'not_staff' }],
    );
  }
  const reply = await intruder.sendImage(
    imageFieldsFor(own.visit, { editedBy: officerA.id }),
    await makeJpeg(),
  );
  assert.deepEqual(reply.json().fields, { editedBy: 'not_staff' });
});

test('by program ID', async () => {
  const twin = newParticipant(intruder, {
    programId: `000${theirs.participant.programId}`,
  });
  assertTellsNothing(
    await intruder.change('participant', twin),
    'refused program_id_taken',
  );
});

test('by cursor or commit', async () => {
  const { cursor, head } = await officerA.download({ limit: 1 });
  assert.equal(
    (await intruder.download({ since: cursor })).code,
    'cursor_unknown',
  );
  const lost = await intruder.send('POST', '/sync/lost', {
    payload: { commits: [head] },
  });
  assert.deepEqual(lost.json().lost, [head]);
});

test('by change ID', async () => {
  const [{ changeId }] = await server.rows('acceptedChanges', {
    siteId: 'site-a',
  });
  const replay = changeOf('participant', theirs.participant, {
    changeId,
    baseVersion: 0,
  });
  assertTellsNothing((await intruder.upload(replay))[0], 'refused wrong_site');

  const mine = newParticipant(intruder);
  await intruder.store('participant', mine, { changeId });
  assert.equal(
    (await server.rows('records', { id: mine.id, siteId: 'site-b' })).length,
    1,
  );
});

test("another site's image is 404, like one that does not exist", async () => {
  const other = await intruder.send('GET', `/images/${theirImage.id}`);
  const none = await intruder.send('GET', `/images/${crypto.randomUUID()}`);
  assert.deepEqual([other.statusCode, other.body], [404, none.body]);
});

test('someone who has left can still be named as an author, and is marked', async () => {
  const leaver = await server.addAccount('site-b', 'officer');
  await server.changeUser(leaver, { siteId: 'site-a' });
  await intruder.store('participant', newParticipant(leaver), {
    editedBy: leaver.id,
  });
  const { staff } = await intruder.download();
  assert.equal(staff.find(person => person.id === leaver.id).active, false);
});
