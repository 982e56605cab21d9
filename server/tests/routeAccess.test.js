import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildServer } from '../app.js';
import {
  DEMO_ACCOUNTS,
  DEMO_PASSWORD,
  DEMO_SECRET_KEY,
} from '../demo/accounts.js';
import { hashToken, newToken } from '../accounts/tokens.js';
import { callerWith } from './support/caller.js';
import {
  imageFieldsFor,
  makeJpeg,
  storeImage,
  storePerson,
} from './support/records.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(server.close);

const owner = await server.as('officer');
const { visit } = await storePerson(owner);
const image = await storeImage(owner, visit);
const jpeg = await makeJpeg();

/** A token that sign-in would never give, to show that each request is checked anew. */
async function plantedToken(account, daysLeft = 1) {
  const token = newToken();
  const now = new Date();
  await server.database.owner
    .insertInto('phoneSessions')
    .values({
      tokenHash: hashToken(token),
      userId: account.id,
      signedInAt: now,
      lastContactAt: now,
      expiresAt: new Date(Date.now() + daysLeft * 86_400_000),
    })
    .execute();
  return callerWith(server.app, token);
}

const supervisorB = await server.addAccount('site-b', 'supervisor');

const CALLERS = {
  nobody: () => server.nobody,
  expired: () => plantedToken(DEMO_ACCOUNTS.officer, -1),
  async signedOut() {
    const officer = await server.as('officer');
    await officer.send('POST', '/auth/logout');
    return officer;
  },
  async withdrawn() {
    const officer = await server.as(
      await server.addAccount('site-a', 'officer'),
    );
    await server.changeUser(officer, { approvalStatus: 'rejected' });
    return officer;
  },
  pending: () => plantedToken(DEMO_ACCOUNTS.pending),
  rejected: () => plantedToken(DEMO_ACCOUNTS.rejected),
  administrator: () => plantedToken(DEMO_ACCOUNTS.admin),
  officer: () => server.as('officer'),
  supervisor: () => server.as('supervisor'),
  otherOfficer: () => server.as('officerB'),
  otherSupervisor: () => server.as(supervisorB),
};

const everyone = Object.fromEntries(
  Object.keys(CALLERS).map(name => [name, 200]),
);
const providers = (otherSite = 200) => ({
  nobody: 401,
  expired: 401,
  signedOut: 401,
  withdrawn: 401,
  pending: 403,
  rejected: 403,
  administrator: 403,
  officer: 200,
  supervisor: 200,
  otherOfficer: otherSite,
  otherSupervisor: otherSite,
});

const withBody = (url, payload) => caller =>
  caller.send('POST', url, { payload });

const EXPECTATIONS = {
  'GET /': {
    statuses: Object.fromEntries(Object.keys(CALLERS).map(name => [name, 302])),
  },
  'GET /health': { statuses: everyone },
  'HEAD /health': { statuses: everyone },
  'GET /openapi.json': { statuses: everyone },
  'POST /auth/login': {
    statuses: everyone,
    call: withBody('/auth/login', {
      email: owner.email,
      password: DEMO_PASSWORD,
    }),
  },
  'GET /auth/session': { statuses: providers() },
  'POST /auth/logout': { statuses: providers() },
  'GET /sync/download': { statuses: providers() },
  'POST /sync/upload': {
    statuses: providers(),
    call: withBody('/sync/upload', { records: [] }),
  },
  'POST /sync/lost': {
    statuses: providers(),
    call: withBody('/sync/lost', { commits: [] }),
  },
  'POST /images': {
    statuses: providers(404),
    call: caller => caller.sendImage(imageFieldsFor(visit), jpeg),
  },
  'GET /images/:id': {
    statuses: providers(404),
    call: caller => caller.send('GET', `/images/${image.id}`),
  },
};

// The portal's routes have the same test in portal/routeAccess.test.js.
const apiRoutes = server.app.routeTable.filter(
  ({ url }) => !url.startsWith('/portal'),
);

for (const { method, url } of apiRoutes) {
  test(`${method} ${url} answers each kind of caller as the access table says`, async () => {
    const expected = EXPECTATIONS[`${method} ${url}`];
    assert.ok(expected, 'a new route needs an expectation here');
    const { call = caller => caller.send(method, url) } = expected;
    const statuses = {};
    for (const [name, make] of Object.entries(CALLERS)) {
      statuses[name] = (await call(await make())).statusCode;
    }
    assert.deepEqual(statuses, expected.statuses);
  });
}

test('a route with no access rule stops the server from starting', async () => {
  const app = await buildServer({
    database: server.database,
    secretKey: DEMO_SECRET_KEY,
  });
  app.register(async scope => scope.get('/careless', () => 'records'));
  await assert.rejects(app.ready(), /GET \/careless declares no access rule/);
});
