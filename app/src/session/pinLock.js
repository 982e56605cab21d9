import { PIN_TRIES, hashPin, isPin } from './pin.js';
import { endOf } from './publicState.js';
import { isImpossible } from './trustedTime.js';

export const lockOutIfSpent = async core =>
  core.state.saved?.wrongTries >= PIN_TRIES &&
  core.end('lockedOut', { pin: null });

/** Each step that takes a PIN answers 'right', 'wrong', or 'refused' when no PIN would do. */
export function pinSteps(core, { check }) {
  const { state, storage, inTurn, save } = core;

  async function tryPin(pin) {
    await core.noteTime();
    await lockOutIfSpent(core);
    const { saved } = state;
    if (!saved || endOf(saved) || isImpossible(saved.time, core.now())) {
      return 'refused';
    }
    // Counted first, so that killing the app at a wrong PIN gains no try.
    await save({ wrongTries: saved.wrongTries + 1 });
    const isRight = isPin(saved.pin, pin);
    if (isRight) await core.note({ wrongTries: 0 });
    else await lockOutIfSpent(core);
    core.update();
    return isRight ? 'right' : 'wrong';
  }

  const withPin = (pin, act) =>
    inTurn(async () => {
      const verdict = await tryPin(pin);
      if (verdict === 'right') await act?.();
      return verdict;
    });

  return {
    verifyPin: pin => withPin(pin),

    changePin: (old, next) => withPin(old, () => save({ pin: hashPin(next) })),

    unlock: pin =>
      withPin(pin, async () => {
        const { user, site, siteKey } = state.saved;
        await storage.phone.useSession({ user, site, siteKey });
        core.letIn();
        check();
      }),
  };
}
