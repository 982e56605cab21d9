import { audit } from '../audit.js';
import { Refusal } from '../http/errors.js';
import { isPasswordOf } from './passwords.js';
import { spendPasswordTry } from './passwordTries.js';
import { networkOf } from './throttle.js';
import { inTurn } from './turns.js';
import { userByEmail } from './users.js';

// Someone who waits for an administrator and keeps trying their right password is not guessing.
const NOT_A_GUESS = ['not_approved', 'records_lost'];

export const wrongCredentials = () =>
  new Refusal(
    401,
    'invalid_credentials',
    'The e-mail address or the password is wrong.',
  );

async function checkPassword(app, attempt, admit) {
  const { asAccounts } = app.database;
  const { forgive, isKnownSource } = await spendPasswordTry(app, attempt);
  const found = await asAccounts(tx =>
    userByEmail(tx, attempt.email).executeTakeFirst(),
  );
  const isRight = await isPasswordOf(found, attempt.password);

  const answer = await asAccounts(async tx => {
    // Read again under a lock: access may have changed while the password was checked.
    const user = await userByEmail(tx, attempt.email)
      .forNoKeyUpdate()
      .executeTakeFirst();
    const result =
      isRight && user.passwordHash === found.passwordHash
        ? await admit(tx, user, isKnownSource)
        : wrongCredentials();
    const isRefused = result instanceof Refusal;
    if (isRefused) {
      await audit(tx, {
        action: 'sign_in_refused',
        actorId: user?.id,
        siteId: user?.siteId,
        details: { reason: result.trailReason ?? result.code },
      });
    }
    if (!isRefused || NOT_A_GUESS.includes(result.code)) await forgive(tx);
    return result;
  });
  if (answer instanceof Refusal) throw answer;
  return answer;
}

/**
 * The one way that a password is checked: throttled, and in the trail when it is refused.
 * After a right password `admit(tx, user, isKnownSource)` answers the result, or a Refusal.
 * A try counts as wrong until it is checked, so one source's tries for an account take turns.
 */
export const withPassword = (app, attempt, admit) =>
  inTurn(`${networkOf(attempt.address)} ${attempt.email}`, () =>
    checkPassword(app, attempt, admit),
  );
