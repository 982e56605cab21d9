import { may } from '../../../protocol/access.js';
import { ENTITIES, parentIdOf } from '../../../protocol/entities.js';
import { isFinished } from '../../../protocol/formStatus.js';
import { findEntry } from '../database/entries.js';
import { listRejectedCopies } from '../database/rejectedCopies.js';
import { differingFields } from './compare.js';
import { haveSameNationalId } from './twins.js';

const STAFF_FIELDS = ['editedBy', 'registeredBy'];
// Sending the same file again cannot mend these.
const FILE_FAULTS = ['file_missing', 'image_too_large', 'not_a_jpeg'];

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

/**
 * What the officer can do about it. 'keep_local', 'keep_server', 'reopen', 'send_as_me' and
 * 'drop' go to `settle`. 'new_id' and 'correct' open the form; 'retry' is another upload;
 * 'wait_for_supervisor' is advice.
 */
export function waysOut({ type, data, unsent }, user) {
  const { outcome, reason, fields = {} } = unsent.problem;
  const takeServers = unsent.serverCopy ? ['keep_server'] : [];
  if (reason === 'duplicate_program_id') {
    // Two participants that are both on the server cannot be merged.
    return data.version === 0
      ? ['keep_local', 'keep_server', 'new_id']
      : ['new_id'];
  }
  if (outcome === 'conflict') {
    return ['keep_local', 'keep_server'];
  }
  if (reason === 'form_locked') {
    const canReopen = type !== 'image' && may(user, 'reopenForm');
    return [canReopen ? 'reopen' : 'wait_for_supervisor', ...takeServers];
  }
  if (reason === 'program_id_taken') {
    return ['new_id', ...takeServers];
  }
  const asMe = STAFF_FIELDS.some(field => field in fields)
    ? ['send_as_me']
    : [];
  if (type === 'image') {
    const retry = FILE_FAULTS.includes(reason) ? [] : ['retry'];
    return [...asMe, ...retry, ...(unsent.serverCopy ? takeServers : ['drop'])];
  }
  const canDrop = !unsent.serverCopy && reason !== 'invalid';
  return [
    ...asMe,
    reason === 'invalid' ? 'correct' : 'retry',
    ...takeServers,
    ...(canDrop ? ['drop'] : []),
  ];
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
