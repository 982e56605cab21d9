import { parseLookupId } from '../../../protocol/identifiers.js';
import { cleanDigits, searchable } from '../../../protocol/text.js';

// Each search answers rows of {id}.

const MOST_WORDS = 6;

/** While two registrations share an ID, this phone's own comes first. */
export const withProgramId = (db, programId) =>
  db.query(
    'SELECT id FROM participants WHERE program_id = ? ORDER BY commit_name IS NOT NULL',
    [programId],
  );

async function withNumber({ db, secrets }, digits, limit) {
  const programId = parseLookupId(digits).value;
  const rows = programId ? await withProgramId(db, programId) : [];
  if (digits.length !== 4 && digits.length !== 13) {
    return rows;
  }
  const wholeHash =
    digits.length === 13 ? secrets.hashNationalId(digits).nationalIdHash : null;
  const byCard = await db.query(
    `SELECT id FROM participants WHERE last_four_hash = ?1 AND (?2 IS NULL OR national_id_hash = ?2)
     ORDER BY name LIMIT ?3`,
    [secrets.hashLastFour(digits.slice(-4)), wholeHash, limit],
  );
  return [...rows, ...byCard];
}

function withName({ db }, text, limit) {
  const words = text.split(' ').slice(0, MOST_WORDS);
  const condition = words.map(() => 'instr(name, ?)').join(' AND ');
  return db.query(
    `SELECT id FROM participants WHERE ${condition} ORDER BY name LIMIT ?`,
    [...words, limit],
  );
}

/** By program ID, national ID or its last four digits, or any parts of the name. */
export async function matching(store, typed, limit) {
  const digits = cleanDigits(typed);
  if (/^\d+$/.test(digits)) {
    return withNumber(store, digits, limit);
  }
  const text = searchable(typed);
  return text ? withName(store, text, limit) : [];
}
