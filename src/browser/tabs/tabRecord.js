import {MAX_STORED_URL_LENGTH, isPageList} from '../pageRecord.js';

const RECORD_NAME = 'tabs';

const toStoredTab = ({id, url, title, desktopMode, createdAt}) => ({
  id,
  url: url.length > MAX_STORED_URL_LENGTH ? new URL(url).origin : url,
  title,
  desktopMode,
  createdAt,
});

/**
 * The stored form of the normal tabs. Activity in a private tab causes no write.
 *
 * @param {import('../../storage/createStorage.js').Storage} storage
 */
export function createTabRecord(storage) {
  let lastRecordJson = null;
  let activeNormalTabId = null;

  return {
    /** @returns {Promise<{tabs: object[], activeTabId: string | null} | null>} */
    readTabs: () =>
      storage.readRecord(RECORD_NAME, record => isPageList(record.tabs)),

    /** @param {import('./createTabs.js').TabsState} state */
    writeTabs({tabs, activeTabId}) {
      const normalTabs = tabs.filter(tab => !tab.isPrivate);
      if (normalTabs.some(tab => tab.id === activeTabId)) {
        activeNormalTabId = activeTabId;
      }
      const record = {
        tabs: normalTabs.map(toStoredTab),
        activeTabId: activeNormalTabId,
      };
      const recordJson = JSON.stringify(record);
      if (recordJson !== lastRecordJson) {
        lastRecordJson = recordJson;
        storage.writeRecord(RECORD_NAME, record);
      }
    },
  };
}
