import {createStore} from 'zustand/vanilla';
import {formatCount} from '../../utils/formatText.js';
import {createFileItem} from '../mediaItems.js';
import {classifyFile} from './classifyFile.js';
import {findSharedUrl} from './findSharedUrl.js';
import {importItem} from './importItem.js';

/**
 * @typedef {import('./classifyFile.js').ClassifiedFile} ClassifiedFile
 *
 * @typedef {object} FileOffer Files that wait for the user's choice.
 * @property {ClassifiedFile[]} mediaFiles Videos, photos and tracks.
 * @property {ClassifiedFile[]} playlistFiles
 */

const SUPPORTED_FILES_HINT =
  'Beamlet opens videos, photos, music and M3U playlists.';
const IMPORT_FAILURE_HINT =
  'The file may be damaged or deleted, or your phone may be out of space.';

const describeFiles = files =>
  files.length === 1 ? `“${files[0].name}”` : formatCount(files.length, 'file');

/**
 * Takes links and files from other apps and from the document picker.
 *
 * @param {object} dependencies
 * @param {import('../../platform/platformTypes.js').Platform} dependencies.platform
 * @param {import('../../casting/castingTypes.js').CastingServices} dependencies.casting
 * @param {import('../../utils/createNotices.js').Notices} dependencies.notices
 * @param {(url: string) => void} dependencies.openPage
 */
export function createFileIntake({platform, casting, notices, openPage}) {
  const store = createStore(() => ({
    /** @type {FileOffer | null} */
    offer: null,
  }));
  const showError = (message, detail) =>
    notices.show({message, detail, isError: true});

  function offerFiles(files) {
    const filterByKind = (...kinds) =>
      files.filter(file => kinds.includes(file.kind));
    const unusableFiles = filterByKind(null);
    if (unusableFiles.length > 0) {
      showError(
        `Can't open ${describeFiles(unusableFiles)}`,
        SUPPORTED_FILES_HINT,
      );
    }
    if (unusableFiles.length < files.length) {
      // Shares made while the app was closed arrive together.
      const {mediaFiles = [], playlistFiles = []} =
        store.getState().offer ?? {};
      store.setState({
        offer: {
          mediaFiles: mediaFiles.concat(
            filterByKind('video', 'photo', 'audio'),
          ),
          playlistFiles: playlistFiles.concat(filterByKind('playlist')),
        },
      });
    }
  }

  function receiveShare(share) {
    const files = share.files.map(classifyFile);
    const url = findSharedUrl(share.text ?? '');
    // Browsers attach a preview picture to a shared link.
    const isLinkPreview = files.length === 1 && files[0].kind === 'photo';
    if (url && (isLinkPreview || files.every(file => file.kind === null))) {
      openPage(url);
    } else if (files.length > 0) {
      offerFiles(files);
    } else {
      showError('No link found', 'Share a web link or a media file.');
    }
  }

  /** One file at a time, because a decoded photo takes tens of megabytes. */
  async function createItems(files, createItem) {
    const items = [];
    const failedFiles = [];
    for (const file of files) {
      try {
        items.push(await createItem(file));
      } catch {
        failedFiles.push(file);
      }
    }
    return {items, failedFiles};
  }

  /** A photo's original may hold a location, so it is never cast. */
  function importOrUseOriginal(file) {
    const importedItem = importItem(platform, file);
    return file.kind === 'photo'
      ? importedItem
      : importedItem.catch(() => createFileItem(file));
  }

  return {
    store,
    /** @returns {() => void} Unsubscribes. */
    subscribeToShares: () => platform.shareIntake.subscribe(receiveShare),
    dismissOffer: () => store.setState({offer: null}),

    async pickFiles() {
      try {
        const files = await platform.documentPicker.pickFiles({
          kind: 'media',
          allowsMultiple: true,
        });
        offerFiles(files.map(classifyFile));
      } catch {
        showError("Couldn't open that file", 'Try choosing it again.');
      }
    },

    /**
     * Imports `files`, so that they can be resumed after a restart, and starts
     * casting. A video or track too large to import is cast from where it is.
     *
     * @param {ClassifiedFile[]} files
     * @returns {Promise<void>} Resolves without waiting for the TV.
     */
    async castFiles(files) {
      const {items, failedFiles} = await createItems(
        files,
        importOrUseOriginal,
      );
      if (items.length === 1) {
        casting.session.castItem(items[0]);
      } else if (items.length > 1) {
        casting.session.castItems(items, 0);
      }
      if (failedFiles.length > 0) {
        showError(
          `Couldn't cast ${describeFiles(failedFiles)}`,
          IMPORT_FAILURE_HINT,
        );
      }
    },

    /** @param {ClassifiedFile[]} files */
    async queueFiles(files) {
      const {items, failedFiles} = await createItems(files, file =>
        importItem(platform, file),
      );
      casting.queue.addItems(items);
      if (failedFiles.length > 0) {
        showError(
          `Couldn't add ${describeFiles(failedFiles)} to Up Next`,
          IMPORT_FAILURE_HINT,
        );
      }
    },
  };
}
