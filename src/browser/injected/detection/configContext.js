// What the properties around a URL in a player's configuration say about it.
import {createId} from '../../../utils/createId.js';
import {getFormatFromType} from '../../detection/mediaUrls.js';
import {MAX_LIST_LENGTH} from '../../detection/protocol.js';
import {resolveUrl, toTitle} from './frame.js';
import {listScopes} from './literals.js';

/** @typedef {import('./literals.js').Literal} Literal */

// These match a key after `toWords`.
const AD_KEY =
  /\b(ads?|adverts?|advertising|advertisements?|vast|vmap|(pre|mid|post) ?rolls?)\b(?! (free|less))/;
const SECONDARY_KEY =
  /\b(previews?|thumb(nail)?s?|hover|storyboard|sprites?|related|recommend\w*|suggest\w*)\b/;
const URL_KEY = /\b(src|source|url|uri|file|manifest|playlist|stream)$/;
const FORMAT_KEY = /^(hls|m3u8|dash|mp4|webm)( (\w+ )?(src|url|uri))?$/;
const ALTERNATIVE_KEY =
  /\b(hls|m3u8|dash|mp4|webm|ogv|h26[45]|fallback|[hs]d|high|medium|low|\d{3,4}p?)\b|^(src|url|file)$/;
const ALTERNATIVES_KEY =
  /^(\w+ )?(src|sources?|formats|qualities|renditions|variants|encodings|progressive|definitions|hls|dash|mp4|webm|\d{3,4}p?)$/;

const TYPE_FIELDS = ['type', 'mimetype', 'mime_type', 'contenttype', 'format'];
const TITLE_FIELDS = ['title', 'name', 'headline'];
const POSTER_FIELDS = [
  'poster',
  'posterurl',
  'image',
  'thumbnailurl',
  'thumbnail',
  'thumbnail_url',
];
const QUALITY_FIELDS = ['height', 'res', 'size', 'quality', 'label'];
const SUBTITLE_FILE = /\.(vtt|srt)($|\?)/i;
const NOT_SUBTITLES = /thumb|chapter|metadata|sprite|storyboard/i;

const groupIdByScope = new WeakMap();

/** 'adTagUrl' and 'ad_tag_url' both become 'ad tag url'. */
const toWords = key =>
  key
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[\W_]+/g, ' ')
    .toLowerCase();

const getField = (scope, names) =>
  names.map(name => scope.fields.get(name)).find(Boolean);

function hasKeyInPath({key, scope}, pattern) {
  return [key, ...listScopes(scope).map(ancestor => ancestor.key)].some(name =>
    pattern.test(toWords(name)),
  );
}

/**
 * @param {Literal} literal
 * @returns {boolean}
 */
export function isAdLiteral(literal) {
  return (
    hasKeyInPath(literal, AD_KEY) ||
    AD_KEY.test(toWords(getField(literal.scope, ['type', 'kind']) ?? ''))
  );
}

/**
 * @param {Literal} literal
 * @returns {boolean} Whether it is a hover preview or belongs to another page.
 */
export function isSecondaryLiteral(literal) {
  return hasKeyInPath(literal, SECONDARY_KEY);
}

/**
 * @param {Literal} literal
 * @returns {string | undefined} The format that its key or a sibling property declares.
 */
export function getDeclaredFormat({key, scope}) {
  const words = toWords(key);
  if (key === 'contentUrl' && scope.fields.get('@type') === 'VideoObject') {
    return getFormatFromType(scope.fields.get('encodingformat')) ?? 'other';
  }
  const formatInKey = FORMAT_KEY.exec(words)?.[1];
  const isSourceKey = URL_KEY.test(words) && !/poster|image|page/.test(words);
  return getFormatFromType(
    formatInKey ?? (isSourceKey ? getField(scope, TYPE_FIELDS) : undefined),
  );
}

function getHeight({key, scope}) {
  const label = [key, ...QUALITY_FIELDS.map(name => scope.fields.get(name))]
    .map(text => /^(\d{3,4})(p|$)/.exec(text ?? ''))
    .find(Boolean);
  return label ? Number(label[1]) : undefined;
}

/** The innermost scope that describes the whole video, not one of its sources. */
function findVideoScope(literal) {
  let {scope} = literal;
  while (scope.parent && !getField(scope, ['title'])) {
    const isListedQuality =
      scope === literal.scope &&
      scope.parent.isArray &&
      /^(files|streams)$/.test(scope.parent.key) &&
      getHeight(literal) !== undefined;
    const holder = scope.parent.isArray ? scope.parent : scope;
    const isSource =
      isListedQuality || ALTERNATIVES_KEY.test(toWords(holder.key));
    // A variable's scope is a block, which may configure several players.
    if (!isSource || holder.parent.fields.size + holder.parent.depth === 0) {
      return isSource ? holder : scope;
    }
    scope = holder.parent;
  }
  return scope;
}

function getGroupId(literal, videoScope) {
  const isAlternative =
    videoScope !== literal.scope ||
    (videoScope.isArray && ALTERNATIVES_KEY.test(toWords(videoScope.key))) ||
    (literal.isProperty && ALTERNATIVE_KEY.test(toWords(literal.key)));
  if (isAlternative && !groupIdByScope.has(videoScope)) {
    groupIdByScope.set(videoScope, createId());
  }
  return isAlternative ? groupIdByScope.get(videoScope) : undefined;
}

/**
 * @param {Literal} literal
 * @returns {boolean}
 */
export function isSubtitleLiteral({key, value, scope}) {
  return (
    SUBTITLE_FILE.test(value) &&
    !NOT_SUBTITLES.test(`${key} ${scope.key} ${scope.fields.get('kind')}`)
  );
}

function findSubtitleTracks(videoScope, subtitleLiterals) {
  const tracks = subtitleLiterals
    .filter(({scope}) => listScopes(scope).includes(videoScope))
    .slice(0, MAX_LIST_LENGTH)
    .map(({value, scope}) => ({
      url: resolveUrl(value)?.href,
      label: toTitle(getField(scope, ['label', 'name'])),
      language: toTitle(getField(scope, ['srclang', 'language', 'lang'])),
    }));
  return tracks.length > 0 ? tracks : undefined;
}

/**
 * @param {Literal} literal
 * @param {Literal[]} subtitleLiterals
 * @returns {Partial<import('../../detection/detectionTypes.js').MediaReport>}
 */
export function describeLiteral(literal, subtitleLiterals) {
  const videoScope = findVideoScope(literal);
  return {
    groupId: getGroupId(literal, videoScope),
    title: toTitle(getField(videoScope, TITLE_FIELDS)),
    posterUrl: resolveUrl(getField(videoScope, POSTER_FIELDS))?.href,
    height: videoScope === literal.scope ? undefined : getHeight(literal),
    subtitleTracks: findSubtitleTracks(videoScope, subtitleLiterals),
  };
}
