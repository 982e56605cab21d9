import { sql } from 'kysely';
import { readWith } from '../../../protocol/problems.js';
import { audit } from '../../audit.js';
import { notFound } from '../../http/errors.js';
import { needs } from '../../http/gate.js';
import { lastingId } from '../../secretKey.js';
import { keyIn, searchQuery, siteForm } from '../forms.js';
import { staffWithDecisions } from '../queries/people.js';
import { searchSites, siteWith } from '../queries/sites.js';

async function existingSite(tx, id) {
  const site = await siteWith(tx, id);
  if (!site) throw notFound();
  return site;
}

/** Undefined, for a random ID, when a site that once had this name still has its ID. */
async function idOfNewSite(tx, secretKey, { formerId, name, province }) {
  if (formerId) return formerId;
  const id = lastingId(secretKey, 'site', name, province);
  return (await siteWith(tx, id)) ? undefined : id;
}

/** Adds a site, or changes the one with this ID. Answers {id}, {stale} or {problems}. */
async function saveSite(tx, { secretKey, actorId }, id, form) {
  const { revision, name, province, formerId } = form;
  // One edit of the list at a time, so that a double click adds no twin.
  await sql`select pg_advisory_xact_lock(hashtext('cca-capture sites'))`.execute(
    tx,
  );
  if (id && (await existingSite(tx, id)).revision !== revision)
    return { stale: true };
  if (formerId && (await siteWith(tx, formerId)))
    return { problems: { formerId: 'site_not_lost' } };
  const twin = await tx
    .selectFrom('sites')
    .select('id')
    .where(row => row.and({ name, province }))
    .where('id', '<>', id ?? '')
    .executeTakeFirst();
  if (twin) return { problems: { name: 'site_exists' } };

  const write = id
    ? tx.updateTable('sites').set({ name, province }).where('id', '=', id)
    : tx
        .insertInto('sites')
        .values({ id: await idOfNewSite(tx, secretKey, form), name, province });
  const saved = await write.returning('id').executeTakeFirstOrThrow();
  await audit(tx, {
    action: id ? 'site_changed' : 'site_added',
    actorId,
    siteId: saved.id,
    details: { name, province },
  });
  return saved;
}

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
