import { open } from 'react-native-quick-sqlite';
import { makePrivateFolder, removeIfPresent } from './disk.js';
import { serialDatabase } from './serialDatabase.js';

const FOLDER = 'records';

export async function openDatabase() {
  const path = await makePrivateFolder(FOLDER);
  const connection = open({ name: 'cca-capture.db', location: FOLDER });
  let closed = false;

  return serialDatabase({
    // Not executeBatchAsync: it reports success when COMMIT fails, and on any
    // other error it throws outside its promise, which ends the app.
    async run(sql, params) {
      const { rows } = await connection.executeAsync(sql, params);
      return rows._array;
    },
    async destroy() {
      if (!closed) {
        connection.close();
        closed = true;
      }
      await removeIfPresent(path);
    },
  });
}
