// A save must survive a flat battery, and a deleted record must not linger in free pages.
export const PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
  'PRAGMA secure_delete = FAST',
];
