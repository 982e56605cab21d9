import moment from 'moment';
import { cleanLine } from './text.js';

// A day is text, YYYY-MM-DD, with no zone. It never becomes a local midnight.
const DAY = 'YYYY-MM-DD';
const BANGKOK_AHEAD_MS = 7 * 60 * 60 * 1000;
const BUDDHIST_ERA_GAP = 543;
const LAST_TYPED_COMMON_YEAR = 2400;
export const EARLIEST_YEAR = 1900;
export const DAY_MS = 24 * 60 * 60 * 1000;

// Thailand has no summer time, so its clock is UTC's moved on.
const bangkokClock = instant =>
  new Date(new Date(instant).getTime() + BANGKOK_AHEAD_MS).toISOString();

/** The program's calendar day at an instant, whatever zone the device is set to. */
export const bangkokDay = instant => bangkokClock(instant).slice(0, 10);

export const startOfBangkokDay = day =>
  new Date(Date.parse(day) - BANGKOK_AHEAD_MS).toISOString();

export const ageOn = (birthDate, day) =>
  moment.utc(Date.parse(day)).diff(Date.parse(birthDate), 'years');

/** Day, month and year as they are typed. Thai has Buddhist Era years. */
export function formatDay(day, language) {
  const [year, month, date] = day.split('-');
  return `${date}/${month}/${Number(year) + (language === 'th' ? BUDDHIST_ERA_GAP : 0)}`;
}

export const formatInstant = (instant, language) =>
  `${formatDay(bangkokDay(instant), language)} ${bangkokClock(instant).slice(11, 16)}`;

function typedParts(text, yearAlone) {
  if (yearAlone && /^\d{4}$/.test(text)) return ['1', '1', text];
  if (/^\d{8}$/.test(text))
    return [text.slice(0, 2), text.slice(2, 4), text.slice(4)];
  const parts = text.split(/[\s/.,\u2010-\u2015-]+/);
  if (parts.length !== 3 || !parts.every(part => /^\d{1,4}$/.test(part)))
    return null;
  return parts[0].length === 4 ? parts.reverse() : parts;
}

/** Reads a typed date, day first or year first. Answers {value} or {problem}. */
export function parseDay(typed, { yearAlone = false } = {}) {
  const text = cleanLine(typed);
  if (!text) return { value: null };
  const parts = typedParts(text, yearAlone);
  if (!parts) return { problem: 'date_format' };
  // "03" could be 2503 or 2003.
  if (parts[2].length < 4) return { problem: 'date_short_year' };

  const [date, month, typedYear] = parts.map(Number);
  // The era goes first: 2503 has a 29 February only as 1960.
  const year =
    typedYear - (typedYear > LAST_TYPED_COMMON_YEAR ? BUDDHIST_ERA_GAP : 0);
  const day = moment.utc([year, month - 1, date]);
  return year >= EARLIEST_YEAR && day.isValid()
    ? { value: day.format(DAY) }
    : { problem: 'date_unreal' };
}
