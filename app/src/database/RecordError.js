/**
 * A refusal that the officer is told about. Nothing was saved.
 * Codes: 'invalid' (with `problems`), 'check_digit', 'national_id_known' (with `participant`),
 * 'form_locked', 'too_many_images', 'different_people', 'already_settled', 'not_found',
 * 'changed_meanwhile', 'being_sent', 'other_site' and 'newer_database'.
 */
export class RecordError extends Error {
  constructor(code, details) {
    super(`The record was not saved: ${code}`);
    Object.assign(this, { code, ...details });
  }
}

/** The value of a reading from protocol/, unless it has problems. */
export function requireValid({ value, problems }) {
  if (problems) {
    throw new RecordError('invalid', { problems });
  }
  return value;
}
