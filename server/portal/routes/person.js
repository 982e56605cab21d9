import { SITE_ROLES } from '../../../protocol/access.js';
import { key } from '../../../protocol/fields.js';
import { hasProblems, readWith } from '../../../protocol/problems.js';
import { applicationsOf } from '../../accounts/applications.js';
import { decide, lockManagedPerson } from '../../accounts/decisions.js';
import { entryAbout } from '../../accounts/entryAbout.js';
import { issueLink, LINK_HOURS } from '../../accounts/passwordLinks.js';
import { endPhoneSession, phonesOf } from '../../accounts/phoneSessions.js';
import { unsentAt, unsentWorkOf } from '../../accounts/unsentWork.js';
import { audit } from '../../audit.js';
import { notFound } from '../../http/errors.js';
import { needs } from '../../http/gate.js';
import { DECISION_FORMS, keyIn, searchQuery, uuidIn } from '../forms.js';
import { addressOf } from '../pages.js';
import { personWith } from '../queries/people.js';
import { searchSites, siteProblems, siteWith } from '../queries/sites.js';
import { readTrail } from '../queries/trail.js';

const pathOf = id => `/portal/people/${id}`;

async function loadPerson(tx, id, now) {
  const person = await personWith(tx, 'id', id);
  if (!person) throw notFound();
  const reports = await unsentWorkOf(tx, id);
  return {
    person,
    reports,
    unsent: unsentAt(reports, person.siteId),
    applications: await applicationsOf(tx, id),
    phones: await phonesOf(tx, id, now),
    history: await readTrail(tx, { subjectId: id }),
  };
}

/** The sites that a decision offers: the ones in play, then those that a search found. */
async function siteOptions(tx, ids, search) {
  const found = search ? await searchSites(tx, { search }) : undefined;
  const sites = new Map();
  for (const id of ids.filter(one => key.safeParse(one).success)) {
    sites.set(id, await siteWith(tx, id));
  }
  for (const site of found?.rows ?? []) sites.set(site.id, site);
  return { found, sites: [...sites.values()].filter(Boolean) };
}

export default async function personRoutes(app) {
  const { asAccounts } = app.database;
  const administer = needs('administer');

  async function show(reply, id, { typed, search, ...data } = {}) {
    const loaded = await asAccounts(tx => loadPerson(tx, id, app.now()));
    const { person, applications } = loaded;
    const asked = applications[0]?.siteId;
    const siteId =
      person.approvalStatus === 'pending'
        ? (asked ?? person.siteId)
        : (person.siteId ?? asked);
    const { role, revision } = person;
    return reply.page('person', {
      ...loaded,
      ...(await asAccounts(tx =>
        siteOptions(tx, [siteId, typed?.siteId], search),
      )),
      roles: SITE_ROLES,
      here: pathOf(id),
      // After a search no site is ticked, so the old one is not granted by mistake.
      values: {
        siteId: search ? '' : siteId,
        role,
        revision,
        search,
        ...typed,
      },
      ...data,
    });
  }

  app.get(
    '/people/:id',
    { ...administer, schema: { querystring: searchQuery } },
    ({ params, query }, reply) =>
      show(reply, keyIn(params.id), { search: query.search }),
  );

  for (const [name, schema] of Object.entries(DECISION_FORMS)) {
    app.post(
      `/people/:id/${name}`,
      administer,
      async ({ params, body, user }, reply) => {
        const id = keyIn(params.id);
        const { value: form, problems: mistyped } = readWith(schema, body);
        const problems =
          mistyped ?? (await asAccounts(tx => siteProblems(tx, form)));
        // The form keeps its old revision, so a decision made meanwhile is still noticed.
        if (hasProblems(problems))
          return show(reply.code(400), id, { typed: body, problems });

        const outcome = await asAccounts(tx =>
          decide(tx, user, id, name, form),
        );
        if (outcome === 'stale') {
          return show(reply.code(409), id, {
            typed: { reason: form.reason },
            alert: ['person.stale'],
          });
        }
        if (outcome === 'unsent') {
          return show(reply.code(409), id, {
            typed: body,
            problems: { unsentSeen: 'unsent_unseen' },
          });
        }
        return reply.finish(pathOf(id), outcome === 'decided' ? name : outcome);
      },
    );
  }

  app.post(
    '/people/:id/reset-link',
    administer,
    async ({ params, user }, reply) => {
      const id = keyIn(params.id);
      const path = await asAccounts(async tx => {
        const person = await lockManagedPerson(tx, id);
        await audit(tx, entryAbout(person, 'reset_link_issued', user));
        return issueLink(tx, id, app.now());
      });
      return show(reply, id, {
        link: { address: addressOf(app, path), hours: LINK_HOURS },
      });
    },
  );

  app.post(
    '/people/:id/phones/:phoneId/end',
    administer,
    async ({ params, user }, reply) => {
      const id = keyIn(params.id);
      await asAccounts(async tx => {
        const person = await lockManagedPerson(tx, id);
        const phone = await endPhoneSession(tx, id, uuidIn(params.phoneId));
        if (phone)
          await audit(tx, entryAbout(person, 'phone_ended', user, phone));
      });
      return reply.finish(pathOf(id), 'phone_ended');
    },
  );
}
