import { createHmac } from 'node:crypto';
import { v5 as uuidOfName } from 'uuid';

/** A key for one purpose, in hex. */
export const deriveKey = (secretKey, purpose) =>
  createHmac('sha256', secretKey).update(purpose).digest('hex');

export const siteKeyOf = (secretKey, siteId) =>
  deriveKey(secretKey, `site:${siteId}`);

/**
 * The same names always give the same ID. So a site or an account that a restore lost gets its ID
 * back when it is added again, and the records on the phones still fit.
 */
export const lastingId = (secretKey, ...names) =>
  uuidOfName(
    deriveKey(secretKey, JSON.stringify(['id', ...names])),
    uuidOfName.URL,
  );

/** Under another key, no stored phone number would open and no national ID would match. */
export async function pinSecretKey(database, secretKey) {
  const fingerprint = deriveKey(secretKey, 'fingerprint');
  const { value } = await database.owner
    .insertInto('settings')
    .values({ name: 'secret_key_fingerprint', value: fingerprint })
    .onConflict(conflict =>
      conflict.column('name').doUpdateSet({ name: 'secret_key_fingerprint' }),
    )
    .returning('value')
    .executeTakeFirstOrThrow();
  if (value !== fingerprint) {
    throw new Error(
      'SECRET_KEY is not the one that this database was set up with.',
    );
  }
}
