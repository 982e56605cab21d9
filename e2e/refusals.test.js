import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LIMITS } from '../protocol/limits.js';
import { storeImage, storePerson } from '../server/tests/support/records.js';
import { answer, goHome, openById, register, tile } from './support/capture.js';
import { loseImageFiles } from './support/faults.js';
import { addImage, openImages } from './support/images.js';
import {
  choose,
  heldFor,
  openProblem,
  openSync,
  readyPhone,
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

async function handOver(phone, who) {
  await phone.restart();
  await phone.tap('auth.forgotPin');
  await phone.signIn(who);
  await openSync(phone);
}

test('a change to a form submitted meanwhile waits for a supervisor, who reopens it on the same phone', async () => {
  const { participant, baseline } = await storePerson(colleague, 'draft');
  const phone = await readyPhone(world);
  await openById(phone, participant.programId);
  await tile(phone, 'baseline').click();
  await answer(phone, { smoking: 'current' });
  await phone.tap('forms.complete');
  await phone.button('participants.scanNext').waitFor();
  await colleague.store('baselineForm', { ...baseline, status: 'complete' });
  await uploadWithProblems(phone);
  await openProblem(phone, participant.programId);
  await choose(phone, 'keep_local');
  await phone.see('sync.noProblem');
  await phone.tap('sync.upload');
  await openProblem(phone, participant.programId);
  await phone.see('sync.cause.form_locked');
  await phone.see('sync.way.wait_for_supervisor');

  await handOver(phone, 'supervisor');
  await openProblem(phone, participant.programId);
  await choose(phone, 'reopen');
  await phone.field('forms.reopenReason').fill('Asked again');
  await phone.tap('forms.reopenConfirm');
  await uploadChoices(phone);

  const [{ status, smoking }] = await onServer('baselineForms', {
    id: baseline.id,
  });
  assert.deepEqual([status, smoking], ['submitted', 'current']);
  const [entry] = await server.rows('auditTrail', {
    recordId: baseline.id,
    action: 'form_reopened',
  });
  assert.equal(entry.clinical.reason, 'Asked again');
});

test("work by an account that the server no longer knows is sent in a colleague's name", async () => {
  const lost = await server.addAccount('site-a', 'officer');
  const phone = await readyPhone(world, lost);
  await register(phone, { programId: '93001' });
  await server.database.owner
    .deleteFrom('siteStaff')
    .where('userId', '=', lost.id)
    .execute();

  await handOver(phone, 'officer2');
  await upload(phone, 'partial');
  await openProblem(phone, '93001');
  await phone.see('sync.unknownAuthor');
  await choose(phone, 'send_as_me');
  await uploadChoices(phone);
  const [{ registeredBy }] = await onServer('participants', {
    programId: '93001',
  });
  assert.equal(registeredBy, colleague.id);
});

test('an image whose file is gone is discarded after a question, and is never sent', async () => {
  const person = await storePerson(colleague);
  const phone = await readyPhone(world);
  await addImage(phone, person);
  await loseImageFiles(phone);
  await uploadWithProblems(phone);
  await openProblem(phone, person.participant.programId);
  await phone.see('sync.story.file_missing');

  await choose(phone, 'drop');
  await phone.tap('common.cancel');
  await choose(phone, 'drop');
  await phone.tap('sync.drop.confirm');
  await uploadChoices(phone);

  assert.deepEqual(await onServer('images', { visitId: person.visit.id }), []);
  await goHome(phone);
  await openImages(phone, person);
  await phone.see('images.none');
});

test('a refused image is sent from its own screen once a colleague has made room', async () => {
  const person = await storePerson(colleague, 'draft');
  const phone = await readyPhone(world);
  await addImage(phone, person);
  let last;
  for (let held = 0; held < LIMITS.imagesPerVisit; held++) {
    last = await storeImage(colleague, person.visit);
  }
  await uploadWithProblems(phone);
  await openProblem(phone, person.participant.programId);
  await phone.see('sync.story.too_many_images');

  const deletedAt = new Date().toISOString();
  await colleague.store('image', { ...last, deletedAt });
  await choose(phone, 'retry');
  await phone.see('sync.result.up.ok');
  await phone.see('sync.waitingCount', { count: 0 });
  const ours = await onServer('images', {
    visitId: person.visit.id,
    caption: '',
  });
  assert.equal(ours.length, 1);
});
