import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import sharp from 'sharp';
import {
  makeJpeg,
  storeImage,
  storePerson,
} from '../server/tests/support/records.js';
import { answer, goHome, openFromMenu, type } from './support/capture.js';
import { openImages, pick, save, tiles } from './support/images.js';
import { heldFor, readyPhone, syncFromHome, upload } from './support/sync.js';
import { startWorld } from './support/world.js';

const world = await startWorld();
const { server } = world;
const colleague = await server.as('officer2');
const onServer = heldFor(colleague);
after(world.close);

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'gray' } });
const filesOn = phone =>
  phone.page.evaluate(
    async () => (await (await caches.open('images')).keys()).length,
  );

async function storedFile({ visit }, region) {
  const [{ remoteKey }] = await onServer('images', {
    visitId: visit.id,
    region,
  });
  return sharp(await readFile(join(server.filesFolder, remoteKey))).metadata();
}

test('check 9: image upload after reconnect', async () => {
  const person = await storePerson(colleague);
  const phone = await readyPhone(world);
  await phone.goOffline();
  await openImages(phone, person);

  const sideways = blank(4032, 3024)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '16/1 26/1 0/1' },
    });
  await pick(phone, await sideways.jpeg().toBuffer(), 'camera');
  await save(phone, 'liver');

  await pick(phone, await blank(800, 600).png().toBuffer());
  const handle = phone.page.getByTestId('crop-bottom-right');
  await handle.hover();
  await phone.checkAccessibility();
  const from = await handle.boundingBox();
  const origin = await phone.page.getByTestId('crop-top-left').boundingBox();
  await phone.page.mouse.down();
  await phone.page.mouse.move(
    (from.x + origin.x + from.width) / 2,
    from.y + from.height / 2,
    { steps: 4 },
  );
  await phone.page.mouse.up();
  await save(phone, 'kidney');

  await pick(phone, await makeJpeg());
  await save(phone, 'other');
  await tiles(phone, 'pending').nth(2).waitFor();
  await phone.checkAccessibility();

  await phone.goOnline();
  await goHome(phone);
  await syncFromHome(phone, upload);
  await openImages(phone, person);
  assert.equal(await tiles(phone, 'uploaded').count(), 3);
  assert.equal(
    (await onServer('images', { visitId: person.visit.id })).length,
    3,
  );
  const { width, height, exif } = await storedFile(person, 'liver');
  assert.deepEqual([width, height, exif], [1536, 2048, undefined]);
  const cropped = await storedFile(person, 'kidney');
  assert.ok(
    Math.abs(cropped.width - 400) < 5 && cropped.height === 600,
    `${cropped.width} by ${cropped.height}`,
  );
});

test('when the server’s disk fills at the fifth image of an upload, only those stored show as uploaded', async t => {
  const person = await storePerson(colleague);
  for (let held = 0; held < 14; held++)
    await storeImage(colleague, person.visit);
  const phone = await readyPhone(world);
  await openImages(phone, person);
  for (let held = 14; held < 20; held++) {
    await pick(phone, await makeJpeg());
    await save(phone);
  }
  await phone.see('images.error.too_many_images');

  const { save: saveFile } = server.files;
  let room = 4;
  t.mock.method(server.files, 'save', (...file) =>
    room-- > 0
      ? saveFile(...file)
      : Promise.reject(Object.assign(new Error(), { code: 'ENOSPC' })),
  );
  await goHome(phone);
  await syncFromHome(phone, async () => {
    assert.ok(
      (await upload(phone, 'failed')).includes(
        phone.t('sync.error.server_full'),
      ),
    );
  });
  await openImages(phone, person);
  const shown = await Promise.all(
    ['uploaded', 'failed', 'pending'].map(state => tiles(phone, state).count()),
  );
  assert.deepEqual(shown, [18, 1, 1]);
  assert.equal(
    (await onServer('images', { visitId: person.visit.id })).length,
    18,
  );

  room = Infinity;
  await phone.tap('common.retry');
  await tiles(phone, 'uploaded').nth(19).waitFor();
});

test('bad files and a full disk get clear messages, and signing out leaves no picture', async () => {
  const person = await storePerson(colleague);
  const phone = await readyPhone(world);
  await phone.page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 1e8, usage: 0 });
  });
  await openImages(phone, person);
  await phone.see('images.lowSpace');

  const jpeg = await makeJpeg(400, 300);
  for (const [file, code] of [
    [Buffer.from('a letter'), 'not_a_picture'],
    [await blank(8200, 8200).jpeg().toBuffer(), 'picture_too_large'],
    [jpeg.subarray(0, 5000), 'not_a_picture'],
  ]) {
    await pick(phone, file);
    await phone.see(`images.error.${code}`);
  }

  await phone.page.evaluate(() => {
    const { put } = Cache.prototype;
    Cache.prototype.put = async () => {
      Cache.prototype.put = put;
      throw new DOMException('', 'QuotaExceededError');
    };
  });
  await pick(phone, jpeg);
  await answer(phone, { region: 'liver' });
  await phone.tap('common.save');
  await phone.see('images.error.storage_full');
  assert.equal(await filesOn(phone), 0);
  await save(phone);
  await phone.see('images.count', { held: 1, most: 20 });
  assert.equal(await filesOn(phone), 1);

  await goHome(phone);
  await openFromMenu(phone, 'settings.title');
  await phone.tap('settings.signOut');
  await phone.tap('settings.signOutAnyway');
  await phone.field('auth.email').waitFor();
  assert.equal(await filesOn(phone), 0);
});

test('another phone’s image is fetched when opened, and can be changed until its visit is submitted', async () => {
  const [draft, submitted] = [
    await storePerson(colleague, 'draft'),
    await storePerson(colleague),
  ];
  const { id } = await storeImage(colleague, draft.visit);
  await storeImage(colleague, submitted.visit);
  const phone = await readyPhone(world);
  await phone.goOffline();
  await openImages(phone, submitted);
  await tiles(phone, 'uploaded').click();
  await phone.see('images.notHere');
  await phone.see('images.error.form_locked');
  await phone.goOnline();
  await phone.tap('common.retry');
  await phone.page.getByTestId('picture').waitFor();
  await phone.checkAccessibility();
  assert.equal(await phone.button('images.delete').count(), 0);

  await goHome(phone);
  await openImages(phone, draft);
  await tiles(phone, 'uploaded').click();
  await type(phone, { caption: 'ไตซ้าย' });
  await save(phone, 'kidney');
  await tiles(phone, 'pending').getByText('ไตซ้าย').click();
  await phone.tap('images.delete');
  await phone.tap('images.deleteConfirm');
  await phone.see('images.none');
  await goHome(phone);
  await syncFromHome(phone, upload);
  assert.ok((await onServer('images', { id }))[0].deletedAt);
});
