// Handles the commands that frames send each other.
import {consumeCommand, sendCommand} from '../frameCommands.js';
import {isInAdSlot} from './elementContext.js';
import {isolateErrors, runLater} from './hooks.js';
import {pausePlayers} from './players.js';
import {holdReports, releaseReports} from './outbox.js';
import {excludeAllMedia, restartReports} from './reporter.js';
import {walkTrees} from './shadowTrees.js';

// The parent may be busy, or may run no detection script.
const AD_SLOT_TIMEOUT_MS = 150;

let isAdFrame = false;

/** @param {import('../frameCommands.js').Command} command */
export function sendCommandToFrames(command) {
  // `window.frames` omits frames in shadow trees.
  walkTrees(document, element => {
    if (
      /^(iframe|frame|object)$/.test(element.localName) &&
      element.contentWindow
    ) {
      sendCommand(element.contentWindow, command);
    }
  });
}

function answerAdSlotCheck(frameWindow) {
  const frame = Array.from(document.getElementsByTagName('iframe')).find(
    ({contentWindow}) => contentWindow === frameWindow,
  );
  const isAd = isAdFrame || (frame !== undefined && isInAdSlot(frame));
  sendCommand(frameWindow, isAd ? 'inAdSlot' : 'notInAdSlot');
}

function runCommand(command) {
  if (command === 'notInAdSlot') {
    releaseReports();
    return;
  }
  if (command === 'pause') {
    pausePlayers();
  } else if (command === 'pageChanged') {
    restartReports(() => false);
  } else if (command === 'inAdSlot') {
    isAdFrame = true;
    excludeAllMedia();
  }
  sendCommandToFrames(command);
}

const handleWindowMessage = isolateErrors(event => {
  const command = consumeCommand(event);
  const {source} = event;
  if (command === 'checkAdSlot') {
    answerAdSlotCheck(source);
  } else if (command && (source === window || source === window.parent)) {
    runCommand(command);
  }
});

/** Idempotent. */
export function listenForCommands() {
  addEventListener('message', handleWindowMessage, true);
}

/** Holds this frame's reports until its parent says whether it is an ad. */
export function checkAdSlot() {
  holdReports();
  runLater(releaseReports, AD_SLOT_TIMEOUT_MS);
  sendCommand(window.parent, 'checkAdSlot');
}
