// The app injects into the main frame only. A command reaches the other frames
// as a window message, which each frame's detection script passes down.

const COMMAND_PREFIX = 'beamlet:';

/**
 * @param {Window} targetWindow
 * @param {'pause' | 'pageChanged'} command
 */
export function sendCommand(targetWindow, command) {
  targetWindow.postMessage(COMMAND_PREFIX + command, '*');
}

/**
 * Hides a command from the page's own listeners.
 *
 * @param {MessageEvent} event
 * @returns {string | null} The command, when this frame or its parent sent one.
 */
export function consumeCommand(event) {
  const {data, source} = event;
  if (typeof data !== 'string' || !data.startsWith(COMMAND_PREFIX)) {
    return null;
  }
  event.stopImmediatePropagation();
  const isTrusted = source === window || source === window.parent;
  return isTrusted ? data.slice(COMMAND_PREFIX.length) : null;
}
