import {getDisplayHost, parseHttpUrl} from '../../utils/urls.js';
import {isBlockedUrl} from '../blocking/blocklist.js';
import {isWebViewUrl, toExternalUrl} from './externalLinks.js';

/**
 * Decides what a page may open. Consent is a notice rather than a dialog, so a
 * page that asks in a loop cannot lock the screen.
 *
 * @param {object} dependencies
 * @param {import('../../platform/platformTypes.js').Platform} dependencies.platform
 * @param {import('../../utils/createNotices.js').Notices} dependencies.notices
 * @param {import('../../settings/createSettings.js').Settings} dependencies.settings
 * @param {ReturnType<typeof import('../tabs/createTabs.js').createTabs>} dependencies.tabs
 * @param {(fields: object) => Promise<boolean>} dependencies.openTab
 */
export function createNavigationPolicy({
  platform,
  notices,
  settings,
  tabs,
  openTab,
}) {
  const isActiveTab = tab => tab.id === tabs.getActiveTab().id;
  const isBlockerOn = () => settings.store.getState().popupBlock;
  const openWindow = ({id, isPrivate, desktopMode}, url) =>
    openTab({url, openerTabId: id, isPrivate, desktopMode});

  function offerWindow(tab, url) {
    notices.show({
      message: 'Pop-up blocked',
      detail: getDisplayHost(url),
      action: {label: 'Open', onPress: () => openWindow(tab, url)},
    });
  }

  async function openExternalUrl(url) {
    try {
      await platform.system.openExternalUrl(url);
    } catch {
      notices.show({
        message: 'No app on this phone can open that link',
        isError: true,
      });
    }
  }

  function offerExternalUrl(tab, url) {
    const externalUrl = toExternalUrl(url);
    if (externalUrl && isActiveTab(tab)) {
      notices.show({
        message: tab.isPrivate
          ? 'Leave this private tab for another app?'
          : 'Open another app?',
        detail: `${getDisplayHost(tab.url)} has a link for an app on your phone.`,
        action: {label: 'Open', onPress: () => openExternalUrl(externalUrl)},
      });
    }
  }

  return {
    /** @returns {boolean} Whether the web view may load the request. */
    shouldNavigate(tab, {url, isTopFrame}) {
      if (isTopFrame && !isWebViewUrl(url)) {
        offerExternalUrl(tab, url);
      }
      return isWebViewUrl(url);
    },

    /** The web view has already denied a window without a user gesture. */
    handleOpenWindow(tab, url) {
      if (!parseHttpUrl(url)) {
        offerExternalUrl(tab, url);
        return;
      }
      if (!isActiveTab(tab) || (isBlockerOn() && isBlockedUrl(url))) {
        offerWindow(tab, url);
      } else {
        openWindow(tab, url);
      }
    },

    /** The page says that the web view denied it a window at an HTTP(S) `url`. */
    handleBlockedWindow(tab, url) {
      if (isActiveTab(tab) && isBlockerOn()) {
        offerWindow(tab, url);
      }
    },
  };
}
