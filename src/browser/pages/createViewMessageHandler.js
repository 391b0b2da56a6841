import {parseJson} from '../../utils/parseJson.js';
import {createRateLimiter} from '../createRateLimiter.js';
import {MAX_URL_LENGTH} from '../detection/protocol.js';
import {toAsciiUrl} from '../internationalHosts.js';

const BLOCKED_WINDOW_RATE_LIMIT = {burstCount: 1, countPerSec: 1 / 15};
// A title that keeps changing, such as a clock, would keep writing to storage.
const MAX_TITLE_CHANGE_COUNT = 3;

/**
 * Handles what the page script reports because a web view has no event for it:
 * `{type: 'windowBlocked', url}` and `{type: 'titleChanged', url, title}`. Any
 * frame can forge both.
 *
 * @param {object} listeners
 * @param {(tab: Tab, url: string) => void} listeners.onWindowBlocked
 * @param {(tab: Tab, title: string) => void} listeners.onTitleChanged
 * @returns {(tab: Tab, data: string) => void} For the messages of one web view.
 *
 * @typedef {import('../tabs/createTabs.js').Tab} Tab
 */
export function createViewMessageHandler({onWindowBlocked, onTitleChanged}) {
  const takeWindowToken = createRateLimiter(BLOCKED_WINDOW_RATE_LIMIT);
  let titleChanges = {url: null, count: 0};

  function handleBlockedWindow(tab, {url}) {
    const windowUrl = typeof url === 'string' && toAsciiUrl(url);
    if (windowUrl && takeWindowToken()) {
      onWindowBlocked(tab, windowUrl);
    }
  }

  function handleTitleChange(tab, {url, title}) {
    if (url !== tab.url || typeof title !== 'string' || title === tab.title) {
      return;
    }
    const count = titleChanges.url === url ? titleChanges.count + 1 : 1;
    titleChanges = {url, count};
    if (count <= MAX_TITLE_CHANGE_COUNT) {
      onTitleChanged(tab, title);
    }
  }

  return function handleMessage(tab, data) {
    const message = parseJson(data, MAX_URL_LENGTH);
    if (message?.type === 'windowBlocked') {
      handleBlockedWindow(tab, message);
    } else if (message?.type === 'titleChanged') {
      handleTitleChange(tab, message);
    }
  };
}
