import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { migrate } from './migrate.js';

const LOST_A_RACE = ['23505', '40P01'];
const RACE_TRIES = 4;

/**
 * The owner's connection passes row-level security, so a request never uses it bare:
 * it works in a transaction as the accounts role, or as the records role of one site.
 */
export async function openDatabase(
  poolConfig,
  { onError = () => {}, onClose } = {},
) {
  const pool = new pg.Pool(poolConfig);
  // A connection that dies is an event, which would end the process if unheard.
  pool.on('error', onError);
  pool.on('connect', client => client.on('error', () => {}));
  const owner = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

  const inRole = (role, siteId, work) =>
    owner.transaction().execute(async tx => {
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
    await owner.destroy();
    await onClose?.();
  }

  try {
    await migrate(owner);
  } catch (error) {
    await close();
    throw error;
  }
  return {
    owner,
    asAccounts: work => inRole('cca_accounts', '', work),
    asSite,
    close,
  };
}
