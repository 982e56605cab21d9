import { IN_LIST, TABLES } from './tables.js';

/**
 * An entry is a record with its place in the outbox: `{type, data, unsent}`.
 * `data` carries the version, commit and updatedAt of the server's copy that it grew from;
 * its version is 0 while the server has none. `unsent` is null for a clean record, or holds:
 *
 *   editedBy, editedAt, reopen   as an upload gives them
 *   sent             the frozen change, repeated until it is answered
 *   editedSinceSent  whether `data` has moved on from `sent`
 *   problem          the server's objection: {outcome, reason, fields, twinId}
 *   serverCopy       the newest copy heard of, which could not be stored over unsent work
 *   recovered        whether it is unsent only because a restore lost it
 */

/** SQL for the `unsent` of the row that a query names `record`. */
export const UNSENT = '(SELECT unsent FROM outbox WHERE outbox.id = record.id)';

export async function selectEntries(db, type, condition, params) {
  const rows = await db.query(
    `SELECT data, ${UNSENT} AS unsent FROM ${TABLES[type].name} AS record WHERE ${condition}`,
    params,
  );
  return rows.map(row => ({
    type,
    data: JSON.parse(row.data),
    unsent: JSON.parse(row.unsent),
  }));
}

const whereIn = column => async (db, type, ids) =>
  ids.length > 0
    ? selectEntries(db, type, `${column} ${IN_LIST}`, [JSON.stringify(ids)])
    : [];

export const entriesById = whereIn('id');
export const entriesUnder = whereIn('parent_id');

/** Follows a merge, since a screen may be open on the copy that went. */
export async function findEntry(db, type, id) {
  const [entry] = await selectEntries(
    db,
    type,
    `id = COALESCE((SELECT id FROM ${TABLES[type].name} WHERE id = ?1),
       (SELECT into_id FROM merged WHERE id = ?1))`,
    [id],
  );
  return entry;
}

export function syncStateOf({ unsent }) {
  if (!unsent) {
    return 'clean';
  }
  return unsent.problem?.outcome === 'conflict' ? 'conflict' : 'pending';
}

export const withUnsent = (entry, change) => ({
  ...entry,
  unsent: { ...entry.unsent, ...change },
});

/** The same answers, now counted as an edit of `base`. */
export const basedOn = (data, { version, commit, updatedAt }) => ({
  ...data,
  version,
  commit,
  updatedAt,
});

export const clean = (type, data) => ({ type, data, unsent: null });
