// The C++ half of react-native-quick-sqlite, on SQLite 3.39 as the phone has it. The library's own JavaScript runs on top.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import loadSqlJs from 'sql.js';
import { sqlJsRows } from '../sqlJsRows.js';
import { folder, state } from './state.js';

let engine;
// Databases stay in memory. The file on the fake disk holds an index into this list.
const stored = [];
const opened = new Map();

export async function loadSqlite() {
  engine = await loadSqlJs({
    wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')),
  });
}

function execute(database, sql, params) {
  const failure = state.failStatement(sql);
  if (failure) {
    throw new Error(failure);
  }
  const rows = sqlJsRows(database, sql, params);
  return rows.length > 0 ? { rows: { _array: rows } } : {};
}

export const sqliteBinding = {
  open(name, location) {
    const path = join(folder('files'), location, name);
    if (!existsSync(path)) {
      writeFileSync(path, String(stored.push(new engine.Database()) - 1));
    }
    writeFileSync(`${path}-wal`, '');
    writeFileSync(`${path}-shm`, '');
    opened.set(name, stored[Number(readFileSync(path, 'utf8'))]);
  },
  close(name) {
    if (!opened.delete(name)) {
      throw new Error(`${name} is not open`);
    }
  },
  async executeAsync(name, sql, params = []) {
    try {
      return execute(opened.get(name), sql, params);
    } catch (error) {
      throw new Error(
        `[react-native-quick-sqlite] SQL execution error: ${error.message ?? error}`,
      );
    }
  },
};
