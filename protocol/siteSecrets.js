import { gcm } from '@noble/ciphers/aes.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

const mac = (key, text) => hmac(sha256, key, utf8ToBytes(text));

/** Hashes national IDs and seals phone numbers under one site's key, given in hex. */
export function siteSecrets(siteKey) {
  const keyFor = purpose => mac(hexToBytes(siteKey), purpose);
  const nationalIdKey = keyFor('national-id');
  const lastFourKey = keyFor('national-id-last-4');
  const phoneCipher = managedNonce(gcm)(keyFor('phone'));

  const hashLastFour = digits =>
    bytesToHex(mac(lastFourKey, digits)).slice(0, 16);

  return {
    hashLastFour,
    hashNationalId: digits => ({
      nationalIdHash: bytesToHex(mac(nationalIdKey, digits)),
      nationalIdLast4Hash: hashLastFour(digits.slice(-4)),
    }),
    sealPhone: phone =>
      phone && bytesToHex(phoneCipher.encrypt(utf8ToBytes(phone))),
    /** Null for no number, and for one that this site's key did not seal. */
    openPhone(sealed) {
      if (!sealed) return null;
      try {
        // A number is ASCII digits, and Hermes has no TextDecoder.
        return String.fromCharCode(...phoneCipher.decrypt(hexToBytes(sealed)));
      } catch {
        return null;
      }
    },
  };
}
