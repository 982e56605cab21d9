import { Mutex } from 'async-mutex';
import { v7 as newId } from 'uuid';
import { sweepImageFiles } from '../database/images.js';
import { outboxCounts } from '../database/outbox.js';
import { downloadAll } from './download.js';
import { createLine } from './line.js';
import { finishLogEntry, recentLog, startLogEntry } from './log.js';
import { recoverFromRestore } from './recovery.js';
import { settleTwins } from './twins.js';
import { uploadAll } from './upload.js';

const wait = ms => new Promise(resolve => setTimeout(resolve, ms));

async function downloadAndSettle(run) {
  await downloadAll(run);
  await settleTwins(run.store);
}

async function syncOrRecover(run, work) {
  try {
    await work(run);
  } catch (error) {
    if (error.code !== 'cursor_unknown') {
      throw error;
    }
    await recoverFromRestore(run);
    await uploadAll(run);
    await downloadAndSettle(run);
  }
}

export function createSyncEngine(store, { api, files, sleep = wait }) {
  const oneAtATime = new Mutex();
  const line = createLine(sleep);
  let runningId = null;
  let sendingImageId = null;

  function newRun(onProgress = () => {}) {
    const tally = { received: 0, sent: 0, images: 0 };
    const turnedDown = new Set();
    line.beginSync();
    return {
      store,
      api,
      files,
      line,
      tally,
      turnedDown,
      report: onProgress,
      async reportUpload() {
        const { unsent } = await outboxCounts(store);
        const gone = tally.sent + tally.images;
        onProgress({
          stage: 'upload',
          done: gone + Math.min(turnedDown.size, unsent),
          total: gone + unsent,
        });
      },
      noteSendingImage(id) {
        sendingImageId = id;
        store.notify();
      },
    };
  }

  /** Never rejects for a fault of the line or the server: the log entry that it answers says so. */
  const sync =
    (direction, work) =>
    ({ onProgress } = {}) =>
      oneAtATime.runExclusive(async () => {
        line.requireOpen();
        const run = newRun(onProgress);
        // Set first, since screens read the log as soon as the entry is written.
        runningId = newId();
        const entry = await startLogEntry(store, runningId, direction);
        let error;
        try {
          await syncOrRecover(run, work);
          if (run.touchedImages) {
            await sweepImageFiles(store, files);
          }
        } catch (fault) {
          // Only a fault of our own code has no code.
          if (!fault.code) {
            throw fault;
          }
          // The server and the phone give a full disk the same code.
          error = fault.status === 507 ? 'server_full' : fault.code;
        } finally {
          runningId = null;
        }
        const counts = await outboxCounts(store);
        const isPartial =
          counts.conflicts > 0 || (direction === 'up' && counts.refusals > 0);
        const result = error ? 'failed' : isPartial ? 'partial' : 'ok';
        return finishLogEntry(store, entry, result, {
          ...run.tally,
          ...counts,
          error,
        });
      });

  return {
    /** `onProgress` gets {stage: 'download' | 'upload', done, total}. */
    download: sync('down', downloadAndSettle),
    upload: sync('up', uploadAll),
    status: async () => ({
      lastDownloadAt: store.facts.lastDownloadAt ?? null,
      ...(await outboxCounts(store)),
    }),
    log: () => recentLog(store, runningId),
    sendingImageId: () => sendingImageId,
    async stop() {
      line.stop();
      if (oneAtATime.isLocked()) {
        api.cancelAll();
      }
      await oneAtATime.waitForUnlock();
    },
  };
}
