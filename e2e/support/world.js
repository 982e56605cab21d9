import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { seedRecords } from '../../server/demo/seed.js';
import { startAppServer } from './appServer.js';
import { openBrowserPhone } from './browserPhone.js';

const openPhones = [];

async function closePhones() {
  const phones = openPhones.splice(0);
  await Promise.all(phones.map(phone => phone.close()));
  assert.deepEqual(
    phones.flatMap(phone => phone.pageErrors),
    [],
  );
}

// Every phone ends with its test, and an uncaught error in its page fails that test.
afterEach(closePhones);
after(closePhones);

/** The real server with the demo's accounts and records, and phones that run the app's browser build. */
export async function startWorld(options) {
  const server = await startAppServer(options);
  await seedRecords(server.database);

  return {
    server,

    /** `camera` is the text of the QR code in front of it, or 'denied'. */
    async newPhone(settings) {
      const phone = await openBrowserPhone(`${server.url}/app/`, settings);
      openPhones.push(phone);
      return phone;
    },

    close: () => closePhones().finally(server.close),
  };
}
