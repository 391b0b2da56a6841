import {getConnectMessage} from '../errorMessages.js';
import {
  canPlayOn,
  hasSession,
  isActive,
  isServedByPhone,
  selectContinueRequest,
} from './sessionState.js';

/** Choosing, switching and leaving a TV, and rejoining the last one. */
export function createConnectActions({machine, connection, playback, rejoin}) {
  async function connect(receiver) {
    const state = machine.getState();
    const isSameReceiver = state.receiver?.id === receiver.id;
    const request =
      state.pendingRequest ??
      (isActive(state) ? selectContinueRequest(state) : null);
    if (request && !canPlayOn(receiver, request.item)) {
      const message = getConnectMessage('audioOnly');
      machine.dispatch('connectRefused', {
        connectError: {receiverId: receiver.id, message},
      });
      return;
    }
    if (isSameReceiver || state.connectingReceiverId === receiver.id) {
      return;
    }
    if (hasSession(state)) {
      // The request stays pending, so a failed switch loses nothing.
      machine.dispatch('requestDeferred', {request});
      connection.close('user', {shouldStop: true});
    }
    await connection.open(receiver);
    await playback.playPendingRequest();
  }

  return {
    async rejoinLastSession() {
      const receiver = rejoin.getReceiverToRejoin();
      if (receiver && machine.getState().link === 'closed') {
        await connection.open(receiver, {isRejoin: true});
        await playback.playPendingRequest();
      }
    },
    actions: {
      connect,
      stopCasting: () => connection.close('user', {shouldStop: true}),
      disconnect() {
        // Media that the phone serves would freeze on the TV.
        if (isServedByPhone(machine.getState())) {
          connection.close('phoneRequired', {shouldStop: true});
        } else {
          connection.close('user');
        }
      },
    },
  };
}
