import { sendable } from '../database/outbox.js';
import { freezeBatch } from './batches.js';
import { uploadImageFiles } from './imageUpload.js';
import { storeAnswers } from './storeAnswers.js';
import { settleTwins } from './twins.js';

// Enough for a parent, its forms, their images and a completion to go one after another.
// An officer who keeps typing cannot keep an upload running.
const MOST_PASSES = 8;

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
