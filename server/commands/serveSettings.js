import { createPrivateKey, X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmdirSync } from 'node:fs';
import { BlockList, isIP } from 'node:net';
import { isAbsolute, join } from 'node:path';
import { readPort, readSettings, textOf } from './settings.js';

const WIDEST_PREFIX = { 4: 8, 6: 32 };

// The folder is never made here: a missing one may be a disk that is not mounted.
function readDataDir(env) {
  const dataDir = textOf(env, 'DATA_DIR');
  if (!isAbsolute(dataDir)) {
    throw new Error(
      'DATA_DIR must be the full path of the folder for images and documents, like /var/lib/cca-capture.',
    );
  }
  try {
    rmdirSync(mkdtempSync(join(dataDir, 'probe-')));
  } catch ({ code }) {
    throw new Error(
      `DATA_DIR cannot be written to (${code}). Create or mount the folder, and give it to the user who runs the server.`,
    );
  }
  return { dataDir };
}

function namesAProxy(entry) {
  const [, address, prefix] = /^([^/]+)(?:\/(\d+))?$/.exec(entry) ?? [];
  const version = isIP(address);
  const bits = version === 4 ? 32 : 128;
  const length = Number(prefix ?? bits);
  if (!(length >= WIDEST_PREFIX[version] && length <= bits)) return false;
  // An IPv6 range can hold all of IPv4.
  const range = new BlockList();
  range.addSubnet(address, length, `ipv${version}`);
  return !range.check('0.0.0.0') && !range.check('::', 'ipv6');
}

function readProxies(env) {
  const list = textOf(env, 'TRUST_PROXY');
  const proxies = list ? list.split(/[\s,]+/) : undefined;
  if (proxies && !proxies.every(namesAProxy)) {
    throw new Error(
      "TRUST_PROXY must list the proxy's own IP addresses or ranges, like 127.0.0.1 or 10.0.5.0/24. It cannot trust everyone.",
    );
  }
  return { proxies };
}

function readPem(env, name) {
  try {
    return readFileSync(textOf(env, name));
  } catch ({ code }) {
    throw new Error(
      `${name} must be the path of a PEM file that the server can read (${code}).`,
    );
  }
}

function certificateOf({ cert, key }) {
  try {
    const certificate = new X509Certificate(cert);
    return certificate.checkPrivateKey(createPrivateKey(key)) && certificate;
  } catch {
    return false;
  }
}

const hasCertificate = env =>
  Boolean(textOf(env, 'TLS_CERT_FILE') || textOf(env, 'TLS_KEY_FILE'));

function readCertificate(env, { publicUrl }) {
  const isBehindProxy = Boolean(textOf(env, 'TRUST_PROXY'));
  if (!hasCertificate(env)) {
    if (isBehindProxy) return {};
    throw new Error(
      'HTTPS is required. Set TLS_CERT_FILE and TLS_KEY_FILE, or set TRUST_PROXY to the address of the proxy that provides it.',
    );
  }
  const https = {
    cert: readPem(env, 'TLS_CERT_FILE'),
    key: readPem(env, 'TLS_KEY_FILE'),
  };
  const certificate = certificateOf(https);
  if (!certificate) {
    throw new Error(
      'TLS_CERT_FILE and TLS_KEY_FILE must hold a PEM certificate and its own key, with no passphrase.',
    );
  }
  if (new Date(certificate.validTo) < new Date()) {
    throw new Error(
      `TLS_CERT_FILE expired on ${certificate.validTo}. Renew it.`,
    );
  }
  if (publicUrl && !isBehindProxy) {
    const host = new URL(publicUrl).hostname.replace(/[[\]]/g, '');
    if (!certificate[isIP(host) ? 'checkIP' : 'checkHost'](host)) {
      throw new Error(
        `TLS_CERT_FILE is not for ${host}, so phones would refuse it. Use a certificate for the host in PUBLIC_URL.`,
      );
    }
  }
  return { https };
}

// Plain HTTP stays on this machine unless HOST says otherwise.
function readHost(env) {
  const host =
    textOf(env, 'HOST') || (hasCertificate(env) ? '0.0.0.0' : '127.0.0.1');
  if (!isIP(host) && host !== 'localhost') {
    throw new Error(
      'HOST must be an IP address of this machine, like 127.0.0.1 or 0.0.0.0.',
    );
  }
  return { host };
}

export const readServeSettings = env =>
  readSettings(env, [
    readDataDir,
    readProxies,
    readCertificate,
    readHost,
    () => ({ port: readPort(env, hasCertificate(env) ? 8443 : 8080) }),
  ]);
