import * as z from 'zod';
import { blankOr, searchQuery } from '../forms.js';
import { needs } from '../needs.js';
import { searchPeople } from '../queries/people.js';

const STATUSES = ['approved', 'pending', 'rejected'];
const peopleQuery = searchQuery.extend({ status: blankOr(z.enum(STATUSES)) });

export default async function peopleRoutes(app) {
  app.get(
    '/people',
    { ...needs('administer'), schema: { querystring: peopleQuery } },
    async ({ query }, reply) =>
      reply.page('people', {
        values: query,
        statuses: STATUSES,
        ...(await app.database.asAccounts(tx => searchPeople(tx, query))),
      }),
  );
}
