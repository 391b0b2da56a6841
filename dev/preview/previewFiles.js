import {createId} from '../../src/utils/createId.js';

/** The platform's `Files`, stored by the dev server. A URI is an HTTP URL. */
export function createPreviewFiles() {
  const importedUris = new Set();

  async function createFile(name, content, mimeType = null) {
    const uri = `${location.origin}/files/${createId()}/${encodeURIComponent(name)}`;
    const body = new Blob([content]);
    await fetch(uri, {method: 'PUT', body});
    return {uri, name, mimeType, size: body.size};
  }

  const readBytes = async uri =>
    new Uint8Array(await (await fetch(uri)).arrayBuffer());

  return {
    createFile,
    readBytes,
    resolveUri: async uri => uri,
    async getInfo(uri) {
      const {ok, headers} = await fetch(uri, {method: 'HEAD'});
      return ok ? {size: Number(headers.get('content-length'))} : null;
    },
    async importFile(file) {
      const {uri} = await createFile(file.name, await readBytes(file.uri));
      importedUris.add(uri);
      return uri;
    },
    listImportedFiles: async () => [...importedUris],
    async deleteFile(uri) {
      importedUris.delete(uri);
      await fetch(uri, {method: 'DELETE'});
    },
  };
}

/**
 * A `DocumentPicker` on the browser's file dialog.
 *
 * @param {ReturnType<typeof createPreviewFiles>} files
 */
export function createPreviewDocumentPicker(files) {
  const selections = [];

  function showFileDialog(allowsMultiple) {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = allowsMultiple;
    return new Promise(resolve => {
      input.onchange = input.oncancel = () => resolve([...input.files]);
      input.click();
    });
  }

  return {
    /** Sets the result of the next `pickFiles` call. */
    enqueueSelection: pickedFiles => selections.push(pickedFiles),
    async pickFiles({allowsMultiple = false}) {
      if (selections.length > 0) {
        return selections.shift();
      }
      const chosenFiles = await showFileDialog(allowsMultiple);
      return Promise.all(
        chosenFiles.map(file =>
          files.createFile(file.name, file, file.type || null),
        ),
      );
    },
  };
}
