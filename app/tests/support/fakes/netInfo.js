// Sends no probes. tests/device/network.test.js runs the real library instead.
import { state } from './state.js';

const listeners = new Set();

const tell = listener =>
  listener({ isConnected: state.online, isInternetReachable: state.online });

export function setOnline(online) {
  state.online = online;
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
