import { hashPin } from './pin.js';
import { timeFromServer } from './trustedTime.js';

/** From a password to an open phone, by way of whatever the data already on it calls for. */
export function signInSteps(core, { deviceName, check }) {
  const { state, storage, vault, inTurn, update } = core;

  /** The database's own site decides, since the keychain may be lost. */
  async function holdsOtherSite({ site }) {
    const held = await storage.phone.siteId();
    return held !== null && held !== site.id;
  }

  const workAtStake = async reply =>
    (await holdsOtherSite(reply)) ? storage.phone.unsentCount() : 0;

  const isSameUser = ({ user, site }) =>
    state.saved?.user.id === user.id && state.saved.site.id === site.id;

  async function moveIn({ reply, time }, pin) {
    const { user, site, siteKey, token, sessionExpiresAt } = reply;
    const formerToken = state.saved?.token;
    if (await holdsOtherSite(reply)) await core.wipe();
    else if (!isSameUser(reply)) update({ workspace: null, unlocked: false });

    await storage.phone.useSession({ user, site, siteKey });
    const { lastDownloadAt } = await storage.phone.sync.status();
    await core.save({
      user,
      site,
      siteKey,
      token,
      expiresAt: sessionExpiresAt,
      time,
      pin,
      wrongTries: 0,
      ended: null,
    });
    core.letIn({
      arrival: null,
      asking: null,
      notice: null,
      startsAtSync: !lastDownloadAt,
    });
    core.endToken(formerToken);
    check();
  }

  function dropArrival() {
    core.endToken(state.arrival?.reply.token);
    update({ arrival: null });
  }

  async function receive(arrival) {
    const { reply } = arrival;
    const keptPin =
      isSameUser(reply) && state.asking !== 'forgot' && state.saved.pin;
    if (keptPin) return moveIn(arrival, keptPin);
    const toConfirm = await workAtStake(reply);
    dropArrival();
    update({ arrival: { ...arrival, toConfirm, confirmed: 0 } });
  }

  return {
    dropArrival,

    /** Rejects with the ApiError if the server refuses or cannot be reached. */
    async signIn({ email, password }) {
      const deviceId = await vault.deviceId();
      const holds = await storage.phone.holds();
      const reply = await core
        .apiWith(null)
        .login({ email, password, deviceId, deviceName, holds })
        .catch(error => {
          // An administrator needs it to add a lost site again.
          throw Object.assign(error, { siteId: holds?.siteId });
        });
      const time = timeFromServer(reply.serverTime, core.now());
      await inTurn(() => receive({ reply, time })).catch(error => {
        core.endToken(reply.token);
        throw error;
      });
    },

    /** The loss itself waits for the PIN, so that Cancel still leaves the phone as it was. */
    confirmLoss() {
      const { arrival } = state;
      update({
        arrival: { ...arrival, toConfirm: 0, confirmed: arrival.toConfirm },
      });
    },

    choosePin: pin =>
      inTurn(async () => {
        const { arrival } = state;
        if (!arrival) return;
        const toConfirm = await workAtStake(arrival.reply);
        if (toConfirm > arrival.confirmed) {
          update({ arrival: { ...arrival, toConfirm } });
        } else {
          await moveIn(arrival, hashPin(pin));
        }
      }),

    /** `why` is 'forgot', which leads to a new PIN, or 'renew'. */
    askToSignIn: why => update({ asking: why }),

    cancelSignIn: () =>
      inTurn(() => {
        state.asking = null;
        dropArrival();
      }),
  };
}
