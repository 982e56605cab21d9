/** Runs one statement on a sql.js database, as quick-sqlite would. */
export function sqlJsRows(database, sql, params) {
  // Both run only the first statement of the text.
  const statement = database.prepare(sql);
  try {
    statement.bind(params.map(value => value ?? null));
    const rows = [];
    while (statement.step()) {
      // quick-sqlite keeps a row in a sorted map, so the order of columns is lost.
      const columns = Object.entries(statement.getAsObject());
      rows.push(
        Object.fromEntries(columns.sort(([a], [b]) => (a < b ? -1 : 1))),
      );
    }
    return rows;
  } finally {
    statement.free();
  }
}
