import { rmSync } from 'node:fs';
import Database from 'better-sqlite3';
import { PRAGMAS } from '../../src/device/pragmas.js';

// better-sqlite3 binds every number as a real, where the phone binds whole ones as integers.
const asOnPhone = value =>
  Number.isSafeInteger(value) ? BigInt(value) : value;

/** The interface of src/device/database.js, on Node, with `close()` besides. */
export function openNodeDatabase(path = ':memory:') {
  const connection = new Database(path);
  PRAGMAS.forEach(pragma => connection.exec(pragma));
  const prepared = new Map();

  function prepare(sql) {
    // A pragma takes effect as it is prepared, so it cannot be kept.
    if (/^\s*PRAGMA/i.test(sql)) {
      return { statement: connection.prepare(sql) };
    }
    if (!prepared.has(sql)) {
      prepared.set(sql, {
        statement: connection.prepare(sql),
        numbered: /\?\d/.test(sql),
      });
    }
    return prepared.get(sql);
  }

  function run(sql, params = []) {
    const { statement, numbered } = prepare(sql);
    const values = params.map(asOnPhone);
    // better-sqlite3 takes ?1 as a parameter named "1".
    const bound = numbered
      ? Object.fromEntries(values.map((value, index) => [index + 1, value]))
      : values;
    if (statement.reader) {
      return statement.all(bound);
    }
    statement.run(bound);
    return [];
  }

  const runAll = connection.transaction(entries =>
    entries.forEach(([sql, params]) => run(sql, params)),
  );

  return {
    query: async (sql, params) => run(sql, params),
    batch: async entries => runAll(entries),
    close: () => connection.close(),
    async destroy() {
      connection.close();
      if (!connection.memory) {
        for (const suffix of ['', '-wal', '-shm']) {
          rmSync(path + suffix, { force: true });
        }
      }
    },
  };
}
