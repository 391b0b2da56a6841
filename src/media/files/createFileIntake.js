import {createStore} from 'zustand/vanilla';
import {createCastItem} from '../../casting/castItem.js';
import {formatCount} from '../../utils/formatText.js';
import {getAssetTitle} from '../mediaItems.js';
import {classifyFile} from './classifyFile.js';
import {findSharedUrl} from './findSharedUrl.js';

/**
 * @typedef {import('./classifyFile.js').ClassifiedFile} ClassifiedFile
 *
 * @typedef {object} FileOffer Files that wait for the user's choice.
 * @property {ClassifiedFile[]} playableFiles Videos and tracks.
 * @property {import('../mediaTypes.js').MediaAsset[]} photos
 * @property {ClassifiedFile | null} playlistFile
 */

const SUPPORTED_FILES_HINT =
  'Beamlet opens videos, photos, music and M3U playlists.';

const createFileItem = (file, uri) =>
  createCastItem({
    source: 'local',
    kind: file.kind,
    uri,
    title: getAssetTitle({fileName: file.name}),
    mimeType: file.mimeType,
  });

const toPhotoAsset = ({uri, name}) => ({
  id: uri,
  kind: 'photo',
  uri,
  fileName: name,
  thumbnailUri: uri,
});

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
      const subject =
        unusableFiles.length === 1
          ? `“${unusableFiles[0].name}”`
          : formatCount(unusableFiles.length, 'file');
      showError(`Can't open ${subject}`, SUPPORTED_FILES_HINT);
    }
    if (unusableFiles.length < files.length) {
      store.setState({
        offer: {
          playableFiles: filterByKind('video', 'audio'),
          photos: filterByKind('photo').map(toPhotoAsset),
          playlistFile: filterByKind('playlist')[0] ?? null,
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

  /** @returns {Promise<(string | null)[]>} Null for a file that could not be copied. */
  async function importFiles(files) {
    const uris = [];
    for (const file of files) {
      uris.push(await platform.files.importFile(file).catch(() => null));
    }
    return uris;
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
     * casting. A file too large to import is cast from where it is.
     *
     * @param {ClassifiedFile[]} files
     * @returns {Promise<void>} Resolves without waiting for the TV.
     */
    async castFiles(files) {
      const uris = await importFiles(files);
      const items = files.map((file, index) =>
        createFileItem(file, uris[index] ?? file.uri),
      );
      if (items.length === 1) {
        casting.session.castItem(items[0]);
      } else {
        casting.session.castItems(items, 0);
      }
    },

    /** @param {ClassifiedFile[]} files */
    async queueFiles(files) {
      const uris = await importFiles(files);
      const items = files
        .map((file, index) => uris[index] && createFileItem(file, uris[index]))
        .filter(Boolean);
      if (items.length > 0) {
        casting.queue.addItems(items);
      }
      if (items.length < files.length) {
        showError(
          `Couldn't add ${formatCount(files.length - items.length, 'file')} to Up Next`,
          'Check the free space on your phone, then try again.',
        );
      }
    },
  };
}
