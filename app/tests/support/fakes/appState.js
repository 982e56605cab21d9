import { AppState, Platform } from 'react-native';

const listeners = new Set();

export function fakeAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    if (type === 'change') {
      listeners.add(listener);
    }
    return { remove: () => listeners.delete(listener) };
  };
}

export function setAppState(...states) {
  for (const next of states) {
    AppState.currentState = next;
    [...listeners].forEach(listener => listener(next));
  }
}

/** A system dialog pauses the app, which Android reports as "background". */
export function passThroughDialog() {
  setAppState(Platform.OS === 'ios' ? 'inactive' : 'background', 'active');
}
