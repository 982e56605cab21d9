import { contentFields } from '../../../protocol/entities.js';
import { isFinished } from '../../../protocol/formStatus.js';
import { readWith } from '../../../protocol/problems.js';
import { reopening } from '../../../protocol/requestSchemas.js';
import { authorNow, edited, editedNow } from '../database/edits.js';
import { basedOn, clean, withUnsent } from '../database/entries.js';
import { RecordError, requireValid } from '../database/RecordError.js';
import { keepRejectedCopy } from '../database/rejectedCopies.js';
import { otherCopyOf, personOf } from './problems.js';
import { haveSameNationalId, mergeInto, settleTwins } from './twins.js';
import { waysOut } from './waysOut.js';

/** Our answers under the twin's identity. */
function answersFor({ type, data }) {
  const fields = [
    ...contentFields(type),
    ...(type === 'participant' ? ['nationalIdLast4Hash'] : ['completedAt']),
  ];
  const answers = Object.fromEntries(fields.map(field => [field, data[field]]));
  return type === 'participant'
    ? answers
    : { ...answers, status: isFinished(data) ? 'complete' : 'draft' };
}

/** Carries out an officer's choice on conflicts and refusals. The copy that loses is kept. */
export function problemChoices(store) {
  const reject = async (tx, entry, side, data) =>
    keepRejectedCopy(store, tx, {
      type: entry.type,
      side,
      data,
      person: await personOf(store.db, entry),
    });

  async function keepOneTwin(tx, mine, keepLocal, { samePerson }) {
    const twin = await tx.require(mine.type, mine.unsent.problem.twinId);
    if (!haveSameNationalId(mine.data, twin.data) && !samePerson) {
      throw new RecordError('different_people');
    }
    await reject(
      tx,
      mine,
      ...(keepLocal ? ['server', twin.data] : ['local', mine.data]),
    );
    if (keepLocal) {
      const author = mine.unsent.editedBy ? mine.unsent : authorNow(store);
      tx.put(edited(twin, { ...twin.data, ...answersFor(mine) }, author));
    }
    await mergeInto(store, tx, mine, twin);
  }

  async function sendOverServers(tx, entry, unsent) {
    const { serverCopy } = entry.unsent;
    await reject(tx, entry, 'server', serverCopy);
    tx.put(
      withUnsent(
        { ...entry, data: basedOn(entry.data, serverCopy) },
        { problem: null, ...unsent },
      ),
    );
  }

  const CHOICES = {
    keep_local: (tx, entry, options) =>
      entry.unsent.problem.twinId
        ? keepOneTwin(tx, entry, true, options)
        : sendOverServers(tx, entry),

    async keep_server(tx, entry, options) {
      if (entry.unsent.problem.twinId) {
        return keepOneTwin(tx, entry, false, options);
      }
      await reject(tx, entry, 'local', entry.data);
      tx.put(clean(entry.type, entry.unsent.serverCopy));
    },

    reopen(tx, entry, { reason }) {
      const reopen = requireValid(readWith(reopening, { reason }));
      return sendOverServers(tx, entry, { reopen });
    },

    // For work by an account that a restored server no longer knows.
    send_as_me(tx, entry) {
      const registrar = entry.unsent.problem.fields.registeredBy && {
        registeredBy: store.user.id,
      };
      tx.put(editedNow(store, entry, registrar));
    },

    async drop(tx, entry) {
      await reject(tx, entry, 'local', entry.data);
      tx.remove(entry);
    },
  };

  /**
   * Settles one problem or many, all or none. `options` are `samePerson`, which must be true to
   * merge two national IDs; `reason`, for 'reopen'; and `shownCommit`, the commit of the
   * server's copy that the officer was looking at.
   */
  return async function settle(ids, choice, options = {}) {
    await store.transact(async tx => {
      for (const id of [ids].flat()) {
        const [row] = await store.db.query(
          'SELECT type FROM outbox WHERE id = ?',
          [id],
        );
        const entry = row && (await tx.get(row.type, id));
        if (
          !entry?.unsent?.problem ||
          !waysOut(entry, store.user).includes(choice)
        ) {
          throw new RecordError('already_settled');
        }
        if (
          options.shownCommit &&
          options.shownCommit !== (await otherCopyOf(store.db, entry))?.commit
        ) {
          throw new RecordError('changed_meanwhile');
        }
        if (entry.unsent.sent && entry.unsent.problem.outcome !== 'failed') {
          throw new RecordError('being_sent');
        }
        await CHOICES[choice](tx, entry, options);
      }
    });
    await settleTwins(store);
  };
}
