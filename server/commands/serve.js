import { buildServer } from '../app.js';
import { fileStore } from '../fileStore.js';
import { Refusal } from '../http/errors.js';
import { openPostgres } from './postgres.js';
import { readServeSettings } from './serveSettings.js';
import { stopOnSignal } from './stopOnSignal.js';

const IDLE_SWEEP_MS = 100;

// Fastify believes X-Forwarded-Proto only from the proxies that it was told to trust.
async function requireHttps(request) {
  if (request.protocol !== 'https' && request.routeOptions.url !== '/health') {
    throw new Refusal(
      403,
      'https_required',
      'Use the https address. A proxy must be listed in TRUST_PROXY and send X-Forwarded-Proto.',
    );
  }
}

export async function run(args, env) {
  const settings = readServeSettings(env);
  const { secretKey, publicUrl, dataDir, https, proxies, host, port } =
    settings;

  const database = await openPostgres(settings);
  const app = await buildServer({
    database,
    files: fileStore(dataDir),
    secretKey,
    publicUrl,
    logStream: process.stdout,
    firstCheck: requireHttps,
    fastifyOptions: {
      https,
      trustProxy: proxies ?? false,
      return503OnClosing: false,
    },
  });

  stopOnSignal(async () => {
    app.log.info('stopping');
    // A phone keeps its connection open after its last reply.
    setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS);
    await app.close();
    await database.close();
  });
  await app.listen({ host, port });
}
