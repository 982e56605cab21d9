import { sql } from 'kysely';
import { PAGE_ROWS, pageOf } from './lists.js';

export const TRAIL_CURSOR = /^(\d{1,14})\.(\d{1,18})$/;

function conditionsOf({
  siteId,
  recordIds,
  action,
  from,
  until,
  after,
  withRecords,
}) {
  const [, at, id] = TRAIL_CURSOR.exec(after ?? '') ?? [];
  return [
    siteId && sql`site_id = ${siteId}`,
    recordIds && sql`record_id = any(${recordIds}::uuid[])`,
    action && sql`action = ${action}`,
    from && sql`at >= ${from}`,
    until && sql`at < ${until}`,
    withRecords && sql`details ->> 'records' <> '0'`,
    id && sql`(at, id) < (${new Date(Number(at))}, ${id})`,
  ].filter(Boolean);
}

/** One branch for each part that a person can play, since each has its own index. */
function branchesOf({ personId, subjectId }) {
  if (subjectId) return [sql`subject_id = ${subjectId}`];
  if (!personId) return [sql`true`];
  return [
    sql`actor_id = ${personId}`,
    sql`author_id = ${personId} and author_id <> actor_id`,
    sql`subject_id = ${personId} and actor_id is distinct from subject_id`,
  ];
}

/** A page of the trail, newest first. The database refuses this role the clinical column. */
export async function readTrail(tx, filter) {
  const newestFirst = sql`order by at desc, id desc limit ${PAGE_ROWS + 1}`;
  const branches = branchesOf(filter).map(
    branch => sql`(
      select id, at, action, actor_id, author_id, subject_id, site_id, record_id, details
      from audit_trail where ${sql.join([branch, ...conditionsOf(filter)], sql` and `)} ${newestFirst})`,
  );
  const nameOf = column =>
    sql`(select display_name from users where id = ${sql.ref(column)})`;
  const { rows } = await sql`
    select entry.*, ${nameOf('actor_id')} as actor_name, ${nameOf('author_id')} as author_name,
      ${nameOf('subject_id')} as subject_name,
      (select name from sites where id = site_id) as site_name
    from (${sql.join(branches, sql` union all `)}) entry ${newestFirst}`.execute(
    tx,
  );
  return pageOf(rows, row => `${row.at.getTime()}.${row.id}`);
}

/** A record with those under it, its site, and when the first of them reached the server. */
export async function findRecords(tx, { id = null, programId = null }) {
  const { rows } =
    await sql`select * from records_of(${id}, ${programId})`.execute(tx);
  // A refused record was never stored, but is in the trail.
  const recordIds = [id, ...rows.map(row => row.id)].filter(Boolean);
  const seen =
    await sql`select at from audit_trail where record_id = any(${recordIds}::uuid[])`.execute(
      tx,
    );
  const since = seen.rows.map(row => row.at).sort((a, b) => a - b)[0];
  return { recordIds, siteId: rows[0]?.siteId, since };
}
