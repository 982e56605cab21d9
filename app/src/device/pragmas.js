export const PRAGMAS = [
  // Large pages store a download faster. A file keeps the size that it was made with.
  'PRAGMA page_size = 16384',
  // In kB: enough to hold a page of a download until it commits.
  'PRAGMA cache_size = -16000',
  'PRAGMA journal_mode = WAL',
  // A save must survive a flat battery. iOS reaches the disk only with fullfsync.
  'PRAGMA synchronous = FULL',
  'PRAGMA fullfsync = ON',
  'PRAGMA secure_delete = FAST',
  // Android has no /tmp, so a large sort or statement journal would fail there.
  'PRAGMA temp_store = MEMORY',
];
