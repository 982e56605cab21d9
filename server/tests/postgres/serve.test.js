import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { Agent } from 'undici';
import { startScratchPostgres } from '../../../scripts/scratchPostgres.js';
import { openPostgres } from '../../commands/postgres.js';
import { readSettings } from '../../commands/settings.js';
import { DEMO_PASSWORD } from '../../demo/accounts.js';
import { changeOf } from '../../demo/madeUpRecords.js';
import {
  holdUploadOf,
  newDatabase,
  query,
  untilWaiting,
} from '../support/cluster.js';
import { runCommand } from '../support/command.js';
import { newParticipant, verdict } from '../support/records.js';
import {
  addSiteWithOfficer,
  makeSettings,
  overTheWire,
  startServe,
} from '../support/serveProcess.js';

const cluster = await startScratchPostgres({ synchronous_commit: 'off' });
after(cluster.remove);
const url = await newDatabase(cluster);
const { env } = makeSettings(url);

async function serve(t, settings = env) {
  const server = await startServe(settings);
  t.after(() => server.stop('SIGKILL'));
  return server;
}
const statusOf = async (caller, path, headers) =>
  (await caller.send('GET', path, { headers })).statusCode;

/** An upload that is waiting inside its transaction. */
async function heldUpload(officer) {
  const change = changeOf('participant', newParticipant(officer));
  const release = await holdUploadOf(url, change);
  const payload = { records: [change] };
  const reply = officer.send('POST', '/sync/upload', { payload });
  await untilWaiting(url, 1);
  return { change, release, reply };
}

test('three servers that start together on an empty database migrate it once', async t => {
  const servers = await Promise.all([serve(t), serve(t), serve(t)]);
  for (const server of servers) {
    assert.match(server.url, /^https:/);
    assert.equal(await statusOf(server.nobody, '/health'), 200);
  }
  assert.equal(
    (await query(url, 'select from kysely_migration')).length,
    readdirSync(new URL('../../db/migrations', import.meta.url)).length,
  );
});

test("there is no demo account or demo page, and a busy port's error says what to do", async t => {
  const server = await serve(t);
  await assert.rejects(
    server.as({ email: 'officer@site-a.example' }),
    /invalid_credentials/,
  );
  assert.equal(await statusOf(server.nobody, '/app/'), 404);
  assert.equal(await statusOf(server.nobody, '/demo/qr'), 404);

  const PORT = new URL(server.url).port;
  const second = await runCommand(['serve'], { ...env, PORT });
  assert.match(second.output, /Another program uses it.*PORT/);
});

test('commits wait for the disk although the cluster and the address say otherwise', async t => {
  const DATABASE_URL = `${url}?options=-c%20synchronous_commit%3Doff`;
  const database = await openPostgres(readSettings({ ...env, DATABASE_URL }));
  t.after(database.close);
  const show = async db =>
    (await sql`show synchronous_commit`.execute(db)).rows[0].synchronousCommit;
  assert.deepEqual(
    [await database.asSite('any', show), await show(database.owner)],
    ['on', 'on'],
  );
});

test('on SIGTERM an upload under way finishes, and then the process ends', async t => {
  const server = await serve(t);
  const officer = await server.as(await addSiteWithOfficer(url, 'stopping'));
  const { release, reply } = await heldUpload(officer);
  const ended = server.stop();
  await server.printed(/"stopping"/);
  await release();

  assert.deepEqual((await reply).json().results.map(verdict), ['accepted']);
  const { status, output } = await ended;
  assert.equal(status, 0);
  assert.doesNotMatch(output, /still open/);
});

test('a request that never finishes does not keep the process from ending', async t => {
  const server = await serve(t);
  const officer = await server.as(await addSiteWithOfficer(url, 'stuck'));
  const { release, reply } = await heldUpload(officer);
  t.after(release);
  const cutOff = assert.rejects(reply);
  assert.match((await server.stop()).output, /still open/);
  await cutOff;
});

test('a database crash mid-upload fails that upload only, and the log holds nothing personal', async t => {
  const server = await serve(t);
  const officer = await server.as(await addSiteWithOfficer(url, 'crashing'));
  const kept = await officer.store('participant', newParticipant(officer));
  const { change, reply } = await heldUpload(officer);
  // A second connection, so that an idle one dies too.
  assert.equal(await statusOf(officer, '/auth/session'), 200);

  cluster.halt();
  const duringOutage = [
    (await reply).statusCode,
    await statusOf(officer, '/health'),
    await statusOf(officer, '/auth/session'),
  ];
  cluster.start();
  assert.deepEqual(duringOutage, [500, 503, 500]);

  assert.deepEqual((await officer.upload(change)).map(verdict), ['accepted']);
  assert.deepEqual(
    (await officer.download()).participants.map(({ id }) => id),
    [kept.id, change.data.id],
  );

  await statusOf(officer, `/nowhere/${kept.id}?who=${officer.email}`);
  await statusOf(officer, `/%zz${kept.id}`);
  const { output } = await server.stop();
  assert.match(output, /request failed/);
  const { id, firstName, nationalIdHash } = kept;
  const secrets = [officer.email, officer.token, DEMO_PASSWORD, env.SECRET_KEY];
  for (const text of [id, firstName, nationalIdHash, url, ...secrets]) {
    assert.ok(!output.includes(text), `the log holds ${text}`);
  }
});

test('behind a proxy, only https through that proxy is served, and /health', async t => {
  const { TLS_CERT_FILE, TLS_KEY_FILE, HOST, ...plain } = env;
  const server = await serve(t, { ...plain, TRUST_PROXY: '127.0.0.2' });
  assert.match(server.url, /^http:\/\/127\.0\.0\.1:/);
  const proxy = overTheWire(
    server.url,
    new Agent({ localAddress: '127.0.0.2' }),
  ).nobody;
  const over = scheme => ({ 'x-forwarded-proto': scheme });

  assert.deepEqual(
    [
      await statusOf(proxy, '/openapi.json', over('https')),
      await statusOf(proxy, '/openapi.json', over('http')),
      await statusOf(proxy, '/openapi.json'),
      await statusOf(server.nobody, '/openapi.json', over('https')),
      await statusOf(server.nobody, '/portal', over('https')),
      await statusOf(server.nobody, '/auth/session'),
      await statusOf(server.nobody, '/health'),
    ],
    [200, 403, 403, 403, 403, 403, 200],
  );
});
