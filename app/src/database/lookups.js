import {
  bangkokDay,
  DAY_MS,
  startOfBangkokDay,
} from '../../../protocol/dates.js';
import { entriesUnder, findEntry } from './entries.js';
import { matching, withProgramId } from './search.js';
import { NEXT_STEP, summariesOf } from './summaries.js';
import { IN_LIST } from './tables.js';
import { formView, participantView } from './views.js';

const PAGE = 50;

const WORKLIST = `
  SELECT id, COUNT(*) OVER () AS total FROM participants AS record WHERE id IN (
    SELECT id FROM participants WHERE registered_at >= ?2 AND registered_at < ?3
    UNION SELECT parent_id FROM visits WHERE exam_date = ?1
    UNION SELECT parent_id FROM visits WHERE is_open
    UNION SELECT parent_id FROM baseline_forms WHERE is_open)
  ORDER BY ${NEXT_STEP} = 'done', registered_at DESC LIMIT ?4`;

// Through this index, each person is met first at their latest suspected visit.
const SUSPECTED = `
  SELECT DISTINCT parent_id AS id,
    (SELECT COUNT(DISTINCT parent_id) FROM visits WHERE is_suspected) AS total
  FROM visits INDEXED BY suspected_visits_by_day WHERE is_suspected
  ORDER BY exam_date DESC LIMIT ?`;

// Steps from each place to the next in the index, where GROUP BY would read every participant.
const PLACES = `
  WITH RECURSIVE known (place) AS (
    SELECT MIN(place) FROM participants
    UNION ALL SELECT (SELECT MIN(place) FROM participants WHERE place > known.place)
    FROM known WHERE place IS NOT NULL)
  SELECT place FROM known WHERE place IS NOT NULL
  ORDER BY (SELECT MAX(registered_at) FROM participants WHERE place = known.place) DESC`;

const newestFirst = (a, b) =>
  (b.examDate ?? '9') + b.id > (a.examDate ?? '9') + a.id ? 1 : -1;

/** Finds participants. Each comes with `syncState`, `suspected` and `nextStep`. */
export function participantLookups(store) {
  const { db } = store;

  async function page(sql, params) {
    const rows = await db.query(sql, params);
    return { rows: await summariesOf(db, rows), total: rows[0]?.total ?? 0 };
  }

  const formsOf = async (type, id) =>
    (await entriesUnder(db, type, [id]))
      .filter(({ data }) => !data.deletedAt)
      .map(entry => formView(store, entry));

  async function visitsOf(id) {
    const visits = await formsOf('visit', id);
    const counts = await db.query(
      `SELECT parent_id, COUNT(*) AS count FROM images WHERE is_live AND parent_id ${IN_LIST} GROUP BY parent_id`,
      [JSON.stringify(visits.map(visit => visit.id))],
    );
    return visits.sort(newestFirst).map(visit => ({
      ...visit,
      imageCount: counts.find(row => row.parent_id === visit.id)?.count ?? 0,
    }));
  }

  return {
    /** The record's own ID for a program ID in its stored spelling, or null. */
    idOf: async programId =>
      (await withProgramId(db, programId))[0]?.id ?? null,

    /** One participant with `phone`, `baseline`, `visits` and `imageCount`, or null. */
    async detail(id) {
      const entry = await findEntry(db, 'participant', id);
      if (!entry) {
        return null;
      }
      const [summary] = await summariesOf(db, [entry.data]);
      const baselines = await formsOf('baselineForm', entry.data.id);
      const visits = await visitsOf(entry.data.id);
      return {
        ...summary,
        ...participantView(store, entry),
        baseline:
          baselines.find(form => form.version === 0) ?? baselines[0] ?? null,
        visits,
        imageCount: visits.reduce((sum, visit) => sum + visit.imageCount, 0),
      };
    },

    search: async (typed, limit = PAGE) =>
      summariesOf(db, await matching(store, typed, limit)),

    /** Those with a step left come first. */
    worklist(limit = PAGE) {
      const today = bangkokDay(store.now());
      const start = startOfBangkokDay(today);
      const end = new Date(Date.parse(start) + DAY_MS).toISOString();
      return page(WORKLIST, [today, start, end, limit]);
    },

    suspected: (limit = PAGE) => page(SUSPECTED, [limit]),

    /** Every {village, district, province} at the site, the last used first. */
    places: async () =>
      (await db.query(PLACES)).map(({ place }) => {
        const [village, district, province] = place.split('\t');
        return { village, district, province };
      }),
  };
}
