/**
 * @param {string} uri
 * @param {Partial<import('./deliveryTypes.js').ProbeResult>} fields
 * @returns {import('./deliveryTypes.js').ProbeResult}
 */
export function createProbeResult(uri, fields) {
  return {
    errorCode: null,
    format: 'unknown',
    contentType: null,
    finalUrl: uri,
    sizeBytes: null,
    isLive: false,
    isProtected: false,
    durationSec: null,
    width: null,
    height: null,
    childUrls: [],
    qualities: [],
    audioRenditions: [],
    access: 'unknown',
    isTimedOut: false,
    isRefererRefused: false,
    isByteSeekable: true,
    hlsSegmentFormat: null,
    hlsAudioSegmentFormat: null,
    segmentDisguise: null,
    ...fields,
  };
}
