// Android reports a failed load as finished before it reports the error, and a
// script redirect finishes like any page. Both are followed by another event
// within this delay.
const SETTLE_DELAY_MS = 300;

/**
 * Records a tab's page in history once its navigation has settled.
 *
 * @param {{history: ReturnType<typeof import('./createHistory.js').createHistory>}} dependencies
 */
export function createVisitRecorder({history}) {
  const timerByTabId = new Map();

  function cancelVisit(tabId) {
    clearTimeout(timerByTabId.get(tabId));
    timerByTabId.delete(tabId);
  }

  return {
    cancelVisit,
    /** @param {import('../tabs/createTabs.js').Tab} tab */
    scheduleVisit({id, url, title, isPrivate}) {
      cancelVisit(id);
      if (isPrivate) {
        return;
      }
      const timer = setTimeout(() => {
        timerByTabId.delete(id);
        history.recordVisit({url, title});
      }, SETTLE_DELAY_MS);
      timerByTabId.set(id, timer);
    },
    cancelAllVisits: () => [...timerByTabId.keys()].forEach(cancelVisit),
  };
}
