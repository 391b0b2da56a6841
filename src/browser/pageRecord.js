const MAX_TITLE_LENGTH = 200;

/** A longer URL is loaded but is not stored as a tab or a history entry. */
export const MAX_STORED_URL_LENGTH = 4096;

/**
 * Web views report the URL as the title of a page that has none.
 *
 * @param {{url: string, title: string}} page As a web view reports it.
 * @returns {string} One line of bounded length, or '' for no title.
 */
export function normalizeTitle({url, title}) {
  const text = title.slice(0, MAX_TITLE_LENGTH).replace(/\s+/g, ' ').trim();
  const isUrl = url.startsWith(text) || url.endsWith(`//${title}`);
  return isUrl && text.includes('/') ? '' : text;
}

/**
 * @param {unknown} value A stored list of tabs, bookmarks or history entries.
 * @returns {boolean}
 */
export function isPageList(value) {
  return (
    Array.isArray(value) &&
    value.every(
      page =>
        typeof page?.id === 'string' &&
        typeof page.url === 'string' &&
        typeof page.title === 'string',
    )
  );
}
