import { hash } from 'node:crypto';
import { sql } from 'kysely';

export const digestOf = (type, record) =>
  hash('sha256', type + JSON.stringify(record), 'base64url').slice(0, 22);

/** The changes among these that were accepted before, as a map that takes new ones. */
export async function loadAcceptedChanges(tx, siteId, changeIds) {
  const { rows } = await sql`
    select found.* from unnest(${changeIds}::text[]) as asked(key), lateral (
      select change_id, digest, result from accepted_changes
      where site_id = ${siteId} and change_id = key offset 0
    ) as found
  `.execute(tx);
  const known = new Map(rows.map(row => [row.changeId, row]));
  const added = [];

  return {
    get: changeId => known.get(changeId),
    add(entry) {
      known.set(entry.changeId, entry);
      added.push(entry);
    },
    save: () =>
      sql`
        insert into accepted_changes
        select ${siteId}, * from json_to_recordset(${JSON.stringify(added)})
          as added("changeId" text, digest text, result json)
      `.execute(tx),
  };
}
