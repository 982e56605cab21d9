import { ApiError } from '../api/ApiError.js';
import { withUnsent } from '../database/entries.js';
import { TABLES, upserts } from '../database/tables.js';

/** Stores the server's records. One with unsent work stays, and keeps the new copy aside. */
export async function receive(store, tx, type, records) {
  if (records.length === 0) {
    return;
  }
  const rows = await store.db.query('SELECT id FROM outbox WHERE type = ?', [
    type,
  ]);
  const unsentIds = new Set(rows.map(row => row.id));
  const skipped = records.filter(record => unsentIds.has(record.id));
  await tx.load(
    type,
    skipped.map(record => record.id),
  );
  for (const serverCopy of skipped) {
    const entry = tx.peek(serverCopy.id);
    // Once the server holds this very record, it can no longer be merged into a twin.
    const { problem } = entry.unsent;
    tx.put(
      withUnsent(entry, {
        serverCopy,
        problem: problem?.twinId ? null : problem,
      }),
    );
  }
  tx.run(
    ...upserts(
      TABLES[type],
      records.filter(record => !unsentIds.has(record.id)),
    ),
  );
}

/** Whatever token is in use, this database takes only its own site's records. */
export function requireOwnSite(store, reply) {
  if (reply.siteId !== store.facts.siteId) {
    throw new ApiError('wrong_site');
  }
  return reply;
}
