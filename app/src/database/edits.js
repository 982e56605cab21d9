import { v7 as newId } from 'uuid';
import { isFinished } from '../../../protocol/formStatus.js';
import { withUnsent } from './entries.js';

export const differs = (one, other) =>
  JSON.stringify(one ?? null) !== JSON.stringify(other ?? null);

/** A complete form is read-only from when it is sent until the server answers. */
export const awaitsAnswer = ({ unsent }) =>
  Boolean(unsent?.sent && isFinished(unsent.sent.data));

/**
 * Fixes the change that will be sent, and repeated as it is until answered.
 * `asDraft` keeps a complete form open on the server, for what must reach it first.
 */
export function frozen(entry, { asDraft = false } = {}) {
  const { type, data, unsent } = entry;
  const heldOpen = asDraft && isFinished(data);
  return withUnsent(entry, {
    editedSinceSent: heldOpen,
    sent: {
      changeId: newId(),
      entityType: type,
      baseVersion: data.version,
      baseCommit: data.commit,
      editedBy: unsent.editedBy,
      editedAt: unsent.editedAt,
      reopen: unsent.reopen,
      data: heldOpen ? { ...data, status: 'draft' } : data,
    },
  });
}

/** The entry after someone has changed its record. */
export function edited(entry, data, { editedBy, editedAt }) {
  const { unsent } = entry;
  // A colleague's unsent work is frozen first, so that the trail credits each with their own.
  const isColleagues =
    unsent?.editedBy &&
    unsent.editedBy !== editedBy &&
    !unsent.sent &&
    !unsent.problem;
  const before = isColleagues ? frozen(entry, { asDraft: true }) : entry;
  // An edit may mend a refusal. A conflict waits for a choice.
  const problem =
    unsent?.problem?.outcome === 'conflict' ? unsent.problem : null;
  return withUnsent(
    { ...before, data },
    { editedBy, editedAt, problem, editedSinceSent: true, recovered: false },
  );
}

export const authorNow = store => ({
  editedBy: store.user.id,
  editedAt: store.timestamp(),
});

export const editedNow = (store, entry, changes) =>
  edited(entry, { ...entry.data, ...changes }, authorNow(store));

export const createdNow = (store, type, record) =>
  editedNow(
    store,
    { type, data: record },
    {
      siteId: store.user.siteId,
      version: 0,
      commit: null,
      updatedAt: store.timestamp(),
    },
  );
