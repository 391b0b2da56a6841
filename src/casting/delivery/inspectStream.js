import {
  createOriginClient,
  decodePlaylist,
} from '../../server/origin/createOriginClient.js';
import {guessFormat} from './guessFormat.js';
import {inspectHls} from './inspectHls.js';
import {sampleResource} from './sampleResource.js';

// The origin of Google's Default Media Receiver.
const RECEIVER_ORIGIN = 'https://www.gstatic.com';

function describeFile(sample) {
  const declared = guessFormat(sample.url, sample.headers['content-type']);
  // The first bytes do not tell an MP4 song from an MP4 video.
  const isDeclaredAudio =
    declared.format === 'audio' && ['mp4', 'webm'].includes(sample.format);
  const isDeclaredFile =
    sample.format === 'unknown' && declared.format !== 'hls';
  const {format, contentType} =
    isDeclaredAudio || isDeclaredFile ? declared : sample;
  return {
    format,
    contentType,
    sizeBytes: sample.sizeBytes,
    isByteSeekable:
      sample.status === 206 || sample.headers['accept-ranges'] === 'bytes',
    isLive:
      ['mpegTs', 'audio'].includes(format) &&
      sample.sizeBytes === null &&
      !sample.isWhole,
    resourceUrls: [],
  };
}

async function describeStream(origin, uri) {
  const sample = await sampleResource(origin, uri);
  if (sample.format !== 'hls') {
    return {sample, ...describeFile(sample)};
  }
  const playlist = sample.isWhole
    ? {text: decodePlaylist(sample.bytes), url: sample.url}
    : await origin.downloadPlaylist(sample.url);
  return {sample, ...(await inspectHls(origin, playlist))};
}

function allowsReceiver({headers, redirectHeaders}) {
  return [...redirectHeaders, headers].every(hopHeaders =>
    ['*', RECEIVER_ORIGIN].includes(hopHeaders['access-control-allow-origin']),
  );
}

/** Fetches the stream as a TV would: without the page's headers and cookies. */
async function checkAccess({platform, stream, signal}, description) {
  const streamUrl = new URL(stream.uri);
  if (streamUrl.username) {
    return 'gated';
  }
  const tv = createOriginClient({
    platform,
    stream: {...stream, headers: {origin: RECEIVER_ORIGIN}},
    usesCookies: false,
    signal,
  });
  const samples = await Promise.all(
    [stream.uri, ...description.resourceUrls].map(url =>
      sampleResource(tv, url).catch(() => null),
    ),
  );
  // A site may answer a hotlink with a page or a placeholder video instead of an error.
  const {format, sizeBytes} = description.sample;
  const isSameStream =
    samples.every(sample => sample && sample.format !== 'notMedia') &&
    samples[0].format === format &&
    (format === 'hls' || samples[0].sizeBytes === sizeBytes);
  if (!isSameStream) {
    return 'gated';
  }
  return samples.every(allowsReceiver) ? 'open' : 'noCors';
}

/**
 * @param {Record<string, string>} headers
 * @returns {Record<string, string>} Without the headers that name the page.
 */
export function removeReferer({referer, origin, ...headers}) {
  return headers;
}

/** A page with `referrerpolicy="no-referrer"` can play what refuses any Referer. */
async function describeWithRefererFallback(context) {
  const {stream} = context;
  const describeWithHeaders = headers =>
    describeStream(
      createOriginClient({...context, stream: {...stream, headers}}),
      stream.uri,
    );
  try {
    return await describeWithHeaders(stream.headers);
  } catch (error) {
    if (error.code !== 'linkExpired' || !stream.headers.referer) {
      throw error;
    }
    const description = await describeWithHeaders(
      removeReferer(stream.headers),
    );
    return {...description, isRefererRefused: true};
  }
}

/**
 * Finds what a stream is, and whether a TV can fetch it by itself.
 *
 * @param {Parameters<typeof createOriginClient>[0]} context
 * @returns {Promise<Partial<import('./deliveryTypes.js').ProbeResult>>} Rejects with a `DeliveryError`.
 */
export async function inspectStream(context) {
  const description = await describeWithRefererFallback(context);
  const {sample, resourceUrls, ...fields} = description;
  const isPlayable = !fields.errorCode && fields.format !== 'notMedia';
  return {
    ...fields,
    finalUrl: sample.url,
    access: isPlayable ? await checkAccess(context, description) : 'unknown',
  };
}
