import { ENTITIES, parentIdOf } from '../../protocol/entities.js';
import { isLocked } from '../../protocol/formStatus.js';
import { LIMITS } from '../../protocol/limits.js';
import { hasProblems } from '../../protocol/problems.js';
import { ruleProblems } from '../../protocol/recordRules.js';

// Every reason not to accept a change, in the order in which they are tried.

const refused = (reason, serverSnapshot) => ({
  outcome: 'refused',
  reason,
  serverSnapshot,
});
const conflict = (reason, serverSnapshot) => ({
  outcome: 'conflict',
  reason,
  serverSnapshot,
});
export const invalidRecord = (fields, stored) => ({
  ...refused('invalid', stored),
  fields,
});

function wrongSite({ record }, { user, view }) {
  const claimsOther =
    record.siteId !== undefined && record.siteId !== user.siteId;
  if (claimsOther || view.isTakenElsewhere(record.id))
    return refused('wrong_site');
}

function wrongKind({ record }, { stored, view }) {
  if (!stored && view.has(record.id))
    return invalidRecord({ entityType: 'cannot_change' });
}

// Version numbers repeat after a restore, so the commit is compared too.
function staleVersion({ baseVersion, baseCommit }, { stored }) {
  if (
    stored &&
    (stored.version !== baseVersion ||
      (baseCommit && baseCommit !== stored.commit))
  ) {
    return conflict('stale_version', stored);
  }
}

function formLocked({ type, reopen }, { stored, user, view }) {
  // An image cannot reopen its visit: that takes a change of the visit itself.
  const locked =
    type === 'image'
      ? stored && isLocked(view.find('visit', stored.visitId), user)
      : isLocked(stored, user, reopen);
  if (locked) return refused('form_locked', stored);
}

function wrongParent({ type, record }, { stored, view }) {
  const { parentType, parentField } = ENTITIES[type];
  if (!parentType) return;
  const parentId = parentIdOf(type, record);
  // An image's parts come with its file, so there is nothing to change until that is here.
  if (!view.find(parentType, parentId) || (type === 'image' && !stored)) {
    return refused('missing_parent', stored);
  }
  if (stored && stored[parentField] !== parentId) {
    return invalidRecord({ [parentField]: 'cannot_change' }, stored);
  }
}

function brokenRule({ type, record, editedBy }, { stored, view, now }) {
  const problems = ruleProblems(type, record, now.getTime());
  const people = {
    editedBy,
    registeredBy: record.registeredBy,
    examinerId: record.examinerId,
  };
  for (const [field, userId] of Object.entries(people)) {
    if (userId && !view.isStaff(userId)) problems[field] = 'not_staff';
  }
  const comesBack = type === 'image' && stored.deletedAt && !record.deletedAt;
  if (comesBack && view.imageCount(record.visitId) >= LIMITS.imagesPerVisit) {
    problems.deletedAt = 'too_many_images';
  }
  if (hasProblems(problems)) return invalidRecord(problems, stored);
}

function duplicate({ type, record }, { view }) {
  if (type === 'participant') {
    if (view.isTakenElsewhere(record.programId))
      return refused('program_id_taken');
    const holder = view.holderOf(record.programId);
    if (holder && holder.id !== record.id)
      return conflict('duplicate_program_id', holder);
  }
  if (type === 'baselineForm') {
    const other = view.baselineOf(record.participantId);
    if (other && other.id !== record.id)
      return conflict('duplicate_baseline', other);
  }
}

const CHECKS = [
  wrongSite,
  wrongKind,
  staleVersion,
  formLocked,
  wrongParent,
  brokenRule,
  duplicate,
];

export function objectionTo(change, context) {
  for (const check of CHECKS) {
    const objection = check(change, context);
    if (objection) return objection;
  }
}
