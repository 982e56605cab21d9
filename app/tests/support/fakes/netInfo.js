// Sends no probes. tests/device/network.test.js runs the real library instead.
import { state } from './state.js';

const listeners = new Set();

const tell = listener =>
  listener({
    isConnected: state.online || state.connected,
    isInternetReachable: state.online,
  });

/** `online` is whether our server answers. With `connected`, a network is there even when it does not. */
export function setOnline(online, { connected = false } = {}) {
  Object.assign(state, { online, connected });
  listeners.forEach(tell);
}

export default {
  configure() {},
  addEventListener(listener) {
    listeners.add(listener);
    tell(listener);
    return () => listeners.delete(listener);
  },
};
