const MPEG1_SAMPLE_RATES = [44_100, 48_000, 32_000];

function readMp4DurationSec(bytes) {
  const offset = bytes.indexOf('mvhd');
  if (offset === -1) {
    return null;
  }
  const hasLongFields = bytes[offset + 4] === 1;
  return hasLongFields
    ? Number(bytes.readBigUInt64BE(offset + 28)) /
        bytes.readUInt32BE(offset + 24)
    : bytes.readUInt32BE(offset + 20) / bytes.readUInt32BE(offset + 16);
}

// The Duration element as an 8-byte float, in the default unit of milliseconds.
function readWebmDurationSec(bytes) {
  const offset = bytes.indexOf('448988', 0, 'hex');
  return offset === -1 ? null : bytes.readDoubleBE(offset + 3) / 1000;
}

// The frame count of the Xing or Info tag, which sits in the first frame.
function readMp3DurationSec(bytes) {
  const tagOffset = Math.max(bytes.indexOf('Info\0'), bytes.indexOf('Xing\0'));
  if (tagOffset === -1) {
    return null;
  }
  const headerOffset = bytes.lastIndexOf(0xff, tagOffset);
  const version = (bytes[headerOffset + 1] >> 3) & 3;
  const rateIndex = (bytes[headerOffset + 2] >> 2) & 3;
  // MPEG-2 halves the sample rate and the frame size; MPEG-2.5 halves the rate again.
  const frameSec =
    (version === 0 ? 2304 : 1152) / MPEG1_SAMPLE_RATES[rateIndex];
  return bytes.readUInt32BE(tagOffset + 8) * frameSec;
}

const FORMATS = [
  {name: 'mp4', signature: /^.{8}66747970/, readDuration: readMp4DurationSec},
  {name: 'webm', signature: /^1a45dfa3/, readDuration: readWebmDurationSec},
  {name: 'image', signature: /^(ffd8ff|89504e47|474946|424d|.{16}57454250)/},
  {
    name: 'mp3',
    signature: /^(494433|ff[ef])/,
    readDuration: readMp3DurationSec,
  },
  {name: 'mpegTs', signature: /^47/},
];

/**
 * Identifies media by its first bytes, as a TV does whatever the declared type.
 *
 * @param {Buffer} bytes
 * @returns {{format: 'mp4' | 'webm' | 'mp3' | 'mpegTs' | 'image' | null, durationSec: number | null}}
 */
export function inspectMedia(bytes) {
  const prefix = bytes.toString('hex', 0, 12);
  const format = FORMATS.find(({signature}) => signature.test(prefix));
  return {
    format: format?.name ?? null,
    durationSec: format?.readDuration?.(bytes) || null,
  };
}
