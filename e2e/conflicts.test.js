import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  madeUpParticipant,
  SUSPECTED_FINDINGS,
} from '../server/demo/madeUpRecords.js';
import { storePerson } from '../server/tests/support/records.js';
import {
  editParticipant,
  fillBaseline,
  goHome,
  normalExam,
  openById,
  register,
  tile,
  type,
} from './support/capture.js';
import {
  heldFor,
  choose,
  openProblem,
  readyPhone,
  syncFromHome,
  upload,
  uploadChoices,
  uploadWithProblems,
} from './support/sync.js';
import { startWorld } from './support/world.js';

const world = await startWorld();
const { server } = world;
const colleague = await server.as('officer2');
const onServer = heldFor(colleague);
after(world.close);

const registered = programId => onServer('participants', { programId });

test('check 10: conflict on upload', async () => {
  const { participant } = await storePerson(colleague);
  const phone = await readyPhone(world);
  await openById(phone, participant.programId);
  await editParticipant(phone, { village: 'บ้านเรา' });
  await colleague.store('participant', { ...participant, village: 'บ้านเขา' });
  await uploadWithProblems(phone);
  await phone.checkAccessibility();

  await openProblem(phone, participant.programId);
  assert.match(
    await phone.page.getByTestId('differs-village').innerText(),
    /Differs\s+บ้านเรา\s+บ้านเขา/,
  );
  await phone.checkAccessibility();
  await choose(phone, 'keep_local');
  await uploadChoices(phone);
  assert.equal((await registered(participant.programId))[0].village, 'บ้านเรา');

  await phone.page.getByText(phone.t('sync.titleRejected')).click();
  const copy = phone.page.getByRole('button', { name: participant.programId });
  await copy.waitFor();
  await phone.checkAccessibility();
  await copy.click();
  await phone.page.getByText('บ้านเขา').waitFor();
  await phone.checkAccessibility();
});

test('two phones, one paper form: one participant, one baseline, both visits', async () => {
  const [desk, room] = await Promise.all(
    [
      ['officer', 'บ้านเรา', 'never'],
      ['officer2', 'บ้านเขา', 'current'],
    ].map(async ([who, village, alcohol]) => {
      const phone = await readyPhone(world, who);
      await register(phone, { programId: '92345', village });
      await fillBaseline(phone, { alcohol });
      await normalExam(phone);
      await goHome(phone);
      return phone;
    }),
  );
  await syncFromHome(desk, upload);
  await uploadWithProblems(room);
  await openProblem(room, '92345');
  await choose(room, 'keep_server');
  await room.see('sync.noProblem');
  await room.tap('sync.upload');
  await openProblem(room, '92345');
  await room.see('sync.cause.duplicate_baseline');
  await choose(room, 'keep_server');
  await uploadChoices(room);

  const [{ id: participantId }, ...doubles] = await registered('92345');
  assert.deepEqual(doubles, []);
  assert.equal((await onServer('baselineForms', { participantId })).length, 1);
  assert.equal((await onServer('visits', { participantId })).length, 2);
});

test('the same people are settled together, and two national IDs are never merged unasked', async () => {
  const phone = await readyPhone(world);
  const cards = {
    93001: '1101700230716',
    93002: '1101700230724',
    93003: '1101700230732',
  };
  for (const [programId, nationalId] of Object.entries(cards)) {
    await register(phone, { programId, nationalId });
    await goHome(phone);
    const card = programId === '93003' ? 1 : nationalId;
    await colleague.store(
      'participant',
      madeUpParticipant(colleague, Number(card), { programId }),
    );
  }
  await uploadWithProblems(phone);
  await phone.see('sync.samePeople.title', { count: 2 });
  await phone.tap('sync.samePeople.open');
  await phone.tap('sync.way.keep_server');
  await phone.see('sync.waitingCount', { count: 1 });

  await openProblem(phone, '93003');
  await phone.see('sync.differentPeople.text');
  await phone.checkAccessibility();
  await phone.tap('sync.differentPeople.merge');
  await phone.tap('sync.way.keep_local');
  await phone.see('sync.differentPeople.question');
  await phone.tap('common.cancel');
  await phone.tap('sync.way.new_id');
  await type(phone, { programId: '93004' });
  await phone.tap('common.save');
  await uploadChoices(phone);
  assert.equal((await registered('93004')).length, 1);
  assert.equal((await registered('93003'))[0].registeredBy, colleague.id);
});

test('a suspected case is given up only after a question, and then the next problem opens', async () => {
  const { participant, visit } = await storePerson(colleague, 'draft');
  const phone = await readyPhone(world);
  await openById(phone, participant.programId);
  await tile(phone, 'continueVisit').click();
  await phone.tap('forms.complete');
  await goHome(phone);
  await register(phone, { programId: '94001', nationalId: '1101700230741' });
  await colleague.store('visit', { ...visit, ...SUSPECTED_FINDINGS });
  const elsewhere = await server.as('officerB');
  await elsewhere.store('participant', madeUpParticipant(elsewhere, 94001));
  await uploadWithProblems(phone);

  await openProblem(phone, participant.programId);
  await phone.see('sync.suspicion.text');
  await choose(phone, 'keep_local');
  await phone.see('sync.suspicion.question');
  await phone.tap('common.cancel');
  await choose(phone, 'keep_server');

  await phone.see('sync.story.program_id_taken');
  await phone.checkAccessibility();
  await phone.tap('sync.way.new_id');
  await phone.see('problems.program_id_in_use');
  await type(phone, { programId: '94002' });
  await phone.tap('common.save');
  await uploadChoices(phone);
  assert.equal((await registered('94002')).length, 1);
  assert.equal(
    (await onServer('visits', { id: visit.id }))[0].conclusion,
    'suspected_cca',
  );
});
