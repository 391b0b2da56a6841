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
import {inspectSegment} from './inspectSegment.js';
import {
  loadMediaPlaylist,
  readMediaPlaylist,
  tryVariants,
} from './loadMediaPlaylist.js';

/** The oldest segments of a live playlist may already be gone. */
function selectSampleSegment({segments, isLive}) {
  return isLive ? (segments.at(-2) ?? segments[0]) : segments[0];
}

async function inspectMediaPlaylist(origin, playlist) {
  const segment = selectSampleSegment(playlist);
  const {format = null, disguise = null} = segment
    ? await inspectSegment(origin, segment)
    : {};
  return {
    playlist,
    segmentFormat: format,
    segmentDisguise: disguise,
    resourceUrls: [segment?.url, segment?.keyUrl, segment?.initUrl],
  };
}

async function inspectChild(origin, url, variables) {
  const playlist = await loadMediaPlaylist(origin, url, variables);
  const child = await inspectMediaPlaylist(origin, playlist);
  return {...child, resourceUrls: [url, ...child.resourceUrls]};
}

function inspectWorkingVariant(origin, master, variables) {
  return tryVariants(master.variants, variant => {
    const audioUrl = findDefaultAudio(master, variant)?.url;
    return Promise.all([
      inspectChild(origin, variant.url, variables),
      audioUrl ? inspectChild(origin, audioUrl, variables) : null,
    ]);
  });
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
    segmentDisguise: main.segmentDisguise,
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
