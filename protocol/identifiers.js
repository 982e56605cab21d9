import { cleanDigits, cleanLine } from './text.js';

// Every parser answers {value} or {problem}, where problem is a code in problems.js.

/** The stored spelling: leading zeros do not count, and five digits is the least. */
export const padProgramId = digits =>
  digits.replace(/^0+/, '').padStart(5, '0');

const PADDED_ID = /^0*\d{1,10}$/;
const LONGEST_PAYLOAD = 64;

const programIdIn = digits =>
  digits.length <= LONGEST_PAYLOAD && PADDED_ID.test(digits)
    ? { value: padProgramId(digits) }
    : { problem: 'not_program_id' };

/** Dashes stay, so that a code holding a date or a phone number opens nobody. */
export const parseQrPayload = payload => programIdIn(cleanLine(payload));

/** An ID typed to find someone, where "1" is enough. */
export const parseLookupId = typed => programIdIn(cleanDigits(typed));

/** An ID typed to register someone. */
export function parseProgramId(typed) {
  const digits = cleanDigits(typed);
  if (!digits) return { problem: 'required' };
  return /^\d{5,10}$/.test(digits)
    ? { value: padProgramId(digits) }
    : { problem: 'program_id_digits' };
}

export function parseNationalId(typed) {
  const digits = cleanDigits(typed);
  if (!digits) return { problem: 'required' };
  return /^\d{13}$/.test(digits)
    ? { value: digits }
    : { problem: 'national_id_digits' };
}

export function hasValidCheckDigit(nationalId) {
  const digits = [...nationalId].map(Number);
  const sum = digits
    .slice(0, 12)
    .reduce((total, digit, index) => total + digit * (13 - index), 0);
  return (11 - (sum % 11)) % 10 === digits[12];
}

/** Thai landlines have 9 digits and mobiles 10. Blank is allowed and gives null. */
export function parsePhone(typed) {
  const digits = cleanDigits(typed)
    .replace(/[().]/g, '')
    .replace(/^(\+|00)?660?(?=\d{8,9}$)/, '0');
  if (!digits) return { value: null };
  return /^0[1-9]\d{7,8}$/.test(digits)
    ? { value: digits }
    : { problem: 'phone_digits' };
}

/** A count or a size. A minus sign, a range or a fraction is refused, never dropped. */
export function parseWholeNumber(typed) {
  const digits = cleanLine(typed);
  if (!digits) return { value: null };
  return /^\d{1,4}$/.test(digits)
    ? { value: Number(digits) }
    : { problem: 'whole_number' };
}
