/**
 * Deletes the imported files that nothing refers to. It runs at start-up only,
 * when no Undo notice can bring an item back.
 *
 * @param {object} dependencies
 * @param {import('../../platform/platformTypes.js').Files} dependencies.files
 * @param {import('../../storage/createStorage.js').Storage} dependencies.storage
 * @param {import('../../casting/castingTypes.js').CastingServices} dependencies.casting
 */
export async function deleteUnusedImports({files, storage, casting}) {
  const importedUris = await files.listImportedFiles();
  // An unreadable record may refer to any of the files.
  const {unreadableNames} = storage.store.getState();
  if (importedUris.length === 0 || unreadableNames.length > 0) {
    return;
  }
  const usedUris = new Set(casting.listStoredItems().map(item => item.uri));
  const unusedUris = importedUris.filter(uri => !usedUris.has(uri));
  await Promise.all(unusedUris.map(uri => files.deleteFile(uri)));
}
