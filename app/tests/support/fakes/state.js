import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// The space catches a path that is taken for a URI, or the reverse.
const base = mkdtempSync(join(tmpdir(), 'fake phone '));

/** What the fake libraries share, and what a test may set. */
export const state = { base };

export function resetState() {
  rmSync(base, { recursive: true, force: true });
  Object.assign(state, {
    home: join(base, 'install'),
    freeBytes: 8e9,
    secrets: new Map(),
    keychainError: null,
    online: true,
    connected: false,
    cameraPermission: 'not-determined',
    allowsCamera: true,
    hasCamera: true,
    nextPicture: null,
    // url => {status, body}, or {cutOff: true}
    answerDownload: () => ({ status: 404, body: '{}' }),
    // sql => an error message, to make that statement fail
    failStatement: () => null,
  });
  makeFolders();
}

export const folder = name => join(state.home, name);

export function makeFolders() {
  for (const name of ['files', 'cache', 'external cache', 'tmp']) {
    mkdirSync(folder(name), { recursive: true });
  }
}

resetState();
