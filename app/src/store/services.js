import { createApi } from '../api/client.js';
import { deviceName, serverUrl } from '../device/buildSettings';
import { openDatabase } from '../device/database';
import * as files from '../device/files';
import { systemGzips } from '../device/gzip';
import * as keychain from '../device/keychain';
import { openPhone } from '../phone.js';
import { createSession } from '../session/session.js';

/** Joins the app's logic to the real devices, for screens and thunks. */
export function createServices() {
  const session = createSession({
    keychain,
    files,
    openDatabase,
    openPhone,
    deviceName,
    connect: access =>
      createApi({ baseUrl: serverUrl, systemGzips, ...access }),
    now: () => Date.now(),
  });
  return {
    session,
    api: session.api,
    get phone() {
      return session.phone;
    },
  };
}
