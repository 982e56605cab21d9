import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildServer } from '../app.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../demo/accounts.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(server.close);

const { officer, officer2, officerB, pending, rejected, admin } = DEMO_ACCOUNTS;
const outcome = reply => [reply.statusCode, reply.json().code];
const sessionStatus = async user =>
  (await user.send('GET', '/auth/session')).statusCode;

test('an approved officer gets a 30-day session, their site and its key', async () => {
  const session = (await server.signIn(officer.email)).json();
  assert.deepEqual(session.user, {
    ...officer,
    sessionExpiresAt: session.sessionExpiresAt,
  });
  assert.equal(session.site.id, 'site-a');
  assert.equal(
    Date.parse(session.sessionExpiresAt) - Date.parse(session.serverTime),
    30 * 86_400_000,
  );
  assert.equal(
    (await server.signIn(officer2.email)).json().siteKey,
    session.siteKey,
  );
  assert.notEqual(
    (await server.signIn(officerB.email)).json().siteKey,
    session.siteKey,
  );
});

test('case, spaces and zero-width characters around an address do not matter', async () => {
  assert.equal(
    (await server.signIn(' \u200bOfficer@Site-A.example ')).statusCode,
    200,
  );
});

test('an account that is not approved hears so only after a right password', async () => {
  for (const { email } of [pending, rejected]) {
    assert.deepEqual(outcome(await server.signIn(email)), [
      403,
      'not_approved',
    ]);
    assert.deepEqual(outcome(await server.signIn(email, 'wrong')), [
      401,
      'invalid_credentials',
    ]);
  }
});

test('an unknown address, a wrong password and an administrator look alike', async () => {
  const wrong = await server.signIn(officer.email, 'wrong');
  for (const email of ['nobody@site-a.example', admin.email]) {
    const reply = await server.signIn(email);
    assert.deepEqual([reply.statusCode, reply.body], [401, wrong.body]);
  }
});

test('passwords are stored as argon2id, and tokens as hashes', async () => {
  const { token } = await server.as('officer');
  const [user] = await server.rows('users', { id: officer.id });
  assert.match(user.passwordHash, /^\$argon2id\$/);
  assert.ok(
    !JSON.stringify(await server.rows('phoneSessions')).includes(token),
  );
});

test('a change of approval, site or password ends the sessions for good', async () => {
  for (const change of [
    { approvalStatus: 'pending' },
    { siteId: 'site-b' },
    { passwordHash: 'new' },
  ]) {
    const user = await server.as(await server.addAccount('site-a', 'officer'));
    await server.changeUser(user, change);
    await server.changeUser(user, {
      approvalStatus: 'approved',
      siteId: 'site-a',
    });
    assert.equal(await sessionStatus(user), 401);
  }
});

test('a change of role holds from the next request and signs nobody out', async () => {
  const user = await server.as(await server.addAccount('site-a', 'officer'));
  await server.changeUser(user, { role: 'supervisor' });
  assert.equal(
    (await user.send('GET', '/auth/session')).json().user.role,
    'supervisor',
  );
});

test('a session ends after 30 days', async t => {
  const user = await server.as('officer');
  t.after(() => (server.clock.aheadMs = 0));
  server.clock.aheadMs = 29.9 * 86_400_000;
  assert.equal(await sessionStatus(user), 200);
  server.clock.aheadMs = 30.1 * 86_400_000;
  assert.equal(await sessionStatus(user), 401);
});

test('a phone that signs in again replaces its own session and no other', async () => {
  const user = await server.addAccount('site-a', 'officer');
  for (const deviceId of ['one', 'two', 'one']) {
    await server.signIn(user.email, DEMO_PASSWORD, { deviceId });
  }
  const sessions = await server.rows('phoneSessions', { userId: user.id });
  assert.deepEqual(sessions.map(session => session.deviceId).sort(), [
    'one',
    'two',
  ]);
});

test('the server refuses to start under another SECRET_KEY', async () => {
  await assert.rejects(
    buildServer({ database: server.database, secretKey: 'another' }),
    /SECRET_KEY/,
  );
});
