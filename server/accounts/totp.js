import { gcm } from '@noble/ciphers/aes.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { Secret, TOTP } from 'otpauth';
import { cleanDigits } from '../../protocol/text.js';
import { deriveKey } from '../secretKey.js';

const cipherOf = secretKey =>
  managedNonce(gcm)(Buffer.from(deriveKey(secretKey, 'totp'), 'hex'));

/** A TOTP secret as the database holds it: encrypted. */
export const sealTotpSecret = (secretKey, secret = new Secret()) =>
  Buffer.from(cipherOf(secretKey).encrypt(secret.bytes)).toString('hex');

export function openTotp(secretKey, { email, totpSecret }) {
  const bytes = cipherOf(secretKey).decrypt(Buffer.from(totpSecret, 'hex'));
  return new TOTP({
    issuer: 'CCA Capture',
    label: email,
    secret: Secret.fromHex(Buffer.from(bytes).toString('hex')),
  });
}

/** The 30-second step that a typed code belongs to, or null. One step of drift is allowed. */
export function stepOfCode(totp, typed, now) {
  const token = cleanDigits(typed);
  if (!/^\d{6}$/.test(token)) return null;
  const timestamp = now.getTime();
  const drift = totp.validate({ token, timestamp, window: 1 });
  return drift === null ? null : totp.counter({ timestamp }) + drift;
}

/** True once for each code: neither it nor an earlier one works again. */
export async function spendCode(app, tx, user, typed) {
  if (!user.totpSecret) return false;
  const step = stepOfCode(openTotp(app.secretKey, user), typed, app.now());
  if (step === null || step <= Number(user.totpLastStep)) return false;
  await tx
    .updateTable('users')
    .set({ totpLastStep: step })
    .where('id', '=', user.id)
    .execute();
  return true;
}
