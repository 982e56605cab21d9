import * as z from 'zod';
import { ENTITY_TYPES } from './entities.js';
import { choice, email, instant, key, line, note, uuid } from './fields.js';
import { LIMITS } from './limits.js';

const count = z.int().min(0).max(1e9);
const countInQuery = z
  .string()
  .regex(/^\d{1,9}$/, 'whole_number')
  .transform(Number);
const blankOr = schema => z.union([z.literal(''), schema]).optional();

/** The random name of one transaction in a site's history. */
const commit = z.string().regex(/^[\w-]{12}$/);

/** The position, the count of records after it, and the site's last commit then. */
export const CURSOR = /^(\d{1,15})\.(\d{1,15})\.([\w-]{12})$/;

export const loginRequest = z.object({
  email,
  password: z.string().min(1, 'required').max(LIMITS.passwordLength),
  deviceId: line().nullish(),
  deviceName: line().nullish(),
  // What the phone holds, which a sign-in at another site would wipe.
  holds: z.object({ siteId: key, seen: commit.nullish() }).nullish(),
});

export const sessionQuery = z.object({ unsent: countInQuery.optional() });

export const downloadQuery = z.object({
  since: blankOr(z.string().regex(CURSOR)),
  limit: countInQuery.pipe(z.number().min(1)).optional(),
  seen: commit.optional(),
  staffTag: key.optional(),
});

export const reopening = z.object({ reason: note(LIMITS.reasonLength) });

const change = z.object({
  changeId: key,
  entityType: z.enum(ENTITY_TYPES),
  baseVersion: count,
  baseCommit: commit.nullish(),
  editedBy: key.nullish(),
  editedAt: instant.nullish(),
  reopen: reopening.nullish(),
  // Read record by record, so that one bad record holds back no other.
  data: z.looseObject({}),
});

// The length is checked first, so that a huge list is refused without being read.
const listOf = (item, most) =>
  z.array(z.unknown()).max(most).pipe(z.array(item));

export const uploadRequest = z.object({
  records: listOf(change, LIMITS.uploadRecords),
  seen: commit.nullish(),
});

export const lostCommitsRequest = z.object({
  commits: listOf(commit, LIMITS.uploadRecords),
});

export const imageFields = z.object({
  id: uuid,
  visitId: uuid,
  caption: note(LIMITS.captionLength),
  region: choice('region'),
  takenAt: instant,
  editedBy: key.optional(),
  seen: commit.optional(),
});

export const imageParams = z.object({ id: uuid });
