import { v7 as newId } from 'uuid';
import { bangkokDay } from '../../../protocol/dates.js';
import { contentFields } from '../../../protocol/entities.js';
import { readWith } from '../../../protocol/problems.js';
import { readRecord } from '../../../protocol/recordRules.js';
import { RECORD_SCHEMAS } from '../../../protocol/recordSchemas.js';
import { reopening } from '../../../protocol/requestSchemas.js';
import {
  forcedFollowUp,
  withConsequences,
} from '../../../protocol/visitAnswers.js';
import { createdNow, differs, editedNow } from './edits.js';
import { findEntry, withUnsent } from './entries.js';
import { RecordError, requireValid } from './RecordError.js';
import { formView } from './views.js';

/** Baseline forms and visits. `type` is 'baselineForm' or 'visit'. */
export function formRecords(store) {
  const today = () => bangkokDay(store.now());

  function requireThat(ability, entry) {
    if (!formView(store, entry)[ability]) {
      throw new RecordError('form_locked');
    }
    return entry;
  }

  async function openEntry(tx, type, form) {
    const stored = await tx.get(type, form.id);
    if (stored) {
      return requireThat('canFillIn', stored);
    }
    const parent = await tx.require('participant', form.participantId);
    const blank = requireValid(
      readWith(RECORD_SCHEMAS[type], {
        ...form,
        participantId: parent.data.id,
        status: 'draft',
      }),
    );
    return { ...createdNow(store, type, blank), isBlank: true };
  }

  function answered({ type, data }, answers) {
    const own = Object.entries(answers).filter(([field]) =>
      contentFields(type).includes(field),
    );
    const next = { ...data, ...withConsequences(Object.fromEntries(own)) };
    return {
      ...next,
      ...(forcedFollowUp(next) && { followUp: forcedFollowUp(next) }),
    };
  }

  function write(tx, { isBlank, ...entry }, record) {
    if (
      record.examinerId &&
      (isBlank || record.examinerId !== entry.data.examinerId)
    ) {
      tx.facts.examiner = { day: today(), id: record.examinerId };
    }
    return formView(store, tx.put(editedNow(store, entry, record)));
  }

  const move = (type, id, ability, change) =>
    store.transact(async tx =>
      formView(
        store,
        tx.put(change(requireThat(ability, await tx.require(type, id)))),
      ),
    );

  return {
    async get(type, id) {
      const entry = await findEntry(store.db, type, id);
      return entry ? formView(store, entry) : null;
    },

    /** A form that is not stored until something in it is answered. */
    blank(type, participantId) {
      const { examiner } = store.facts;
      const data = RECORD_SCHEMAS[type].parse({
        id: newId(),
        participantId,
        status: 'draft',
        examDate: today(),
        examinerId: examiner?.day === today() ? examiner.id : null,
      });
      return { ...formView(store, { type, data }), isBlank: true };
    },

    /** Stores changed answers in `form`, which came from `blank` or `get`. */
    save: (type, form, answers) =>
      store.transact(async tx => {
        const entry = await openEntry(tx, type, form);
        const record = requireValid(
          readWith(RECORD_SCHEMAS[type], answered(entry, answers)),
        );
        const isChanged = contentFields(type).some(field =>
          differs(record[field], entry.data[field]),
        );
        return isChanged
          ? write(tx, entry, record)
          : { ...formView(store, entry), isBlank: entry.isBlank };
      }),

    /** Stores a blank form as it is, so that it can be come back to or hold images. */
    keep: (type, form) =>
      store.transact(async tx => {
        const entry = await openEntry(tx, type, form);
        return entry.isBlank
          ? write(tx, entry, entry.data)
          : formView(store, entry);
      }),

    complete: (type, form) =>
      store.transact(async tx => {
        const stored = await tx.get(type, form.id);
        if (stored?.data.status === 'complete') {
          return formView(store, stored);
        }
        const entry = await openEntry(tx, type, form);
        const finished = {
          ...entry.data,
          status: 'complete',
          completedAt: store.timestamp(),
        };
        return write(
          tx,
          entry,
          requireValid(readRecord(type, finished, store.now())),
        );
      }),

    /** Makes a complete form a draft again. */
    edit: (type, id) =>
      move(type, id, 'canEdit', entry =>
        editedNow(store, entry, {
          status: entry.unsent?.reopen ? 'reopened' : 'draft',
        }),
      ),

    reopen: (type, id, reason) =>
      move(type, id, 'canReopen', entry =>
        withUnsent(editedNow(store, entry, { status: 'reopened' }), {
          reopen: requireValid(readWith(reopening, { reason })),
        }),
      ),

    discardVisit: id =>
      move('visit', id, 'canFillIn', entry =>
        editedNow(store, entry, { deletedAt: store.timestamp() }),
      ),
  };
}
