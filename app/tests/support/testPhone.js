import axios from 'axios';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../../server/demo/accounts.js';
import { createApi } from '../../src/api/client.js';
import { openPhone } from '../../src/phone.js';
import { openPhoneSqlite } from './phoneSqlite.js';

/** The interface of src/device/files.js, in memory. A picture's `uri` is its bytes. */
export function memoryFiles() {
  const stored = new Map();
  return {
    stored,
    storeImageFile: async (id, bytes) => stored.set(id, bytes),
    imageFileUri: async id => (stored.has(id) ? `memory:${id}` : null),
    imageUploadPart: async id =>
      new File([stored.get(id)], 'image.jpg', { type: 'image/jpeg' }),
    async fetchImageFile(id, url, headers) {
      const reply = await fetch(url, { headers });
      if (!reply.ok) {
        throw Object.assign(new Error('The file was refused'), {
          status: reply.status,
        });
      }
      stored.set(id, Buffer.from(await reply.arrayBuffer()));
    },
    deleteImageFile: async id => stored.delete(id),
    listImageFiles: async () => [...stored.keys()],
    clearTemporaryPictures: async () => {},
    wipeFiles: async () => stored.clear(),
  };
}

export const lineDown = config =>
  Promise.reject(new axios.AxiosError('Network Error', 'ERR_NETWORK', config));

export const timeOut = config =>
  Promise.reject(new axios.AxiosError('Timed out', 'ETIMEDOUT', config));

// A fault stands between the phone and the line: (config, send) => reply.
export const loseReply = async (config, send) => {
  await send();
  return lineDown(config);
};

export const wifiPage = async config => ({
  status: 200,
  data: '<html>',
  headers: {},
  config,
});

/** An error page that is not ours, as a proxy gives. */
export const failWith = status => config =>
  Promise.reject(
    new axios.AxiosError('Failed', 'ERR_BAD_RESPONSE', config, null, {
      status,
      data: '<html>',
    }),
  );

const overHttp = axios.getAdapter('http');

/**
 * The app's real database code and engine on SQLite 3.39, signed in to a real server.
 * Set `fault` to meddle with requests, and `clockAheadMs` to make its clock wrong.
 */
export async function testPhone(
  { url },
  who,
  { db: ownDb, session, ...apiOptions } = {},
) {
  const db = ownDb ?? (await openPhoneSqlite());
  const self = {
    db,
    files: memoryFiles(),
    fault: null,
    clockAheadMs: 0,
    requests: [],
    sleeps: [],
  };
  const api = createApi({
    baseUrl: url,
    getToken: () => self.session?.token,
    adapter(config) {
      self.requests.push(config.url);
      const send = () => overHttp(config);
      return self.fault ? self.fault(config, send) : send();
    },
    ...apiOptions,
  });

  /** Forgets everything that is not on disk, as a killed app does. */
  self.restart = async () => {
    const now = () => Date.now() + self.clockAheadMs;
    const sleep = async ms => ms > 0 && self.sleeps.push(ms);
    Object.assign(
      self,
      await openPhone({ db, files: self.files, api, now, sleep }),
    );
    await self.useSession(self.session);
  };
  self.signIn = async account => {
    self.session = await api.login({
      email: (DEMO_ACCOUNTS[account] ?? account).email,
      password: DEMO_PASSWORD,
    });
    await self.restart();
  };
  self.syncBothWays = async () => [
    await self.sync.upload(),
    await self.sync.download(),
  ];

  self.session = session;
  await (session ? self.restart() : self.signIn(who));
  return self;
}
