import * as z from 'zod';
import { CHOICES } from './choices.js';
import { EARLIEST_YEAR } from './dates.js';
import { LIMITS } from './limits.js';
import { cleanEmail, cleanLine, cleanNote } from './text.js';

// The building blocks of the record and request schemas.

export const orNull = schema => schema.nullable().default(null);

export const uuid = z.guid().toLowerCase();

/** The ID of a site, a user or a change. */
export const key = z.string().regex(/^[\w.:-]{1,64}$/);

export const line = (length = LIMITS.nameLength) =>
  z.string().overwrite(cleanLine).min(1, 'required').max(length);

export const note = length =>
  z
    .string()
    .overwrite(cleanNote)
    .max(length)
    .nullish()
    .transform(text => text ?? '');

export const email = z
  .string()
  .overwrite(cleanEmail)
  .min(1, 'required')
  .max(LIMITS.emailLength);

export const choice = question => z.enum(CHOICES[question]);

const isPlausible = text => Number(text.slice(0, 4)) >= EARLIEST_YEAR;

export const day = z.iso.date('date_unreal').refine(isPlausible, 'date_unreal');

export const instant = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text).toISOString())
  .refine(isPlausible, 'date_unreal');
