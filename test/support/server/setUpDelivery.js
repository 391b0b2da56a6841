import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createFakeBrowserEngine} from '../../../dev/fakes/fakeBrowserEngine.js';
import {createFakeDevice} from '../../../dev/fakes/fakeDevice.js';
import {createCastItem} from '../../../src/casting/castItem.js';
import {createDelivery} from '../../../src/casting/delivery/createDelivery.js';
import {createStreamProbe} from '../../../src/casting/delivery/createStreamProbe.js';
import {MEDIA_DIRECTORY, startMediaOrigin} from '../mediaOrigin.js';
import {nodeCrypto} from '../nodeCrypto.js';
import {fetchLoopback} from '../nodeFetch.js';
import {createNodeFiles} from '../nodeFiles.js';
import {createNodeHttpServer} from '../nodeHttpServer.js';

export const CAST_TV = {hls: true, requiresCors: true, subtitleFormat: 'vtt'};
export const DLNA_TV = {hls: false, requiresCors: false, subtitleFormat: 'srt'};

// A loaded machine must not turn a probe into a guess.
const GENEROUS_TIMEOUT_MS = 60_000;

/** @param {string} name A path under test/fixtures/media. */
export const readFixture = name =>
  readFileSync(path.join(MEDIA_DIRECTORY, name));

/**
 * @param {string[]} uris
 * @param {string} [endTag] '' for a live playlist.
 * @returns {string} A media playlist of four-second segments.
 */
export function createMediaPlaylist(uris, endTag = '#EXT-X-ENDLIST') {
  const lines = uris.map(uri =>
    uri.startsWith('#') ? uri : `#EXTINF:4,\n${uri}`,
  );
  return ['#EXTM3U', '#EXT-X-TARGETDURATION:4', ...lines, endTag].join('\n');
}

/**
 * Gives each test of the enclosing block a fresh delivery and an open origin.
 *
 * @param {() => import('../../../src/server/httpServerTypes.js').HttpServer} [getHttpServer]
 */
export function setUpDelivery(getHttpServer = createNodeHttpServer) {
  const origins = [];
  const fixture = {
    async startOrigin(options) {
      origins.push(await startMediaOrigin(options));
      return origins.at(-1);
    },

    /** An item as detected on the origin's page. */
    createWebItem: (pathOrUrl, fields) =>
      createCastItem({
        source: 'web',
        uri: fixture.origin.getUrl(pathOrUrl),
        title: 'Clip',
        headers: {referer: fixture.origin.pageUrl},
        ...fields,
      }),

    prepareItem: (item, options) =>
      fixture.delivery.prepareLoad(item, {capabilities: CAST_TV, ...options}),

    prepareWeb: (pathOrUrl, options) =>
      fixture.prepareItem(fixture.createWebItem(pathOrUrl), options),

    async createLocalItem(name, content, fields) {
      const {uri} = await fixture.platform.files.createFile(name, content);
      return createCastItem({source: 'local', uri, title: name, ...fields});
    },
  };

  beforeEach(async () => {
    const platform = {
      ...createFakeDevice(),
      fetch: fetchLoopback,
      crypto: nodeCrypto,
      files: createNodeFiles(),
      browserEngine: createFakeBrowserEngine(),
      httpServer: getHttpServer(),
    };
    const streamProbe = createStreamProbe({
      platform,
      timeoutMs: GENEROUS_TIMEOUT_MS,
    });
    Object.assign(fixture, {
      platform,
      streamProbe,
      delivery: createDelivery({
        platform,
        streamProbe,
        probeWaitMs: GENEROUS_TIMEOUT_MS,
      }),
      origin: await fixture.startOrigin(),
    });
  });

  afterEach(async () => {
    await fixture.delivery.endSession();
    await Promise.all(origins.splice(0).map(origin => origin.close()));
    fixture.platform.files.removeAllFiles();
  });

  return fixture;
}
