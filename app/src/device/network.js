import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './buildSettings';

const listeners = new Set();
let online = false;

function report(isOnline) {
  if (isOnline !== online) {
    online = isOnline;
    listeners.forEach(listener => listener(online));
  }
}

NetInfo.configure({
  reachabilityUrl: `${serverUrl}/health`,
  reachabilityMethod: 'GET',
  reachabilityShortTimeout: 10000,
  // Android's own verdict is about Google's servers, which a hospital may block.
  useNativeReachability: false,
  // netinfo still lets that verdict replace an unchanged one of ours, so say it again.
  async reachabilityTest({ status }) {
    report(status === 200);
    return status === 200;
  },
});

/** Whether our server answers. */
export function watchNetwork(listener) {
  listeners.add(listener);
  listener(online);
  const stop = NetInfo.addEventListener(({ isInternetReachable }) =>
    // Null or undefined while a probe is under way.
    report(isInternetReachable ?? online),
  );
  return () => {
    listeners.delete(listener);
    stop();
  };
}

/** Whether the phone is on any network, even one that does not reach our server. */
export const watchConnection = listener =>
  NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
