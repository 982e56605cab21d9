import { Mutex } from 'async-mutex';
import { rethrowNamingFullDisk } from './DeviceError.js';
import { PRAGMAS } from './pragmas.js';

/** Builds the app's database interface on `run(sql, params)`, which gives one statement's rows. */
export async function serialDatabase({ run, destroy }) {
  const mutex = new Mutex();
  let destroyed = false;

  const inTurn = work =>
    mutex
      .runExclusive(() => {
        // Both drivers find a database by name, so a late call could land in the next user's.
        if (destroyed) {
          throw new Error('The database has been deleted');
        }
        return work();
      })
      .catch(rethrowNamingFullDisk);

  async function transact(entries) {
    await run('BEGIN IMMEDIATE', []);
    try {
      for (const [sql, params = []] of entries) {
        await run(sql, params);
      }
      await run('COMMIT', []);
    } catch (error) {
      // After some errors, a full disk among them, SQLite has already rolled back.
      await run('ROLLBACK', []).catch(() => {});
      throw error;
    }
  }

  for (const pragma of PRAGMAS) {
    await inTurn(() => run(pragma, []));
  }

  return {
    query: (sql, params = []) => inTurn(() => run(sql, params)),
    batch: entries => inTurn(() => transact(entries)),
    destroy: () =>
      mutex.runExclusive(async () => {
        if (!destroyed) {
          await destroy();
          destroyed = true;
        }
      }),
  };
}
