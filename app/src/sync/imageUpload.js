import { ApiError } from '../api/ApiError.js';
import { frozen } from '../database/edits.js';
import { withUnsent } from '../database/entries.js';
import { sendable } from '../database/outbox.js';
import { delivered, objected, unfrozen } from './answers.js';
import { needsFileUpload } from './batches.js';
import { saysTheSame } from './compare.js';

// These say nothing about the image, and end the whole upload.
const NOT_THE_IMAGES_FAULT = [
  'not_signed_in',
  'forbidden',
  'cursor_unknown',
  'cancelled',
];

const freezeImage = (store, id) =>
  store.transact(async tx => {
    const entry = await tx.get('image', id);
    if (!entry || !needsFileUpload(entry)) {
      return null;
    }
    const visit = await tx.get('visit', entry.data.visitId);
    return visit?.data.version > 0
      ? (entry.unsent.sent ?? tx.put(frozen(entry)).unsent.sent)
      : null;
  });

async function sendWithRetries(
  { store, api, files, line },
  { data, editedBy },
) {
  const { id, visitId, caption, region, takenAt, sizeBytes } = data;
  if (!(await files.imageFileUri(id))) {
    throw new ApiError('file_missing');
  }
  const fields = {
    id,
    visitId,
    caption,
    region,
    takenAt,
    editedBy,
    seen: store.facts.seen,
  };
  return line.persist(
    async () =>
      api.uploadImage(fields, await files.imageUploadPart(id), sizeBytes),
    { patient: true },
  );
}

/** The server may have had the image already, and a colleague may have changed it since. */
function afterArrival(entry, image, secrets) {
  const { data, unsent } = entry;
  const arrived = { ...entry, data: { ...data, remoteKey: image.remoteKey } };
  // An image with a key was on the server before a restore, and may have been edited since.
  const hasOwnSay = unsent.editedSinceSent || data.remoteKey;
  if (!hasOwnSay || saysTheSame('image', unsent.sent, image, secrets)) {
    return delivered(arrived, image);
  }
  const onServer = {
    ...arrived,
    data: { ...arrived.data, version: 1, commit: image.commit },
  };
  return objected(withUnsent(onServer, { serverCopy: image }), {
    outcome: 'conflict',
    reason: 'stale_version',
  });
}

function storeFailure(tx, entry, error) {
  const problem = {
    outcome: 'refused',
    reason: error.code,
    fields: error.fields,
  };
  if (error.mayPass) {
    // It may have arrived all the same, so it stays frozen.
    tx.put(withUnsent(entry, { problem: { ...problem, outcome: 'failed' } }));
  } else if (entry.data.deletedAt) {
    tx.remove(entry);
  } else {
    tx.put(objected(unfrozen(entry), problem));
  }
}

async function uploadImageFile(run, change) {
  const { store } = run;
  const withEntry = work =>
    store.transact(async tx =>
      work(tx, await tx.require('image', change.data.id)),
    );
  try {
    const { image, head } = await sendWithRetries(run, change);
    await withEntry((tx, entry) => {
      tx.put(afterArrival(entry, image, store.secrets));
      tx.facts.seen = head;
    });
    run.tally.images++;
    return null;
  } catch (error) {
    if (
      !(error instanceof ApiError) ||
      NOT_THE_IMAGES_FAULT.includes(error.code)
    ) {
      throw error;
    }
    await withEntry((tx, entry) => storeFailure(tx, entry, error));
    run.turnedDown.add(change.data.id);
    return error.mayPass ? error : null;
  }
}

/** Sends new images one at a time. Answers the last fault of the line or the server, if any. */
export async function uploadImageFiles(run) {
  let fault = null;
  for (const { id } of (await sendable(run.store)).filter(
    row => row.type === 'image',
  )) {
    run.touchedImages = true;
    const change = await freezeImage(run.store, id);
    if (change) {
      run.noteSendingImage(id);
      fault =
        (await uploadImageFile(run, change).finally(() =>
          run.noteSendingImage(null),
        )) ?? fault;
      await run.reportUpload();
    }
    // The rest would only fail the same way, each after its own wait.
    if (fault?.isLineFault || fault?.code === 'storage_full') {
      break;
    }
  }
  return fault;
}
