import { sql } from 'kysely';
import { audit } from '../audit.js';
import { lastingId } from '../secretKey.js';
import { existingSite, siteWith } from './queries/sites.js';

/** Undefined, for a random ID, when a site that once had this name still has its ID. */
async function idOfNewSite(tx, secretKey, { formerId, name, province }) {
  if (formerId) return formerId;
  const id = lastingId(secretKey, 'site', name, province);
  return (await siteWith(tx, id)) ? undefined : id;
}

/** Adds a site, or changes the one with this ID. Answers {id}, {stale} or {problems}. */
export async function saveSite(tx, { secretKey, actorId }, id, form) {
  const { revision, name, province, formerId } = form;
  // One edit of the list at a time, so that a double click adds no twin.
  await sql`select pg_advisory_xact_lock(hashtext('cca-capture sites'))`.execute(
    tx,
  );
  if (id && (await existingSite(tx, id)).revision !== revision)
    return { stale: true };
  if (formerId && (await siteWith(tx, formerId)))
    return { problems: { formerId: 'site_not_lost' } };
  const twin = await tx
    .selectFrom('sites')
    .select('id')
    .where(row => row.and({ name, province }))
    .where('id', '<>', id ?? '')
    .executeTakeFirst();
  if (twin) return { problems: { name: 'site_exists' } };

  const write = id
    ? tx.updateTable('sites').set({ name, province }).where('id', '=', id)
    : tx
        .insertInto('sites')
        .values({ id: await idOfNewSite(tx, secretKey, form), name, province });
  const saved = await write.returning('id').executeTakeFirstOrThrow();
  await audit(tx, {
    action: id ? 'site_changed' : 'site_added',
    actorId,
    siteId: saved.id,
    details: { name, province },
  });
  return saved;
}
