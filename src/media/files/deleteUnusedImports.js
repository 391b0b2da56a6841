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
  const {state} = casting.session.store.getState();
  // An unreadable record, or a TV that is being rejoined, may use any of the files.
  if (storage.store.getState().unreadableNames.length > 0 || state !== 'idle') {
    return;
  }
  const usedItems = [
    ...casting.queue.listAllItems(),
    ...casting.resumePoints.store.getState().points.map(point => point.item),
  ];
  const usedUris = new Set(usedItems.map(({uri}) => uri));
  const unusedUris = importedUris.filter(uri => !usedUris.has(uri));
  await Promise.all(unusedUris.map(uri => files.deleteFile(uri)));
}
