import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inviteAdministrator } from '../../accounts/administrators.js';
import { openTotp } from '../../accounts/totp.js';
import { updateUser } from '../../accounts/users.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../demo/accounts.js';
import {
  applicationOf,
  deciderFor,
  freshCode,
  NEW_PASSWORD,
  signedInVisitor,
  visitorOf,
} from '../support/portal.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.close);

const admin = await signedInVisitor(server, DEMO_ACCOUNTS.admin);
const rowOf = async email => (await server.rows('users', { email }))[0];
const apply = (fields, documents) =>
  visitorOf(server).upload('/portal/apply', fields, documents);
const decide = async (...args) =>
  (await deciderFor(server, admin)(...args)).statusCode;

test('an applicant cannot choose their standing, nor touch an account that exists', async () => {
  const fresh = await apply(
    applicationOf('new@test.example', {
      role: 'supervisor',
      approvalStatus: 'approved',
    }),
  );
  const { role, siteId, approvalStatus } = await rowOf('new@test.example');
  assert.deepEqual(
    [role, siteId, approvalStatus],
    ['officer', null, 'pending'],
  );

  const before = await rowOf(DEMO_ACCOUNTS.officer.email);
  const taken = await apply(applicationOf(before.email, NEW_PASSWORD));
  assert.deepEqual(
    [taken.statusCode, taken.headers.location],
    [303, fresh.headers.location],
  );
  assert.deepEqual(await rowOf(before.email), before);
});

test('a rejected applicant sees the reason and applies again; a document never runs as a page', async () => {
  const person = applicationOf('again@test.example');
  await apply(person);
  await decide(person, 'reject', { reason: '<b>Blurred' });
  const own = await signedInVisitor(server, person);
  assert.match((await own.get('/portal/application')).body, /&lt;b&gt;Blurred/);
  await own.upload('/portal/application/again', person);
  assert.equal((await rowOf(person.email)).approvalStatus, 'pending');

  const [{ id }] = await server.rows('documents');
  assert.equal((await own.get(`/portal/documents/${id}`)).statusCode, 403);
  const { headers } = await admin.get(`/portal/documents/${id}`);
  assert.match(headers['content-security-policy'], /^sandbox/);
});

test('unsent work warns before a move, even after its session has ended', async () => {
  const person = await server.as(await server.addAccount('site-a', 'officer'));
  await person.send('GET', '/auth/session?unsent=3');
  assert.equal(await decide(person, 'withdraw', { reason: 'Left' }), 303);
  const move = { siteId: 'site-b', role: 'officer' };
  assert.equal(await decide(person, 'restore', move), 409);
  assert.equal(
    await decide(person, 'restore', { ...move, unsentSeen: 3 }),
    303,
  );
});

test('a change of role needs no warning, and a count that has grown warns again', async () => {
  const person = await server.as(await server.addAccount('site-a', 'officer'));
  await person.send('GET', '/auth/session?unsent=5');
  const { body } = await admin.get(`/portal/people/${person.id}?lang=en`);
  assert.match(body, /reported unsent work .*: 5 in all/);
  const role = 'supervisor';
  assert.equal(
    await decide(person, 'reassign', { siteId: 'site-a', role }),
    303,
  );
  const move = { siteId: 'site-b', role };
  assert.equal(
    await decide(person, 'reassign', { ...move, unsentSeen: 3 }),
    409,
  );
  assert.equal((await rowOf(person.email)).siteId, 'site-a');
  await person.send('GET', '/auth/session?unsent=0');
  assert.equal(await decide(person, 'reassign', move), 303);
});

test("ending a phone ends that one alone, and only through its owner's page", async () => {
  const { id, email } = await server.addAccount('site-a', 'officer');
  const checks = [];
  for (const deviceName of ['Lost', 'Kept']) {
    const device = { deviceId: deviceName, deviceName };
    const { token } = (
      await server.signIn(email, DEMO_PASSWORD, device)
    ).json();
    const headers = { authorization: `Bearer ${token}` };
    checks.push(() => server.nobody.send('GET', '/auth/session', { headers }));
  }
  const statuses = () =>
    Promise.all(checks.map(async check => (await check()).statusCode));
  const [lost] = await server.rows('phoneSessions', { deviceName: 'Lost' });
  const endAt = personId =>
    admin.post(`/portal/people/${personId}/phones/${lost.id}/end`);

  await endAt(DEMO_ACCOUNTS.officer.id);
  assert.deepEqual(await statuses(), [200, 200]);
  await endAt(id);
  assert.deepEqual(await statuses(), [401, 200]);
  const entries = await server.rows('auditTrail', { action: 'phone_ended' });
  assert.deepEqual(
    entries.map(entry => entry.details),
    [{ deviceName: 'Lost' }],
  );
});

test('a site is added once, and an edit made on an old page is shown and not saved', async () => {
  const site = { name: 'รพ. ใหม่', province: 'เลย' };
  const add = () => admin.post('/portal/sites/new', site);
  const replies = await Promise.all([add(), add()]);
  assert.deepEqual(replies.map(reply => reply.statusCode).sort(), [303, 400]);

  const [{ id, revision }] = await server.rows('sites', site);
  const rename = name =>
    admin.post(`/portal/sites/${id}`, { ...site, name, revision });
  assert.equal((await rename('First')).statusCode, 303);
  const late = await rename('Second');
  assert.equal(late.statusCode, 409);
  assert.match(late.body, /Second.*value="First"/s);
  assert.equal((await server.rows('sites', { id }))[0].name, 'First');
  assert.equal((await admin.post('/portal/sites/none', site)).statusCode, 404);
});

test('no request can reset, change or make an administrator', async () => {
  const person = await server.addAccount('site-a', 'officer');
  assert.equal(await decide(DEMO_ACCOUNTS.admin, 'reset-link'), 403);
  assert.equal(
    await decide(DEMO_ACCOUNTS.admin, 'withdraw', { reason: 'No' }),
    403,
  );
  assert.equal(
    await decide(person, 'reassign', {
      siteId: 'site-a',
      role: 'administrator',
    }),
    400,
  );
  await assert.rejects(
    server.database.asAccounts(tx =>
      updateUser(tx, person.id, { role: 'administrator', siteId: null }),
    ),
    { code: '42501' },
  );
});

test("an administrator is set up by link, never on an officer's address, and a code works once", async () => {
  const { secretKey } = server.app;
  const invite = email =>
    inviteAdministrator(server.database.owner, {
      email,
      secretKey,
      now: new Date(),
    });
  await assert.rejects(
    invite(DEMO_ACCOUNTS.officer.email),
    /belongs to an officer/,
  );
  const email = 'second@test.example';
  const link = await invite(email);
  const { id } = await rowOf(email);
  const [stored] = await server.rows('passwordLinks', { userId: id });
  const setUp = async code =>
    (await visitorOf(server).post(link, { ...NEW_PASSWORD, code })).statusCode;
  assert.deepEqual(
    [await setUp(''), await setUp(openTotp(secretKey, stored).generate())],
    [400, 303],
  );

  const form = {
    email,
    ...NEW_PASSWORD,
    code: await freshCode(server, { id }),
  };
  const signIn = async () =>
    (await visitorOf(server).post('/portal/sign-in', form)).statusCode;
  assert.deepEqual([await signIn(), await signIn()], [303, 401]);
});
