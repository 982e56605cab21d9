import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

export const PIN_LENGTH = 6;
export const PIN_TRIES = 5;

// No bearable cost protects a million PINs. The keychain and the count of tries do.
const ROUNDS = 1000;

const digest = (pin, salt) =>
  bytesToHex(pbkdf2(sha256, pin, salt, { c: ROUNDS }));

export function hashPin(pin) {
  if (pin.length !== PIN_LENGTH || /\D/.test(pin)) {
    throw new Error(`A PIN is ${PIN_LENGTH} digits`);
  }
  const salt = bytesToHex(randomBytes(16));
  return { salt, hash: digest(pin, salt) };
}

export const isPin = ({ salt, hash }, pin) => digest(pin, salt) === hash;
