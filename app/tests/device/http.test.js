// The API client on React Native's own XMLHttpRequest and FormData. Only the native networking module is faked.

import { Buffer } from 'node:buffer';
import { gunzipSync } from 'node:zlib';
import { DeviceEventEmitter } from 'react-native';

const mockNative = { sendRequest: jest.fn(), abortRequest: jest.fn() };

jest.mock('react-native/Libraries/Network/NativeNetworkingIOS', () => ({
  __esModule: true,
  default: { ...mockNative, addListener() {}, removeListeners() {} },
}));
jest.useFakeTimers();

global.XMLHttpRequest =
  require('react-native/Libraries/Network/XMLHttpRequest').default;
global.FormData = require('react-native/Libraries/Network/FormData').default;
// axios tells a phone from a browser by this.
global.navigator = { product: 'ReactNative' };
const { createApi } = require('../../src/api/client.js');

const REQUEST = 1;
const FILE = { uri: 'file:///images/a.jpg', name: 'a.jpg', type: 'image/jpeg' };
const SERVER = { baseUrl: 'https://server.example', getToken: () => 'token' };
const api = createApi(SERVER);
const emit = (event, ...values) =>
  DeviceEventEmitter.emit(event, [REQUEST, ...values]);

async function start(call) {
  const outcome = call.catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  const [sent, giveId] = mockNative.sendRequest.mock.lastCall;
  giveId(REQUEST);
  return { sent, outcome };
}

function answer(status, body) {
  emit('didReceiveNetworkResponse', status, {}, 'https://server.example');
  emit('didReceiveNetworkData', JSON.stringify(body));
  emit('didCompleteNetworkResponse', null, false);
}

beforeEach(() => mockNative.abortRequest.mockClear());

test('an image goes as a multipart form that names its file, with the token', async () => {
  const { sent, outcome } = await start(
    api.uploadImage({ id: 'a', caption: 'ตับ' }, FILE, 1000),
  );
  expect(sent.headers.authorization).toBe('Bearer token');
  // Android builds the body with this type, and refuses one that is not multipart.
  expect(sent.headers['content-type'] ?? 'multipart/form-data').toBe(
    'multipart/form-data',
  );
  expect(sent.data.formData).toMatchObject([
    { fieldName: 'id', string: 'a' },
    { fieldName: 'caption', string: 'ตับ' },
    {
      fieldName: 'file',
      uri: FILE.uri,
      headers: { 'content-type': 'image/jpeg' },
    },
  ]);
  const image = { id: 'a', version: 1, commit: 'c' };
  answer(200, { image });
  expect(await outcome).toEqual({ image });
});

function gzipOn(OS) {
  let device;
  jest.isolateModules(() => {
    jest.doMock('react-native', () => ({ Platform: { OS } }));
    device = require('../../src/device/gzip');
  });
  return device;
}

// Android gzips the text that it is handed. iOS sends gzipped bytes as they are.
test.each([
  ['android', ({ string }) => string],
  ['ios', ({ base64 }) => gunzipSync(Buffer.from(base64, 'base64'))],
])('on %s, records leave gzipped and labelled so', async (system, textOf) => {
  const records = [{ changeId: 'a', data: { notes: 'กินปลาดิบ 🐟' } }];
  const { sent, outcome } = await start(
    createApi({ ...SERVER, ...gzipOn(system) }).upload(records),
  );
  expect(sent.headers).toMatchObject({
    'content-encoding': 'gzip',
    'content-type': 'application/json',
  });
  expect(JSON.parse(textOf(sent.data))).toEqual({ records });
  answer(200, { results: [{ changeId: 'a' }] });
  expect(await outcome).toEqual({ results: [{ changeId: 'a' }] });
});

test.each([
  [
    'upload',
    () => api.uploadImage({ id: 'a' }, FILE, 1000),
    sent => emit('didSendNetworkData', sent, 1000),
  ],
  // A gzipped reply has no known length.
  [
    'download',
    () => api.download({}),
    got => emit('didReceiveNetworkIncrementalData', ' ', got, -1),
  ],
])(
  'a slow %s lives while it moves, and is aborted once it stands still',
  async (name, call, move) => {
    const { sent, outcome } = await start(call());
    expect(sent).toMatchObject({ timeout: 0, incrementalUpdates: true });
    for (let step = 1; step <= 5; step++) {
      await jest.advanceTimersByTimeAsync(8000);
      move(step);
    }
    expect(mockNative.abortRequest).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(12000);
    expect(mockNative.abortRequest).toHaveBeenCalledWith(REQUEST);
    expect(await outcome).toMatchObject({ code: 'timeout' });
  },
);

test("a refusal keeps the server's code, and a dead line is named", async () => {
  const refused = await start(api.login({}));
  answer(403, { code: 'not_approved' });
  expect(await refused.outcome).toMatchObject({ code: 'not_approved' });

  const unheard = await start(api.login({}));
  emit('didCompleteNetworkResponse', 'Unable to resolve host', false);
  expect(await unheard.outcome).toMatchObject({ code: 'unreachable' });
});
