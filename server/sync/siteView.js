import { sql } from 'kysely';
import { parentIdOf } from '../../protocol/entities.js';
import { staffOf } from './staff.js';

const uuids = ids => sql`${[...new Set(ids)].filter(Boolean)}::uuid[]`;

/**
 * Everything stored that bears on some incoming records, read in three queries.
 * `put` keeps it true while the changes of one upload are decided in turn.
 */
export async function loadSiteView(tx, siteId, incoming) {
  const ids = incoming.map(({ record }) => record.id);
  const parentIds = incoming.map(({ type, record }) =>
    parentIdOf(type, record),
  );
  const programIds = sql`${incoming.flatMap(({ record }) => record.programId ?? [])}::text[]`;

  // One lookup per key, so that the plan is the same for a site of any size.
  const matching = (keys, condition) => sql`
    select found.* from unnest(${keys}) as asked(key), lateral (
      select entity_type as type, site_id, data from records where ${condition} offset 0
    ) as found where site_id = ${siteId}`;
  const stored = await sql`
    ${matching(uuids([...ids, ...parentIds]), sql`id = key`)}
    union all ${matching(programIds, sql`program_id = key`)}
    union all ${matching(uuids(parentIds), sql`parent_id = key and entity_type <> 'visit'`)}
  `.execute(tx);
  const elsewhere =
    await sql`select taken_elsewhere(${uuids(ids)}, ${programIds}) as key`.execute(
      tx,
    );
  const taken = new Set(elsewhere.rows.map(row => row.key));
  const staff = new Set((await staffOf(tx, siteId)).map(person => person.id));

  const byId = new Map();
  const byProgramId = new Map();
  const baselines = new Map();
  const liveImages = new Map();
  const imagesOf = visitId =>
    liveImages.get(visitId) ?? liveImages.set(visitId, new Set()).get(visitId);

  function put(type, data) {
    if (type === 'participant') {
      byProgramId.delete(byId.get(data.id)?.data.programId);
      byProgramId.set(data.programId, data);
    }
    if (type === 'baselineForm') baselines.set(data.participantId, data);
    if (type === 'image')
      imagesOf(data.visitId)[data.deletedAt ? 'delete' : 'add'](data.id);
    byId.set(data.id, { type, data });
  }
  for (const { type, data } of stored.rows) put(type, data);

  return {
    put,
    has: id => byId.has(id),
    find: (type, id) =>
      byId.get(id)?.type === type ? byId.get(id).data : undefined,
    holderOf: programId => byProgramId.get(programId),
    baselineOf: participantId => baselines.get(participantId),
    imageCount: visitId => imagesOf(visitId).size,
    isTakenElsewhere: key => taken.has(key),
    isStaff: userId => staff.has(userId),
  };
}
