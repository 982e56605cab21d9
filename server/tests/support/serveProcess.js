import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Agent, fetch } from 'undici';
import { connect } from '../../db/database.js';
import {
  addDemoAccounts,
  DEMO_PASSWORD,
  madeUpAccount,
} from '../../demo/accounts.js';
import { callerWith } from './caller.js';
import { startCommand } from './command.js';

export function makeCertificate(folder, name, subject = 'IP:127.0.0.1') {
  const TLS_CERT_FILE = join(folder, `${name}.crt`);
  const TLS_KEY_FILE = join(folder, `${name}.key`);
  const options =
    `req -x509 -nodes -days 2 -newkey ec -pkeyopt ec_paramgen_curve:P-256
    -subj /CN=test -addext subjectAltName=${subject}`.split(/\s+/);
  execFileSync(
    'openssl',
    [...options, '-out', TLS_CERT_FILE, '-keyout', TLS_KEY_FILE],
    { stdio: 'pipe' },
  );
  return { TLS_CERT_FILE, TLS_KEY_FILE };
}

/** Sound settings for `serve` on a database, with their files in a scratch folder. */
export function makeSettings(databaseUrl) {
  const folder = mkdtempSync(join(tmpdir(), 'cca-serve-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  mkdirSync(join(folder, 'data'));
  const env = {
    DATABASE_URL: databaseUrl,
    SECRET_KEY: randomBytes(32).toString('hex'),
    PUBLIC_URL: 'https://127.0.0.1',
    DATA_DIR: join(folder, 'data'),
    HOST: '127.0.0.1',
    PORT: '0',
    ...makeCertificate(folder, 'server'),
  };
  return { env, folder };
}

/** Adds a site and an approved officer, with DEMO_PASSWORD, once `serve` has migrated. */
export async function addSiteWithOfficer(ownerUrl, siteId) {
  const officer = madeUpAccount(
    `officer@${siteId}.example`,
    'Made Up',
    siteId,
    'officer',
  );
  const owner = connect({ connectionString: ownerUrl });
  await owner
    .insertInto('sites')
    .values({ id: siteId, name: siteId, province: 'ขอนแก่น' })
    .execute();
  await addDemoAccounts(owner, [officer]);
  await owner.destroy();
  return officer;
}

/** Fastify's `inject`, but over a real connection, so that `callerWith` works on a process. */
export function overTheWire(origin, dispatcher) {
  async function inject({ method, url, query = {}, payload, headers }) {
    const isJson =
      typeof payload === 'object' && !(payload instanceof FormData);
    const encoded = isJson ? Response.json(payload) : new Response(payload);
    const address = new URL(url, origin);
    for (const pair of Object.entries(query)) address.searchParams.set(...pair);
    const reply = await fetch(address, {
      method,
      dispatcher,
      redirect: 'manual',
      headers: { ...Object.fromEntries(encoded.headers), ...headers },
      body: payload && (await encoded.arrayBuffer()),
    });
    const rawPayload = Buffer.from(await reply.arrayBuffer());
    return {
      statusCode: reply.status,
      headers: {
        ...Object.fromEntries(reply.headers),
        'set-cookie': reply.headers.getSetCookie(),
      },
      rawPayload,
      body: rawPayload.toString(),
      json: () => JSON.parse(rawPayload),
    };
  }
  const nobody = callerWith({ inject });
  const withToken = user => ({
    ...user,
    ...callerWith({ inject }, user.token),
  });

  return {
    app: { inject },
    nobody,
    /** The same signed-in user, calling this server. */
    withToken,
    async as(account) {
      const payload = { email: account.email, password: DEMO_PASSWORD };
      const reply = await nobody.send('POST', '/auth/login', { payload });
      if (reply.statusCode !== 200) throw new Error(reply.body);
      return withToken({ ...account, token: reply.json().token });
    },
  };
}

/** A real `cca-capture serve` process that is listening. `ca` is the certificate to trust. */
export async function startServe(env, cli) {
  const command = startCommand(['serve'], env, cli);
  const [, url] = await command.printed(/listening at (https?:[^"]+)"/);
  const ca = env.TLS_CERT_FILE && readFileSync(env.TLS_CERT_FILE);
  const dispatcher = new Agent({ connect: { ca } });
  return { ...command, url, ca, ...overTheWire(url, dispatcher) };
}
