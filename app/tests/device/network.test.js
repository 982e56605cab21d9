import { DeviceEventEmitter, NativeModules } from 'react-native';

jest.unmock('@react-native-community/netinfo');
jest.useFakeTimers();

NativeModules.RNCNetInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({ type: 'none', isConnected: false }),
};
const { watchConnection, watchNetwork } = require('../../src/device/network');

let seen;
let stop;

async function systemSays(state, thenWaitMs = 0) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await jest.advanceTimersByTimeAsync(thenWaitMs);
}

beforeEach(async () => {
  global.fetch = jest.fn(async () => ({ status: 200 }));
  seen = [];
  stop = watchNetwork(online => seen.push(online));
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(async () => {
  await systemSays({ isConnected: false });
  stop();
});

test('follows the connection, and asks only our server', async () => {
  await systemSays({ isConnected: true });
  await systemSays({ isConnected: false });
  expect(seen).toEqual([false, true, false]);
  expect(fetch.mock.calls.map(([url]) => url)).toEqual([
    'https://server.example/health',
  ]);
});

test('is online when Android says "no internet" but our server answers', async () => {
  await systemSays({ isConnected: true, isInternetReachable: false });
  await systemSays({ isConnected: true, isInternetReachable: false });
  expect(seen.at(-1)).toBe(true);
});

test('is offline on Wi-Fi that does not reach our server, until it does', async () => {
  fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
  await systemSays({ isConnected: true });
  expect(seen).toEqual([false]);
  await jest.advanceTimersByTimeAsync(10000);
  expect(seen).toEqual([false, true]);
});

test('is connected on Wi-Fi that does not reach our server', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  const listener = jest.fn();
  const stopWatching = watchConnection(listener);
  expect(listener).toHaveBeenLastCalledWith(false);
  await systemSays({ isConnected: true });
  expect(listener).toHaveBeenLastCalledWith(true);
  stopWatching();
});
