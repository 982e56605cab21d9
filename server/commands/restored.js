import { audit } from '../audit.js';
import { openPostgres } from './postgres.js';
import { readSettings } from './settings.js';

// A backup brings back tokens and links that were ended or used after it was made.
const WAYS_IN = ['phoneSessions', 'portalSessions', 'passwordLinks'];

export async function run(args, env) {
  const database = await openPostgres(readSettings(env));
  await database.asAccounts(async tx => {
    for (const table of WAYS_IN) await tx.deleteFrom(table).execute();
    await audit(tx, { action: 'restored_from_backup' });
  });
  await database.close();
  console.log(
    'All sessions and one-time links have ended. An administrator must now redo the access decisions made since the backup.',
  );
}
