import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { notFound, replyWithError } from './http/errors.js';
import { installGate, needs } from './http/gate.js';
import { validatorCompiler } from './http/validation.js';
import portal from './portal/index.js';
import authRoutes from './routes/auth.js';
import healthRoutes from './routes/health.js';
import imageRoutes from './routes/images.js';
import openapiRoutes from './routes/openapi.js';
import syncRoutes from './routes/sync.js';
import { pinSecretKey } from './secretKey.js';

const SMALL_BODY_BYTES = 16 * 1024;
const SLOWEST_REQUEST_MS = 15 * 60 * 1000;

// No page runs any script, or loads anything from another address.
const SECURITY_HEADERS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      styleSrc: ["'self'"],
      fontSrc: ["'self'"],
      imgSrc: ["'self'", 'data:'],
      formAction: ["'self'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
};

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
  // The ID of the demo's administrator, who needs no TOTP code. No setting leads here.
  codeWaivedFor,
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

  await app.register(helmet, SECURITY_HEADERS);
  await app.register(cookie);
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
  app.register(portal, { prefix: '/portal', codeWaivedFor });
  app.get('/', needs('visit'), (request, reply) => reply.redirect('/portal'));
  return app;
}
