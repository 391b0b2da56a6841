import {DeliveryError} from '../../server/DeliveryError.js';
import {createOriginClient} from '../../server/origin/createOriginClient.js';
import {createJoinedRoute} from '../../server/routes/createJoinedRoute.js';
import {createRelayRoute} from '../../server/routes/createRelayRoute.js';
import {
  createHlsRelayRoute,
  createReducedMasterRoute,
} from '../../server/routes/hlsRoutes.js';
import {DEFAULT_CONTENT_TYPES} from './guessFormat.js';
import {removeReferer} from './inspectStream.js';
import {planJoinedStream} from './planJoinedStream.js';
import {selectDelivery} from './selectDelivery.js';

// The MPEG-TS type that DLNA TVs accept most widely.
const JOINED_CONTENT_TYPE = 'video/mpeg';
const SEGMENT_EXTENSIONS = {ts: '.ts', fmp4: '.mp4', aac: '.aac'};

function createOrigin({platform, item, probe}) {
  const headers = probe.isRefererRefused
    ? removeReferer(item.headers)
    : item.headers;
  return createOriginClient({
    platform,
    stream: {...item, headers},
    finalUrl: probe.finalUrl,
  });
}

async function prepareJoinedLoad(context) {
  const {item, probe, options, publisher} = context;
  if (probe.hlsAudioSegmentFormat === 'aac' && !probe.hlsSegmentFormat) {
    throw new DeliveryError('unsupportedHls', 'The segments are packed audio');
  }
  const origin = createOrigin(context);
  const plan = await planJoinedStream(origin, item.uri, options);
  const media = {
    contentType: JOINED_CONTENT_TYPE,
    kind: item.kind,
    isLive: plan.isLive,
    isByteSeekable: false,
    subtitleUrl: await publisher.publishSubtitle(
      options.subtitle,
      plan.offsetSec,
    ),
  };
  return {
    mode: 'joined',
    url: await publisher.publishMedia(
      createJoinedRoute({
        ...plan,
        origin,
        media,
        hasPrefix: probe.segmentDisguise === 'prefix',
      }),
    ),
    media,
    loadOptions: {durationSec: plan.durationSec, startSec: 0},
    positionOffsetSec: plan.offsetSec,
    qualities: probe.qualities,
  };
}

function describeDisguise({segmentDisguise, hlsSegmentFormat}) {
  return (
    segmentDisguise && {
      extension: SEGMENT_EXTENSIONS[hlsSegmentFormat ?? 'aac'],
      hasPrefix: segmentDisguise === 'prefix',
    }
  );
}

/** Null when the TV needs nothing of the stream from the phone. */
function createStreamRoute(context, mode, media) {
  const {item, probe, options} = context;
  const selection = {
    qualityId: options.qualityId,
    audioRenditionId: options.audioRenditionId,
  };
  const isHls = probe.format === 'hls';
  const isReduced = isHls && Object.values(selection).some(Boolean);
  if (mode === 'direct' && !isReduced) {
    return null;
  }
  const source = {origin: createOrigin(context), url: item.uri};
  if (mode === 'direct') {
    return createReducedMasterRoute({...source, selection});
  }
  return isHls
    ? createHlsRelayRoute({
        ...source,
        selection,
        disguise: describeDisguise(probe),
        omitsDeadVariants: options.isRelayForced,
      })
    : createRelayRoute({...source, media});
}

/**
 * @param {import('./createDelivery.js').RemoteLoadContext} context
 * @returns {Promise<import('./createDelivery.js').LoadParts>}
 */
export async function prepareRemoteLoad(context) {
  const {item, probe, options, publisher} = context;
  const mode = selectDelivery(probe, options);
  if (mode === 'joined') {
    return prepareJoinedLoad(context);
  }
  // A playlist marks every channel as live, also a film; the stream knows better.
  const isLiveKnown =
    probe.durationSec !== null ||
    (probe.sizeBytes !== null && probe.isByteSeekable);
  const media = {
    contentType: probe.contentType ?? DEFAULT_CONTENT_TYPES[item.kind],
    kind: item.kind,
    isLive: probe.isLive || (item.isLive && !isLiveKnown),
    isByteSeekable: probe.isByteSeekable,
    subtitleUrl: await publisher.publishSubtitle(options.subtitle),
  };
  const route = createStreamRoute(context, mode, media);
  return {
    mode,
    url: route ? await publisher.publishMedia(route) : item.uri,
    media,
    loadOptions: {
      durationSec: probe.durationSec ?? item.durationSec,
      hlsSegmentFormat: probe.hlsSegmentFormat,
      hlsAudioSegmentFormat: probe.hlsAudioSegmentFormat,
    },
    qualities: probe.qualities,
    audioRenditions: probe.audioRenditions,
  };
}
