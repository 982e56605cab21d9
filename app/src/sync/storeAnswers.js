import {
  ENTITIES,
  ENTITY_TYPES,
  parentIdOf,
} from '../../../protocol/entities.js';
import { clean, withUnsent } from '../database/entries.js';
import { answered, neverStored, unfrozen } from './answers.js';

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

/** Stores the reply to one upload, in one transaction. */
export const storeAnswers = (run, changes, { results, head }) =>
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
