import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { DECISIONS } from '../../accounts/decisions.js';
import { TEXTS } from '../../portal/texts/index.js';
import { TRAIL_ACTIONS } from '../../portal/texts/trail.js';

const fromRoot = path =>
  fileURLToPath(new URL(`../../../${path}`, import.meta.url));
const read = path => readFileSync(fromRoot(path), 'utf8');
const sourceOf = (...folders) =>
  folders
    .flatMap(folder =>
      readdirSync(fromRoot(`server/${folder}`), { recursive: true })
        .filter(name => /\.(js|eta)$/.test(name) && !name.startsWith('texts'))
        .map(name => read(join('server', folder, name))),
    )
    .join('\n');

/** The quoted codes in each stretch of source that the pattern finds. */
const codesIn = (source, pattern) => [
  ...new Set(
    source
      .match(pattern)
      .flatMap(text => text.match(/(?<=')[a-z][\w.]+(?=')/g) ?? []),
  ),
];
const unworded = (group, codes) =>
  codes.filter(code => !TEXTS.has(group + code));

const portal = sourceOf('portal');
const server =
  portal + sourceOf('accounts', 'commands', 'images', 'routes', 'sync');

test('every text is in Thai and in English, with the same places', () => {
  const placesOf = text => text.match(/\{\w+\}/g)?.sort();
  for (const [key, [thai, english]] of TEXTS) {
    if (key === 'otherLanguage') continue;
    assert.match(thai, /[ก-๛]/, key);
    assert.match(english, /^[^ก-๛]+$/, key);
    assert.deepEqual(placesOf(thai), placesOf(english), key);
  }
});

test('the actions that the server writes, those with a text and those in the manual are the same', () => {
  const written = codesIn(
    server,
    /(?<!=== )\baction: (?:\w+ === '\w+' )?[^,\n]+|(?:granting|denying|entryAbout)\(.*|'record_(?:created|changed|deleted)'/g,
  ).filter(code => code !== 'conflict');
  assert.deepEqual(written.sort(), TRAIL_ACTIONS.toSorted());
  const manual = read('docs/access.md');
  assert.deepEqual(
    written.filter(action => !manual.includes(`\`${action}\``)),
    [],
  );
});

test('every reason for a refusal in the trail has a text', () => {
  const reasons = codesIn(
    server,
    /\b(?:refused|conflict)\('\w+'|trailReason: '\w+'/g,
  );
  const signIn = [
    'invalid_credentials',
    'not_approved',
    'records_lost',
    'too_many_tries',
  ];
  assert.deepEqual(unworded('reason.', [...reasons, ...signIn]), []);
});

test('every problem, error and notice of the portal has a text', () => {
  const problems = [
    ...codesIn(
      portal,
      /'(?:password_(?!changed|reset)|documents?_(?!opened)|code_|unsent_|site_exists|site_not_)\w*'|problem(?::| =) '\w+'/g,
    ),
    ...codesIn(
      read('protocol/dates.js'),
      /'date_(?:format|short_year|unreal)'/g,
    ),
    ...['required', 'too_long', 'invalid', 'person_unknown', 'site_unknown'],
  ];
  assert.deepEqual(unworded('problem.', problems), []);
  const errors = codesIn(
    portal + read('server/http/errors.js'),
    /Refusal\(\s*\d+,\s*'(?!not_signed_in)\w+'/g,
  );
  assert.deepEqual(unworded('error.', errors), []);
  const notices = codesIn(portal, /finish\([^;]*;/g).filter(
    code => code !== 'decided',
  );
  assert.deepEqual(
    unworded('done.', [...notices, ...Object.keys(DECISIONS)]),
    [],
  );
  assert.deepEqual(unworded('', codesIn(portal, /\bt\('[\w.]+'/g)), []);
});
