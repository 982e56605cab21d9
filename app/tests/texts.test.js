import { PROBLEMS } from '../../protocol/problems.js';
import { textsIn } from '../src/i18n/allTexts.js';

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [[prefix + key, text]]
      : flatten(text, `${prefix}${key}.`),
  );

// English may spell out a count of one, so its `_other` form is the one compared.
const placeholdersIn = language =>
  Object.fromEntries(
    flatten(textsIn(language))
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [
        key.replace(/_other$/, ''),
        [...new Set(text.match(/(?<={{)\w+/g))].sort(),
      ]),
  );

test('Thai and English have the same keys and placeholders', () => {
  expect(placeholdersIn('th')).toEqual(placeholdersIn('en'));
});

test('Thai has no plural forms, which a phone would miss for a count of one', () => {
  const keys = flatten(textsIn('th')).map(([key]) => key);
  expect(keys.filter(key => /_(one|other)$/.test(key))).toEqual([]);
});

test('every problem with a field has its words', () => {
  expect(Object.keys(textsIn('th').problems)).toEqual(
    expect.arrayContaining(Object.keys(PROBLEMS)),
  );
});
