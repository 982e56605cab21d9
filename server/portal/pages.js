import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { may } from '../../protocol/access.js';
import { formatInstant } from '../../protocol/dates.js';
import { LIMITS } from '../../protocol/limits.js';
import { refusalFor, setRefusalStatus } from '../http/errors.js';
import {
  csrfOwnerOf,
  readCookie,
  sessionTokenOf,
  writeCookie,
} from './cookies.js';
import { PORTAL_LIMITS } from './forms.js';
import { siteLabel } from './queries/sites.js';
import { LANGUAGES, wordsIn } from './texts/index.js';

const YEAR_SECONDS = 365 * 24 * 60 * 60;

const templates = new Eta({
  views: fileURLToPath(new URL('./views', import.meta.url)),
  cache: true,
  useWith: true,
});

function languageOf(request, reply) {
  const { lang } = request.query;
  if (!LANGUAGES.includes(lang)) {
    const kept = readCookie(request, 'language');
    return LANGUAGES.includes(kept) ? kept : LANGUAGES[0];
  }
  writeCookie(reply, 'language', lang, {
    maxAge: YEAR_SECONDS,
    sameSite: 'lax',
  });
  return lang;
}

/** This page's query with some values changed, as a link. Blank values are left out. */
const queryWith = (query, changes) =>
  `?${new URLSearchParams(
    Object.entries({
      ...query,
      done: '',
      _csrf: '',
      lang: '',
      ...changes,
    }).filter(([, value]) => value),
  )}`;

function page(name, data) {
  const { request } = this;
  const language = languageOf(request, this);
  const html = templates.render(name, {
    ...wordsIn(language),
    language,
    limits: { ...LIMITS, ...PORTAL_LIMITS },
    user: request.user,
    may: action => may(request.user, action),
    csrf: this.generateCsrf({ userInfo: csrfOwnerOf(request) }),
    when: instant => formatInstant(instant, language),
    siteLabel,
    queryWith: changes => queryWith(request.query, changes),
    done: request.query.done,
    isLater: Boolean(request.query.after),
    route: request.routeOptions.url,
    values: {},
    problems: {},
    ...data,
  });
  return this.type('text/html; charset=utf-8').send(html);
}

/** Shows a form again with its problems. */
function refuseForm(name, data) {
  return this.code(400).page(name, data);
}

/** Moves on after a form, with a line there that says what was done. */
function finish(path, done) {
  return this.redirect(done ? `${path}?done=${done}` : path, 303);
}

export function installPages(app) {
  for (const method of [page, refuseForm, finish]) {
    app.decorateReply(method.name, method);
  }
}

/** Never built from the Host header, which the caller chooses. */
export const addressOf = (app, path) =>
  `${app.publicUrl ?? app.listeningOrigin}${path}`;

export const waitOf = ({ retryAfter }) => ({
  minutes: Math.ceil(retryAfter / 60),
});

export function showError(error, request, reply) {
  const refusal = refusalFor(error, request.log);
  if (refusal.code === 'not_signed_in') {
    return reply.finish(
      '/portal/sign-in',
      sessionTokenOf(request) && 'session_ended',
    );
  }
  const code = error.code?.startsWith?.('FST_CSRF')
    ? 'form_expired'
    : refusal.code;
  return setRefusalStatus(reply, refusal).page('error', {
    code,
    wait: waitOf(refusal),
    here: request.method === 'GET' ? '' : '/portal/sign-in',
  });
}
