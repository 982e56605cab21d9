import { findFaults } from '../../scripts/checkBundle.js';
import { runNode } from './projectFiles.js';

const faultsIn = (source, line) =>
  findFaults(
    line,
    {
      version: 3,
      names: [],
      sources: [`/repo/app/${source}`],
      mappings: 'AAAA',
    },
    '/repo/app',
  );

test.each([
  [
    'src/a.js',
    'new TextDecoder()',
    'src/a.js uses TextDecoder, which Hermes lacks',
  ],
  [
    '../protocol/a.js',
    'rows.toSorted()',
    '../protocol/a.js uses Array.prototype.toSorted, which Hermes lacks',
  ],
  [
    'src/a.js',
    '(0, _utils.bytesToUtf8)(bytes)',
    'src/a.js uses bytesToUtf8, which Hermes lacks',
  ],
  ['tests/support/a.js', '', 'tests/support/a.js must not ship'],
  ['src/device/files.web.js', '', 'src/device/files.web.js must not ship'],
  [
    '../node_modules/zod/index.js',
    '',
    '../node_modules/zod/index.js must not ship',
  ],
])('the bundle check finds the fault in %s: %s', (source, line, fault) => {
  expect(faultsIn(source, line)).toEqual([fault]);
});

test('Jest runs without what Hermes lacks', () => {
  expect([
    global.TextDecoder,
    global.structuredClone,
    Intl.PluralRules,
    [].toSorted,
  ]).toEqual(Array(4).fill(undefined));
});

test.each(['', 'http://cca.example'])(
  'Metro refuses a release for the address "%s"',
  address => {
    const script =
      "require('./metro.config.cjs').transformer.getTransformOptions([], { dev: false })";
    expect(() =>
      runNode(['--input-type=commonjs', '--eval', script], {
        CCA_SERVER_URL: address,
      }),
    ).toThrow('CCA_SERVER_URL must be');
  },
);
