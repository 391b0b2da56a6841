import {addOpacity} from '../../utils/addOpacity.js';
import {parseHttpUrl} from '../../utils/urls.js';
import {ReceiverError} from '../ReceiverError.js';
import {EXTERNAL_TRACK_ID} from './castProtocol.js';

const MAX_CONTENT_ID_LENGTH = 1000;
// A status repeats these for each queue item and must fit one 64 KB frame.
const MAX_URL_LENGTH = 8192;
const MAX_ART_URL_LENGTH = 2048;
const MAX_TEXT_LENGTH = 300;

const METADATA_TYPES = {video: 0, audio: 3, photo: 4};
const HLS_VIDEO_FORMATS = {ts: 'mpeg2_ts', fmp4: 'fmp4'};

const toMetadataText = text => text?.slice(0, MAX_TEXT_LENGTH) || undefined;

function createMetadata({kind = 'video', title, artist, album, artUrl}) {
  const hasArt = artUrl?.length <= MAX_ART_URL_LENGTH && parseHttpUrl(artUrl);
  return {
    metadataType: METADATA_TYPES[kind],
    title: toMetadataText(title),
    artist: toMetadataText(artist),
    albumName: toMetadataText(album),
    images: hasArt ? [{url: artUrl}] : undefined,
  };
}

function getStreamType({kind, isLive}) {
  if (kind === 'photo') {
    return 'NONE';
  }
  return isLive ? 'LIVE' : 'BUFFERED';
}

/**
 * @param {import('../receiverTypes.js').SubtitleStyle} style
 * @returns {object} A Cast `TextTrackStyle`.
 */
export function createTextTrackStyle({sizePct, color, bgColor, bgOpacity}) {
  return {
    fontScale: sizePct / 100,
    foregroundColor: `${color}FF`.toUpperCase(),
    backgroundColor: addOpacity(bgColor, bgOpacity).toUpperCase(),
    // Keeps the text legible on a transparent background.
    edgeType: 'DROP_SHADOW',
    edgeColor: '#000000FF',
  };
}

function createExternalTrack(subtitleUrl) {
  return {
    trackId: EXTERNAL_TRACK_ID,
    type: 'TEXT',
    subtype: 'SUBTITLES',
    trackContentId: subtitleUrl,
    trackContentType: 'text/vtt',
    name: 'Subtitles',
    // Required for the SUBTITLES subtype; "und" is BCP 47 for undetermined.
    language: 'und',
  };
}

function createMediaInformation({url, contentType, subtitleUrl, options}) {
  if (url.length > MAX_URL_LENGTH) {
    throw new ReceiverError(
      'loadFailed',
      `URL of ${url.length} characters exceeds ${MAX_URL_LENGTH}`,
    );
  }
  const {hlsSegmentFormat, hlsAudioSegmentFormat, subtitleStyle} = options;
  return {
    contentId: url.slice(0, MAX_CONTENT_ID_LENGTH),
    contentUrl: url.length > MAX_CONTENT_ID_LENGTH ? url : undefined,
    contentType,
    streamType: getStreamType(options),
    duration: (!options.isLive && options.durationSec) || undefined,
    metadata: createMetadata(options),
    // Despite its name, Cast's `hlsSegmentFormat` describes the audio.
    hlsSegmentFormat: hlsAudioSegmentFormat ?? hlsSegmentFormat ?? undefined,
    hlsVideoSegmentFormat:
      options.kind === 'audio'
        ? undefined
        : HLS_VIDEO_FORMATS[hlsSegmentFormat],
    tracks: subtitleUrl ? [createExternalTrack(subtitleUrl)] : undefined,
    textTrackStyle: subtitleStyle && createTextTrackStyle(subtitleStyle),
    customData: options.customData,
  };
}

// Without a start time, a live stream starts at its live edge.
const getStartTime = ({isLive, startSec = 0}) =>
  isLive ? undefined : startSec;

/**
 * @param {import('../receiverTypes.js').LoadItem} item
 * @returns {object} The LOAD payload.
 */
export function createLoadRequest(item) {
  return {
    type: 'LOAD',
    media: createMediaInformation(item),
    autoplay: !item.options.isPaused,
    currentTime: getStartTime(item.options),
    playbackRate: item.options.rate,
    activeTrackIds: item.subtitleUrl ? [EXTERNAL_TRACK_ID] : undefined,
  };
}

/**
 * @param {import('../receiverTypes.js').UpcomingItem} item
 * @returns {object} A Cast `QueueItem`.
 */
export function createQueueItem(item) {
  return {
    media: createMediaInformation(item),
    autoplay: true,
    startTime: getStartTime(item.options),
  };
}
