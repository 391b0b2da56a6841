import {deviceServices} from '../../src/platform/deviceServices.js';
import {files} from '../../src/platform/files.js';
import {
  bytesByUri,
  moveDocumentDirectory,
  Paths,
} from './support/fakeFileSystem.js';

jest.mock('expo-file-system', () => require('./support/fakeFileSystem.js'));
jest.mock('expo', () => ({
  requireNativeModule: () => ({
    getAssetFileUri: jest.fn(),
    persistUriPermission: jest.fn(),
  }),
}));

const BYTES = Uint8Array.of(1, 2, 3);

function addFile(uri, name = 'clip.mp4') {
  bytesByUri.set(uri, BYTES);
  return {uri, name, mimeType: 'video/mp4', size: BYTES.length};
}

beforeEach(() => {
  jest.resetAllMocks();
  bytesByUri.clear();
  Paths.document = 'file:///container-1/Documents';
});

describe('after the app container has moved', () => {
  let importedUri;

  beforeEach(async () => {
    importedUri = await files.importFile(addFile('file:///tmp/clip.mp4'));
    moveDocumentDirectory('file:///container-2/Documents');
  });

  test('an imported file is readable', async () => {
    expect(await files.readBytes(importedUri)).toEqual(BYTES);
  });

  test('an imported file is listed under its stored URI', async () => {
    expect(await files.listImportedFiles()).toEqual([importedUri]);
  });
});

describe('importFile', () => {
  test('keeps only the extension of the name', async () => {
    const file = addFile('file:///tmp/1', '../Лето #1 100%.MOV');

    expect(await files.resolveUri(await files.importFile(file))).toMatch(
      /^file:\/\/\/container-1\/Documents\/imported\/\w+\.MOV$/,
    );
  });

  test('does not copy a document with persistable access', async () => {
    deviceServices.persistUriPermission.mockResolvedValue(true);
    const file = addFile('content://documents/1');

    expect(await files.importFile(file)).toBe(file.uri);
  });

  test('copies a shared file, whose access is temporary', async () => {
    deviceServices.persistUriPermission.mockResolvedValue(false);
    const file = addFile('content://gallery/1');

    const importedUri = await files.importFile(file);
    bytesByUri.delete(file.uri);

    expect(await files.getInfo(importedUri)).toEqual({size: BYTES.length});
  });

  test('leaves no partial file when the copy fails', async () => {
    const file = {uri: 'file:///tmp/missing.mp4', name: 'missing.mp4'};

    await expect(files.importFile(file)).rejects.toThrow('Cannot read');
    expect(await files.listImportedFiles()).toEqual([]);
  });
});

describe('deleteFile', () => {
  test('deletes an imported file and ignores a second call', async () => {
    const uri = await files.importFile(addFile('file:///tmp/clip.mp4'));

    await files.deleteFile(uri);
    await files.deleteFile(uri);

    expect(await files.getInfo(uri)).toBeNull();
  });

  test("keeps the user's own document", async () => {
    const {uri} = addFile('content://documents/1');

    await files.deleteFile(uri);

    expect(await files.getInfo(uri)).toEqual({size: BYTES.length});
  });
});

describe('a photo library asset', () => {
  test('resolves by its local identifier', async () => {
    deviceServices.getAssetFileUri.mockImplementation(async id =>
      id === 'AB-12/L0/001' ? 'file:///DCIM/1.MOV' : null,
    );

    expect(await files.resolveUri('ph://AB-12/L0/001')).toBe(
      'file:///DCIM/1.MOV',
    );
  });

  test('has no info after it was deleted', async () => {
    deviceServices.getAssetFileUri.mockRejectedValue(new Error('Missing'));

    expect(await files.getInfo('ph://AB-12/L0/001')).toBeNull();
  });
});
