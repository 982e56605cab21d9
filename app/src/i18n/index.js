import { createInstance } from 'i18next';
import { textsIn } from './allTexts.js';

/** Each under its own name for itself. The first is the default. */
export const LANGUAGES = [
  { value: 'th', label: 'ไทย' },
  { value: 'en', label: 'English' },
];

export const i18n = createInstance();

i18n.init({
  lng: LANGUAGES[0].value,
  fallbackLng: LANGUAGES[0].value,
  resources: Object.fromEntries(
    LANGUAGES.map(({ value }) => [value, { translation: textsIn(value) }]),
  ),
  initAsync: false,
  // React Native shows text as it is.
  interpolation: { escapeValue: false },
});
