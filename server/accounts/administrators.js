import { audit } from '../audit.js';
import { issueLink } from './passwordLinks.js';
import { sealTotpSecret } from './totp.js';
import { updateUser, userByEmail } from './users.js';

// These run as the database's owner: the role that serves requests cannot make an administrator.

const NO_CREDENTIALS = {
  passwordHash: null,
  totpSecret: null,
  totpLastStep: null,
};

async function findAdministrator(tx, email) {
  const user = await userByEmail(tx, email).forNoKeyUpdate().executeTakeFirst();
  if (user && user.role !== 'administrator') {
    throw new Error(
      `${email} belongs to an officer or an applicant. An administrator needs an address of their own.`,
    );
  }
  return user;
}

/** Answers the path of the set-up link. An earlier password and TOTP stop working at once. */
export async function inviteAdministrator(tx, { email, secretKey, now }) {
  const { id } =
    (await findAdministrator(tx, email)) ??
    (await tx
      .insertInto('users')
      .values({
        email,
        displayName: email,
        role: 'administrator',
        approvalStatus: 'approved',
      })
      .returning('id')
      .executeTakeFirstOrThrow());
  await updateUser(tx, id, { ...NO_CREDENTIALS, approvalStatus: 'approved' });
  await audit(tx, { action: 'administrator_invited', subjectId: id });
  return issueLink(tx, id, now, sealTotpSecret(secretKey));
}

export async function removeAdministrator(tx, email) {
  const user = await findAdministrator(tx, email);
  if (!user) throw new Error(`No administrator has the address ${email}.`);
  await updateUser(tx, user.id, {
    ...NO_CREDENTIALS,
    approvalStatus: 'rejected',
  });
  await audit(tx, { action: 'administrator_removed', subjectId: user.id });
}
