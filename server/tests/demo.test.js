import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../demo/accounts.js';
import { runCommand, startDemo } from './support/command.js';
import { visitorOf } from './support/portal.js';
import { newParticipant } from './support/records.js';
import { overTheWire } from './support/serveProcess.js';

const env = { DATA_DIR: mkdtempSync(join(tmpdir(), 'cca-demo-')), PORT: '0' };
// HOST is a setting of `serve`, and must not move the demo.
let demo = await startDemo({ ...env, HOST: '127.0.0.2' });
after(async () => {
  await demo.stop();
  rmSync(env.DATA_DIR, { recursive: true });
});
const officer = () => overTheWire(demo.url).as(DEMO_ACCOUNTS.officer);

test('the demo prints its addresses and accounts, and listens on 127.0.0.1 only', async () => {
  assert.match(demo.url, /^http:\/\/127\.0\.0\.1:/);
  for (const text of [
    ...['/app/', '/portal', '/demo/qr'].map(path => demo.url + path),
    ...Object.values(DEMO_ACCOUNTS).map(({ email }) => email),
    DEMO_PASSWORD,
  ]) {
    assert.ok(demo.output().includes(text), text);
  }
  assert.equal((await fetch(`${demo.url}/demo/qr`)).status, 200);

  // The port can be taken on another address only if the demo does not hold them all.
  const neighbour = createServer().listen(new URL(demo.url).port, '127.0.0.2');
  await once(neighbour, 'listening');
  neighbour.close();
});

test("the demo's administrator needs the password, and no code", async () => {
  const { email } = DEMO_ACCOUNTS.admin;
  const visitor = visitorOf(overTheWire(demo.url));
  const queueAfter = async password => {
    await visitor.post('/portal/sign-in', { email, password });
    return (await visitor.get('/portal/applications')).statusCode;
  };
  assert.equal(await queueAfter('wrong'), 303);
  assert.equal(await queueAfter(DEMO_PASSWORD), 200);
});

test('a second demo on the same folder is refused, and the first goes on', async () => {
  const { status, output } = await runCommand(['demo'], env);
  assert.match(output, /Another demo is using .*DATA_DIR/);
  assert.equal(status, 1);
  assert.equal((await fetch(`${demo.url}/health`)).status, 200);
});

test('records outlast a stop, a start that meets a busy port, and a restart', async t => {
  const user = await officer();
  await user.store('participant', newParticipant(user));
  const before = await user.download();
  assert.equal((await demo.stop('SIGINT')).status, 0);

  const busy = createServer().listen(0, '127.0.0.1');
  t.after(() => busy.close());
  await once(busy, 'listening');
  const PORT = String(busy.address().port);
  const { status, output } = await runCommand(['demo'], { ...env, PORT });
  assert.match(output, new RegExp(`port ${PORT}.*Another program.*set PORT`));
  assert.equal(status, 1);

  demo = await startDemo(env);
  assert.deepEqual(await (await officer()).download(), before);
});
