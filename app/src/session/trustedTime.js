import { DAY_MS } from '../../../protocol/dates.js';

// The session's own time, in milliseconds. It starts from the server's, and takes only
// the forward steps of the phone's clock, so setting that back gains nothing.

const SLACK_MS = 60 * 60 * 1000;

export function timeFromServer(serverTime, phoneTime) {
  const seen = Date.parse(serverTime);
  return {
    seen,
    reading: phoneTime,
    earliest: Math.min(seen, phoneTime) - SLACK_MS,
  };
}

/** The clock shows a time before the last contact with the server, so it measures nothing. */
export const isImpossible = (time, phoneTime) => phoneTime < time.earliest;

export const isBehind = (time, phoneTime) => phoneTime < time.seen - SLACK_MS;

// An impossible reading is passed over: correcting a clock from 1970 must not count as 50 years.
export const advance = (time, phoneTime) =>
  isImpossible(time, phoneTime)
    ? time
    : {
        ...time,
        seen: time.seen + Math.max(0, phoneTime - time.reading),
        reading: phoneTime,
      };

export const daysLeft = ({ expiresAt, time }) =>
  Math.max(0, Math.ceil((Date.parse(expiresAt) - time.seen) / DAY_MS));
