const KEPT = 50;

/** The entry reads "interrupted" until it is finished, which is the truth if the app is killed. */
export async function startLogEntry(store, id, direction) {
  const entry = { id, direction, startedAt: store.timestamp() };
  await store.transact(tx =>
    tx.run(
      [
        "INSERT INTO sync_log VALUES (?, ?, ?, NULL, 'failed', ?)",
        [
          entry.id,
          direction,
          entry.startedAt,
          JSON.stringify({ error: 'interrupted' }),
        ],
      ],
      [
        'DELETE FROM sync_log WHERE rowid <= (SELECT MAX(rowid) FROM sync_log) - ?',
        [KEPT],
      ],
    ),
  );
  return entry;
}

export async function finishLogEntry(store, entry, result, message) {
  const finishedAt = store.timestamp();
  await store.transact(tx =>
    tx.run([
      'UPDATE sync_log SET finished_at = ?, result = ?, message = ? WHERE id = ?',
      [finishedAt, result, JSON.stringify(message), entry.id],
    ]),
  );
  return { ...entry, finishedAt, result, message };
}

export async function recentLog(store, runningId) {
  const rows = await store.db.query(
    `SELECT id, direction, started_at AS startedAt, finished_at AS finishedAt, result, message
     FROM sync_log WHERE id IS NOT ? ORDER BY rowid DESC`,
    [runningId],
  );
  return rows.map(row => ({ ...row, message: JSON.parse(row.message) }));
}
