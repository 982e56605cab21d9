import { sql } from 'kysely';
import { Refusal } from '../http/errors.js';
import { needs } from '../http/gate.js';

export default async function healthRoutes(app) {
  app.get('/health', { ...needs('visit'), exposeHeadRoute: true }, async () => {
    await app.database
      .asAccounts(tx => sql`select 1`.execute(tx))
      .catch(() => {
        throw new Refusal(
          503,
          'database_down',
          'The database does not answer.',
        );
      });
    return { status: 'ok' };
  });
}
