import { randomUUID } from 'node:crypto';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { LIMITS } from '../../protocol/limits.js';
import { cleanLine } from '../../protocol/text.js';
import { documentKey } from '../accounts/applications.js';
import { Refusal } from '../http/errors.js';
import { PORTAL_LIMITS } from './forms.js';

const MEGABYTE = 1024 * 1024;
// Well above a full application, so that a few large photographs still get their own message.
const LARGEST_FORM_BYTES = 150 * MEGABYTE;

export const MULTIPART_SETTINGS = {
  throwFileSizeLimit: false,
  limits: {
    fileSize: PORTAL_LIMITS.documentMegabytes * MEGABYTE,
    fieldSize: 4096,
    fields: 20,
    parts: 60,
  },
};

async function mediaTypeOf(bytes) {
  const { mime } = (await fileTypeFromBuffer(bytes).catch(() => null)) ?? {};
  if (mime === 'application/pdf') return mime;
  if (mime !== 'image/jpeg' && mime !== 'image/png') return null;
  return sharp(bytes)
    .metadata()
    .then(
      () => mime,
      () => null,
    );
}

async function* partsOf(request, reply) {
  const tooLarge = new Refusal(413, 'too_large', 'The form is too large.');
  if (request.headers['content-length'] > LARGEST_FORM_BYTES) {
    reply.header('connection', 'close');
    throw tooLarge;
  }
  const parts = request.parts();
  // A body may come in chunks with no length.
  let received = 0;
  request.raw.prependListener('data', chunk => {
    received += chunk.length;
    if (received > LARGEST_FORM_BYTES) request.raw.destroy(tooLarge);
  });
  try {
    for await (const part of parts) {
      yield { ...part, bytes: part.file && (await part.toBuffer()) };
    }
  } catch (error) {
    throw error.statusCode
      ? error
      : new Refusal(400, 'invalid', 'The form did not arrive whole.');
  }
}

/** Answers a problem, or stores the file. Only one is in memory at a time. */
async function receiveDocument({ bytes, file, filename }, documents, files) {
  const name =
    cleanLine([...(filename ?? '')].slice(-LIMITS.nameLength).join('')) || '-';
  if (documents.length === PORTAL_LIMITS.documents)
    return { code: 'documents_many' };
  if (file.truncated) return { code: 'document_large', name };
  const mediaType = await mediaTypeOf(bytes);
  if (!mediaType) return { code: 'document_type', name };
  const id = randomUUID();
  documents.push({ id, name, mediaType, sizeBytes: bytes.length });
  await files.save(documentKey(id), bytes);
}

/**
 * Reads an application form, and hands it to `act`. Its documents are removed
 * afterwards, unless the result has `kept` set.
 */
export async function receiveApplication(request, reply, act) {
  const { files } = request.server;
  const values = {};
  const documents = [];
  let documentProblem;
  let result;
  try {
    for await (const part of partsOf(request, reply)) {
      if (typeof part.value === 'string') values[part.fieldname] = part.value;
      // A file input with nothing chosen still sends an empty part.
      if (part.file && (part.filename || part.bytes.length > 0)) {
        documentProblem ??= await receiveDocument(part, documents, files);
      }
    }
    if (documents.length === 0) documentProblem ??= { code: 'documents_none' };
    result = await act({ values, documents, documentProblem });
    return result;
  } finally {
    if (!result?.kept) {
      await Promise.all(
        documents.map(({ id }) => files.remove(documentKey(id))),
      );
    }
  }
}
