import { sql } from 'kysely';
import { notFound } from '../../http/errors.js';
import { matching, readPage } from './lists.js';

export const siteWith = (tx, id) =>
  tx.selectFrom('sites').selectAll().where('id', '=', id).executeTakeFirst();

export async function existingSite(tx, id) {
  const site = await siteWith(tx, id);
  if (!site) throw notFound();
  return site;
}

export const searchSites = (tx, { search, after }) =>
  readPage(
    tx.selectFrom('sites').selectAll().where(matching(search, 'sites')),
    'sites',
    'name',
    after,
  );

export const siteLabel = ({ name, province }) => `${name}, ${province}`;

/** No two sites share a name and a province. */
export const siteLabelled = (tx, label) =>
  tx
    .selectFrom('sites')
    .selectAll()
    .where(sql`name || ', ' || province`, '=', label)
    .executeTakeFirst();

/** The problem with a form's site, when it names one that does not exist. */
export const siteProblems = async (tx, form) =>
  form?.siteId && !(await siteWith(tx, form.siteId))
    ? { siteId: 'invalid' }
    : {};
