import { isEditable } from '../../../protocol/formStatus.js';
import { isSuspected } from '../../../protocol/visitAnswers.js';

const flag = condition => (condition ? 1 : 0);

const table = (name, lookups) => ({
  name,
  columns: {
    id: record => record.id,
    commit_name: record => record.commit ?? null,
    data: record => JSON.stringify(record),
    ...lookups,
  },
});

/** Where each kind of record lives, and how each column follows from it. */
export const TABLES = {
  participant: table('participants', {
    program_id: person => person.programId,
    national_id_hash: person => person.nationalIdHash,
    last_four_hash: person => person.nationalIdLast4Hash,
    name: person => `${person.firstName} ${person.lastName}`.toLowerCase(),
    place: person =>
      `${person.village}\t${person.district}\t${person.province}`,
    registered_at: person => person.registeredAt,
  }),
  baselineForm: table('baseline_forms', {
    parent_id: form => form.participantId,
    is_open: form => flag(isEditable(form)),
  }),
  visit: table('visits', {
    parent_id: visit => visit.participantId,
    is_live: visit => flag(!visit.deletedAt),
    is_open: visit => flag(!visit.deletedAt && isEditable(visit)),
    is_suspected: visit => flag(!visit.deletedAt && isSuspected(visit)),
    exam_date: visit => (visit.deletedAt ? null : visit.examDate),
  }),
  image: table('images', {
    parent_id: image => image.visitId,
    is_live: image => flag(!image.deletedAt),
  }),
};

export const OUTBOX = {
  name: 'outbox',
  columns: {
    id: entry => entry.data.id,
    type: entry => entry.type,
    outcome: entry => entry.unsent.problem?.outcome ?? null,
    reason: entry => entry.unsent.problem?.reason ?? null,
    unsent: entry => JSON.stringify(entry.unsent),
  },
};

export const FACTS = {
  name: 'facts',
  columns: {
    id: ([name]) => name,
    value: ([, value]) => JSON.stringify(value),
  },
};

/** SQL for "is one of", with the list as one JSON parameter. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

// Each statement is one crossing to native code, so it carries many rows.
const ROWS_A_STATEMENT = 250;

export function upserts({ name, columns }, items) {
  const names = Object.keys(columns);
  const readers = Object.values(columns);
  const row = `(${names.map(() => '?')})`;
  const update = names.slice(1).map(column => `${column} = excluded.${column}`);

  const statements = [];
  for (let start = 0; start < items.length; start += ROWS_A_STATEMENT) {
    const rows = items.slice(start, start + ROWS_A_STATEMENT);
    const params = [];
    for (const item of rows) {
      for (const read of readers) {
        params.push(read(item));
      }
    }
    statements.push([
      `INSERT INTO ${name} (${names}) VALUES ${rows.map(() => row)} ON CONFLICT (id) DO UPDATE SET ${update}`,
      params,
    ]);
  }
  return statements;
}

export const deletions = ({ name }, ids) =>
  ids.length > 0
    ? [[`DELETE FROM ${name} WHERE id ${IN_LIST}`, [JSON.stringify(ids)]]]
    : [];
