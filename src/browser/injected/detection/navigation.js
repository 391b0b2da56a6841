// Follows the navigations that keep the main frame's document.
import {getPageKey} from '../../detection/mediaUrls.js';
import {hasStrongEvidence} from '../../detection/protocol.js';
import {inspectDeferredVideos} from './earlyReports.js';
import {sendCommandToFrames} from './frameTree.js';
import {isolateErrors, observeMethod} from './hooks.js';
import {announcePage, postPageInfo} from './pageInfo.js';
import {forgetFetchedSubtitles} from './players.js';
import {restartReports} from './reporter.js';

// The longest time from a tap to the URL change that it causes.
const ROUTE_LOAD_MS = 3000;

let pageUrl = '';
let lastClickAtMs = -Infinity;

function startPage({isNewRoute}, belongsToNewRoute) {
  pageUrl = location.href;
  announcePage({isNewRoute});
  postPageInfo();
  // Only an inspected video is tracked across routes.
  inspectDeferredVideos();
  restartReports(belongsToNewRoute);
  sendCommandToFrames('pageChanged');
}

function checkLocation({isReplaced}) {
  if (getPageKey(location) === getPageKey(new URL(pageUrl))) {
    return;
  }
  // A router may load a route's data before it changes the URL, and a page may
  // replace its URL with the canonical one as it loads.
  const nowMs = performance.now();
  const isCanonicalUrl =
    isReplaced && lastClickAtMs === -Infinity && nowMs < ROUTE_LOAD_MS;
  const routeStartMs = isCanonicalUrl ? 0 : lastClickAtMs;
  if (!isCanonicalUrl) {
    forgetFetchedSubtitles();
  }
  startPage(
    {isNewRoute: !isCanonicalUrl},
    ({report, foundAtMs}) =>
      !hasStrongEvidence(report) &&
      foundAtMs >= routeStartMs &&
      nowMs - routeStartMs < ROUTE_LOAD_MS,
  );
}

const handleTraversal = isolateErrors(() => {
  lastClickAtMs = performance.now();
  checkLocation({isReplaced: false});
});

export function watchNavigation() {
  pageUrl = location.href;
  announcePage({isNewRoute: false});

  observeMethod(History.prototype, 'pushState', () =>
    checkLocation({isReplaced: false}),
  );
  observeMethod(History.prototype, 'replaceState', () =>
    checkLocation({isReplaced: true}),
  );
  addEventListener('popstate', handleTraversal, true);
  addEventListener(
    'click',
    () => {
      lastClickAtMs = performance.now();
    },
    true,
  );
  addEventListener('pageshow', ({persisted}) => {
    // A page from the back-forward cache runs no script again.
    if (persisted) {
      startPage({isNewRoute: false}, finding => !finding.isFromEarlierRoute);
    }
  });
}
