import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { openDatabase } from '../../db/database.js';
import { openEmbeddedDatabase } from '../../db/embedded.js';

const { TEST_DATABASE_URL } = process.env;

async function onCluster(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty PostgreSQL database on the cluster that TEST_DATABASE_URL names. */
export async function createPostgresDatabase() {
  if (!TEST_DATABASE_URL)
    throw new Error('This test needs PostgreSQL: set TEST_DATABASE_URL.');
  const name = `cca_test_${randomBytes(6).toString('hex')}`;
  await onCluster(`create database ${name}`);
  return {
    url: Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href,
    drop: () => onCluster(`drop database ${name} with (force)`),
  };
}

export async function openPostgresDatabase() {
  const { url, drop } = await createPostgresDatabase();
  return {
    ...(await openDatabase({ connectionString: url }, { onClose: drop })),
    url,
  };
}

/** PostgreSQL when TEST_DATABASE_URL is set, and PGlite otherwise. */
export const openTestDatabase = () =>
  TEST_DATABASE_URL ? openPostgresDatabase() : openEmbeddedDatabase();
