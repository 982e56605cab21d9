export const PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // A save must survive a flat battery. iOS reaches the disk only with fullfsync.
  'PRAGMA synchronous = FULL',
  'PRAGMA fullfsync = ON',
  'PRAGMA secure_delete = FAST',
  // Android has no /tmp, so a large sort or statement journal would fail there.
  'PRAGMA temp_store = MEMORY',
];
