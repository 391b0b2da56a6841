import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.js';
import {useNow} from '../../hooks/useNow.js';
import {NO_GUIDE} from '../../playlists/guide/createGuides.js';

const CLOCK_INTERVAL_MS = 30_000;

/**
 * Loads a playlist's channels.
 *
 * @returns {import('../../playlists/playlistTypes.js').ChannelIndex | null | undefined}
 *   Undefined while loading; null when unreadable.
 */
export function useChannelIndex(playlistId) {
  const {channels} = useServices().playlists;
  useEffect(() => {
    channels.loadIndex(playlistId);
  }, [channels, playlistId]);
  return useStore(channels.store, state => state.indexByPlaylistId[playlistId]);
}

/**
 * Loads a playlist's guide and keeps it fresh.
 *
 * @param {import('../../playlists/playlistTypes.js').Playlist} playlist
 * @returns {import('../../playlists/guide/createGuides.js').GuideState & {nowMs: number}}
 */
export function useGuide({id, epgUrl, lastLoadedAt}) {
  const {guides} = useServices().playlists;
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  useEffect(() => {
    guides.loadGuide(id);
  }, [guides, id, epgUrl, lastLoadedAt, nowMs]);
  const guideState = useStore(
    guides.store,
    state => state.stateByPlaylistId[id] ?? NO_GUIDE,
  );
  return {...guideState, nowMs};
}
