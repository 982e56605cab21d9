import {
  inviteAdministrator,
  removeAdministrator,
} from '../accounts/administrators.js';
import { LINK_HOURS } from '../accounts/passwordLinks.js';
import { newEmail } from '../portal/forms.js';
import { openPostgres } from './postgres.js';
import { readSettings } from './settings.js';

async function add(tx, email, { secretKey, publicUrl }) {
  const path = await inviteAdministrator(tx, {
    email,
    secretKey,
    now: new Date(),
  });
  return `Give this link to ${email}. It works once, for ${LINK_HOURS} hours.
Any earlier password and TOTP of theirs have stopped working.

${publicUrl}${path}`;
}

async function remove(tx, email) {
  await removeAdministrator(tx, email);
  return `${email} can no longer sign in.`;
}

export async function run([name, typed, ...rest], env) {
  const act = new Map(Object.entries({ add, remove })).get(name);
  if (!act || !typed || rest.length > 0) {
    throw new Error('Use "admin add EMAIL" or "admin remove EMAIL".');
  }
  const { data: email } = newEmail.safeParse(typed);
  if (!email) throw new Error(`"${typed}" is not an e-mail address.`);

  const settings = readSettings(env);
  const database = await openPostgres(settings);
  try {
    console.log(
      await database.owner
        .transaction()
        .execute(tx => act(tx, email, settings)),
    );
  } finally {
    await database.close();
  }
}
