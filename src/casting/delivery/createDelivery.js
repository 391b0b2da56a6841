import {createMediaServer} from '../../server/createMediaServer.js';
import {DeliveryError} from '../../server/DeliveryError.js';
import {createOriginClient} from '../../server/origin/createOriginClient.js';
import {parseHttpUrl} from '../../utils/urls.js';
import {createLoadPublisher} from './createLoadPublisher.js';
import {guessFormat} from './guessFormat.js';
import {preferHlsVersion} from './preferHlsVersion.js';
import {prepareLocalLoad} from './prepareLocalLoad.js';
import {prepareRemoteLoad} from './prepareRemoteLoad.js';
import {createProbeResult} from './probeResult.js';
import {selectDelivery} from './selectDelivery.js';

const PROBE_WAIT_MS = 3000;

/**
 * @typedef {object} LoadContext
 * @property {import('../../platform/platformTypes.js').Platform} platform
 * @property {import('../castItem.js').CastItem} item
 * @property {import('./deliveryTypes.js').DeliveryOptions} options
 * @property {import('./createLoadPublisher.js').LoadPublisher} publisher
 *
 * @typedef {LoadContext & {probe: import('./deliveryTypes.js').ProbeResult}} RemoteLoadContext
 *
 * @typedef {Partial<import('./deliveryTypes.js').PreparedLoad>
 *   & {media: import('../../server/routes/mediaHeaders.js').MediaDescription}} LoadParts
 *   What differs between the delivery modes.
 */

/** Resolves to an empty, timed-out result when `probeResult` takes over `waitMs`. */
function limitWait(probeResult, uri, waitMs) {
  let timer;
  const timeout = new Promise(resolve => {
    timer = setTimeout(
      () => resolve(createProbeResult(uri, {isTimedOut: true})),
      waitMs,
    );
  });
  return Promise.race([probeResult, timeout]).finally(() =>
    clearTimeout(timer),
  );
}

function assembleLoad({item, options, publisher}, {media, ...parts}) {
  return {
    contentType: media.contentType,
    subtitleUrl: media.subtitleUrl,
    positionOffsetSec: 0,
    qualities: [],
    audioRenditions: [],
    getFailureCode: publisher.getFailureCode,
    release: publisher.release,
    ...parts,
    loadOptions: {
      kind: item.kind,
      title: item.title,
      artist: item.artist,
      album: item.album,
      artUrl: parseHttpUrl(item.artUrl) ? item.artUrl : null,
      isLive: media.isLive,
      isByteSeekable: media.isByteSeekable,
      durationSec: item.durationSec,
      startSec: media.isLive ? 0 : (options.startSec ?? 0),
      isMediaBeingFetched: publisher.isMediaBeingFetched,
      ...parts.loadOptions,
    },
  };
}

/**
 * @param {object} dependencies
 * @param {import('../../platform/platformTypes.js').Platform} dependencies.platform
 * @param {import('./deliveryTypes.js').StreamProbe} dependencies.streamProbe
 * @param {number} [dependencies.probeWaitMs] How long a tap waits for the probe.
 * @returns {import('./deliveryTypes.js').Delivery}
 */
export function createDelivery({
  platform,
  streamProbe,
  probeWaitMs = PROBE_WAIT_MS,
}) {
  const mediaServer = createMediaServer({platform});
  let endedSessionCount = 0;

  function createContext(item, options) {
    const sessionNumber = endedSessionCount;
    const publisher = createLoadPublisher(options.capabilities, async route => {
      // A load that outlives its session must not start the server again.
      if (sessionNumber !== endedSessionCount) {
        throw new DeliveryError('serverUnavailable', 'The session has ended');
      }
      return mediaServer.publish(route);
    });
    return {platform, item, options, publisher};
  }

  /** Falls back to what the item declares when the probe is slow or fails. */
  async function probeOrGuess(item, {isRelayForced}) {
    const guess = guessFormat(item.uri, item.mimeType);
    const result = streamProbe.probeStream(item, {isRefresh: isRelayForced});
    // The retry is the last attempt, and a playlist does not say what is live.
    const canGuess =
      guess.contentType && !isRelayForced && item.source !== 'playlist';
    const probe = await (canGuess
      ? limitWait(result, item.uri, probeWaitMs)
      : result);
    return probe.format === 'unknown' && !probe.contentType
      ? {...probe, ...guess}
      : probe;
  }

  async function prepareLoad(item, options) {
    const context = createContext(item, options);
    try {
      const parts =
        item.source === 'local'
          ? await prepareLocalLoad(context)
          : await prepareRemoteLoad(
              await preferHlsVersion(streamProbe, {
                ...context,
                probe: await probeOrGuess(item, options),
              }),
            );
      return assembleLoad(context, parts);
    } catch (error) {
      context.publisher.release();
      throw error;
    }
  }

  async function prepareDirectLoad(item, capabilities) {
    if (item.source === 'local') {
      return null;
    }
    try {
      const context = await preferHlsVersion(streamProbe, {
        ...createContext(item, {capabilities}),
        probe: await streamProbe.probeStream(item),
      });
      const {probe} = context;
      const isDirect =
        probe.access !== 'unknown' &&
        selectDelivery(probe, context.options) === 'direct';
      return isDirect
        ? assembleLoad(context, await prepareRemoteLoad(context))
        : null;
    } catch {
      // The item's own `prepareLoad` reports the cause when its turn comes.
      return null;
    }
  }

  async function fetchSubtitleBytes(item, url, maxBytes) {
    const origin = createOriginClient({platform, stream: item});
    const {bytes, isTruncated} = await origin.download(url, maxBytes);
    if (isTruncated) {
      throw new DeliveryError(
        'unsupportedFormat',
        `The subtitle track is over ${maxBytes} bytes`,
      );
    }
    return bytes;
  }

  return {
    prepareLoad,
    prepareDirectLoad,
    fetchSubtitleBytes,
    subscribeToAddressChange: mediaServer.subscribeToAddressChange,
    endSession() {
      endedSessionCount += 1;
      return mediaServer.stop();
    },
  };
}
