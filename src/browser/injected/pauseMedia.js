import {sendCommand} from './frameCommands.js';

/** Asks the detection script, which knows every player, to pause them. */
export function pauseMedia() {
  sendCommand(window, 'pause');
}
