import { changeOf } from '../../demo/madeUpRecords.js';

/** Calls the API in process, with one bearer token or none. */
export function callerWith(app, token) {
  const send = (method, url, options = {}) =>
    app.inject({
      method,
      url,
      ...options,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...options.headers,
      },
    });
  const upload = async (...records) =>
    (await send('POST', '/sync/upload', { payload: { records } })).json()
      .results;
  const download = async (query = {}) =>
    (await send('GET', '/sync/download', { query })).json();

  return {
    token,
    send,
    upload,
    download,
    /** Uploads one record, and answers its result. */
    change: async (type, data, overrides) =>
      (await upload(changeOf(type, data, overrides)))[0],
    /** Uploads a record that must be accepted, and answers it at its new version. */
    async store(type, data, overrides) {
      const [{ outcome, changeId, ...stamp }] = await upload(
        changeOf(type, data, overrides),
      );
      if (outcome !== 'accepted')
        throw new Error(`${changeId}: ${JSON.stringify(stamp)}`);
      return { ...data, ...stamp };
    },
    sendImage(fields, bytes) {
      const payload = new FormData();
      for (const [name, value] of Object.entries(fields))
        payload.append(name, value);
      if (bytes)
        payload.append(
          'file',
          new Blob([bytes], { type: 'image/jpeg' }),
          'image.jpg',
        );
      return send('POST', '/images', { payload });
    },
  };
}
