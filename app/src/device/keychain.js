import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const entryFor = name => ({ service: `th.cca.capture.${name}` });

export async function readSecret(name) {
  const found = await getGenericPassword(entryFor(name));
  return found ? found.password : null;
}

export async function writeSecret(name, text) {
  const stored = await setGenericPassword(name, text, {
    ...entryFor(name),
    // Readable while the screen is off, so that an upload under way can finish.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    // Android's keystore, with no fingerprint prompt on top of the app's PIN.
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!stored) {
    throw new Error(`The keychain did not store ${name}`);
  }
}

export async function deleteSecret(name) {
  await resetGenericPassword(entryFor(name));
}
