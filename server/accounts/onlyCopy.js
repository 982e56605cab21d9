import { Refusal } from '../http/errors.js';
import { lostCommits } from '../sync/history.js';

/**
 * A sign-in at another site wipes the phone, which after a restore may hold the only copy of
 * some records. Throws if the phone's site itself is lost: its accounts are then likely lost too,
 * and "wrong password" would mislead. Otherwise answers a check that gives a user's Refusal, if any.
 */
export async function guardOnlyCopy(database, holds) {
  if (!holds) return () => null;
  const { siteId, seen } = holds;
  const site = await database.asAccounts(tx =>
    tx
      .selectFrom('sites')
      .select('id')
      .where('id', '=', siteId)
      .executeTakeFirst(),
  );
  if (!site) {
    throw new Refusal(
      409,
      'site_lost',
      "The server does not know this phone's site. An administrator must add it again.",
    );
  }
  const lost = seen
    ? await database.asSite(siteId, tx => lostCommits(tx, siteId, [seen]))
    : [];
  return user =>
    lost.length > 0 && user.siteId !== siteId
      ? new Refusal(
          409,
          'records_lost',
          "This phone holds another site's records that the server has lost. A user of that site must sync it first.",
        )
      : null;
}
