import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { DAY_MS } from '../../../protocol/dates.js';
import { startTestServer } from '../../../server/tests/support/server.js';
import { register } from '../support/fieldWork.js';
import { PIN, sessionPhone } from '../support/sessionPhone.js';
import { lineDown } from '../support/testPhone.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

async function withUnsentWork() {
  const owner = await server.addAccount('site-a', 'officer');
  const it = await sessionPhone(server);
  await it.signIn(owner);
  await register(it.session.phone);
  return { it, owner };
}

function restartOffline(it, daysOn = 0) {
  Object.assign(it, { adapter: lineDown, clockAheadMs: daysOn * DAY_MS });
  return it.restart();
}

async function assertKeptBehindSignIn(it, notice) {
  assert.deepEqual(
    [it.state().stage, it.state().notice],
    ['signedOut', notice],
  );
  assert.equal(await it.session.unlock(PIN), 'refused');
  assert.equal(await it.unsent(), 1);
}

test('the same user signs in again and finds everything as it was', async () => {
  const { it, owner } = await withUnsentWork();
  const { workspace } = it.state();
  it.session.askToSignIn('renew');
  await it.givePassword(owner);
  assert.deepEqual(
    [it.state().stage, it.state().workspace],
    ['unlocked', workspace],
  );
  assert.equal(await it.unsent(), 1);
});

test('a colleague chooses a new PIN and uploads the work under its first author', async () => {
  const { it, owner } = await withUnsentWork();
  await it.givePassword('officer2');
  assert.equal(it.state().stage, 'needsPin');
  await it.session.choosePin('111222');
  await it.session.phone.sync.upload();
  assert.equal(await it.unsent(), 0);
  const credited = await server.rows('auditTrail', { authorId: owner.id });
  assert.deepEqual(
    credited.map(entry => entry.actorId),
    [it.state().user.id],
  );
  assert.equal(await it.session.unlock(PIN), 'wrong');
});

test('another site with nothing unsent wipes the phone and starts at Sync', async () => {
  const { it } = await withUnsentWork();
  await it.session.phone.sync.upload();
  const oldDatabase = it.db;
  await it.signIn('officerB');
  assert.notEqual(it.db, oldDatabase);
  assert.equal(it.session.phone.siteId(), 'site-b');
  assert.equal(it.state().startsAtSync, true);
});

test('another site gets past unsent work only by confirming its loss', async () => {
  const { it } = await withUnsentWork();
  await it.signIn('officerB');
  assert.deepEqual(
    [it.state().stage, it.state().arrival.unsent],
    ['takeover', 1],
  );
  it.session.confirmLoss();
  await it.session.choosePin(PIN);
  assert.deepEqual([it.state().site.id, await it.unsent()], ['site-b', 0]);
});

test('a moved officer who declines leaves no token, and a colleague uploads the work', async () => {
  const { it, owner } = await withUnsentWork();
  await server.changeUser(owner, { siteId: 'site-b' });
  await it.session.check();
  await assertKeptBehindSignIn(it, 'revoked');
  await it.givePassword(owner);
  assert.equal(it.state().stage, 'takeover');
  await it.session.cancelSignIn();
  const liveTokens = () => server.rows('phoneSessions', { userId: owner.id });
  // The phone does not wait for the server to end a token.
  for (let look = 0; look < 100 && (await liveTokens()).length > 0; look++) {
    await pause(50);
  }
  assert.deepEqual(await liveTokens(), []);
  await it.signIn('officer2');
  assert.equal(await it.unsent(), 1);
  await it.session.phone.sync.upload();
  assert.equal(await it.unsent(), 0);
  assert.deepEqual(await server.rows('records', { siteId: 'site-b' }), []);
});

test('withdrawn access ends PIN unlock and keeps the work', async () => {
  const { it, owner } = await withUnsentWork();
  await server.changeUser(owner, { approvalStatus: 'rejected' });
  await server.database.owner
    .deleteFrom('phoneSessions')
    .where('userId', '=', owner.id)
    .execute();
  await it.session.check();
  await restartOffline(it);
  await assertKeptBehindSignIn(it, 'revoked');
});

test('the check reports the unsent count and takes over a new role', async () => {
  const { it, owner } = await withUnsentWork();
  await server.changeUser(owner, { role: 'supervisor' });
  await it.session.check();
  assert.equal(it.state().user.role, 'supervisor');
  const [row] = await server.rows('phoneSessions', { userId: owner.id });
  assert.equal(row.unsent, 1);
});

test('five wrong PINs, across restarts, call for a password', async () => {
  const { it } = await withUnsentWork();
  for (let left = 5; left > 0; left--) {
    await restartOffline(it);
    assert.equal(it.state().triesLeft, left);
    assert.equal(await it.session.unlock('000000'), 'wrong');
  }
  await restartOffline(it);
  await assertKeptBehindSignIn(it, 'lockedOut');
});

test('an expired session stays shut when the clock is set back, until the server says otherwise', async () => {
  const { it } = await withUnsentWork();
  await restartOffline(it, 31);
  for (const daysOn of [3, -Date.now() / DAY_MS]) {
    await restartOffline(it, daysOn);
    await assertKeptBehindSignIn(it, 'expired');
    assert.equal(it.state().clockBehind, true);
  }
  Object.assign(it, { adapter: undefined, clockAheadMs: 0 });
  await it.restart();
  await it.session.check();
  assert.deepEqual([it.state().stage, it.state().daysLeft], ['locked', 30]);
});

test('days still count after the clock is set back', async () => {
  const { it } = await withUnsentWork();
  await restartOffline(it, 20);
  await restartOffline(it, 5);
  assert.equal(await it.session.unlock(PIN), 'right');
  await restartOffline(it, 16);
  await assertKeptBehindSignIn(it, 'expired');
});

test('a keychain with no database leads to sign-in and a first download', async () => {
  const { it, owner } = await withUnsentWork();
  it.db = null;
  await it.restart();
  assert.deepEqual([it.state().stage, it.state().user], ['signedOut', null]);
  await it.signIn(owner);
  assert.equal(it.state().startsAtSync, true);
});

test('a keychain that throws leads to sign-in and wipes nothing', async () => {
  const { it } = await withUnsentWork();
  it.keychain.readSecret = () => Promise.reject(new Error('Keystore'));
  await it.restart();
  await assertKeptBehindSignIn(it, 'keychain');
});

test('sign-out is blocked by unsent work, and a wipe cut short ends at the next start', async () => {
  const { it } = await withUnsentWork();
  assert.deepEqual(await it.session.signOut(), { unsent: 1 });
  const { wipeFiles, stored } = it.files;
  stored.set('image', 'bytes');
  it.files.wipeFiles = () => Promise.reject(new Error('Killed'));
  await assert.rejects(it.session.signOut({ agreedLoss: 1 }));
  it.files.wipeFiles = wipeFiles;
  await it.restart();
  assert.deepEqual(
    [it.session.phone.siteId(), stored.size, [...it.secrets.keys()]],
    [null, 0, ['deviceId']],
  );
});
