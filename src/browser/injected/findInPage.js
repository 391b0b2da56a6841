import {postToApp} from './bridge.js';
import {createHighlighter} from './find/createHighlighter.js';
import {findRanges} from './find/findRanges.js';

// Each search is a separate injection, so the state lives on the document.
const STATE_KEY = Symbol.for('beamlet.find');

function scrollToRange(range) {
  const {parentElement, parentNode} = range.startContainer;
  (parentElement ?? parentNode.host).scrollIntoView({
    block: 'nearest',
    inline: 'nearest',
    behavior: 'instant',
  });
  // The upper part of the viewport stays clear of the keyboard.
  const {top} = range.getBoundingClientRect();
  if (top < innerHeight * 0.1 || top > innerHeight * 0.5) {
    scrollBy({top: top - innerHeight * 0.3, behavior: 'instant'});
  }
}

function selectActiveIndex(previous, {query, step}, matchCount) {
  return previous?.query === query && step !== 0
    ? (previous.activeIndex + step + matchCount) % matchCount
    : 0;
}

/**
 * Searches again on every step, since the page may have changed.
 *
 * @param {{query: string, step: -1 | 0 | 1}} search
 */
export function findInPage(search) {
  const {query} = search;
  const previous = document[STATE_KEY];
  previous?.highlighter.remove();
  delete document[STATE_KEY];

  const ranges = query.trim() ? findRanges(query) : [];
  let activeIndex = -1;
  if (ranges.length > 0) {
    activeIndex = selectActiveIndex(previous, search, ranges.length);
    scrollToRange(ranges[activeIndex]);
    const highlighter = createHighlighter();
    highlighter.showRanges(ranges, activeIndex);
    document[STATE_KEY] = {query, activeIndex, highlighter};
  }
  postToApp({type: 'findResult', matchCount: ranges.length, activeIndex});
}
