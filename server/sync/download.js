import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { ENTITIES } from '../../protocol/entities.js';
import { LIMITS } from '../../protocol/limits.js';
import { CURSOR } from '../../protocol/requestSchemas.js';
import { audit } from '../audit.js';
import { lastCommit, requireKnownCommits } from './history.js';
import { staffOf } from './staff.js';

function readCursor(since) {
  const [, position = 0, remaining = 0, commit = null] =
    CURSOR.exec(since ?? '') ?? [];
  return { position: Number(position), remaining: Number(remaining), commit };
}

const between = (siteId, after, upTo) =>
  sql`records where site_id = ${siteId} and position > ${after} and position <= ${upTo}`;

const LISTS = sql.join(
  Object.entries(ENTITIES).map(
    ([type, { list }]) =>
      sql`string_agg(data::text, ',') filter (where entity_type = ${sql.lit(type)}) as ${sql.id(list)}`,
  ),
);

async function readRecords(tx, range, limit) {
  const { rows } = await sql`
    select count(*)::int as count, max(position) as last, ${LISTS}
    from (select * from ${range} order by position limit ${limit}) as page
  `.execute(tx);
  return rows[0];
}

async function countRecords(tx, range) {
  const { rows } =
    await sql`select count(*)::int as count from ${range}`.execute(tx);
  return rows[0].count;
}

/** One page as the bytes of its JSON. Stored records are joined as they are, never parsed. */
export async function downloadPage(tx, user, query) {
  const { siteId } = user;
  const from = readCursor(query.since);
  const limit = Math.min(query.limit ?? Infinity, LIMITS.downloadRecords);
  await requireKnownCommits(tx, siteId, from.commit, query.seen);

  const head = await lastCommit(tx, siteId);
  const page = await readRecords(
    tx,
    between(siteId, from.position, head.position),
    limit,
  );
  const position = page.count < limit ? head.position : Number(page.last);
  const more = position < head.position;

  // The cursor carries the count while the site stands still, so paging stays linear.
  let remaining = 0;
  if (more && from.commit === head.name)
    remaining = Math.max(from.remaining - page.count, 1);
  else if (more)
    remaining = await countRecords(
      tx,
      between(siteId, position, head.position),
    );

  const staff = await staffOf(tx, siteId);
  const staffTag = hash('sha256', JSON.stringify(staff)).slice(0, 16);
  await audit(tx, {
    action: 'downloaded',
    actorId: user.id,
    siteId,
    details: { records: page.count },
  });

  const envelope = JSON.stringify({
    cursor: head.name ? `${position}.${remaining}.${head.name}` : '',
    more,
    remaining,
    siteId,
    head: head.name,
    staffTag,
    staff: staffTag === query.staffTag ? null : staff,
  });
  const lists = Object.values(ENTITIES).flatMap(({ list }) => [
    `,"${list}":[`,
    page[list] ?? '',
    ']',
  ]);
  const parts = [envelope.slice(0, -1), ...lists, '}'];
  // As one text, it would be copied and measured twice more on its way out.
  return Buffer.concat(parts.map(part => Buffer.from(part)));
}
