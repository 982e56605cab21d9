import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { Validator } from '@seriousme/openapi-schema-validator';
import Ajv from 'ajv/dist/2020.js';
import { DEMO_PASSWORD } from '../demo/accounts.js';
import {
  changeOf,
  madeUpBaseline,
  madeUpVisit,
} from '../demo/madeUpRecords.js';
import { OPERATIONS } from '../openapi/operations.js';
import {
  imageFieldsFor,
  makeJpeg,
  newParticipant,
  storeImage,
  storePerson,
  verdict,
} from './support/records.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(server.close);
const { nobody } = server;
const officer = await server.as('officer');
const document = (await nobody.send('GET', '/openapi.json')).json();

const ajv = new Ajv({ strict: false, validateFormats: false });
const fits = (schema, value) =>
  ajv.validate({ ...schema, components: document.components }, value);
const jsonSchemaOf = part => part.content['application/json'].schema;
const bodySchemaOf = path =>
  jsonSchemaOf(document.paths[path].post.requestBody);

/** Checks a real reply against the published document, and answers its body. */
function assertDescribed(route, status, reply) {
  assert.equal(reply.statusCode, status, reply.body);
  const [method, path] = route.toLowerCase().split(' ');
  const { responses } = document.paths[path][method];
  const body = reply.json();
  assert.ok(fits(jsonSchemaOf(responses[status]), body), ajv.errorsText());
  // Parsing drops unknown fields, so this finds any that the schema forgot.
  if (status === 200)
    assert.deepEqual(OPERATIONS[route].reply.parse(body), body);
  return body;
}

async function call(caller, route, status, options) {
  const reply = await caller.send(...route.split(' '), options);
  return assertDescribed(route, status, reply);
}

test('the document is valid OpenAPI 3.1', async () => {
  const validator = new Validator();
  const result = await validator.validate(structuredClone(document));
  assert.deepEqual([result, validator.version], [{ valid: true }, '3.1']);
});

test('it holds every API route and no portal page, and says which need a token', () => {
  const served = server.app.routeTable
    .filter(({ method }) => method !== 'HEAD')
    .filter(({ url }) => !/^\/($|portal|openapi)/.test(url))
    .map(({ method, url, access }) => [method, url, access !== 'visit'].join());
  const described = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security }]) =>
      [
        method.toUpperCase(),
        path.replace(/{(\w+)}/, ':$1'),
        security.length > 0,
      ].join(),
    ),
  );
  assert.deepEqual(described.sort(), served.sort());
});

test('sign-in and session replies are as described', async () => {
  const signIn = (status, email, password = DEMO_PASSWORD) =>
    call(nobody, 'POST /auth/login', status, { payload: { email, password } });
  await call(nobody, 'GET /health', 200);
  await signIn(200, officer.email);
  await signIn(400, '');
  await signIn(401, officer.email, 'wrong');
  await signIn(403, 'pending@site-a.example');
  await signIn(413, 'x'.repeat(20_000));
  await call(officer, 'GET /auth/session', 200);
  await call(nobody, 'GET /auth/session', 401);
  await call(await server.as('officer2'), 'POST /auth/logout', 200);
});

test('uploads, their three outcomes and downloads are as described', async () => {
  const { participant, baseline, visit } = await storePerson(officer);
  const draft = await officer.store(
    'visit',
    madeUpVisit(participant, { status: 'draft' }),
  );
  const records = [
    changeOf('participant', newParticipant(officer)),
    changeOf('image', await storeImage(officer, draft)),
    changeOf('participant', participant, { baseVersion: 0 }),
    changeOf('baselineForm', madeUpBaseline(participant)),
    changeOf('visit', visit),
    changeOf('visit', { ...draft, status: 'complete', kidney: null }),
  ];
  const upload = bodySchemaOf('/sync/upload');
  assert.ok(fits(upload, { records }), ajv.errorsText());
  assert.ok(!fits(upload, { records: [changeOf('participant', baseline)] }));

  const { results, head } = await call(officer, 'POST /sync/upload', 200, {
    payload: { records },
  });
  assert.deepEqual(results.map(verdict), [
    'accepted',
    'accepted',
    'conflict stale_version',
    'conflict duplicate_baseline',
    'refused form_locked',
    'refused invalid',
  ]);

  const download = (status, query) =>
    call(officer, 'GET /sync/download', status, { query });
  const { cursor, staffTag } = await download(200);
  await download(200, { since: cursor, staffTag });
  await download(400, { since: 'yesterday' });
  await download(409, { since: '1.0.never-was-it' });
  await call(await server.as('officerB'), 'GET /sync/download', 200);

  const payload = { commits: [head, 'never-was-it'] };
  assert.ok(fits(bodySchemaOf('/sync/lost'), payload));
  await call(officer, 'POST /sync/lost', 200, { payload });
});

test('the image form and its replies are as described', async () => {
  const { visit } = await storePerson(officer);
  const fields = imageFieldsFor(visit);
  const { content } = document.paths['/images'].post.requestBody;
  const form = content['multipart/form-data'].schema;
  assert.deepEqual(
    [fits(form, { ...fields, file: 'bytes' }), fits(form, fields)],
    [true, false],
  );

  const jpeg = await makeJpeg();
  for (const [status, overrides, bytes] of [
    [200, {}, jpeg],
    [400, {}, Buffer.from('text')],
    [404, { visitId: fields.id }, jpeg],
    [413, {}, await makeJpeg(2049, 8)],
  ]) {
    const reply = await officer.sendImage({ ...fields, ...overrides }, bytes);
    assertDescribed('POST /images', status, reply);
  }
  const missing = await officer.send('GET', `/images/${visit.id}`);
  assertDescribed('GET /images/{id}', 404, missing);
});
