import { readSecret, writeSecret } from '../device/keychain';
import { i18n } from './index.js';

// No secret, but the keychain is the one store that a sign-out does not wipe.
const ENTRY = 'language';

export async function restoreLanguage() {
  const language = await readSecret(ENTRY).catch(() => null);
  if (language) await i18n.changeLanguage(language);
}

export async function chooseLanguage(language) {
  await i18n.changeLanguage(language);
  await writeSecret(ENTRY, language);
}
