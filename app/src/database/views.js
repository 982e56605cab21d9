import { may } from '../../../protocol/access.js';
import { isEditable, isSubmitted } from '../../../protocol/formStatus.js';
import { awaitsAnswer } from './edits.js';
import { syncStateOf } from './entries.js';

// Records as the screens get them.

export const participantView = (store, entry) => ({
  ...entry.data,
  phone: store.secrets.openPhone(entry.data.phoneEncrypted),
  syncState: syncStateOf(entry),
});

export function formView(store, entry) {
  const { data } = entry;
  const isFree = !awaitsAnswer(entry) && !data.deletedAt;
  return {
    ...data,
    syncState: syncStateOf(entry),
    awaitsAnswer: awaitsAnswer(entry),
    canFillIn: isFree && isEditable(data),
    canEdit: isFree && data.status === 'complete',
    canReopen: isFree && isSubmitted(data) && may(store.user, 'reopenForm'),
  };
}
