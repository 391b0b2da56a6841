import {isSuspectedAd} from './ads.js';
import {setProbeResult} from './pageMedia.js';
import {getSourceRank, hasStrongEvidence} from './protocol.js';

export const MAX_CONCURRENT_PROBES = 4;

const LOCAL_HOST =
  /^(localhost|.+\.(localhost|local|lan)|(0|10|127)(\.\d+){3}|(169\.254|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}|\[(::|f[cde]).*\])\.?$/;

function isProbeAllowed(tab, candidate) {
  const {parsedUrl, report} = candidate;
  // Before its first navigation event, the tab's cookie profile is unknown.
  if (!parsedUrl || !tab.url) {
    return false;
  }
  // Only the probe of a playlist finds the duration that clears a suspected ad.
  if (isSuspectedAd(candidate) && report.format !== 'hls') {
    return false;
  }
  // A public page must not make the phone send requests to the home network.
  return !LOCAL_HOST.test(parsedUrl.hostname) || LOCAL_HOST.test(tab.hostname);
}

function findNextProbe(tabs) {
  let next = null;
  for (const tab of tabs.values()) {
    for (const candidate of tab.visiblePage.candidates.values()) {
      const isBetter =
        !candidate.isProbeStarted &&
        (!next ||
          getSourceRank(candidate.report) <
            getSourceRank(next.candidate.report));
      if (isBetter && isProbeAllowed(tab, candidate)) {
        next = {tab, candidate};
      }
    }
  }
  return next;
}

/**
 * Probes the candidates of each tab's visible page, strongest evidence first.
 *
 * @param {object} dependencies
 * @param {import('../../casting/delivery/deliveryTypes.js').StreamProbe} dependencies.streamProbe
 * @param {Map<string, import('./tabPages.js').Tab>} dependencies.tabs
 * @param {(tab: import('./tabPages.js').Tab) => void} dependencies.onProbed
 * @returns {{startProbes: () => void}}
 */
export function createProbeQueue({streamProbe, tabs, onProbed}) {
  let activeCount = 0;

  async function runProbe({tab, candidate}) {
    candidate.isProbeStarted = true;
    activeCount += 1;
    const {headers} = candidate;
    const probe = await streamProbe.probeStream({
      uri: candidate.report.url,
      headers,
      isPrivate: tab.isPrivate,
    });
    activeCount -= 1;
    if (probe.errorCode && headers !== candidate.headers) {
      candidate.isProbeStarted = false;
    } else {
      setProbeResult(candidate, probe);
      onProbed(tab);
    }
    startProbes();
  }

  function startProbes() {
    while (activeCount < MAX_CONCURRENT_PROBES) {
      const next = findNextProbe(tabs);
      // Slow links must not delay the probe of a video that starts playing.
      const isLastSlot = activeCount === MAX_CONCURRENT_PROBES - 1;
      if (!next || (isLastSlot && !hasStrongEvidence(next.candidate.report))) {
        return;
      }
      runProbe(next);
    }
  }

  return {startProbes};
}
