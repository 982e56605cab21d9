import {
  deleteSecret,
  readSecret,
  writeSecret,
} from '../../src/device/keychain';
import { phone } from '../support/fakePhone.js';

test('secrets are kept apart by name', async () => {
  await writeSecret('session', 'สมชาย');
  await writeSecret('pin', 'hash');
  await deleteSecret('pin');
  expect([await readSecret('session'), await readSecret('pin')]).toEqual([
    'สมชาย',
    null,
  ]);
});

test('a secret never moves to another phone, and asks for no fingerprint', async () => {
  await writeSecret('session', 'token');
  expect([...phone.secrets.values()]).toMatchObject([
    {
      accessible: expect.stringMatching(/ThisDeviceOnly$/),
      storage: 'KeystoreAESGCM_NoAuth',
    },
  ]);
});

test('a keychain that fails is not mistaken for an empty one', async () => {
  phone.keychainError = new Error('Keystore operation failed');
  await expect(readSecret('session')).rejects.toThrow('Keystore');
});
