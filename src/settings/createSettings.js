import {createStore} from 'zustand/vanilla';
import {persistStore} from '../storage/persistStore.js';

const DEFAULT_SETTINGS = {
  adBlock: true,
  popupBlock: true,
  desktopMode: false,
  autoPlayNext: true,
  slideshowSec: 5,
  /** @type {'system' | 'light' | 'dark'} */
  theme: 'system',
  /** A key of `SEARCH_ENGINES`. */
  searchEngine: 'duckduckgo',
  isFirstRunHintDismissed: false,
};

/**
 * @typedef {object} Settings
 * @property {import('zustand/vanilla').StoreApi<typeof DEFAULT_SETTINGS>} store
 * @property {(changes: Partial<typeof DEFAULT_SETTINGS>) => void} updateSettings
 * @property {() => Promise<void>} restore
 */

/**
 * @param {{storage: import('../storage/createStorage.js').Storage}} dependencies
 * @returns {Settings}
 */
export function createSettings({storage}) {
  const store = createStore(() => DEFAULT_SETTINGS);
  return {
    store,
    updateSettings: changes => store.setState(changes),
    restore: () =>
      persistStore(store, {
        storage,
        recordName: 'settings',
        fieldNames: Object.keys(DEFAULT_SETTINGS),
      }),
  };
}
