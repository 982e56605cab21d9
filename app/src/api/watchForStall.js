// Bytes that the system has taken may still be crawling out, with no sign of progress.
const SEND_BUFFER_BYTES = 512 * 1024;
const SLOWEST_BYTES_PER_MS = 10;

/** Aborts a transfer only when it stands still, so a slow line is never cut off. */
export function watchForStall(controller, timeoutMs, bytes) {
  const drainMs = Math.min(bytes, SEND_BUFFER_BYTES) / SLOWEST_BYTES_PER_MS;
  const watch = { wasHeard: false, stalled: false };
  let timer;
  const wait = ms => {
    clearTimeout(timer);
    timer = setTimeout(() => {
      watch.stalled = true;
      controller.abort();
    }, ms);
  };
  const whileOpen = act => () => timer !== null && act();
  wait(timeoutMs + drainMs);

  return Object.assign(watch, {
    options: {
      timeout: 0,
      onUploadProgress: whileOpen(() => wait(timeoutMs + drainMs)),
      onDownloadProgress: whileOpen(() => {
        watch.wasHeard = true;
        wait(timeoutMs);
      }),
    },
    stop() {
      clearTimeout(timer);
      timer = null;
    },
  });
}
