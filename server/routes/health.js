import { sql } from 'kysely';
import { Refusal } from '../http/errors.js';

export default async function healthRoutes(app) {
  app.get(
    '/health',
    { config: { access: 'visit' }, exposeHeadRoute: true },
    async () => {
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
    },
  );
}
