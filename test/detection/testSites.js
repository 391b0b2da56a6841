import {readFileSync} from 'node:fs';
import path from 'node:path';
import {MEDIA_DIRECTORY, startMediaOrigin} from '../support/mediaOrigin.js';

const LIBRARY_PATHS = {
  'hls.js': 'hls.js/dist/hls.min.js',
  'video.js': 'video.js/dist/video.min.js',
  'shaka.js': 'shaka-player/dist/shaka-player.compiled.js',
  'plyr.js': 'plyr/dist/plyr.min.js',
  'clappr.js': '@clappr/player/dist/clappr.min.js',
};

/**
 * @typedef {import('../support/mediaOrigin.js').MediaOrigin} MediaOrigin
 * @typedef {{site: MediaOrigin, embed: MediaOrigin, cdn: MediaOrigin}} Sites Three origins that each serve the media fixtures.
 */

/**
 * @param {string} name A path under test/fixtures/media.
 * @returns {Buffer}
 */
export function readFixture(name) {
  return readFileSync(path.join(MEDIA_DIRECTORY, name));
}

/** @returns {Promise<Sites>} `cdn` also serves the player libraries under /lib/. */
export async function startSites() {
  const [site, embed, cdn] = await Promise.all(
    ['127.0.0.1', '127.0.0.2', '127.0.0.3'].map(host =>
      startMediaOrigin({host}),
    ),
  );
  for (const [name, modulePath] of Object.entries(LIBRARY_PATHS)) {
    cdn.addFile(
      `/lib/${name}`,
      readFileSync(path.join('node_modules', modulePath)),
    );
  }
  return {site, embed, cdn};
}

/**
 * @param {string} body
 * @param {string} [head]
 * @returns {string}
 */
export function createHtml(body, head = '') {
  return `<!doctype html><html><head><meta charset="utf-8"><title>Harbour at dawn</title>${head}</head><body>${body}</body></html>`;
}

/**
 * @param {Sites} sites
 * @param {string} playlistUrl
 * @returns {string} Markup that plays `playlistUrl` through hls.js.
 */
export function createHlsPlayer({cdn}, playlistUrl) {
  return `<video muted autoplay controls></video>
    <script src="${cdn.url}/lib/hls.js"></script>
    <script>
      const hls = new Hls();
      hls.loadSource(${toComputedString(playlistUrl)});
      hls.attachMedia(document.querySelector('video'));
    </script>`;
}

/**
 * @param {string} text
 * @returns {string} An expression for `text` that no scan of the source can read.
 */
export function toComputedString(text) {
  return `[...'${[...text].reverse().join('')}'].reverse().join('')`;
}
