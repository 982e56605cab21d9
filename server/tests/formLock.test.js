import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { FORM_STATUSES } from '../../protocol/formStatus.js';
import { madeUpBaseline, madeUpVisit } from '../demo/madeUpRecords.js';
import { storeImage, storePerson, verdict } from './support/records.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(server.close);

const officer = await server.as('officer');
const supervisor = await server.as('supervisor');
const reopen = { reason: 'กรอกผิดคน' };

function assertLocked(result, stored) {
  assert.equal(verdict(result), 'refused form_locked');
  assert.deepEqual(
    [result.serverSnapshot.id, result.serverSnapshot.version],
    [stored.id, stored.version],
  );
}

test('the server decides the status of a new form', async () => {
  const { participant } = await storePerson(officer);
  const given = {};
  for (const status of FORM_STATUSES) {
    given[status] = (
      await officer.change('visit', madeUpVisit(participant, { status }))
    ).status;
  }
  assert.deepEqual(given, {
    draft: 'draft',
    complete: 'submitted',
    submitted: 'submitted',
    reopened: 'draft',
  });
  const unchecked = madeUpVisit(participant, {
    status: 'submitted',
    kidney: null,
  });
  assert.deepEqual((await officer.change('visit', unchecked)).fields, {
    kidney: 'required',
  });
});

test('no status gets past a submitted form, for an officer or a supervisor', async () => {
  const { baseline } = await storePerson(officer);
  for (const status of FORM_STATUSES) {
    const changed = { ...baseline, status, smoking: 'current' };
    assertLocked(await officer.change('baselineForm', changed), baseline);
    assertLocked(
      await officer.change('baselineForm', changed, { reopen }),
      baseline,
    );
    assertLocked(await supervisor.change('baselineForm', changed), baseline);
  }
});

test("naming a supervisor as the author does not lend the supervisor's right", async () => {
  const { visit } = await storePerson(officer);
  assertLocked(
    await officer.change('visit', visit, { reopen, editedBy: supervisor.id }),
    visit,
  );
});

test('"keep local" does not get past it, nor does discarding', async () => {
  const { visit } = await storePerson(officer);
  const mine = { ...visit, status: 'draft', kidney: 'cyst' };
  const conflict = await officer.change('visit', mine, { baseVersion: 0 });
  assert.equal(verdict(conflict), 'conflict stale_version');
  assertLocked(
    await officer.change('visit', mine, {
      baseVersion: conflict.serverSnapshot.version,
    }),
    visit,
  );
  assertLocked(
    await officer.change('visit', { ...mine, deletedAt: new Date() }),
    visit,
  );
});

test('a form never moves to another participant, and no second baseline replaces it', async () => {
  const { participant, visit } = await storePerson(officer);
  const other = await storePerson(officer);
  const moved = { ...visit, participantId: other.participant.id };
  assertLocked(await officer.change('visit', moved), visit);
  assert.deepEqual(
    (await supervisor.change('visit', moved, { reopen })).fields,
    { participantId: 'cannot_change' },
  );
  assert.equal(
    verdict(await officer.change('baselineForm', madeUpBaseline(participant))),
    'conflict duplicate_baseline',
  );
  const disguised = madeUpBaseline(participant, { id: visit.id, version: 1 });
  assert.deepEqual((await officer.change('baselineForm', disguised)).fields, {
    entityType: 'cannot_change',
  });
});

test('a form that a supervisor reopened behaves like a draft until it is completed', async () => {
  const { baseline } = await storePerson(officer);
  const reopened = await supervisor.store(
    'baselineForm',
    { ...baseline, status: 'reopened' },
    { reopen: {} },
  );
  const edited = await officer.store('baselineForm', {
    ...reopened,
    status: 'draft',
    smoking: null,
  });
  assert.equal(edited.status, 'reopened');
  const done = await officer.store('baselineForm', {
    ...edited,
    status: 'complete',
    smoking: 'former',
  });
  assert.deepEqual([done.status, done.version], ['submitted', 4]);
});

test('reopening, correcting and completing in one go still shows in the trail', async () => {
  const { visit } = await storePerson(officer);
  await supervisor.store(
    'visit',
    { ...visit, status: 'complete', kidney: 'cyst' },
    { reopen },
  );
  const trail = (await server.rows('auditTrail', { recordId: visit.id })).sort(
    (a, b) => a.id - b.id,
  );
  assert.deepEqual(
    trail.map(entry => entry.action),
    ['record_created', 'form_reopened', 'record_changed'],
  );
  assert.deepEqual(
    [trail[1].actorId, trail[1].clinical],
    [supervisor.id, reopen],
  );
  assert.deepEqual(
    [trail[2].clinical.before.kidney, trail[2].clinical.after.kidney],
    ['normal', 'cyst'],
  );
});

test('a supervisor who was made an officer can no longer reopen', async () => {
  const { visit } = await storePerson(officer);
  const demoted = await server.as(
    await server.addAccount('site-a', 'supervisor'),
  );
  await server.changeUser(demoted, { role: 'officer' });
  assertLocked(await demoted.change('visit', visit, { reopen }), visit);
});

test('a submitted visit takes new images, but they change only once it is reopened', async () => {
  const { visit } = await storePerson(officer);
  const image = await storeImage(officer, visit);
  const deleted = { ...image, deletedAt: new Date() };
  assertLocked(await officer.change('image', deleted), image);
  assertLocked(
    await supervisor.change('image', { ...image, caption: 'x' }, { reopen }),
    image,
  );
  const draft = await storePerson(officer, 'draft');
  const moved = await officer.change('image', {
    ...deleted,
    visitId: draft.visit.id,
  });
  assert.deepEqual(moved.fields, { visitId: 'cannot_change' });

  await supervisor.store('visit', { ...visit, status: 'reopened' }, { reopen });
  assert.equal(verdict(await officer.change('image', deleted)), 'accepted');
  assert.equal(
    (await officer.send('GET', `/images/${image.id}`)).statusCode,
    404,
  );
});
