import sharp from 'sharp';
import { makeJpeg } from '../../src/device/resize';
import { phone } from '../support/fakePhone.js';
import { onEachSystem } from './onEachSystem.js';
import { bytesAt, pick, plain, sidewaysPhoto, smallJpeg } from './photos.js';

const cutOff = bytes => bytes.subarray(0, bytes.length - 40);
const refusal = code => ({ name: 'DeviceError', code });

onEachSystem(() => {
  test('a sideways photo with GPS tags becomes an upright 1536×2048 JPEG without EXIF', async () => {
    const picture = await pick(await sidewaysPhoto(), 'camera');
    expect(picture).toMatchObject({ width: 3024, height: 4032 });

    const jpeg = await makeJpeg(picture);
    const bytes = bytesAt(jpeg.uri);
    expect(jpeg).toMatchObject({
      widthPx: 1536,
      heightPx: 2048,
      sizeBytes: bytes.length,
    });
    const { format, width, height, exif } = await sharp(bytes).metadata();
    expect([format, width, height, exif]).toEqual([
      'jpeg',
      1536,
      2048,
      undefined,
    ]);
  });

  test('a refused or missing camera is named, and the gallery still works', async () => {
    phone.allowsCamera = false;
    await expect(pick(await smallJpeg(), 'camera')).rejects.toMatchObject(
      refusal('permission_denied'),
    );
    Object.assign(phone, { cameraPermission: 'granted', hasCamera: false });
    await expect(pick(await smallJpeg(), 'camera')).rejects.toMatchObject(
      refusal('camera_unavailable'),
    );
    expect(await pick(await smallJpeg())).toMatchObject({ width: 640 });
  });
});

test('a crop is in upright pixels, and is held inside the picture', async () => {
  const picture = await pick(await sidewaysPhoto());
  const jpeg = await makeJpeg(picture, {
    x: 2523.6,
    y: -5,
    width: 9999,
    height: 300.2,
  });
  expect(jpeg).toMatchObject({ widthPx: 500, heightPx: 300 });
  const kept = sharp(bytesAt(jpeg.uri));
  expect((await kept.stats()).dominant.r).toBeGreaterThan(200);
  expect((await kept.metadata()).exif).toBeUndefined();
});

test('a small PNG becomes a JPEG of the same size', async () => {
  const jpeg = await makeJpeg(
    await pick(await plain(300, 200).png().toBuffer()),
  );
  expect(await sharp(bytesAt(jpeg.uri)).metadata()).toMatchObject({
    format: 'jpeg',
    width: 300,
    height: 200,
  });
});

test('cancelling gives null', async () => {
  expect(await pick(null)).toBeNull();
});

test("a motion photo, with a film after the JPEG's end, is accepted", async () => {
  const bytes = Buffer.concat([await smallJpeg(), Buffer.alloc(200000, 1)]);
  expect(await pick(bytes)).toMatchObject({ width: 640, height: 480 });
});

async function withThumbnail() {
  const [photo, thumbnail] = [
    await smallJpeg(),
    await plain(8, 8).jpeg().toBuffer(),
  ];
  const header = Buffer.from([0xff, 0xe5, 0, 0]);
  header.writeUInt16BE(thumbnail.length + 2, 2);
  return Buffer.concat([
    photo.subarray(0, 2),
    header,
    thumbnail,
    photo.subarray(2),
  ]);
}

test.each([
  ['a text file', 'not_a_picture', async () => Buffer.from('not a picture')],
  ['a cut-off JPEG', 'not_a_picture', async () => cutOff(await smallJpeg())],
  [
    'a cut-off JPEG with a whole thumbnail',
    'not_a_picture',
    async () => cutOff(await withThumbnail()),
  ],
  [
    'a cut-off PNG',
    'not_a_picture',
    async () => cutOff(await plain(300, 200).png().toBuffer()),
  ],
  ['a sliver', 'not_a_picture', () => plain(5000, 1).png().toBuffer()],
  [
    'a file over 50 MB',
    'picture_too_large',
    async () => Buffer.concat([await smallJpeg(), Buffer.alloc(50 * 2 ** 20)]),
  ],
  [
    'a picture over 65 megapixels',
    'picture_too_large',
    () => plain(8100, 8100).jpeg().toBuffer(),
  ],
])('%s is refused as %s', async (_, code, make) => {
  await expect(pick(await make())).rejects.toMatchObject(refusal(code));
});

test('a full disk is not blamed on the picture', async () => {
  const picture = await pick(await smallJpeg());
  phone.freeBytes = 500;
  await expect(makeJpeg(picture)).rejects.toMatchObject(
    refusal('storage_full'),
  );
  await expect(pick(await smallJpeg())).rejects.toMatchObject(
    refusal('storage_full'),
  );
});
