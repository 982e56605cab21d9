import { ACCESS, may } from '../../protocol/access.js';
import { userOfToken } from '../accounts/phoneSessions.js';
import { forbidden, notSignedIn } from './errors.js';

/** Route options that name an action of the access table. */
export const needs = access => ({ config: { access } });

function bearerOf(request) {
  const token = /^Bearer (\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  const { database, now } = request.server;
  return token && database.asAccounts(tx => userOfToken(tx, token, now()));
}

/**
 * Every route names an action of the access table in `config.access`. The caller is
 * checked against it before the body is read. A scope may decorate its own `identify`.
 */
export function installGate(app) {
  app.decorate('routeTable', []);
  app.decorate('identify', bearerOf);
  app.decorateRequest('user', null);

  app.addHook('onRoute', ({ method, url, config, schema }) => {
    if (!Object.hasOwn(ACCESS, config?.access)) {
      throw new Error(`${method} ${url} declares no access rule.`);
    }
    for (const one of [method].flat()) {
      app.routeTable.push({ method: one, url, access: config.access, schema });
    }
  });

  app.addHook('onRequest', async request => {
    if (request.is404) return;
    const { access } = request.routeOptions.config;
    if (may(null, access)) return;
    request.user = await request.server.identify(request);
    if (!request.user) throw notSignedIn();
    if (!may(request.user, access)) throw forbidden();
  });
}
