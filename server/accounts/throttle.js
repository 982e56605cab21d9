import { isIPv6 } from 'node:net';
import { sql } from 'kysely';
import { DAY_MS } from '../../protocol/dates.js';
import { tooManyTries } from '../http/errors.js';
import { deriveKey } from '../secretKey.js';
import { HOUR_MS, later, MINUTE_MS } from './time.js';

export const ALLOWANCES = {
  // Wrong passwords. The last two count only sources that the account has never used.
  source: { tries: 10, windowMs: 15 * MINUTE_MS },
  address: { tries: 300, windowMs: 15 * MINUTE_MS },
  account: { tries: 50, windowMs: HOUR_MS },
  // Wrong TOTP codes after a right password.
  code: { tries: 10, windowMs: 6 * HOUR_MS },
  // Application forms sent from one address, and those of them that were in order.
  form: { tries: 600, windowMs: HOUR_MS },
  application: { tries: 200, windowMs: DAY_MS },
};

/** One IPv6 subscriber holds a whole /64, so that is what counts as an address. */
export function networkOf(address) {
  if (!isIPv6(address) || address.includes('.')) return address;
  const [head, tail = []] = address
    .split('::')
    .map(half => half.split(':').filter(Boolean));
  const gap = Array(8 - head.length - tail.length).fill('0');
  return [...head, ...gap, ...tail]
    .slice(0, 4)
    .map(group => parseInt(group, 16))
    .join(':');
}

export const counterFor = (app, kind, ...subject) => ({
  ...ALLOWANCES[kind],
  key: deriveKey(app.secretKey, JSON.stringify(['throttle', kind, ...subject])),
});

/** Counts a try, and answers a refusal at the first counter that is full. Later ones are spared. */
export async function countTry(tx, counters, now) {
  for (const { key, tries, windowMs } of counters) {
    const { rows } = await sql`
      insert into attempts as old values (${key}, 1, ${later(now, windowMs)})
      on conflict (key) do update set
        count = case when old.expires_at > ${now} then old.count + 1 else 1 end,
        expires_at = case when old.expires_at > ${now} then old.expires_at else excluded.expires_at end
      returning count, expires_at`.execute(tx);
    const [{ count, expiresAt }] = rows;
    if (count > tries) return tooManyTries(Math.ceil((expiresAt - now) / 1000));
  }
}

export const uncountTry = (tx, { key }) =>
  sql`update attempts set count = greatest(count - 1, 0) where key = ${key}`.execute(
    tx,
  );

export const clearCounter = (tx, { key }) =>
  tx.deleteFrom('attempts').where('key', '=', key).execute();

/** Removes a few expired rows at each use, so no job has to. */
export const sweep = (tx, table, now) =>
  sql`delete from ${sql.table(table)} where key in (
    select key from ${sql.table(table)} where expires_at <= ${now}
    limit 20 for update skip locked)`.execute(tx);

/** Commits before the try is judged, so that tries made at once cannot slip through. */
export async function spend(app, counters) {
  const now = app.now();
  const refusal = await app.database.asAccounts(async tx => {
    const full = await countTry(tx, counters, now);
    await sweep(tx, 'attempts', now);
    return full;
  });
  if (refusal) throw refusal;
}

export const spendFromAddress = (app, kind, address) =>
  spend(app, [counterFor(app, kind, networkOf(address))]);
