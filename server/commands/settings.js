import { DEMO_SECRET_KEY } from '../demo/accounts.js';

const SHORTEST_KEY = 32;
const FEWEST_KEY_CHARACTERS = 8;
const MAKE_A_KEY = 'Make one with: openssl rand -hex 32';

// No message repeats an address or a key: they hold secrets.

export const textOf = (env, name) => env[name]?.trim() ?? '';

/** Runs every reader, so that one error lists all that is wrong, and joins their answers. */
function readAll(env, readers) {
  const settings = {};
  const faults = [];
  for (const read of readers) {
    try {
      Object.assign(settings, read(env, settings));
    } catch (error) {
      faults.push(error.message);
    }
  }
  if (faults.length > 0) {
    throw new Error(['Correct these settings:', ...faults].join('\n  - '));
  }
  return settings;
}

function postgresUrl(env, name) {
  const url = textOf(env, name);
  if (!/^postgres(ql)?:\/\//.test(url)) {
    throw new Error(
      `${name} must name a PostgreSQL database, like postgres://USER:PASSWORD@HOST/DATABASE.`,
    );
  }
  return url;
}

const readDatabaseUrl = env => ({
  databaseUrl: postgresUrl(env, 'DATABASE_URL'),
});

const readOwnerUrl = env =>
  textOf(env, 'OWNER_DATABASE_URL')
    ? { ownerUrl: postgresUrl(env, 'OWNER_DATABASE_URL') }
    : {};

function readSecretKey(env) {
  const secretKey = textOf(env, 'SECRET_KEY');
  const refuse = fault => {
    throw new Error(`SECRET_KEY ${fault}. ${MAKE_A_KEY}`);
  };
  if (secretKey === DEMO_SECRET_KEY) refuse("is the demo's, which is public");
  if (secretKey.length < SHORTEST_KEY) {
    refuse(`must have at least ${SHORTEST_KEY} characters`);
  }
  if (
    new Set(secretKey).size < FEWEST_KEY_CHARACTERS ||
    /(.{10}).*\1|01234567|12345678|abcdefgh|qwertyui|password|change.?me/i.test(
      secretKey,
    )
  ) {
    refuse('follows a pattern, so it could be guessed');
  }
  return { secretKey };
}

function readPublicUrl(env) {
  const url = URL.parse(textOf(env, 'PUBLIC_URL'));
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`) {
    throw new Error(
      'PUBLIC_URL must be the https address that phones use, with no path, like https://screening.example.org.',
    );
  }
  return { publicUrl: url.origin };
}

export function readPort(env, fallback) {
  const port = textOf(env, 'PORT') || String(fallback);
  if (!/^\d{1,5}$/.test(port) || Number(port) > 65535) {
    throw new Error(`PORT must be a number from 0 to 65535, not "${port}".`);
  }
  return Number(port);
}

/** What every command on a real database needs, and what `moreReaders` add. */
export const readSettings = (env, moreReaders = []) =>
  readAll(env, [
    readDatabaseUrl,
    readOwnerUrl,
    readSecretKey,
    readPublicUrl,
    ...moreReaders,
  ]);
