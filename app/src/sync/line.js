import { LIMITS } from '../../../protocol/limits.js';
import { ApiError } from '../api/ApiError.js';

const BACKOFF_MS = [1000, 2000, 4000];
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

  // An officer with no signal must hear so soon. One more try is enough to pass a server
  // that has just gone down, or a connection that went stale in a pocket.
  function retriesAfter(error, patient) {
    if (wasHeard || patient) {
      return BACKOFF_MS.length;
    }
    return error.code === 'timeout' ? 0 : 1;
  }

  return {
    pageSize: batchSize(LIMITS.downloadRecords),
    uploadSize: batchSize(LIMITS.uploadRecords),
    sleep,
    requireOpen,
    beginSync: () => (wasHeard = false),
    stop: () => (isStopped = true),

    /**
     * Calls again after a fault that may pass. `size` is one of the batch sizes. A `patient`
     * call gets every retry even when the server has not answered in this sync.
     */
    async persist(call, { size, patient } = {}) {
      for (let failures = 0; ; failures++) {
        requireOpen();
        try {
          const reply = await call(size?.get());
          wasHeard = true;
          size?.grow();
          return reply;
        } catch (error) {
          if (error.isLineFault) {
            wasHeard ||= error.wasHeard;
            size?.shrink();
          }
          if (!error.mayPass || failures >= retriesAfter(error, patient)) {
            throw error;
          }
          await sleep(BACKOFF_MS[failures]);
        }
      }
    },
  };
}
