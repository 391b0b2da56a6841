const hasPrivateTab = ({tabs}) => tabs.some(tab => tab.isPrivate);

/**
 * Empties the private profile before the first private tab opens and after the
 * last one closes.
 *
 * @param {object} dependencies
 * @param {import('../../platform/platformTypes.js').Platform} dependencies.platform
 * @param {import('../../utils/createNotices.js').Notices} dependencies.notices
 * @param {import('../../casting/delivery/deliveryTypes.js').StreamProbe} dependencies.streamProbe
 * @param {ReturnType<typeof import('./createTabs.js').createTabs>} dependencies.tabs
 */
export function createPrivateProfile({platform, notices, streamProbe, tabs}) {
  const {browserEngine} = platform;

  async function clearProfile() {
    streamProbe.clearPrivateResults();
    try {
      await browserEngine.clearProfile('private');
      return true;
    } catch {
      notices.show({
        message: "Couldn't clear private browsing data",
        detail: 'Close Beamlet and open it again to remove it.',
        isError: true,
      });
      return false;
    }
  }

  return {
    /** @returns {Promise<boolean>} False, after a notice, when a private tab would not be isolated. */
    async prepareProfile() {
      if (hasPrivateTab(tabs.store.getState())) {
        return true;
      }
      if (await browserEngine.isPrivateProfileSupported()) {
        // A closing page can set a cookie after the previous clear.
        return clearProfile();
      }
      notices.show({
        message: 'Android System WebView needs updating',
        detail: 'Update it in the Play Store to use private tabs.',
        isError: true,
      });
      return false;
    },
    dispose: tabs.store.subscribe((state, previousState) => {
      if (hasPrivateTab(previousState) && !hasPrivateTab(state)) {
        clearProfile();
      }
    }),
  };
}
