import { v7 as newId } from 'uuid';
import { DAY_MS } from '../../../protocol/dates.js';
import { LIMITS } from '../../../protocol/limits.js';

/** `side` says whose copy lost: 'local' or 'server'. `person` is who it is about. */
export const keepRejectedCopy = (store, tx, { type, side, data, person }) =>
  tx.run([
    'INSERT INTO rejected_copies VALUES (?, ?, ?)',
    [newId(), store.timestamp(), JSON.stringify({ type, side, data, person })],
  ]);

const cutoff = store =>
  new Date(store.now() - LIMITS.rejectedCopyDays * DAY_MS).toISOString();

export const dropOldRejectedCopies = store =>
  store.db.batch([
    ['DELETE FROM rejected_copies WHERE rejected_at <= ?', [cutoff(store)]],
  ]);

export async function listRejectedCopies(store, limit) {
  const rows = await store.db.query(
    'SELECT * FROM rejected_copies WHERE rejected_at > ? ORDER BY rowid DESC LIMIT ?',
    [cutoff(store), limit],
  );
  return rows.map(row => ({
    id: row.id,
    rejectedAt: row.rejected_at,
    ...JSON.parse(row.copy),
  }));
}
