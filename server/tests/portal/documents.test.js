import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { DEMO_ACCOUNTS } from '../../demo/accounts.js';
import { madeUpCard } from '../../demo/applications.js';
import {
  applicationOf,
  PDF,
  signedInVisitor,
  visitorOf,
} from '../support/portal.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.close);

const TEN_MEGABYTES = 10 * 1024 * 1024;
const PNG = await madeUpCard();
const pdfOf = size => Buffer.concat([PDF], size);
const apply = (email, documents) =>
  visitorOf(server).upload('/portal/apply', applicationOf(email), documents);
const filesKept = () =>
  readdirSync(server.filesFolder, {
    recursive: true,
    withFileTypes: true,
  }).filter(entry => entry.isFile()).length;

// Every file is sent under the name card.pdf.
const REFUSED = {
  'no document': [],
  'six documents': Array(6).fill(PDF),
  'one byte over 10 MB': [PDF, pdfOf(TEN_MEGABYTES + 1)],
  'an empty file': [''],
  'a web page': [PDF, '<html><script>alert(1)</script>'],
  'an SVG picture': ['<svg xmlns="http://www.w3.org/2000/svg"/>'],
  'a GIF picture': [await sharp(PNG).gif().toBuffer()],
  'a page that starts like a JPEG': [
    Buffer.from('\xff\xd8\xff<html>', 'latin1'),
  ],
};
for (const [name, documents] of Object.entries(REFUSED)) {
  test(`${name} is refused: what was typed stays on the page, and nothing on the server`, async () => {
    const reply = await apply('bad@test.example', documents);
    assert.equal(reply.statusCode, 400);
    assert.match(
      reply.body,
      /value="site-a".*value="Made Up Applicant".*id="documents-problem"/s,
    );
    assert.deepEqual(
      await server.rows('users', { email: 'bad@test.example' }),
      [],
    );
    assert.equal(filesKept(), 0);
  });
}

test('a form for an address in use keeps no file', async () => {
  assert.equal((await apply(DEMO_ACCOUNTS.officer.email)).statusCode, 303);
  assert.equal(filesKept(), 0);
});

test('five documents of up to 10 MB come back whole, typed by their content, and each opening is in the trail', async () => {
  const jpeg = await sharp(PNG).jpeg().toBuffer();
  const sent = [
    [pdfOf(TEN_MEGABYTES), 'application/pdf'],
    [PDF, 'application/pdf'],
    [pdfOf(100), 'application/pdf'],
    [PNG, 'image/png'],
    [jpeg, 'image/jpeg'],
  ];
  await apply(
    'good@test.example',
    sent.map(([bytes]) => bytes),
  );
  const admin = await signedInVisitor(server, DEMO_ACCOUNTS.admin);
  for (const [bytes, type] of sent) {
    const [{ id }] = await server.rows('documents', {
      sizeBytes: bytes.length,
    });
    const { headers, rawPayload } = await admin.get(`/portal/documents/${id}`);
    assert.ok(rawPayload.equals(bytes));
    assert.equal(headers['content-type'], type);
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.equal(headers['cache-control'], 'no-store');
  }
  assert.equal(
    (await server.rows('auditTrail', { action: 'document_opened' })).length,
    5,
  );
});
