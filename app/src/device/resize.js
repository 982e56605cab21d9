import ImageEditor from '@react-native-community/image-editor';
import ImageResizer from 'react-native-image-resizer';
import { DeviceError } from './DeviceError.js';
import { openFile, pathOf, rethrowCheckingDisk } from './disk.js';
import {
  JPEG_QUALITY,
  LONGEST_SIDE_PX,
  areaToKeep,
  checkPictureFile,
} from './pictureRules.js';

async function cropped(picture, { x, y, width, height }) {
  if (width === picture.width && height === picture.height) {
    return picture;
  }
  // On Android the result lies as the original did, and only a JPEG carries the tag that says so.
  return ImageEditor.cropImage(picture.uri, {
    offset: { x, y },
    size: { width, height },
    format: 'jpeg',
    quality: 1,
  });
}

// Always run, even on a small picture: this is what turns it upright and drops EXIF.
function resized({ uri }) {
  const rotation = 0;
  const outputFolder = null;
  const keepMeta = false;
  return ImageResizer.createResizedImage(
    uri,
    LONGEST_SIDE_PX,
    LONGEST_SIDE_PX,
    'JPEG',
    JPEG_QUALITY * 100,
    rotation,
    outputFolder,
    keepMeta,
    { mode: 'contain', onlyScaleDown: true },
  );
}

export async function makeJpeg(picture, crop) {
  const area = areaToKeep(picture, crop);
  await checkPictureFile(await openFile(pathOf(picture.uri)));
  const { uri, width, height, size } = await cropped(picture, area)
    .then(resized)
    .catch(rethrowCheckingDisk)
    .catch(error => {
      throw error instanceof DeviceError
        ? error
        : new DeviceError('not_a_picture', error);
    });
  return { uri, widthPx: width, heightPx: height, sizeBytes: size };
}
