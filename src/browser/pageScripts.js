import {
  DETECTION_SOURCE,
  FIND_IN_PAGE_SOURCE,
  PAUSE_MEDIA_SOURCE,
} from './generated/pageScriptSources.js';

// JSON allows U+2028 and U+2029 in strings; JavaScript before ES2019 does not.
const toLiteral = value =>
  JSON.stringify(value).replace(
    /[<\u2028\u2029]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

// Each bundle reads `scriptArgument`. iOS needs a serialisable completion value.
const wrapSource = (source, scriptArgument = null) =>
  `(function(scriptArgument){'use strict';${source}})(${toLiteral(scriptArgument)});true;`;

/**
 * The script for document start in every frame. It posts the messages that
 * `detection/detectionTypes.js` describes.
 *
 * @returns {string}
 */
export function createDetectionScript() {
  return wrapSource(DETECTION_SOURCE);
}

/**
 * Inject into the main frame; the detection script pauses each frame's media.
 *
 * @returns {string}
 */
export function createPauseMediaScript() {
  return wrapSource(PAUSE_MEDIA_SOURCE);
}

/**
 * The script answers with `{type: 'findResult', matchCount, activeIndex}`.
 * `activeIndex` is zero-based, and -1 when `matchCount` is 0.
 *
 * @param {{query: string, step: -1 | 0 | 1}} search `step` 0 starts a new
 *   search, 1 selects the next match and -1 the previous. An empty `query`
 *   clears the highlights.
 * @returns {string}
 */
export function createFindInPageScript({query, step}) {
  return wrapSource(FIND_IN_PAGE_SOURCE, {query, step});
}
