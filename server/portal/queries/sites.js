import { matching, readPage } from './lists.js';

const { compare } = new Intl.Collator('th');

export const siteWith = (tx, id) =>
  tx.selectFrom('sites').selectAll().where('id', '=', id).executeTakeFirst();

export const searchSites = (tx, { search, after }) =>
  readPage(
    tx
      .selectFrom('sites')
      .selectAll()
      .where(matching(search, 'name', 'province')),
    'sites',
    'name',
    after,
  );

/** Every site as a choice, grouped by province, in Thai dictionary order. */
export async function siteChoices(tx) {
  const sites = await tx
    .selectFrom('sites')
    .select(['id', 'name', 'province'])
    .execute();
  sites.sort(
    (a, b) => compare(a.province, b.province) || compare(a.name, b.name),
  );
  const groups = [];
  for (const { id, name, province } of sites) {
    if (groups.at(-1)?.label !== province)
      groups.push({ label: province, options: [] });
    groups.at(-1).options.push([id, name]);
  }
  return groups;
}

/** The problem with a form's site, when it names one that does not exist. */
export const siteProblems = async (tx, form) =>
  form?.siteId && !(await siteWith(tx, form.siteId))
    ? { siteId: 'invalid' }
    : {};
