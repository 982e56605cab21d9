import { sql } from 'kysely';
import { HOUR_MS, later, MINUTE_MS } from './time.js';
import { hashToken, newToken } from './tokens.js';
import { CALLER_COLUMNS } from './users.js';

const ADMINISTRATOR_IDLE_MS = 15 * MINUTE_MS;
const OTHERS_IDLE_MS = HOUR_MS;
const LONGEST_SESSION_MS = 12 * HOUR_MS;

const idleAt = (role, now) =>
  sql`case when ${role} = 'administrator'
    then ${later(now, ADMINISTRATOR_IDLE_MS)}::timestamptz
    else ${later(now, OTHERS_IDLE_MS)}::timestamptz end`;

export async function startPortalSession(tx, user, now) {
  await tx
    .deleteFrom('portalSessions')
    .where('userId', '=', user.id)
    .where('idleAt', '<=', now)
    .execute();
  const token = newToken();
  await tx
    .insertInto('portalSessions')
    .values({
      tokenHash: hashToken(token),
      userId: user.id,
      idleAt: idleAt(user.role, now),
      expiresAt: later(now, LONGEST_SESSION_MS),
    })
    .execute();
  return token;
}

/** The cookie's user as the database has them now, or undefined. Restarts the idle time. */
export const userOfPortalToken = (tx, token, now) =>
  tx
    .updateTable('portalSessions as session')
    .from('users')
    .set({ idleAt: idleAt(sql.ref('users.role'), now) })
    .whereRef('users.id', '=', 'session.userId')
    .where('tokenHash', '=', hashToken(token))
    .where('idleAt', '>', now)
    .where('expiresAt', '>', now)
    .returning(CALLER_COLUMNS)
    .executeTakeFirst();

export const endPortalSession = (tx, token) =>
  tx
    .deleteFrom('portalSessions')
    .where('tokenHash', '=', hashToken(token))
    .execute();
