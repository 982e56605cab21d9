import { userOfPortalToken } from '../accounts/portalSessions.js';

/** Only the demo and the tests, on loopback, have no https address. */
export function cookieSettings({ publicUrl }, purpose) {
  const secure = Boolean(publicUrl);
  return {
    name: `${secure ? '__Host-' : ''}cca-${purpose}`,
    options: { path: '/', httpOnly: true, sameSite: 'strict', secure },
  };
}

export const readCookie = (request, purpose) =>
  request.cookies?.[cookieSettings(request.server, purpose).name] ?? '';

export function writeCookie(reply, purpose, value, overrides) {
  const { name, options } = cookieSettings(reply.server, purpose);
  return reply.setCookie(name, value, { ...options, ...overrides });
}

export const sessionTokenOf = request => readCookie(request, 'session');

/** What a CSRF token is tied to. The library accepts no empty text. */
export const csrfOwnerOf = request => sessionTokenOf(request) || 'nobody';

export function userOfCookie(request) {
  const token = sessionTokenOf(request);
  const { database, now } = request.server;
  return (
    token && database.asAccounts(tx => userOfPortalToken(tx, token, now()))
  );
}
