import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import demoRoutes from '../../server/demo/routes.js';
import { startTestServer } from '../../server/tests/support/server.js';

const appFolder = resolve(
  process.env.APP_BUILD ??
    fileURLToPath(new URL('../../app/dist', import.meta.url)),
);

/** The real server with the demo's accounts and no records. It serves the app's browser build at /app/. */
export function startAppServer({ extend, ...options } = {}) {
  assert.ok(
    existsSync(resolve(appFolder, 'index.html')),
    `No app is built in ${appFolder}. Run: npm run build:web --prefix app`,
  );
  return startTestServer({
    ...options,
    async extend(app) {
      await extend?.(app);
      app.register(demoRoutes, { appFolder });
    },
  });
}
