import {createCloseNotice, getConnectMessage} from '../errorMessages.js';
import {findAdvance, isMediaOfLoad} from './loadIdentity.js';
import {explainIdleReceiver} from './outage.js';
import {hasSession, isActive} from './sessionState.js';

const RECONNECT_INTERVAL_MS = 1000;
const RECONNECT_TIMEOUT_MS = 20_000;
const STOP_TIMEOUT_MS = 2000;
const MAX_SEND_ATTEMPTS = 3;

/**
 * Opens, restores and closes the link to a TV.
 *
 * @typedef {ReturnType<typeof createConnection>} Connection
 */
export function createConnection({
  machine,
  castReceiver,
  delivery,
  notices,
  timers,
  clock,
}) {
  // `open` waits for this, so that a new connection cannot cut off the stop.
  let pendingStop = null;

  const join = receiver =>
    castReceiver.connect(receiver.id, {receiver, isJoinOnly: true});

  /** Returns a check of whether the current connection attempt still stands. */
  function captureConnection() {
    const {connectionNumber} = machine.getState();
    return () => machine.getState().connectionNumber === connectionNumber;
  }

  /** Repeats `attempt` while the TV is unreachable, and rejects with its last error. */
  async function retryConnect(attempt, isCurrent) {
    const deadlineMs = Date.now() + RECONNECT_TIMEOUT_MS;
    for (;;) {
      try {
        return await attempt();
      } catch (error) {
        if (error.code === 'notPlaying' || Date.now() >= deadlineMs) {
          throw error;
        }
        await timers.wait(RECONNECT_INTERVAL_MS);
        if (!isCurrent()) {
          throw error;
        }
      }
    }
  }

  /** A rejoin launches nothing, and waits for Wi-Fi that is still coming up. */
  async function open(receiver, {isRejoin = false} = {}) {
    machine.dispatch('connectStarted', {receiver, isRejoin});
    const isCurrent = captureConnection();
    const onApprovalRequired = () =>
      isCurrent() && machine.dispatch('approvalRequested');
    if (pendingStop) {
      await pendingStop;
    }
    if (!isCurrent()) {
      return;
    }
    try {
      const status = await (isRejoin
        ? retryConnect(() => join(receiver), isCurrent)
        : castReceiver.connect(receiver.id, {receiver, onApprovalRequired}));
      if (isCurrent()) {
        machine.dispatch('connected', {receiver, status});
      }
    } catch ({code}) {
      if (isCurrent()) {
        const message = getConnectMessage(code);
        machine.dispatch('connectFailed', {
          code,
          connectError: isRejoin ? null : {receiverId: receiver.id, message},
        });
      }
    }
  }

  /** Stops a TV that the app had lost, unless it plays something else by now. */
  async function rejoinAndStop(lostState, isCurrent) {
    const {receiver, load} = lostState;
    const {media} = await retryConnect(() => join(receiver), isCurrent);
    if (!isCurrent()) {
      return;
    }
    if (isMediaOfLoad(media, load) || findAdvance(media, lostState)) {
      await castReceiver.stop();
    } else {
      castReceiver.disconnect();
    }
  }

  async function stopReceiver(closedState) {
    const isCurrent = captureConnection();
    const isAcknowledged =
      closedState.link === 'open' &&
      (await Promise.race([
        castReceiver.stop().then(
          () => true,
          () => false,
        ),
        timers.wait(STOP_TIMEOUT_MS),
      ]));
    if (!isAcknowledged && isCurrent()) {
      // The session is over whether or not the TV can still be reached.
      rejoinAndStop(closedState, isCurrent).catch(() => {});
    }
  }

  /**
   * @param {import('./sessionState.js').CloseReason} reason
   * @param {{shouldStop?: boolean}} [options] `shouldStop` also ends playback on the TV.
   */
  async function close(reason, {shouldStop = false} = {}) {
    const state = machine.getState();
    machine.dispatch('sessionClosed', {reason, shouldStop});
    if (shouldStop && hasSession(state)) {
      pendingStop = stopReceiver(state).finally(() => (pendingStop = null));
    } else if (!pendingStop) {
      castReceiver.disconnect();
    }
    const notice =
      state.receiver && createCloseNotice(reason, state.receiver.friendlyName);
    if (notice) {
      notices.show(notice);
    }
    await Promise.allSettled([pendingStop, delivery.endSession()]);
  }

  /** Rejects with `notPlaying` when the TV answers but the session is not worth restoring. */
  async function joinAgain(isCurrent) {
    const {receiver} = machine.getState();
    try {
      return await join(receiver);
    } catch (error) {
      const shouldLaunch =
        error.code === 'notPlaying' &&
        isCurrent() &&
        explainIdleReceiver(machine.getState()) !== 'unknown';
      if (!shouldLaunch) {
        throw error;
      }
      return castReceiver.connect(receiver.id, {receiver});
    }
  }

  /** Restarts the attempts when they are already running. */
  async function reconnect() {
    if (!hasSession(machine.getState())) {
      return;
    }
    machine.dispatch('connectionLost', {lostAtMs: clock.getLastAwakeMs()});
    const isCurrent = captureConnection();
    try {
      const status = await retryConnect(() => joinAgain(isCurrent), isCurrent);
      if (isCurrent()) {
        machine.dispatch('reconnected', {status});
      }
    } catch ({code}) {
      if (isCurrent()) {
        await close(code === 'notPlaying' ? 'playbackGone' : 'connectionLost');
      }
    }
  }

  /**
   * Calls `send` once the link is open, and again when the link drops before
   * the reply. Resolves without sending when `isObsolete` returns true.
   *
   * @param {() => Promise<void>} send
   * @param {() => boolean} isObsolete
   */
  async function sendWhenOpen(send, isObsolete) {
    for (let attemptCount = 1; ; attemptCount += 1) {
      await machine.waitUntil(({link}) => link !== 'reconnecting');
      if (machine.getState().link !== 'open' || isObsolete()) {
        return;
      }
      const isSameConnection = captureConnection();
      try {
        await send();
        return;
      } catch (error) {
        if (isSameConnection() && error.code === 'notConnected') {
          reconnect();
        }
        if (isSameConnection() || attemptCount === MAX_SEND_ATTEMPTS) {
          throw error;
        }
      }
    }
  }

  const unsubscribeFromClock = clock.subscribeToSuspensions(reconnect);
  const unsubscribeFromReceiver = castReceiver.onDisconnect(reason => {
    if (machine.getState().link !== 'open') {
      return;
    }
    if (reason === 'takenOver') {
      // A TV also leaves the casting screen by itself, after 5 minutes idle or 20 paused.
      const state = machine.getState();
      const wasPlaying = isActive(state) && state.phase !== 'paused';
      close(wasPlaying ? 'takenOver' : 'playbackGone');
    } else {
      reconnect();
    }
  });

  return {
    open,
    close,
    sendWhenOpen,
    dispose() {
      unsubscribeFromClock();
      unsubscribeFromReceiver();
    },
  };
}
