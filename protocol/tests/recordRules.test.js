import assert from 'node:assert/strict';
import { test } from 'node:test';
import { birthDateProblem, readRecord } from '../recordRules.js';
import { siteSecrets } from '../siteSecrets.js';
import {
  changeTo,
  normalAnswersFor,
  withConsequences,
} from '../visitAnswers.js';

const NOW = Date.parse('2027-01-05T18:00:00Z');
const ids = { id: crypto.randomUUID(), participantId: crypto.randomUUID() };
const normalVisit = {
  ...ids,
  examDate: '2027-01-06',
  examinerId: 'someone',
  ...normalAnswersFor({}),
  status: 'complete',
};
const problemsOf = change =>
  readRecord('visit', { ...normalVisit, ...change }, NOW).problems;
const mass = {
  massCount: 1,
  massMaxSizeMm: 20,
  massSegments: ['II'],
  conclusion: 'abnormal_non_suspicious',
};

test("an exam may be dated Bangkok's today but not tomorrow", () => {
  assert.equal(problemsOf({}), undefined);
  assert.deepEqual(problemsOf({ examDate: '2027-01-07' }), {
    examDate: 'date_in_future',
  });
});

test('a mass needs a size from 1 to 300 and a segment, and cannot be normal', () => {
  for (const massMaxSizeMm of [1, 300])
    assert.equal(problemsOf({ ...mass, massMaxSizeMm }), undefined);
  for (const massMaxSizeMm of [null, 0, 301]) {
    assert.deepEqual(problemsOf({ ...mass, massMaxSizeMm }), {
      massMaxSizeMm: 'mass_size',
    });
  }
  assert.deepEqual(problemsOf({ ...mass, massSegments: [] }), {
    massSegments: 'required',
  });
  assert.deepEqual(problemsOf({ ...mass, conclusion: 'normal' }), {
    conclusion: 'normal_with_findings',
  });
  assert.deepEqual(problemsOf({ massCount: -1 }), {
    massCount: 'whole_number',
  });
  assert.deepEqual(problemsOf({ massMaxSizeMm: 40 }), {
    massMaxSizeMm: 'needs_mass',
  });
});

test('a draft may be incomplete or inconsistent, and an unanswered question is null', () => {
  assert.equal(
    problemsOf({ status: 'draft', ductDilatation: 'central', kidney: null }),
    undefined,
  );
  assert.equal(
    readRecord('baselineForm', { ...ids, status: 'draft' }, NOW).value
      .familyCca,
    null,
  );
});

test('a suspected case is referred', () => {
  assert.equal(
    withConsequences({ conclusion: 'suspected_cca', followUp: 'annual' })
      .followUp,
    'refer_ct_mri',
  );
  assert.deepEqual(problemsOf({ conclusion: 'suspected_cca' }), {
    followUp: 'must_refer',
  });
});

test('"No abnormal findings" fills only blanks, and goes away after an abnormal answer', () => {
  assert.deepEqual(normalAnswersFor({ ...normalVisit, kidney: null }), {
    kidney: 'normal',
  });
  for (const abnormal of [
    { gallbladder: 'stone' },
    { massCount: 1 },
    { otherFindings: 'ascites' },
  ]) {
    assert.equal(normalAnswersFor(abnormal), null);
  }
});

test('age is judged on the day of registration', () => {
  assert.equal(
    birthDateProblem('2009-01-06', '2027-01-05T17:00:00Z', NOW),
    null,
  );
  assert.equal(
    birthDateProblem('2009-01-06', '2027-01-05T16:00:00Z', NOW),
    'under_age',
  );
});

test("only the same site's key matches a national ID or opens a phone number", () => {
  const [one, same, other] = ['aa', 'aa', 'bb'].map(byte =>
    siteSecrets(byte.repeat(32)),
  );
  const hashes = one.hashNationalId('1234567890121');
  assert.deepEqual(same.hashNationalId('1234567890121'), hashes);
  assert.equal(same.hashLastFour('0121'), hashes.nationalIdLast4Hash);
  assert.notEqual(
    other.hashNationalId('1234567890121').nationalIdHash,
    hashes.nationalIdHash,
  );

  const sealed = one.sealPhone('0812345678');
  assert.notEqual(one.sealPhone('0812345678'), sealed);
  assert.deepEqual(
    [same.openPhone(sealed), other.openPhone(sealed)],
    ['0812345678', null],
  );
});

test('a forced referral goes with its conclusion, and a chosen one stays', () => {
  const calmer = { conclusion: 'abnormal_non_suspicious' };
  const forced = changeTo({}, { conclusion: 'suspected_cca' });
  assert.equal(forced.followUp, 'refer_ct_mri');
  assert.deepEqual(changeTo(forced, calmer), { ...calmer, followUp: null });
  assert.deepEqual(changeTo(forced, { kidney: 'cyst' }), { kidney: 'cyst' });

  const chosen = { ...calmer, followUp: 'refer_ct_mri' };
  assert.deepEqual(changeTo(chosen, { conclusion: 'normal' }), {
    conclusion: 'normal',
  });
});
