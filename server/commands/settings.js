import { DEMO_SECRET_KEY } from '../demo/accounts.js';

const SHORTEST_KEY = 32;
const FEWEST_KEY_CHARACTERS = 10;
const MAKE_A_KEY = 'Make one with: openssl rand -hex 32';

// No message repeats a value: an address can hold a password.

export function databaseUrlFault(name, value) {
  if (!/^postgres(ql)?:\/\//.test(value)) {
    return `${name} must name a PostgreSQL database, like postgres://USER:PASSWORD@HOST/DATABASE.`;
  }
}

function secretKeyFault(key) {
  if (key === DEMO_SECRET_KEY) {
    return `SECRET_KEY is the demo's, which is public. ${MAKE_A_KEY}`;
  }
  if (key.length < SHORTEST_KEY) {
    return `SECRET_KEY must have at least ${SHORTEST_KEY} characters. ${MAKE_A_KEY}`;
  }
  const repeats = /(.{8}).*\1/s.test(key);
  if (repeats || new Set(key).size < FEWEST_KEY_CHARACTERS) {
    return `SECRET_KEY repeats itself, so it could be guessed. ${MAKE_A_KEY}`;
  }
}

function publicUrlFault(address) {
  const url = URL.parse(address);
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`) {
    return 'PUBLIC_URL must be the https address that phones use, with no path, like https://screening.example.org.';
  }
}

/** What every command on a real database needs. Throws with all faults, the caller's too. */
export function readSettings(env, otherFaults = []) {
  const databaseUrl = env.DATABASE_URL?.trim() ?? '';
  const secretKey = env.SECRET_KEY?.trim() ?? '';
  const publicUrl = env.PUBLIC_URL?.trim() ?? '';
  const faults = [
    databaseUrlFault('DATABASE_URL', databaseUrl),
    secretKeyFault(secretKey),
    publicUrlFault(publicUrl),
    ...otherFaults,
  ].filter(Boolean);
  if (faults.length > 0) {
    throw new Error(['Correct these settings:', ...faults].join('\n  - '));
  }
  return { databaseUrl, secretKey, publicUrl: new URL(publicUrl).origin };
}
