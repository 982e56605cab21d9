import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DEMO_ACCOUNTS } from '../../demo/accounts.js';
import { signedInVisitor, visitorOf } from '../support/portal.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.close);

const { admin } = DEMO_ACCOUNTS;
const named = name => () => signedInVisitor(server, DEMO_ACCOUNTS[name]);
const { token } = await server.as('supervisor');
const STRANGERS = {
  nobody: () => visitorOf(server),
  bearer() {
    const visitor = visitorOf(server);
    const headers = { authorization: `Bearer ${token}` };
    return { ...visitor, get: url => visitor.send('GET', url, { headers }) };
  },
  async idle() {
    const visitor = await signedInVisitor(server, admin);
    server.clock.aheadMs += 16 * 60_000;
    return visitor;
  },
  noCode: () => signedInVisitor(server, admin, { code: '' }),
};
const MEMBERS = ['pending', 'rejected', 'officer', 'supervisor', 'admin'];
const CALLERS = {
  ...STRANGERS,
  ...Object.fromEntries(MEMBERS.map(name => [name, named(name)])),
};

const ADMITTED = [
  [
    Object.keys(CALLERS),
    [
      '',
      '/',
      '/assets/:name',
      '/sign-in',
      '/apply',
      '/applied',
      '/links/:token',
    ],
  ],
  [['pending', 'rejected', 'officer', 'supervisor'], ['/application']],
  [['rejected'], ['/application/again']],
  [
    ['admin'],
    [
      '/applications',
      '/people',
      '/people/:id',
      '/documents/:id',
      '/sites',
      '/sites/new',
      '/sites/:id',
      '/trail',
      ...[
        'approve',
        'reject',
        'reassign',
        'withdraw',
        'restore',
        'reset-link',
        'phones/:phoneId/end',
      ].map(step => `/people/:id/${step}`),
    ],
  ],
  [MEMBERS, ['/password', '/sign-out']],
];

const routes = server.app.routeTable.filter(({ url }) =>
  url.startsWith('/portal'),
);
const addressOf = url => url.replace(/:\w+/g, 'none');

function verdictOf({ statusCode, headers }, url) {
  assert.ok(statusCode < 500, `${url} failed`);
  if (statusCode === 403) return 'forbidden';
  const isTurnedAway = /^\/portal\/sign-in(\?done=session_ended)?$/.test(
    headers.location,
  );
  return isTurnedAway && !/^\/portal\/?$/.test(url) ? 'sign in' : 'admitted';
}

for (const [name, make] of Object.entries(CALLERS)) {
  test(`every portal route answers ${name} as the access table says`, async () => {
    const visitor = await make();
    const signOutLast = routes.toSorted(
      (a, b) => a.url.endsWith('sign-out') - b.url.endsWith('sign-out'),
    );
    for (const { method, url } of signOutLast) {
      const [admitted] =
        ADMITTED.find(([, paths]) =>
          paths.includes(url.replace('/portal', '')),
        ) ?? [];
      assert.ok(admitted, `${url} needs an expectation here`);
      const refusal = name in STRANGERS ? 'sign in' : 'forbidden';
      const reply = await visitor[method.toLowerCase()](addressOf(url));
      assert.equal(
        verdictOf(reply, url),
        admitted.includes(name) ? 'admitted' : refusal,
        `${method} ${url}`,
      );
    }
  });
}

test('every form is refused without its own CSRF token', async () => {
  for (const { url } of routes.filter(({ method }) => method === 'POST')) {
    const visitor = await named(url.endsWith('again') ? 'rejected' : 'admin')();
    const reply = await visitor.post(`${addressOf(url)}?lang=en`, {
      _csrf: 'wrong',
    });
    assert.equal(reply.statusCode, 403, url);
    assert.match(reply.body, /The form has expired/, url);
  }
});

test("the portal's cookie does not open the API", async () => {
  const officer = await named('officer')();
  assert.equal((await officer.get('/sync/download')).statusCode, 401);
});
