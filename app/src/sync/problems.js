import { ENTITIES, parentIdOf } from '../../../protocol/entities.js';
import { isFinished } from '../../../protocol/formStatus.js';
import { findEntry } from '../database/entries.js';
import { listRejectedCopies } from '../database/rejectedCopies.js';
import { differingFields } from './compare.js';
import { haveSameNationalId } from './twins.js';
import { waysOut } from './waysOut.js';

/** The participant that a record is about, as {id, programId, firstName, lastName, birthDate}. */
export async function personOf(db, { type, data }) {
  if (type === 'participant') {
    const { id, programId, firstName, lastName, birthDate } = data;
    return { id, programId, firstName, lastName, birthDate };
  }
  const parent = await findEntry(
    db,
    ENTITIES[type].parentType,
    parentIdOf(type, data),
  );
  return parent ? personOf(db, parent) : null;
}

/** The server's side of a problem: its twin as this phone has it, or its own copy there. */
export async function otherCopyOf(db, { type, unsent }) {
  const { twinId } = unsent.problem;
  return (
    (twinId ? (await findEntry(db, type, twinId))?.data : unsent.serverCopy) ??
    null
  );
}

/** Conflicts, refusals and failed images, for the Sync screen. */
export function problemLists(store) {
  const { db } = store;
  const shown = (type, record) =>
    record && type === 'participant'
      ? { ...record, phone: store.secrets.openPhone(record.phoneEncrypted) }
      : record;

  async function describe(entry) {
    const { type, data, unsent } = entry;
    const other = await otherCopyOf(db, entry);
    const stageDiffers = other && isFinished(data) !== isFinished(other);
    return {
      id: data.id,
      type,
      ...unsent.problem,
      person: await personOf(db, entry),
      local: shown(type, data),
      server: shown(type, other),
      differences: other
        ? [
            ...differingFields(type, data, other, store.secrets),
            ...(stageDiffers ? ['status'] : []),
          ]
        : [],
      differentPeople: Boolean(
        type === 'participant' &&
        unsent.problem.twinId &&
        other &&
        !haveSameNationalId(data, other),
      ),
      waysOut: waysOut(entry, store.user),
    };
  }

  async function where(condition, params) {
    const rows = await db.query(
      `SELECT id, type FROM outbox WHERE outcome IS NOT NULL ${condition}`,
      params,
    );
    const entries = await Promise.all(
      rows.map(row => findEntry(db, row.type, row.id)),
    );
    return Promise.all(
      entries.filter(entry => entry?.unsent?.problem).map(describe),
    );
  }

  return {
    /** Participants first, since their forms wait for them. */
    list: (limit = 50) =>
      where("ORDER BY type <> 'participant', rowid LIMIT ?", [limit]),
    get: async id => (await where('AND id = ?', [id]))[0] ?? null,

    /** The IDs of doubled registrations with the same national ID, which can be settled together. */
    async samePeople() {
      const rows = await db.query(
        `SELECT outbox.id FROM outbox CROSS JOIN participants AS mine USING (id)
         CROSS JOIN participants AS twin ON twin.id = json_extract(unsent, '$.problem.twinId')
         WHERE reason = 'duplicate_program_id' AND mine.commit_name IS NULL
           AND mine.national_id_hash = twin.national_id_hash`,
      );
      return rows.map(row => row.id);
    },

    rejectedCopies: async (limit = 50) =>
      (await listRejectedCopies(store, limit)).map(copy => ({
        ...copy,
        data: shown(copy.type, copy.data),
      })),
  };
}
