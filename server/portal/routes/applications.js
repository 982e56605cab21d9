import multipart from '@fastify/multipart';
import { key } from '../../../protocol/fields.js';
import { hasProblems, readWith } from '../../../protocol/problems.js';
import {
  applicationsOf,
  applyAgain,
  applyAsNewcomer,
  mayApplyAgain,
  PROFESSIONS,
} from '../../accounts/applications.js';
import { hashPassword } from '../../accounts/passwords.js';
import { startPortalSession } from '../../accounts/portalSessions.js';
import { spendFromAddress } from '../../accounts/throttle.js';
import { forbidden } from '../../http/errors.js';
import { needs } from '../../http/gate.js';
import { writeCookie } from '../cookies.js';
import {
  applyAgainForm,
  applyForm,
  blankOr,
  newPasswordProblems,
  searchQuery,
} from '../forms.js';
import { personWith } from '../queries/people.js';
import { searchSites, siteProblems, siteWith } from '../queries/sites.js';
import {
  MULTIPART_SETTINGS,
  receiveApplication,
} from '../receiveApplication.js';

const STEPS = {
  schema: { querystring: searchQuery.extend({ siteId: blankOr(key) }) },
};

export default async function applicationRoutes(app) {
  const { asAccounts } = app.database;
  await app.register(multipart, MULTIPART_SETTINGS);

  const siteOf = ({ siteId }) =>
    key.safeParse(siteId).success && asAccounts(tx => siteWith(tx, siteId));

  const showForm = async (reply, data) =>
    reply.page('apply', {
      professions: PROFESSIONS,
      site: await siteOf(data.values),
      ...data,
    });

  /** The site comes first, so that searching for it costs no password or document. */
  async function showStep({ query }, reply, earlier) {
    const values = { ...earlier, siteId: query.siteId };
    if (await siteOf(values)) return showForm(reply, { values });
    return reply.page('chooseSite', {
      values: query,
      ...(await asAccounts(tx => searchSites(tx, query))),
    });
  }

  /** Answers what `store` answers, or {mistake} with what was typed. */
  async function receive(request, reply, { schema, otherProblems, store }) {
    await spendFromAddress(app, 'form', request.ip);
    return receiveApplication(
      request,
      reply,
      async ({ values, documents, documentProblem }) => {
        const { value: form, problems: typed } = readWith(schema, values);
        const problems = {
          ...typed,
          ...otherProblems?.(values),
          ...(await asAccounts(tx => siteProblems(tx, form))),
          ...(documentProblem && { documents: documentProblem.code }),
        };
        if (hasProblems(problems)) {
          return {
            mistake: { values, problems, fileName: documentProblem?.name },
          };
        }
        await spendFromAddress(app, 'application', request.ip);
        return store({ ...form, documents }, values);
      },
    );
  }

  app.get('/apply', { ...needs('visit'), ...STEPS }, (request, reply) =>
    showStep(request, reply),
  );

  // An address that has an account gets the same work and the same reply as a new one.
  app.post('/apply', needs('visit'), async (request, reply) => {
    const { mistake } = await receive(request, reply, {
      schema: applyForm,
      otherProblems: values => newPasswordProblems(values, values.email),
      async store(form, { password }) {
        const passwordHash = await hashPassword(password);
        return {
          kept: await asAccounts(tx =>
            applyAsNewcomer(app, tx, form, passwordHash),
          ),
        };
      },
    });
    return mistake
      ? showForm(reply.code(400), mistake)
      : reply.finish('/portal/applied');
  });

  app.get('/applied', needs('visit'), (request, reply) =>
    reply.page('applied'),
  );

  app.get('/application', needs('seeOwnApplication'), async ({ user }, reply) =>
    reply.page(
      'application',
      await asAccounts(async tx => ({
        person: await personWith(tx, 'id', user.id),
        applications: await applicationsOf(tx, user.id),
        canApplyAgain: mayApplyAgain(user),
      })),
    ),
  );

  const afterRejection = {
    ...needs('seeOwnApplication'),
    async preHandler({ user }) {
      if (!mayApplyAgain(user)) throw forbidden();
    },
  };

  app.get(
    '/application/again',
    { ...afterRejection, ...STEPS },
    async (request, reply) => {
      const { user } = request;
      const [latest] = await asAccounts(tx => applicationsOf(tx, user.id));
      return showStep(request, reply, latest ?? user);
    },
  );

  app.post('/application/again', afterRejection, async (request, reply) => {
    const { user } = request;
    const { mistake, token } = await receive(request, reply, {
      schema: applyAgainForm,
      store: form =>
        asAccounts(async tx => {
          if (!(await applyAgain(tx, user.id, form, app.now())))
            throw forbidden();
          // The change of status ended this session.
          return {
            kept: true,
            token: await startPortalSession(tx, user, app.now()),
          };
        }),
    });
    if (mistake) return showForm(reply.code(400), mistake);
    return writeCookie(reply, 'session', token).finish(
      '/portal/application',
      'applied',
    );
  });
}
