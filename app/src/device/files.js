import {
  CachesDirectoryPath,
  ExternalCachesDirectoryPath,
  TemporaryDirectoryPath,
  copyFile,
  downloadFile,
  exists,
  moveFile,
  readDir,
} from '@dr.pogodin/react-native-fs';
import {
  makePrivateFolder,
  openFile,
  pathOf,
  privateFolder,
  removeIfPresent,
  rethrowCheckingDisk,
  uriOf,
} from './disk.js';
import { checkFetchedImage } from './pictureRules.js';

export { freeBytes } from './disk.js';

const FOLDER = 'images';
const EXTENSION = '.jpg';
const TIMEOUT_MS = 10000;
// What the picker, the editor and the resizer name their files, on either system.
const LEFTOVER =
  /^(rn_image_picker_lib_temp_|ReactNative_cropped_image_)|\.(jpe?g|png|gif)$/i;

// Names of the files being written now. A wipe empties it, which calls those writes off.
const partsInUse = new Set();
let partCount = 0;

// An ID can come from the server, so it must not be able to name another folder.
const imagePath = id =>
  `${privateFolder(FOLDER)}/${encodeURIComponent(id)}${EXTENSION}`;

const entriesOf = async folder =>
  folder && (await exists(folder)) ? readDir(folder) : [];

const storedImages = async () =>
  (await entriesOf(privateFolder(FOLDER))).filter(({ name }) =>
    name.endsWith(EXTENSION),
  );

/** Lets `write` fill a part file, which takes the image's name only once it is whole. */
async function writeImage(id, write) {
  const name = `${++partCount}.part`;
  const part = `${privateFolder(FOLDER)}/${name}`;
  partsInUse.add(name);
  try {
    await makePrivateFolder(FOLDER);
    // iOS neither copies nor moves over an existing file.
    await removeIfPresent(part);
    await write(part);
    if (!partsInUse.has(name)) {
      throw new Error('The images were wiped meanwhile');
    }
    // An ID's picture never changes, so one that is already here stays.
    if (!(await exists(imagePath(id)))) {
      await moveFile(part, imagePath(id));
    }
  } catch (error) {
    // A refusal by the server stays one, however full the disk is.
    await (error.status ? Promise.reject(error) : rethrowCheckingDisk(error));
  } finally {
    partsInUse.delete(name);
    await removeIfPresent(part);
  }
}

const download = (fromUrl, headers, toFile) =>
  new Promise((resolve, reject) => {
    downloadFile({
      fromUrl,
      headers,
      toFile,
      cacheable: false,
      connectionTimeout: TIMEOUT_MS,
      readTimeout: TIMEOUT_MS,
      // iOS never settles a broken download that it could resume. It calls this instead.
      resumable: () => reject(new Error('The download was cut off')),
    }).promise.then(resolve, reject);
  });

export const storeImageFile = (id, uri) =>
  writeImage(id, part => copyFile(pathOf(uri), part));

export const fetchImageFile = (id, url, headers) =>
  writeImage(id, async part => {
    const { statusCode } = await download(url, headers, part);
    await checkFetchedImage(statusCode, () => openFile(part));
  });

export async function imageFileUri(id) {
  return (await exists(imagePath(id))) ? uriOf(imagePath(id)) : null;
}

export async function imageUploadPart(id) {
  const uri = await imageFileUri(id);
  if (!uri) {
    throw new Error(`Image ${id} has no file here`);
  }
  return { uri, name: `${id}${EXTENSION}`, type: 'image/jpeg' };
}

export const deleteImageFile = id => removeIfPresent(imagePath(id));

export async function listImageFiles() {
  return (await storedImages()).map(({ name }) =>
    decodeURIComponent(name.slice(0, -EXTENSION.length)),
  );
}

export async function imageBytes() {
  return (await storedImages()).reduce((sum, { size }) => sum + size, 0);
}

async function removeFrom(folder, isUnwanted) {
  for (const { name, path } of await entriesOf(folder)) {
    if (isUnwanted(name)) {
      await removeIfPresent(path);
    }
  }
}

export async function clearTemporaryPictures() {
  for (const folder of [
    CachesDirectoryPath,
    ExternalCachesDirectoryPath,
    TemporaryDirectoryPath,
  ]) {
    await removeFrom(folder, name => LEFTOVER.test(name));
  }
  await removeFrom(
    privateFolder(FOLDER),
    name => name.endsWith('.part') && !partsInUse.has(name),
  );
}

export async function wipeFiles() {
  partsInUse.clear();
  await removeIfPresent(privateFolder(FOLDER));
  await clearTemporaryPictures();
}
