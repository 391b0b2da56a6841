import {clamp} from '../../../src/utils/clamp.js';
import {isImage} from './loadItem.js';
import {MediaSession} from './MediaSession.js';

const MAX_CONTENT_ID_LENGTH = 1000;

class InvalidRequestError extends Error {}

function assertValid(isValid, reason = 'INVALID_PARAMS') {
  if (!isValid) {
    throw new InvalidRequestError(reason);
  }
}

function assertValidMedia(media) {
  assertValid(media?.contentId?.length <= MAX_CONTENT_ID_LENGTH);
  assertValid(typeof media.contentType === 'string');
  for (const track of media.tracks ?? []) {
    assertValid(track.subtype !== 'SUBTITLES' || track.language);
  }
}

/** Each changes the media session; a status then answers the request. */
const SESSION_COMMANDS = {
  PLAY: session => session.setPlayerState('PLAYING'),
  PAUSE: session => session.setPlayerState('PAUSED'),
  async SEEK(session, {currentTime, resumeState}, player) {
    assertValid(Number.isFinite(currentTime));
    const maxSec = session.currentItem.media.duration ?? Infinity;
    await player.update({positionSec: clamp(currentTime, 0, maxSec)});
    if (resumeState === 'PLAYBACK_START') {
      await session.setPlayerState('PLAYING');
    }
  },
  async SET_PLAYBACK_RATE(session, {playbackRate}, player) {
    assertValid(playbackRate >= 0.5 && playbackRate <= 2);
    session.playbackRate = playbackRate;
    await player.update({rate: playbackRate});
  },
  async EDIT_TRACKS_INFO(session, {activeTrackIds, textTrackStyle}) {
    const item = session.currentItem;
    if (textTrackStyle) {
      item.media = {...item.media, textTrackStyle};
    }
    if (activeTrackIds) {
      const trackIds = item.media.tracks.map(track => track.trackId);
      assertValid(activeTrackIds.every(id => trackIds.includes(id)));
      item.activeTrackIds = activeTrackIds;
      await session.refreshSubtitles();
    }
  },
  QUEUE_INSERT(session, {items}) {
    assertValid(items?.length > 0);
    for (const item of items) {
      assertValidMedia(item.media);
      assertValid(item.itemId === undefined && !isImage(item.media));
    }
    session.appendItems(items);
  },
  QUEUE_REMOVE(session, {itemIds}) {
    assertValid(itemIds?.length > 0);
    if (itemIds.includes(session.currentItem.itemId)) {
      session.end('INTERRUPTED');
    } else {
      session.items = session.items.filter(
        item => !itemIds.includes(item.itemId),
      );
    }
  },
};

function handleLoad(device, request) {
  const {media, autoplay = true, currentTime, activeTrackIds = []} = request;
  assertValidMedia(media);
  device.mediaSession?.end('INTERRUPTED');
  const session = new MediaSession(device);
  device.mediaSession = session;
  session.playbackRate = request.playbackRate ?? 1;
  session.appendItems([
    {media, autoplay, startTime: currentTime, activeTrackIds},
  ]);
  session.startItem(session.items[0], request.requestId);
}

async function handleSessionRequest(device, request, sendReply) {
  const {type, requestId, mediaSessionId} = request;
  const session = device.getActiveMediaSession();
  assertValid(session?.id === mediaSessionId, 'INVALID_MEDIA_SESSION_ID');
  assertValid(session, 'INVALID_MEDIA_SESSION_ID');
  if (type === 'STOP') {
    session.end('CANCELLED', requestId);
  } else if (type === 'QUEUE_GET_ITEM_IDS') {
    const itemIds = session.items.map(item => item.itemId);
    sendReply({type: 'QUEUE_ITEM_IDS', itemIds});
  } else if (session.isLoading && !type.startsWith('QUEUE_')) {
    sendReply({type: 'INVALID_PLAYER_STATE'});
  } else {
    assertValid(Object.hasOwn(SESSION_COMMANDS, type), 'INVALID_COMMAND');
    await SESSION_COMMANDS[type](session, request, device.player);
    session.broadcastStatus({requestId});
  }
}

/**
 * Answers a request on the media namespace.
 *
 * @param {import('./TestDevice.js').TestDevice} device
 * @param {object} request
 * @param {(payload: object) => void} sendReply Adds the `requestId`.
 */
export async function handleMediaRequest(device, request, sendReply) {
  try {
    if (request.type === 'GET_STATUS') {
      const session = device.getActiveMediaSession();
      const status = session ? [session.createStatus({hasMedia: true})] : [];
      sendReply({type: 'MEDIA_STATUS', status});
    } else if (request.type === 'LOAD') {
      handleLoad(device, request);
    } else {
      await handleSessionRequest(device, request, sendReply);
    }
  } catch (error) {
    if (!(error instanceof InvalidRequestError)) {
      throw error;
    }
    sendReply({type: 'INVALID_REQUEST', reason: error.message});
  }
}
