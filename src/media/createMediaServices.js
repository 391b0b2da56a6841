import {createMusic} from './createMusic.js';
import {createFileIntake} from './files/createFileIntake.js';
import {deleteUnusedImports} from './files/deleteUnusedImports.js';
import {createLibrary} from './library/createLibrary.js';
import {createPhotoViewer} from './photos/createPhotoViewer.js';

/**
 * The phone's own media: its library, photos, music, and shared or opened files.
 *
 * @param {object} dependencies
 * @param {import('../platform/platformTypes.js').Platform} dependencies.platform
 * @param {import('../storage/createStorage.js').Storage} dependencies.storage
 * @param {import('../utils/createNotices.js').Notices} dependencies.notices
 * @param {import('../settings/createSettings.js').Settings} dependencies.settings
 * @param {import('../casting/castingTypes.js').CastingServices} dependencies.casting
 * @param {(url: string) => void} dependencies.openPage
 */
export function createMediaServices({
  platform,
  storage,
  notices,
  settings,
  casting,
  openPage,
}) {
  const {files, mediaLibrary} = platform;
  const {session} = casting;
  const library = createLibrary({platform, notices});
  const music = createMusic({mediaLibrary, casting, notices});
  const photoViewer = createPhotoViewer({platform, session, settings, notices});
  const fileIntake = createFileIntake({platform, casting, notices, openPage});
  let unsubscribeFromShares = null;

  return {
    library,
    music,
    photoViewer,
    fileIntake,

    /** Call it after `casting.restore`, whose items keep imported files alive. */
    async restore() {
      photoViewer.deleteLeftoverFiles();
      // A failed cleanup loses nothing, and the next start repeats it.
      await deleteUnusedImports({files, storage, casting}).catch(() => {});
      unsubscribeFromShares = fileIntake.subscribeToShares();
    },
    dispose() {
      unsubscribeFromShares?.();
      photoViewer.dispose();
      library.dispose();
    },
  };
}
