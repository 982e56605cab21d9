import { isSubmitted } from '../../protocol/formStatus.js';

// What the audit trail says of a change that a user sent.

const about = (user, recordId) => ({
  actorId: user.id,
  siteId: user.siteId,
  recordId,
});

function actionOf(before, after) {
  if (!before) return 'record_created';
  return after.deletedAt && !before.deletedAt
    ? 'record_deleted'
    : 'record_changed';
}

export function acceptedEntries(
  user,
  { type, editedBy, editedAt, reopen },
  before,
  after,
) {
  const entry = { ...about(user, after.id), authorId: editedBy };
  const details = {
    entityType: type,
    version: after.version,
    status: after.status,
    editedAt,
  };
  const reopening = {
    ...entry,
    action: 'form_reopened',
    details: { entityType: type },
    clinical: reopen,
  };
  return [
    ...(isSubmitted(before) ? [reopening] : []),
    {
      ...entry,
      action: actionOf(before, after),
      details,
      clinical: { before, after },
    },
  ];
}

export const objectionEntry = (
  user,
  entityType,
  recordId,
  { outcome, reason },
) => ({
  ...about(user, recordId),
  action: outcome === 'conflict' ? 'change_conflicted' : 'change_refused',
  details: { entityType, reason },
});
