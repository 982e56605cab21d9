import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { LIMITS } from '../../protocol/limits.js';
import {
  changeOf,
  madeUpBaseline,
  madeUpVisit,
} from '../demo/madeUpRecords.js';
import { newParticipant, storePerson } from './support/records.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(server.close);

const officer = await server.as('officer');
const { participant } = await storePerson(officer);
const recordCount = async () => (await server.rows('records')).length;
const post = (url, payload, headers) =>
  officer.send('POST', url, { payload, headers });
const JSON_TYPE = { 'content-type': 'application/json' };

test('a malformed request gets a 400 that names the field, and stores nothing', async () => {
  const before = await recordCount();
  const good = changeOf('participant', newParticipant(officer));
  const uploadWith = fault =>
    post('/sync/upload', { records: [good, { ...good, ...fault }] });
  const attempts = [
    ['email', post('/auth/login', { email: { $ne: '' }, password: 'x' })],
    ['password', post('/auth/login', { email: 'a@b.example' })],
    ['body', post('/auth/login', 'null', JSON_TYPE)],
    ['unsent', officer.send('GET', '/auth/session?unsent=-1')],
    ['since', officer.send('GET', '/sync/download?since=yesterday')],
    ['limit', officer.send('GET', '/sync/download?limit=0')],
    ['id', officer.send('GET', '/images/..%2F..%2Fsecret')],
    ['records', post('/sync/upload', {})],
    ['records', post('/sync/upload', { records: Array(1001).fill(good) })],
    ['records.1.changeId', uploadWith({ changeId: 'a\u0000' })],
    ['records.1.entityType', uploadWith({ entityType: 'user' })],
    ['records.1.baseVersion', uploadWith({ baseVersion: 1e20 })],
    ['records.1.editedAt', uploadWith({ editedAt: '0000-01-01T00:00:00Z' })],
    ['records.1.reopen', uploadWith({ reopen: true })],
    ['records.1.data', uploadWith({ data: [] })],
  ];
  for (const [field, attempt] of attempts) {
    const reply = await attempt;
    assert.equal(reply.statusCode, 400, field);
    assert.deepEqual(Object.keys(reply.json().fields), [field]);
    assert.ok(reply.json().message.startsWith(field));
  }
  assert.equal(await recordCount(), before);
});

test('a body that is broken, too large or of another type gets a 4xx with a code', async () => {
  const replies = [
    await post('/sync/upload', '{"records": [', JSON_TYPE),
    await post('/auth/login', { email: 'x'.repeat(20_000) }),
    await post('/sync/upload', '<xml/>', { 'content-type': 'text/xml' }),
    await post('/images', { id: 1 }),
    await post('/images', 'torn', {
      'content-type': 'multipart/form-data; boundary=x',
    }),
    await officer.send('GET', '/images/%E0%A4%A'),
    await officer.send('GET', '/nowhere'),
  ];
  assert.deepEqual(
    replies.map(reply => `${reply.statusCode} ${reply.json().code}`),
    [
      '400 invalid',
      '413 too_large',
      '415 unsupported_type',
      '400 invalid',
      '400 invalid',
      '400 invalid',
      '404 not_found',
    ],
  );
});

test('a gzipped upload is read, and refused when it is torn or unpacks past the limit', async () => {
  const packed = gzipSync(
    JSON.stringify({
      records: [changeOf('participant', newParticipant(officer))],
    }),
  );
  const send = (body, encoding = 'gzip') =>
    post('/sync/upload', body, { ...JSON_TYPE, 'content-encoding': encoding });
  const refusals = [
    await send(packed.subarray(0, -20)),
    await send(gzipSync(' '.repeat(LIMITS.uploadBytes + 1))),
    await send(packed, 'br'),
  ];
  assert.deepEqual(
    refusals.map(reply => `${reply.statusCode} ${reply.json().code}`),
    ['400 invalid', '413 too_large', '415 unsupported_type'],
  );
  assert.equal((await send(packed)).json().results[0].outcome, 'accepted');
});

test('the server applies the rules of the forms by itself', async () => {
  const before = await recordCount();
  const person = fault =>
    changeOf('participant', newParticipant(officer, fault));
  const visit = fault => changeOf('visit', madeUpVisit(participant, fault));
  const attempts = [
    [person({ programId: '12a45' }), { programId: 'program_id_digits' }],
    [
      person({ nationalIdHash: '1234567890123' }),
      { nationalIdHash: 'invalid' },
    ],
    [person({ phoneEncrypted: '0812345678' }), { phoneEncrypted: 'invalid' }],
    [
      person({ birthDate: '2020-01-01', registeredAt: '2050-01-01T00:00:00Z' }),
      { birthDate: 'under_age' },
    ],
    [person({ consentGiven: false }), { consentGiven: 'consent_needed' }],
    [visit({ examDate: '2999-01-01' }), { examDate: 'date_in_future' }],
    [
      visit({ ductDilatation: 'central' }),
      { conclusion: 'normal_with_findings' },
    ],
    [visit({ conclusion: 'suspected_cca' }), { followUp: 'must_refer' }],
    [
      changeOf(
        'baselineForm',
        madeUpBaseline(participant, { familyCca: null }),
      ),
      { familyCca: 'required' },
    ],
  ];
  const results = await officer.upload(...attempts.map(([change]) => change));
  assert.deepEqual(
    results.map(result => result.fields),
    attempts.map(([, fields]) => fields),
  );
  assert.equal(await recordCount(), before);
});

test('no value in any field causes a 500', async () => {
  const odd = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      '\u0000',
      '\ud800',
      '__proto__',
      '9999-12-31T23:59:59-23:59',
      '2023-02-30',
      2 ** 53,
    ),
  );
  const makers = [
    () => changeOf('participant', newParticipant(officer)),
    () =>
      changeOf(
        'baselineForm',
        madeUpBaseline(participant, { completedAt: null }),
      ),
    () =>
      changeOf(
        'visit',
        madeUpVisit(participant, { deletedAt: null, otherFindings: '' }),
      ),
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...makers),
      fc.nat(),
      odd,
      async (make, pick, value) => {
        const change = {
          ...make(),
          editedBy: null,
          editedAt: null,
          reopen: null,
        };
        const slots = [change, change.data].flatMap(holder =>
          Object.keys(holder).map(field => [holder, field]),
        );
        const [holder, field] = slots[pick % slots.length];
        holder[field] = value;
        assert.ok(
          (await post('/sync/upload', { records: [change] })).statusCode < 500,
        );
      },
    ),
    { seed: 7, numRuns: 250 },
  );
});
