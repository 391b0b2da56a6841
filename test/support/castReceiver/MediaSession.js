import {fetchSubtitles, isImage, loadItem} from './loadItem.js';
import {fetchAsTv, MediaLoadError} from './tvFetch.js';

// Pause, seek, volume, mute, edit tracks and playback rate.
const SUPPORTED_MEDIA_COMMANDS = 12_303;

/** The playback that one LOAD starts: its queue, player state and statuses. */
export class MediaSession {
  items = [];
  currentItem = null;
  playerState = 'IDLE';
  idleReason = undefined;
  playbackRate = 1;
  isLoading = false;
  #device;
  #abortController = new AbortController();

  /** @param {import('./TestDevice.js').TestDevice} device */
  constructor(device) {
    this.#device = device;
    this.id = ++device.counters.mediaSession;
  }

  get isEnded() {
    return this.idleReason !== undefined;
  }

  getUpcomingItems() {
    return this.items.slice(this.items.indexOf(this.currentItem) + 1);
  }

  appendItems(items) {
    for (const item of items) {
      const itemId = ++this.#device.counters.queueItem;
      this.items.push({activeTrackIds: [], ...item, itemId});
    }
  }

  /** @param {{hasMedia?: boolean}} [options] Most statuses omit the media. */
  createStatus({hasMedia = false} = {}) {
    const {itemId, media, activeTrackIds} = this.currentItem;
    const isIdle = this.playerState === 'IDLE';
    const currentIndex = this.items.indexOf(this.currentItem);
    return {
      mediaSessionId: this.id,
      playerState: this.playerState,
      idleReason: this.idleReason,
      playbackRate: this.playbackRate,
      currentTime: isIdle ? 0 : this.#device.player.getPositionSec(),
      supportedMediaCommands: SUPPORTED_MEDIA_COMMANDS,
      volume: {level: 1, muted: false},
      currentItemId: itemId,
      ...(!isIdle && {activeTrackIds}),
      ...(this.isLoading && {extendedStatus: {playerState: 'LOADING', media}}),
      ...(hasMedia && {
        media,
        items: this.items.slice(currentIndex, currentIndex + 2),
      }),
    };
  }

  broadcastStatus({requestId = 0, hasMedia, ...fields} = {}) {
    this.#device.broadcastMedia({
      type: 'MEDIA_STATUS',
      requestId,
      status: [{...this.createStatus({hasMedia}), ...fields}],
    });
  }

  /** @param {number} [requestId] Of the LOAD; absent when the queue advances. */
  async startItem(item, requestId) {
    const {player, faults} = this.#device;
    this.currentItem = item;
    this.playerState = 'IDLE';
    this.isLoading = true;
    this.loadRequestId = requestId;
    this.broadcastStatus();
    const fault = faults.nextLoad;
    faults.nextLoad = null;
    if (fault?.isStalled) {
      return;
    }
    try {
      await player.unload();
      if (fault) {
        throw new MediaLoadError(fault.errorCode, 'Injected load failure');
      }
      const fetchResource = (url, options) => this.#fetch(url, options);
      const result = await loadItem(item, {player, fetchResource});
      if (!this.isEnded) {
        await this.#beginPlayback(result, requestId);
      }
    } catch (error) {
      if (!(error instanceof MediaLoadError)) {
        throw error;
      }
      this.fail(error.detailedErrorCode);
    }
  }

  async setPlayerState(playerState) {
    await this.#device.player.update({state: playerState.toLowerCase()});
    if (!this.isEnded) {
      this.playerState = playerState;
    }
  }

  async refreshSubtitles() {
    const vttText = await fetchSubtitles(this.currentItem, (url, options) =>
      this.#fetch(url, options),
    );
    if (!this.isEnded) {
      await this.#device.player.showSubtitles(vttText);
    }
  }

  finishItem() {
    const [nextItem] = this.getUpcomingItems();
    if (!nextItem?.autoplay) {
      this.end('FINISHED');
      return;
    }
    this.playerState = 'IDLE';
    this.broadcastStatus({
      idleReason: 'FINISHED',
      loadingItemId: nextItem.itemId,
    });
    this.startItem(nextItem);
  }

  fail(detailedErrorCode) {
    if (this.isEnded) {
      return;
    }
    const requestId = this.isLoading ? this.loadRequestId : undefined;
    this.#device.broadcastMedia({
      type: requestId ? 'LOAD_FAILED' : 'ERROR',
      requestId: requestId ?? 0,
      detailedErrorCode,
    });
    this.end('ERROR');
  }

  /** @param {'FINISHED' | 'CANCELLED' | 'INTERRUPTED' | 'ERROR'} idleReason */
  end(idleReason, requestId) {
    if (this.isEnded) {
      return;
    }
    if (this.isLoading && this.loadRequestId && idleReason !== 'ERROR') {
      this.#device.broadcastMedia({
        type: 'LOAD_CANCELLED',
        requestId: this.loadRequestId,
      });
    }
    Object.assign(this, {playerState: 'IDLE', isLoading: false, idleReason});
    this.#abortController.abort();
    this.#device.player.update({state: 'paused'});
    this.broadcastStatus({requestId});
  }

  async #beginPlayback({durationSec, tracks, isStalled}, requestId) {
    const item = this.currentItem;
    const streamTracks = tracks.map((track, index) => ({
      ...track,
      trackId: index + 1,
    }));
    item.media = {
      ...item.media,
      duration: durationSec,
      tracks: [...(item.media.tracks ?? []), ...streamTracks],
    };
    await this.#device.player.update({
      ...(item.startTime !== undefined && {positionSec: item.startTime}),
      rate: this.playbackRate,
      durationSec,
    });
    await this.refreshSubtitles();
    if (this.isEnded) {
      return;
    }
    this.isLoading = false;
    this.playerState = 'BUFFERING';
    this.broadcastStatus({requestId, hasMedia: true});
    if (!isStalled) {
      const isPlaying = item.autoplay && !isImage(item.media);
      await this.setPlayerState(isPlaying ? 'PLAYING' : 'PAUSED');
      this.broadcastStatus();
    }
  }

  #fetch(url, options) {
    const {requests} = this.#device;
    const {signal} = this.#abortController;
    return fetchAsTv(url, {...options, requests, signal});
  }
}
