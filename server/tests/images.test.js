import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { imageFieldsFor, makeJpeg, storePerson } from './support/records.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(server.close);

const officer = await server.as('officer');
const colleague = await server.as('officer2');
const jpeg = await makeJpeg(640, 480);
const newVisit = async () => (await storePerson(officer, 'draft')).visit;
const everythingStored = async () => [
  await readdir(server.filesFolder, { recursive: true }),
  await server.rows('records', { entityType: 'image' }),
];

test('an image is stored once however often it is sent, and a colleague gets it', async () => {
  const fields = imageFieldsFor(await newVisit());
  const first = (await officer.sendImage(fields, jpeg)).json();
  const again = (await officer.sendImage(fields, await makeJpeg())).json();
  assert.deepEqual([again.remoteKey, again.version], [first.remoteKey, 1]);

  const { images } = await colleague.download();
  assert.deepEqual(
    images.map(image => [image.caption, image.widthPx, image.sizeBytes]),
    [[fields.caption, 640, jpeg.length]],
  );
  const file = await colleague.send('GET', `/images/${fields.id}`);
  assert.deepEqual(
    [file.headers['content-type'], file.rawPayload],
    ['image/jpeg', jpeg],
  );
  const trail = await server.rows('auditTrail', { recordId: fields.id });
  assert.deepEqual(trail.map(entry => entry.action).sort(), [
    'image_opened',
    'record_created',
  ]);
});

test('a file that is no whole JPEG within the limits is named as the cause, and nothing is stored', async () => {
  const visit = await newVisit();
  const before = await everythingStored();
  const attempts = [
    [Buffer.from('not a picture'), 400, 'not_a_jpeg'],
    [await sharp(jpeg).png().toBuffer(), 400, 'not_a_jpeg'],
    [jpeg.subarray(0, jpeg.length / 2), 400, 'not_a_jpeg'],
    [await makeJpeg(2049, 10), 413, 'image_too_large'],
    [
      Buffer.concat([jpeg, Buffer.alloc(9 * 1024 * 1024)]),
      413,
      'image_too_large',
    ],
    [null, 400, 'invalid'],
  ];
  for (const [bytes, status, code] of attempts) {
    const reply = await officer.sendImage(imageFieldsFor(visit), bytes);
    assert.deepEqual(
      [reply.statusCode, reply.json().code, Object.keys(reply.json().fields)],
      [status, code, ['file']],
    );
  }
  assert.deepEqual(await everythingStored(), before);
});

test('a full disk is said to be one, and leaves no record', async t => {
  const visit = await newVisit();
  const before = await everythingStored();
  t.mock.method(server.files, 'save', () =>
    Promise.reject(Object.assign(new Error(), { code: 'ENOSPC' })),
  );
  const reply = await officer.sendImage(imageFieldsFor(visit), jpeg);
  assert.deepEqual(
    [reply.statusCode, reply.json().code],
    [507, 'storage_full'],
  );
  assert.deepEqual(await everythingStored(), before);
});

test('a write that fails part of the way leaves no file', async () => {
  async function* failingBytes() {
    yield jpeg;
    throw new Error('disk full');
  }
  await assert.rejects(
    server.files.save('torn/image.jpg', failingBytes()),
    /disk full/,
  );
  assert.deepEqual(await readdir(`${server.filesFolder}/torn`), []);
});

test('a visit holds 20 images, also when two phones send at once or one is brought back', async () => {
  const visit = await newVisit();
  const small = await makeJpeg();
  const replies = await Promise.all(
    Array.from({ length: 24 }, (_, n) =>
      [officer, colleague][n % 2].sendImage(imageFieldsFor(visit), small),
    ),
  );
  const refused = replies.filter(reply => reply.statusCode !== 200);
  assert.deepEqual(
    refused.map(reply => reply.json().code),
    Array(4).fill('too_many_images'),
  );

  const { image } = replies.find(reply => reply.statusCode === 200).json();
  const deleted = await officer.store('image', {
    ...image,
    deletedAt: new Date(),
  });
  assert.equal(
    (await officer.sendImage(imageFieldsFor(visit), small)).statusCode,
    200,
  );
  const back = await officer.change('image', { ...deleted, deletedAt: null });
  assert.deepEqual(back.fields, { deletedAt: 'too_many_images' });
});
