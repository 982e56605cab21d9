// A `file` here is `{size, read(start, length)}`, and `read` gives one character for each byte.
import { LIMITS } from '../../../protocol/limits.js';
import { DeviceError } from './DeviceError.js';

export const LONGEST_SIDE_PX = LIMITS.imageSidePx;
export const JPEG_QUALITY = 0.9;

const MOST_BYTES = 50 * 1024 * 1024;
// Above a 64-megapixel camera. Cropping holds four bytes a pixel in memory.
const MOST_PIXELS = 65_000_000;
const MOST_JPEG_SEGMENTS = 1000;
const CHUNK_BYTES = 32 * 1024;

const JPEG_START = '\xff\xd8\xff';
const JPEG_SCAN = '\xff\xda';
const JPEG_END = '\xff\xd9';
const PNG_START = '\x89PNG';
const PNG_END = 'IEND';

const startsWith = async (file, mark) =>
  file.size > mark.length && (await file.read(0, mark.length)) === mark;

// From the end backwards: the mark is last, unless a camera has added its own data after it.
async function hasMarkAfter(file, mark, first) {
  for (let end = file.size; end > first; end -= CHUNK_BYTES - mark.length) {
    const start = Math.max(first, end - CHUNK_BYTES);
    if ((await file.read(start, end - start)).includes(mark)) {
      return true;
    }
  }
  return false;
}

async function isWholeJpeg(file) {
  if (!(await startsWith(file, JPEG_START))) {
    return false;
  }
  // Step over the headers, where a thumbnail has an end mark of its own.
  let at = 2;
  for (let step = 0; step < MOST_JPEG_SEGMENTS && at + 4 <= file.size; step++) {
    const head = await file.read(at, 4);
    if (head.startsWith(JPEG_SCAN)) {
      return hasMarkAfter(file, JPEG_END, at);
    }
    const isPadding = head[0] !== '\xff' || head[1] === '\xff';
    at += isPadding ? 1 : 2 + head.charCodeAt(2) * 256 + head.charCodeAt(3);
  }
  return false;
}

// Decoders fill the missing part of a JPEG or PNG with a flat colour, and say nothing.
async function isCutOff(file) {
  if (await startsWith(file, JPEG_START)) {
    return !(await isWholeJpeg(file));
  }
  return (
    (await startsWith(file, PNG_START)) &&
    !(await hasMarkAfter(file, PNG_END, 0))
  );
}

export async function checkPictureFile(file) {
  if (file.size > MOST_BYTES) {
    throw new DeviceError('picture_too_large');
  }
  if (await isCutOff(file)) {
    throw new DeviceError('not_a_picture');
  }
}

export function checkPictureSize({ width, height }) {
  if (width * height > MOST_PIXELS) {
    throw new DeviceError('picture_too_large');
  }
  // The picker gives 0 or -1 for what it cannot decode. A sliver would shrink to no pixels.
  const shortSide = Math.min(width, height);
  if (
    !(shortSide >= 1) ||
    Math.max(width, height) / shortSide > LONGEST_SIDE_PX
  ) {
    throw new DeviceError('not_a_picture');
  }
}

const within = (value, least, most) =>
  Math.min(Math.max(Math.round(value), least), most);

/** The part to keep, in whole pixels and inside the picture. */
export function areaToKeep(picture, crop = null) {
  const wanted = crop ?? { x: 0, y: 0, ...picture };
  const x = within(wanted.x, 0, picture.width - 1);
  const y = within(wanted.y, 0, picture.height - 1);
  const area = {
    x,
    y,
    width: within(wanted.width, 1, picture.width - x),
    height: within(wanted.height, 1, picture.height - y),
  };
  checkPictureSize(area);
  return area;
}

/** Refuses a fetched image unless the server sent a whole JPEG. `open` gives the file. */
export async function checkFetchedImage(status, open) {
  if (status !== 200) {
    throw Object.assign(new Error(`The server answered ${status}`), { status });
  }
  if (!(await isWholeJpeg(await open()))) {
    throw new DeviceError('not_a_picture');
  }
}
