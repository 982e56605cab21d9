import { readWith } from '../../../protocol/problems.js';
import { needs } from '../../http/gate.js';
import { keyIn, searchQuery, siteForm } from '../forms.js';
import { staffWithDecisions } from '../queries/people.js';
import { existingSite, searchSites } from '../queries/sites.js';
import { saveSite } from '../saveSite.js';

export default async function siteRoutes(app) {
  const { asAccounts } = app.database;
  const administer = needs('administer');

  async function show(reply, id, data) {
    const loaded = await asAccounts(async tx => {
      if (!id) return {};
      const site = await existingSite(tx, id);
      return { site, values: site, staff: await staffWithDecisions(tx, id) };
    });
    return reply.page('site', { ...loaded, ...data });
  }

  async function save({ body: values, user }, reply, id) {
    const { value: form, problems } = readWith(siteForm, values);
    const result = problems
      ? { problems }
      : await asAccounts(tx =>
          saveSite(
            tx,
            { secretKey: app.secretKey, actorId: user.id },
            id,
            form,
          ),
        );
    if (result.stale)
      return show(reply.code(409), id, { alert: ['site.stale', form] });
    if (result.problems)
      return show(reply.code(400), id, { values, ...result });
    return reply.finish(`/portal/sites/${result.id}`, 'site_saved');
  }

  app.get(
    '/sites',
    { ...administer, schema: { querystring: searchQuery } },
    async ({ query }, reply) =>
      reply.page('sites', {
        values: query,
        ...(await asAccounts(tx => searchSites(tx, query))),
      }),
  );
  app.get('/sites/new', administer, (request, reply) => show(reply));
  app.post('/sites/new', administer, (request, reply) => save(request, reply));
  app.get('/sites/:id', administer, ({ params }, reply) =>
    show(reply, keyIn(params.id)),
  );
  app.post('/sites/:id', administer, (request, reply) =>
    save(request, reply, keyIn(request.params.id)),
  );
}
