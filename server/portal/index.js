import csrfProtection from '@fastify/csrf-protection';
import formBody from '@fastify/formbody';
import { notFound } from '../http/errors.js';
import { deriveKey } from '../secretKey.js';
import { cookieSettings, csrfOwnerOf, userOfCookie } from './cookies.js';
import { installPages, showError } from './pages.js';
import applicationRoutes from './routes/applications.js';
import assetRoutes from './routes/assets.js';
import documentRoutes from './routes/documents.js';
import linkRoutes from './routes/links.js';
import passwordRoutes from './routes/password.js';
import peopleRoutes from './routes/people.js';
import personRoutes from './routes/person.js';
import sessionRoutes from './routes/session.js';
import siteRoutes from './routes/sites.js';
import trailRoutes from './routes/trail.js';

/** The web portal. Only its cookie opens it, and that cookie opens nothing else. */
export default async function portal(app, { codeWaivedFor }) {
  app.decorate('identify', userOfCookie);
  app.setErrorHandler(showError);
  app.setNotFoundHandler(() => {
    throw notFound();
  });
  installPages(app);

  app.removeAllContentTypeParsers();
  await app.register(formBody);
  const { name, options } = cookieSettings(app, 'csrf');
  await app.register(csrfProtection, {
    cookieKey: name,
    cookieOpts: options,
    // A form with files has its token in the address, so it is checked before they are read.
    getToken: request => request.body._csrf ?? request.query._csrf,
    getUserInfo: csrfOwnerOf,
    csrfOpts: { hmacKey: deriveKey(app.secretKey, 'csrf') },
  });
  app.addHook('preValidation', (request, reply, next) => {
    if (request.method !== 'POST') return next();
    request.body ??= {};
    return app.csrfProtection(request, reply, next);
  });

  app.register(assetRoutes);
  app.register(sessionRoutes, { codeWaivedFor });
  app.register(applicationRoutes);
  app.register(passwordRoutes);
  app.register(linkRoutes);
  app.register(peopleRoutes);
  app.register(personRoutes);
  app.register(documentRoutes);
  app.register(siteRoutes);
  app.register(trailRoutes);
}
