import {
  findDefaultAudio,
  listAudioRenditions,
  listQualities,
  parseHlsMaster,
} from '../../formats/hlsMaster.js';
import {
  isHttpUrl,
  resolvePlaylist,
} from '../../server/origin/resolvePlaylist.js';
import {HLS_CONTENT_TYPE} from '../castItem.js';
import {guessFormat} from './guessFormat.js';
import {loadMediaPlaylist, readMediaPlaylist} from './loadMediaPlaylist.js';
import {sampleResource} from './sampleResource.js';

const MAX_VARIANT_ATTEMPTS = 3;
const SEGMENT_FORMATS = {mpegTs: 'ts', mp4: 'fmp4', audio: 'aac'};

/** The oldest segments of a live playlist may already be gone. */
function selectSampleSegment({segments, isLive}) {
  return isLive ? (segments.at(-2) ?? segments[0]) : segments[0];
}

async function findSegmentFormat(origin, segment) {
  if (!segment) {
    return null;
  }
  if (segment.initUrl) {
    return 'fmp4';
  }
  const formatByExtension = SEGMENT_FORMATS[guessFormat(segment.url).format];
  if (formatByExtension || segment.keyUrl) {
    return formatByExtension ?? 'ts';
  }
  const sample = await sampleResource(origin, segment.url).catch(() => null);
  return SEGMENT_FORMATS[sample?.format] ?? 'ts';
}

async function inspectMediaPlaylist(origin, playlist) {
  const segment = selectSampleSegment(playlist);
  return {
    playlist,
    segmentFormat: await findSegmentFormat(origin, segment),
    resourceUrls: [segment?.url, segment?.keyUrl, segment?.initUrl],
  };
}

async function inspectChild(origin, url, variables) {
  const playlist = await loadMediaPlaylist(origin, url, variables);
  const child = await inspectMediaPlaylist(origin, playlist);
  return {...child, resourceUrls: [url, ...child.resourceUrls]};
}

/** A player passes over a dead variant, so one does not fail the probe. */
async function inspectWorkingVariant(origin, master, variables, index = 0) {
  const variant = master.variants[index];
  const audioUrl = findDefaultAudio(master, variant)?.url;
  try {
    return await Promise.all([
      inspectChild(origin, variant.url, variables),
      audioUrl ? inspectChild(origin, audioUrl, variables) : null,
    ]);
  } catch (error) {
    const attemptCount = Math.min(master.variants.length, MAX_VARIANT_ATTEMPTS);
    if (error.code === 'unsupportedScheme' || index + 1 >= attemptCount) {
      throw error;
    }
    return inspectWorkingVariant(origin, master, variables, index + 1);
  }
}

function describeMaster(master) {
  const {variants, audioRenditions} = master;
  const childUrls = [...variants, ...audioRenditions].map(({url}) => url);
  return {
    width: variants[0].width,
    height: variants[0].height,
    childUrls: [...new Set(childUrls.filter(Boolean))],
    qualities: listQualities(master),
    audioRenditions: listAudioRenditions(master),
  };
}

function describeMedia(main, audio) {
  const {isLive, isProtected, durationSec} = main.playlist;
  return {
    isLive,
    isProtected,
    durationSec: isLive ? null : durationSec,
    hlsSegmentFormat: main.segmentFormat === 'aac' ? null : main.segmentFormat,
    hlsAudioSegmentFormat: (audio ?? main).segmentFormat,
    resourceUrls: [...main.resourceUrls, ...(audio?.resourceUrls ?? [])].filter(
      url => url && isHttpUrl(url),
    ),
  };
}

/**
 * @param {import('../../server/origin/createOriginClient.js').OriginClient} origin
 * @param {{text: string, url: string}} playlist A master or media playlist.
 * @returns {Promise<Partial<import('./deliveryTypes.js').ProbeResult> & {resourceUrls: string[]}>}
 *   `resourceUrls` holds one of each kind of URL that a player goes on to fetch.
 */
export async function inspectHls(origin, playlist) {
  // A list of channels or files has the same header, and no HLS tag.
  if (!playlist.text.includes('#EXT-X-')) {
    return {format: 'notMedia', resourceUrls: []};
  }
  const variables = new Map();
  const text = resolvePlaylist(playlist, {variables});
  const master = parseHlsMaster(text);
  const description = {
    format: 'hls',
    contentType: HLS_CONTENT_TYPE,
    ...(master && describeMaster(master)),
  };
  try {
    const [main, audio] = master
      ? await inspectWorkingVariant(origin, master, variables)
      : [await inspectMediaPlaylist(origin, readMediaPlaylist(text))];
    return {...description, ...describeMedia(main, audio)};
  } catch (error) {
    return {...description, errorCode: error.code, resourceUrls: []};
  }
}
