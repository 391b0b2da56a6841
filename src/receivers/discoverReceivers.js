/**
 * A TV that speaks both protocols is listed as Google Cast, which can do more.
 * A Cast speaker does not hide a DLNA screen at the same address.
 */
function isDuplicate(receiver, receivers) {
  return (
    receiver.protocol === 'dlna' &&
    receivers.some(
      other =>
        other.protocol === 'googleCast' &&
        other.endpoint.host === receiver.endpoint.host &&
        (!other.isAudioOnly || receiver.isAudioOnly),
    )
  );
}

/**
 * Runs the discovery of every protocol as one list, and reports only changes.
 *
 * @param {import('./receiverTypes.js').ReceiverProtocol[]} protocols
 * @param {import('./receiverTypes.js').DiscoveryListeners} listeners
 * @returns {() => void} Stops discovery.
 */
export function discoverReceivers(protocols, {onFound, onLost, onError}) {
  const receiversById = new Map();
  const listedJsonById = new Map();

  function publishChanges() {
    const receivers = [...receiversById.values()];
    const listed = receivers.filter(each => !isDuplicate(each, receivers));
    for (const id of [...listedJsonById.keys()]) {
      if (!listed.some(receiver => receiver.id === id)) {
        listedJsonById.delete(id);
        onLost(id);
      }
    }
    for (const receiver of listed) {
      const json = JSON.stringify(receiver);
      if (listedJsonById.get(receiver.id) !== json) {
        listedJsonById.set(receiver.id, json);
        onFound(receiver);
      }
    }
  }

  const stopFunctions = protocols.map(protocol =>
    protocol.discover({
      onFound(receiver) {
        receiversById.set(receiver.id, receiver);
        publishChanges();
      },
      onLost(id) {
        receiversById.delete(id);
        publishChanges();
      },
      onError,
    }),
  );
  return () => stopFunctions.splice(0).forEach(stop => stop());
}
