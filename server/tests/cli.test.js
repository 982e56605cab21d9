import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { test } from 'node:test';
import { readServeSettings } from '../commands/serveSettings.js';
import { DEMO_SECRET_KEY } from '../demo/accounts.js';
import { runCommand } from './support/command.js';
import { makeCertificate, makeSettings } from './support/serveProcess.js';

// No test here gets as far as connecting.
const { env, folder } = makeSettings('postgres://cca@127.0.0.1/unused');
const other = makeCertificate(folder, 'other', 'DNS:other.example');
const NO_CERTIFICATE = { TLS_CERT_FILE: '', TLS_KEY_FILE: '' };
const read = settings => readServeSettings({ ...env, ...settings });

test('help lists the commands, and a wrong command or argument is a usage error', async () => {
  for (const [args, expected] of [
    [['--help'], 0],
    [['serve', '--help'], 0],
    [[], 2],
    [['settings'], 2],
    [['serve', '--port', '80'], 2],
  ]) {
    const { status, output } = await runCommand(args, {});
    assert.match(output, /^Usage:[^]*demo[^]*serve[^]*admin add[^]*restored/);
    assert.equal(status, expected);
  }
});

test('serve names every faulty setting at once, and repeats no secret', async () => {
  const { status, output } = await runCommand(['serve'], {
    DATABASE_URL: 'mysql://cca:hush-one@127.0.0.1/cca',
    SECRET_KEY: 'hush-two',
    PUBLIC_URL: 'http://cca:hush-three@127.0.0.1',
    PORT: 'eighty',
  });
  assert.equal(status, 1);
  assert.deepEqual(
    output.match(/(?<=^ {2}- )\w+/gm).join(' '),
    'DATABASE_URL SECRET_KEY PUBLIC_URL DATA_DIR HTTPS PORT',
  );
  assert.doesNotMatch(output, /hush/);
});

const UNSAFE = {
  SECRET_KEY: [
    DEMO_SECRET_KEY,
    'a'.repeat(64),
    'k3Jx9Qm2Zp'.repeat(4),
    'abcdefghijklmnopqrstuvwxyz0123456789',
    'please-change-me-before-production!',
  ],
  PUBLIC_URL: ['127.0.0.1', 'https://127.0.0.1/cca', 'https://a:b@127.0.0.1'],
  OWNER_DATABASE_URL: ['cca_owner'],
  DATA_DIR: ['data', join(folder, 'not-mounted'), env.TLS_CERT_FILE],
  TRUST_PROXY: [
    'true',
    '*',
    '1',
    ',',
    '0.0.0.0/0',
    '127.0.0.1, ::/0',
    '0.0.0.0/1,128.0.0.0/1',
    '::ffff:0:0/96',
    '10.0.0.1/33',
  ],
  TLS_CERT_FILE: ['', join(folder, 'none'), other.TLS_CERT_FILE],
  TLS_KEY_FILE: ['', env.TLS_CERT_FILE, other.TLS_KEY_FILE],
  HOST: ['https://127.0.0.1'],
  PORT: ['65536', '-1'],
};

for (const [name, values] of Object.entries(UNSAFE)) {
  test(`an unsafe or unusable ${name} is refused by name`, () => {
    for (const value of values) {
      assert.throws(() => read({ [name]: value }), new RegExp(name), value);
    }
  });
}

test('a certificate for another host, or one that has expired, is refused', t => {
  assert.throws(() => read(other), /TLS_CERT_FILE is not for 127\.0\.0\.1/);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 3 * 86_400_000 });
  assert.throws(() => read(), /TLS_CERT_FILE expired/);
});

test('sound settings are read as people type them', () => {
  const SECRET_KEY = randomBytes(32).toString('base64');
  const { secretKey, publicUrl, proxies, host, port } = read({
    ...NO_CERTIFICATE,
    SECRET_KEY: `${SECRET_KEY}\n`,
    PUBLIC_URL: ' HTTPS://Screening.example/ ',
    TRUST_PROXY: '127.0.0.1, ::1 10.0.5.0/24',
    HOST: '',
    PORT: '',
  });
  assert.deepEqual(
    [secretKey, publicUrl, proxies, host, port],
    [
      SECRET_KEY,
      'https://screening.example',
      ['127.0.0.1', '::1', '10.0.5.0/24'],
      '127.0.0.1',
      8080,
    ],
  );
});
