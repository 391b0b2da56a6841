import {createParentalLock} from './parentalLock/createParentalLock.js';

export function createPlaylistServices({platform, storage}) {
  const parentalLock = createParentalLock({platform, storage});
  return {
    parentalLock,
    findAdjacentChannel: async () => null,
    clearPlaylists: parentalLock.requestUnlock,
    restore: parentalLock.restore,
    dispose: parentalLock.dispose,
  };
}
