import {useStore} from 'zustand';
import {useServices} from '../context/ServicesContext.js';
import {
  selectEnforcedLocks,
  selectLocks,
} from '../playlists/parentalLock/lockRules.js';

/** @returns {import('../playlists/playlistTypes.js').Playlist | undefined} */
export function usePlaylist(playlistId) {
  return useStore(useServices().playlists.store, ({playlists}) =>
    playlists.find(({id}) => id === playlistId),
  );
}

/**
 * `locks` is what the parent has set; `enforcedLocks` is empty while the PIN is
 * entered.
 */
export function usePlaylistLocks(playlistId) {
  const {store} = useServices().playlists.parentalLock;
  return {
    locks: useStore(store, state => selectLocks(state, playlistId)),
    enforcedLocks: useStore(store, state =>
      selectEnforcedLocks(state, playlistId),
    ),
  };
}
