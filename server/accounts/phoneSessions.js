import { DAY_MS } from '../../protocol/dates.js';
import { LIMITS } from '../../protocol/limits.js';
import { later } from './time.js';
import { hashToken, newToken } from './tokens.js';
import { reportUnsent } from './unsentWork.js';
import { CALLER_COLUMNS } from './users.js';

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
  const expiresAt = later(now, LIMITS.sessionDays * DAY_MS);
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
      ...CALLER_COLUMNS,
      'session.id as sessionId',
      'deviceId',
      'deviceName',
      'expiresAt as sessionExpiresAt',
    ])
    .executeTakeFirst();

export async function noteUnsent(tx, user, unsent, now) {
  await tx
    .updateTable('phoneSessions')
    .set({ unsent })
    .where('id', '=', user.sessionId)
    .execute();
  await reportUnsent(tx, user, unsent, now);
}

export const phonesOf = (tx, userId, now) =>
  tx
    .selectFrom('phoneSessions')
    .select(['id', 'deviceName', 'signedInAt', 'lastContactAt', 'unsent'])
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .orderBy('lastContactAt', 'desc')
    .execute();

/** Answers the phone's name, or undefined if this user had no such session. */
export const endPhoneSession = (tx, userId, id) =>
  tx
    .deleteFrom('phoneSessions')
    .where(row => row.and({ userId, id }))
    .returning('deviceName')
    .executeTakeFirst();
