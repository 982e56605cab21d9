import { isSubmitted } from '../../../protocol/formStatus.js';
import { basedOn, clean, withUnsent } from '../database/entries.js';
import { isAncestor, saysTheSame } from './compare.js';

// What an entry becomes when the server answers its frozen change.

/** The server now holds `stored`, which says what was sent. */
export function delivered(entry, stored) {
  const { type, data, unsent } = entry;
  // A download may have skipped this very version, with the fields that the server sets.
  const skipped =
    unsent.serverCopy?.version >= stored.version ? unsent.serverCopy : null;
  if (!unsent.editedSinceSent) {
    return clean(type, skipped ?? stored);
  }
  // The later edit follows on the returned version, so a phone never conflicts with itself.
  return withUnsent(
    { ...entry, data: basedOn(data, stored) },
    {
      sent: null,
      problem: null,
      serverCopy: skipped,
      reopen: unsent.sent.reopen ? null : unsent.reopen,
    },
  );
}

export function objected(entry, problem) {
  // A submitted form that a restore lost, and that cannot go back as it is, must be mendable.
  const data = isSubmitted(entry.data)
    ? { ...entry.data, status: 'complete' }
    : entry.data;
  return withUnsent({ ...entry, data }, { sent: null, problem });
}

export const unfrozen = entry =>
  withUnsent(entry, { sent: null, problem: null });

export const neverStored = entry => ({
  ...entry,
  data: { ...entry.data, version: 0, commit: null },
});

/** What was lost in a restore goes back over the older copy, reopening it if it once did. */
function overAncestor(entry, ancestor) {
  const reopen =
    entry.unsent.reopen ?? (isSubmitted(ancestor) ? { reason: '' } : null);
  return withUnsent(
    unfrozen({ ...entry, data: basedOn(entry.data, ancestor) }),
    { reopen },
  );
}

export function answered(entry, result, { parent, secrets }) {
  const { changeId, outcome, reason, fields, serverSnapshot, ...stamp } =
    result;
  const { type, data, unsent } = entry;
  if (outcome === 'accepted') {
    return delivered(entry, { ...unsent.sent.data, ...stamp });
  }

  const serverCopy = serverSnapshot?.id === data.id ? serverSnapshot : null;
  const isAboutContent = reason === 'stale_version' || reason === 'form_locked';
  if (isAboutContent && saysTheSame(type, unsent.sent, serverCopy, secrets)) {
    return delivered(entry, serverCopy);
  }

  let next = serverCopy ? withUnsent(entry, { serverCopy }) : entry;
  if (reason === 'stale_version' && isAncestor(serverCopy, data)) {
    return overAncestor(next, serverCopy);
  }
  if (stamp.version === 0 && type !== 'image') {
    next = neverStored(next);
  }
  const isOutdated =
    unsent.editedSinceSent && outcome === 'refused' && reason !== 'form_locked';
  const waitsForParent =
    reason === 'missing_parent' && parent?.data.version === 0;
  if (isOutdated || waitsForParent) {
    return unfrozen(next);
  }
  const twinId = serverCopy ? undefined : serverSnapshot?.id;
  return objected(next, { outcome, reason, fields, twinId });
}
