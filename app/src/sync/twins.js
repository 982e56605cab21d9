import { edited } from '../database/edits.js';
import { entriesUnder, withUnsent } from '../database/entries.js';
import { TABLES } from '../database/tables.js';
import { objected } from './answers.js';
import { differingFields, saysTheSame } from './compare.js';

// Twins are two records that cannot both be: one program ID, or one participant's baseline.

const TWINS = {
  participant: {
    column: 'program_id',
    field: 'programId',
    reason: 'duplicate_program_id',
  },
  baselineForm: {
    column: 'parent_id',
    field: 'participantId',
    reason: 'duplicate_baseline',
  },
};

export const haveSameNationalId = (one, other) =>
  one.nationalIdHash === other.nationalIdHash;

/** Drops our record for the server's, and moves its forms under that one. */
export async function mergeInto(store, tx, mine, twin) {
  const [id, intoId] = [mine.data.id, twin.data.id];
  for (const type of mine.type === 'participant'
    ? ['baselineForm', 'visit']
    : []) {
    for (const stored of await entriesUnder(store.db, type, [id])) {
      const form = tx.peek(stored.data.id) ?? stored;
      tx.put(
        withUnsent(
          { ...form, data: { ...form.data, participantId: intoId } },
          { editedSinceSent: true },
        ),
      );
    }
  }
  tx.remove(mine);
  tx.run(
    ['UPDATE merged SET into_id = ? WHERE into_id = ?', [intoId, id]],
    ['INSERT OR REPLACE INTO merged VALUES (?, ?)', [id, intoId]],
  );
}

/** The server's twin with all that ours adds, or null when a field disagrees. */
function agreedTwin(mine, twin, secrets) {
  const { type, data, unsent } = mine;
  if (type === 'baselineForm') {
    return saysTheSame(type, { data }, twin.data, secrets) ? twin : null;
  }
  const differing = differingFields(type, data, twin.data, secrets);
  if (
    differing.some(field => data[field] !== null && twin.data[field] !== null)
  ) {
    return null;
  }
  const added = differing
    .filter(field => twin.data[field] === null)
    .map(field => [field, data[field]]);
  return added.length > 0
    ? edited(twin, { ...twin.data, ...Object.fromEntries(added) }, unsent)
    : twin;
}

/** Pairs of ours and the server's: those that the server named, and those that a download shows. */
function findTwins(store, type) {
  const { name } = TABLES[type];
  const { column, reason } = TWINS[type];
  return store.db.query(
    `SELECT outbox.id, COALESCE(json_extract(unsent, '$.problem.twinId'), (
       SELECT other.id FROM ${name} AS other WHERE other.${column} = mine.${column}
         AND other.commit_name IS NOT NULL AND mine.commit_name IS NULL
         AND json_extract(unsent, '$.serverCopy') IS NULL)) AS twinId
     FROM outbox CROSS JOIN ${name} AS mine USING (id)
     WHERE type = ? AND (reason = ? OR EXISTS (
       SELECT 1 FROM ${name} AS other WHERE other.${column} = mine.${column} AND other.id <> mine.id))`,
    [type, reason],
  );
}

/** Answers whether the entry is now free to be sent again, or gone. */
async function settlePair(store, tx, mine, twin) {
  const { field, reason } = TWINS[mine.type];
  if (!twin || twin.data[field] !== mine.data[field]) {
    tx.put(withUnsent(mine, { problem: null }));
    return !twin?.unsent;
  }
  const agreed =
    mine.data.version === 0 && agreedTwin(mine, twin, store.secrets);
  if (agreed) {
    tx.put(agreed);
    await mergeInto(store, tx, mine, twin);
  } else if (!mine.unsent.problem?.twinId) {
    tx.put(
      objected(mine, { outcome: 'conflict', reason, twinId: twin.data.id }),
    );
  }
  return Boolean(agreed);
}

/**
 * Merges the twins that agree and marks the others as conflicts. Participants go first,
 * since merging them can bring two baselines together. Answers the IDs that were set free.
 */
export async function settleTwins(store) {
  const freed = [];
  for (const type of Object.keys(TWINS)) {
    await store.transact(async tx => {
      const pairs = (await findTwins(store, type)).filter(pair => pair.twinId);
      await tx.load(
        type,
        pairs.flatMap(pair => [pair.id, pair.twinId]),
      );
      for (const { id, twinId } of pairs) {
        const mine = tx.peek(id);
        // A frozen change may have been accepted, so it waits for its answer.
        if (
          !mine.unsent.sent &&
          (await settlePair(store, tx, mine, tx.peek(twinId)))
        ) {
          freed.push(id);
        }
      }
    });
  }
  return freed;
}
