import {getFormatFromUrl} from '../../browser/detection/mediaUrls.js';
import {getTitleFromUrl} from '../../browser/detection/videoTitles.js';
import {getDisplayHost, parseHttpUrl} from '../../utils/urls.js';

function getVideoFileTitle(url) {
  const parsedUrl = parseHttpUrl(url);
  return parsedUrl && getFormatFromUrl(parsedUrl) && getTitleFromUrl(parsedUrl);
}

/**
 * @param {{url: string, title: string}} page
 * @returns {string} The title, else a video file's name, else the host.
 */
export function getPageTitle({url, title}) {
  return title || getVideoFileTitle(url) || getDisplayHost(url) || 'New tab';
}

/**
 * @param {number} timeMs
 * @param {number} nowMs
 * @returns {string} Such as `Today`, `Yesterday` or `Friday 8 January`.
 */
export function formatDay(timeMs, nowMs) {
  const date = new Date(timeMs);
  const today = new Date(nowMs);
  const yesterday = new Date(nowMs);
  yesterday.setDate(today.getDate() - 1);
  if (date.toDateString() === today.toDateString()) {
    return 'Today';
  }
  if (date.toDateString() === yesterday.toDateString()) {
    return 'Yesterday';
  }
  return date.toLocaleDateString(undefined, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    year: date.getFullYear() === today.getFullYear() ? undefined : 'numeric',
  });
}
