import {
  ENTITIES,
  ENTITY_TYPES,
  parentIdOf,
} from '../../../protocol/entities.js';
import { isFinished } from '../../../protocol/formStatus.js';
import { frozen } from '../database/edits.js';

/** An image that the server lacks goes as a file, not as a change. */
export const needsFileUpload = ({ type, data }) =>
  type === 'image' && data.version === 0;

/** The visits with an image edit or deletion that must arrive before their completion. */
async function visitsWithImageEdits(store) {
  const rows = await store.db.query(
    `SELECT parent_id FROM outbox CROSS JOIN images USING (id)
     WHERE type = 'image' AND outcome IS NULL AND (commit_name IS NOT NULL
       OR json_extract(unsent, '$.sent') IS NOT NULL AND json_extract(unsent, '$.editedSinceSent'))`,
  );
  return new Set(rows.map(row => row.parent_id));
}

function parentIsReady({ type }, parent) {
  const opensImages = type === 'image' && parent?.unsent?.reopen;
  return parent?.data.version !== 0 && !opensImages;
}

async function loadWithParents(tx, rows) {
  for (const type of [...ENTITY_TYPES].reverse()) {
    const entries = await tx.load(
      type,
      rows.filter(row => row.type === type).map(row => row.id),
    );
    const { parentType } = ENTITIES[type];
    if (parentType) {
      await tx.load(
        parentType,
        entries.map(({ data }) => parentIdOf(type, data)),
      );
    }
  }
  return rows.map(row => tx.peek(row.id)).filter(entry => entry?.unsent);
}

/** Freezes on disk those of `rows` that can go now, and answers their changes. */
export const freezeBatch = (store, rows, { imagesFirst }) =>
  store.transact(async tx => {
    const waiting = imagesFirst ? await visitsWithImageEdits(store) : new Set();
    const batch = new Map();

    for (const entry of await loadWithParents(tx, rows)) {
      const { type, data, unsent } = entry;
      const parentId = parentIdOf(type, data);
      const isReady =
        batch.has(parentId) || parentIsReady(entry, tx.peek(parentId));
      if (needsFileUpload(entry) || unsent.problem?.outcome === 'conflict') {
        continue;
      }
      if (unsent.sent) {
        batch.set(data.id, unsent.sent);
        continue;
      }
      const asDraft = waiting.has(data.id) && isFinished(data);
      const imagesCanGoAlready = asDraft && data.version > 0 && !unsent.reopen;
      if (isReady && !imagesCanGoAlready) {
        batch.set(data.id, tx.put(frozen(entry, { asDraft })).unsent.sent);
      }
    }
    return [...batch.values()];
  });
