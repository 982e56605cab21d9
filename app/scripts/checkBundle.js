import { relative } from 'node:path';
import { TraceMap, originalPositionFor } from '@jridgewell/trace-mapping';
import missingOnHermes from './missingOnHermes.cjs';

// Uses inside libraries that were read and found harmless, with the reason.
const HARMLESS = {
  // It defines the one with the other, and calls neither.
  '@noble/ciphers': ['TextDecoder', 'bytesToUtf8'],
  // These look before they use it.
  axios: ['ReadableStream'],
  fflate: ['TextDecoder'],
  uuid: ['crypto.randomUUID'],
  // It falls back to one/other plurals. The texts use no list or relative time format.
  i18next: [
    'Intl.ListFormat',
    'Intl.Locale',
    'Intl.PluralRules',
    'Intl.RelativeTimeFormat',
  ],
  // A private function of the same name.
  'react-native': ['structuredClone'],
};

const MUST_NOT_SHIP =
  /^(tests|web|scripts|\.\.\/(server|node_modules|protocol\/tests))\/|^src\/.*(\.web\.jsx?$|\/browser\/)/;

const COMMENT = /^\s*(\/\/|\/?\*)/;

const packageOf = source =>
  source.match(/.*node_modules\/((@[^/]+\/)?[^/]+)/)?.[1];

// A method is called on a value, so only its own name shows in the code.
const patternFor = name =>
  new RegExp(
    `${name
      .replace(/^.*\.prototype\./, '.')
      .replaceAll('.', '\\.')
      .replace(/^\w/, '\\b$&')}\\b`,
  );

/** What is wrong with a bundle that is not minified, as lines for the developer. */
export function findFaults(code, map, appFolder) {
  const faults = new Set(
    map.sources
      .map(source => relative(appFolder, source))
      .filter(source => MUST_NOT_SHIP.test(source))
      .map(source => `${source} must not ship`),
  );
  const lines = code.split('\n');
  const positions = new TraceMap(map);
  // Lines that Babel adds at the top of a module are not in the map, so the next mapped line tells.
  function sourceAt(line) {
    const { source } = originalPositionFor(positions, {
      line,
      column: Infinity,
    });
    return source ?? (line < lines.length ? sourceAt(line + 1) : 'index.js');
  }
  for (const name of [...missingOnHermes, 'bytesToUtf8']) {
    const pattern = patternFor(name);
    lines.forEach((line, index) => {
      if (!pattern.test(line) || COMMENT.test(line)) {
        return;
      }
      const source = relative(appFolder, sourceAt(index + 1));
      if (!HARMLESS[packageOf(source)]?.includes(name)) {
        faults.add(`${source} uses ${name}, which Hermes lacks`);
      }
    });
  }
  return [...faults];
}
