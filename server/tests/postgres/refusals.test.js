import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, test } from 'node:test';
import {
  freePort,
  startScratchPostgres,
} from '../../../scripts/scratchPostgres.js';
import { openDatabase } from '../../db/database.js';
import { seedAccounts } from '../../demo/accounts.js';
import { newDatabase, query, urlWith } from '../support/cluster.js';
import { runCommand } from '../support/command.js';
import { makeSettings, startServe } from '../support/serveProcess.js';

const cluster = await startScratchPostgres();
after(cluster.remove);
const url = await newDatabase(cluster);
const { env } = makeSettings(url);
await (await startServe(env)).stop();

async function assertRefused(settings, message) {
  const { status, output } = await runCommand(['serve'], {
    ...env,
    ...settings,
  });
  assert.match(output, message);
  assert.equal(status, 1);
  return output;
}

async function migratedDatabase(change) {
  const DATABASE_URL = await newDatabase(cluster);
  const database = await openDatabase({ connectionString: DATABASE_URL });
  await change(database.owner).finally(database.close);
  return { DATABASE_URL };
}

test("a database that holds the demo's accounts is refused", async () => {
  await assertRefused(await migratedDatabase(seedAccounts), /demo's accounts/);
});

test('a database that a newer release migrated is refused', async () => {
  const later = { name: '999-later', timestamp: '2999-01-01T00:00:00.000Z' };
  await assertRefused(
    await migratedDatabase(owner =>
      owner.insertInto('kyselyMigration').values(later).execute(),
    ),
    /migrated by a newer release/,
  );
});

test('fsync off and a wrong encoding are refused together, before anything is written', async t => {
  const careless = await startScratchPostgres({ fsync: 'off' });
  t.after(careless.remove);
  const DATABASE_URL = await newDatabase(
    careless,
    "encoding 'LATIN1' template template0",
  );
  await assertRefused({ DATABASE_URL }, /LATIN1.*UTF8.*\n.*fsync = on/);
  assert.deepEqual(
    await query(DATABASE_URL, 'select from pg_stat_user_tables'),
    [],
  );
});

test('another SECRET_KEY is refused', async () => {
  const SECRET_KEY = randomBytes(32).toString('hex');
  await assertRefused({ SECRET_KEY }, /SECRET_KEY is not the one/);
});

test('a database that cannot be reached is named, and its password is not', async () => {
  const password = 'hush-hush';
  for (const [parts, message] of [
    [{ port: await freePort() }, /DATABASE_URL could not be reached/],
    [{ pathname: password }, /DATABASE_URL names a database that does not/],
  ]) {
    const DATABASE_URL = urlWith(url, { password, ...parts });
    assert.doesNotMatch(await assertRefused({ DATABASE_URL }, message), /hush/);
  }
});

test('a login with too few or too many rights is told which it needs', async () => {
  await query(cluster.url, 'create role bare login');
  const bare = urlWith(url, { username: 'bare' });
  await assertRefused({ DATABASE_URL: bare }, /must own the database/);
  await assertRefused(
    { DATABASE_URL: bare, OWNER_DATABASE_URL: url },
    /grant cca_accounts, cca_records/,
  );
  await assertRefused({ OWNER_DATABASE_URL: url }, /alter the audit trail/);
  await assertRefused({ OWNER_DATABASE_URL: cluster.url }, /same database/);
});
