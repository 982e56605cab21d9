// Cache Storage keeps the images: it stores a whole entry or none.
import { blobAt, dropTemporaryUris, openBlob } from './browser/blobs.js';
import { rethrowNamingFullDisk } from './DeviceError.js';
import { checkFetchedImage } from './pictureRules.js';

const CACHE = 'images';
const PREFIX = `${window.location.origin}/stored-images/`;
const TIMEOUT_MS = 60000;

const shownUris = new Map();
const keyFor = id => PREFIX + encodeURIComponent(id);

const storedBlob = async id =>
  (await caches.match(keyFor(id), { cacheName: CACHE }))?.blob();

// The cache is opened first, so that a write that a wipe overtakes lands in the deleted one.
async function writeImage(id, read) {
  const cache = await caches.open(CACHE);
  await cache
    .put(keyFor(id), new Response(await read()))
    .catch(rethrowNamingFullDisk);
}

function forgetUri(id) {
  URL.revokeObjectURL(shownUris.get(id));
  shownUris.delete(id);
}

export const storeImageFile = (id, uri) => writeImage(id, () => blobAt(uri));

export const fetchImageFile = (id, url, headers) =>
  writeImage(id, async () => {
    const reply = await fetch(url, {
      headers,
      cache: 'no-store',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const blob = await reply.blob();
    await checkFetchedImage(reply.status, () => openBlob(blob));
    return blob;
  });

export async function imageFileUri(id) {
  const blob = await storedBlob(id);
  if (!blob) {
    return null;
  }
  if (!shownUris.has(id)) {
    shownUris.set(id, URL.createObjectURL(blob));
  }
  return shownUris.get(id);
}

export async function imageUploadPart(id) {
  const blob = await storedBlob(id);
  if (!blob) {
    throw new Error(`Image ${id} has no file here`);
  }
  return new File([blob], `${id}.jpg`, { type: 'image/jpeg' });
}

export async function deleteImageFile(id) {
  forgetUri(id);
  await (await caches.open(CACHE)).delete(keyFor(id));
}

export async function listImageFiles() {
  const requests = await (await caches.open(CACHE)).keys();
  return requests.map(({ url }) =>
    decodeURIComponent(url.slice(PREFIX.length)),
  );
}

export async function imageBytes() {
  const blobs = await Promise.all((await listImageFiles()).map(storedBlob));
  return blobs.reduce((sum, blob) => sum + (blob?.size ?? 0), 0);
}

export async function freeBytes() {
  const { quota, usage } = await navigator.storage.estimate();
  return quota - usage;
}

export const clearTemporaryPictures = async () => dropTemporaryUris();

export async function wipeFiles() {
  [...shownUris.keys()].forEach(forgetUri);
  dropTemporaryUris();
  await caches.delete(CACHE);
}
