import {parseAttributes, replaceAttributes} from './hlsAttributes.js';

// Skips comments and the per-segment tags, which hold no URI, without a callback.
const LINE_WITH_URI =
  /(^\uFEFF?|[\r\n])([ \t]*)(#EXT-X-[^\r\n]*|[^#\s][^\r\n]*)/g;
const URI_ATTRIBUTE_NAMES = new Set([
  'URI',
  'SERVER-URI',
  'X-ASSET-URI',
  'X-ASSET-LIST',
]);
const TAG_NAMING_PLAYLIST =
  /^#EXT-X-(MEDIA|I-FRAME-STREAM-INF|IMAGE-STREAM-INF|RENDITION-REPORT):/;
const PREFETCH_TAG = '#EXT-X-PREFETCH:';
const DEFINE_TAG = '#EXT-X-DEFINE:';

// A root, such as `https://host/`, `/` or `../`, then a path and query that URL
// parsing leaves unchanged: no dot segment, and nothing to percent-encode.
const ROOT = /(?:https?:)?\/\/[\w.:-]+\/|\/|(?:\.\.?\/)*/.source;
const SEGMENT = /[\w~!$&()*+,;=@-][\w.~!$&()*+,;=@%-]*/.source;
const QUERY = /\?[\w.~!$&()*+,;=@%:/-]+/.source;
const PLAIN_URI = new RegExp(
  `^(${ROOT})(${SEGMENT}(?:/${SEGMENT})*(?:${QUERY})?)$`,
);

function resolveWithParser(uri, baseUrl) {
  try {
    return new URL(uri, baseUrl).href;
  } catch {
    return null;
  }
}

/**
 * Equivalent to `new URL(uri, baseUrl).href`, which is slow on Hermes: the URIs
 * of a playlist share a few roots, and each root is parsed once.
 */
function createUrlResolver(baseUrl) {
  const urlsByRoot = new Map();

  return function resolveUrl(uri) {
    const match = PLAIN_URI.exec(uri);
    if (!match) {
      return resolveWithParser(uri, baseUrl);
    }
    const root = match[1] || './';
    let rootUrl = urlsByRoot.get(root);
    if (rootUrl === undefined) {
      rootUrl = resolveWithParser(root, baseUrl);
      urlsByRoot.set(root, rootUrl);
    }
    return rootUrl && rootUrl + match[2];
  };
}

/**
 * @param {string} text
 * @returns {boolean} True when `text` starts as an M3U playlist does.
 */
export function hasM3uHeader(text) {
  return /^\s*#EXTM3U/.test(text);
}

/**
 * Replaces each URI in an HLS playlist by `mapUrl(absoluteUrl)`. Everything else
 * stays as it is, including a URI that cannot be parsed. The one exception is
 * a variable read from the playlist's query, which is defined by value, since
 * the result is served from another URL.
 *
 * @param {string} text
 * @param {object} options
 * @param {string} options.playlistUrl The final URL, after redirects.
 * @param {(absoluteUrl: string, isPlaylist: boolean) => string} options.mapUrl
 * @param {Map<string, string>} [options.variables] EXT-X-DEFINE values. Holds those of the
 *   master playlist on entry, and receives those of this playlist.
 * @returns {string}
 */
export function rewriteHlsPlaylist(
  text,
  {playlistUrl, mapUrl, variables = new Map()},
) {
  const resolveUrl = createUrlResolver(playlistUrl);
  let isVariantUriNext = false;

  function mapUri(uri, isPlaylist) {
    const expandedUri =
      variables.size === 0
        ? uri
        : uri.replace(
            /\{\$([\w-]+)\}/g,
            (reference, name) => variables.get(name) ?? reference,
          );
    const absoluteUrl = resolveUrl(expandedUri);
    return absoluteUrl === null ? uri : mapUrl(absoluteUrl, isPlaylist);
  }

  function defineVariable(tagLine) {
    const {
      NAME: name,
      VALUE: value,
      QUERYPARAM: key,
    } = parseAttributes(tagLine);
    if (key !== undefined) {
      const queryValue = new URL(playlistUrl).searchParams.get(key) ?? '';
      variables.set(key, queryValue.replace(/["\r\n]/g, encodeURIComponent));
      return `${DEFINE_TAG}NAME="${key}",VALUE="${variables.get(key)}"`;
    }
    if (name !== undefined) {
      variables.set(name, value ?? '');
    }
    return tagLine;
  }

  function rewriteTag(tagLine) {
    if (tagLine.startsWith('#EXT-X-STREAM-INF')) {
      isVariantUriNext = true;
      return tagLine;
    }
    if (tagLine.startsWith(DEFINE_TAG)) {
      return defineVariable(tagLine);
    }
    if (tagLine.startsWith(PREFETCH_TAG)) {
      return PREFETCH_TAG + mapUri(tagLine.slice(PREFETCH_TAG.length), false);
    }
    if (!tagLine.includes('=')) {
      return tagLine;
    }
    return replaceAttributes(tagLine, (name, value) => {
      if (!URI_ATTRIBUTE_NAMES.has(name) || value === '') {
        return null;
      }
      const isPlaylist =
        name === 'X-ASSET-URI' || TAG_NAMING_PLAYLIST.test(tagLine);
      return `"${mapUri(value, isPlaylist)}"`;
    });
  }

  function rewriteUriLine(uri) {
    const isPlaylist = isVariantUriNext;
    isVariantUriNext = false;
    return mapUri(uri, isPlaylist);
  }

  return text.replace(LINE_WITH_URI, (_, lineBreak, indent, line) => {
    const content = line.trimEnd();
    const newContent =
      content[0] === '#' ? rewriteTag(content) : rewriteUriLine(content);
    return lineBreak + indent + newContent + line.slice(content.length);
  });
}
