import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServer } from '../../app.js';
import {
  addDemoAccounts,
  DEMO_ACCOUNTS,
  DEMO_PASSWORD,
  DEMO_SECRET_KEY,
  madeUpAccount,
  seedAccounts,
} from '../../demo/accounts.js';
import { fileStore } from '../../fileStore.js';
import { callerWith } from './caller.js';
import { openTestDatabase } from './database.js';

/**
 * The real server on a new database that holds the demo's sites and accounts.
 * `extend` may add routes or hooks before it starts; other options go to `buildServer`.
 */
export async function startTestServer({
  open = openTestDatabase,
  extend,
  ...options
} = {}) {
  const database = await open();
  await seedAccounts(database.owner);
  const filesFolder = await mkdtemp(join(tmpdir(), 'cca-files-'));
  const files = fileStore(filesFolder);
  const clock = { aheadMs: 0 };
  const app = await buildServer({
    database,
    files,
    secretKey: DEMO_SECRET_KEY,
    now: () => new Date(Date.now() + clock.aheadMs),
    fastifyOptions: { forceCloseConnections: true },
    ...options,
  });
  await extend?.(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const nobody = callerWith(app);
  let accountsAdded = 0;

  const signIn = (email, password = DEMO_PASSWORD, device) =>
    nobody.send('POST', '/auth/login', {
      payload: { email, password, ...device },
    });

  return {
    app,
    url,
    database,
    files,
    filesFolder,
    clock,
    nobody,
    signIn,

    /** Signs in as an account, or as one of DEMO_ACCOUNTS by its name. */
    async as(who) {
      const account = DEMO_ACCOUNTS[who] ?? who;
      const reply = await signIn(account.email);
      if (reply.statusCode !== 200)
        throw new Error(`${account.email}: ${reply.body}`);
      return { ...account, ...callerWith(app, reply.json().token) };
    },

    async addAccount(siteId, role) {
      const account = madeUpAccount(
        `extra${++accountsAdded}@test.example`,
        'Made Up',
        siteId,
        role,
      );
      await addDemoAccounts(database.owner, [account]);
      return account;
    },

    changeUser: ({ id }, change) =>
      database.owner
        .updateTable('users')
        .set(change)
        .where('id', '=', id)
        .execute(),

    /** What the database holds, read past every guard. */
    rows: (table, where = {}) =>
      database.owner
        .selectFrom(table)
        .selectAll()
        .where(row => row.and(where))
        .execute(),

    async close() {
      await app.close();
      await database.close();
      await rm(filesFolder, { recursive: true });
    },
  };
}
