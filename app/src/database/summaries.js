import { syncStateOf, UNSENT } from './entries.js';

// SQL about the participant that a query names `record`.

const hasVisit = flag =>
  `EXISTS (SELECT 1 FROM visits WHERE parent_id = record.id AND ${flag})`;

// While two baselines are in conflict, this phone's own is the one that counts.
const BASELINE_IS_OPEN = `(SELECT is_open FROM baseline_forms WHERE parent_id = record.id
  ORDER BY commit_name IS NOT NULL LIMIT 1)`;

export const NEXT_STEP = `CASE WHEN ${hasVisit('is_open')} THEN 'finish_visit'
  ELSE CASE ${BASELINE_IS_OPEN}
    WHEN 1 THEN 'finish_baseline'
    WHEN 0 THEN IIF(${hasVisit('is_live')}, 'done', 'ultrasound')
    ELSE 'baseline' END END`;

const SUMMARIES = `
  SELECT data, ${UNSENT} AS unsent, ${NEXT_STEP} AS nextStep,
    ${hasVisit('is_suspected')} AS suspected
  FROM json_each(?) AS asked CROSS JOIN participants AS record ON record.id = asked.value
  ORDER BY asked.key`;

/** The participants of `rows`, in order, as a list shows them. No form is read for it. */
export async function summariesOf(db, rows) {
  const ids = [...new Set(rows.map(row => row.id))];
  const found = await db.query(SUMMARIES, [JSON.stringify(ids)]);
  return found.map(({ data, unsent, nextStep, suspected }) =>
    Object.assign(JSON.parse(data), {
      syncState: syncStateOf({ unsent: JSON.parse(unsent) }),
      nextStep,
      suspected: suspected === 1,
    }),
  );
}
