import {AppState} from 'react-native';
import {createStore} from 'zustand/vanilla';

// iOS reports 'inactive' under a system dialog, where the app keeps running.
const toAppState = status =>
  status === 'background' ? 'background' : 'active';

/** @returns {import('./platformTypes.js').Platform['appState']} */
export function createAppStateStore() {
  const store = createStore(() => toAppState(AppState.currentState));
  AppState.addEventListener('change', status =>
    store.setState(toAppState(status)),
  );
  return store;
}
