import { openTotp } from '../../accounts/totp.js';
import { DEMO_PASSWORD } from '../../demo/accounts.js';

export const PDF = Buffer.from('%PDF-1.4\n%made up\n%%EOF\n');

/** The administrator's present code. Forgets the last one used, so a test need not wait. */
export async function freshCode(server, { id }) {
  await server.changeUser({ id }, { totpLastStep: null });
  const [user] = await server.rows('users', { id });
  return openTotp(server.app.secretKey, user).generate({
    timestamp: server.app.now().getTime(),
  });
}

/** Calls the portal from one address, and keeps cookies as a browser does. */
export function visitorOf(server, remoteAddress) {
  const cookies = {};
  async function send(method, url, { headers, ...options } = {}) {
    const cookie = Object.entries(cookies)
      .map(pair => pair.join('='))
      .join('; ');
    const reply = await server.app.inject({
      method,
      url,
      remoteAddress,
      headers: { cookie, ...headers },
      ...options,
    });
    for (const line of [reply.headers['set-cookie'] ?? []].flat()) {
      const [, name, value] = /^(.*?)=([^;]*)/.exec(line);
      cookies[name] = value;
    }
    return reply;
  }
  const get = url => send('GET', url);
  const token = async () =>
    /name="_csrf" value="(.+?)"/.exec((await get('/portal/sign-in')).body)[1];
  const post = async (url, fields) =>
    send('POST', url, {
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      payload: String(new URLSearchParams({ _csrf: await token(), ...fields })),
    });
  async function upload(url, fields, documents = [PDF]) {
    const payload = new FormData();
    for (const [name, value] of Object.entries(fields))
      payload.append(name, value);
    for (const bytes of documents)
      payload.append('documents', new Blob([bytes]), bytes.name ?? 'card.pdf');
    return send('POST', `${url}?_csrf=${await token()}`, { payload });
  }
  return { send, get, post, upload, token };
}

export async function signedInVisitor(server, account, fields) {
  const visitor = visitorOf(server);
  await visitor.post('/portal/sign-in', {
    email: account.email,
    password: DEMO_PASSWORD,
    code:
      account.role === 'administrator' ? await freshCode(server, account) : '',
    ...fields,
  });
  return visitor;
}

export const NEW_PASSWORD = {
  password: 'another long one',
  passwordAgain: 'another long one',
};

export const linkIn = text => /\/portal\/links\/[\w-]+/.exec(text)[0];

/** The actions that a page of the trail lists, newest first. */
export const actionsIn = ({ body }) =>
  [...body.matchAll(/data-action="(\w+)"/g)].map(([, action]) => action);

/** Sends a decision on the person as they now are, unless `fields` has a revision. */
export const deciderFor =
  (server, admin) =>
  async ({ email }, name, fields) => {
    const [{ id, revision }] = await server.rows('users', { email });
    return admin.post(`/portal/people/${id}/${name}`, { revision, ...fields });
  };

export const applicationOf = (email, overrides) => ({
  email,
  displayName: 'Made Up Applicant',
  profession: 'nurse',
  licenceNumber: 'N-1',
  siteId: 'site-a',
  password: DEMO_PASSWORD,
  passwordAgain: DEMO_PASSWORD,
  ...overrides,
});
