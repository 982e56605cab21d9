import { DAY_MS } from '../../protocol/dates.js';
import {
  clearCounter,
  counterFor,
  networkOf,
  spend,
  sweep,
  uncountTry,
} from './throttle.js';
import { later } from './time.js';

// Which counters a password try goes on, so that strangers cannot shut an owner out.

const KNOWN_FOR_MS = 180 * DAY_MS;

const sourcesOf = (app, { email, address, deviceId }) => ({
  byDevice: deviceId && counterFor(app, 'source', email, 'device', deviceId),
  byAddress: counterFor(app, 'source', email, 'address', networkOf(address)),
});

/** From now on, strangers' wrong passwords cannot shut this address or phone out of the account. */
export async function rememberSource(app, tx, attempt) {
  const now = app.now();
  const expiresAt = later(now, KNOWN_FOR_MS);
  const sources = Object.values(sourcesOf(app, attempt)).filter(Boolean);
  for (const source of sources) await clearCounter(tx, source);
  await tx
    .insertInto('knownSources')
    .values(sources.map(({ key }) => ({ key, expiresAt })))
    .onConflict(conflict => conflict.column('key').doUpdateSet({ expiresAt }))
    .execute();
  await sweep(tx, 'known_sources', now);
}

/**
 * Counts a password try, or throws 429. It never looks at the users, so an address with no
 * account is treated like any other. Call `forgive` when the password proves right.
 */
export async function spendPasswordTry(app, attempt) {
  const { byDevice, byAddress } = sourcesOf(app, attempt);
  const sources = [byDevice, byAddress].filter(Boolean);
  const remembered = await app.database.asAccounts(tx =>
    tx
      .selectFrom('knownSources')
      .select('key')
      .where(
        'key',
        'in',
        sources.map(source => source.key),
      )
      .where('expiresAt', '>', app.now())
      .execute(),
  );
  const known = sources.find(({ key }) =>
    remembered.some(row => row.key === key),
  );
  const shared = known
    ? []
    : [
        counterFor(app, 'address', networkOf(attempt.address)),
        counterFor(app, 'account', attempt.email),
      ];
  await spend(app, [known ?? byAddress, ...shared]);

  return {
    isKnownSource: Boolean(known),
    async forgive(tx) {
      await rememberSource(app, tx, attempt);
      for (const counter of shared) await uncountTry(tx, counter);
    },
  };
}
