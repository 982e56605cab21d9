import { LIMITS } from '../../../protocol/limits.js';
import { ApiError } from '../api/ApiError.js';

export const BACKOFF_MS = [1000, 2000, 4000];
const SMALLEST_BATCH = 20;

/** Shrinks when the line drops, so that something gets through between drops. */
function batchSize(most) {
  let size = most;
  return {
    get: () => size,
    shrink: () => (size = Math.max(SMALLEST_BATCH, Math.floor(size / 4))),
    grow: () => (size = Math.min(most, Math.ceil(size * 1.5))),
  };
}

/** What the phone has learnt of its line. The batch sizes outlast one sync. */
export function createLine(sleep) {
  let wasHeard = false;
  let isStopped = false;

  function requireOpen() {
    if (isStopped) {
      throw new ApiError('cancelled');
    }
  }

  return {
    pageSize: batchSize(LIMITS.downloadRecords),
    uploadSize: batchSize(LIMITS.uploadRecords),
    sleep,
    requireOpen,
    beginSync: () => (wasHeard = false),
    stop: () => (isStopped = true),

    /** Tries again after a drop, but not when the server has never answered in this sync. */
    async persist(call, size) {
      for (let failures = 0; ; failures++) {
        requireOpen();
        try {
          const reply = await call(size?.get());
          wasHeard = true;
          size?.grow();
          return reply;
        } catch (error) {
          if (!error.isLineFault) {
            throw error;
          }
          wasHeard ||= error.wasHeard;
          size?.shrink();
          if (!wasHeard || failures === BACKOFF_MS.length) {
            throw error;
          }
          await sleep(BACKOFF_MS[failures]);
        }
      }
    },
  };
}
