import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { backUp } from '../../../server/tests/support/backup.js';
import { startTestServer } from '../../../server/tests/support/server.js';
import { attachImage, completeVisit, register } from '../support/fieldWork.js';
import { testPhone } from '../support/testPhone.js';

const server = await startTestServer();
after(server.close);

const onServer = async id => (await server.rows('records', { id }))[0]?.data;

async function campaignWithBackup(firstUser = 'officer') {
  const [first, second] = [
    await testPhone(server, firstUser),
    await testPhone(server, 'officer2'),
  ];
  const person = await register(first);
  const visit = await completeVisit(first, person);
  await first.syncBothWays();
  await second.sync.download();
  return {
    first,
    second,
    person,
    visit,
    restore: await backUp(server, ['site-a']),
  };
}

for (const direction of ['download', 'upload']) {
  test(`an upload lost in a restore goes back at the next ${direction}, though the server has moved on`, async () => {
    const { first, second, restore } = await campaignWithBackup();
    const lost = await register(first);
    const imageId = await attachImage(first, await completeVisit(first, lost));
    await first.sync.upload();
    await restore();
    const others = await register(second);
    await second.sync.upload();

    await register(first);
    const { result, message } = await first.sync[direction]();
    assert.deepEqual(
      [result, message.restored, message.unsent],
      ['ok', true, 0],
    );
    assert.equal((await onServer(lost.id)).programId, lost.programId);
    assert.equal((await onServer(imageId)).version, 1);
    assert.equal(await first.participants.idOf(others.programId), others.id);
  });
}

test('a lost edit goes back over the older copy, from every phone that has it, with no question', async () => {
  const { first, second, person, visit, restore } =
    await campaignWithBackup('supervisor');
  await first.participants.update(person.id, { village: 'บ้านใหม่' });
  await first.forms.reopen('visit', visit.id, '');
  await first.forms.save('visit', visit, { kidney: 'cyst' });
  await first.forms.complete('visit', visit);
  await first.sync.upload();
  await second.sync.download();
  await restore();

  // Only a supervisor's phone may change the submitted visit again.
  assert.deepEqual((await second.sync.download()).message.refusals, 1);
  await first.sync.download();
  await second.sync.upload();
  assert.deepEqual(
    [await first.unsentCount(), await second.unsentCount()],
    [0, 0],
  );
  assert.deepEqual(
    [(await onServer(person.id)).village, (await onServer(visit.id)).kidney],
    ['บ้านใหม่', 'cyst'],
  );
});

for (const lostEdits of [1, 3]) {
  test(`where both sides changed it is a conflict, with ${lostEdits} lost edits against one`, async () => {
    const { first, second, person, restore } = await campaignWithBackup();
    for (let n = 0; n < lostEdits; n++) {
      await first.participants.update(person.id, { village: `ก่อน ${n}` });
      await first.sync.upload();
    }
    await restore();
    await second.participants.update(person.id, { village: 'หลัง' });
    await second.sync.upload();

    await first.sync.download();
    const [problem] = await first.problems.list();
    assert.deepEqual(
      [problem.local.village, problem.server.village],
      [`ก่อน ${lostEdits - 1}`, 'หลัง'],
    );
    assert.equal((await onServer(person.id)).village, 'หลัง');
  });
}

test('work by an account that the restore lost can be sent by a colleague', async () => {
  const newcomer = await server.addAccount('site-a', 'officer');
  const phone = await testPhone(server, newcomer);
  const person = await register(phone);
  await server.database.owner
    .deleteFrom('siteStaff')
    .where('userId', '=', newcomer.id)
    .execute();
  await phone.signIn('officer');
  await phone.sync.upload();

  await phone.problems.settle(person.id, 'send_as_me');
  await phone.sync.upload();
  assert.equal((await onServer(person.id)).registeredBy, phone.session.user.id);
});
