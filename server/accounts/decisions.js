import { audit } from '../audit.js';
import { forbidden, notFound } from '../http/errors.js';
import { applicationsOf } from './applications.js';
import { unsentAt, unsentWorkOf } from './unsentWork.js';
import { lockUser, updateUser } from './users.js';

const granting =
  action =>
  (person, { siteId, role }) => ({
    change: { approvalStatus: 'approved', siteId, role, decisionReason: null },
    entries: [{ action, siteId, details: { role } }],
  });

const denying =
  action =>
  (person, { reason }, application) => ({
    change: { approvalStatus: 'rejected', decisionReason: reason },
    entries: [
      {
        action,
        siteId: application?.siteId ?? person.siteId,
        details: { explanation: reason },
      },
    ],
  });

function reassigning(person, { siteId, role }) {
  const entries = [];
  // A move is written under both sites, so that each site's trail is whole.
  if (siteId !== person.siteId) {
    entries.push(
      { action: 'moved_out', siteId: person.siteId },
      { action: 'moved_in', siteId, details: { role } },
    );
  }
  if (role !== person.role) {
    entries.push({ action: 'role_changed', siteId, details: { role } });
  }
  return { change: { siteId, role }, entries };
}

/** Each decision, the status that it can be made from, and what it does. */
export const DECISIONS = {
  approve: { from: 'pending', plan: granting('approved') },
  reject: { from: 'pending', plan: denying('rejected') },
  reassign: { from: 'approved', plan: reassigning },
  withdraw: { from: 'approved', plan: denying('withdrawn') },
  restore: { from: 'rejected', plan: granting('restored') },
};

/** The portal manages officers and applicants, never administrators. */
export async function lockManagedPerson(tx, id) {
  const person = await lockUser(tx, id);
  if (!person) throw notFound();
  if (person.role === 'administrator') throw forbidden();
  return person;
}

async function strandsWorkUnseen(tx, person, { siteId, unsentSeen = 0 }) {
  if (!siteId || siteId === person.siteId) return false;
  return (
    unsentAt(await unsentWorkOf(tx, person.id), person.siteId) > unsentSeen
  );
}

/** Answers 'decided', or why nothing was done: 'stale', 'unsent' or 'unchanged'. */
export async function decide(tx, administrator, personId, name, form) {
  const { from, plan } = DECISIONS[name];
  const person = await lockManagedPerson(tx, personId);
  if (person.revision !== form.revision) return 'stale';
  if (person.approvalStatus !== from) return 'stale';
  if (await strandsWorkUnseen(tx, person, form)) return 'unsent';

  const [application] =
    from === 'pending' ? await applicationsOf(tx, person.id) : [];
  const { change, entries } = plan(person, form, application);
  if (entries.length === 0) return 'unchanged';
  if (name === 'approve') change.displayName = application?.displayName;
  await updateUser(tx, person.id, change);
  await audit(
    tx,
    ...entries.map(entry => ({
      ...entry,
      actorId: administrator.id,
      subjectId: person.id,
    })),
  );
  return 'decided';
}
