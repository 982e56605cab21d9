// Zero-width and direction marks, and control characters other than white space.
const INVISIBLE =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const HALF_CHARACTER = /[\ud800-\udfff]/gu;
const STACKED_MARKS = /[\u0e31\u0e33-\u0e3a\u0e47-\u0e4e]{2,}/g;
const SPLIT_SARA_AM = /\u0e4d[\u0e31\u0e34-\u0e3a\u0e47-\u0e4e]{0,8}\u0e32/g;
const THAI_DIGIT = /[\u0e50-\u0e59]/g;
const NUMBER_SPACING = /[\s\u2010-\u2015\u2212-]/g;

// Standard order on one consonant: vowel, tone mark, other signs, sara am.
const MARK_ORDER =
  '\u0e3a\u0e38\u0e39\u0e31\u0e34\u0e35\u0e36\u0e37\u0e47\u0e48\u0e49\u0e4a\u0e4b\u0e4c\u0e4e\u0e4d\u0e33';

const orderMarks = marks =>
  [...new Set(marks)]
    .sort((a, b) => MARK_ORDER.indexOf(a) - MARK_ORDER.indexOf(b))
    .join('');

// Unicode normalisation leaves these look-alike Thai spellings apart.
const unifyThai = text =>
  text
    .replace(/\u0e40\u0e40/g, '\u0e41')
    .replace(SPLIT_SARA_AM, marks => marks.replace(/\u0e4d|\u0e32/g, '\u0e33'))
    .replace(STACKED_MARKS, orderMarks);

const visible = text => text.replace(INVISIBLE, '').replace(HALF_CHARACTER, '');

/** Free text that may hold line breaks. */
export const cleanNote = text =>
  unifyThai(visible(text)).normalize('NFC').replace(/\r\n?/g, '\n').trim();

export const arabicDigits = text =>
  text.replace(THAI_DIGIT, digit => digit.charCodeAt(0) - 0x0e50);

/** A name or a place, such as "หมู่ ๕": one line, single spaces, Arabic digits. */
export const cleanLine = text =>
  arabicDigits(cleanNote(text)).replace(/\s+/g, ' ');

export const searchable = text => cleanLine(text).toLowerCase();

/** A typed number without its spaces and dashes. Other characters stay, to be refused. */
export const cleanDigits = text =>
  arabicDigits(visible(text)).replace(NUMBER_SPACING, '');

export const cleanEmail = text => visible(text).trim().toLowerCase();
