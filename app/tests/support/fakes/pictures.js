// The picker, the editor and the resizer, working on real pictures through the root package's sharp.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { passThroughDialog } from './appState.js';
import { write } from './fileSystem.js';
import { folder, state } from './state.js';

const isAndroid = () => Platform.OS === 'android';

// The phones' decoders accept a picture that is cut off.
const decode = bytes => require('sharp')(bytes, { failOn: 'none' });

const bytesAt = uri => readFileSync(fileURLToPath(uri));

function save(where, name, bytes) {
  const path = join(folder(where), name);
  write(path, bytes);
  return pathToFileURL(path).href;
}

async function pick({ saveToPhotos }) {
  if (isAndroid()) {
    passThroughDialog();
  }
  const bytes = state.nextPicture;
  if (!bytes) {
    return { didCancel: true };
  }
  if (saveToPhotos) {
    throw new Error("A patient's picture reached the gallery");
  }
  // The picker swallows a failed write, and hands over what fitted.
  const copied = bytes.subarray(0, state.freeBytes);
  const uri = isAndroid()
    ? save('cache', `rn_image_picker_lib_temp_${randomUUID()}.jpg`, copied)
    : save('tmp', `${randomUUID()}.jpg`, copied);
  const { autoOrient } = await decode(copied)
    .metadata()
    .catch(() => ({ autoOrient: { width: -1, height: -1 } }));
  return { assets: [{ uri, fileSize: copied.length, ...autoOrient }] };
}

export const imagePicker = {
  launchImageLibrary: pick,
  async launchCamera(options) {
    if (!state.hasCamera) {
      return { errorCode: 'camera_unavailable' };
    }
    if (state.cameraPermission !== 'granted') {
      return {
        errorCode: 'others',
        errorMessage: 'you have to obtain the same',
      };
    }
    return pick(options);
  },
};

export const imageEditor = {
  async cropImage(uri, { offset, size }) {
    const bytes = await decode(bytesAt(uri))
      .autoOrient()
      .extract({ left: offset.x, top: offset.y, ...size })
      // Android copies EXIF, GPS included.
      .keepExif()
      .jpeg({ quality: 100 })
      .toBuffer();
    const name = `ReactNative_cropped_image_${randomUUID()}.jpg`;
    return {
      uri: save(isAndroid() ? 'external cache' : 'cache', name, bytes),
      ...size,
    };
  },
};

export const imageResizer = {
  async createResizedImage(
    uri,
    width,
    height,
    format,
    quality,
    rotation,
    outputPath,
    keepMeta,
    { onlyScaleDown },
  ) {
    try {
      const picture = decode(bytesAt(uri))
        .autoOrient()
        .rotate(rotation)
        .resize(width, height, {
          fit: 'inside',
          withoutEnlargement: onlyScaleDown,
        })
        .toFormat(format.toLowerCase(), { quality });
      const { data, info } = await (
        keepMeta ? picture.keepExif() : picture
      ).toBuffer({ resolveWithObject: true });
      const name = `${randomUUID()}.${isAndroid() ? 'JPEG' : 'jpg'}`;
      return {
        uri: save(outputPath ?? 'cache', name, data),
        width: info.width,
        height: info.height,
        size: info.size,
      };
    } catch {
      // A bare string, and on iOS one that does not say why.
      return Promise.reject("Can't save the image.");
    }
  },
};
