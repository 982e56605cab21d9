import { may } from './access.js';

export const FORM_STATUSES = ['draft', 'complete', 'submitted', 'reopened'];

export const isSubmitted = form => form?.status === 'submitted';

export const isFinished = form =>
  form.status === 'complete' || isSubmitted(form);

export const isEditable = form =>
  form.status === 'draft' || form.status === 'reopened';

/** Whether a change must be refused because the form it touches is submitted. */
export const isLocked = (stored, user, reopen) =>
  isSubmitted(stored) && !(reopen && may(user, 'reopenForm'));

/** The status that the server gives to an accepted form, whatever the phone claimed. */
export function statusOnServer(incoming, stored) {
  if (isFinished(incoming)) return 'submitted';
  return !stored || stored.status === 'draft' ? 'draft' : 'reopened';
}
