import { AppState, Platform } from 'react-native';

const SHORT_RETURN_MS = 2 * 60 * 1000;
const CLOCK_DRIFT_MS = 2000;

let openDialogs = 0;

/** Runs `show`, which opens the camera, the gallery or a permission dialog. */
export async function duringOwnDialog(show) {
  openDialogs += 1;
  try {
    return await show();
  } finally {
    openDialogs -= 1;
  }
}

// The wall clock can be set back and the steady one stops while the phone sleeps, so both must agree.
function wasShort({ wall, steady }) {
  const byWall = Date.now() - wall;
  const bySteady = performance.now() - steady;
  return (
    byWall >= bySteady - CLOCK_DRIFT_MS &&
    Math.max(byWall, bySteady) <= SHORT_RETURN_MS
  );
}

// iOS shows its dialogs inside the app, so "background" there means that the user left.
const isExcused = state =>
  state === 'inactive' || (openDialogs > 0 && Platform.OS !== 'ios');

export function watchForeground({ onLeave, onReturn }) {
  let absence = null;

  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      if (absence) {
        const mustLock = !(absence.excused && wasShort(absence));
        absence = null;
        onReturn({ mustLock });
      }
    } else if (absence) {
      absence.excused &&= isExcused(state);
    } else {
      // Judged now: Android hands over a dialog's result before it says "active".
      absence = {
        excused: isExcused(state),
        wall: Date.now(),
        steady: performance.now(),
      };
      onLeave();
    }
  });
  return () => subscription.remove();
}
