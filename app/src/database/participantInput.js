import { parseDay } from '../../../protocol/dates.js';
import {
  parseNationalId,
  parsePhone,
  parseProgramId,
} from '../../../protocol/identifiers.js';
import { birthDateProblem, readField } from '../../../protocol/recordRules.js';

const bySchema = field => typed => readField('participant', field, typed);

function readBirthDate(typed, { registeredAt, now }) {
  const { value, problem } = parseDay(typed ?? '', { yearAlone: true });
  return {
    value,
    problem:
      problem ??
      (value ? birthDateProblem(value, registeredAt, now) : 'required'),
  };
}

const READERS = {
  programId: typed => parseProgramId(typed ?? ''),
  nationalId: typed => parseNationalId(typed ?? ''),
  firstName: bySchema('firstName'),
  lastName: bySchema('lastName'),
  sex: bySchema('sex'),
  birthDate: readBirthDate,
  phone: typed => parsePhone(typed ?? ''),
  village: bySchema('village'),
  district: bySchema('district'),
  province: bySchema('province'),
  consentGiven: bySchema('consentGiven'),
};

/** The registration form's fields, in its order. */
export const TYPED_FIELDS = Object.keys(READERS);

/** Reads the named fields as an officer typed them. Answers {values, problems}. */
export function readTyped(typed, fields, context) {
  const values = {};
  const problems = {};
  for (const field of fields) {
    const { value, problem } = READERS[field](typed[field], context);
    if (problem) {
      problems[field] = problem;
    } else {
      values[field] = value;
    }
  }
  return { values, problems };
}
