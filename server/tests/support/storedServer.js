import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { buildServer } from '../../app.js';
import { openEmbeddedDatabase } from '../../db/embedded.js';
import { DEMO_SECRET_KEY } from '../../demo/accounts.js';
import { fileStore } from '../../fileStore.js';

/** Today's server on the dump and the files that some release left in a folder, at that time. */
export async function startFromDump(folder, then) {
  const dataDir = join(folder, 'database');
  const earlier = await PGlite.create({ dataDir });
  await earlier.exec('create role cca_accounts; create role cca_records');
  await earlier.exec(await readFile(join(folder, 'server.sql'), 'utf8'));
  await earlier.close();

  const database = await openEmbeddedDatabase({ dataDir });
  const app = await buildServer({
    database,
    files: fileStore(join(folder, 'server-files')),
    secretKey: DEMO_SECRET_KEY,
    now: () => then,
    fastifyOptions: { forceCloseConnections: true },
  });
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    close: () => app.close().then(database.close),
  };
}
