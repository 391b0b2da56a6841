// What the markup around an element says about its media.
import {getFormatFromUrl} from '../../detection/mediaUrls.js';
import {getFrameUrl, resolveUrl, toTitle} from './frame.js';

const MAX_ANCESTOR_COUNT = 6;
// Matches a line that is one whole lowercase name: 'has-ads' and 'ad-free'
// describe content.
const AD_NAME =
  /^(ima|vast|video|google|jw|vjs)?[-_]?(ads?|advert(isement|ising)?|(pre|mid|post)-?roll|outstream|sponsored|adsbygoogle)([-_]{0,2}(container|slot|unit|wrapper|wrap|player|video|banner|box|frame|iframe|overlay|clip))*([-_/]?\d.*)?$/m;
const AD_BREAK_CLASS =
  /(^|[\s-])(ad-(showing|playing|loading|interrupting)|flag-ads|playing-ad)(\s|$)/;
// Every match of either pattern contains one of these.
const AD_SUBSTRINGS = ['ad', 'roll', 'outstream', 'sponsored'];

// The substring search spares most pages from compiling `pattern`.
const matchesAdPattern = (text, pattern) =>
  AD_SUBSTRINGS.some(substring => text.includes(substring)) &&
  pattern.test(text);

function listAncestors(element) {
  const ancestors = [];
  let current = element;
  while (
    current &&
    current !== document.body &&
    ancestors.length < MAX_ANCESTOR_COUNT
  ) {
    ancestors.push(current);
    current = current.parentElement ?? current.parentNode?.host;
  }
  return ancestors;
}

const listNames = element => [
  element.getAttribute('id'),
  element.getAttribute('title'),
  element.getAttribute('aria-label'),
  ...element.classList,
];

/**
 * @param {Element} element
 * @returns {boolean}
 */
export function isInAdSlot(element) {
  const names = [].concat(...listAncestors(element).map(listNames));
  return matchesAdPattern(names.join('\n').toLowerCase(), AD_NAME);
}

/**
 * @param {Element} element
 * @returns {boolean} Whether its player says that an ad is playing now.
 */
export function isInAdBreak(element) {
  const classNames = listAncestors(element).map(ancestor =>
    ancestor.getAttribute('class'),
  );
  return matchesAdPattern(classNames.join(' '), AD_BREAK_CLASS);
}

/**
 * @param {Element} element
 * @returns {string | undefined}
 */
export function getOwnTitle(element) {
  return ['data-title', 'title', 'aria-label']
    .map(name => toTitle(element.getAttribute(name)))
    .find(Boolean);
}

/**
 * @param {Element} element
 * @returns {string | undefined} The caption or heading that belongs to this element alone.
 */
export function getNearbyTitle(element) {
  const selector = 'figcaption,h1,h2,h3,h4';
  for (const ancestor of listAncestors(element)) {
    if (ancestor.getElementsByTagName('video').length > 1) {
      break;
    }
    const previous = ancestor.previousElementSibling;
    const heading =
      ancestor.querySelector(selector) ??
      (previous?.matches('h1,h2,h3,h4') ? previous : null);
    if (heading) {
      return toTitle(heading.textContent);
    }
  }
  return undefined;
}

/**
 * @param {Element} element
 * @returns {boolean}
 */
export function isRendered(element) {
  return element.getClientRects().length > 0;
}

/**
 * @param {Element} element
 * @returns {boolean} Whether it is part of a thumbnail that links to another page.
 */
export function isInThumbnailLink(element) {
  const link = element.closest('a[href]');
  const url = link?.querySelector('img') && resolveUrl(link.href);
  return Boolean(url) && url.href !== getFrameUrl() && !getFormatFromUrl(url);
}
