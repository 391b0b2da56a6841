import {createFakeBrowserEngine} from '../../dev/fakes/fakeBrowserEngine.js';
import {createFakeDevice} from '../../dev/fakes/fakeDevice.js';
import {createMemoryKeyValueStore} from '../../dev/fakes/memoryKeyValueStore.js';
import {createCastItem} from '../../src/casting/castItem.js';
import {createDelivery} from '../../src/casting/delivery/createDelivery.js';
import {createStreamProbe} from '../../src/casting/delivery/createStreamProbe.js';
import {createCastReceiver} from '../../src/receivers/createCastReceiver.js';
import {startCastingApp} from './casting/startCastingApp.js';
import {startTestReceiver} from './castReceiver/startTestReceiver.js';
import {createServiceDirectory} from './createServiceDirectory.js';
import {startMediaOrigin} from './mediaOrigin.js';
import {nodeCrypto} from './nodeCrypto.js';
import {fetchLoopback} from './nodeFetch.js';
import {createNodeFiles} from './nodeFiles.js';
import {createNodeHttpServer} from './nodeHttpServer.js';
import {createNodeSockets} from './nodeSockets.js';

/**
 * The production casting stack on loopback sockets: casting services, delivery,
 * media server and `CastReceiver`, with a TV and a website.
 *
 * The result has the casting services (`session`, `queue`, `tracks`, ...) and the
 * readers of `startCastingApp`, which `restartApp` replaces in place.
 *
 * @param {object} [options]
 * @param {object} [options.tv] A started TV with `info`, which the caller closes. By default a test receiver.
 * @param {boolean} [options.decode] For the default TV.
 * @param {import('./mediaOrigin.js').Gate} [options.gate]
 * @param {object} [options.receiverOptions] Extra options of `createCastReceiver`, such as `timeouts`.
 * @param {object} [options.platformOverrides]
 */
export async function createCastingFixture({
  tv: givenTv,
  decode,
  gate,
  receiverOptions,
  platformOverrides,
} = {}) {
  const tv = givenTv ?? (await startTestReceiver({decode}));
  const origin = await startMediaOrigin({gate});
  const phone = {
    ...createFakeDevice(),
    fetch: fetchLoopback,
    crypto: nodeCrypto,
    files: createNodeFiles(),
    browserEngine: createFakeBrowserEngine(),
    keyValueStore: createMemoryKeyValueStore(),
  };

  function startApp() {
    const platform = {
      ...phone,
      httpServer: createNodeHttpServer(),
      castReceiver: createCastReceiver({
        sockets: createNodeSockets(),
        serviceDiscovery: tv.serviceDiscovery ?? createServiceDirectory(),
        fetch: fetchLoopback,
        ...receiverOptions,
      }),
      ...platformOverrides,
    };
    const streamProbe = createStreamProbe({platform});
    return startCastingApp({
      platform,
      delivery: createDelivery({platform, streamProbe}),
    });
  }

  async function stopApp() {
    fixture.casting.dispose();
    await Promise.all([
      fixture.storage.flushWrites(),
      fixture.delivery.endSession(),
    ]);
  }

  const fixture = {
    ...(await startApp()),
    tv,
    origin,
    connect: () => fixture.session.connect(tv.info),

    /** A video that the origin's page plays, titled `pathname` unless `fields` has a title. */
    createWebItem: (pathname, fields) =>
      createCastItem({
        source: 'web',
        uri: origin.getUrl(pathname),
        title: pathname,
        pageUrl: origin.pageUrl,
        headers: {referer: origin.pageUrl},
        ...fields,
      }),

    /** Ends the app as a killed process would, and starts it on the same storage. */
    async restartApp({whileStopped} = {}) {
      await stopApp();
      await whileStopped?.();
      Object.assign(fixture, await startApp());
    },

    async close() {
      await stopApp();
      await Promise.all([origin.close(), givenTv ? null : tv.close()]);
      phone.files.removeAllFiles();
    },
  };
  return fixture;
}
