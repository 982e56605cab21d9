import { audit } from '../audit.js';
import { lastingId } from '../secretKey.js';
import { lockUser, updateUser, userByEmail } from './users.js';

export const PROFESSIONS = ['sonographer', 'nurse', 'doctor'];

export const documentKey = id => `documents/${id}`;

export async function addApplication(tx, userId, form, now) {
  const { displayName, profession, licenceNumber, siteId, documents } = form;
  const { id: applicationId } = await tx
    .insertInto('applications')
    .values({
      userId,
      displayName,
      profession,
      licenceNumber,
      siteId,
      submittedAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await tx
    .insertInto('documents')
    .values(documents.map(document => ({ ...document, applicationId })))
    .execute();
  await audit(tx, {
    action: 'applied',
    actorId: userId,
    subjectId: userId,
    siteId,
  });
}

/**
 * Makes a pending account with no site; the site asked for stays on the application.
 * Answers false, and changes nothing, when the address already has an account.
 */
export async function applyAsNewcomer(app, tx, form, passwordHash) {
  const { email, displayName } = form;
  const id = lastingId(app.secretKey, 'user', email);
  const now = app.now();
  const user = await tx
    .insertInto('users')
    .values({ id, email, displayName, passwordHash, appliedAt: now })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (user) {
    await addApplication(tx, user.id, form, now);
  } else {
    const holder = await userByEmail(tx, email).executeTakeFirstOrThrow();
    await audit(tx, { action: 'application_ignored', subjectId: holder.id });
  }
  return Boolean(user);
}

export const mayApplyAgain = user => user.approvalStatus === 'rejected';

/** The name changes only on approval, since it labels the person's past work and trail. */
export async function applyAgain(tx, userId, form, now) {
  if (!mayApplyAgain(await lockUser(tx, userId))) return false;
  await updateUser(tx, userId, {
    approvalStatus: 'pending',
    role: 'officer',
    decisionReason: null,
    appliedAt: now,
  });
  await addApplication(tx, userId, form, now);
  return true;
}

/** Newest first, each with its documents. */
export async function applicationsOf(tx, userId) {
  const applications = await tx
    .selectFrom('applications')
    .innerJoin('sites', 'sites.id', 'applications.siteId')
    .selectAll('applications')
    .select(['sites.name as siteName', 'sites.province'])
    .where('userId', '=', userId)
    .orderBy('submittedAt', 'desc')
    .execute();
  const documents = await tx
    .selectFrom('documents')
    .innerJoin('applications', 'applications.id', 'documents.applicationId')
    .selectAll('documents')
    .where('userId', '=', userId)
    .orderBy('name')
    .execute();
  return applications.map(application => ({
    ...application,
    documents: documents.filter(one => one.applicationId === application.id),
  }));
}
