import { sql } from 'kysely';
import { connect, databaseOn } from '../db/database.js';
import { migrate } from '../db/migrate.js';
import { DEMO_ACCOUNTS } from '../demo/accounts.js';
import { pinSecretKey } from '../secretKey.js';

// Set after connecting, so that neither the address nor the cluster's defaults can undo them.
// A site's lock relies on each statement seeing what was committed before it.
const EVERY_SESSION = `
  set synchronous_commit = on;
  set default_transaction_isolation = 'read committed';
  set tcp_keepalives_idle = 10;
  set tcp_keepalives_interval = 5;
  set tcp_user_timeout = '30s';`;

// A server that hangs loses its site's lock before those who wait for it give up.
const REQUEST_SESSION = `${EVERY_SESSION}
  set idle_in_transaction_session_timeout = '20s';
  set lock_timeout = '30s';
  set statement_timeout = '60s';`;

const poolFor = (connectionString, session) => ({
  connectionString,
  application_name: 'cca-capture',
  connectionTimeoutMillis: 30_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  onConnect: client => client.query(session),
});

const NO_PERMISSION = '42501';
const CONNECTION_FAULTS = {
  '28P01': 'has a wrong user or password',
  28000: 'names a user whom PostgreSQL does not let in',
  '3D000': 'names a database that does not exist',
};

async function describe(pool, setting) {
  const { rows } = await sql`
    select current_database() || pg_postmaster_start_time() as identity,
      current_setting('server_encoding') as encoding, current_setting('fsync') as fsync
  `
    .execute(pool)
    // Only the code is shown: a mistyped address can put its password in the message.
    .catch(({ code = 'no answer' }) => {
      throw new Error(
        `${setting} ${CONNECTION_FAULTS[code] ?? 'could not be reached'} (${code}). Check it, and that PostgreSQL is running. Signs in a password must be percent-encoded.`,
      );
    });
  return rows[0];
}

function refuseIf(...checks) {
  const faults = checks.filter(([isFault]) => isFault);
  if (faults.length > 0) {
    throw new Error(faults.map(([, message]) => message).join('\n'));
  }
}

async function checkCluster(requests, owner) {
  const served = await describe(requests, 'DATABASE_URL');
  const owned = await describe(owner, 'OWNER_DATABASE_URL');
  refuseIf(
    [
      served.identity !== owned.identity,
      'OWNER_DATABASE_URL must name the same database as DATABASE_URL.',
    ],
    [
      served.encoding !== 'UTF8',
      `DATABASE_URL names a ${served.encoding} database, which would damage Thai text. Create it with: encoding 'UTF8' template template0`,
    ],
    [
      served.fsync !== 'on',
      'DATABASE_URL names a PostgreSQL with fsync off, which loses records in a power cut. Set fsync = on in postgresql.conf.',
    ],
  );
}

async function checkContents(requests, owner, hasOwnLogin) {
  const demoEmails = Object.values(DEMO_ACCOUNTS).map(({ email }) => email);
  const demo =
    await sql`select from users where email = any(${demoEmails})`.execute(
      owner,
    );
  const { rows } = await sql`
    select pg_has_role('cca_accounts', 'member') and pg_has_role('cca_records', 'member') as has_roles,
      rolcreaterole or pg_has_role(relowner, 'member') as can_alter_trail
    from pg_roles, pg_class where rolname = current_user and relname = 'audit_trail'
  `.execute(requests);
  refuseIf(
    [
      demo.rows.length > 0,
      "DATABASE_URL names a database that holds the demo's accounts, whose password is public. Use a new, empty database.",
    ],
    [
      !rows[0].hasRoles,
      'The user in DATABASE_URL lacks its roles. Run: grant cca_accounts, cca_records to USER',
    ],
    [
      hasOwnLogin && rows[0].canAlterTrail,
      'The user in DATABASE_URL could alter the audit trail. With OWNER_DATABASE_URL set, it must be a plain login that has only the roles cca_accounts and cca_records.',
    ],
  );
}

/** The real database: checked, migrated and tied to its key. */
export async function openPostgres({ databaseUrl, ownerUrl, secretKey }) {
  const requests = connect({
    ...poolFor(databaseUrl, REQUEST_SESSION),
    query_timeout: 70_000,
  });
  // A pool of its own, since a migration may take longer than any request.
  const owner = connect(poolFor(ownerUrl ?? databaseUrl, EVERY_SESSION));
  const database = databaseOn(owner, { requests });
  try {
    await checkCluster(requests, owner);
    await migrate(owner);
    await checkContents(requests, owner, Boolean(ownerUrl));
    await pinSecretKey(database, secretKey);
    return database;
  } catch (error) {
    await database.close();
    if (error.code !== NO_PERMISSION) throw error;
    throw new Error(
      `The user in ${ownerUrl ? 'OWNER_' : ''}DATABASE_URL cannot set up the database (${error.message}). It must own the database, and have CREATEROLE or the roles cca_accounts and cca_records.`,
    );
  }
}
