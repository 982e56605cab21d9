import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { parentIdOf } from '../../protocol/entities.js';
import { Refusal } from '../http/errors.js';

const SITE_LOCKS = 1;

export async function lostCommits(tx, siteId, names) {
  if (names.length === 0) return [];
  const { rows } = await sql`
    select name from unnest(${names}::text[]) as asked(name)
    where not exists (select from commits where site_id = ${siteId} and name = asked.name)
  `.execute(tx);
  return rows.map(row => row.name);
}

/** A phone that has seen a commit which is not here holds records that a restore lost. */
export async function requireKnownCommits(tx, siteId, ...names) {
  const lost = await lostCommits(tx, siteId, names.filter(Boolean));
  if (lost.length > 0) {
    throw new Refusal(
      409,
      'cursor_unknown',
      "This site's history does not hold that point. Download from the start.",
    );
  }
}

export async function lastCommit(tx, siteId) {
  const last = await tx
    .selectFrom('commits')
    .select(['name', 'lastPosition'])
    .where('siteId', '=', siteId)
    .orderBy('lastPosition', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    name: last?.name ?? null,
    position: Number(last?.lastPosition ?? 0),
  };
}

/**
 * Starts a commit. A site's writers take turns until their transactions end,
 * so positions follow commit order and a download never steps over a slow upload.
 */
export async function beginCommit(tx, siteId, seen, now) {
  await sql`select pg_advisory_xact_lock(${SITE_LOCKS}, hashtext(${siteId}))`.execute(
    tx,
  );
  await requireKnownCommits(tx, siteId, seen);
  const previous = await lastCommit(tx, siteId);
  const name = randomBytes(9).toString('base64url');
  const updatedAt = now.toISOString();
  const rows = new Map();
  let { position } = previous;

  return {
    /** Gives a record the fields that the server owns, and holds it for `finish`. */
    write(entityType, fields, stored) {
      const data = {
        ...fields,
        siteId,
        version: (stored?.version ?? 0) + 1,
        updatedAt,
        commit: name,
      };
      rows.set(data.id, {
        id: data.id,
        entityType,
        parentId: parentIdOf(entityType, data),
        programId: data.programId,
        position: ++position,
        data,
      });
      return data;
    },

    /** Stores what was written, and answers the name of the site's last commit. */
    async finish() {
      if (rows.size === 0) return previous.name;
      await sql`
        with named as (insert into commits values (${siteId}, ${position}, ${name}))
        insert into records (site_id, id, entity_type, parent_id, program_id, position, data)
        select ${siteId}, * from json_to_recordset(${JSON.stringify([...rows.values()])}) as written(
          id uuid, "entityType" text, "parentId" uuid, "programId" text, position bigint, data json)
        on conflict (site_id, id) do update
        set program_id = excluded.program_id, position = excluded.position, data = excluded.data
      `.execute(tx);
      return name;
    },
  };
}
