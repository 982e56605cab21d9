import {
  ENTITIES,
  ENTITY_TYPES,
  parentIdOf,
} from '../../../protocol/entities.js';
import { clean, withUnsent } from '../database/entries.js';
import { answered, neverStored, unfrozen } from './answers.js';
import { freezeBatch, sendable } from './batches.js';
import { uploadImageFiles } from './imageUpload.js';
import { settleTwins } from './twins.js';

// Enough for a parent, its forms, their images and a completion to go one after another.
// An officer who keeps typing cannot keep an upload running.
const MOST_PASSES = 8;

/** An image that a restore lost goes back from a phone that has its file. */
async function answerLostImage({ files }, tx, entry) {
  const { data, unsent } = entry;
  const onlyListedHere = unsent.recovered && data.version === 1;
  if (!data.deletedAt && (await files.imageFileUri(data.id))) {
    tx.put(neverStored(unfrozen(entry)));
  } else if (data.deletedAt || onlyListedHere) {
    tx.remove(entry);
  } else {
    return false;
  }
  return true;
}

async function storeTwin(tx, type, serverCopy) {
  // Not `get`, which would follow an earlier merge of this very twin.
  const [twin] = await tx.load(type, [serverCopy.id]);
  tx.put(
    twin?.unsent ? withUnsent(twin, { serverCopy }) : clean(type, serverCopy),
  );
}

async function storeAnswer(run, tx, entry, result) {
  const { type, data } = entry;
  const isLostImage = type === 'image' && result.reason === 'missing_parent';
  if (isLostImage && (await answerLostImage(run, tx, entry))) {
    return;
  }
  const parent =
    result.reason === 'missing_parent' &&
    (await tx.get(ENTITIES[type].parentType, parentIdOf(type, data)));
  const next = tx.put(
    answered(entry, result, {
      parent: parent || undefined,
      secrets: run.store.secrets,
    }),
  );
  if (next.unsent?.problem?.twinId) {
    await storeTwin(tx, type, result.serverSnapshot);
  }
  if (next.unsent?.problem) {
    run.turnedDown.add(data.id);
  }
  if (!next.unsent) {
    run.tally.sent++;
  }
}

const storeAnswers = (run, changes, { results, head }) =>
  run.store.transact(async tx => {
    for (const type of ENTITY_TYPES) {
      await tx.load(
        type,
        changes
          .filter(change => change.entityType === type)
          .map(change => change.data.id),
      );
    }
    for (const [place, change] of changes.entries()) {
      const entry = tx.peek(change.data.id);
      if (entry?.unsent?.sent?.changeId === change.changeId) {
        await storeAnswer(run, tx, entry, results[place]);
      }
    }
    tx.facts.seen = head;
  });

/** One walk through the outbox. Answers whether anything was sent. */
async function uploadPass(run, options) {
  const { store, api, line } = run;
  const rows = (await sendable(store)).filter(
    row => !run.turnedDown.has(row.id),
  );
  let sentAny = false;

  for (let start = 0; start < rows.length;) {
    start += await line.persist(
      async size => {
        const changes = await freezeBatch(
          store,
          rows.slice(start, start + size),
          options,
        );
        if (changes.length > 0) {
          await storeAnswers(
            run,
            changes,
            await api.upload(changes, store.facts.seen),
          );
          sentAny = true;
        }
        return size;
      },
      { size: line.uploadSize },
    );
    await run.reportUpload();
  }
  for (const id of await settleTwins(store)) {
    run.turnedDown.delete(id);
    sentAny = true;
  }
  return sentAny;
}

async function uploadRecords(run, options) {
  for (
    let pass = 0;
    pass < MOST_PASSES && (await uploadPass(run, options));
    pass++
  ) {}
}

/** Records go before image files: on a short-lived line, the findings matter most. */
export async function uploadAll(run) {
  await uploadRecords(run, { imagesFirst: true });
  const fault = await uploadImageFiles(run);
  if (!fault?.isLineFault) {
    await uploadRecords(run, { imagesFirst: true });
    // An image that could not go does not keep its visit from being submitted.
    await uploadRecords(run, { imagesFirst: false });
  }
  if (fault) {
    throw fault;
  }
}
