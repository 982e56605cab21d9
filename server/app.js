import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { notFound, replyWithError } from './http/errors.js';
import { installGate } from './http/gate.js';
import { validatorCompiler } from './http/validation.js';
import authRoutes from './routes/auth.js';
import healthRoutes from './routes/health.js';
import imageRoutes from './routes/images.js';
import openapiRoutes from './routes/openapi.js';
import syncRoutes from './routes/sync.js';
import { pinSecretKey } from './secretKey.js';

const SMALL_BODY_BYTES = 16 * 1024;
const SLOWEST_REQUEST_MS = 15 * 60 * 1000;

// The route's pattern, never the address: a query or a link can hold a name or a token.
const logRequest = request => ({
  method: request.method,
  route: request.routeOptions?.url,
});

/** The API and the portal. The caller listens, and closes the database afterwards. */
export async function buildServer({
  database,
  files,
  secretKey,
  publicUrl,
  now = () => new Date(),
  logStream,
  firstCheck,
  fastifyOptions,
}) {
  await pinSecretKey(database, secretKey);

  const app = Fastify({
    bodyLimit: SMALL_BODY_BYTES,
    requestTimeout: SLOWEST_REQUEST_MS,
    exposeHeadRoutes: false,
    frameworkErrors: replyWithError,
    logger: logStream && {
      stream: logStream,
      serializers: { req: logRequest },
    },
    ...fastifyOptions,
  });
  for (const [name, value] of Object.entries({
    database,
    files,
    secretKey,
    publicUrl,
    now,
  })) {
    app.decorate(name, value);
  }
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw notFound();
  });

  await app.register(helmet);
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  if (firstCheck) app.addHook('onRequest', firstCheck);
  installGate(app);

  app.register(healthRoutes);
  app.register(authRoutes);
  app.register(syncRoutes);
  app.register(imageRoutes);
  app.register(openapiRoutes);
  return app;
}
