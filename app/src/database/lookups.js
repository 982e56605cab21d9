import {
  bangkokDay,
  DAY_MS,
  startOfBangkokDay,
} from '../../../protocol/dates.js';
import { isEditable } from '../../../protocol/formStatus.js';
import { parseLookupId } from '../../../protocol/identifiers.js';
import { cleanDigits, cleanLine } from '../../../protocol/text.js';
import { isSuspected } from '../../../protocol/visitAnswers.js';
import { entriesById, entriesUnder, findEntry } from './entries.js';
import { IN_LIST } from './tables.js';
import { formView, participantView } from './views.js';

const PAGE = 50;
const MOST_SEARCH_WORDS = 6;

const newestFirst = (a, b) =>
  (b.examDate ?? '9') + b.id > (a.examDate ?? '9') + a.id ? 1 : -1;

function nextStepOf(baseline, visits) {
  if (visits.some(isEditable)) {
    return 'finish_visit';
  }
  if (!baseline || isEditable(baseline)) {
    return baseline ? 'finish_baseline' : 'baseline';
  }
  return visits.length === 0 ? 'ultrasound' : 'done';
}

// Those with a step left come first. This mirrors nextStepOf, to sort before paging.
const WORKLIST = `
  SELECT id, COUNT(*) OVER () AS total FROM participants WHERE id IN (
    SELECT id FROM participants WHERE registered_at >= ?2 AND registered_at < ?3
    UNION SELECT parent_id FROM visits WHERE exam_date = ?1
    UNION SELECT parent_id FROM visits WHERE is_open
    UNION SELECT parent_id FROM baseline_forms WHERE is_open)
  ORDER BY
    (SELECT MAX(is_open) FROM baseline_forms WHERE parent_id = participants.id) IS 0 AND
    (SELECT MAX(is_open) FROM visits WHERE parent_id = participants.id AND is_live) IS 0,
    registered_at DESC
  LIMIT ?4`;

const SUSPECTED = `
  SELECT parent_id AS id, COUNT(*) OVER () AS total FROM visits WHERE is_suspected
  GROUP BY parent_id ORDER BY MAX(exam_date) DESC LIMIT ?`;

/** Finds participants. Each comes with `baseline`, `visits`, `suspected` and `nextStep`. */
export function participantLookups(store) {
  const { db } = store;

  async function summaries(rows) {
    const ids = [...new Set(rows.map(row => row.id))];
    const people = new Map(
      (await entriesById(db, 'participant', ids)).map(entry => [
        entry.data.id,
        entry,
      ]),
    );
    const baselines = await entriesUnder(db, 'baselineForm', ids);
    const allVisits = await entriesUnder(db, 'visit', ids);

    const forms = new Map(ids.map(id => [id, { baselineForm: [], visit: [] }]));
    for (const entry of [...baselines, ...allVisits].filter(
      ({ data }) => !data.deletedAt,
    )) {
      forms
        .get(entry.data.participantId)
        [entry.type].push(formView(store, entry));
    }
    return ids
      .filter(id => people.has(id))
      .map(id => {
        const { baselineForm, visit } = forms.get(id);
        // While two baselines are in conflict, this phone's own is the one shown.
        const baseline =
          baselineForm.find(form => form.version === 0) ??
          baselineForm[0] ??
          null;
        const visits = visit.sort(newestFirst);
        return {
          ...participantView(store, people.get(id)),
          baseline,
          visits,
          suspected: visits.some(isSuspected),
          nextStep: nextStepOf(baseline, visits),
        };
      });
  }

  const page = async rows => ({
    rows: await summaries(rows),
    total: rows[0]?.total ?? 0,
  });

  // While two registrations share an ID, this phone's own comes first.
  const withProgramId = programId =>
    db.query(
      'SELECT id FROM participants WHERE program_id = ? ORDER BY commit_name IS NOT NULL',
      [programId],
    );

  async function withNumber(digits, limit) {
    const programId = parseLookupId(digits).value;
    const rows = programId ? await withProgramId(programId) : [];
    if (digits.length !== 4 && digits.length !== 13) {
      return rows;
    }
    const wholeHash =
      digits.length === 13
        ? store.secrets.hashNationalId(digits).nationalIdHash
        : null;
    const byCard = await db.query(
      `SELECT id FROM participants WHERE last_four_hash = ?1 AND (?2 IS NULL OR national_id_hash = ?2)
       ORDER BY name LIMIT ?3`,
      [store.secrets.hashLastFour(digits.slice(-4)), wholeHash, limit],
    );
    return [...rows, ...byCard];
  }

  function withName(text, limit) {
    const words = text.toLowerCase().split(' ').slice(0, MOST_SEARCH_WORDS);
    const condition = words.map(() => 'instr(name, ?)').join(' AND ');
    return db.query(
      `SELECT id FROM participants WHERE ${condition} ORDER BY name LIMIT ?`,
      [...words, limit],
    );
  }

  return {
    /** The record's own ID for a program ID in its stored spelling, or null. */
    idOf: async programId => (await withProgramId(programId))[0]?.id ?? null,

    /** One participant, with `imageCount` on them and on each visit, or null. */
    async detail(id) {
      const entry = await findEntry(db, 'participant', id);
      if (!entry) {
        return null;
      }
      const [person] = await summaries([entry.data]);
      const counts = await db.query(
        `SELECT parent_id, COUNT(*) AS count FROM images WHERE is_live AND parent_id ${IN_LIST} GROUP BY parent_id`,
        [JSON.stringify(person.visits.map(visit => visit.id))],
      );
      const countOf = visit =>
        counts.find(row => row.parent_id === visit.id)?.count ?? 0;
      return {
        ...person,
        visits: person.visits.map(visit => ({
          ...visit,
          imageCount: countOf(visit),
        })),
        imageCount: counts.reduce((sum, row) => sum + row.count, 0),
      };
    },

    /** By program ID, national ID or its last four digits, or any parts of the name. */
    async search(typed, limit = PAGE) {
      const digits = cleanDigits(typed);
      if (/^\d+$/.test(digits)) {
        return summaries(await withNumber(digits, limit));
      }
      const text = cleanLine(typed);
      return text ? summaries(await withName(text, limit)) : [];
    },

    async worklist(limit = PAGE) {
      const today = bangkokDay(store.now());
      const start = startOfBangkokDay(today);
      const end = new Date(Date.parse(start) + DAY_MS).toISOString();
      return page(await db.query(WORKLIST, [today, start, end, limit]));
    },

    suspected: async (limit = PAGE) => page(await db.query(SUSPECTED, [limit])),

    /** Every {village, district, province} at the site, the last used first. */
    async places() {
      const rows = await db.query(
        'SELECT place FROM participants GROUP BY place ORDER BY MAX(registered_at) DESC',
      );
      return rows.map(({ place }) => {
        const [village, district, province] = place.split('\t');
        return { village, district, province };
      });
    },
  };
}
