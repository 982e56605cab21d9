import * as z from 'zod';
import { needs } from '../../http/gate.js';
import { blankOr, searchQuery } from '../forms.js';
import { searchPeople, waitingPeople } from '../queries/people.js';

const STATUSES = ['approved', 'pending', 'rejected'];
const peopleQuery = searchQuery.extend({ status: blankOr(z.enum(STATUSES)) });

export default async function peopleRoutes(app) {
  const { asAccounts } = app.database;

  app.get(
    '/applications',
    { ...needs('administer'), schema: { querystring: searchQuery } },
    async ({ query }, reply) =>
      reply.page('queue', await asAccounts(tx => waitingPeople(tx, query))),
  );

  app.get(
    '/people',
    { ...needs('administer'), schema: { querystring: peopleQuery } },
    async ({ query }, reply) =>
      reply.page('people', {
        values: query,
        statuses: STATUSES,
        ...(await asAccounts(tx => searchPeople(tx, query))),
      }),
  );
}
