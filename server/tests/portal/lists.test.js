import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  addDemoAccounts,
  DEMO_ACCOUNTS,
  madeUpAccount,
} from '../../demo/accounts.js';
import {
  actionsIn,
  deciderFor,
  signedInVisitor,
  visitorOf,
} from '../support/portal.js';
import { storePerson } from '../support/records.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.close);
const { owner } = server.database;

// Rows share names and times, which is where paging loses or repeats some.
const sixty = make => Array.from({ length: 60 }, (_, place) => make(place));
const insert = (table, rows) => owner.insertInto(table).values(rows).execute();
await insert(
  'sites',
  sixty(place => ({
    id: `many-${place}`,
    name: 'Many',
    province: `P${place}.`,
  })),
);
await addDemoAccounts(
  owner,
  sixty(place =>
    madeUpAccount(
      `many-${place}@test.example`,
      'Many',
      null,
      'officer',
      'pending',
    ),
  ),
);
await insert(
  'auditTrail',
  sixty(place => ({
    action: 'site_changed',
    siteId: 'many-0',
    details: { name: `many-${place}` },
  })),
);

const admin = await signedInVisitor(server, DEMO_ACCOUNTS.admin);
const decide = deciderFor(server, admin);
const trail = query =>
  admin.get(`/portal/trail?${new URLSearchParams({ lang: 'en', ...query })}`);
const found = async query => actionsIn(await trail(query));

for (const [path, query, row] of [
  ['/applications', '', /people\/(many-\d+)/g],
  ['/people', '?search=many&status=pending', /people\/(many-\d+)/g],
  ['/sites', '?search=many', /sites\/(many-\d+)/g],
  ['/apply', '?search=many', /siteId=(many-\d+)/g],
  ['/trail', '?siteId=many-0', /<dd>(many-\d+)/g],
]) {
  test(`the pages of ${path} hold each row once`, async () => {
    const pages = [];
    for (let next = query; next !== undefined;) {
      const { body } = await admin.get(`/portal${path}${next}`);
      pages.push([...body.matchAll(row)].map(([, id]) => id));
      next = /rel="next" href="(.*?)"/.exec(body)?.[1].replaceAll('&amp;', '&');
    }
    assert.equal(pages.length, 3);
    assert.deepEqual(
      pages.flat().sort(),
      sixty(place => `many-${place}`).sort(),
    );
  });
}

test('a site is found by words of its name and province, and no sign is a wildcard', async () => {
  const offered = async (visitor, path, search) =>
    (
      await visitor.get(`${path}?${new URLSearchParams({ search })}`)
    ).body.match(/(?<=siteId=|name="siteId" value=")[\w-]+/g);
  const stranger = visitorOf(server);
  assert.deepEqual(await offered(stranger, '/portal/apply', ' p๗.  MANY'), [
    'many-7',
  ]);
  assert.equal(await offered(stranger, '/portal/apply', '%'), null);
  assert.deepEqual(
    await offered(admin, `/portal/people/${DEMO_ACCOUNTS.officer.id}`, 'อุดร'),
    ['site-a', 'site-b'],
  );
});

test('the trail is filtered by person, site and action, alone or together', async () => {
  const account = await server.addAccount('many-1', 'officer');
  await server.as(account);
  await decide(account, 'reassign', { siteId: 'many-2', role: 'officer' });
  const person = account.email.toUpperCase();
  assert.deepEqual(await found({ person }), [
    'moved_in',
    'moved_out',
    'signed_in',
  ]);
  assert.deepEqual(await found({ site: 'Many, P1.' }), [
    'moved_out',
    'signed_in',
  ]);
  assert.deepEqual(await found({ site: 'p2.', person }), ['moved_in']);
  assert.deepEqual(await found({ action: 'moved_out' }), ['moved_out']);
  assert.deepEqual(await found({ action: 'moved_out', siteId: 'many-2' }), []);
});

test("dates take whole days of Thailand's time, in either era", async () => {
  await insert('auditTrail', [
    { action: 'applied', at: '2020-02-29T23:59:59.999+07:00' },
    { action: 'approved', at: '2020-03-01T00:00:00+07:00' },
    { action: 'withdrawn', at: '2020-03-01T23:59:59.999+07:00' },
    { action: 'restored', at: '2020-03-02T00:00:00+07:00' },
  ]);
  assert.deepEqual(await found({ from: '1/3/2563', to: '01/03/2020' }), [
    'withdrawn',
    'approved',
  ]);
  assert.deepEqual(await found({ to: '๒๙/๒/๒๕๖๓' }), ['applied']);
});

test('a filter that is unclear says so, and is never dropped', async () => {
  for (const [field, query] of [
    ['person', { person: 'many' }],
    ['person', { person: 'nobody' }],
    ['site', { site: 'many' }],
    ['site', { siteId: 'none' }],
    ['record', { record: '99999' }],
    ['record', { record: 'abc' }],
    ['from', { from: '31/2/2569' }],
    ['to', { from: '2/1/2569', to: '1/1/2569' }],
  ]) {
    const reply = await trail(query);
    assert.ok(reply.body.includes(`id="${field}-problem"`), field);
    assert.deepEqual(actionsIn(reply), []);
  }
});

test('a participant ID answers who can see the record, who let them and what they did', async () => {
  const { admin: decider, pending, officerB } = DEMO_ACCOUNTS;
  await decide(pending, 'approve', { siteId: 'site-a', role: 'officer' });
  const { participant, visit } = await storePerson(await server.as('officer'));
  await (await server.as(pending)).download();
  await decide(pending, 'withdraw', { reason: 'Left' });

  const reply = await trail({ record: participant.programId });
  assert.deepEqual(actionsIn(reply), [
    ...Array(3).fill('record_created'),
    'downloaded',
  ]);
  const { displayName } = decider;
  assert.match(
    reply.body,
    new RegExp(
      `${pending.email}</p>\\s*<p>Let in by ${displayName}[^]{0,80}Ended by ${displayName}`,
    ),
  );
  for (const hidden of [
    officerB.email,
    participant.birthDate,
    participant.firstName,
  ]) {
    assert.ok(!reply.body.includes(hidden), hidden);
  }
  assert.deepEqual(await found({ record: visit.id }), [
    'record_created',
    'downloaded',
  ]);
});
