import {isGoogleCast} from './selectDelivery.js';

// The channel paths of Xtream Codes, which most IPTV providers run.
const XTREAM_PATH = /^(?:\/live)?(\/[^/]+\/[^/]+\/\d+)(?:\.ts)?$/;

function guessHlsUrl(tsUrl) {
  const url = new URL(tsUrl);
  url.pathname = url.pathname
    .replace(XTREAM_PATH, '/live$1.m3u8')
    .replace(/\.ts$/, '.m3u8');
  return url.href;
}

/**
 * A Cast TV plays no endless MPEG-TS response, but IPTV servers usually offer
 * the same channel as HLS beside it.
 *
 * @param {import('./deliveryTypes.js').StreamProbe} streamProbe
 * @param {import('./createDelivery.js').RemoteLoadContext} context
 * @returns {Promise<import('./createDelivery.js').RemoteLoadContext>} With the HLS version's URL and probe, where one exists.
 */
export async function preferHlsVersion(streamProbe, context) {
  const {item, probe, options} = context;
  const isEndlessTs = probe.format === 'mpegTs' && probe.isLive;
  if (!isEndlessTs || !isGoogleCast(options.capabilities)) {
    return context;
  }
  const hlsItem = {...item, uri: guessHlsUrl(item.uri)};
  const hlsProbe = await streamProbe.probeStream(hlsItem);
  return hlsProbe.format === 'hls' && !hlsProbe.errorCode
    ? {...context, item: hlsItem, probe: hlsProbe}
    : context;
}
