export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;

export const later = (now, ms) => new Date(now.getTime() + ms);
