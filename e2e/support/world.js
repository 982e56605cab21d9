import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { after, afterEach } from 'node:test';
import { fileURLToPath } from 'node:url';
import demoRoutes from '../../server/demo/routes.js';
import { seedRecords } from '../../server/demo/seed.js';
import { startTestServer } from '../../server/tests/support/server.js';
import { openBrowserPhone } from './browserPhone.js';

const appFolder = resolve(
  process.env.APP_BUILD ??
    fileURLToPath(new URL('../../app/dist', import.meta.url)),
);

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
export async function startWorld({ extend, ...options } = {}) {
  assert.ok(
    existsSync(resolve(appFolder, 'index.html')),
    `No app is built in ${appFolder}. Run: npm run build:web --prefix app`,
  );
  const server = await startTestServer({
    ...options,
    async extend(app) {
      await extend?.(app);
      app.register(demoRoutes, { appFolder });
    },
  });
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
