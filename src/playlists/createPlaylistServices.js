import {createChannels} from './createChannels.js';
import {createLibrary} from './createLibrary.js';
import {createPlaylistRecords} from './createPlaylistRecords.js';
import {createGuides} from './guide/createGuides.js';
import {createParentalLock} from './parentalLock/createParentalLock.js';
import {syncInheritedLocks} from './parentalLock/syncInheritedLocks.js';

/**
 * Playlists, their guides and the parental lock. `store` holds
 * `{playlists: Playlist[]}`; see playlistTypes.js.
 */
export function createPlaylistServices({platform, storage}) {
  const parentalLock = createParentalLock({platform, storage});
  const records = createPlaylistRecords({storage});
  const channels = createChannels({records, parentalLock});
  const guides = createGuides({platform, records, channels});
  const library = createLibrary({
    platform,
    records,
    channels,
    guides,
    parentalLock,
  });
  const stopLockSync = syncInheritedLocks({channels, parentalLock});

  return {
    store: records.store,
    library,
    channels,
    guides,
    parentalLock,
    findAdjacentChannel: channels.findAdjacentChannel,
    clearPlaylists: library.clearPlaylists,

    /** Reads the list of playlists and the locks, but no channels or guide. */
    async restore() {
      await Promise.all([parentalLock.restore(), records.restore()]);
    },

    dispose() {
      stopLockSync();
      [library, guides, parentalLock].forEach(service => service.dispose());
    },
  };
}
