// For Node's test runner. Jest reaches the same SQLite through src/device/database.js.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import loadSqlJs from 'sql.js';
import { serialDatabase } from '../../src/device/serialDatabase.js';
import { sqlJsRows } from './sqlJsRows.js';

const wasm = createRequire(import.meta.url).resolve(
  'sql.js/dist/sql-wasm.wasm',
);
const engine = await loadSqlJs({ wasmBinary: readFileSync(wasm) });

/** The app's database in memory, on SQLite 3.39 as the phone has it. */
export function openPhoneSqlite() {
  const database = new engine.Database();
  return serialDatabase({
    run: async (sql, params) => sqlJsRows(database, sql, params),
    destroy: () => database.close(),
  });
}
