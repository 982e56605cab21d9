import { may, standingOf } from '../../protocol/access.js';
import { loginRequest, sessionQuery } from '../../protocol/requestSchemas.js';
import { isPasswordOf } from '../accounts/passwords.js';
import {
  endPhoneSession,
  noteUnsent,
  startPhoneSession,
} from '../accounts/phoneSessions.js';
import { audit } from '../audit.js';
import { Refusal } from '../http/errors.js';
import { siteKeyOf } from '../secretKey.js';

const wrongCredentials = () =>
  new Refusal(
    401,
    'invalid_credentials',
    'The e-mail address or the password is wrong.',
  );
const notApproved = () =>
  new Refusal(403, 'not_approved', 'Account pending approval');

const userByEmail = (tx, email) =>
  tx.selectFrom('users').selectAll().where('email', '=', email);

async function describeSession(tx, user, sessionExpiresAt, serverTime) {
  const { id, email, displayName, role, siteId, approvalStatus } = user;
  return {
    sessionExpiresAt,
    serverTime,
    user: {
      id,
      email,
      displayName,
      role,
      siteId,
      approvalStatus,
      sessionExpiresAt,
    },
    site: await tx
      .selectFrom('sites')
      .select(['id', 'name', 'province'])
      .where('id', '=', siteId)
      .executeTakeFirstOrThrow(),
  };
}

function refusalOfSignIn(user, checkedHash) {
  if (!checkedHash || user.passwordHash !== checkedHash)
    return wrongCredentials();
  if (standingOf(user) === 'applicant') return notApproved();
  // An administrator's password is never confirmed without their TOTP code.
  return may(user, 'useRecords') ? null : wrongCredentials();
}

export default async function authRoutes(app) {
  const { database } = app;

  app.post(
    '/auth/login',
    { config: { access: 'visit' }, schema: { body: loginRequest } },
    async ({ body }) => {
      const found = await database.asAccounts(tx =>
        userByEmail(tx, body.email).executeTakeFirst(),
      );
      const checkedHash =
        (await isPasswordOf(found, body.password)) && found.passwordHash;

      const answer = await database.asAccounts(async tx => {
        // Read again under a lock: access may have changed while the password was checked.
        const user = await userByEmail(tx, body.email)
          .forShare()
          .executeTakeFirst();
        const refusal = refusalOfSignIn(user, checkedHash);
        await audit(tx, {
          action: refusal ? 'sign_in_refused' : 'signed_in',
          actorId: user?.id,
          siteId: user?.siteId,
          details: refusal
            ? { reason: refusal.code }
            : { deviceName: body.deviceName },
        });
        if (refusal) return refusal;

        const now = app.now();
        const { token, expiresAt } = await startPhoneSession(
          tx,
          user,
          body,
          now,
        );
        return {
          token,
          siteKey: siteKeyOf(app.secretKey, user.siteId),
          ...(await describeSession(tx, user, expiresAt, now)),
        };
      });
      if (answer instanceof Refusal) throw answer;
      return answer;
    },
  );

  app.get(
    '/auth/session',
    { config: { access: 'useRecords' }, schema: { querystring: sessionQuery } },
    ({ user, query }) =>
      database.asAccounts(async tx => {
        if (query.unsent !== undefined)
          await noteUnsent(tx, user.sessionId, query.unsent);
        return describeSession(tx, user, user.sessionExpiresAt, app.now());
      }),
  );

  app.post(
    '/auth/logout',
    { config: { access: 'useRecords' } },
    async ({ user }) => {
      await database.asAccounts(async tx => {
        await endPhoneSession(tx, user.sessionId);
        await audit(tx, {
          action: 'signed_out',
          actorId: user.id,
          siteId: user.siteId,
        });
      });
      return {};
    },
  );
}
