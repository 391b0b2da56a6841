import {
  sendCommandToFrames,
  watchDocument,
  watchShadowRoots,
} from './detection/documentScanner.js';
import {isMainFrame} from './detection/frame.js';
import {watchBase64Decoding} from './detection/globalConfig.js';
import {isolateErrors, observeMethod} from './detection/hooks.js';
import {watchNavigation} from './detection/navigation.js';
import {watchNetwork} from './detection/network.js';
import {
  listenForMediaEvents,
  pausePlayers,
  watchPlayers,
} from './detection/players.js';
import {restartReports} from './detection/reporter.js';
import {consumeCommand} from './frameCommands.js';

const ATTACH_KEY = Symbol.for('beamlet.detection');

const handleWindowMessage = isolateErrors(event => {
  const command = consumeCommand(event);
  if (command === 'pause') {
    pausePlayers();
    sendCommandToFrames(command);
  } else if (command === 'pageChanged') {
    restartReports(() => false);
    sendCommandToFrames(command);
  }
});

/** Idempotent, since a listener is added only once. */
function attachListeners() {
  addEventListener('message', handleWindowMessage, true);
  listenForMediaEvents(window);
  watchDocument();
}

function installHooks() {
  const installers = [
    ...(isMainFrame() ? [watchNavigation] : []),
    watchPlayers,
    watchShadowRoots,
    watchNetwork,
    watchBase64Decoding,
  ];
  installers.forEach(install => isolateErrors(install)());
  // Writing a new document erases every listener on the window.
  for (const name of ['open', 'write', 'writeln']) {
    observeMethod(Document.prototype, name, attachListeners);
  }
}

/**
 * Safe to run twice. A frame's first document may hand its window, with the
 * hooks, to the next one; only the listeners are then attached again.
 */
export function startDetection() {
  if (!window[ATTACH_KEY]) {
    Object.defineProperty(window, ATTACH_KEY, {value: attachListeners});
    installHooks();
  }
  window[ATTACH_KEY]();
}
