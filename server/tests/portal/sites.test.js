import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DEMO_ACCOUNTS } from '../../demo/accounts.js';
import { signedInVisitor } from '../support/portal.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.close);
const admin = await signedInVisitor(server, DEMO_ACCOUNTS.admin);

const save = (id, fields) =>
  admin.post(`/portal/sites/${id}`, { province: 'เลย', ...fields });
const idIn = reply => /sites\/([\w-]+)/.exec(reply.headers.location)[1];

test('a new site may take the name that a renamed one gave up, but not its ID', async () => {
  const renamed = idIn(await save('new', { name: 'ชื่อเดิม' }));
  await save(renamed, { name: 'ชื่อใหม่', revision: 1 });
  assert.notEqual(idIn(await save('new', { name: 'ชื่อเดิม' })), renamed);
});

test('a former ID that is cut short or in use is refused, and stays in the form', async () => {
  const inUse = idIn(await save('new', { name: 'มีอยู่' }));
  for (const formerId of [inUse.slice(1), inUse]) {
    const { statusCode, body } = await save('new', { name: 'หาย', formerId });
    assert.equal(statusCode, 400);
    assert.match(body, /<details open>[^]*id="formerId-problem"/);
    assert.ok(body.includes(`value="${formerId}"`));
  }
  assert.deepEqual(await server.rows('sites', { name: 'หาย' }), []);
});
