import {clamp} from '../../utils/clamp.js';
import {coalesceRuns} from '../coalesceRuns.js';
import {
  hasSession,
  isAboutToEnd,
  isControllable,
  selectPositionSec,
} from './sessionState.js';

// How long after its reply a TV may still report the value from before a command.
const HOLD_MS = 2500;
const MIN_SPEED = 0.5;
const MAX_SPEED = 2;

/**
 * The remote's controls. A change shows at once and is held against statuses
 * until the TV has caught up. Each control has one command in flight, and the
 * next one carries the latest value.
 */
export function createControls({
  machine,
  connection,
  loader,
  castReceiver,
  timers,
}) {
  /**
   * @param {string} name The field of the machine state that the control sets.
   * @param {(value: any) => Promise<void>} sendCommand
   */
  function createControl(name, sendCommand) {
    let latestChange = null;
    const release = () => machine.dispatch('controlReleased', {name});
    const releaseTimer = timers.createTimer(release);
    // A new item or a closed session drops the hold, and with it the command.
    const isDropped = () => !machine.getState().heldControls.includes(name);

    const requestSend = coalesceRuns(async () => {
      await machine.waitUntil(
        ({loadRequestId}) => loadRequestId === null || isDropped(),
      );
      const change = latestChange;
      const wasAccepted = await connection
        .sendWhenOpen(() => sendCommand(change.value), isDropped)
        .then(
          () => true,
          () => false,
        );
      if (change === latestChange) {
        releaseTimer.start(wasAccepted ? HOLD_MS : 0);
      }
    });

    return function changeValue(value) {
      latestChange = {value};
      releaseTimer.cancel();
      machine.dispatch('controlChanged', {name, value});
      requestSend();
    };
  }

  async function sendSeek(positionSec) {
    const state = machine.getState();
    // A TV that advances by itself would apply the seek to the next item.
    if (isAboutToEnd(state) && state.sentUpcoming.length > 0) {
      return;
    }
    await (state.load.mode === 'joined'
      ? loader.reloadItem()
      : castReceiver.seek(positionSec));
  }

  const changePhase = createControl('phase', phase =>
    phase === 'paused' ? castReceiver.pause() : castReceiver.play(),
  );
  const changePosition = createControl('positionSec', sendSeek);
  const changeSpeed = createControl('speed', rate =>
    castReceiver.setRate(rate),
  );
  const changeVolume = createControl('volume', volume =>
    castReceiver.setVolume(volume),
  );
  const changeMuted = createControl('muted', isMuted =>
    castReceiver.setMute(isMuted),
  );

  function isSeekable() {
    const state = machine.getState();
    return isControllable(state) && !state.isLive;
  }

  function hasVolume() {
    const state = machine.getState();
    return hasSession(state) && state.capabilities.volume;
  }

  function seek(positionSec) {
    if (isSeekable() && Number.isFinite(positionSec)) {
      const maxSec = machine.getState().durationSec ?? Infinity;
      changePosition(clamp(positionSec, 0, maxSec));
    }
  }

  return {
    play() {
      const state = machine.getState();
      if (isControllable(state) && state.phase === 'paused') {
        changePhase('playing');
      }
    },
    pause() {
      if (isControllable(machine.getState())) {
        changePhase('paused');
      }
    },
    seek,
    skip: offsetSec => seek(selectPositionSec(machine.getState()) + offsetSec),
    setSpeed(speed) {
      const {capabilities} = machine.getState();
      if (isSeekable() && capabilities.rate && Number.isFinite(speed)) {
        changeSpeed(clamp(speed, MIN_SPEED, MAX_SPEED));
      }
    },
    setVolume(volume) {
      if (hasVolume() && Number.isFinite(volume)) {
        changeVolume(clamp(volume, 0, 1));
      }
    },
    setMute(isMuted) {
      if (hasSession(machine.getState())) {
        changeMuted(isMuted);
      }
    },
  };
}
