import administration from './administration.js';
import applicant from './applicant.js';
import common from './common.js';
import trail from './trail.js';

/** The first is the default. Every text is a pair in this order. */
export const LANGUAGES = ['th', 'en'];

export const TEXTS = new Map(
  Object.entries({ ...common, ...applicant, ...administration, ...trail }),
);

/** `t` answers plain text with its {places} filled in; the views escape it. */
export const wordsIn = language => ({
  has: key => TEXTS.has(key),
  t(key, values) {
    const text = TEXTS.get(key)[LANGUAGES.indexOf(language)];
    return text.replace(/\{(\w+)\}/g, (place, name) => values[name]);
  },
});
