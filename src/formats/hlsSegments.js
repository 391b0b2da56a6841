const TS_PACKET_BYTES = 188;
const TS_SYNC_BYTE = 0x47;
const STANDARD_EXTENSION =
  /^[^?#]*\.(ts|m4[sav]|mp[34]|cmf[avt]|aac|e?ac3|ec3|(web)?vtt|key)([?#]|$)/i;

/**
 * @param {string} url
 * @returns {boolean} True when its extension tells an HLS player what it is.
 */
export const hasStandardExtension = url => STANDARD_EXTENSION.test(url);

/**
 * @param {Uint8Array} bytes
 * @param {number} [maxOffset] By default a stream may start in the middle of one packet.
 * @returns {number} The offset of the first three MPEG-TS packets, or -1.
 */
export function findTsOffset(bytes, maxOffset = TS_PACKET_BYTES - 1) {
  return bytes
    .subarray(0, maxOffset + 1)
    .findIndex(
      (byte, offset) =>
        byte === TS_SYNC_BYTE &&
        bytes[offset + TS_PACKET_BYTES] === TS_SYNC_BYTE &&
        bytes[offset + 2 * TS_PACKET_BYTES] === TS_SYNC_BYTE,
    );
}
