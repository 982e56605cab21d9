// Helpers that the phone's database, files, picker and resize share. No browser twin needs them.
import {
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  read,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { DeviceError, rethrowNamingFullDisk } from './DeviceError.js';

const NEARLY_FULL_BYTES = 10 * 1024 * 1024;

// Worked out at each start, because an iOS update moves the app's folder.
export const privateFolder = name => `${DocumentDirectoryPath}/${name}`;

/** iOS leaves the folder out of backups. On Android the manifest does that for all files. */
export async function makePrivateFolder(name) {
  const path = privateFolder(name);
  await mkdir(path, { NSURLIsExcludedFromBackupKey: true });
  return path;
}

export async function removeIfPresent(path) {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

// react-native-fs drops "file://" but leaves the rest of a URI encoded.
export const pathOf = uri => decodeURI(uri.replace(/^file:\/\//, ''));

export const uriOf = path => `file://${encodeURI(path)}`;

/** A file as pictureRules.js reads it. */
export async function openFile(path) {
  const { size } = await stat(path);
  return {
    size,
    read: async (start, length) =>
      atob(await read(path, length, start, 'base64')),
  };
}

export async function freeBytes() {
  return (await getFSInfo()).freeSpace;
}

/** The picture libraries hide a full disk behind a general error or a shortened copy. */
export async function rethrowCheckingDisk(error) {
  if ((await freeBytes()) < NEARLY_FULL_BYTES) {
    throw new DeviceError('storage_full', error);
  }
  rethrowNamingFullDisk(error);
}
