import { sql } from 'kysely';

/**
 * Adds entries to the trail, in the transaction that they describe.
 * The actor did it, the author wrote the change that was uploaded, the subject had it done to them.
 */
export async function audit(tx, ...entries) {
  if (entries.length === 0) return;
  await sql`
    insert into audit_trail
      (action, actor_id, author_id, subject_id, site_id, record_id, details, clinical)
    select * from json_to_recordset(${JSON.stringify(entries)}) as entry(
      action text, "actorId" text, "authorId" text, "subjectId" text, "siteId" text,
      "recordId" uuid, details json, clinical json)
  `.execute(tx);
}
