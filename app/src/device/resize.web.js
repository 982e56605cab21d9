import { blobAt, decodePicture, temporaryUri } from './browser/blobs.js';
import { JPEG_QUALITY, LONGEST_SIDE_PX, areaToKeep } from './pictureRules.js';

export async function makeJpeg(picture, crop) {
  const { x, y, width, height } = areaToKeep(picture, crop);
  const scale = Math.min(1, LONGEST_SIDE_PX / Math.max(width, height));
  const widthPx = Math.round(width * scale);
  const heightPx = Math.round(height * scale);

  const bitmap = await decodePicture(await blobAt(picture.uri));
  const canvas = new OffscreenCanvas(widthPx, heightPx);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, x, y, width, height, 0, 0, widthPx, heightPx);
  bitmap.close();

  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return { uri: temporaryUri(jpeg), widthPx, heightPx, sizeBytes: jpeg.size };
}
