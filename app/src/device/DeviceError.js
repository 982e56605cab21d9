/**
 * A failure that the user must be told about. `code` is permission_denied,
 * camera_unavailable, not_a_picture, picture_too_large, storage_full or open_elsewhere.
 */
export class DeviceError extends Error {
  constructor(code, cause) {
    super(code);
    this.name = 'DeviceError';
    this.code = code;
    this.cause = cause;
  }
}

// How SQLite, Android, iOS and browsers say it.
const FULL_DISK =
  /disk is full|ENOSPC|No space left|enough space|QuotaExceeded/i;

/** Throws `error` on, as storage_full when that is what it means. */
export function rethrowNamingFullDisk(error) {
  throw FULL_DISK.test(String(error))
    ? new DeviceError('storage_full', error)
    : error;
}
