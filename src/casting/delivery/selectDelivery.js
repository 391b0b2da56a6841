import {DeliveryError} from '../../server/DeliveryError.js';

/** @typedef {import('./deliveryTypes.js').ProbeResult} ProbeResult */

/**
 * @param {import('../../receivers/receiverTypes.js').ReceiverCapabilities} capabilities
 * @returns {boolean} Only Google Cast plays media in a web page, which is what needs CORS.
 */
export const isGoogleCast = capabilities => capabilities.requiresCors;

function findRefusalCode(probe, {capabilities, isRelayForced, isOptional}) {
  if (probe.isProtected) {
    return 'protected';
  }
  if (
    probe.errorCode === 'unsupportedScheme' ||
    (isOptional && probe.errorCode === 'linkExpired')
  ) {
    return probe.errorCode;
  }
  // A TV may succeed where the probe failed, so only its retry is refused.
  if (isRelayForced && probe.errorCode && !probe.isTimedOut) {
    return probe.errorCode;
  }
  // A DASH manifest is neither rewritten nor joined.
  const isDirectDash =
    capabilities.hls &&
    !isRelayForced &&
    ['open', 'unknown'].includes(probe.access);
  if (probe.format === 'dash' && !isDirectDash) {
    return 'unsupportedFormat';
  }
  return probe.format === 'notMedia' ? 'notMedia' : null;
}

/**
 * Chooses how a remote stream reaches the TV. It prefers 'direct', also when the
 * probe learnt nothing, because the phone may then sleep.
 *
 * @param {ProbeResult} probe
 * @param {import('./deliveryTypes.js').DeliveryOptions} options
 * @returns {'direct' | 'relay' | 'joined'}
 * @throws {DeliveryError} When no mode can play the stream.
 */
export function selectDelivery(probe, options) {
  const {capabilities, isRelayForced, subtitle} = options;
  const refusalCode = findRefusalCode(probe, options);
  if (refusalCode) {
    throw new DeliveryError(refusalCode, `Cannot deliver ${probe.format}`);
  }
  if (probe.format === 'hls' && !capabilities.hls) {
    return 'joined';
  }
  const needsCors =
    capabilities.requiresCors && (probe.format === 'hls' || Boolean(subtitle));
  // Samsung TVs read the SRT file's URL from a header of the video's response.
  const needsCaptionHeader = subtitle?.format === 'srt';
  const needsRelay =
    isRelayForced ||
    needsCaptionHeader ||
    probe.segmentDisguise !== null ||
    probe.access === 'gated' ||
    (probe.access === 'noCors' && needsCors);
  return needsRelay ? 'relay' : 'direct';
}
