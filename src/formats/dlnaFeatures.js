// Primary flags of DLNA.ORG_FLAGS.
const START_INCREASING = 0x08000000;
const END_INCREASING = 0x04000000;
const STREAMING_TRANSFER = 0x01000000;
const INTERACTIVE_TRANSFER = 0x00800000;
const BACKGROUND_TRANSFER = 0x00400000;
const CONNECTION_STALLING = 0x00200000;
const DLNA_1_5 = 0x00100000;

const RESERVED_FLAG_DIGITS = '0'.repeat(24);

/**
 * The value of the `contentFeatures.dlna.org` header and of the fourth field
 * of `protocolInfo`. Some TVs refuse media when the two differ.
 *
 * @param {{kind?: 'video' | 'audio' | 'photo', isByteSeekable?: boolean, isLive?: boolean}} media
 * @returns {string}
 */
export function getDlnaContentFeatures({
  kind = 'video',
  isByteSeekable = true,
  isLive = false,
}) {
  const flags =
    (kind === 'photo' ? INTERACTIVE_TRANSFER : STREAMING_TRANSFER) |
    (isLive ? START_INCREASING | END_INCREASING : 0) |
    BACKGROUND_TRANSFER |
    CONNECTION_STALLING |
    DLNA_1_5;
  return [
    `DLNA.ORG_OP=${isByteSeekable && !isLive ? '01' : '00'}`,
    'DLNA.ORG_CI=0',
    `DLNA.ORG_FLAGS=${flags.toString(16).toUpperCase().padStart(8, '0')}${RESERVED_FLAG_DIGITS}`,
  ].join(';');
}
