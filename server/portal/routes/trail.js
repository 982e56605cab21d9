import * as z from 'zod';
import { key } from '../../../protocol/fields.js';
import { needs } from '../../http/gate.js';
import { blankOr, searchText } from '../forms.js';
import { TRAIL_CURSOR } from '../queries/trail.js';
import { searchTrail } from '../searchTrail.js';
import { TRAIL_ACTIONS } from '../texts/trail.js';

const trailQuery = z.looseObject({
  person: searchText,
  site: searchText,
  siteId: blankOr(key),
  record: searchText,
  action: blankOr(z.enum(TRAIL_ACTIONS)),
  from: searchText,
  to: searchText,
  after: z.string().regex(TRAIL_CURSOR).optional(),
});

export default async function trailRoutes(app) {
  app.get(
    '/trail',
    { ...needs('administer'), schema: { querystring: trailQuery } },
    async ({ query }, reply) => {
      const found = await app.database.asAccounts(tx => searchTrail(tx, query));
      return reply
        .code(found.entries ? 200 : 400)
        .page('trail', { ...found, actions: TRAIL_ACTIONS });
    },
  );
}
