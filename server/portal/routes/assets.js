import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import { needs } from '../../http/gate.js';

export default async function assetRoutes(app) {
  await app.register(staticFiles, {
    root: fileURLToPath(new URL('../assets', import.meta.url)),
    serve: false,
    maxAge: '1h',
  });
  app.get('/assets/:name', needs('visit'), (request, reply) =>
    reply.sendFile(request.params.name),
  );
}
