import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../../server/tests/support/server.js';
import {
  attachImage,
  completeVisit,
  draftVisit,
  register,
} from '../support/fieldWork.js';
import { mediaStandIn } from '../support/mediaStandIn.js';
import { lineDown, loseReply, testPhone } from '../support/testPhone.js';

const server = await startTestServer();
after(server.close);

const onServer = async id => (await server.rows('records', { id }))[0]?.data;
const statesOf = async (phone, visit) =>
  (await phone.images.list(visit.id)).map(image => image.uploadState);
const onImages = fault => (config, send) =>
  config.url === '/images' ? fault(config, send) : send();

async function visitWithImages(
  count,
  { who = 'officer', makeVisit = draftVisit } = {},
) {
  const phone = await testPhone(server, who);
  const visit = await makeVisit(phone, await register(phone));
  const ids = [];
  while (ids.length < count) {
    ids.push(await attachImage(phone, visit));
  }
  return { phone, visit, ids };
}

test('when storage fails on the fifth of 20, it is retried three times and only those stored are uploaded', async () => {
  const { phone, visit, ids } = await visitWithImages(20);
  await assert.rejects(attachImage(phone, visit), { code: 'too_many_images' });
  const media = mediaStandIn();
  media.failure = id => id === ids[4] && 500;
  phone.fault = media.fault;

  assert.equal((await phone.sync.upload()).result, 'failed');
  assert.deepEqual(
    [media.attempts.filter(id => id === ids[4]).length, phone.sleeps],
    [4, [1000, 2000, 4000]],
  );
  assert.deepEqual(
    await statesOf(phone, visit),
    ids.map(id => (media.files.has(id) ? 'uploaded' : 'failed')),
  );
  assert.deepEqual([media.files.size, await phone.unsentCount()], [19, 1]);

  media.failure = () => null;
  await phone.sync.upload();
  assert.deepEqual(await statesOf(phone, visit), Array(20).fill('uploaded'));
});

test('a dead line fails one image and leaves the others pending, after the findings have gone', async () => {
  const { phone, visit } = await visitWithImages(3, {
    makeVisit: completeVisit,
  });
  phone.fault = onImages(lineDown);
  await phone.sync.upload();
  assert.deepEqual(await statesOf(phone, visit), [
    'failed',
    'pending',
    'pending',
  ]);
  assert.equal((await onServer(visit.id)).status, 'submitted');
});

test('an image whose file is gone can only be discarded', async () => {
  const {
    phone,
    ids: [id],
  } = await visitWithImages(1);
  phone.files.stored.delete(id);
  await phone.sync.upload();
  const { reason, waysOut } = await phone.problems.get(id);
  assert.deepEqual([reason, waysOut], ['file_missing', ['drop']]);
});

test('an upload cut off by a killed app goes again', async () => {
  const { phone, visit } = await visitWithImages(1);
  await new Promise(resolve => {
    phone.fault = onImages(() => new Promise(resolve));
    phone.sync.upload();
  });
  assert.deepEqual(await statesOf(phone, visit), ['uploading']);
  await phone.restart();
  assert.deepEqual(await statesOf(phone, visit), ['pending']);
  phone.fault = null;
  await phone.sync.upload();
  assert.deepEqual(await statesOf(phone, visit), ['uploaded']);
});

test('a caption or a deletion made after a lost reply arrives before the completion', async () => {
  for (const isDeleted of [false, true]) {
    const {
      phone,
      visit,
      ids: [id],
    } = await visitWithImages(1);
    phone.fault = onImages(loseReply);
    await phone.sync.upload();
    phone.fault = null;
    await phone.images.describe(id, { caption: 'ใหม่' });
    await (isDeleted && phone.images.remove(id));
    await phone.forms.complete('visit', visit);

    assert.equal((await phone.sync.upload()).result, 'ok');
    const { caption, deletedAt } = await onServer(id);
    assert.deepEqual(
      [caption, Boolean(deletedAt), phone.files.stored.has(id)],
      ['ใหม่', isDeleted, !isDeleted],
    );
    assert.equal((await onServer(visit.id)).status, 'submitted');
  }
});

test('a supervisor reopens, deletes an image and completes, all offline', async () => {
  const {
    phone,
    visit,
    ids: [id],
  } = await visitWithImages(1, { who: 'supervisor', makeVisit: completeVisit });
  await phone.sync.upload();
  await assert.rejects(phone.images.remove(id), { code: 'form_locked' });
  await phone.forms.reopen('visit', visit.id, 'ภาพผิดคน');
  await phone.images.remove(id);
  await phone.forms.complete('visit', visit);

  assert.equal((await phone.sync.upload()).result, 'ok');
  assert.ok((await onServer(id)).deletedAt);
  assert.equal((await onServer(visit.id)).status, 'submitted');
});

test('another phone lists an image, fetches its file when asked, and is told of the 21st', async () => {
  const { phone, visit, ids } = await visitWithImages(19);
  await phone.sync.upload();
  const other = await testPhone(server, 'officer2');
  await other.sync.download();
  assert.equal((await other.images.list(visit.id))[0].localUri, null);
  await other.images.fetchFile(ids[0]);
  assert.deepEqual(
    other.files.stored.get(ids[0]),
    phone.files.stored.get(ids[0]),
  );

  await attachImage(phone, visit);
  const extra = await attachImage(other, visit);
  await phone.sync.upload();
  await other.sync.upload();
  assert.equal((await other.problems.get(extra)).reason, 'too_many_images');
  await other.images.remove(extra);
  assert.deepEqual(
    [await other.unsentCount(), other.files.stored.has(extra)],
    [0, false],
  );
});
