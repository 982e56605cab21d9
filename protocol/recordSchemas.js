import * as z from 'zod';
import { CHOICES } from './choices.js';
import {
  choice,
  day,
  instant,
  key,
  line,
  note,
  orNull,
  uuid,
} from './fields.js';
import { FORM_STATUSES } from './formStatus.js';
import { padProgramId } from './identifiers.js';
import { LIMITS } from './limits.js';

// The shape of what a phone may write. A draft needs no more than this shape;
// recordRules.js adds what a participant or a complete form must also meet.

const hex = pattern => z.string().regex(new RegExp(`^[0-9a-f]{${pattern}}$`));
const answer = question => orNull(choice(question));
const status = z.enum(FORM_STATUSES);

const participant = z.object({
  id: uuid,
  siteId: key,
  programId: z
    .string()
    .regex(/^\d{5,10}$/, 'program_id_digits')
    .overwrite(padProgramId),
  nationalIdHash: hex('64'),
  nationalIdLast4Hash: orNull(hex('16')),
  firstName: line(),
  lastName: line(),
  sex: choice('sex'),
  birthDate: day,
  phoneEncrypted: orNull(hex('58,128')),
  village: line(),
  district: line(),
  province: line(),
  consentGiven: z.literal(true, 'consent_needed'),
  registeredAt: instant,
  registeredBy: key,
});

const baselineForm = z.object({
  id: uuid,
  siteId: key.optional(),
  participantId: uuid,
  notes: note(LIMITS.noteLength),
  flukeHistory: answer('flukeHistory'),
  rawFishFreq: answer('rawFishFreq'),
  alcohol: answer('alcohol'),
  smoking: answer('smoking'),
  familyCca: orNull(z.boolean()),
  praziquantelUse: orNull(z.boolean()),
  status,
  completedAt: orNull(instant),
});

const visit = z.object({
  id: uuid,
  siteId: key.optional(),
  participantId: uuid,
  examDate: orNull(day),
  examinerId: orNull(key),
  liverEcho: answer('liverEcho'),
  massCount: orNull(z.int().min(0, 'whole_number').max(LIMITS.massCount)),
  massMaxSizeMm: orNull(z.int().min(0, 'mass_size').max(9999, 'mass_size')),
  massSegments: z
    .array(choice('massSegments'))
    .max(CHOICES.massSegments.length)
    .nullish()
    .transform(picked =>
      CHOICES.massSegments.filter(segment => picked?.includes(segment)),
    ),
  ductDilatation: answer('ductDilatation'),
  gallbladder: answer('gallbladder'),
  kidney: answer('kidney'),
  otherFindings: note(LIMITS.noteLength),
  conclusion: answer('conclusion'),
  followUp: answer('followUp'),
  status,
  deletedAt: orNull(instant),
});

const image = z.object({
  id: uuid,
  siteId: key.optional(),
  visitId: uuid,
  caption: note(LIMITS.captionLength),
  region: choice('region'),
  deletedAt: orNull(instant),
});

export const RECORD_SCHEMAS = { participant, baselineForm, visit, image };
