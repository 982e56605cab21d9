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

/** Each typed word must be in one of the columns. No sign is a wildcard. */
export function matching(typed, ...columns) {
  const text = sql`lower(concat_ws(' ', ${sql.join(columns.map(sql.ref))}))`;
  const words = cleanLine(typed).split(' ').filter(Boolean);
  return row =>
    row.and(words.map(word => sql`strpos(${text}, lower(${word})) > 0`));
}
