import {inspectMedia} from '../inspectMedia.js';
import {MediaLoadError} from './tvFetch.js';

const UNSUPPORTED_SOURCE_CODE = 104;
const IMAGE_ERROR_CODE = 903;
const TEXT_ERROR_CODE = 600;

export const getMediaUrl = media => media.contentUrl ?? media.contentId;
export const isImage = media => media.contentType.startsWith('image/');

/** Returns the text of the active side-loaded track. A track that fails is not shown, and playback goes on. */
export async function fetchSubtitles({media, activeTrackIds}, fetchResource) {
  const track = media.tracks?.find(
    ({trackId, trackContentId}) =>
      trackContentId && activeTrackIds.includes(trackId),
  );
  if (!track) {
    return '';
  }
  return fetchResource(track.trackContentId, {
    kind: 'track',
    isCorsRequired: true,
    errorCode: TEXT_ERROR_CODE,
  }).then(
    ({body}) => body.toString(),
    () => '',
  );
}

const fetchImage = (url, kind, fetchResource) =>
  fetchResource(url, {
    kind,
    isCorsRequired: false,
    errorCode: IMAGE_ERROR_CODE,
  });

/**
 * Loads a queue item into `player`, with a Chromecast's demands.
 *
 * @returns {Promise<{durationSec: number | null, tracks: object[], isStalled?: boolean}>}
 */
export async function loadItem(item, {player, fetchResource}) {
  const {media, startTime} = item;
  const url = getMediaUrl(media);
  if (isImage(media)) {
    const {body} = await fetchImage(url, 'image', fetchResource);
    if (inspectMedia(body).format !== 'image') {
      throw new MediaLoadError(UNSUPPORTED_SOURCE_CODE, `${url} is no image`);
    }
    return {durationSec: null, tracks: []};
  }

  const artUrl = media.metadata?.images?.[0]?.url;
  if (artUrl) {
    // Missing art does not hold up or fail playback.
    fetchImage(artUrl, 'art', fetchResource).catch(() => {});
  }
  const {durationSec, isFmp4, tracks} = await player.load({
    url,
    isHls: /mpegurl/i.test(media.contentType),
    isCorsRequired: media.tracks?.length > 0,
    startSec: startTime,
    fetchResource,
  });
  const hasFmp4Hint = [media.hlsVideoSegmentFormat, media.hlsSegmentFormat]
    .map(hint => hint?.toLowerCase())
    .includes('fmp4');
  // With wrong segment format hints, a Chromecast buffers and reports no error.
  return {durationSec, tracks, isStalled: isFmp4 !== hasFmp4Hint};
}
