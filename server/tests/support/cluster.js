import pg from 'pg';
import { until } from './command.js';

export async function query(url, statement, values) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(statement, values).finally(() => client.end()))
    .rows;
}

export const urlWith = (url, parts) => Object.assign(new URL(url), parts).href;

let databasesMade = 0;

/** An empty database on a scratch cluster, owned by its user who is no superuser. */
export async function newDatabase(cluster, options = '') {
  const name = `cca_${++databasesMade}`;
  await query(cluster.url, `create database ${name} ${options}`);
  return urlWith(cluster.url, { pathname: name });
}

export const untilWaiting = (url, count) =>
  until(async () => {
    const waiting = await query(url, 'select from pg_locks where not granted');
    return waiting.length >= count;
  });

/**
 * Makes the upload of this change wait inside its transaction, with its records written but
 * not committed, by holding an uncommitted row with its changeId. Answers the release.
 */
export async function holdUploadOf(url, { changeId, data }) {
  const client = new pg.Client(url).on('error', () => {});
  await client.connect();
  await client.query('begin');
  await client.query(`insert into accepted_changes values ($1, $2, '', '{}')`, [
    data.siteId,
    changeId,
  ]);
  return () => client.end();
}
