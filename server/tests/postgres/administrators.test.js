import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { TOTP } from 'otpauth';
import pg from 'pg';
import { startScratchPostgres } from '../../../scripts/scratchPostgres.js';
import { newDatabase, query, untilWaiting } from '../support/cluster.js';
import { runCommand } from '../support/command.js';
import {
  actionsIn,
  applicationOf,
  linkIn,
  NEW_PASSWORD,
  visitorOf,
} from '../support/portal.js';
import {
  addSiteWithOfficer,
  makeSettings,
  startServe,
} from '../support/serveProcess.js';

const cluster = await startScratchPostgres({ synchronous_commit: 'off' });
const url = await newDatabase(cluster);
const { env } = makeSettings(url);
const server = await startServe(env);
after(() => server.stop('SIGKILL').finally(cluster.remove));
const officer = await addSiteWithOfficer(url, 'site-1');

const command = (...args) => runCommand(['admin', ...args], env);
const opensQueue = async visitor =>
  (await visitor.get('/portal/applications')).statusCode === 200;

/** From the command line to a browser that is ready to sign in, with the key that the page shows. */
async function setUp(email) {
  const { output } = await command('add', email);
  const link = linkIn(output);
  assert.ok(output.includes(env.PUBLIC_URL + link));
  const visitor = visitorOf(server);
  const [, key] = /id="totp-key">(.+?)</.exec((await visitor.get(link)).body);
  const totp = new TOTP({ secret: key.replaceAll(' ', '') });
  await visitor.post(link, { ...NEW_PASSWORD, code: totp.generate() });
  // The set-up used the present code, and the next one is already accepted.
  const signIn = (code = totp.generate({ timestamp: Date.now() + 30_000 })) =>
    visitor.post('/portal/sign-in', { email, ...NEW_PASSWORD, code });
  return { ...visitor, signIn, link };
}

test('an administrator from the command line signs in over HTTPS, and never without a code', async () => {
  const email = 'first@program.example';
  const admin = await setUp(email);
  assert.equal((await admin.get(admin.link)).statusCode, 404);
  assert.equal((await admin.signIn('')).statusCode, 401);

  const session = await admin.signIn();
  const firstVisit = await visitorOf(server).get('/portal/sign-in');
  for (const { headers } of [session, firstVisit]) {
    assert.match(
      headers['set-cookie'].join(),
      /^__Host-cca-\w+=[^;]+; Path=\/; HttpOnly; Secure; SameSite=Strict$/,
    );
  }
  assert.ok(await opensQueue(admin));
  const payload = { email, password: NEW_PASSWORD.password };
  assert.equal(
    (await server.nobody.send('POST', '/auth/login', { payload })).statusCode,
    401,
  );
  for (const secret of [admin.link, email, NEW_PASSWORD.password]) {
    assert.ok(!server.output().includes(secret));
  }
});

test('adding again and removing each end the session at once, and the trail says so', async () => {
  const email = 'leaving@program.example';
  const before = await setUp(email);
  await before.signIn();
  const again = await setUp(email);
  assert.ok(!(await opensQueue(before)));
  assert.equal((await before.signIn()).statusCode, 401);
  await again.signIn();
  const trail = await again.get(
    `/portal/trail?person=${email}&action=administrator_set_up`,
  );
  assert.equal(actionsIn(trail).length, 2);

  assert.equal((await command('remove', email.toUpperCase())).status, 0);
  assert.ok(!(await opensQueue(again)));
  assert.equal((await again.signIn()).statusCode, 401);
  assert.equal(
    (
      await query(
        url,
        `select from audit_trail where action = 'administrator_removed'`,
      )
    ).length,
    1,
  );
});

test('the command names what is wrong with its arguments', async () => {
  for (const [args, message] of [
    [['add'], /Use "admin add EMAIL"/],
    [['add', 'nonsense'], /not an e-mail address/],
    [['remove', officer.email], /belongs to an officer/],
    [['remove', 'nobody@program.example'], /No administrator has/],
  ]) {
    const { status, output } = await command(...args);
    assert.match(output, message);
    assert.equal(status, 1);
  }
});

test('of two administrators who decide at the same moment, the second sees the first decision', async () => {
  const admins = await Promise.all(
    ['one@program.example', 'two@program.example'].map(setUp),
  );
  for (const admin of admins) await admin.signIn();
  const email = 'applicant@test.example';
  await visitorOf(server).upload(
    '/portal/apply',
    applicationOf(email, { siteId: 'site-1' }),
  );

  // Both decisions wait on this lock, inside their transactions.
  const holder = new pg.Client(url);
  await holder.connect();
  await holder.query('begin');
  const {
    rows: [{ id, revision }],
  } = await holder.query('select * from users where email = $1 for update', [
    email,
  ]);
  const deciding = Promise.all([
    admins[0].post(`/portal/people/${id}/approve`, {
      revision,
      siteId: 'site-1',
      role: 'officer',
    }),
    admins[1].post(`/portal/people/${id}/reject`, { revision, reason: 'No' }),
  ]);
  await untilWaiting(url, 2);
  await holder.end();

  const replies = await deciding;
  assert.deepEqual(replies.map(reply => reply.statusCode).sort(), [303, 409]);
  const late = replies.findIndex(reply => reply.statusCode === 409);
  assert.deepEqual(actionsIn(replies[late]), [
    late === 0 ? 'rejected' : 'approved',
    'applied',
  ]);
});
