const pickFields = (object, fieldNames) =>
  Object.fromEntries(
    fieldNames.filter(name => name in object).map(name => [name, object[name]]),
  );

/**
 * Restores `fieldNames` of a zustand store from a record, then writes the
 * record whenever one of them changes. A field that the record lacks keeps its
 * initial value.
 *
 * @param {import('zustand/vanilla').StoreApi<object>} store
 * @param {object} options
 * @param {import('./createStorage.js').Storage} options.storage
 * @param {string} options.recordName
 * @param {string[]} options.fieldNames
 * @param {(fields: any) => boolean} [options.isValid]
 * @returns {Promise<void>} Resolves once restored.
 */
export async function persistStore(
  store,
  {storage, recordName, fieldNames, isValid = () => true},
) {
  const record = await storage.readRecord(
    recordName,
    value => typeof value === 'object' && isValid(value),
  );
  if (record) {
    store.setState(pickFields(record, fieldNames));
  }
  store.subscribe((state, previousState) => {
    if (fieldNames.some(name => state[name] !== previousState[name])) {
      storage.writeRecord(recordName, pickFields(state, fieldNames));
    }
  });
}
