import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS } from '../../../protocol/dates.js';
import { startTestServer } from '../../../server/tests/support/server.js';
import {
  completeBaseline,
  completeVisit,
  draftBaseline,
  freeProgramId,
  paperForm,
  register,
} from '../support/fieldWork.js';
import { testPhone } from '../support/testPhone.js';

const server = await startTestServer();
after(server.close);

const twoPhones = async (second = 'officer2') => [
  await testPhone(server, 'officer'),
  await testPhone(server, second),
];
const onServer = async id => (await server.rows('records', { id }))[0]?.data;

async function onlyProblem(phone) {
  const problems = await phone.problems.list();
  assert.equal(problems.length, 1);
  return problems[0];
}

async function familyOnServer(programId) {
  const [person] = await server.rows('records', { programId });
  const forms = await server.rows('records', { parentId: person.id });
  return { ...person.data, forms: forms.map(form => form.entityType).sort() };
}

test('a download keeps unsent work, and the copy that it skipped is not lost', async () => {
  const [desk, room] = await twoPhones();
  const { id } = await register(desk);
  await desk.sync.upload();
  await room.sync.download();
  await room.participants.update(id, { village: 'ห้องตรวจ' });
  await desk.participants.update(id, { village: 'หนึ่ง' });
  await desk.sync.upload();
  assert.equal((await room.sync.upload()).result, 'partial');
  const shown = await onlyProblem(room);
  assert.deepEqual(
    [shown.reason, shown.differences],
    ['stale_version', ['village']],
  );

  await desk.participants.update(id, { village: 'สอง' });
  await desk.sync.upload();
  await room.sync.download();
  assert.equal((await room.participants.detail(id)).village, 'ห้องตรวจ');
  await assert.rejects(
    room.problems.settle(id, 'keep_local', {
      shownCommit: shown.server.commit,
    }),
    { code: 'changed_meanwhile' },
  );
  await room.problems.settle(id, 'keep_server');
  const { village, syncState } = await room.participants.detail(id);
  assert.deepEqual([village, syncState], ['สอง', 'clean']);

  room.clockAheadMs = 29 * DAY_MS;
  await room.restart();
  assert.deepEqual(
    (await room.problems.rejectedCopies()).map(copy => [
      copy.side,
      copy.data.village,
    ]),
    [['local', 'ห้องตรวจ']],
  );
  room.clockAheadMs = 31 * DAY_MS;
  await room.restart();
  assert.deepEqual(await room.db.query('SELECT * FROM rejected_copies'), []);
});

for (const first of ['upload', 'download']) {
  test(`two phones, one paper form, met by ${first}: one participant, one baseline, both visits`, async () => {
    const [desk, room] = await twoPhones();
    const paper = paperForm();
    for (const [phone, typed, smoking] of [
      [desk, paper, 'never'],
      [room, { ...paper, firstName: 'บุญมา' }, 'current'],
    ]) {
      const person = await register(phone, typed);
      await completeBaseline(phone, person, { smoking });
      await completeVisit(phone, person);
    }
    await desk.sync.upload();
    await room.sync[first]();

    const twin = await onlyProblem(room);
    assert.deepEqual(
      [twin.reason, twin.differences],
      ['duplicate_program_id', ['firstName']],
    );
    await room.problems.settle(twin.id, 'keep_local');
    await room.sync.upload();
    const baseline = await onlyProblem(room);
    assert.deepEqual(
      [baseline.reason, baseline.differences],
      ['duplicate_baseline', ['smoking']],
    );
    await room.problems.settle(baseline.id, 'keep_server');

    const { firstName, forms } = await familyOnServer(paper.programId);
    assert.deepEqual(
      [firstName, forms],
      ['บุญมา', ['baselineForm', 'visit', 'visit']],
    );
    assert.equal(await room.unsentCount(), 0);
    // A screen that was open on the merged copy follows it.
    assert.equal((await room.participants.detail(twin.id)).id, twin.server.id);
  });
}

test('twins that agree merge in the same upload with no question, keeping a phone number', async () => {
  const [desk, room] = await twoPhones();
  const paper = paperForm();
  await completeBaseline(desk, await register(desk, paper));
  const person = await register(room, { ...paper, phone: '+66 81 234 5678' });
  await completeBaseline(room, person);
  await completeVisit(room, person);
  await desk.sync.upload();

  assert.equal((await room.sync.upload()).result, 'ok');
  assert.equal(await room.unsentCount(), 0);
  assert.deepEqual((await familyOnServer(paper.programId)).forms, [
    'baselineForm',
    'visit',
  ]);
  await desk.sync.download();
  const id = await desk.participants.idOf(paper.programId);
  assert.equal((await desk.participants.detail(id)).phone, '0812345678');
});

test('many doubled registrations settle at once, but two national IDs never merge unasked', async () => {
  const [desk, room] = await twoPhones();
  for (let n = 0; n < 200; n++) {
    const paper = paperForm();
    await register(desk, paper);
    const fault =
      n === 0 ? { nationalId: '1234567890121' } : { village: 'บ้านอื่น' };
    await completeVisit(room, await register(room, { ...paper, ...fault }));
  }
  await desk.sync.upload();
  await room.sync.upload();
  const samePeople = await room.problems.samePeople();
  assert.equal(samePeople.length, 199);
  await room.problems.settle(samePeople, 'keep_server');

  const stranger = await onlyProblem(room);
  assert.equal(stranger.differentPeople, true);
  await assert.rejects(room.problems.settle(stranger.id, 'keep_server'), {
    code: 'different_people',
  });
  const programId = freeProgramId();
  await room.participants.update(stranger.id, { programId });
  assert.equal((await room.sync.upload()).message.sent, 201);
  assert.deepEqual((await familyOnServer(programId)).forms, ['visit']);
});

test("an ID held by another site is mended with a new ID, and the participant's forms follow", async () => {
  const [here, there] = await twoPhones('officerB');
  const paper = paperForm();
  await register(there, paper);
  await there.sync.upload();
  await completeVisit(here, await register(here, paper));
  await here.sync.upload();

  const { id, reason, server: shown, waysOut } = await onlyProblem(here);
  assert.deepEqual(
    [reason, shown, waysOut],
    ['program_id_taken', null, ['new_id']],
  );
  assert.equal((await here.participants.detail(id)).syncState, 'pending');
  const programId = freeProgramId();
  await here.participants.update(id, { programId });
  await here.sync.upload();
  assert.deepEqual((await familyOnServer(programId)).forms, ['visit']);
});

test('"keep local" over a submitted form waits for a supervisor, who can reopen it', async () => {
  const [desk, room] = await twoPhones();
  const form = await draftBaseline(desk, await register(desk));
  await desk.sync.upload();
  await room.sync.download();
  await room.forms.save('baselineForm', form, { smoking: 'current' });
  await desk.forms.complete('baselineForm', form);
  await desk.sync.upload();
  await room.sync.upload();
  await room.problems.settle(form.id, 'keep_local');
  await room.sync.upload();
  assert.deepEqual((await onlyProblem(room)).waysOut, [
    'wait_for_supervisor',
    'keep_server',
  ]);
  await assert.rejects(room.problems.settle(form.id, 'reopen'), {
    code: 'already_settled',
  });

  await room.signIn('supervisor');
  await room.problems.settle(form.id, 'reopen', { reason: 'แก้ไข' });
  await room.sync.upload();
  const { status, smoking } = await onServer(form.id);
  assert.deepEqual([status, smoking], ['reopened', 'current']);
});

test('a visit dated by a wrong clock is refused by name, and can be corrected', async () => {
  const [phone] = await twoPhones();
  phone.clockAheadMs = 3 * DAY_MS;
  const person = await register(phone);
  const visit = await completeVisit(phone, person);
  await phone.sync.upload();
  const problem = await onlyProblem(phone);
  assert.deepEqual(
    [problem.person.programId, problem.fields, problem.waysOut],
    [person.programId, { examDate: 'date_in_future' }, ['correct']],
  );

  await phone.forms.edit('visit', visit.id);
  await phone.forms.save('visit', visit, { examDate: '2026-11-02' });
  await phone.forms.complete('visit', visit);
  await phone.sync.upload();
  assert.equal((await onServer(visit.id)).status, 'submitted');
});
