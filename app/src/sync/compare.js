import { contentFields, parentIdOf } from '../../../protocol/entities.js';
import { isFinished, isSubmitted } from '../../../protocol/formStatus.js';
import { differs } from '../database/edits.js';

// Two sealings of one phone number differ, and two deletions differ only in their time.
const PLAIN = {
  phoneEncrypted: (sealed, secrets) => secrets.openPhone(sealed),
  deletedAt: Boolean,
};

const plain = (record, field, secrets) =>
  PLAIN[field] ? PLAIN[field](record[field], secrets) : record[field];

export const differingFields = (type, one, other, secrets) =>
  contentFields(type).filter(field =>
    differs(plain(one, field, secrets), plain(other, field, secrets)),
  );

/** Whether the server's copy already says all that ours does, so that taking it loses nothing. */
export function saysTheSame(type, { data, reopen }, serverCopy, secrets) {
  const sameStage =
    isFinished(data) === isFinished(serverCopy) ||
    (isSubmitted(serverCopy) && !reopen);
  return (
    sameStage &&
    parentIdOf(type, data) === parentIdOf(type, serverCopy) &&
    differingFields(type, data, serverCopy, secrets).length === 0
  );
}

/**
 * Whether a restore took the server back to a copy that ours grew from. A copy written since
 * the restore can have a lower version too, but its time, by the server's own clock, is later.
 */
export const isAncestor = (serverCopy, data) =>
  serverCopy.version < data.version && serverCopy.updatedAt < data.updatedAt;
