import { Platform } from 'react-native';
import { duringOwnDialog, watchForeground } from '../../src/device/foreground';
import { setAppState } from '../support/fakePhone.js';

const MINUTE = 60000;
let events;
let stop;

const setClockBy = ms => jest.setSystemTime(Date.now() + ms);

// Android gives the dialog's result first, and says "active" after.
async function useDialog(meanwhile = () => {}) {
  await duringOwnDialog(async () => {
    setAppState('background');
    meanwhile();
  });
  setAppState('active');
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  events = [];
  stop = watchForeground({
    onLeave: () => events.push('left'),
    onReturn: ({ mustLock }) => events.push(mustLock ? 'lock' : 'stay'),
  });
});
afterEach(() => stop());

test('a short return from our own dialog does not lock, and the next absence does', async () => {
  await useDialog(() => jest.advanceTimersByTime(2 * MINUTE));
  setAppState('background', 'active');
  expect(events).toEqual(['left', 'stay', 'left', 'lock']);
});

test.each([
  ['a long stay', () => jest.advanceTimersByTime(2 * MINUTE + 1)],
  ['a sleep, which stops the steady clock', () => setClockBy(60 * MINUTE)],
  ['a clock set back', () => setClockBy(-MINUTE)],
  [
    'a long stay that a clock set back would hide',
    () => {
      jest.advanceTimersByTime(10 * MINUTE);
      setClockBy(-9 * MINUTE);
    },
  ],
])('%s in a dialog locks', async (_, meanwhile) => {
  await useDialog(meanwhile);
  expect(events).toEqual(['left', 'lock']);
});

test('a dialog that failed excuses nothing afterwards', async () => {
  await expect(
    duringOwnDialog(() => Promise.reject(new Error('no'))),
  ).rejects.toThrow('no');
  setAppState('background', 'active');
  expect(events).toEqual(['left', 'lock']);
});

test('on iOS only "background" locks, also while the picker is open', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  setAppState('inactive', 'active');
  setAppState('inactive', 'background', 'inactive', 'active');
  await useDialog();
  expect(events).toEqual(['left', 'stay', 'left', 'lock', 'left', 'lock']);
});
