import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../accounts/time.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../demo/accounts.js';
import {
  linkIn,
  NEW_PASSWORD,
  signedInVisitor,
  visitorOf,
} from '../support/portal.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.close);

const newOfficer = () => server.addAccount('site-a', 'officer');
const isSignedIn = async visitor =>
  (await visitor.get('/portal/password')).statusCode === 200;
const opensApp = async ({ email }, password) =>
  (await server.signIn(email, password)).statusCode === 200;
const use = async link =>
  (await visitorOf(server).post(link, NEW_PASSWORD)).statusCode;
async function linkFor({ id }) {
  const admin = await signedInVisitor(server, DEMO_ACCOUNTS.admin);
  return linkIn((await admin.post(`/portal/people/${id}/reset-link`)).body);
}

test('a new password needs the current one, and must be long, unguessable and typed twice', async () => {
  const person = await newOfficer();
  const own = await signedInVisitor(server, person);
  const twice = password => ({ password, passwordAgain: password });
  for (const [fields, field] of [
    [{ currentPassword: 'wrong' }, 'currentPassword'],
    [{ passwordAgain: 'something else' }, 'passwordAgain'],
    ...['short', '123456789012', 'abababababab', person.email].map(text => [
      twice(text),
      'password',
    ]),
  ]) {
    const form = { currentPassword: DEMO_PASSWORD, ...NEW_PASSWORD, ...fields };
    const { body } = await own.post('/portal/password', form);
    assert.ok(body.includes(`id="${field}-problem"`), JSON.stringify(fields));
  }
  assert.ok(await opensApp(person, DEMO_PASSWORD));
});

test('a changed password ends every other way in', async () => {
  const person = await server.as(await newOfficer());
  const own = await signedInVisitor(server, person);
  const other = await signedInVisitor(server, person);
  const link = await linkFor(person);
  await own.post('/portal/password', {
    currentPassword: DEMO_PASSWORD,
    ...NEW_PASSWORD,
  });

  assert.ok(await isSignedIn(own));
  assert.ok(!(await isSignedIn(other)));
  assert.equal((await person.send('GET', '/auth/session')).statusCode, 401);
  assert.equal(await use(link), 404);
  assert.ok(!(await opensApp(person, DEMO_PASSWORD)));
  assert.ok(await opensApp(person, NEW_PASSWORD.password));
});

test('a reset link works once, even when sent twice at once, and replaces the one before', async () => {
  const person = await newOfficer();
  const [earlier, link] = [await linkFor(person), await linkFor(person)];
  assert.equal(await use(earlier), 404);
  assert.deepEqual(
    (await Promise.all([use(link), use(link)])).sort(),
    [303, 404],
  );
  assert.ok(await opensApp(person, NEW_PASSWORD.password));
});

test('a reset link ends after 24 hours, or with a withdrawal', async () => {
  const person = await newOfficer();
  const old = await linkFor(person);
  server.clock.aheadMs += 24 * HOUR_MS;
  assert.equal(await use(old), 404);
  const link = await linkFor(person);
  await server.changeUser(person, { approvalStatus: 'rejected' });
  assert.equal(await use(link), 404);
});

test('a portal session ends at sign-out, and after 12 hours however busy', async () => {
  const leaving = await signedInVisitor(server, DEMO_ACCOUNTS.officer2);
  await leaving.post('/portal/sign-out');
  assert.deepEqual(
    await server.rows('portalSessions', { userId: DEMO_ACCOUNTS.officer2.id }),
    [],
  );

  const busy = await signedInVisitor(server, DEMO_ACCOUNTS.officer);
  for (let visit = 1; visit <= 15; visit++) {
    server.clock.aheadMs += 50 * MINUTE_MS;
    assert.equal(await isSignedIn(busy), visit < 15, `visit ${visit}`);
  }
});
