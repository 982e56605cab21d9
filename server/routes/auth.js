import { may } from '../../protocol/access.js';
import { loginRequest, sessionQuery } from '../../protocol/requestSchemas.js';
import { guardOnlyCopy } from '../accounts/onlyCopy.js';
import {
  endPhoneSession,
  noteUnsent,
  startPhoneSession,
} from '../accounts/phoneSessions.js';
import { withPassword, wrongCredentials } from '../accounts/signIn.js';
import { audit } from '../audit.js';
import { Refusal } from '../http/errors.js';
import { needs } from '../http/gate.js';
import { siteKeyOf } from '../secretKey.js';

const notApproved = () =>
  new Refusal(403, 'not_approved', 'Account pending approval');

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

export default async function authRoutes(app) {
  const { database } = app;

  app.post(
    '/auth/login',
    { ...needs('visit'), schema: { body: loginRequest } },
    async ({ body, ip }) => {
      const refusalToWipe = await guardOnlyCopy(database, body.holds);
      return withPassword(app, { ...body, address: ip }, async (tx, user) => {
        // An administrator's password is not confirmed here, where no TOTP code is asked.
        if (user.role === 'administrator') return wrongCredentials();
        if (!may(user, 'useRecords')) return notApproved();
        const refusal = refusalToWipe(user);
        if (refusal) return refusal;

        const now = app.now();
        const { token, expiresAt } = await startPhoneSession(
          tx,
          user,
          body,
          now,
        );
        await audit(tx, {
          action: 'signed_in',
          actorId: user.id,
          siteId: user.siteId,
          details: { deviceName: body.deviceName },
        });
        return {
          token,
          siteKey: siteKeyOf(app.secretKey, user.siteId),
          ...(await describeSession(tx, user, expiresAt, now)),
        };
      });
    },
  );

  app.get(
    '/auth/session',
    { ...needs('useRecords'), schema: { querystring: sessionQuery } },
    ({ user, query }) =>
      database.asAccounts(async tx => {
        if (query.unsent !== undefined)
          await noteUnsent(tx, user, query.unsent, app.now());
        return describeSession(tx, user, user.sessionExpiresAt, app.now());
      }),
  );

  app.post('/auth/logout', needs('useRecords'), async ({ user }) => {
    await database.asAccounts(async tx => {
      await endPhoneSession(tx, user.id, user.sessionId);
      await audit(tx, {
        action: 'signed_out',
        actorId: user.id,
        siteId: user.siteId,
      });
    });
    return {};
  });
}
