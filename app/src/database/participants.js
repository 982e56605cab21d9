import { hasValidCheckDigit } from '../../../protocol/identifiers.js';
import { hasProblems } from '../../../protocol/problems.js';
import { createdNow, differs, editedNow } from './edits.js';
import { selectEntries, withUnsent } from './entries.js';
import { readTyped, TYPED_FIELDS } from './participantInput.js';
import { RecordError } from './RecordError.js';
import { participantView } from './views.js';

/** Registers and edits participants from what an officer typed. */
export function participantWrites(store) {
  const { db } = store;

  async function another(id, condition, params) {
    const found = await selectEntries(db, 'participant', condition, params);
    const entry = found.find(({ data }) => data.id !== id);
    return entry && participantView(store, entry);
  }

  /** The digits of a national ID end here: only their hashes go on. */
  async function hashesOf(nationalId, id, confirmed) {
    if (!hasValidCheckDigit(nationalId) && !confirmed.includes('check_digit')) {
      throw new RecordError('check_digit');
    }
    const hashes = store.secrets.hashNationalId(nationalId);
    const participant = await another(
      id,
      'last_four_hash = ? AND national_id_hash = ?',
      [hashes.nationalIdLast4Hash, hashes.nationalIdHash],
    );
    if (participant && !confirmed.includes('national_id_known')) {
      throw new RecordError('national_id_known', { participant });
    }
    return hashes;
  }

  /** The stored fields that the typed ones would change. */
  async function changesFrom(typed, fields, current, confirmed = []) {
    const { id, registeredAt } = current;
    const { values, problems } = readTyped(typed, fields, {
      registeredAt,
      now: store.now(),
    });
    const { nationalId, phone, ...plain } = values;

    const hasNewId = plain.programId && plain.programId !== current.programId;
    const holder =
      hasNewId && (await another(id, 'program_id = ?', [plain.programId]));
    if (holder) {
      problems.programId = 'program_id_in_use';
    }
    if (hasProblems(problems)) {
      throw new RecordError('invalid', {
        problems,
        participant: holder || undefined,
      });
    }

    const changes = {
      ...plain,
      ...(nationalId && (await hashesOf(nationalId, id, confirmed))),
    };
    if (
      phone !== undefined &&
      phone !== store.secrets.openPhone(current.phoneEncrypted)
    ) {
      changes.phoneEncrypted = store.secrets.sealPhone(phone);
    }
    return Object.fromEntries(
      Object.entries(changes).filter(([field, value]) =>
        differs(value, current[field]),
      ),
    );
  }

  async function change(tx, entry, typed, fields, confirmed) {
    const changes = await changesFrom(typed, fields, entry.data, confirmed);
    if (Object.keys(changes).length === 0) {
      return entry;
    }
    const next = editedNow(store, entry, changes);
    const leavesTwin = changes.programId && next.unsent.problem?.twinId;
    return tx.put(leavesTwin ? withUnsent(next, { problem: null }) : next);
  }

  return {
    /**
     * The form makes `id` once, so saving it three times gives one record. `confirmed` lists
     * the doubts that the officer has waved through: 'check_digit', 'national_id_known'.
     */
    register: (id, typed, { confirmed } = {}) =>
      store.transact(async tx => {
        const saved = await tx.get('participant', id);
        if (saved) {
          return participantView(
            store,
            await change(tx, saved, typed, TYPED_FIELDS, confirmed),
          );
        }
        const blank = {
          id,
          phoneEncrypted: null,
          registeredAt: store.timestamp(),
          registeredBy: store.user.id,
        };
        const changes = await changesFrom(
          typed,
          TYPED_FIELDS,
          blank,
          confirmed,
        );
        return participantView(
          store,
          tx.put(createdNow(store, 'participant', { ...blank, ...changes })),
        );
      }),

    /** Takes only the fields that were changed, so it never undoes a download made meanwhile. */
    update: (id, typed, { confirmed } = {}) =>
      store.transact(async tx => {
        const fields = TYPED_FIELDS.filter(field => field in typed);
        const entry = await tx.require('participant', id);
        return participantView(
          store,
          await change(tx, entry, typed, fields, confirmed),
        );
      }),
  };
}
