export const DEFAULT_MEDIA_RECEIVER_APP_ID = 'CC1AD845';

/** What the Default Media Receiver can do on any device. */
export const CAST_CAPABILITIES = {
  rate: true,
  tracks: true,
  subtitleStyle: true,
  volume: true,
  queue: true,
  hls: true,
  requiresCors: true,
  subtitleFormat: 'vtt',
};

/** The destination of messages for the device rather than for an application. */
export const PLATFORM_ID = 'receiver-0';

export const NAMESPACES = {
  connection: 'urn:x-cast:com.google.cast.tp.connection',
  heartbeat: 'urn:x-cast:com.google.cast.tp.heartbeat',
  receiver: 'urn:x-cast:com.google.cast.receiver',
  media: 'urn:x-cast:com.google.cast.media',
};

/** The id of the text track made from `subtitleUrl`; a stream's own tracks count from 1. */
export const EXTERNAL_TRACK_ID = 1000;

/** The reply types that refuse a request. */
export const ERROR_TYPES = [
  'ERROR',
  'INVALID_PLAYER_STATE',
  'INVALID_REQUEST',
  'LAUNCH_ERROR',
  'LOAD_CANCELLED',
  'LOAD_FAILED',
];

/**
 * @param {unknown} value A payload field that should be an array of objects.
 * @returns {object[]}
 */
export function toObjectList(value) {
  return Array.isArray(value)
    ? value.filter(entry => typeof entry === 'object' && entry !== null)
    : [];
}
