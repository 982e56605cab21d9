import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { storePerson } from '../server/tests/support/records.js';
import { answer, goHome, openById, register, tile } from './support/capture.js';
import {
  choose,
  heldFor,
  openProblem,
  openSync,
  readyPhone,
  upload,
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

async function uploadMended(phone) {
  await phone.see('sync.noProblem');
  await phone.tap('sync.upload');
  await phone.see('sync.result.up.ok');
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
  await goHome(phone);
  await openSync(phone);
  await upload(phone, 'partial');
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
  await phone.field('sync.reopenReason').fill('Asked again');
  await phone.tap('sync.reopen');
  await uploadMended(phone);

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
  await choose(phone, 'send_as_me');
  await uploadMended(phone);
  const [{ registeredBy }] = await onServer('participants', {
    programId: '93001',
  });
  assert.equal(registeredBy, colleague.id);
});
