import {
  parseAttributes,
  replaceAttributes,
  splitLines,
} from './hlsAttributes.js';

const VARIANT_TAG = '#EXT-X-STREAM-INF';
const RENDITION_TAG = '#EXT-X-MEDIA:';

/**
 * @typedef {object} HlsVariant
 * @property {string} url
 * @property {string} qualityId Stable across downloads, and shared by variants of one height.
 * @property {number} bandwidth
 * @property {number | null} width
 * @property {number | null} height
 * @property {string | null} audioGroupId
 * @property {number[]} lineIndexes
 *
 * @typedef {object} HlsAudioRendition
 * @property {string} id Shared by the same rendition in each group.
 * @property {string | null} url Null when the audio is inside the variant's segments.
 * @property {string} groupId
 * @property {string} name
 * @property {string | null} language
 * @property {boolean} isDefault
 * @property {number} lineIndex
 *
 * @typedef {{lines: string[], variants: HlsVariant[], audioRenditions: HlsAudioRendition[]}} HlsMaster
 *   `variants` is sorted from the highest quality down.
 */

function parseVariant(tagLine, url, lineIndexes) {
  const attributes = parseAttributes(tagLine);
  const [, width, height] = /(\d+)x(\d+)/i.exec(attributes.RESOLUTION) ?? [];
  const bandwidth = Number(attributes.BANDWIDTH) || 0;
  return {
    url,
    qualityId: height ? `${height}p` : `${bandwidth}bps`,
    bandwidth,
    width: Number(width) || null,
    height: Number(height) || null,
    audioGroupId: attributes.AUDIO ?? null,
    lineIndexes,
  };
}

function parseAudioRendition(attributes, lineIndex) {
  const name = attributes.NAME ?? '';
  const language = attributes.LANGUAGE || null;
  return {
    id: `${language ?? ''}/${name}`,
    url: attributes.URI || null,
    groupId: attributes['GROUP-ID'],
    name,
    language,
    isDefault: attributes.DEFAULT === 'YES',
    lineIndex,
  };
}

/**
 * @param {string} text
 * @returns {HlsMaster | null} Null when `text` names no variant.
 */
export function parseHlsMaster(text) {
  if (!text.includes(VARIANT_TAG)) {
    return null;
  }
  const lines = splitLines(text);
  const variants = [];
  const audioRenditions = [];
  let tagIndex = null;

  lines.forEach((line, index) => {
    if (line.startsWith(VARIANT_TAG)) {
      tagIndex = index;
    } else if (line.startsWith(RENDITION_TAG)) {
      const attributes = parseAttributes(line);
      if (attributes.TYPE === 'AUDIO') {
        audioRenditions.push(parseAudioRendition(attributes, index));
      }
    } else if (tagIndex !== null && !line.startsWith('#')) {
      variants.push(parseVariant(lines[tagIndex], line, [tagIndex, index]));
      tagIndex = null;
    }
  });
  variants.sort(
    (a, b) => (b.height ?? 0) - (a.height ?? 0) || b.bandwidth - a.bandwidth,
  );
  return variants.length > 0 ? {lines, variants, audioRenditions} : null;
}

/** The first entry for each `id`, in order. */
function removeDuplicateIds(entries) {
  const seenIds = new Set();
  return entries.filter(({id}) => !seenIds.has(id) && seenIds.add(id));
}

/** Applies `isMatch` unless that would leave nothing. */
function filterIfAny(entries, isMatch) {
  const matches = entries.filter(isMatch);
  return matches.length > 0 ? matches : entries;
}

/**
 * @param {HlsMaster} master
 * @returns {{id: string, height: number | null, bandwidth: number}[]}
 *   Highest first, without the audio-only fallback of a video.
 */
export function listQualities({variants}) {
  return removeDuplicateIds(
    filterIfAny(variants, variant => variant.height !== null).map(
      ({qualityId, height, bandwidth}) => ({id: qualityId, height, bandwidth}),
    ),
  );
}

/**
 * @param {HlsMaster} master
 * @returns {{id: string, name: string, language: string | null, isDefault: boolean}[]}
 */
export function listAudioRenditions({audioRenditions}) {
  return removeDuplicateIds(
    audioRenditions.map(({id, name, language, isDefault}) => ({
      id,
      name,
      language,
      isDefault,
    })),
  );
}

/**
 * @param {HlsMaster} master
 * @param {HlsVariant} variant
 * @returns {HlsAudioRendition | null} The rendition that a player starts with.
 */
export function findDefaultAudio({audioRenditions}, {audioGroupId}) {
  const group = audioRenditions.filter(({groupId}) => groupId === audioGroupId);
  return group.find(({isDefault}) => isDefault) ?? group[0] ?? null;
}

function markAsDefault(renditionLine) {
  const line = replaceAttributes(renditionLine, name =>
    name === 'DEFAULT' || name === 'AUTOSELECT' ? 'YES' : null,
  );
  return 'DEFAULT' in parseAttributes(line) ? line : `${line},DEFAULT=YES`;
}

/**
 * Removes the variants of other qualities and the other audio renditions. An id
 * that the playlist lacks removes nothing, and the audio takes precedence.
 *
 * @param {string} text A master playlist; any other text is returned as it is.
 * @param {{qualityId?: string | null, audioRenditionId?: string | null, excludedUrls?: string[]}} selection
 *   `excludedUrls` names variants to remove first.
 * @returns {string}
 */
export function reduceHlsMaster(
  text,
  {qualityId, audioRenditionId, excludedUrls = []},
) {
  const hasSelection = qualityId || audioRenditionId || excludedUrls.length > 0;
  const master = hasSelection ? parseHlsMaster(text) : null;
  if (!master) {
    return text;
  }
  const {lines, variants, audioRenditions} = master;
  const audioGroupIds = new Set(
    audioRenditions
      .filter(({id}) => id === audioRenditionId)
      .map(({groupId}) => groupId),
  );
  const keptVariants = new Set(
    [
      variant => !excludedUrls.includes(variant.url),
      variant => audioGroupIds.has(variant.audioGroupId),
      variant => variant.qualityId === qualityId,
    ].reduce(filterIfAny, variants),
  );

  const newLines = [...lines];
  variants
    .filter(variant => !keptVariants.has(variant))
    .flatMap(variant => variant.lineIndexes)
    .forEach(lineIndex => {
      newLines[lineIndex] = null;
    });
  audioRenditions
    .filter(({groupId}) => audioGroupIds.has(groupId))
    .forEach(({id, lineIndex}) => {
      newLines[lineIndex] =
        id === audioRenditionId ? markAsDefault(lines[lineIndex]) : null;
    });
  return `${newLines.filter(Boolean).join('\n')}\n`;
}
