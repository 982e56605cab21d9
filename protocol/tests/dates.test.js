import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ageOn,
  bangkokDay,
  formatDay,
  formatInstant,
  parseDay,
} from '../dates.js';

test('29/02/2503 is stored as 1960-02-29 and shown as typed', () => {
  assert.deepEqual(parseDay('29/02/2503'), { value: '1960-02-29' });
  assert.equal(formatDay('1960-02-29', 'th'), '29/02/2503');
  assert.equal(formatDay('1960-02-29', 'en'), '29/02/1960');
});

test('a date may be typed in either era, with any usual separator or none', () => {
  for (const typed of [
    '5/3/2510',
    '05-03-1967',
    '5.3.2510',
    '5 3 2510',
    '05032510',
    '๕/๓/๒๕๑๐',
    '1967-03-05',
    '2510-03-05',
  ]) {
    assert.deepEqual(parseDay(typed), { value: '1967-03-05' }, typed);
  }
});

test('a birth year alone counts from 1 January', () => {
  assert.deepEqual(parseDay('2503', { yearAlone: true }), {
    value: '1960-01-01',
  });
  assert.deepEqual(parseDay('2503'), { problem: 'date_format' });
});

test('a date that is unreal or ambiguous names its fault', () => {
  const faults = {
    '29/02/2504': 'date_unreal',
    '02/13/2503': 'date_unreal',
    19600229: 'date_unreal',
    '5/3/10': 'date_short_year',
    soon: 'date_format',
  };
  for (const [typed, problem] of Object.entries(faults))
    assert.deepEqual(parseDay(typed), { problem }, typed);
});

test("the day is Bangkok's, and age turns on the birthday", () => {
  assert.equal(bangkokDay('2027-01-05T16:59:59Z'), '2027-01-05');
  assert.equal(formatInstant('2027-01-05T17:00:00Z', 'th'), '06/01/2570 00:00');
  assert.deepEqual(
    [ageOn('2009-01-06', '2027-01-05'), ageOn('2009-01-06', '2027-01-06')],
    [17, 18],
  );
});
