const LONGEST_STOP_MS = 20_000;

export function readPort(env, fallback) {
  const port = env.PORT?.trim() || String(fallback);
  if (!/^\d{1,5}$/.test(port) || Number(port) > 65535) {
    throw new Error(`PORT must be a number from 0 to 65535, not "${port}".`);
  }
  return Number(port);
}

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
