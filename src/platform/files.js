import {Directory, File, Paths} from 'expo-file-system';
import {createId} from '../utils/createId.js';
import {deviceServices} from './deviceServices.js';

// iOS moves the app's container on an update, so a stored URI holds no path.
const IMPORTED_PREFIX = 'imported:///';
const PHOTO_ASSET_PREFIX = 'ph://';

const getImportDirectory = () => new Directory(Paths.document, 'imported');
const isContentUri = uri => uri.startsWith('content://');

async function resolveUri(uri) {
  if (uri.startsWith(IMPORTED_PREFIX)) {
    const fileName = uri.slice(IMPORTED_PREFIX.length);
    return new File(getImportDirectory(), fileName).uri;
  }
  if (uri.startsWith(PHOTO_ASSET_PREFIX)) {
    return deviceServices.getAssetFileUri(uri.slice(PHOTO_ASSET_PREFIX.length));
  }
  return uri;
}

const openFile = async uri => new File(await resolveUri(uri));

async function deleteFile(uri) {
  // A document that `importFile` did not copy, or a library asset, is the user's.
  if (isContentUri(uri) || uri.startsWith(PHOTO_ASSET_PREFIX)) {
    return;
  }
  const file = await openFile(uri);
  if (file.exists) {
    file.delete();
  }
}

async function copyIntoAppStorage({uri, name}) {
  const extension = /\.[a-z0-9]{1,8}$/i.exec(name)?.[0] ?? '';
  const importedUri = IMPORTED_PREFIX + createId() + extension;
  getImportDirectory().create({idempotent: true});
  try {
    // On iOS the copy is a file system clone, which takes no time or space.
    await new File(uri).copy(await openFile(importedUri));
  } catch (error) {
    await deleteFile(importedUri);
    throw error;
  }
  return importedUri;
}

/** @type {import('./platformTypes.js').Files} */
export const files = {
  resolveUri,
  deleteFile,
  async getInfo(uri) {
    try {
      const file = await openFile(uri);
      return file.exists ? {size: file.size} : null;
    } catch {
      return null;
    }
  },
  readBytes: async uri => (await openFile(uri)).bytes(),
  async importFile(file) {
    const isPersisted =
      isContentUri(file.uri) &&
      (await deviceServices.persistUriPermission(file.uri));
    return isPersisted ? file.uri : copyIntoAppStorage(file);
  },
  async listImportedFiles() {
    const directory = getImportDirectory();
    return directory.exists
      ? directory.list().map(({name}) => IMPORTED_PREFIX + name)
      : [];
  },
};
