import { DeviceError } from '../DeviceError.js';
import { checkPictureFile, checkPictureSize } from '../pictureRules.js';

const temporaryUris = new Set();

export function temporaryUri(blob) {
  const uri = URL.createObjectURL(blob);
  temporaryUris.add(uri);
  return uri;
}

export function dropTemporaryUris() {
  temporaryUris.forEach(uri => URL.revokeObjectURL(uri));
  temporaryUris.clear();
}

export const blobAt = async uri => (await fetch(uri)).blob();

/** A blob as pictureRules.js reads it. */
export const openBlob = blob => ({
  size: blob.size,
  async read(start, length) {
    const bytes = await blob.slice(start, start + length).arrayBuffer();
    return String.fromCharCode(...new Uint8Array(bytes));
  },
});

/** Gives an upright bitmap, for the caller to close. */
export async function decodePicture(blob) {
  await checkPictureFile(openBlob(blob));
  const bitmap = await createImageBitmap(blob).catch(error => {
    throw new DeviceError('not_a_picture', error);
  });
  checkPictureSize(bitmap);
  return bitmap;
}
