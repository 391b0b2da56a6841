import {spawn} from 'node:child_process';
import {createCastReceiver} from '../../../src/receivers/createCastReceiver.js';
import {startTestReceiver} from '../../support/castReceiver/startTestReceiver.js';
import {createNodeSockets} from '../../support/nodeSockets.js';
import {startReceiverHarness} from '../../support/receiverHarness.js';
import {waitUntil} from '../../support/waitUntil.js';
import {mdnsServiceDiscovery} from './mdns.js';
import {
  getScenarioPath,
  NAMESPACE_ADDRESS,
  runScenario,
  SYSTEM_PYTHON,
} from './networkNamespace.js';

runScenario(async () => {
  const tv = await startTestReceiver({host: NAMESPACE_ADDRESS});
  const receiver = createCastReceiver({
    sockets: createNodeSockets({isHostAllowed: () => true}),
    serviceDiscovery: mdnsServiceDiscovery,
    fetch,
  });
  const harness = await startReceiverHarness(receiver, tv);
  const {receiversById} = harness.startDiscovery();
  const publisher = spawn(
    SYSTEM_PYTHON,
    [
      getScenarioPath('publish_cast_services.py'),
      NAMESPACE_ADDRESS,
      tv.ports.cast,
    ],
    {stdio: ['pipe', 'ignore', 'inherit']},
  );

  await waitUntil(() => receiversById.size === 3);
  const foundById = Object.fromEntries(receiversById);
  const {state: connectedState} = await receiver.connect('cast:ab12');
  publisher.stdin.write('\n');
  await waitUntil(() => receiversById.size < 3);
  return {foundById, connectedState, remainingIds: [...receiversById.keys()]};
});
