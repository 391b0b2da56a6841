// Finds the media that an element's attributes or script text name.
import {getFormatFromType} from '../../detection/mediaUrls.js';
import {
  findMediaInText,
  findMediaInValue,
  hasMediaHint,
  parseMediaUrl,
} from './configScanner.js';
import {
  getOwnTitle,
  isInAdSlot,
  isInThumbnailLink,
  isRendered,
} from './elementContext.js';
import {resolveUrl, toTitle} from './frame.js';
import {inspectVideo} from './players.js';
import {reportMedia} from './reporter.js';

const IGNORED_ATTRIBUTE =
  /^(class|id|style|d|alt|title|type|accept|download|placeholder|poster|srcdoc|aria-.*)$|preview|thumb|hover|(^|-)(ads?|vast|preroll|(file)?name|title)(-|$)/;
const IGNORED_ELEMENT = /^(img|audio|track|style|textarea)$/;
const LINK_ELEMENT = /^(a|area)$/;
const VIDEO_META_NAME =
  /^(og:video(:url|:secure_url)?|twitter:player:stream|contenturl)$/i;

// What each element held when it was last scanned.
const signatureByElement = new WeakMap();

function hasChanged(element, signature) {
  const isChanged = signatureByElement.get(element) !== signature;
  signatureByElement.set(element, signature);
  return isChanged;
}

/**
 * @param {string} name
 * @returns {string | undefined}
 */
export function getMetaContent(name) {
  const selector = `meta[property="${name}"],meta[name="${name}"]`;
  return document.head?.querySelector(selector)?.content;
}

function scanScript(script) {
  if (script.firstChild && hasChanged(script, script.firstChild.length)) {
    findMediaInText(script.textContent).forEach(report => reportMedia(report));
  }
}

function scanMeta(meta) {
  const name = ['property', 'name', 'itemprop']
    .map(attribute => meta.getAttribute(attribute))
    .find(value => VIDEO_META_NAME.test(value));
  if (!name || !hasChanged(meta, meta.content)) {
    return;
  }
  const isOpenGraph = name.startsWith('og:');
  const type = getMetaContent(
    isOpenGraph ? 'og:video:type' : `${name}:content_type`,
  );
  const media = parseMediaUrl(meta.content, getFormatFromType(type));
  if (media) {
    reportMedia({...media, source: 'metadata', isInMetadata: true});
  }
}

function findMediaInAttribute(element, name) {
  const value = element.getAttribute(name);
  const declaredFormat =
    /^(data-)?(src|href|data)$/.test(name) &&
    getFormatFromType(
      element.getAttribute('type') ?? element.getAttribute('data-type'),
    );
  const media = declaredFormat && parseMediaUrl(value, declaredFormat);
  if (media) {
    return [{...media, source: 'config'}];
  }
  return hasMediaHint(value) ? findMediaInValue(value) : [];
}

function isScannedAttribute(element, name) {
  // A media element reports its own sources.
  const isPlayerSource =
    name === 'src' && element.matches('video, video > source, audio > source');
  const isHoverPreview = name.startsWith('data-') && isInThumbnailLink(element);
  return (
    !isPlayerSource &&
    !isHoverPreview &&
    !IGNORED_ATTRIBUTE.test(name) &&
    (name.startsWith('data-') || !IGNORED_ELEMENT.test(element.localName))
  );
}

const getSignature = element =>
  element
    .getAttributeNames()
    .map(name => element.getAttribute(name))
    .join();

// Runs for every element, so it skips the most common attribute.
function hasMediaAttribute(element) {
  for (const name of element.getAttributeNames()) {
    if (name !== 'class' && hasMediaHint(element.getAttribute(name))) {
      return true;
    }
  }
  return false;
}

function scanAttributes(element) {
  if (
    !hasMediaAttribute(element) ||
    !hasChanged(element, getSignature(element)) ||
    isInAdSlot(element)
  ) {
    return;
  }
  const isLink = LINK_ELEMENT.test(element.localName);
  const context = {
    source: isLink ? 'link' : 'config',
    title:
      getOwnTitle(element) ??
      (isLink ? toTitle(element.textContent) : undefined),
    posterUrl: resolveUrl(
      element.getAttribute('data-poster') ?? element.getAttribute('poster'),
    )?.href,
  };
  for (const name of element.getAttributeNames()) {
    const value = element.getAttribute(name);
    const isPresent = () =>
      element.getAttribute(name) === value && isRendered(element);
    const reports = isScannedAttribute(element, name)
      ? findMediaInAttribute(element, name)
      : [];
    for (const report of reports) {
      reportMedia(
        {
          ...report,
          source: context.source,
          title: report.title ?? context.title,
          posterUrl: report.posterUrl ?? context.posterUrl,
        },
        isPresent,
      );
    }
  }
}

function scanTemplate(template) {
  if (hasChanged(template, template.content.childNodes.length)) {
    findMediaInText(template.innerHTML).forEach(report => reportMedia(report));
  }
}

/** @param {Element} element */
export function scanElement(element) {
  const {localName} = element;
  if (localName === 'script' || localName === 'noscript') {
    scanScript(element);
  } else if (localName === 'template') {
    scanTemplate(element);
  } else if (localName === 'meta') {
    scanMeta(element);
  } else if (element.hasAttributes()) {
    scanAttributes(element);
  }
  if (localName === 'video') {
    inspectVideo(element);
  }
}

/** Reports the document itself, when a media URL was opened directly. */
export function scanMediaDocument() {
  const isPlaylistText =
    document.contentType === 'text/plain' &&
    /^#EXTM3U[^]*#EXT-X-/.test(document.body?.textContent.slice(0, 1024));
  const format = isPlaylistText
    ? 'hls'
    : getFormatFromType(document.contentType);
  const url = resolveUrl(location.href);
  if (format && url) {
    reportMedia({url: url.href, source: 'document', format, isLoaded: true});
  }
}
