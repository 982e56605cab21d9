import { PIN_TRIES } from './pin.js';
import { daysLeft, isBehind, isImpossible } from './trustedTime.js';

export const WARNING_DAYS = 5;

/** Why the PIN no longer opens this session, or null while it does. */
export const endOf = saved =>
  saved.ended ?? (daysLeft(saved) === 0 ? 'expired' : null);

function stageOf({ status, arrival, saved, asking, unlocked }) {
  if (status !== 'ready') return status;
  if (arrival) return arrival.toConfirm ? 'takeover' : 'needsPin';
  if (!saved || endOf(saved) || asking) return 'signedOut';
  return unlocked ? 'unlocked' : 'locked';
}

/**
 * What the screens may know: no token, site key or PIN hash. `stage` is starting, failed,
 * signedOut, takeover, needsPin, locked or unlocked. `workspace` numbers one user's
 * stay behind the lock, and is null before their first unlock.
 */
export function publicState(state, phoneTime) {
  const { saved, arrival, workspace } = state;
  return {
    stage: stageOf(state),
    user: saved?.user ?? null,
    site: saved?.site ?? null,
    workspace,
    startsAtSync: state.startsAtSync,
    notice: saved ? endOf(saved) : state.notice,
    canGoBack: !!saved && !endOf(saved),
    arrival: arrival && {
      name: arrival.reply.user.displayName,
      unsent: arrival.toConfirm,
    },
    ...(saved && {
      expiresAt: saved.expiresAt,
      daysLeft: daysLeft(saved),
      triesLeft: PIN_TRIES - saved.wrongTries,
      clockBehind: isBehind(saved.time, phoneTime),
      clockImpossible: isImpossible(saved.time, phoneTime),
    }),
  };
}
