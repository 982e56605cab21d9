import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../demo/accounts.js';
import {
  applicationOf,
  deciderFor,
  linkIn,
  NEW_PASSWORD,
  PDF,
  signedInVisitor,
  visitorOf,
} from '../support/portal.js';
import { storePerson } from '../support/records.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.close);

const admin = await signedInVisitor(server, DEMO_ACCOUNTS.admin);
const decide = deciderFor(server, admin);
const FORM = { 'content-type': 'application/x-www-form-urlencoded' };
const ODD = [
  '',
  '%00',
  'a%00b',
  '%ED%A0%80%',
  '__proto__',
  '9'.repeat(20),
  'x'.repeat(5000),
];

/** A sound query or body, with each field in turn made odd, doubled or left out. */
const spoiled = fields =>
  Object.keys(fields).flatMap(name => {
    const rest = new URLSearchParams(fields);
    rest.delete(name);
    return [...ODD, `a&${name}=b`]
      .map(odd => `${rest}&${name}=${odd}`)
      .concat(String(rest));
  });
const assertAnswered = ({ statusCode }, what) =>
  assert.ok(statusCode < 500, what.slice(0, 200));
const personPath = ({ id }) => `/portal/people/${id}`;

test('no odd query or address is a fault of the server', async () => {
  const list = { search: '', after: 'site-a' };
  for (const [path, fields] of [
    ['/portal', { lang: 'en' }],
    ['/portal/sign-in', { lang: 'en', done: 'applied' }],
    ['/portal/apply', { ...list, siteId: '' }],
    ['/portal/applications', list],
    ['/portal/people', { ...list, status: '' }],
    [personPath(DEMO_ACCOUNTS.officer), list],
    ['/portal/sites', list],
    [
      '/portal/trail',
      {
        person: '',
        site: '',
        siteId: '',
        record: '',
        action: '',
        from: '',
        to: '1/1/9999',
        after: '99999999999999.1',
      },
    ],
  ]) {
    for (const query of spoiled(fields))
      assertAnswered(await admin.get(`${path}?${query}`), `${path}?${query}`);
  }
  for (const noun of ['assets', 'links', 'people', 'sites', 'documents']) {
    for (const odd of [...ODD, '..%2Findex.js']) {
      const { statusCode } = await admin.get(`/portal/${noun}/${odd}`);
      assert.ok(statusCode >= 400 && statusCode < 500, `${noun} ${odd}`);
    }
  }
});

test('no odd form is a fault of the server', async () => {
  const person = await server.addAccount('site-a', 'officer');
  const link = linkIn(
    (await decide(DEMO_ACCOUNTS.officer2, 'reset-link')).body,
  );
  const mistyped = { ...NEW_PASSWORD, passwordAgain: 'another' };
  const token = await admin.token();
  for (const [path, fields] of [
    [
      '/portal/sign-in',
      { email: 'nobody@test.example', password: 'x', code: '' },
    ],
    ['/portal/password', { currentPassword: 'x', ...mistyped }],
    [link, { ...mistyped, code: '' }],
    ['/portal/sites/new', { name: 'A', province: 'B', _csrf: token }],
    ['/portal/sites/site-b', { name: 'C', province: 'D', revision: 1 }],
    [
      `${personPath(person)}/reassign`,
      { revision: 1, siteId: 'site-a', role: 'officer', unsentSeen: 0 },
    ],
    [`${personPath(person)}/withdraw`, { revision: 1, reason: 'x' }],
    ['/portal/apply', { email: '' }],
  ]) {
    const send = options =>
      admin.send('POST', `${path}?_csrf=${token}`, options);
    for (const payload of spoiled(fields))
      assertAnswered(
        await send({ headers: FORM, payload }),
        `${path} ${payload}`,
      );
    assertAnswered(await send(), `${path} with no body`);
    assertAnswered(await send({ payload: {} }), `${path} with JSON`);
    const huge = await send({ headers: FORM, payload: 'x'.repeat(20_000) });
    assert.equal(huge.statusCode, 413, path);
  }
});

test('no odd application is a fault of the server', async () => {
  const visitor = visitorOf(server);
  const fields = applicationOf('odd@test.example');
  for (const name of Object.keys(fields)) {
    for (const odd of ['\0', 'x'.repeat(5000)]) {
      const reply = await visitor.upload('/portal/apply', {
        ...fields,
        [name]: odd,
      });
      assert.equal(reply.statusCode, 400, name);
    }
  }
  const part = (name, rest) =>
    `--b\r\nContent-Disposition: form-data; name="${name}"${rest}`;
  for (const payload of [
    'nonsense',
    part(
      'email',
      '\r\nContent-Type: application/json\r\n\r\n{"toString":1}\r\n--b--',
    ),
    part('__proto__', '\r\n\r\nx\r\n--b--'),
    part('documents', '; filename="cut.pdf"\r\n\r\n%PDF-'),
    `${part('extra', '\r\n\r\nx\r\n').repeat(100)}--b--`,
  ]) {
    const { statusCode } = await visitor.send(
      'POST',
      `/portal/apply?_csrf=${await visitor.token()}`,
      {
        headers: { 'content-type': 'multipart/form-data; boundary=b' },
        payload,
      },
    );
    assert.ok([400, 413].includes(statusCode), payload.slice(0, 99));
  }
});

test("users' text stays text on every page that shows it", async () => {
  const text = `"'><i>$&{name}`;
  await admin.post('/portal/sites/new', { name: text, province: text });
  const [{ id: siteId }] = await server.rows('sites', { name: text });
  const form = applicationOf('text@test.example', {
    displayName: text,
    licenceNumber: text,
    siteId,
  });
  const stranger = visitorOf(server);
  const replies = [
    await stranger.upload('/portal/apply', { ...form, email: text }, [
      new File(['no'], text),
    ]),
    await stranger.post('/portal/sign-in', { email: text, password: 'x' }),
    await admin.post(`/portal/sites/${siteId}`, {
      name: text,
      province: text,
      revision: 9,
    }),
  ];
  await stranger.upload('/portal/apply', form, [new File([PDF], text)]);
  replies.push(await admin.get('/portal/applications'));
  await decide(form, 'reject', { reason: text });
  const own = await signedInVisitor(server, form);
  replies.push(
    await own.get('/portal/application'),
    await own.get(`/portal/application/again?siteId=${siteId}`),
  );

  await decide(form, 'restore', { siteId, role: 'officer' });
  const [person] = await server.rows('users', { email: form.email });
  const { token } = (
    await server.signIn(form.email, DEMO_PASSWORD, { deviceName: text })
  ).json();
  await server.nobody.send('GET', '/auth/session?unsent=1', {
    headers: { authorization: `Bearer ${token}` },
  });
  const { participant } = await storePerson(await server.as(person));
  const typed = encodeURIComponent(text);
  for (const path of [
    personPath(person),
    `/portal/sites/${siteId}`,
    `/portal/trail?site=${typed}`,
    `/portal/trail?from=${typed}`,
    `/portal/trail?record=${participant.programId}`,
    ...['people', 'sites', 'apply'].map(
      list => `/portal/${list}?search=${typed}`,
    ),
  ]) {
    replies.push(await admin.get(path));
  }
  for (const { body, headers, raw } of replies) {
    assert.ok(
      body.includes('&quot;&#39;&gt;&lt;i&gt;$&amp;{name}'),
      raw.req.url,
    );
    assert.ok(!body.includes('<i>'), raw.req.url);
    assert.match(headers['content-security-policy'], /^default-src 'none'/);
  }
});
