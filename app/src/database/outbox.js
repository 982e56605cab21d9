import { ENTITY_TYPES } from '../../../protocol/entities.js';

/** `unsent` counts everything; the others are parts of it. `failed` are image files. */
export async function outboxCounts(store) {
  const [counts] = await store.db.query(
    `SELECT COUNT(*) AS unsent,
       COUNT(*) FILTER (WHERE outcome = 'conflict') AS conflicts,
       COUNT(*) FILTER (WHERE outcome = 'refused') AS refusals,
       COUNT(*) FILTER (WHERE outcome = 'failed') AS failed
     FROM outbox`,
  );
  return counts;
}

/** Everything that an upload may try, as {id, type}: parents first, then oldest first. */
export async function sendable(store) {
  const rows = await store.db.query(
    "SELECT id, type FROM outbox WHERE outcome IS NOT 'conflict' ORDER BY rowid",
  );
  return ENTITY_TYPES.flatMap(type => rows.filter(row => row.type === type));
}
