import {useStore} from 'zustand';
import {selectActiveTab} from '../../browser/tabs/createTabs.js';
import {useServices} from '../../context/ServicesContext.js';

const NO_VIDEOS = [];

/** @returns {import('../../browser/tabs/createTabs.js').Tab} */
export function useActiveTab() {
  return useStore(useServices().browser.tabs.store, selectActiveTab);
}

/**
 * @template {keyof import('../../browser/pages/createPages.js').Page} Name
 * @param {string} tabId
 * @param {Name} fieldName
 * @returns {import('../../browser/pages/createPages.js').Page[Name] | null} Null for a tab without a web view.
 */
export function usePageField(tabId, fieldName) {
  return useStore(
    useServices().browser.pages.store,
    state => state.pageByTabId[tabId]?.[fieldName] ?? null,
  );
}

/** @returns {object[]} The tab's detected videos, the main one first. */
export function useDetectedVideos(tabId) {
  return useStore(
    useServices().detection.store,
    state => state.videosByTabId[tabId] ?? NO_VIDEOS,
  );
}
