import { createHash, randomBytes } from 'node:crypto';

export const newToken = () => randomBytes(32).toString('base64url');

/** A token is random, so a fast hash is enough to keep it out of the database. */
export const hashToken = token =>
  createHash('sha256').update(token).digest('hex');
