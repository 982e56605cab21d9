import { sql } from 'kysely';

const TABLES = ['records', 'commits', 'accepted_changes'];

/** Copies the records of some sites. The answer puts them back, as a restore would. */
export async function backUp({ database: { owner } }, siteIds) {
  const ofSites = table =>
    sql`${sql.table(table)} as row where site_id = any(${siteIds})`;
  const copies = new Map();
  for (const table of TABLES) {
    const { rows } =
      await sql`select json_agg(row)::text as copy from ${ofSites(table)}`.execute(
        owner,
      );
    copies.set(table, rows[0].copy);
  }

  return () =>
    owner.transaction().execute(async tx => {
      for (const [table, copy] of copies) {
        await sql`delete from ${ofSites(table)}`.execute(tx);
        await sql`insert into ${sql.table(table)}
          select * from json_populate_recordset(null::${sql.table(table)}, ${copy})`.execute(
          tx,
        );
      }
    });
}
