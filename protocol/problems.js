import { LIMITS } from './limits.js';

/** Everything that can be wrong with a field. The app words each code in both languages. */
export const PROBLEMS = {
  required: 'is required',
  invalid: 'is not a value that this field takes',
  too_long: 'is too long',
  out_of_range: 'is out of range',
  whole_number: 'must be a whole number, 0 or more',
  not_program_id: 'is not a participant ID',
  program_id_digits: 'must be 5 to 10 digits',
  program_id_in_use: 'belongs to another participant',
  national_id_digits: 'must be 13 digits',
  phone_digits: 'must be a Thai number of 9 or 10 digits',
  date_format: 'must be day, month and year',
  date_short_year: 'needs all four digits of the year',
  date_unreal: 'is not a real date',
  date_in_future: 'cannot be in the future',
  under_age: `must give an age of ${LIMITS.adultAge} or more`,
  consent_needed: 'must be given',
  mass_size: `must be from 1 to ${LIMITS.massSizeMm} mm`,
  needs_mass: 'is given although there is no mass',
  normal_with_findings: 'cannot be normal with a mass or a dilated duct',
  must_refer: 'must be a CT or MRI referral for a suspected case',
  not_staff: 'is not on the staff of this site',
  cannot_change: 'cannot be changed',
  change_id_reused: 'was already used for another change',
  too_many_images: `is past the limit of ${LIMITS.imagesPerVisit} images a visit`,
};

export const hasProblems = problems => Object.keys(problems).length > 0;

function problemOf(issue) {
  if (issue.message in PROBLEMS) return issue.message;
  if (issue.input === undefined || issue.input === null) return 'required';
  if (issue.code === 'too_big' && issue.origin === 'string') return 'too_long';
  return ['too_big', 'too_small'].includes(issue.code)
    ? 'out_of_range'
    : 'invalid';
}

/** Runs a zod schema. Answers {value}, or {problems} as a code for each field's path. */
export function readWith(schema, input) {
  const parsed = schema.safeParse(input, { reportInput: true });
  if (parsed.success) return { value: parsed.data };
  const problems = {};
  for (const issue of parsed.error.issues) {
    problems[issue.path.join('.') || 'body'] ??= problemOf(issue);
  }
  return { problems };
}

export const describeProblems = problems =>
  Object.entries(problems)
    .map(([field, problem]) => `${field} ${PROBLEMS[problem]}`)
    .join('; ');
