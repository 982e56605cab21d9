import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, symlinkSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { test } from 'node:test';
import { findPostgresFolder } from '../../../scripts/programs.js';
import { startScratchPostgres } from '../../../scripts/scratchPostgres.js';
import { query, urlWith } from '../support/cluster.js';
import { CLI, runCommand } from '../support/command.js';
import { newParticipant, storeImage, storePerson } from '../support/records.js';
import {
  addSiteWithOfficer,
  makeSettings,
  startServe,
} from '../support/serveProcess.js';

const MANUAL = readFileSync(
  new URL('../../../docs/deployment.md', import.meta.url),
  'utf8',
);

/** The first code block under a heading of the manual. */
const blockUnder = heading =>
  new RegExp(`^#+ ${heading}\n[^]*?\`\`\`\\w+\n([^]*?)\`\`\``, 'm').exec(
    MANUAL,
  )[1];

const psql = (url, heading, ...options) =>
  execFileSync(
    join(findPostgresFolder(), 'psql'),
    ['-X', '-v', 'ON_ERROR_STOP=1', ...options, url],
    { input: blockUnder(heading), encoding: 'utf8' },
  );

/** A new PostgreSQL and an empty data folder, set up as the manual says. */
async function newMachine(t) {
  const cluster = await startScratchPostgres();
  t.after(cluster.remove);
  const loginOf = username =>
    urlWith(cluster.url, { username, pathname: 'cca_capture' });
  const { env, folder } = makeSettings(loginOf('cca_server'));
  env.OWNER_DATABASE_URL = loginOf('cca_owner');
  psql(cluster.superuserUrl, 'The database');

  symlinkSync(CLI, join(folder, 'cca-capture'));
  const PATH = [folder, findPostgresFolder(), process.env.PATH].join(delimiter);
  return {
    env,
    folder,
    rows: statement => query(env.OWNER_DATABASE_URL, statement),
    follow: (heading, more) =>
      execFileSync('bash', ['-c', blockUnder(heading)], {
        env: { ...env, ...more, PATH },
        cwd: folder,
        stdio: 'pipe',
      }),
    async serve() {
      const server = await startServe(env);
      t.after(() => server.stop('SIGKILL'));
      return server;
    },
  };
}

async function assertTrailIsSafeFrom(url) {
  for (const statement of [
    'alter table audit_trail disable trigger append_only',
    'drop table audit_trail',
    'set role cca_owner',
    'set role cca_accounts; delete from audit_trail',
    "set role cca_records; update audit_trail set action = ''",
    'select from records',
  ]) {
    await assert.rejects(query(url, statement), { code: '42501' }, statement);
  }
}

const WAYS_IN = `select (select count(*)::int from phone_sessions) as phones,
  (select count(*)::int from portal_sessions) as portal,
  (select count(*)::int from password_links) as links`;

test("the manual's setup, backup and restore bring a program back on a new machine", async t => {
  const old = await newMachine(t);
  const before = await old.serve();
  const account = await addSiteWithOfficer(old.env.OWNER_DATABASE_URL, 'one');
  const officer = await before.as(account);
  const { visit } = await storePerson(officer);
  const image = await storeImage(officer, visit);
  const jpeg = (await officer.send('GET', `/images/${image.id}`)).rawPayload;
  const admin = await runCommand(['admin', 'add', 'a@test.example'], old.env);
  assert.equal(admin.status, 0, admin.output);
  await old.rows(
    `insert into portal_sessions (token_hash, user_id, idle_at, expires_at)
    values ('planted', '${account.id}', 'infinity', 'infinity')`,
  );
  assert.deepEqual(await old.rows(WAYS_IN), [
    { phones: 1, portal: 1, links: 1 },
  ]);
  await assertTrailIsSafeFrom(old.env.DATABASE_URL);

  const backedUp = await officer.download();
  const trail = await old.rows('select * from audit_trail order by id');
  const places = {
    BACKUP: join(old.folder, 'backups', 'last night'),
    KEY_FILE: join(old.folder, 'safe', 'key'),
  };
  mkdirSync(join(old.folder, 'safe'));
  old.follow('The key', places);
  old.follow('Back up', places);
  await officer.store('participant', newParticipant(officer));
  const lostCursor = (await officer.download()).cursor;
  await before.stop();
  const since = new Date().toISOString();
  await runCommand(['admin', 'remove', 'a@test.example'], old.env);
  const decided = psql(
    old.env.OWNER_DATABASE_URL,
    'What was decided since the backup',
    `--set=since=${since}`,
  );
  assert.match(decided, /administrator_removed \| a@test.example[^]*\(1 row\)/);

  const fresh = await newMachine(t);
  fresh.follow('Restore', places);
  assert.deepEqual(await fresh.rows(WAYS_IN), [
    { phones: 0, portal: 0, links: 0 },
  ]);
  const restoredTrail = await fresh.rows(
    'select * from audit_trail order by id',
  );
  assert.equal(restoredTrail.pop().action, 'restored_from_backup');
  assert.deepEqual(restoredTrail, trail);
  await assertTrailIsSafeFrom(fresh.env.DATABASE_URL);

  fresh.env.SECRET_KEY = readFileSync(places.KEY_FILE, 'utf8');
  const server = await fresh.serve();
  const stale = await server.withToken(officer).download();
  assert.equal(stale.code, 'not_signed_in');
  const again = await server.as(account);
  assert.deepEqual(await again.download(), backedUp);
  const file = await again.send('GET', `/images/${image.id}`);
  assert.deepEqual(file.rawPayload, jpeg);

  // The lost stretch stays unknown after the server has moved past it.
  await storePerson(again);
  const lost = await again.send('GET', `/sync/download?since=${lostCursor}`);
  assert.deepEqual(
    [lost.statusCode, lost.json().code],
    [409, 'cursor_unknown'],
  );
  const newer = await again.download({ since: backedUp.cursor });
  assert.equal(newer.participants.length, 1);

  const stranger = await server.as(
    await addSiteWithOfficer(fresh.env.OWNER_DATABASE_URL, 'two'),
  );
  assert.deepEqual((await stranger.download()).participants, []);
});

test('the backup and the restore also work with one login', async t => {
  const machines = [await newMachine(t), await newMachine(t)];
  for (const { env } of machines) {
    env.DATABASE_URL = env.OWNER_DATABASE_URL;
    delete env.OWNER_DATABASE_URL;
  }
  const [old, fresh] = machines;
  await runCommand(['admin', 'add', 'a@test.example'], old.env);
  const places = {
    BACKUP: join(old.folder, 'backup'),
    KEY_FILE: join(old.folder, 'key'),
  };
  old.follow('The key', places);
  old.follow('Back up', places);
  fresh.follow('Restore', places);
  assert.deepEqual(
    await query(fresh.env.DATABASE_URL, 'select email from users'),
    [{ email: 'a@test.example' }],
  );
});
