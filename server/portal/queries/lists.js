import { sql } from 'kysely';
import { cleanLine } from '../../../protocol/text.js';

export const PAGE_ROWS = 25;

export const pageOf = (rows, cursorOf) => ({
  rows: rows.slice(0, PAGE_ROWS),
  next: rows.length > PAGE_ROWS ? cursorOf(rows[PAGE_ROWS - 1]) : null,
});

/** The rows that follow the one with the ID `after`, so a late page costs what the first does. */
export async function readPage(query, table, column, after) {
  const order = sql`${sql.ref(`${table}.${column}`)}, ${sql.ref(`${table}.id`)}`;
  const rows = await query
    .$if(Boolean(after), list =>
      list.where(
        sql`(${order}) > (select ${order} from ${sql.table(table)} where id = ${after})`,
      ),
    )
    .orderBy(order)
    .limit(PAGE_ROWS + 1)
    .execute();
  return pageOf(rows, row => row.id);
}

/** Each typed word must be in the row's search text. No sign is a wildcard. */
export function matching(typed, table) {
  const text = sql.ref(`${table}.searchText`);
  const line = cleanLine(typed);
  if (!line) return sql`true`;
  const words = line.split(' ');
  const conditions = [
    ...words.map(word => sql`strpos(${text}, lower(${word})) > 0`),
    // This one follows from the others, and lets an index be used.
    words.some(word => [...word].length > 1)
      ? sql`pieces_of(${text}) @> pieces_of(lower(${line}))`
      : sql`letters_of(${text}) @> letters_of(lower(${words.join('')}))`,
  ];
  return sql.join(conditions, sql` and `);
}
