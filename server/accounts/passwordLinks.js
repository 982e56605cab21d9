import { HOUR_MS, later } from './time.js';
import { hashToken, newToken } from './tokens.js';

export const LINK_HOURS = 24;

/** Answers the link's path. It replaces the person's earlier link, and any new password ends it. */
export async function issueLink(tx, userId, now, totpSecret = null) {
  const token = newToken();
  const link = {
    tokenHash: hashToken(token),
    totpSecret,
    expiresAt: later(now, LINK_HOURS * HOUR_MS),
  };
  await tx
    .insertInto('passwordLinks')
    .values({ userId, ...link })
    .onConflict(conflict => conflict.column('userId').doUpdateSet(link))
    .execute();
  return `/portal/links/${token}`;
}

/** The person whom a live link is for, with the TOTP secret that it would set. */
export const holderOfLink = (tx, token, now) =>
  tx
    .selectFrom('passwordLinks as link')
    .innerJoin('users', 'users.id', 'link.userId')
    .select(['users.id', 'email', 'siteId', 'link.totpSecret'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
