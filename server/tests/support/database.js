import { randomBytes } from 'node:crypto';
import { openDatabase } from '../../db/database.js';
import { openEmbeddedDatabase } from '../../db/embedded.js';
import { query, urlWith } from './cluster.js';

const { TEST_DATABASE_URL } = process.env;

/** A new database: on the cluster that TEST_DATABASE_URL names if it is set, and PGlite otherwise. */
export async function openTestDatabase() {
  if (!TEST_DATABASE_URL) return openEmbeddedDatabase();
  const name = `cca_test_${randomBytes(6).toString('hex')}`;
  await query(TEST_DATABASE_URL, `create database ${name}`);
  const url = urlWith(TEST_DATABASE_URL, { pathname: name });
  // Not by force, which fails whenever autovacuum happens to be in the database.
  const onClose = () => query(TEST_DATABASE_URL, `drop database ${name}`);
  return {
    ...(await openDatabase({ connectionString: url }, { onClose })),
    url,
  };
}
