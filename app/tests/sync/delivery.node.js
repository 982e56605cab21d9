import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../../server/tests/support/server.js';
import {
  attachImage,
  completeBaseline,
  completeVisit,
  draftVisit,
  register,
} from '../support/fieldWork.js';
import {
  failWith,
  lineDown,
  loseReply,
  testPhone,
  timeOut,
  wifiPage,
} from '../support/testPhone.js';

const server = await startTestServer();
after(server.close);

const onServer = async id => (await server.rows('records', { id }))[0]?.data;
const stateOf = async (phone, { id }) =>
  (await phone.participants.detail(id)).syncState;
const outcomeOf = ({ result, message }) => [result, message.error];

test('a participant and an image whose replies are lost arrive once, with no conflict', async () => {
  const phone = await testPhone(server, 'officer');
  const person = await register(phone);
  const visit = await completeVisit(phone, person);
  const imageId = await attachImage(phone, visit);

  for (const url of ['/sync/upload', '/images']) {
    phone.fault = (config, send) =>
      config.url === url ? loseReply(config, send) : send();
    assert.deepEqual(outcomeOf(await phone.sync.upload()), [
      'failed',
      'unreachable',
    ]);
    await phone.restart();
  }
  phone.fault = null;
  assert.equal((await phone.sync.upload()).result, 'ok');
  assert.equal(await phone.unsentCount(), 0);
  for (const recordId of [person.id, visit.id, imageId]) {
    assert.deepEqual(
      (await server.rows('auditTrail', { recordId })).map(
        entry => entry.action,
      ),
      ['record_created'],
    );
  }
});

test('an edit made after a lost reply lands, with no conflict', async () => {
  const phone = await testPhone(server, 'officer');
  const person = await register(phone);
  phone.fault = loseReply;
  await phone.sync.upload();
  phone.fault = null;
  await phone.participants.update(person.id, { village: 'บ้านใหม่' });
  await phone.sync.download();

  assert.equal((await phone.sync.upload()).result, 'ok');
  assert.deepEqual(
    [(await onServer(person.id)).village, await stateOf(phone, person)],
    ['บ้านใหม่', 'clean'],
  );
});

test('an edit made while its record is being uploaded stays pending until it too is delivered', async () => {
  const phone = await testPhone(server, 'officer');
  const person = await register(phone);
  phone.fault = async (config, send) => {
    phone.fault = lineDown;
    await phone.participants.update(person.id, { lastName: 'ใหม่' });
    return send();
  };
  await phone.sync.upload();
  assert.deepEqual(
    [(await onServer(person.id)).lastName, await stateOf(phone, person)],
    ['นามสมมติ', 'pending'],
  );

  phone.fault = null;
  await phone.sync.upload();
  assert.deepEqual(
    [(await onServer(person.id)).lastName, await stateOf(phone, person)],
    ['ใหม่', 'clean'],
  );
});

test('a Wi-Fi sign-in page or a 5xx leaves records pending and the cursor where it was', async () => {
  const phone = await testPhone(server, 'officer');
  await phone.sync.download();
  const facts = await phone.db.query('SELECT * FROM facts');
  const person = await register(phone);

  const faults = [
    [wifiPage, 'bad_reply'],
    [failWith(401), 'bad_reply'],
    [failWith(503), 'server_error'],
  ];
  for (const [fault, error] of faults) {
    phone.fault = fault;
    assert.deepEqual(
      (await phone.syncBothWays()).map(outcomeOf),
      Array(2).fill(['failed', error]),
    );
  }
  assert.equal(await stateOf(phone, person), 'pending');
  assert.deepEqual(await phone.db.query('SELECT * FROM facts'), facts);
  assert.deepEqual(
    (await phone.sync.log()).map(entry => entry.result),
    [...Array(6).fill('failed'), 'ok'],
  );
});

test('one tap gets past a server that goes down, and with no signal the answer comes soon', async () => {
  const phone = await testPhone(server, 'officer');
  await register(phone);
  const faults = [lineDown, null, failWith(502), failWith(502), failWith(502)];
  phone.fault = (config, send) => {
    const fault = faults.shift();
    if (config.params) config.params.limit = 1;
    return fault ? fault(config) : send();
  };
  assert.equal((await phone.sync.download()).result, 'ok');
  assert.deepEqual(phone.sleeps.splice(0), [1000, 1000, 2000, 4000]);

  phone.fault = lineDown;
  assert.equal((await phone.sync.upload()).result, 'failed');
  assert.deepEqual(phone.sleeps.splice(0), [1000]);

  phone.fault = timeOut;
  assert.deepEqual(outcomeOf(await phone.sync.upload()), ['failed', 'timeout']);
  assert.deepEqual(phone.sleeps, []);
});

test('a complete form that was sent is read-only until it is answered', async () => {
  const phone = await testPhone(server, 'officer');
  const form = await completeBaseline(phone, await register(phone));
  phone.fault = loseReply;
  await phone.sync.upload();
  await assert.rejects(phone.forms.edit('baselineForm', form.id), {
    code: 'form_locked',
  });
  phone.fault = null;
  await phone.sync.upload();
  assert.equal(
    (await phone.forms.get('baselineForm', form.id)).status,
    'submitted',
  );
});

test('a download resumes after its last stored page, and reports true progress', async () => {
  const writer = await testPhone(server, 'officerB');
  for (let n = 0; n < 7; n++) {
    await register(writer);
  }
  await writer.sync.upload();

  const phone = await testPhone(server, 'officerB');
  const progress = [];
  const onProgress = ({ done, total }) => progress.push(`${done}/${total}`);
  let pagesLeft = 2;
  phone.fault = (config, send) => {
    config.params.limit = 2;
    return pagesLeft-- > 0 ? send() : lineDown(config);
  };
  assert.equal((await phone.sync.download({ onProgress })).result, 'failed');
  assert.equal((await phone.sync.status()).lastDownloadAt, null);

  await phone.restart();
  pagesLeft = Infinity;
  await phone.sync.download({ onProgress });
  assert.deepEqual(progress, ['2/7', '4/7', '2/3', '3/3']);
  assert.equal((await phone.participants.search('บุญมี')).length, 7);

  phone.requests.length = 0;
  assert.equal((await phone.sync.download()).message.received, 0);
  assert.deepEqual(phone.requests, ['/sync/download']);
});

test('syncs run one at a time, and one cut off by a kill is logged as interrupted', async () => {
  const phone = await testPhone(server, 'officer');
  await register(phone);
  const logs = await Promise.all([phone.sync.upload(), phone.sync.upload()]);
  assert.deepEqual(
    logs.map(entry => entry.message.sent),
    [1, 0],
  );

  await new Promise(resolve => {
    phone.fault = () => new Promise(resolve);
    phone.sync.download();
  });
  await phone.restart();
  assert.deepEqual(outcomeOf((await phone.sync.log())[0]), [
    'failed',
    'interrupted',
  ]);
});

test('the log leaves out the sync that is under way', async () => {
  const phone = await testPhone(server, 'officer');
  const reads = [];
  const stopReading = phone.subscribe(() => reads.push(phone.sync.log()));
  await phone.sync.download();
  stopReading();
  const shown = (await Promise.all(reads)).flat();
  assert.deepEqual(shown.map(outcomeOf), [['ok', undefined]]);
});

test("a colleague's unsent work is credited to them, also when the next user edits it", async () => {
  const phone = await testPhone(server, 'officer');
  const first = phone.session.user.id;
  const visit = await draftVisit(phone, await register(phone));
  await phone.signIn('officer2');
  const second = phone.session.user.id;
  await phone.forms.save('visit', visit, { kidney: 'cyst' });
  await phone.sync.upload();

  const trail = (await server.rows('auditTrail', { recordId: visit.id })).sort(
    (a, b) => a.id - b.id,
  );
  assert.deepEqual(
    trail.map(entry => [
      entry.authorId,
      entry.actorId,
      entry.clinical.after.kidney,
    ]),
    [
      [first, second, 'normal'],
      [second, second, 'cyst'],
    ],
  );
});

test("a database takes nothing under another site's token", async () => {
  const phone = await testPhone(server, 'officer');
  const other = await testPhone(server, 'officerB');
  phone.session = other.session;
  assert.deepEqual(outcomeOf(await phone.sync.download()), [
    'failed',
    'wrong_site',
  ]);
  assert.deepEqual(await phone.participants.search('บุญมี'), []);
  await assert.rejects(phone.useSession(other.session), { code: 'other_site' });
});
