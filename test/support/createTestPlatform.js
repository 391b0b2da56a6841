import {createFakeBrowserEngine} from '../../dev/fakes/fakeBrowserEngine.js';
import {createFakeDevice} from '../../dev/fakes/fakeDevice.js';
import {createFakeMediaLibrary} from '../../dev/fakes/fakeMediaLibrary.js';
import {createMemoryKeyValueStore} from '../../dev/fakes/memoryKeyValueStore.js';
import {createCastReceiver} from '../../src/receivers/createCastReceiver.js';
import {createServiceDirectory} from './createServiceDirectory.js';
import {nodeCrypto} from './nodeCrypto.js';
import {fetchLoopback} from './nodeFetch.js';
import {createNodeFiles} from './nodeFiles.js';
import {createNodeHttpServer} from './nodeHttpServer.js';
import {createNodeImageRenderer} from './nodeImageRenderer.js';
import {createNodeSockets} from './nodeSockets.js';

/**
 * A `Platform` on Node, without `components`. The production receiver code
 * runs over real loopback sockets.
 *
 * @param {object} [options] Other options replace platform members.
 * @param {{serviceDiscovery: object, ports: object}} [options.tv] A test receiver to discover.
 */
export function createTestPlatform({tv, ...overrides} = {}) {
  const files = overrides.files ?? createNodeFiles();
  return {
    ...createFakeDevice(),
    fetch: fetchLoopback,
    keyValueStore: createMemoryKeyValueStore(),
    castReceiver: createCastReceiver({
      sockets: createNodeSockets(),
      serviceDiscovery: tv?.serviceDiscovery ?? createServiceDirectory(),
      fetch: fetchLoopback,
      ports: tv?.ports,
    }),
    httpServer: createNodeHttpServer(),
    mediaLibrary: createFakeMediaLibrary(),
    imageRenderer: createNodeImageRenderer({files}),
    files,
    browserEngine: createFakeBrowserEngine(),
    crypto: nodeCrypto,
    ...overrides,
  };
}
