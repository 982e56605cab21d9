import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inviteAdministrator } from '../../accounts/administrators.js';
import { openTotp } from '../../accounts/totp.js';
import { updateUser } from '../../accounts/users.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../demo/accounts.js';
import {
  applicationOf,
  freshCode,
  PDF,
  signedInVisitor,
  visitorOf,
} from '../support/portal.js';
import { storePerson } from '../support/records.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.close);

const admin = await signedInVisitor(server, DEMO_ACCOUNTS.admin);
const rowOf = async email => (await server.rows('users', { email }))[0];
const apply = (fields, documents) =>
  visitorOf(server).upload('/portal/apply', fields, documents);
const decide = async ({ email }, name, fields) => {
  const { id, revision } = await rowOf(email);
  return (
    await admin.post(`/portal/people/${id}/${name}`, { revision, ...fields })
  ).statusCode;
};
const NEW_PASSWORD = {
  password: 'another long one',
  passwordAgain: 'another long one',
};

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

test('documents are judged by content, size and number, and a mistake keeps what was typed', async () => {
  const large = Buffer.concat([PDF, Buffer.alloc(10 * 1024 * 1024)]);
  for (const documents of [[], ['<html>'], [large], Array(6).fill(PDF)]) {
    const reply = await apply(applicationOf('bad@test.example'), documents);
    assert.equal(reply.statusCode, 400);
    assert.match(
      reply.body,
      /value="Made Up Applicant".*id="documents-problem"/s,
    );
  }
  assert.equal(await rowOf('bad@test.example'), undefined);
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

test('of two decisions on one revision, one is refused', async () => {
  const person = await server.addAccount('site-a', 'officer');
  const change = siteId =>
    decide(person, 'reassign', { revision: 1, siteId, role: 'supervisor' });
  assert.deepEqual(
    (await Promise.all(['site-a', 'site-b'].map(change))).sort(),
    [303, 409],
  );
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

test('a reset link works once, and no request can reset or make an administrator', async () => {
  const person = await server.addAccount('site-a', 'officer');
  const [link] = /\/portal\/links\/[\w-]+/.exec(
    (await admin.post(`/portal/people/${person.id}/reset-link`)).body,
  );
  const use = async () =>
    (await visitorOf(server).post(link, NEW_PASSWORD)).statusCode;
  assert.deepEqual([await use(), await use()], [303, 404]);
  assert.equal(
    (await server.signIn(person.email, NEW_PASSWORD.password)).statusCode,
    200,
  );
  assert.equal(await decide(DEMO_ACCOUNTS.admin, 'reset-link'), 403);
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

test("a participant's trail names the staff and the changes, and no clinical value", async () => {
  const { participant } = await storePerson(await server.as('officer'));
  const { body } = await admin.get(
    `/portal/trail?record=${participant.programId}`,
  );
  assert.equal(body.match(/data-action="record_created"/g).length, 3);
  assert.ok(body.includes(DEMO_ACCOUNTS.supervisor.email));
  assert.ok(
    !body.includes(DEMO_ACCOUNTS.officerB.email) &&
      !body.includes(participant.birthDate),
  );
});

test('parallel guesses are throttled, for unknown addresses too, and a known phone gets through', async () => {
  const { email } = await server.addAccount('site-a', 'officer');
  await server.signIn(email, DEMO_PASSWORD, { deviceId: 'mine' });
  for (const target of [email, 'nobody@test.example']) {
    const replies = await Promise.all(
      Array.from({ length: 14 }, () => server.signIn(target, 'wrong')),
    );
    assert.equal(
      replies.filter(
        reply => reply.statusCode === 429 && reply.headers['retry-after'] > 0,
      ).length,
      4,
    );
  }
  assert.equal(
    (await server.signIn(email, DEMO_PASSWORD, { deviceId: 'mine' }))
      .statusCode,
    200,
  );
});
