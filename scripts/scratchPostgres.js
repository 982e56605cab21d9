import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { findPostgresFolder } from './programs.js';

// PostgreSQL will not run as root.
const NOBODY = 65534;
const asUser = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {};

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway cluster on loopback. Like a real one, its URL names no superuser. */
export async function startScratchPostgres(settings = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'cca-postgres-'));
  if (asUser.uid) chownSync(folder, NOBODY, NOBODY);
  const run = (program, ...args) =>
    execFileSync(join(findPostgresFolder(), program), args, {
      ...asUser,
      cwd: folder,
      stdio: 'pipe',
    });
  const control = (...args) =>
    run('pg_ctl', '-D', 'data', '-l', 'log', '-w', ...args);

  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  run(
    'initdb',
    '-D',
    'data',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  const start = () => control('-o', options, 'start');
  start();

  const superuserUrl = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const superuser = new pg.Client(superuserUrl);
  await superuser.connect();
  await superuser.query('create role cca login createdb createrole');
  await superuser.end();

  const halt = () => control('-m', 'immediate', 'stop');
  return {
    url: `postgres://cca@127.0.0.1:${port}/postgres`,
    superuserUrl,
    start,
    halt,
    remove() {
      halt();
      rmSync(folder, { recursive: true });
    },
  };
}
