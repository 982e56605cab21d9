import sharp from 'sharp';
import { LIMITS } from '../../protocol/limits.js';
import { readWith } from '../../protocol/problems.js';
import { imageFields } from '../../protocol/requestSchemas.js';
import { invalid, Refusal } from '../http/errors.js';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

export const UPLOAD_LIMITS = {
  files: 1,
  fileSize: LIMITS.imageBytes,
  fields: 10,
  fieldSize: 4096,
};

const badFile = (status, code, message) =>
  new Refusal(status, code, `file ${message}`, { file: 'invalid' });

const tooLarge = () =>
  badFile(
    413,
    'image_too_large',
    `must be at most ${LIMITS.imageSidePx} px a side and ${LIMITS.imageBytes} bytes`,
  );

function notJpeg() {
  throw badFile(400, 'not_a_jpeg', 'is not a whole JPEG picture');
}

async function measureJpeg(bytes) {
  // Checked first, so that no other format's decoder ever sees the bytes.
  if (!bytes.subarray(0, JPEG_START.length).equals(JPEG_START)) notJpeg();
  const picture = sharp(bytes, { limitInputPixels: false });
  const { width, height } = await picture.metadata().catch(notJpeg);
  if (Math.max(width, height) > LIMITS.imageSidePx) throw tooLarge();
  // Only decoding it to the end shows a file that was cut off.
  await picture.raw().toBuffer().catch(notJpeg);
  return { widthPx: width, heightPx: height, sizeBytes: bytes.length };
}

async function readParts(request) {
  const texts = new Map();
  let bytes;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') texts.set(part.fieldname, part.value);
      else if (part.fieldname === 'file') bytes = await part.toBuffer();
      else part.file.resume();
    }
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
    throw new Refusal(
      400,
      'invalid',
      `body is not a readable multipart form: ${error.message}`,
    );
  }
  return { texts: Object.fromEntries(texts), bytes };
}

/** The checked fields, bytes and size of an uploaded image. */
export async function readImageUpload(request) {
  const { texts, bytes } = await readParts(request);
  const { value: fields, problems } = readWith(imageFields, texts);
  if (problems || !bytes)
    throw invalid({ ...problems, ...(!bytes && { file: 'required' }) });
  return { fields, bytes, size: await measureJpeg(bytes) };
}
