// The detection scripts of neighbouring frames talk through window messages:
// the app injects commands into the main frame only, and a cross-origin frame
// cannot see the markup around it.

const COMMAND_PREFIX = 'beamlet:';

/**
 * 'checkAdSlot' goes to the parent frame, which answers 'inAdSlot' or
 * 'notInAdSlot'. The others are passed down to every frame.
 *
 * @typedef {'pause' | 'pageChanged' | 'checkAdSlot' | 'inAdSlot' | 'notInAdSlot'} Command
 */

/**
 * @param {Window} targetWindow
 * @param {Command} command
 */
export function sendCommand(targetWindow, command) {
  targetWindow.postMessage(COMMAND_PREFIX + command, '*');
}

/**
 * Hides a command from the page's own listeners.
 *
 * @param {MessageEvent} event
 * @returns {Command | null} Null for any other message.
 */
export function consumeCommand(event) {
  const {data} = event;
  if (typeof data !== 'string' || !data.startsWith(COMMAND_PREFIX)) {
    return null;
  }
  event.stopImmediatePropagation();
  return data.slice(COMMAND_PREFIX.length);
}
