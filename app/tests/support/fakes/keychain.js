import { state } from './state.js';

export * from 'react-native-keychain/src/enums';

function secrets() {
  if (state.keychainError) {
    throw state.keychainError;
  }
  return state.secrets;
}

export async function setGenericPassword(username, password, options) {
  if (!username || !password) {
    throw new Error('you passed empty or null username/password');
  }
  secrets().set(options.service, { username, password, ...options });
  return { service: options.service, storage: options.storage };
}

export const getGenericPassword = async ({ service }) =>
  secrets().get(service) ?? false;

export async function resetGenericPassword({ service }) {
  secrets().delete(service);
  return true;
}
