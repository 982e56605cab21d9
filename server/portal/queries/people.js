import { sql } from 'kysely';
import { matching, readPage } from './lists.js';

// Withdrawn is a rejected account that once had access.
// The offset keeps this one lookup a row; without it, every site's staff is read first.
const status = sql`case when approval_status = 'rejected' and (role = 'administrator'
  or exists (select from site_staff where user_id = users.id offset 0))
  then 'withdrawn' else approval_status end`;

const people = tx =>
  tx
    .selectFrom('users')
    .leftJoin('sites', 'sites.id', 'users.siteId')
    .select([
      'users.id',
      'email',
      'displayName',
      'role',
      'users.siteId',
      'approvalStatus',
      'decisionReason',
      'users.revision',
      'appliedAt',
      'sites.name as siteName',
      status.as('status'),
    ]);

export const personWith = (tx, column, value) =>
  people(tx).where(`users.${column}`, '=', value).executeTakeFirst();

export const searchPeople = (tx, { search, status: wanted, after }) =>
  readPage(
    people(tx)
      .where(matching(search, 'users'))
      .$if(Boolean(wanted), list => list.where('approvalStatus', '=', wanted)),
    'users',
    'displayName',
    after,
  );

/** Oldest first, each with the site that they asked for. */
export async function waitingPeople(tx, { after }) {
  const askedSite = sql`(select sites.name from applications join sites on sites.id = site_id
    where user_id = users.id order by submitted_at desc limit 1)`;
  const waiting = tx
    .selectFrom('users')
    .where('approvalStatus', '=', 'pending');
  return {
    ...(await readPage(
      waiting.select([
        'id',
        'email',
        'displayName',
        'appliedAt',
        askedSite.as('siteName'),
      ]),
      'users',
      'appliedAt',
      after,
    )),
    ...(await waiting
      .select(sql`count(*)::int`.as('total'))
      .executeTakeFirst()),
  };
}

/** Everyone who can or could read a site's records, who let them in, and who shut them out. */
export async function staffWithDecisions(tx, siteId) {
  const latest = actions => sql`(
    select at, decider.display_name from audit_trail join users decider on decider.id = actor_id
    where subject_id = staff.user_id and audit_trail.site_id = staff.site_id and action = any(${actions})
    order by at desc, audit_trail.id desc limit 1)`;
  const { rows } = await sql`
    select users.id, users.display_name, email, role, active,
      granted.at as granted_at, granted.display_name as granted_by,
      ended.at as ended_at, ended.display_name as ended_by
    from site_staff staff join users on users.id = staff.user_id
    left join lateral ${latest(['approved', 'restored', 'moved_in'])} granted on true
    left join lateral ${latest(['withdrawn', 'moved_out'])} ended on not active
    where staff.site_id = ${siteId}
    order by active desc, users.display_name`.execute(tx);
  return rows;
}
