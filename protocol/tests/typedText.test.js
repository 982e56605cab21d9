import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  hasValidCheckDigit,
  parseLookupId,
  parseNationalId,
  parsePhone,
  parseProgramId,
  parseQrPayload,
  parseWholeNumber,
} from '../identifiers.js';
import { cleanEmail, cleanLine, cleanNote } from '../text.js';

function assertAllRead(parse, expected, ...spellings) {
  for (const typed of spellings)
    assert.deepEqual(parse(typed), expected, JSON.stringify(typed));
}

test('leading zeros do not count in a QR code or a search', () => {
  for (const parse of [parseQrPayload, parseLookupId]) {
    assertAllRead(
      parse,
      { value: '00001' },
      '1',
      '00001',
      '0000000001',
      ' 00001\r\n',
      '๐๐๐๐๑',
      '\ufeff1',
    );
    assertAllRead(
      parse,
      { problem: 'not_program_id' },
      '',
      'hello',
      '12.5',
      '1e5',
      '12345678901',
    );
  }
  assertAllRead(
    parseQrPayload,
    { problem: 'not_program_id' },
    '2027-01-06',
    '-1',
  );
});

test('a typed registration needs 5 to 10 digits', () => {
  assertAllRead(
    parseProgramId,
    { value: '12345' },
    '12345',
    '๑๒๓๔๕',
    '12 345',
    '12–345',
    '0012345',
    '123\u200b45',
  );
  assertAllRead(
    parseProgramId,
    { problem: 'program_id_digits' },
    '1234',
    '12345678901',
    '1234a',
  );
});

test('a national ID may be typed as the card prints it', () => {
  assertAllRead(
    parseNationalId,
    { value: '1234567890121' },
    '1 2345 67890 12 1',
    '1-2345-67890-12-1',
    '๑๒๓๔๕๖๗๘๙๐๑๒๑',
  );
  assertAllRead(
    parseNationalId,
    { problem: 'national_id_digits' },
    '123456789012',
    '12345678901234',
  );
  assert.deepEqual(['1234567890121', '1234567890122'].map(hasValidCheckDigit), [
    true,
    false,
  ]);
});

test('a phone number may be typed with +66, spaces, dashes or Thai digits', () => {
  assertAllRead(
    parsePhone,
    { value: '0812345678' },
    '081-234-5678',
    '+66 81 234 5678',
    '+66 (0)81 234 5678',
    '66812345678',
    '๐๘๑๒๓๔๕๖๗๘',
  );
  assertAllRead(
    parsePhone,
    { value: '0661234567' },
    '066 123 4567',
    '+66661234567',
  );
  assertAllRead(
    parsePhone,
    { value: '043123456' },
    '(043) 123456',
    '+6643123456',
  );
  assertAllRead(parsePhone, { value: null }, '', ' ', '-');
  assertAllRead(
    parsePhone,
    { problem: 'phone_digits' },
    '12345',
    '+1 555 123 4567',
  );
});

test('a size is never guessed from a sign, a range or a fraction', () => {
  assertAllRead(parseWholeNumber, { value: 25 }, '25', ' ๒๕ ', '025');
  assertAllRead(
    parseWholeNumber,
    { problem: 'whole_number' },
    '-1',
    '2-5',
    '2.5',
    '2,5',
    '2 5',
  );
});

test('case, spaces and zero-width characters around an e-mail address do not count', () => {
  assertAllRead(
    cleanEmail,
    'a@site.example',
    ' A@Site.Example\u00a0',
    '\u200ba@site.example',
  );
});

test('Thai marks typed in another order give the same text', () => {
  assertAllRead(
    cleanLine,
    'น้ำ',
    'น\u0e33\u0e49',
    'น\u0e4d\u0e49\u0e32',
    'น\u0e49\u0e4d\u0e32',
    'น้\u0e49ำ',
  );
  assertAllRead(cleanLine, 'ที่', 'ท\u0e48\u0e35', 'ท\u0e35\u200b\u0e48');
  assertAllRead(cleanLine, 'ปุ่น', 'ป\u0e48\u0e38น');
  assertAllRead(cleanLine, 'ศักดิ์', 'ศักด\u0e4c\u0e34');
  assertAllRead(cleanLine, 'แก้ว หมู่ 5', ' เเก้ว \u00a0หมู่ ๕\n');
});

test('clean text stays as it is, so phone and server store the same', () => {
  const unit = fc.constantFrom(...'กเแาำิุ่้์ํ \u200b\r\n๑😀', 'e\u0301 ');
  fc.assert(
    fc.property(fc.string({ unit }), typed => {
      for (const clean of [cleanLine, cleanNote])
        assert.equal(clean(clean(typed)), clean(typed));
    }),
    { seed: 1, numRuns: 20_000 },
  );
});
