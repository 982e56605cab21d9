import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  goHome,
  onDetail,
  phoneAtHome,
  register,
  textField,
} from './support/capture.js';
import { startWorld } from './support/world.js';

const world = await startWorld();
after(world.close);

test('check 4: QR to existing record', async () => {
  const phone = await phoneAtHome(world, { camera: '00001' });
  await phone.goOffline();
  await register(phone, { programId: '00001' });
  await goHome(phone);

  await phone.tap('home.scan');
  await onDetail(phone);
  await phone.page.getByText(/^00001 · Age/).waitFor();

  // The scanner was replaced, and only once.
  await phone.tap('common.back');
  await phone.button('home.scan').waitFor();
});

test('check 5: QR to unknown ID', async () => {
  const phone = await phoneAtHome(world, { camera: 'https://example.org' });
  // Field fault: the first scan after install is made offline.
  await phone.goOffline();
  await phone.tap('home.scan');
  await phone.see('scan.notParticipant');
  await phone.checkAccessibility();
  await phone.tap('common.close');

  await phone.showQr('99999');
  await phone.tap('home.scan');
  await phone.tap('scan.register');
  await phone.button('common.save').waitFor();
  assert.equal(await textField(phone, 'programId').inputValue(), '99999');
});

test('check 6: QR without camera access', async () => {
  const phone = await phoneAtHome(world, { camera: 'denied' });
  await phone.tap('home.scan');
  await phone.see('scan.camera.denied');
  await phone.checkAccessibility();

  await textField(phone, 'programId').fill('๙๙ ๙๙๘');
  await phone.tap('scan.find');
  await phone.see('scan.unknownTitle', { id: '99998' });
});

test('a scanner that fails gives way to manual entry', async () => {
  const phone = await phoneAtHome(world);
  await phone.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('In use', 'NotReadableError'));
  });
  await phone.tap('home.scan');
  await phone.see('scan.camera.failed');
  assert.ok(await textField(phone, 'programId').isEditable());
});
