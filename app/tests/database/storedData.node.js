import assert from 'node:assert/strict';
import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { startFromDump } from '../../../server/tests/support/storedServer.js';
import { openPhone } from '../../src/phone.js';
import { openNodeDatabase } from '../support/nodeDatabase.js';
import { PIN, sessionPhone } from '../support/sessionPhone.js';
import { testPhone } from '../support/testPhone.js';

// Each folder is what a release stored, made by scripts/freezeStoredData.js. None is ever remade.
const STORED = fileURLToPath(new URL('stored', import.meta.url));

async function openStored(t, version) {
  const folder = await mkdtemp(join(tmpdir(), 'cca-stored-'));
  await cp(join(STORED, version), folder, { recursive: true });
  const { frozenAt, keychain, images } = JSON.parse(
    await readFile(join(folder, 'phone.json')),
  );
  const server = await startFromDump(folder, new Date(frozenAt));
  t.after(() => server.close().then(() => rm(folder, { recursive: true })));

  const device = await sessionPhone(server);
  device.db = openNodeDatabase(join(folder, 'phone.sqlite'));
  device.clockAheadMs = Date.parse(frozenAt) - Date.now();
  Object.entries(keychain).forEach(([name, text]) =>
    device.secrets.set(name, text),
  );
  Object.entries(images).forEach(([id, bytes]) =>
    device.files.stored.set(id, Buffer.from(bytes, 'base64')),
  );
  await device.restart();
  assert.equal(await device.session.unlock(PIN), 'right');
  return { server, phone: device.session.phone };
}

const find = async (phone, programId) =>
  phone.participants.detail(await phone.participants.idOf(programId));

for (const version of await readdir(STORED)) {
  test(`what format ${version} stored opens whole, and its unsent work arrives once`, async t => {
    const { server, phone } = await openStored(t, version);
    assert.equal(await phone.unsentCount(), 6);
    assert.equal(
      (await phone.problems.rejectedCopies())[0].data.village,
      'บ้านเรา',
    );
    const [conflict] = await phone.problems.list();
    assert.deepEqual(
      [conflict.local.village, conflict.server.village],
      ['บ้านเรา', 'บ้านเขา'],
    );
    await phone.problems.settle(conflict.id, 'keep_local');
    assert.equal((await phone.sync.upload()).result, 'ok');
    const { result, message } = await phone.sync.download();
    assert.deepEqual(
      [result, message.restored, message.unsent],
      ['ok', undefined, 0],
    );

    const fresh = await testPhone(server, 'officer2');
    assert.equal((await fresh.sync.download()).message.received, 43);
    for (const reader of [phone, fresh]) {
      const [disputed, reopened, uploaded, unanswered] = await Promise.all(
        ['00001', '00003', '70001', '70002'].map(id => find(reader, id)),
      );
      assert.deepEqual(
        [
          disputed.village,
          reopened.baseline.status,
          reopened.suspected,
          uploaded.phone,
          uploaded.birthDate,
        ],
        ['บ้านเรา', 'reopened', true, '0812345678', '1960-02-29'],
      );
      assert.deepEqual(
        [
          unanswered.lastName,
          unanswered.baseline.version,
          unanswered.visits[0].kidney,
          unanswered.imageCount,
        ],
        ['แก้ทีหลัง', 1, 'cyst', 1],
      );
      assert.equal(
        (await reader.participants.search('0000000000003'))[0].id,
        reopened.id,
      );
    }
    const [image] = await fresh.images.list(
      (await find(fresh, '70001')).visits[0].id,
    );
    await fresh.images.fetchFile(image.id);
    assert.equal(fresh.files.stored.get(image.id).length, image.sizeBytes);
  });
}

test("a later release's database is refused, not changed", async () => {
  const db = openNodeDatabase();
  await db.batch([['PRAGMA user_version = 999']]);
  await assert.rejects(openPhone({ db }), { code: 'newer_database' });
  assert.deepEqual(await db.query('SELECT name FROM sqlite_master'), []);
});
