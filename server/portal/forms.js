import * as z from 'zod';
import { SITE_ROLES } from '../../protocol/access.js';
import { email, key, line, note, uuid } from '../../protocol/fields.js';
import { LIMITS } from '../../protocol/limits.js';
import { readWith } from '../../protocol/problems.js';
import { cleanEmail, cleanLine } from '../../protocol/text.js';
import { PROFESSIONS } from '../accounts/applications.js';
import { notFound } from '../http/errors.js';

export const PORTAL_LIMITS = {
  shortestPassword: 12,
  licenceLength: 40,
  documents: 5,
  documentMegabytes: 10,
};
const FEWEST_PASSWORD_CHARACTERS = 5;

/** A browser sends a choice that was not made as an empty text. */
const chosen = schema => z.string().min(1, 'required').pipe(schema);
export const blankOr = schema => z.literal('').or(schema).default('');
const count = z
  .string()
  .regex(/^\d{1,9}$/)
  .transform(Number);
const password = z.string().min(1, 'required').max(LIMITS.passwordLength);
const code = z.string().max(40).default('');

export const newEmail = email.pipe(z.email());

export const signInForm = z.object({ email, password, code });
export const currentPasswordForm = z.object({ currentPassword: password });
export const codeForm = z.object({ code });

export const applyAgainForm = z.object({
  displayName: line(),
  profession: chosen(z.enum(PROFESSIONS)),
  licenceNumber: line(PORTAL_LIMITS.licenceLength),
  siteId: chosen(key),
});
export const applyForm = applyAgainForm.extend({ email: newEmail });

const grant = z.object({
  revision: count,
  siteId: chosen(key),
  role: chosen(z.enum(SITE_ROLES)),
  unsentSeen: count.optional(),
});
const denial = z.object({
  revision: count,
  reason: note(LIMITS.reasonLength).refine(Boolean, 'required'),
});
export const DECISION_FORMS = {
  approve: grant,
  reject: denial,
  reassign: grant,
  withdraw: denial,
  restore: grant,
};

export const siteForm = z.object({
  name: line(),
  province: line(),
  formerId: z.string().overwrite(cleanLine).pipe(blankOr(uuid)).default(''),
  revision: count.optional(),
});

export const searchText = z.string().max(LIMITS.emailLength).default('');
export const searchQuery = z.looseObject({
  search: searchText,
  after: key.optional(),
});

const isGuessable = (text, address) =>
  new Set(text).size < FEWEST_PASSWORD_CHARACTERS ||
  /^\d+$/.test(text) ||
  cleanEmail(text) === cleanEmail(String(address));

/** A password that is being chosen is typed twice, since no mail can recover it. */
export function newPasswordProblems(body, address) {
  const { value, problems } = readWith(z.object({ password }), body);
  if (problems) return problems;
  if (value.password.length < PORTAL_LIMITS.shortestPassword)
    return { password: 'password_short' };
  if (isGuessable(value.password, address))
    return { password: 'password_guessable' };
  return body.passwordAgain === value.password
    ? {}
    : { passwordAgain: 'password_differs' };
}

const idIn = schema => text => {
  const { success, data } = schema.safeParse(text);
  if (!success) throw notFound();
  return data;
};
export const keyIn = idIn(key);
export const uuidIn = idIn(uuid);
