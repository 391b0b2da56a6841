import {EXTERNAL_TRACK_ID, toObjectList} from './castProtocol.js';

/**
 * What partial MEDIA_STATUS entries have said about the current media.
 *
 * @typedef {object} MediaSession
 * @property {number} id
 * @property {number | undefined} itemId
 * @property {import('../receiverTypes.js').ReceiverStatus['state']} state
 * @property {object | null} media A Cast `MediaInformation`; null until the TV has sent it.
 * @property {number[]} activeTrackIds
 * @property {number | null} positionSec
 * @property {number} rate
 * @property {boolean} isRateSupported
 */

const PLAYER_STATES = new Map([
  ['PLAYING', 'playing'],
  ['PAUSED', 'paused'],
  ['BUFFERING', 'buffering'],
  ['LOADING', 'loading'],
]);
const IDLE_REASONS = new Map([
  ['FINISHED', 'ended'],
  ['ERROR', 'error'],
]);
const TRACK_TYPES = new Map([
  ['TEXT', 'text'],
  ['AUDIO', 'audio'],
]);
const PLAYBACK_RATE_COMMAND = 8192;

const FORMAT_ERROR_CODES = [102, 104, 315, 316];
const NETWORK_ERROR_CODES = [103, 301, 311, 312, 313, 314];

const toText = value => (typeof value === 'string' && value ? value : null);
const isPositive = value => Number.isFinite(value) && value > 0;

/**
 * @param {unknown} detailedErrorCode
 * @returns {import('../ReceiverError.js').ReceiverErrorCode}
 */
export function toErrorCode(detailedErrorCode) {
  if (FORMAT_ERROR_CODES.includes(detailedErrorCode)) {
    return 'unsupportedFormat';
  }
  return NETWORK_ERROR_CODES.includes(detailedErrorCode)
    ? 'mediaNetworkError'
    : 'loadFailed';
}

/**
 * While the TV loads, an entry's top level still describes the previous media.
 * Returns an entry about the media that matters now.
 */
function selectCurrentEntry(entry) {
  const {playerState, idleReason, extendedStatus, loadingItemId} = entry;
  const isLoading =
    playerState === 'IDLE' &&
    idleReason !== 'ERROR' &&
    (extendedStatus?.playerState === 'LOADING' || isPositive(loadingItemId));
  if (!isLoading) {
    return entry;
  }
  return {
    playerState: 'LOADING',
    mediaSessionId: extendedStatus?.mediaSessionId ?? entry.mediaSessionId,
    currentItemId: loadingItemId ?? entry.currentItemId,
    media: extendedStatus?.media,
  };
}

/**
 * @param {MediaSession | null} session
 * @param {object} statusEntry An element of a MEDIA_STATUS's `status`.
 * @returns {MediaSession | null} Null when the entry is invalid or about replaced media.
 */
export function mergeMediaSession(session, statusEntry) {
  const entry = selectCurrentEntry(statusEntry);
  const id = entry.mediaSessionId;
  if (!Number.isInteger(id) || id < session?.id) {
    return null;
  }
  const isSameItem =
    id === session?.id &&
    (entry.currentItemId ?? session.itemId) === session.itemId;
  const previous = isSameItem ? session : {media: null, activeTrackIds: []};
  return {
    id,
    itemId: entry.currentItemId ?? previous.itemId,
    state:
      PLAYER_STATES.get(entry.playerState) ??
      IDLE_REASONS.get(entry.idleReason) ??
      'idle',
    media: entry.media ? {...previous.media, ...entry.media} : previous.media,
    activeTrackIds: Array.isArray(entry.activeTrackIds)
      ? entry.activeTrackIds
      : previous.activeTrackIds,
    positionSec: Number.isFinite(entry.currentTime)
      ? Math.max(0, entry.currentTime)
      : null,
    // Some receivers report a rate of 0 while paused.
    rate: isPositive(entry.playbackRate)
      ? entry.playbackRate
      : (previous.rate ?? 1),
    isRateSupported: Number.isInteger(entry.supportedMediaCommands)
      ? (entry.supportedMediaCommands & PLAYBACK_RATE_COMMAND) !== 0
      : (session?.isRateSupported ?? true),
  };
}

function toReceiverMedia(media) {
  return {
    url: toText(media.contentUrl) ?? toText(media.contentId) ?? '',
    contentType: toText(media.contentType),
    title: toText(media.metadata?.title),
    artUrl: toText(toObjectList(media.metadata?.images)[0]?.url),
    isLive: media.streamType === 'LIVE',
    customData: media.customData ?? null,
  };
}

function toReceiverTracks({media, activeTrackIds}) {
  return toObjectList(media.tracks)
    .filter(track => TRACK_TYPES.has(track.type))
    .map(track => ({
      id: track.trackId,
      type: TRACK_TYPES.get(track.type),
      name: toText(track.name),
      language: track.language === 'und' ? null : toText(track.language),
      isActive: activeTrackIds.includes(track.trackId),
      isExternal: track.trackId === EXTERNAL_TRACK_ID,
    }));
}

// An IDLE status reports position 0, which would overwrite the resume point.
function getPositionChange({state, positionSec}, durationSec) {
  if (state === 'loading') {
    return {positionSec: 0};
  }
  if (state === 'ended' && durationSec !== null) {
    return {positionSec: durationSec};
  }
  const isIdle = ['idle', 'ended', 'error'].includes(state);
  return isIdle || positionSec === null ? {} : {positionSec};
}

/**
 * @param {MediaSession} session With `media`.
 * @returns {Partial<import('../receiverTypes.js').ReceiverStatus>}
 */
export function toStatusChanges(session) {
  const media = toReceiverMedia(session.media);
  const {duration} = session.media;
  const durationSec = !media.isLive && isPositive(duration) ? duration : null;
  const isPhotoShown =
    session.state === 'playing' && media.contentType?.startsWith('image/');
  return {
    state: isPhotoShown ? 'paused' : session.state,
    ...getPositionChange(session, durationSec),
    durationSec,
    rate: session.rate,
    media,
    tracks: toReceiverTracks(session),
  };
}
