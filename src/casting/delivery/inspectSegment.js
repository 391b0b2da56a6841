import {findTsOffset, hasStandardExtension} from '../../formats/hlsSegments.js';
import {guessFormat} from './guessFormat.js';
import {sampleResource} from './sampleResource.js';

const SEGMENT_FORMATS = {mpegTs: 'ts', mp4: 'fmp4', audio: 'aac'};
const NON_MEDIA_TYPE = /^(image|text|font)\/|javascript|json/i;

function selectFormat({url, initUrl, keyUrl}, sample) {
  if (initUrl) {
    return 'fmp4';
  }
  const sniffedFormat = keyUrl ? null : sample?.format;
  return (
    SEGMENT_FORMATS[guessFormat(url).format] ??
    SEGMENT_FORMATS[sniffedFormat] ??
    'ts'
  );
}

function findDisguise({keyUrl, byteRange}, format, {bytes, headers}) {
  const isWholeClearTs = format === 'ts' && !keyUrl && !byteRange;
  if (isWholeClearTs && findTsOffset(bytes) !== 0) {
    return 'prefix';
  }
  return NON_MEDIA_TYPE.test(headers['content-type']) ? 'type' : null;
}

/**
 * Sites keep segments on image hosts and in static caches by passing them off
 * as other files. hls.js reads the bytes; a TV trusts the name and the type.
 *
 * @param {import('../../server/origin/createOriginClient.js').OriginClient} origin
 * @param {import('../../formats/hlsMedia.js').HlsSegment} segment
 * @returns {Promise<{format: 'ts' | 'aac' | 'fmp4', disguise: import('./deliveryTypes.js').ProbeResult['segmentDisguise']}>}
 */
export async function inspectSegment(origin, segment) {
  const sample = hasStandardExtension(segment.url)
    ? null
    : await sampleResource(origin, segment.url).catch(() => null);
  const format = selectFormat(segment, sample);
  return {format, disguise: sample && findDisguise(segment, format, sample)};
}
