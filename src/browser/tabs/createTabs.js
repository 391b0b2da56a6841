import {createStore} from 'zustand/vanilla';
import {createId} from '../../utils/createId.js';
import {createTabRecord} from './tabRecord.js';

/**
 * @typedef {object} Tab
 * @property {string} id
 * @property {string} url '' on the start page.
 * @property {string} title
 * @property {boolean} isPrivate
 * @property {boolean} desktopMode
 * @property {number} createdAt
 * @property {string | null} openerTabId The tab whose page opened this one. Not stored.
 * @property {string | null} forwardUrl The page left by going back to the start page. Not stored.
 *
 * @typedef {{tabs: Tab[], activeTabId: string}} TabsState
 */

/** @param {TabsState} state */
export const selectActiveTab = ({tabs, activeTabId}) =>
  tabs.find(tab => tab.id === activeTabId);

/** The opener, else the nearest tab of the same kind, else the last normal tab. */
function findSuccessor(closedTab, previousTabs, remainingTabs) {
  const sameKind = remainingTabs.filter(
    tab => tab.isPrivate === closedTab.isPrivate,
  );
  const earlierTabs = previousTabs.slice(0, previousTabs.indexOf(closedTab));
  return (
    remainingTabs.find(tab => tab.id === closedTab.openerTabId) ??
    sameKind.findLast(tab => earlierTabs.includes(tab)) ??
    sameKind[0] ??
    remainingTabs.findLast(tab => !tab.isPrivate)
  );
}

/**
 * The open tabs. At least one normal tab always exists.
 *
 * @param {object} dependencies
 * @param {import('../../storage/createStorage.js').Storage} dependencies.storage
 * @param {import('../../utils/createNotices.js').Notices} dependencies.notices
 * @param {import('../../settings/createSettings.js').Settings} dependencies.settings
 */
export function createTabs({storage, notices, settings}) {
  const createTab = fields => ({
    id: createId(),
    url: '',
    title: '',
    isPrivate: false,
    desktopMode: settings.store.getState().desktopMode,
    createdAt: Date.now(),
    openerTabId: null,
    forwardUrl: null,
    ...fields,
  });
  const firstTab = createTab();
  const store = createStore(() => ({
    tabs: [firstTab],
    activeTabId: firstTab.id,
  }));
  const record = createTabRecord(storage);
  const getTabs = () => store.getState().tabs;
  const getTab = tabId => getTabs().find(tab => tab.id === tabId);
  const getActiveTab = () => selectActiveTab(store.getState());

  function insertTab(tab, index) {
    const tabs = [...getTabs()];
    tabs.splice(index, 0, tab);
    store.setState({tabs, activeTabId: tab.id});
  }

  /** @param {(tab: Tab) => boolean} shouldClose */
  function closeTabs(shouldClose) {
    const tabs = getTabs().filter(tab => !shouldClose(tab));
    if (tabs.every(tab => tab.isPrivate)) {
      tabs.push(createTab());
    }
    const activeTab = tabs.includes(getActiveTab())
      ? getActiveTab()
      : findSuccessor(getActiveTab(), getTabs(), tabs);
    store.setState({tabs, activeTabId: activeTab.id});
  }

  return {
    store,
    getTab,
    getActiveTab,
    closeTabs,
    /** @param {Partial<Tab>} [fields] */
    addTab: fields => insertTab(createTab(fields), getTabs().length),
    activateTab(tabId) {
      if (getTab(tabId)) {
        store.setState({activeTabId: tabId});
      }
    },
    updateTab(tabId, changes) {
      store.setState({
        tabs: getTabs().map(tab =>
          tab.id === tabId ? {...tab, ...changes} : tab,
        ),
      });
    },
    /** Applies a new default to the tabs that have not loaded a page. */
    setStartPageDesktopMode(desktopMode) {
      store.setState({
        tabs: getTabs().map(tab => (tab.url ? tab : {...tab, desktopMode})),
      });
    },
    /** Shows an Undo notice for a normal tab with a page. */
    closeTab(tabId) {
      const tab = getTab(tabId);
      const index = getTabs().indexOf(tab);
      closeTabs(other => other === tab);
      if (tab?.url && !tab.isPrivate) {
        const reopenTab = () => getTab(tabId) || insertTab(tab, index);
        notices.show({
          message: 'Tab closed',
          action: {label: 'Undo', onPress: reopenTab},
        });
      }
    },
    async restore() {
      const stored = await record.readTabs();
      const tabs = (stored?.tabs.length ? stored.tabs : [{}]).map(createTab);
      const activeTab =
        tabs.find(tab => tab.id === stored?.activeTabId) ?? tabs.at(-1);
      store.subscribe(record.writeTabs);
      store.setState({tabs, activeTabId: activeTab.id});
    },
  };
}
