// What a Jest test can do to the phone. Each test starts with a fresh one: online, empty, camera not yet asked for.
import { readdirSync, renameSync, rmSync } from 'node:fs';
import { join, relative } from 'node:path';
import { folder, makeFolders, state } from './fakes/state.js';

export { setAppState } from './fakes/appState.js';
export { setOnline } from './fakes/netInfo.js';
export { breakCamera, showQrCode } from './fakes/visionCamera.jsx';
// Set its fields to bring on a fault: fakes/state.js lists them.
export { state as phone };

export const filesOnPhone = () =>
  readdirSync(state.home, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => relative(state.home, join(entry.parentPath, entry.name)));

/** As an iOS update does: the app's folder moves, and its caches are emptied. */
export function updateApp() {
  rmSync(folder('cache'), { recursive: true });
  rmSync(folder('tmp'), { recursive: true });
  const moved = `${state.home} updated`;
  renameSync(state.home, moved);
  state.home = moved;
  makeFolders();
}
