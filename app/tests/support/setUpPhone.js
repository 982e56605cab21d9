// Runs before each Jest file: the app's own device files run, on fakes of the native libraries.
import { webcrypto } from 'node:crypto';
import { rmSync } from 'node:fs';
import missingOnHermes from '../../scripts/missingOnHermes.cjs';
import { fakeAppState } from './fakes/appState.js';
import { loadSqlite, sqliteBinding } from './fakes/sqlite.js';
import { resetState, state } from './fakes/state.js';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./fakes/fileSystem.js'),
);
jest.mock(
  '@react-native-community/image-editor',
  () => require('./fakes/pictures.js').imageEditor,
);
jest.mock('@react-native-community/netinfo', () =>
  require('./fakes/netInfo.js'),
);
jest.mock(
  'react-native-image-picker',
  () => require('./fakes/pictures.js').imagePicker,
);
jest.mock(
  'react-native-image-resizer',
  () => require('./fakes/pictures.js').imageResizer,
);
jest.mock('react-native-keychain', () => require('./fakes/keychain.js'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-vision-camera', () =>
  require('./fakes/visionCamera.jsx'),
);

global.__QuickSQLiteProxy = sqliteBinding;
process.env.CCA_SERVER_URL = 'https://server.example';

// Node shares these two with Jest itself, so they are replaced, not cut down. The phone has the same polyfill.
const {
  AbortController,
  AbortSignal,
} = require('abort-controller/dist/abort-controller');
const crypto = { getRandomValues: array => webcrypto.getRandomValues(array) };
for (const [name, value] of Object.entries({
  AbortController,
  AbortSignal,
  crypto,
})) {
  Object.defineProperty(global, name, {
    value,
    configurable: true,
    writable: true,
  });
}

for (const path of missingOnHermes.map(name => name.split('.'))) {
  const last = path.pop();
  delete path.reduce((owner, key) => owner[key], global)[last];
}

beforeAll(loadSqlite);
beforeEach(() => {
  resetState();
  fakeAppState();
});
afterAll(() => rmSync(state.base, { recursive: true, force: true }));
