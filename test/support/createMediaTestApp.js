import {readFileSync} from 'node:fs';
import sharp from 'sharp';
import {createServices} from '../../src/createServices.js';
import {createTestPlatform} from './createTestPlatform.js';
import {waitUntil} from './waitUntil.js';

export const readFixture = name => readFileSync(`test/fixtures/media/${name}`);

/**
 * Starts the app's services with no screen and full library access.
 *
 * @param {Parameters<typeof createTestPlatform>[0]} [platformOptions]
 * @param {(platform: object) => unknown} [preparePlatform] Runs before the services start.
 */
export async function createMediaTestApp(platformOptions, preparePlatform) {
  const platform = createTestPlatform(platformOptions);
  const {keyValueStore, files, mediaLibrary} = platform;
  mediaLibrary.setPermission('photo', 'granted');
  mediaLibrary.setPermission('audio', 'granted');
  await preparePlatform?.(platform);
  const services = createServices(platform);
  const shownNotices = [];
  services.notices.subscribe(notice => shownNotices.push(notice));
  await services.ready;

  async function stopServices() {
    services.dispose();
    await services.storage.flushWrites();
  }

  return {
    ...services,
    shownNotices,
    async connectTv() {
      const {devices, session} = services.casting;
      const stopDiscovery = devices.startDiscovery();
      await session.connect(
        await waitUntil(() => devices.store.getState().receivers[0]),
      );
      stopDiscovery();
    },
    /** Resolves to a new process on the same storage and files. */
    async restart(prepareNewPlatform) {
      await stopServices();
      return createMediaTestApp(
        {...platformOptions, keyValueStore, files, mediaLibrary},
        prepareNewPlatform,
      );
    },
    async close() {
      await stopServices();
      files.removeAllFiles();
    },
  };
}

/** Writes a file and returns its `MediaAsset`. */
export async function createAsset(files, kind, fileName, bytes, fields) {
  const {uri} = await files.createFile(fileName, bytes);
  return {id: uri, kind, uri, fileName, thumbnailUri: null, ...fields};
}

const RGB_BY_COLOR = {
  red: [255, 0, 0],
  lime: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

/**
 * @param {(keyof typeof RGB_BY_COLOR)[]} colors Top left, top right, bottom left, bottom right.
 * @returns {import('sharp').Sharp} A 400 by 300 JPEG with four solid quadrants.
 */
export function drawQuadrants(colors) {
  const pixels = Buffer.from(colors.flatMap(color => RGB_BY_COLOR[color]));
  return sharp(pixels, {raw: {width: 2, height: 2, channels: 3}})
    .resize(400, 300, {fit: 'fill', kernel: 'nearest'})
    .jpeg();
}

/** The size of an image and the colours of its quadrants, in the order of `drawQuadrants`. */
export async function readQuadrants(imageBytes) {
  const image = sharp(Buffer.from(imageBytes));
  const {width, height} = await image.metadata();
  const pixels = await image.resize(2, 2, {fit: 'fill'}).raw().toBuffer();
  const colors = [0, 3, 6, 9].map(offset =>
    Object.keys(RGB_BY_COLOR).find(color =>
      RGB_BY_COLOR[color].every(
        (value, channel) => Math.abs(value - pixels[offset + channel]) < 100,
      ),
    ),
  );
  return {width, height, colors};
}
