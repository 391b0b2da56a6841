import {discoverRenderers, findRenderer} from './dlnaDiscovery.js';
import {DlnaSession} from './DlnaSession.js';

/** @returns {import('../receiverTypes.js').ReceiverProtocol} */
export function createDlna(dependencies) {
  const lastLoadsByReceiverId = new Map();

  function getLastLoad(receiverId) {
    if (!lastLoadsByReceiverId.has(receiverId)) {
      lastLoadsByReceiverId.set(receiverId, {item: null, reportedUri: ''});
    }
    return lastLoadsByReceiverId.get(receiverId);
  }

  return {
    discover: listeners => discoverRenderers(dependencies, listeners),
    findByAddress: host => findRenderer(dependencies, host),
    createSession: (receiver, listeners) =>
      new DlnaSession({
        receiver,
        dependencies,
        lastLoad: getLastLoad(receiver.id),
        ...listeners,
      }),
  };
}
