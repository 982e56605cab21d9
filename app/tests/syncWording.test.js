import { readdirSync, readFileSync } from 'node:fs';
import { uploadReply } from '../../protocol/replySchemas.js';
import {
  causeKey,
  describeSync,
  errorKey,
} from '../src/features/sync/wording.js';
import { textsIn } from '../src/i18n/allTexts.js';
import { i18n } from '../src/i18n/index.js';
import { waysOut } from '../src/sync/waysOut.js';

const { sync, images } = textsIn('en');

const filesIn = folder =>
  readdirSync(folder)
    .filter(name => name.endsWith('.js'))
    .map(name => `${folder}/${name}`);

// Read from the code that raises them, so that a new code without words fails here.
const codesIn = (files, pattern) =>
  files.flatMap(file =>
    [...readFileSync(file, 'utf8').matchAll(pattern)].map(match => match[1]),
  );

function expectWords(codes, ...groups) {
  expect(codes.length).toBeGreaterThan(2);
  expect(codes.filter(code => !groups.some(group => code in group))).toEqual(
    [],
  );
}

const REASONS = uploadReply.shape.results.element.options.flatMap(
  ({ shape }) => shape.reason?.options ?? [],
);

test('every error of the server and the engine has its words', () => {
  const server = [
    ...['http', 'images', 'sync'].flatMap(part => filesIn(`../server/${part}`)),
    '../server/routes/health.js',
    '../server/commands/serve.js',
  ];
  expectWords(
    codesIn(server, /\b[45]\d\d[,:]\s*'(\w+)'/g),
    sync.error,
    sync.cause,
  );
  const engine = [...filesIn('src/api'), ...filesIn('src/sync')];
  expectWords(
    codesIn(engine, /(?:ApiError\(|error: )'(\w+)'/g),
    sync.error,
    sync.cause,
  );
  expectWords(['unreachable', 'server_error', 'server_full'], sync.error);
});

test('every conflict and refusal has a cause, a story and words for its ways out', () => {
  expectWords(REASONS, sync.cause);
  expect(
    Object.keys(sync.cause).filter(reason => !(reason in sync.story)),
  ).toEqual(['not_sent']);
  const ways = REASONS.flatMap(reason =>
    ['conflict', 'refused'].flatMap(outcome =>
      ['officer', 'supervisor'].flatMap(role =>
        waysOut(
          {
            type: 'visit',
            data: { version: 0 },
            unsent: {
              problem: { outcome, reason, fields: { editedBy: 'not_staff' } },
            },
          },
          { role, siteId: 'a', approvalStatus: 'approved' },
        ),
      ),
    ),
  );
  expect([...new Set(ways)].sort()).toEqual(Object.keys(sync.way).sort());
});

test('every reason for not taking a picture has its words', () => {
  const files = [
    'picker',
    'resize',
    'pictureRules',
    'DeviceError',
    '../database/images',
  ].map(name => `src/device/${name}.js`);
  const codes = codesIn(files, /(?:Device|Record)Error\('(\w+)'/g);
  expectWords(
    codes.filter(code => code !== 'invalid'),
    images.error,
  );
});

test('a code from a newer server is never shown raw', () => {
  expect(errorKey('brand_new')).toBe('sync.error.unknown');
  expect(causeKey({ outcome: 'refused', reason: 'brand_new' })).toBe(
    'sync.cause.unknown',
  );
});

test('a sync after a restore says so, and what it sent', () => {
  const entry = {
    direction: 'down',
    result: 'ok',
    message: { restored: true, sent: 1 },
  };
  expect(describeSync(entry, i18n.getFixedT('en')).lines).toEqual([
    sync.restored,
    '1 record sent',
  ]);
});
