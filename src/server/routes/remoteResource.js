import {findTsOffset} from '../../formats/hlsSegments.js';
import {DeliveryError} from '../DeliveryError.js';

const MAX_PREFIX_BYTES = 8192;
const FORWARDED_HEADERS = [
  'Content-Type',
  'Content-Length',
  'Content-Range',
  'Content-Encoding',
  'Accept-Ranges',
];

/**
 * @typedef {import('../createExchange.js').Exchange} Exchange
 * @typedef {import('../origin/createOriginClient.js').OriginClient} OriginClient
 * @typedef {import('../origin/createOriginClient.js').OriginResponse} OriginResponse
 */

/**
 * @param {OriginResponse} response
 * @returns {{start: number, end: number, size: number | null} | null} Null when the length is unknown.
 */
export function getBodyRange({status, headers}) {
  if (status === 206) {
    const [, start, end, size] =
      /(\d+)-(\d+)\/(\d*)/.exec(headers['content-range']) ?? [];
    return start
      ? {start: Number(start), end: Number(end), size: Number(size) || null}
      : null;
  }
  const size = Number(headers['content-length']);
  return size > 0 ? {start: 0, end: size - 1, size} : null;
}

/**
 * @param {Exchange} exchange
 * @param {OriginClient} origin
 * @param {string} url
 * @param {string} [range] A Range header.
 * @returns {Promise<OriginResponse>}
 */
export function openRemote(exchange, origin, url, range) {
  const headers = {'accept-encoding': 'identity', ...(range && {range})};
  return origin.open(url, headers, exchange.openRemote);
}

/**
 * @param {OriginClient} origin
 * @param {string} url An MPEG-TS segment that may start with the bytes of an image.
 * @returns {Promise<string | undefined>} The Range header that skips them.
 */
export async function findRangeAfterPrefix(origin, url) {
  const sample = await origin
    .downloadRange(url, MAX_PREFIX_BYTES)
    .catch(() => null);
  const offset = sample ? findTsOffset(sample.bytes, MAX_PREFIX_BYTES) : -1;
  return offset > 0 ? `bytes=${offset}-` : undefined;
}

/**
 * Streams the open remote response. When the origin breaks off, as it does
 * during a long pause, the rest is requested by range.
 *
 * @param {Exchange} exchange
 * @param {OriginClient} origin
 * @param {string} url
 * @param {OriginResponse} response
 */
export async function sendRemoteBody(exchange, origin, url, response) {
  const range = getBodyRange(response);
  let offset = range?.start ?? 0;
  for (;;) {
    const {byteCount, isComplete} = await exchange.sendRemoteBody();
    offset += byteCount;
    if (range ? offset > range.end : isComplete) {
      return;
    }
    const canResume =
      range && byteCount > 0 && !response.headers['content-encoding'];
    const restRange =
      canResume &&
      getBodyRange(
        await openRemote(exchange, origin, url, `bytes=${offset}-${range.end}`),
      );
    if (restRange?.start !== offset || restRange.size !== range.size) {
      throw new DeliveryError(
        'streamUnreachable',
        `The origin broke off at byte ${offset}`,
      );
    }
  }
}

/**
 * Answers `exchange` with the resource at `url`. HEAD is sent on as GET, because
 * a signed URL is often valid for GET only.
 *
 * @param {Exchange} exchange
 * @param {OriginClient} origin
 * @param {string} url
 * @param {object} options
 * @param {string | undefined} options.range The Range header for the origin.
 * @param {Record<string, string>} [options.extraHeaders] Override the origin's.
 */
export async function relayResource(exchange, origin, url, options) {
  const response = await openRemote(exchange, origin, url, options.range);
  // A client that asked for no range gets the range as the whole resource.
  const isRangeHidden = response.status === 206 && !exchange.headers.range;
  const forwardedHeaders = FORWARDED_HEADERS.filter(
    name => !(isRangeHidden && name.includes('Range')),
  )
    .map(name => [name, response.headers[name.toLowerCase()]])
    .filter(([, value]) => value);
  await exchange.sendHead(isRangeHidden ? 200 : response.status, {
    ...Object.fromEntries(forwardedHeaders),
    ...options.extraHeaders,
  });
  if (!exchange.isHead) {
    await sendRemoteBody(exchange, origin, url, response);
  }
}
