export function readPort(env, fallback) {
  const port = env.PORT?.trim() || String(fallback);
  if (!/^\d{1,5}$/.test(port) || Number(port) > 65535) {
    throw new Error(`PORT must be a number from 0 to 65535, not "${port}".`);
  }
  return Number(port);
}

/** Lets requests under way finish before the process ends. */
export function stopOnSignal(stop) {
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= stop().then(() => process.exit(0))));
  }
}
