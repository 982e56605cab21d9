import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { audit } from '../audit.js';
import { downloadPage } from '../sync/download.js';
import { uploadChanges } from '../sync/upload.js';
import { changeOf } from '../demo/madeUpRecords.js';
import { newParticipant, storePerson } from './support/records.js';
import { startTestServer } from './support/server.js';

// These go round the routes and their site checks, to the wall behind them.

const server = await startTestServer();
after(server.close);

const { asSite, asAccounts, owner } = server.database;
const officerA = await server.as('officer');
const { participant } = await storePerson(officerA);
await storePerson(await server.as('officerB'));

const DENIED = { code: '42501' };
const run = statement => tx => sql.raw(statement).execute(tx);
const asB = statement => asSite('site-b', run(statement));

test('a query with no site condition sees only the own site', async () => {
  for (const table of [
    'records',
    'commits',
    'accepted_changes',
    'site_staff',
  ]) {
    const { rows } = await asB(`select distinct site_id from ${table}`);
    assert.deepEqual(rows, [{ siteId: 'site-b' }], table);
  }
  assert.deepEqual((await asSite('', run('select * from records'))).rows, []);
});

test("the sync code, handed another site's user, can neither read nor write that site", async () => {
  const quiet = { ...officerA, siteId: 'site-a' };
  await assert.rejects(
    asSite('site-b', tx => downloadPage(tx, quiet, {})),
    DENIED,
  );
  const records = [changeOf('participant', newParticipant(officerA))];
  await assert.rejects(
    asSite('site-b', tx => uploadChanges(tx, quiet, { records }, new Date())),
    DENIED,
  );
});

test('no row can be changed in, added to, moved to or hung under another site', async () => {
  const changed = await asB(
    `update records set position = -1 where id = '${participant.id}'`,
  );
  assert.equal(changed.numAffectedRows, 0n);
  await assert.rejects(asB(`update records set site_id = 'site-a'`), DENIED);
  const insertVisit = siteId =>
    asB(`insert into records values
      ('${siteId}', gen_random_uuid(), 'visit', '${participant.id}', null, 99, '{}')`);
  await assert.rejects(insertVisit('site-a'), DENIED);
  await assert.rejects(insertVisit('site-b'), { code: '23503' });
  await assert.rejects(asB('delete from records'), DENIED);
  await assert.rejects(
    asSite('site-b', tx =>
      audit(tx, { action: 'downloaded', siteId: 'site-a' }),
    ),
    DENIED,
  );
});

test('the records role cannot read accounts, nor the accounts role clinical data', async () => {
  for (const table of ['users', 'phone_sessions', 'audit_trail', 'settings']) {
    await assert.rejects(asB(`select from ${table}`), DENIED);
  }
  await assert.rejects(asAccounts(run('select from records')), DENIED);
  await assert.rejects(
    asAccounts(run('select clinical from audit_trail')),
    DENIED,
  );
});

test('the audit trail cannot be changed or emptied, even by its owner', async () => {
  for (const statement of [
    "update audit_trail set action = ''",
    'delete from audit_trail',
    'truncate audit_trail',
  ]) {
    await assert.rejects(asB(statement), DENIED);
    await assert.rejects(asAccounts(run(statement)), DENIED);
    await assert.rejects(run(statement)(owner), DENIED);
  }
});
