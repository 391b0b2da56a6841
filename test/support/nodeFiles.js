import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import fs from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';

const toFileUri = filePath => pathToFileURL(filePath).href;

/** The platform's `Files` on a temporary directory. */
export function createNodeFiles() {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'beamlet-files-'));
  const importDirectory = path.join(rootDirectory, 'imported');

  return {
    async getInfo(uri) {
      const stats = await fs.stat(fileURLToPath(uri)).catch(() => null);
      return stats?.isFile() ? {size: stats.size} : null;
    },
    readBytes: async uri =>
      new Uint8Array(await fs.readFile(fileURLToPath(uri))),
    resolveUri: async uri => uri,
    async importFile({uri, name}) {
      const filePath = path.join(importDirectory, `${randomUUID()}-${name}`);
      await fs.cp(fileURLToPath(uri), filePath);
      return toFileUri(filePath);
    },
    async listImportedFiles() {
      const names = await fs.readdir(importDirectory).catch(() => []);
      return names.map(name => toFileUri(path.join(importDirectory, name)));
    },
    deleteFile: uri => fs.rm(fileURLToPath(uri), {force: true}),

    /** @returns {Promise<import('../../src/platform/platformTypes.js').PickedFile>} */
    async createFile(name, content, mimeType = null) {
      const filePath = path.join(rootDirectory, name);
      await fs.writeFile(filePath, content);
      const {size} = await fs.stat(filePath);
      return {uri: toFileUri(filePath), name, mimeType, size};
    },
    removeAllFiles: () => rmSync(rootDirectory, {recursive: true, force: true}),
  };
}
