/**
 * What Clear data offers. `clear` resolves to false when the user refused the
 * PIN. Playlists come first, so that a refusal leaves everything in place.
 *
 * @type {{title: string, detail: string, clear: (services: object) => unknown}[]}
 */
export const DATA_KINDS = [
  {
    title: 'Playlists',
    detail: 'With their favourites and guides',
    clear: ({playlists}) => playlists.clearPlaylists(),
  },
  {
    title: 'History',
    detail: 'Pages you visited',
    clear: ({browser}) => browser.clearHistory(),
  },
  {
    title: 'Cookies and site data',
    detail: 'Signs you out of sites',
    clear: ({browser}) => browser.clearSiteData(),
  },
  {
    title: 'Open tabs',
    detail: 'Private tabs too',
    clear: ({browser}) => browser.closeAllTabs(),
  },
  {
    title: 'Bookmarks',
    detail: 'Pages you saved',
    clear: ({browser}) => browser.clearBookmarks(),
  },
  {
    title: 'Continue Watching',
    detail: 'Saved positions and subtitle files',
    clear: ({casting}) => casting.resumePoints.clear(),
  },
  {
    title: 'Up Next',
    detail: 'Everything waiting to play',
    clear: ({casting}) => casting.queue.clear(),
  },
];

/**
 * Clears `kinds` in order and reports the result in a notice.
 *
 * @param {ReturnType<typeof import('../createServices.js').createServices>} services
 * @param {typeof DATA_KINDS} kinds
 * @returns {Promise<boolean>} True when every kind was cleared.
 */
export async function clearData(services, kinds) {
  for (const kind of kinds) {
    try {
      if ((await kind.clear(services)) === false) {
        return false;
      }
    } catch {
      services.notices.show({
        message: `Couldn't clear ${kind.title}`,
        isError: true,
      });
      return false;
    }
  }
  services.notices.show({message: 'Data cleared'});
  return true;
}
