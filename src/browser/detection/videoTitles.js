import {getDisplayHost} from '../../utils/urls.js';
import {getFileName} from './mediaUrls.js';
import {readText} from './parseMessage.js';

const GENERIC_WORD =
  /^(video|player|media|html5|embed(ded)?|play|watch|download|click|here|now|the|this|link|file|source|stream|index|master|main|playlist|manifest|chunklist|untitled|mp4|webm|hls|m3u8|[hs]d|\d{3,4}p?|[\d.]+[kmg]b)$/i;
const GENERATED_NAME = /^[\d\W_]*$|[\da-f]{8}|^(?=.*\d)[^\s_-]{12,}$/i;
const SERVER_SCRIPT = /\.(php|aspx?|ashx|cgi|jsp)$/i;
const SITE_SUFFIX = /^(.+) [-|–—·•] (.+)$/;

const isDescriptive = text =>
  Boolean(text) &&
  text.split(/[\s_()[\]:,-]+/).some(word => word && !GENERIC_WORD.test(word));

const toComparable = text => text.toLowerCase().replace(/[\s.-]/g, '');

function removeSiteName(title, siteName, pageUrl) {
  const [, name, suffix] = SITE_SUFFIX.exec(title) ?? [];
  const host = getDisplayHost(pageUrl);
  const siteNames = [siteName ?? '', host, ...host.split('.')];
  return suffix && siteNames.map(toComparable).includes(toComparable(suffix))
    ? name
    : title;
}

function getPageTitle(tab) {
  const {info} = tab.visiblePage;
  const title = info?.title ?? readText(tab.title);
  // A WebView titles an untitled page with its URL or file name.
  const isAddress = title && /[./]/.test(title) && tab.url.includes(title);
  return title && !isAddress
    ? removeSiteName(title, info?.siteName, tab.url)
    : undefined;
}

/**
 * @param {URL} url
 * @returns {string | undefined} The file name as words, unless it is generic or generated.
 */
export function getTitleFromUrl(url) {
  // Unlike decodeURIComponent, this does not throw on a malformed escape.
  const fileName = new URLSearchParams(`name=${getFileName(url)}`).get('name');
  const stem = fileName.replace(/\.\w+$/, '');
  const name = readText(stem.replace(/[-_.]+/g, ' '));
  const isVideoName =
    !SERVER_SCRIPT.test(fileName) && !GENERATED_NAME.test(stem);
  return isVideoName && isDescriptive(name)
    ? name[0].toUpperCase() + name.slice(1)
    : undefined;
}

/**
 * Names each video. The page's title goes to the main video; where a page has
 * several, a heading or file name tells them apart.
 *
 * @param {import('./tabPages.js').Tab} tab
 * @param {{fileTitle?: string, title?: string, nearbyTitle?: string}[]} videos Main first.
 * @returns {string[]} Distinct titles.
 */
export function createVideoTitles(tab, videos) {
  const pageTitle = getPageTitle(tab);
  const siteTitle = pageTitle || getDisplayHost(tab.url) || 'Video';
  const countByTitle = new Map();

  return videos.map(({fileTitle, title, nearbyTitle}, index) => {
    const videoTitle =
      [title, videos.length > 1 && nearbyTitle].find(isDescriptive) ??
      (index === 0 ? pageTitle : undefined) ??
      fileTitle ??
      siteTitle;
    const count = (countByTitle.get(videoTitle) ?? 0) + 1;
    countByTitle.set(videoTitle, count);
    return count > 1 ? `${videoTitle} (${count})` : videoTitle;
  });
}
