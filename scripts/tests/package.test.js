import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { DEMO_ACCOUNTS } from '../../server/demo/accounts.js';
import { newDatabase } from '../../server/tests/support/cluster.js';
import { runCommand, startDemo } from '../../server/tests/support/command.js';
import { storeImage, storePerson } from '../../server/tests/support/records.js';
import {
  addSiteWithOfficer,
  makeSettings,
  overTheWire,
  startServe,
} from '../../server/tests/support/serveProcess.js';
import { startScratchPostgres } from '../scratchPostgres.js';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const NOT_SOURCE = ['.git', 'node_modules', 'dist', '.demo-data'];

const scratch = fs.mkdtempSync(join(tmpdir(), 'cca-package-'));
const cluster = await startScratchPostgres();
after(() => {
  cluster.remove();
  fs.rmSync(scratch, { recursive: true });
});

// A user's machine may have no compiler.
const env = { ...process.env, CC: 'false', CXX: 'false' };
const run = (cwd, command, ...more) => {
  const [program, ...args] = command.split(' ');
  return promisify(execFile)(program, [...args, ...more], { cwd, env });
};

// Packing reinstalls app/, so it works on a copy.
const source = join(scratch, 'source');
fs.cpSync(ROOT, source, {
  recursive: true,
  filter: path => !NOT_SOURCE.includes(basename(path)),
});
await run(source, 'git init --quiet');
await run(source, 'git add --all');
await run(
  source,
  'git -c user.name=test -c user.email=test@test.example commit --quiet --no-gpg-sign -m source',
);

const filesUnder = folder => fs.readdirSync(folder, { recursive: true });

async function install(name, what) {
  const folder = join(scratch, name);
  fs.mkdirSync(folder);
  await run(folder, 'npm install --prefix . --prefer-offline', what);
  const modules = join(folder, 'node_modules');
  assert.deepEqual(
    fs.readdirSync(modules).filter(one => /react|sqlite|eslint/.test(one)),
    [],
  );
  assert.deepEqual(
    filesUnder(join(modules, 'cca-capture')).filter(path =>
      /(^|\/)tests?(\/|$)|\.test\.js$|^app\/(?!dist)/.test(path),
    ),
    [],
  );
  return { folder, cli: join(modules, '.bin', 'cca-capture') };
}

/** A page answers, and so does each script and style sheet that it names. */
async function assertPageLoads(caller, path) {
  const page = await caller.send('GET', path);
  if (page.headers.location) {
    return assertPageLoads(caller, page.headers.location);
  }
  assert.equal(page.statusCode, 200, path);
  const parts = [
    ...page.body.matchAll(/(?:src|href)="([^"]+\.(?:js|css)\b[^"]*)"/g),
  ];
  assert.ok(parts.length > 0, `${path} names no script or style sheet`);
  for (const [, part] of parts) {
    const { pathname } = new URL(part, `http://127.0.0.1${path}`);
    assert.equal((await caller.send('GET', pathname)).statusCode, 200, part);
  }
}

async function assertWorks(t, { folder, cli }) {
  const demo = await startDemo({ DATA_DIR: join(folder, 'demo') }, cli);
  t.after(() => demo.stop());
  const wire = overTheWire(demo.url);
  await assertPageLoads(wire.nobody, '/app/');
  await assertPageLoads(wire.nobody, '/portal');
  const { participants } = await (
    await wire.as(DEMO_ACCOUNTS.officer)
  ).download();
  assert.equal(participants[0].programId, '00001');

  const { env } = makeSettings(await newDatabase(cluster));
  const server = await startServe(env, cli);
  t.after(() => server.stop());
  const officer = await server.as(
    await addSiteWithOfficer(env.DATABASE_URL, 'one'),
  );
  const image = await storeImage(officer, (await storePerson(officer)).visit);
  assert.deepEqual((await officer.download()).images, [image]);
  const api = await server.nobody.send('GET', '/openapi.json');
  assert.equal(api.json().openapi, '3.1.0');

  const added = await runCommand(['admin', 'add', 'a@test.example'], env, cli);
  const link = new URL(/https:\S+/.exec(added.output)[0]);
  await assertPageLoads(server.nobody, link.pathname + link.search);
}

test('no lockfile names a registry', () => {
  for (const path of filesUnder(source)) {
    if (basename(path) !== 'package-lock.json') continue;
    const { packages } = JSON.parse(fs.readFileSync(join(source, path)));
    const located = Object.keys(packages).filter(one => packages[one].resolved);
    assert.deepEqual(located, [], path);
  }
});

test('the demo and the server run from a packed tarball', async t => {
  await run(source, 'npm pack --prefer-offline --pack-destination', scratch);
  const tarball = fs.readdirSync(scratch).find(name => name.endsWith('.tgz'));
  await assertWorks(t, await install('from-tarball', join(scratch, tarball)));
});

test('the demo and the server run from a git URL', async t => {
  await assertWorks(
    t,
    await install('from-git', `git+${pathToFileURL(source)}`),
  );
});
