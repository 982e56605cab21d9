import { DAY_MS } from '../../protocol/dates.js';
import { LIMITS } from '../../protocol/limits.js';
import { hashToken, newToken } from './tokens.js';

export async function startPhoneSession(
  tx,
  user,
  { deviceId, deviceName },
  now,
) {
  // A phone that signs in again replaces its own earlier session.
  await tx
    .deleteFrom('phoneSessions')
    .where('userId', '=', user.id)
    .where(row =>
      row('expiresAt', '<=', now).or('deviceId', '=', deviceId ?? null),
    )
    .execute();

  const token = newToken();
  const expiresAt = new Date(now.getTime() + LIMITS.sessionDays * DAY_MS);
  await tx
    .insertInto('phoneSessions')
    .values({
      tokenHash: hashToken(token),
      userId: user.id,
      deviceId,
      deviceName,
      signedInAt: now,
      lastContactAt: now,
      expiresAt,
    })
    .execute();
  return { token, expiresAt };
}

/** The token's user as the database has them now, or undefined. Notes the contact. */
export const userOfToken = (tx, token, now) =>
  tx
    .updateTable('phoneSessions as session')
    .from('users')
    .set({ lastContactAt: now })
    .whereRef('users.id', '=', 'session.userId')
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now)
    .returning([
      'users.id',
      'email',
      'displayName',
      'role',
      'siteId',
      'approvalStatus',
      'session.id as sessionId',
      'expiresAt as sessionExpiresAt',
    ])
    .executeTakeFirst();

export const noteUnsent = (tx, sessionId, unsent) =>
  tx
    .updateTable('phoneSessions')
    .set({ unsent })
    .where('id', '=', sessionId)
    .execute();

export const endPhoneSession = (tx, sessionId) =>
  tx.deleteFrom('phoneSessions').where('id', '=', sessionId).execute();
