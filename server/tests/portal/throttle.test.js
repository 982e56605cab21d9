import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ALLOWANCES, counterFor, networkOf } from '../../accounts/throttle.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../demo/accounts.js';
import { applicationOf, freshCode, visitorOf } from '../support/portal.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.close);

// Addresses are only labels on requests made in process, from the ranges kept for examples.
let addressesUsed = 0;
const newAddress = () => `2001:db8:${++addressesUsed}::1`;
const newEmail = async () =>
  (await server.addAccount('site-a', 'officer')).email;
const signIn = (remoteAddress, email, fields) =>
  server.app.inject({
    method: 'POST',
    url: '/auth/login',
    remoteAddress,
    payload: { email, password: DEMO_PASSWORD, ...fields },
  });
const WRONG = { password: 'wrong' };
const statusOf = async reply => (await reply).statusCode;

/** Makes the calls at once, and counts the replies of each status. */
async function atOnce(count, call) {
  const statuses = await Promise.all(
    Array.from({ length: count }, (_, place) => statusOf(call(place))),
  );
  const tally = {};
  for (const status of statuses) tally[status] = (tally[status] ?? 0) + 1;
  return tally;
}

/** Stands for the hundreds of earlier tries that would leave this many. */
function leaveTries(left, kind, address) {
  const { key, tries, windowMs } = counterFor(
    server.app,
    kind,
    networkOf(address),
  );
  const expiresAt = new Date(server.app.now().getTime() + windowMs);
  return server.database.owner
    .insertInto('attempts')
    .values({ key, count: tries - left, expiresAt })
    .execute();
}

test('of parallel guesses ten are checked, for an unknown e-mail too, until the wait is over', async () => {
  const [address, email] = [newAddress(), await newEmail()];
  for (const target of [email, 'nobody@test.example']) {
    const guess = place =>
      signIn(address, target, { ...WRONG, deviceId: `new-${place}` });
    assert.deepEqual(await atOnce(14, guess), { 401: 10, 429: 4 });
  }
  const { statusCode, headers } = await signIn(address, email);
  assert.equal(statusCode, 429);
  server.clock.aheadMs += headers['retry-after'] * 1000;
  assert.equal(await statusOf(signIn(address, email)), 200);
});

test('thirty right sign-ins to one account at once all get in', async () => {
  const [address, email] = [newAddress(), await newEmail()];
  const enter = place => signIn(address, email, { deviceId: `phone-${place}` });
  assert.deepEqual(await atOnce(30, enter), { 200: 30 });
});

test('strangers get fifty guesses in all, and shut out neither a known phone nor a known address', async () => {
  const [home, email] = [newAddress(), await newEmail()];
  const mine = { deviceId: 'mine' };
  await signIn(home, email, mine);
  assert.deepEqual(await atOnce(53, () => signIn(newAddress(), email, WRONG)), {
    401: 50,
    429: 3,
  });
  assert.equal(await statusOf(signIn(newAddress(), email)), 429);
  assert.equal(await statusOf(signIn(newAddress(), email, mine)), 200);
  assert.equal(await statusOf(signIn(home, email, { deviceId: 'new' })), 200);
});

test("a stranger on the officer's own network does not shut out their phone", async () => {
  const [address, email] = [newAddress(), await newEmail()];
  await signIn(address, email, { deviceId: 'mine' });
  assert.deepEqual(await atOnce(11, () => signIn(address, email, WRONG)), {
    401: 10,
    429: 1,
  });
  assert.equal(
    await statusOf(signIn(address, email, { deviceId: 'mine' })),
    200,
  );
});

test('a hundred nurses behind one address each mistype and then sign in, all at once', async () => {
  const hospital = newAddress();
  const emails = await Promise.all(Array.from({ length: 100 }, newEmail));
  assert.deepEqual(
    await atOnce(100, place => signIn(hospital, emails[place], WRONG)),
    { 401: 100 },
  );
  assert.deepEqual(
    await atOnce(100, place => signIn(hospital, emails[place])),
    { 200: 100 },
  );
});

test('an address that has used up its guesses still lets in the accounts that know it', async () => {
  const [hospital, email] = [newAddress(), await newEmail()];
  await leaveTries(2, 'address', hospital);
  await signIn(hospital, email);
  const sameNetwork = hospital.replace('::1', '::2');
  const guess = place =>
    signIn(sameNetwork, `guess${place}@test.example`, WRONG);
  assert.deepEqual(await atOnce(4, guess), { 401: 2, 429: 2 });
  assert.equal(await statusOf(signIn(hospital, email)), 200);
});

test('an applicant who keeps trying the app is not taken for a guesser', async () => {
  const address = newAddress();
  assert.deepEqual(
    await atOnce(12, () => signIn(address, DEMO_ACCOUNTS.pending.email)),
    { 403: 12 },
  );
});

test("someone with an administrator's password gets ten codes, and does not shut them out", async () => {
  const { admin } = DEMO_ACCOUNTS;
  const enter = async (address, code) =>
    visitorOf(server, address).post('/portal/sign-in', {
      email: admin.email,
      password: DEMO_PASSWORD,
      code: code ?? (await freshCode(server, admin)),
    });
  const office = newAddress();
  assert.equal(await statusOf(enter(office)), 303);
  assert.deepEqual(await atOnce(12, () => enter(newAddress(), 'wrong')), {
    401: 10,
    429: 2,
  });
  assert.equal(await statusOf(enter(newAddress())), 429);
  assert.equal(await statusOf(enter(office)), 303);
});

test('one address may send only so many forms, and so many applications', async () => {
  for (const [kind, fields, status] of [
    ['form', { displayName: '' }, 400],
    ['application', {}, 303],
  ]) {
    const address = newAddress();
    const apply = (place, from = address) =>
      visitorOf(server, from).upload(
        '/portal/apply',
        applicationOf(`${kind}${place}@test.example`, fields),
      );
    await leaveTries(2, kind, address);
    assert.deepEqual(await atOnce(3, apply), { [status]: 2, 429: 1 });
    assert.equal(await statusOf(apply(3, newAddress())), status);
    server.clock.aheadMs += ALLOWANCES[kind].windowMs;
    assert.equal(await statusOf(apply(4)), status);
  }
});
