import {decodeHostLabels} from './internationalHosts.js';
import {removeAccents} from '../utils/removeAccents.js';

const URL_PREFIX = /^https?:\/\/(www\.)?/;
// Older matches are too stale to be ranked first.
const MAX_RANKED_MATCH_COUNT = 1000;

function foldText(text) {
  const lowerCaseText = decodeHostLabels(
    text.toLowerCase().replace(URL_PREFIX, ''),
  );
  return removeAccents(lowerCaseText);
}

/**
 * Adds the text that `searchPages` matches: the URL without its scheme and
 * `www.`, then the title, without case or accents.
 *
 * @template {{url: string, title: string}} Page
 * @param {Page} page
 * @returns {Page & {searchText: string}}
 */
export function addSearchText(page) {
  const searchText = [foldText(page.url), foldText(page.title)].join(' ');
  return {...page, searchText};
}

/**
 * @template {{searchText: string}} Page
 * @param {Page[]} pages
 * @param {string} query
 * @returns {Page[]} The pages that contain every word of `query`, in their order.
 */
export function searchPages(pages, query) {
  const words = foldText(query.trim()).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return pages;
  }
  const matches = [];
  // The word that the previous page lacked is tested first, so most pages take
  // one test however many words there are.
  let wordIndex = 0;
  for (let index = 0; index < pages.length; index += 1) {
    const {searchText} = pages[index];
    let remainingCount = words.length;
    while (remainingCount > 0 && searchText.includes(words[wordIndex])) {
      remainingCount -= 1;
      wordIndex = (wordIndex + 1) % words.length;
    }
    if (remainingCount === 0) {
      matches.push(pages[index]);
    }
  }
  return matches;
}

/**
 * Ranks pages for the address bar: those whose address starts with `query`
 * first, and bookmarks before history.
 *
 * @param {{bookmarks: object[], historyEntries: object[]}} sources Results of `addSearchText`.
 * @param {string} query
 * @param {number} maxCount
 * @returns {{url: string, title: string, isBookmark: boolean}[]}
 */
export function suggestPages({bookmarks, historyEntries}, query, maxCount) {
  const prefix = foldText(query.trim());
  const bookmarkMatches = searchPages(bookmarks, query);
  const matches = bookmarkMatches.concat(searchPages(historyEntries, query));
  // A page occurs at most twice: as a bookmark and as a history entry.
  const candidates = [
    matches
      .slice(0, MAX_RANKED_MATCH_COUNT)
      .filter(page => page.searchText.startsWith(prefix)),
    matches,
  ].flatMap(pages => pages.slice(0, maxCount * 2));

  const suggestionByUrl = new Map();
  for (const page of candidates) {
    const {url, title} = page;
    if (!suggestionByUrl.has(url)) {
      const isBookmark = bookmarkMatches.includes(page);
      suggestionByUrl.set(url, {url, title, isBookmark});
    }
  }
  return [...suggestionByUrl.values()].slice(0, maxCount);
}
