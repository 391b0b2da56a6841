import {startTestReceiver} from '../support/castReceiver/startTestReceiver.js';
import {startTestRenderer} from '../support/dlnaRenderer/startTestRenderer.js';
import {createNodeSockets} from '../support/nodeSockets.js';
import {
  createReceiverFor,
  getErrorCode,
  startReceiverHarness,
} from '../support/receiverHarness.js';
import {waitUntil} from '../support/waitUntil.js';

let harness;
let castTv;
let dlnaTv;

/** Starts a Cast device and a DLNA renderer on one address. */
async function startDiscovery({cast, dlna, ...overrides} = {}) {
  castTv = await startTestReceiver(cast);
  dlnaTv = await startTestRenderer(dlna);
  const receiver = createReceiverFor(castTv, {
    sockets: dlnaTv.sockets,
    ports: {...castTv.ports, ssdp: dlnaTv.ports.ssdp},
    ...overrides,
  });
  harness = await startReceiverHarness(receiver, castTv);
  return harness.startDiscovery();
}

afterEach(async () => {
  await harness.close();
  await dlnaTv.close();
});

test('a TV that speaks both protocols is listed once, as Cast', async () => {
  const {receiversById} = await startDiscovery();
  await castTv.close();
  await waitUntil(() => receiversById.has(dlnaTv.info.id));
  castTv.serviceDiscovery.announce(castTv.service);
  expect([...receiversById.keys()]).toEqual([castTv.info.id]);
});

test('a Cast speaker does not hide a DLNA screen at its address', async () => {
  const {receiversById} = await startDiscovery({cast: {isAudioOnly: true}});
  await waitUntil(() => receiversById.has(dlnaTv.info.id));
  expect(receiversById.get(castTv.info.id).isAudioOnly).toBe(true);
});

test('a renderer that lists only audio formats is a speaker', async () => {
  const dlna = {contentTypes: ['audio/mpeg']};
  const {receiversById} = await startDiscovery({dlna});
  await castTv.close();
  const info = await waitUntil(() => receiversById.get(dlnaTv.info.id));
  expect(info.isAudioOnly).toBe(true);
});

test('a renderer that stops answering is lost', async () => {
  const timeouts = {ssdpSearchIntervalMs: 100};
  const {receiversById} = await startDiscovery({timeouts});
  await castTv.close();
  await waitUntil(() => receiversById.has(dlnaTv.info.id));
  dlnaTv.setOffline(true);
  await waitUntil(() => !receiversById.has(dlnaTv.info.id));
  expect(receiversById.size).toBe(0);
});

test('a renamed Cast device is reported again', async () => {
  const {receiversById} = await startDiscovery();
  const {service} = castTv;
  castTv.serviceDiscovery.announce({
    ...service,
    txt: {...service.txt, fn: 'Den'},
  });
  expect(receiversById.get(castTv.info.id).friendlyName).toBe('Den');
});

test('a Cast device stays listed when its service name changes', async () => {
  const {receiversById} = await startDiscovery();
  castTv.serviceDiscovery.announce({...castTv.service, name: 'Renamed'});
  castTv.serviceDiscovery.withdraw(castTv.service.name);
  expect(receiversById.has(castTv.info.id)).toBe(true);
});

test.each([
  ['multicast is refused', createNodeSockets()],
  ['no UDP socket opens', {openUdp: () => Promise.reject(new Error('EPERM'))}],
])('Cast discovery works without an error when %s', async (_name, sockets) => {
  const {receiversById, errors} = await startDiscovery({sockets});
  await waitUntil(() => receiversById.has(castTv.info.id));
  expect(errors).toEqual([]);
});

test('findByAddress prefers Cast', async () => {
  await startDiscovery();
  const info = await harness.receiver.findByAddress('127.0.0.1');
  expect(info.protocol).toBe('googleCast');
});

test('findByAddress rejects when neither protocol answers', async () => {
  await startDiscovery({timeouts: {lookupMs: 100}});
  castTv.setSilent(true);
  dlnaTv.setOffline(true);
  const lookup = harness.receiver.findByAddress('127.0.0.1');
  expect(await getErrorCode(lookup)).toBe('unreachable');
});
