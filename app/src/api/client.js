import { ENTITIES } from '../../../protocol/entities.js';
import { ApiError } from './ApiError.js';
import { createTransport } from './transport.js';

// A Wi-Fi sign-in page answers anything with 200, so every reply is checked for its shape.

const isText = value => typeof value === 'string';
const isRecord = record =>
  isText(record?.id) && record.version > 0 && isText(record.commit);
const isSession = reply =>
  isText(reply.sessionExpiresAt) &&
  isText(reply.user?.id) &&
  isText(reply.site?.id);

const isPage = page =>
  isText(page.cursor) &&
  Object.values(ENTITIES).every(
    ({ list }) => Array.isArray(page[list]) && page[list].every(isRecord),
  );

const answers = records => reply =>
  reply.results?.length === records.length &&
  records.every(
    ({ changeId }, place) => reply.results[place]?.changeId === changeId,
  );

export function createApi(options) {
  const { request, authorization, cancelAll } = createTransport(options);
  const post = (url, data, rest) =>
    request({ method: 'POST', url, data, ...rest });

  function postLarge(url, body, isReply) {
    const text = JSON.stringify(body);
    return post(url, text, {
      headers: { 'Content-Type': 'application/json' },
      // Without this, axios parses the text again to see whether it is JSON.
      transformRequest: data => data,
      transferBytes: text.length,
      gzipped: true,
      isReply,
    });
  }

  return {
    login: body =>
      post('/auth/login', body, {
        isReply: reply =>
          isSession(reply) && isText(reply.token) && isText(reply.siteKey),
      }),
    session: unsent =>
      request({ url: '/auth/session', params: { unsent }, isReply: isSession }),
    logout: () => post('/auth/logout', {}, { isReply: () => true }),

    download: params =>
      request({
        url: '/sync/download',
        params,
        transferBytes: 0,
        isReply: isPage,
      }),
    upload: (records, seen) =>
      postLarge('/sync/upload', { records, seen }, answers(records)),
    lostCommits: commits =>
      postLarge('/sync/lost', { commits }, reply => Array.isArray(reply.lost)),

    uploadImage(fields, filePart, sizeBytes) {
      const form = new FormData();
      Object.entries(fields)
        .filter(([, value]) => value !== null && value !== undefined)
        .forEach(([name, value]) => form.append(name, value));
      form.append('file', filePart);
      return post('/images', form, {
        // Left unset, React Native's axios labels the body as a URL-encoded form.
        headers: { 'Content-Type': 'multipart/form-data' },
        transferBytes: sizeBytes,
        isReply: reply => isRecord(reply.image),
      });
    },

    /** The file system downloads it, so that its bytes never pass through JavaScript. */
    async downloadImage(id, files) {
      const headers = await authorization();
      try {
        await files.fetchImageFile(
          id,
          `${options.baseUrl}/images/${id}`,
          headers,
        );
      } catch (error) {
        // Only our own server may end the session, so it is asked.
        if (error.status === 401) {
          await request({ url: '/auth/session', isReply: isSession });
        }
        throw error.code === 'storage_full'
          ? error
          : new ApiError(error.status ? 'server_error' : 'unreachable', {
              status: error.status,
            });
      }
    },

    cancelAll,
  };
}
