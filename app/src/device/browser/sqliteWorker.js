import loadSqlite from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';

// Long enough for the page before a reload to let go.
const WAIT_FOR_OTHER_PAGE_MS = 2000;

// It would warn about a second file system, which this app does not use.
globalThis.sqlite3ApiConfig = { warn() {} };

// Held until this worker ends. A pool that finds its files taken tries to delete them.
const takeFiles = () =>
  new Promise(resolve => {
    const hold = lock =>
      lock ? new Promise(() => resolve(true)) : resolve(false);
    const signal = AbortSignal.timeout(WAIT_FOR_OTHER_PAGE_MS);
    navigator.locks
      .request('database', { signal }, hold)
      // On a busy computer the wait can run out with no other page there.
      .catch(() =>
        navigator.locks.request('database', { ifAvailable: true }, hold),
      );
  });

let pool;
let connection;

expose({
  /** Gives false when another tab has the database. */
  async open() {
    if (!pool && !(await takeFiles())) {
      return false;
    }
    pool ??= await (await loadSqlite()).installOpfsSAHPoolVfs();
    connection ??= new pool.OpfsSAHPoolDb('/cca-capture.db');
    // This file system has no shared memory, without which WAL needs the file to itself.
    connection.exec('PRAGMA locking_mode = EXCLUSIVE');
    return true;
  },
  run: (sql, params) =>
    connection.selectObjects(sql, params.length > 0 ? params : undefined),
  async destroy() {
    connection.close();
    connection = undefined;
    await pool.wipeFiles();
  },
});
