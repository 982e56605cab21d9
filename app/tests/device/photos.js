import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { storeImageFile } from '../../src/device/files';
import { pickPicture } from '../../src/device/picker';
import { makeJpeg } from '../../src/device/resize';
import { phone } from '../support/fakePhone.js';

export const plain = (width, height, background = 'blue') =>
  sharp({ create: { width, height, channels: 3, background } });

/** Lies on its side, with GPS tags. Seen upright, its top right corner is red. */
export const sidewaysPhoto = async () =>
  plain(4032, 3024)
    .composite([
      {
        input: await plain(1000, 1000, 'red').png().toBuffer(),
        left: 0,
        top: 0,
      },
    ])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '16/1 26/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

export const smallJpeg = () => plain(640, 480).jpeg().toBuffer();

export const bytesAt = uri => readFileSync(fileURLToPath(uri));

export function pick(bytes, source = 'gallery') {
  phone.nextPicture = bytes;
  return pickPicture(source);
}

export async function capture(id) {
  const picture = await pick(await smallJpeg(), 'camera');
  const { uri } = await makeJpeg(picture, {
    x: 0,
    y: 0,
    width: 300,
    height: 200,
  });
  await storeImageFile(id, uri);
  return uri;
}
