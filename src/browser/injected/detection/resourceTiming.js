// Finds the requests that no hook or media event shows.
import {resolveUrl} from './frame.js';
import {isolateErrors} from './hooks.js';
import {reportUrlToProbe} from './network.js';
import {loadByVideo} from './playerLoads.js';

let entryObserver = null;

function reportEntry({name, responseStatus}) {
  const url = resolveUrl(name);
  if (url && !(responseStatus >= 400)) {
    reportUrlToProbe(url);
  }
}

/** @param {Performance | PerformanceObserverEntryList} timeline */
function reportUnseenPlayers(timeline) {
  if (loadByVideo.size === 0) {
    timeline
      .getEntriesByType('resource')
      .filter(({initiatorType}) => initiatorType === 'video')
      .forEach(reportEntry);
  }
}

/** Reports the requests that preceded a late injection. */
export function reportEarlierRequests() {
  performance.getEntriesByType('resource').forEach(reportEntry);
}

/** Reports past and future requests of players out of reach. Idempotent. */
export function watchUnseenPlayers() {
  if (!entryObserver) {
    reportUnseenPlayers(performance);
    entryObserver = new PerformanceObserver(isolateErrors(reportUnseenPlayers));
    entryObserver.observe({entryTypes: ['resource']});
  }
}
