import { wrap } from 'comlink';
import { DeviceError } from './DeviceError.js';
import { serialDatabase } from './serialDatabase.js';

let sqlite;

export async function openDatabase() {
  sqlite ??= wrap(
    new Worker(new URL('./browser/sqliteWorker.js', import.meta.url), {
      type: 'module',
    }),
  );
  if (!(await sqlite.open())) {
    throw new DeviceError('open_elsewhere');
  }
  return serialDatabase({
    run: (sql, params) => sqlite.run(sql, params),
    destroy: () => sqlite.destroy(),
  });
}
