const LONGEST_STOP_MS = 20_000;

/** Lets requests under way finish. One that is cut off is rolled back, and its phone repeats it. */
export function stopOnSignal(stop) {
  let stopping;
  async function end() {
    setTimeout(() => {
      console.error('cca-capture: Stopped with connections still open.');
      process.exit(0);
    }, LONGEST_STOP_MS);
    await stop();
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= end()));
  }
}
