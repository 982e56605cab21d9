import { may } from '../../../protocol/access.js';
import { readWith } from '../../../protocol/problems.js';
import {
  endPortalSession,
  startPortalSession,
} from '../../accounts/portalSessions.js';
import { withPassword, wrongCredentials } from '../../accounts/signIn.js';
import { clearCounter, counterFor, countTry } from '../../accounts/throttle.js';
import { spendCode } from '../../accounts/totp.js';
import { audit } from '../../audit.js';
import { Refusal, setRefusalStatus } from '../../http/errors.js';
import { needs } from '../../http/gate.js';
import { sessionTokenOf, userOfCookie, writeCookie } from '../cookies.js';
import { signInForm } from '../forms.js';
import { waitOf } from '../pages.js';

function homeOf(user) {
  if (may(user, 'administer')) return '/portal/applications';
  return may(user, 'seeOwnApplication')
    ? '/portal/application'
    : '/portal/sign-in';
}

/** The code comes with the password, so no one is ever half signed in. */
async function refusalOfCode(app, tx, user, code, isKnownSource) {
  // Strangers have their own count, and a new secret starts both afresh.
  const counter = counterFor(app, 'code', user.totpSecret, isKnownSource);
  const full = await countTry(tx, [counter], app.now());
  if (full) return full;
  if (!(await spendCode(app, tx, user, code))) {
    return Object.assign(wrongCredentials(), { trailReason: 'wrong_code' });
  }
  await clearCounter(tx, counter);
}

export default async function sessionRoutes(app, { codeWaivedFor }) {
  app.get('/', needs('visit'), async (request, reply) => {
    const language = request.query.lang
      ? `?${new URLSearchParams({ lang: request.query.lang })}`
      : '';
    return reply.finish(homeOf(await userOfCookie(request)) + language);
  });

  app.get('/sign-in', needs('visit'), (request, reply) => reply.page('signIn'));

  app.post('/sign-in', needs('visit'), async (request, reply) => {
    const { body: values, ip: address } = request;
    const { value: form, problems } = readWith(signInForm, values);
    if (problems) return reply.refuseForm('signIn', { values, problems });

    async function admit(tx, user, isKnownSource) {
      if (user.role === 'administrator' && user.id !== codeWaivedFor) {
        const refusal = await refusalOfCode(
          app,
          tx,
          user,
          form.code,
          isKnownSource,
        );
        if (refusal) return refusal;
      }
      await endPortalSession(tx, sessionTokenOf(request));
      await audit(tx, {
        action: 'portal_signed_in',
        actorId: user.id,
        siteId: user.siteId,
      });
      return { user, token: await startPortalSession(tx, user, app.now()) };
    }

    try {
      const { user, token } = await withPassword(
        app,
        { ...form, address },
        admit,
      );
      return writeCookie(reply, 'session', token).finish(homeOf(user));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return setRefusalStatus(reply, error).page('signIn', {
        values,
        alert: [`error.${error.code}`, waitOf(error)],
      });
    }
  });

  app.post('/sign-out', needs('manageOwnSignIn'), async (request, reply) => {
    const { id: actorId, siteId } = request.user;
    await app.database.asAccounts(async tx => {
      await endPortalSession(tx, sessionTokenOf(request));
      await audit(tx, { action: 'portal_signed_out', actorId, siteId });
    });
    return writeCookie(reply, 'session', '', { maxAge: 0 }).finish(
      '/portal/sign-in',
      'signed_out',
    );
  });
}
