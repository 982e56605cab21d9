// A browser has no keychain, which is why only the demo serves this build.
const keyFor = name => `secret.${name}`;

export const readSecret = async name => localStorage.getItem(keyFor(name));

export const writeSecret = async (name, text) =>
  localStorage.setItem(keyFor(name), text);

export const deleteSecret = async name => localStorage.removeItem(keyFor(name));
