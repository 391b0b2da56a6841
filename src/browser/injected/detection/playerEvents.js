// Finds video elements through their events, which cost nothing on a page that
// has none, however much it changes.
import {
  deferInspectionIfPossible,
  isInspectionDeferred,
  reportVideoEarly,
} from './earlyReports.js';
import {isolateErrors, observeMethod, observeSetter} from './hooks.js';
import {listVideos} from './playerLoads.js';
import {inspectVideo, markProtected} from './players.js';
import {refreshEarlierFindings} from './reporter.js';
import {noteMediaSource} from './streams.js';

const DRM_EVENTS = ['encrypted', 'waitingforkey', 'webkitneedkey'];
const MEDIA_EVENTS = [
  'loadstart',
  'loadedmetadata',
  'durationchange',
  'play',
  'pause',
  'seeked',
  'timeupdate',
  'error',
  ...DRM_EVENTS,
];
// These decide whether a video is listed.
const EARLY_REPORT_EVENTS = ['loadstart', 'loadedmetadata', 'error'];

const handleMediaEvent = isolateErrors(({type, target}) => {
  const video = target.localName === 'source' ? target.parentNode : target;
  if (video?.localName !== 'video') {
    return;
  }
  if (type === 'loadstart') {
    deferInspectionIfPossible(video);
  }
  if (DRM_EVENTS.includes(type)) {
    markProtected(video);
  } else if (!isInspectionDeferred(video)) {
    inspectVideo(video);
  } else if (EARLY_REPORT_EVENTS.includes(type)) {
    reportVideoEarly(video);
  }
  if (type === 'loadstart') {
    refreshEarlierFindings();
  }
});

/**
 * Media events do not bubble or leave a shadow tree, but they can be captured.
 * Idempotent.
 *
 * @param {EventTarget} target A window, a shadow root or an element.
 */
export function listenForMediaEvents(target) {
  MEDIA_EVENTS.forEach(type =>
    target.addEventListener(type, handleMediaEvent, true),
  );
}

// A detached element's events reach no window.
function listenIfVideo(element) {
  if (element.localName === 'video') {
    listenForMediaEvents(element);
  }
}

export function watchPlayers() {
  const listenToReceiver = ({receiver}) => listenIfVideo(receiver);
  observeSetter(HTMLMediaElement.prototype, 'src', listenToReceiver);
  observeMethod(HTMLMediaElement.prototype, 'load', listenToReceiver);
  observeMethod(HTMLMediaElement.prototype, 'play', listenToReceiver);
  observeMethod(Document.prototype, 'createElement', ({result}) =>
    listenIfVideo(result),
  );

  for (const name of ['MediaSource', 'ManagedMediaSource']) {
    observeMethod(window[name]?.prototype, 'addSourceBuffer', noteMediaSource);
  }
  // Many players ask which key systems exist; only a licence request is use.
  observeMethod(window.MediaKeySession?.prototype, 'generateRequest', () =>
    listVideos()
      .filter(video => video.mediaKeys)
      .forEach(markProtected),
  );
}
