import {createBrowserServices} from './browser/createBrowserServices.js';
import {createDetection} from './browser/detection/createDetection.js';
import {createCastingServices} from './casting/createCastingServices.js';
import {createDelivery} from './casting/delivery/createDelivery.js';
import {createStreamProbe} from './casting/delivery/createStreamProbe.js';
import {createMediaServices} from './media/createMediaServices.js';
import {createPlaylistServices} from './playlists/createPlaylistServices.js';
import {createSettings} from './settings/createSettings.js';
import {createStorage} from './storage/createStorage.js';
import {createNotices} from './utils/createNotices.js';

/**
 * Builds the app's services. They import no React, so they work with no screen
 * mounted.
 *
 * @param {import('./platform/platformTypes.js').Platform} platform
 */
export function createServices(platform) {
  const notices = createNotices();
  const storage = createStorage({
    keyValueStore: platform.keyValueStore,
    notices,
  });
  const settings = createSettings({storage});
  const streamProbe = createStreamProbe({platform});
  const common = {platform, storage, notices, settings};

  const detection = createDetection({streamProbe});
  const browser = createBrowserServices({...common, detection, streamProbe});
  const playlists = createPlaylistServices(common);
  const casting = createCastingServices({
    ...common,
    delivery: createDelivery({platform, streamProbe}),
    itemLock: playlists.parentalLock,
    findAdjacentChannel: playlists.findAdjacentChannel,
    openPage: browser.openPage,
  });
  const media = createMediaServices({
    ...common,
    casting,
    openPage: browser.openPage,
  });

  async function restoreServices() {
    await Promise.all([settings.restore(), playlists.restore()]);
    // Casting needs the parental lock, and a share needs the tabs and queue.
    await Promise.all([browser.restore(), casting.restore()]);
    await media.restore();
  }

  return {
    ...common,
    detection,
    browser,
    playlists,
    casting,
    media,
    /** Resolves when the state for the first screen is loaded. */
    ready: restoreServices(),
    dispose() {
      [media, casting, playlists, browser, detection].forEach(service =>
        service.dispose(),
      );
    },
  };
}
