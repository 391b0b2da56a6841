import {createStore} from 'zustand/vanilla';
import {createCastItem} from '../casting/castItem.js';
import {
  buildChannelIndex,
  isChannelPlayable,
  selectChannels,
} from './channelIndex.js';

const VIDEO_FILE_URL = /\.(mp4|m4v|mov|mkv|avi|webm)(\?|$)/i;

/**
 * Delivery's probe finds the type, and corrects `isLive` where it can tell.
 *
 * @param {string} playlistId
 * @param {import('./playlistTypes.js').Channel} channel
 * @param {import('./playlistTypes.js').ChannelFilter} [filter] The list that Remote steps through.
 * @returns {import('../casting/castItem.js').CastItem}
 */
export function createChannelItem(playlistId, channel, filter = {}) {
  const {category = null, isFavoritesOnly = false} = filter;
  return createCastItem({
    source: 'playlist',
    uri: channel.url,
    title: channel.name,
    artUrl: channel.logoUrl,
    isLive: !VIDEO_FILE_URL.test(channel.url),
    headers: channel.headers,
    channel: {
      playlistId,
      channelId: channel.id,
      group: channel.group,
      filter: {category, isFavoritesOnly},
    },
  });
}

/** Each playlist's channels, read from storage when first needed. */
export function createChannels({records, parentalLock}) {
  const store = createStore(() => ({
    /** @type {Record<string, import('./playlistTypes.js').ChannelIndex | null>} Null when unreadable; absent until loaded. */
    indexByPlaylistId: {},
  }));
  const readByPlaylistId = new Map();

  const getIndex = playlistId => store.getState().indexByPlaylistId[playlistId];

  function setIndex(playlistId, index) {
    store.setState(({indexByPlaylistId}) => ({
      indexByPlaylistId: {...indexByPlaylistId, [playlistId]: index},
    }));
  }

  async function readIndex({id, channelPages}) {
    const channels = channelPages && (await records.readPages(channelPages));
    const index = channels && (await buildChannelIndex(channels));
    if (getIndex(id) === undefined && records.findPlaylist(id)) {
      setIndex(id, index);
    }
  }

  /** @returns {Promise<import('./playlistTypes.js').ChannelIndex | null>} */
  async function loadIndex(playlistId) {
    const playlist = records.findPlaylist(playlistId);
    if (playlist && getIndex(playlistId) === undefined) {
      if (!readByPlaylistId.has(playlistId)) {
        readByPlaylistId.set(playlistId, readIndex(playlist));
      }
      await readByPlaylistId.get(playlistId);
    }
    return getIndex(playlistId) ?? null;
  }

  return {
    store,
    loadIndex,
    setIndex,
    unloadIndex: playlistId => setIndex(playlistId, undefined),

    toggleFavorite(playlistId, channelId) {
      const {favoriteIds} = records.findPlaylist(playlistId);
      return records.updatePlaylist(playlistId, {
        favoriteIds: favoriteIds.includes(channelId)
          ? favoriteIds.filter(id => id !== channelId)
          : [...favoriteIds, channelId],
      });
    },

    /**
     * Steps through the list that `item` was cast from, wrapping at its ends
     * and skipping locked and unplayable channels.
     *
     * @param {import('../casting/castItem.js').CastItem} item
     * @param {1 | -1} step
     * @returns {Promise<import('../casting/castItem.js').CastItem | null>}
     */
    async findAdjacentChannel(item, step) {
      const {playlistId, channelId, filter = {}} = item.channel ?? {};
      const index = await loadIndex(playlistId);
      const current = index?.channelById.get(channelId);
      if (!current) {
        return null;
      }
      const locks = parentalLock.getEnforcedLocks(playlistId);
      const {favoriteIds} = records.findPlaylist(playlistId);
      const candidates = new Set(
        selectChannels(index, filter, {favoriteIds, locks, omitsLocked: true}),
      );
      const {channels} = index;
      const start = channels.indexOf(current) + channels.length;
      for (let distance = 1; distance < channels.length; distance += 1) {
        const channel = channels[(start + distance * step) % channels.length];
        if (candidates.has(channel) && isChannelPlayable(channel)) {
          return createChannelItem(playlistId, channel, filter);
        }
      }
      return null;
    },
  };
}
