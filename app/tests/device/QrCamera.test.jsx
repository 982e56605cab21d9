import { act, render } from '@testing-library/react-native';
import { watchForeground } from '../../src/device/foreground';
import QrCamera from '../../src/device/QrCamera';
import { breakCamera, phone, showQrCode } from '../support/fakePhone.js';
import { onEachSystem } from './onEachSystem.js';

jest.useFakeTimers();

async function openScanner(active = true) {
  const told = [];
  render(
    <QrCamera
      active={active}
      onCode={text => told.push(text)}
      onUnavailable={reason => told.push({ reason })}
    />,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  return told;
}

onEachSystem(() => {
  test('the first scan after install asks for the camera, does not lock, and reads a code', async () => {
    const onReturn = jest.fn();
    const stop = watchForeground({ onLeave() {}, onReturn });
    const told = await openScanner();
    showQrCode(undefined);
    showQrCode('00001');
    stop();
    expect(told).toEqual(['00001']);
    expect(onReturn.mock.calls).toEqual([[{ mustLock: false }]]);
  });

  test('a refusal is reported as denied', async () => {
    phone.allowsCamera = false;
    expect(await openScanner()).toEqual([{ reason: 'denied' }]);
  });
});

test('a paused scanner reports no code', async () => {
  const told = await openScanner(false);
  showQrCode('00001');
  expect(told).toEqual([]);
});

test('a scanner that cannot load is reported as failed', async () => {
  const told = await openScanner();
  breakCamera('code-scanner/cannot-load-model');
  expect(told).toEqual([{ reason: 'failed' }]);
});

test('a device with no back camera is reported as failed', async () => {
  phone.hasCamera = false;
  const told = await openScanner();
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(told).toEqual([{ reason: 'failed' }]);
});
