import { Mutex } from 'async-mutex';
import { publicState } from './publicState.js';
import { createStorage } from './storage.js';
import { advance } from './trustedTime.js';
import { vaultIn } from './vault.js';

const ignore = () => {};

const FAILURES = {
  open_elsewhere: 'openElsewhere',
  newer_database: 'appTooOld',
};

/** The state that the parts of the session share, and the steps that more than one of them takes. */
export function createCore(devices) {
  const { keychain, connect, openPhone, now } = devices;
  const vault = vaultIn(keychain);
  const mutex = new Mutex();
  const listeners = new Set();
  let workspaces = 0;

  const state = {
    status: 'starting',
    notice: null,
    // What the keychain holds.
    saved: null,
    unlocked: false,
    // Why the user chose to sign in over a good session: 'forgot' or 'renew'.
    asking: null,
    // A sign-in that waits for a confirmation or a PIN. Nothing of it is stored yet.
    arrival: null,
    workspace: null,
    startsAtSync: false,
  };

  // No network call is made in a turn, so a slow one never holds up the lock.
  const inTurn = work => mutex.runExclusive(work);
  const snapshot = () => publicState(state, now());
  const apiWith = token =>
    connect({ getToken: () => token, onUnauthorized: ignore });

  const api = connect({
    getToken: () => state.saved?.token ?? null,
    // The refused call does not wait for the turn, since a wipe's turn waits for that call.
    onUnauthorized() {
      const token = state.saved?.token;
      inTurn(() => token && token === state.saved?.token && end('revoked'));
    },
  });
  const storage = createStorage({
    ...devices,
    openPhone: db => openPhone({ db, files: devices.files, api, now }),
  });

  function update(change) {
    Object.assign(state, change);
    const current = snapshot();
    listeners.forEach(listener => listener(current));
  }

  /** For what must be on disk before the next step. */
  async function save(change) {
    const saved = { ...state.saved, ...change };
    await vault.write(saved);
    state.saved = saved;
  }

  /** For what holds from now on, even if the keychain fails. */
  async function note(change) {
    update({ saved: { ...state.saved, ...change } });
    await vault.write(state.saved).catch(ignore);
  }

  /** Ends PIN unlock. The records stay, and so does whose they are. */
  function end(reason, change) {
    state.unlocked = false;
    return note({ ended: reason, token: null, siteKey: null, ...change });
  }

  function fail(error) {
    update({
      status: 'failed',
      saved: null,
      notice: FAILURES[error.code] ?? 'cannotOpen',
    });
  }

  async function finishWipe() {
    await storage.erase();
    await vault.clear();
  }

  return {
    state,
    vault,
    storage,
    api,
    apiWith,
    inTurn,
    now,
    snapshot,
    update,
    save,
    note,
    end,
    fail,
    finishWipe,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    noteTime: async () =>
      state.saved && note({ time: advance(state.saved.time, now()) }),

    /** Not waited for: with no network, a token that nobody holds runs out by itself. */
    endToken(token) {
      if (token) apiWith(token).logout().catch(ignore);
    },

    letIn: change =>
      update({
        unlocked: true,
        workspace: state.workspace ?? ++workspaces,
        ...change,
      }),

    /** The mark takes the session's place first, so the next start finishes a wipe that was cut short. */
    async wipe() {
      await vault.write({ wiping: true });
      update({
        status: 'starting',
        notice: null,
        saved: null,
        unlocked: false,
        asking: null,
        workspace: null,
      });
      try {
        await finishWipe();
        await storage.open();
      } catch (error) {
        fail(error);
        throw error;
      }
      update({ status: 'ready' });
    },
  };
}
