import * as z from 'zod';
import { LIMITS } from '../../protocol/limits.js';
import { RECORD_SCHEMAS } from '../../protocol/recordSchemas.js';
import * as replies from '../../protocol/replySchemas.js';
import {
  imageFields,
  lostCommitsRequest,
  uploadRequest,
} from '../../protocol/requestSchemas.js';

// The server reads these lists in two steps, and a description shows only the first.
const itemOf = list => list.out.element;
const listOf = item => z.array(item).max(LIMITS.uploadRecords);

const changeOfAnyType = z.discriminatedUnion(
  'entityType',
  Object.entries(RECORD_SCHEMAS).map(([type, data]) =>
    itemOf(uploadRequest.shape.records).extend({
      entityType: z.literal(type),
      data,
    }),
  ),
);

/** What the route table cannot tell about each API route. `errors` gives codes by status. */
export const OPERATIONS = {
  'GET /health': {
    operationId: 'checkHealth',
    summary: 'Tell whether the server and its database answer',
    reply: replies.healthReply,
    errors: { 503: ['database_down'] },
  },
  'POST /auth/login': {
    operationId: 'signIn',
    summary: 'Sign in as an approved officer or supervisor',
    reply: replies.loginReply,
    errors: {
      401: ['invalid_credentials'],
      403: ['not_approved'],
      409: ['site_lost', 'records_lost'],
      429: ['too_many_tries'],
    },
  },
  'GET /auth/session': {
    operationId: 'checkSession',
    summary: 'Check the token, and report the count of unsent records',
    reply: replies.sessionReply,
  },
  'POST /auth/logout': {
    operationId: 'signOut',
    summary: 'End the token',
    reply: replies.emptyReply,
  },
  'GET /sync/download': {
    operationId: 'download',
    summary: "Get a page of the site's records that changed since a cursor",
    reply: replies.downloadReply,
    errors: { 409: ['cursor_unknown'] },
  },
  'POST /sync/upload': {
    operationId: 'upload',
    summary: 'Send changes, each decided on its own and safe to repeat',
    body: uploadRequest.extend({ records: listOf(changeOfAnyType) }),
    reply: replies.uploadReply,
    errors: { 409: ['cursor_unknown'] },
  },
  'POST /sync/lost': {
    operationId: 'findLostCommits',
    summary: 'Ask which of these commits a restore has lost',
    body: lostCommitsRequest.extend({
      commits: listOf(itemOf(lostCommitsRequest.shape.commits)),
    }),
    reply: replies.lostCommitsReply,
  },
  'POST /images': {
    operationId: 'addImage',
    summary: 'Add a JPEG to a visit; the same id again stores nothing new',
    bodyType: 'multipart/form-data',
    body: imageFields.extend({
      file: z
        .file()
        .mime('image/jpeg')
        .describe(
          `At most ${LIMITS.imageSidePx} px a side and ${LIMITS.imageBytes} bytes.`,
        ),
    }),
    reply: replies.imageReply,
    errors: {
      400: ['not_a_jpeg'],
      404: ['missing_parent'],
      409: ['too_many_images', 'wrong_site', 'cursor_unknown'],
      413: ['image_too_large'],
    },
  },
  'GET /images/:id': {
    operationId: 'getImage',
    summary: "Get the JPEG of one of the site's images",
    replyType: 'image/jpeg',
    reply: z.file().mime('image/jpeg'),
    errors: { 404: ['not_found'] },
  },
};
