import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { changeOf, madeUpVisit } from '../demo/madeUpRecords.js';
import { newParticipant, storePerson, verdict } from './support/records.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(server.close);

const officer = await server.as('officer');
const colleague = await server.as('officer2');

test('pages follow commit order, count what remains, and catch a change made meanwhile', async () => {
  const reader = await server.as('officerB');
  const people = [];
  for (let n = 0; n < 5; n++)
    people.push(await reader.store('participant', newParticipant(reader)));

  const first = await reader.download({ limit: 2 });
  const second = await reader.download({ limit: 2, since: first.cursor });
  await reader.store('participant', { ...people[0], village: 'บ้านใหม่' });
  const third = await reader.download({ limit: 1, since: second.cursor });
  const fourth = await reader.download({ limit: 1, since: third.cursor });

  const pages = [first, second, third, fourth];
  assert.deepEqual(
    pages.map(page => [page.remaining, page.more]),
    [
      [3, true],
      [1, true],
      [1, true],
      [0, false],
    ],
  );
  assert.deepEqual(
    pages.flatMap(page => page.participants.map(p => p.id)),
    [...people, people[0]].map(p => p.id),
  );
  assert.equal(fourth.participants[0].village, 'บ้านใหม่');
});

test('a download with nothing new is small, and replies are gzipped', async () => {
  await storePerson(officer);
  const zipped = await officer.send('GET', '/sync/download', {
    headers: { 'accept-encoding': 'gzip' },
  });
  const { cursor, staffTag } = JSON.parse(gunzipSync(zipped.rawPayload));
  const again = await officer.send('GET', '/sync/download', {
    query: { since: cursor, staffTag },
  });
  assert.deepEqual(
    [again.json().participants, again.json().staff, again.json().cursor],
    [[], null, cursor],
  );
  assert.ok(again.rawPayload.length < 1000);
});

test('a change that is sent again gets its first answer and stores nothing new', async () => {
  const change = changeOf('participant', newParticipant(officer));
  const [first, repeated] = await officer.upload(change, change);
  await colleague.store('participant', {
    ...change.data,
    version: 1,
    village: 'บ้านใหม่',
  });
  assert.deepEqual(
    [repeated, ...(await officer.upload(change))],
    [first, first],
  );
  assert.equal(
    (await server.rows('auditTrail', { recordId: change.data.id })).length,
    2,
  );

  const [reused] = await officer.upload({
    ...change,
    data: newParticipant(officer),
  });
  assert.deepEqual(reused.fields, { changeId: 'change_id_reused' });
});

test("a stale version, or the same version of another history, is a conflict with the server's copy", async () => {
  const participant = await officer.store(
    'participant',
    newParticipant(officer),
  );
  await colleague.store('participant', { ...participant, lastName: 'ใหม่' });
  for (const base of [
    { baseVersion: 1 },
    { baseVersion: 3 },
    { baseVersion: 2, baseCommit: participant.commit },
  ]) {
    const result = await officer.change('participant', participant, base);
    assert.deepEqual(
      [verdict(result), result.serverSnapshot.lastName],
      ['conflict stale_version', 'ใหม่'],
    );
  }
});

test('one bad record holds back no other, and results keep the order of the request', async () => {
  const [good, bad] = [
    newParticipant(officer),
    newParticipant(officer, { consentGiven: false }),
  ];
  const results = await officer.upload(
    changeOf('visit', madeUpVisit(good)),
    changeOf('participant', bad),
    changeOf('visit', madeUpVisit(bad)),
    changeOf('participant', good),
    changeOf(
      'participant',
      newParticipant(officer, { programId: `00${good.programId}` }),
    ),
  );
  assert.deepEqual(results.map(verdict), [
    'accepted',
    'refused invalid',
    'refused missing_parent',
    'accepted',
    'conflict duplicate_program_id',
  ]);
});

test('two participants can swap IDs within one upload', async () => {
  const one = await officer.store('participant', newParticipant(officer));
  const two = await officer.store('participant', newParticipant(officer));
  const results = await officer.upload(
    changeOf('participant', { ...one, programId: '77777' }),
    changeOf('participant', { ...two, programId: one.programId }),
    changeOf('participant', { ...one, programId: two.programId, version: 2 }),
  );
  assert.deepEqual(results.map(verdict), ['accepted', 'accepted', 'accepted']);
});

test('the fields that the server owns are ignored, and the trail names author and uploader', async () => {
  const participant = await officer.store(
    'participant',
    newParticipant(officer),
  );
  const forged = {
    ...participant,
    version: 50,
    registeredBy: colleague.id,
    nationalId: '1234567890123',
  };
  await colleague.store('participant', forged, {
    baseVersion: 1,
    editedBy: officer.id,
  });
  const [{ data }] = await server.rows('records', { id: participant.id });
  assert.deepEqual(
    [data.version, data.registeredBy, data.nationalId],
    [2, officer.id, undefined],
  );
  const [entry] = await server.rows('auditTrail', {
    recordId: participant.id,
    action: 'record_changed',
  });
  assert.deepEqual([entry.authorId, entry.actorId], [officer.id, colleague.id]);
});

test("users' text stays text", async () => {
  const lastName = `O'Neil"); drop table records;-- <b>\\u0000 😀`;
  const { id } = await officer.store(
    'participant',
    newParticipant(officer, { lastName, firstName: 'ก\u0000\ud800' }),
  );
  const stored = (await officer.download()).participants.find(
    participant => participant.id === id,
  );
  assert.deepEqual([stored.firstName, stored.lastName], ['ก', lastName]);
});
