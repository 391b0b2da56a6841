import {DeliveryError} from '../DeliveryError.js';
import {followLivePlaylist} from './followLivePlaylist.js';
import {getMediaHeaders} from './mediaHeaders.js';
import {
  findRangeAfterPrefix,
  openRemote,
  sendRemoteBody,
} from './remoteResource.js';

const MAX_CONSECUTIVE_FAILURES = 3;

/** @typedef {import('../../formats/hlsMedia.js').HlsSegment} HlsSegment */

/**
 * @param {HlsSegment} segment
 * @returns {boolean} True when its bytes play without a key or an initialisation section.
 */
export const isSelfContained = segment => !segment.keyUrl && !segment.initUrl;

async function openSegment(exchange, {origin, hasPrefix}, segment) {
  if (!isSelfContained(segment)) {
    throw new DeliveryError('unsupportedHls', 'The segment is not clear TS');
  }
  const {offset, length} = segment.byteRange ?? {};
  const range = length ? `bytes=${offset}-${offset + length - 1}` : undefined;
  // An origin may ignore this range: a TS decoder then skips the prefix itself.
  const prefixRange = hasPrefix
    ? await findRangeAfterPrefix(origin, segment.url)
    : undefined;
  const open = () =>
    openRemote(exchange, origin, segment.url, range ?? prefixRange);
  const response = await open().catch(open);
  if (range ? response.status !== 206 : response.status === 416) {
    throw new DeliveryError(
      'streamUnreachable',
      `The segment's status is ${response.status}`,
    );
  }
  return response;
}

/** A lost segment is skipped, since a TS decoder finds the next packet by itself. */
async function sendSegments(exchange, source, readNextSegment, sendHead) {
  let lastError = null;
  let failureCount = 0;
  let isHeadSent = false;
  let segment = await readNextSegment();
  while (segment && !exchange.signal.aborted) {
    try {
      const response = await openSegment(exchange, source, segment);
      if (!isHeadSent) {
        isHeadSent = true;
        await sendHead();
      }
      await sendRemoteBody(exchange, source.origin, segment.url, response);
      failureCount = 0;
    } catch (error) {
      lastError = error;
      failureCount += 1;
      const isOriginFailure = error instanceof DeliveryError;
      if (!isOriginFailure || failureCount >= MAX_CONSECUTIVE_FAILURES) {
        throw error;
      }
    }
    segment = await readNextSegment();
  }
  if (!isHeadSent) {
    throw lastError ?? new DeliveryError('streamUnreachable', 'No segments');
  }
}

function createSegmentReader(segments) {
  const iterator = segments.values();
  return async () => iterator.next().value ?? null;
}

/**
 * Serves HLS segments as one MPEG-TS response, for TVs that refuse HLS.
 *
 * @param {object} options
 * @param {import('../origin/createOriginClient.js').OriginClient} options.origin
 * @param {import('./mediaHeaders.js').MediaDescription} options.media
 * @param {HlsSegment[]} options.segments What to send, unless `media.isLive`.
 * @param {() => Promise<import('../../formats/hlsMedia.js').HlsMediaPlaylist>} options.loadPlaylist
 * @param {boolean} options.hasPrefix The segments start with the bytes of an image.
 * @returns {import('../createMediaServer.js').Route}
 */
export function createJoinedRoute({
  origin,
  media,
  segments,
  loadPlaylist,
  hasPrefix,
}) {
  async function serve(exchange) {
    const sendHead = () =>
      exchange.sendHead(200, {
        ...getMediaHeaders(media),
        'Accept-Ranges': 'none',
      });
    // The length is unknown, and bytes from the start would be misread as a later range.
    if (!media.isLive && /^bytes=(?!0-)/.test(exchange.headers.range)) {
      await exchange.sendEmpty(416);
    } else if (exchange.isHead) {
      await sendHead();
    } else {
      const readNextSegment = media.isLive
        ? followLivePlaylist(loadPlaylist, exchange.signal)
        : createSegmentReader(segments);
      await sendSegments(
        exchange,
        {origin, hasPrefix},
        readNextSegment,
        sendHead,
      );
    }
  }

  return {fileName: 'media.ts', serve};
}
