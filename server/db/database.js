import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { migrate } from './migrate.js';

const LOST_A_RACE = ['23505', '40P01'];
const RACE_TRIES = 4;

export function connect(poolConfig) {
  const pool = new pg.Pool(poolConfig);
  // A connection that dies is an event, which would end the process if unheard.
  // The pool replaces it, and a request that was using it fails with its own error.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/**
 * The owner's connection passes row-level security, so a request never uses it bare:
 * it works in a transaction as the accounts role, or as the records role of one site.
 * `requests` is the pool for those transactions, which may sign in with fewer rights.
 */
export function databaseOn(owner, { requests = owner, onClose } = {}) {
  const inRole = (role, siteId, work) =>
    requests.transaction().execute(async tx => {
      await sql`select set_config('role', ${role}, true), set_config('cca.site_id', ${siteId}, true)`.execute(
        tx,
      );
      return work(tx);
    });

  /** Two sites can claim one ID at once. The loser runs again and sees the winner. */
  async function asSite(siteId, work, tries = RACE_TRIES) {
    try {
      return await inRole('cca_records', siteId, work);
    } catch (error) {
      if (tries === 1 || !LOST_A_RACE.includes(error.code)) throw error;
      return asSite(siteId, work, tries - 1);
    }
  }

  async function close() {
    for (const pool of new Set([requests, owner])) await pool.destroy();
    await onClose?.();
  }

  return {
    owner,
    asAccounts: work => inRole('cca_accounts', '', work),
    asSite,
    close,
  };
}

/** One pool, migrated, with none of the checks that real records need. */
export async function openDatabase(poolConfig, { onClose } = {}) {
  const database = databaseOn(connect(poolConfig), { onClose });
  try {
    await migrate(database.owner);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
