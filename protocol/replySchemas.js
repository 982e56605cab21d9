import * as z from 'zod';
import { SITE_ROLES } from './access.js';
import { ENTITIES } from './entities.js';
import { instant, key } from './fields.js';
import { FORM_STATUSES } from './formStatus.js';
import { PROBLEMS } from './problems.js';
import { RECORD_SCHEMAS } from './recordSchemas.js';

// What the API answers. These describe and test the replies; nothing runs them on a request.

const count = z.int().min(0);
const commit = z.string();
const head = commit.nullable().describe("The name of the site's last commit.");
const fieldProblems = z.record(z.string(), z.enum(Object.keys(PROBLEMS)));

const stored = (type, more) =>
  RECORD_SCHEMAS[type]
    .extend({
      siteId: key,
      version: count,
      updatedAt: instant,
      commit,
      ...more,
    })
    .required();

/** Each kind of record as the server holds it. */
export const STORED_RECORDS = {
  participant: stored('participant'),
  baselineForm: stored('baselineForm'),
  visit: stored('visit'),
  image: stored('image', {
    takenAt: instant,
    remoteKey: z.string(),
    widthPx: count,
    heightPx: count,
    sizeBytes: count,
  }),
};

export const errorReply = z.object({
  code: z.string(),
  message: z.string(),
  fields: fieldProblems.optional(),
});

export const healthReply = z.object({ status: z.literal('ok') });

export const emptyReply = z.object({});

export const sessionReply = z.object({
  sessionExpiresAt: instant,
  serverTime: instant,
  user: z.object({
    id: key,
    email: z.string(),
    displayName: z.string(),
    role: z.enum(SITE_ROLES),
    siteId: key,
    approvalStatus: z.literal('approved'),
    sessionExpiresAt: instant,
  }),
  site: z.object({ id: key, name: z.string(), province: z.string() }),
});

export const loginReply = sessionReply.extend({
  token: z.string(),
  siteKey: z
    .string()
    .describe('Keys the hashes of national IDs and seals phone numbers.'),
});

export const downloadReply = z.object({
  ...Object.fromEntries(
    Object.entries(ENTITIES).map(([type, { list }]) => [
      list,
      z.array(STORED_RECORDS[type]),
    ]),
  ),
  staff: z
    .array(z.object({ id: key, displayName: z.string(), active: z.boolean() }))
    .nullable()
    .describe("Null when the request's staffTag is still current."),
  staffTag: z.string(),
  cursor: z.string().describe('Opaque. Send it as `since` next time.'),
  more: z.boolean(),
  remaining: count,
  siteId: key,
  head,
});

const status = z.enum(FORM_STATUSES).optional();

const objection = (outcome, reasons) =>
  z.object({
    changeId: key,
    outcome: z.literal(outcome),
    reason: z.enum(reasons),
    fields: fieldProblems.optional(),
    version: count.optional(),
    status,
    serverSnapshot: z.union(Object.values(STORED_RECORDS)).optional(),
  });

const changeResult = z.discriminatedUnion('outcome', [
  z.object({
    changeId: key,
    outcome: z.literal('accepted'),
    version: count,
    status,
    updatedAt: instant,
    commit,
  }),
  objection('conflict', [
    'stale_version',
    'duplicate_program_id',
    'duplicate_baseline',
  ]),
  objection('refused', [
    'wrong_site',
    'form_locked',
    'program_id_taken',
    'missing_parent',
    'invalid',
  ]),
]);

export const uploadReply = z.object({
  results: z.array(changeResult).describe('In the order of the request.'),
  head,
});

export const lostCommitsReply = z.object({
  siteId: key,
  head,
  lost: z.array(commit),
});

export const imageReply = z.object({
  remoteKey: z.string(),
  version: count,
  image: STORED_RECORDS.image,
  head,
});
