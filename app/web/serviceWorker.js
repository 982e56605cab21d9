/* global BUILD -- vite.config.js puts `{id, files}` ahead of this code. */
const CACHE = `app-${BUILD.id}`;
const PAGE = self.registration.scope;
const addresses = BUILD.files.map(file => PAGE + file);

const fromCache = address =>
  caches.match(address, { cacheName: CACHE, ignoreVary: true });

async function keepThisBuild() {
  const cache = await caches.open(CACHE);
  await cache.addAll([PAGE, ...addresses]);
  await self.skipWaiting();
}

async function dropOlderBuilds() {
  const older = (await caches.keys()).filter(
    name => name.startsWith('app-') && name !== CACHE,
  );
  await Promise.all(older.map(name => caches.delete(name)));
  await self.clients.claim();
}

self.addEventListener('install', event => event.waitUntil(keepThisBuild()));
self.addEventListener('activate', event => event.waitUntil(dropOlderBuilds()));

// Only the build's own files are answered here. API calls pass by untouched.
self.addEventListener('fetch', event => {
  const { request } = event;
  if (request.mode === 'navigate') {
    event.respondWith(fetch(request).catch(() => fromCache(PAGE)));
  } else if (addresses.includes(request.url)) {
    event.respondWith(
      fromCache(request.url).then(kept => kept ?? fetch(request)),
    );
  }
});
