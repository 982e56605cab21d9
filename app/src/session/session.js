import { createCore } from './core.js';
import { lockOutIfSpent, pinSteps } from './pinLock.js';
import { signInSteps } from './signIn.js';
import { timeFromServer } from './trustedTime.js';

/**
 * Who may use this phone, and when. It takes {keychain, files, openDatabase, openPhone,
 * connect, now, deviceName}; `connect({getToken, onUnauthorized})` makes an API client.
 */
export function createSession(devices) {
  const core = createCore(devices);
  const { state, storage, vault, api, inTurn, update } = core;

  async function restore() {
    let notice = null;
    let saved = await vault.read().catch(() => {
      notice = 'keychain';
      return null;
    });
    if (saved?.wiping) {
      await core.finishWipe();
      saved = null;
    }
    await storage.open();
    // iOS keeps the keychain of an app that was deleted.
    if (saved && saved.site.id !== (await storage.phone.siteId())) {
      core.endToken(saved.token);
      await vault.clear();
      saved = null;
    }
    Object.assign(state, { saved, notice });
    await core.noteTime();
    await lockOutIfSpent(core);
    update({ status: 'ready' });
  }

  async function refresh({ user, site, sessionExpiresAt, serverTime }) {
    if (site.id !== state.saved.site.id) return core.end('revoked');
    await core.note({
      user,
      site,
      expiresAt: sessionExpiresAt,
      time: timeFromServer(serverTime, core.now()),
    });
    if (state.workspace) {
      const { siteKey } = state.saved;
      await storage.phone.useSession({ user, site, siteKey });
    }
  }

  async function check() {
    const token = state.saved?.token;
    if (!token) return;
    try {
      const reply = await api.session(await storage.phone.unsentCount());
      await inTurn(() => token === state.saved?.token && refresh(reply));
    } catch {
      // With no answer the session stands. A 401 ends it in a turn of its own.
      await inTurn(() => {});
    }
  }

  const { dropArrival, ...signingIn } = signInSteps(core, {
    deviceName: devices.deviceName,
    check,
  });
  const noteTime = () => inTurn(core.noteTime);

  return {
    ...signingIn,
    ...pinSteps(core, { check }),
    api,
    check,
    noteTime,
    state: core.snapshot,
    subscribe: core.subscribe,

    get phone() {
      return storage.phone;
    },

    start: () => inTurn(() => restore().catch(core.fail)),

    /** Takes hold at once. A sign-in with no PIN yet is given up, or the next person would choose it. */
    lock() {
      update({ unlocked: false });
      return inTurn(() => {
        state.unlocked = false;
        dropArrival();
        return core.noteTime();
      });
    },

    /** Wipes the phone, unless it holds more unsent work than the user agreed to lose. Then it answers that count. */
    signOut: ({ agreedLoss = 0 } = {}) =>
      inTurn(async () => {
        const unsent = await storage.phone.unsentCount();
        if (unsent > agreedLoss) return { unsent };
        const token = state.saved?.token;
        await core.wipe();
        core.endToken(token);
        return {};
      }),
  };
}
