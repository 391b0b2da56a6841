// What a URL or content type says about media. Shared with the detection script.

const FORMAT_BY_EXTENSION = new Map([
  ['m3u8', 'hls'],
  ['mpd', 'dash'],
  ['mp4', 'mp4'],
  ['m4v', 'mp4'],
  ['mov', 'mp4'],
  ['webm', 'webm'],
  ['mkv', 'other'],
  ['ogv', 'other'],
]);

const FORMAT_BY_TYPE_PATTERN = [
  [/mpegurl|^(hls|m3u8)$/i, 'hls'],
  [/dash\+xml|^(dash|mpd)$/i, 'dash'],
  [/^(video\/(mp4|x-m4v|quicktime)|mp4$)/i, 'mp4'],
  [/^(video\/webm|webm$)/i, 'webm'],
  [/^video\/(ogg|x-matroska)/i, 'other'],
];

const AUDIO_EXTENSION = /\.(mp3|m4a|aac|wav|flac|oga|opus)$/i;
const SEGMENT_EXTENSION = /\.(ts|m2ts|m4s|m4f|m4a|mp4a|cmf[avt]|fmp4|aac)$/i;
const SEGMENT_FILE_NAME =
  /(^|[-_.])(init(ialization)?([-_.]|\d)|(seg(ment)?|chunk|frag(ment)?|fileSequence)[-_]?(stream)?\d)/i;
const BYTE_RANGE = /[?&/](range[=/]\d+-\d+|bytestart=\d)/i;

const QUALITY_TOKEN =
  /(^|[-_./])(\d{3,4}x\d{3,4}|\d{3,4}p(\d\d)?|240|360|480|540|720|1080|1440|2160|4k|[hs]d|[hl]q|low|medium|high)(?=[-_./]|$)/gi;

// Signatures, expiry times and cache busters: they vary for one resource.
const VOLATILE_PARAMETER =
  /^(_|_hls_\w+|cb|cmcd|rnd|rand|nocache|ts|timestamp|(fastly_|access_|auth_)?token|__token__|auth|auth_key|wmsauthsign|exp|expires?|valid(from|to)|sig|signature|hmac|hdnts|hdntl|hdnea|policy|key-pair-id|x-(amz|goog)-[\w-]+)=/i;
// A directory such as `exp=1700000000~acl=...~hmac=...`.
const SIGNATURE_DIRECTORY = /(^|[~,&=])(exp|expires|validto)=\d/i;
// Tracking and playback position: they vary for one page.
const PAGE_STATE_PARAMETER =
  /^(utm_\w+|fbclid|gclid|ref|si|t|time|autoplay|muted)=/i;

function removeParameters(search, pattern) {
  const parameters = search
    .slice(1)
    .split('&')
    .filter(parameter => parameter && !pattern.test(parameter));
  return parameters.length > 0 ? `?${parameters.join('&')}` : '';
}

function removeSignatureDirectories(pathname) {
  const segments = pathname.split('/');
  const fileName = segments.pop();
  const directories = segments.filter(name => !SIGNATURE_DIRECTORY.test(name));
  return [...directories, fileName].join('/');
}

/**
 * @param {URL} url
 * @returns {string} The last path segment, still percent-encoded.
 */
export function getFileName({pathname}) {
  return pathname.slice(pathname.lastIndexOf('/') + 1);
}

/**
 * @param {URL} url
 * @returns {import('./detectionTypes.js').MediaFormat | undefined}
 */
export function getFormatFromUrl({pathname, search}) {
  if (/format=m3u8/i.test(pathname + search)) {
    return 'hls';
  }
  const fileName = getFileName({pathname: pathname.replace(/\/$/, '')});
  const [, extension] = /.\.(\w+)$/.exec(fileName.split(';')[0]) ?? [];
  return FORMAT_BY_EXTENSION.get(extension?.toLowerCase());
}

/**
 * @param {string | null | undefined} type A content type, or a player's name for a format.
 * @returns {import('./detectionTypes.js').MediaFormat | undefined}
 */
export function getFormatFromType(type) {
  return FORMAT_BY_TYPE_PATTERN.find(([pattern]) =>
    pattern.test(type ?? ''),
  )?.[1];
}

/**
 * @param {string | undefined} format
 * @returns {boolean}
 */
export function isManifestFormat(format) {
  return format === 'hls' || format === 'dash';
}

/**
 * @param {URL} url
 * @returns {boolean} Whether `url` is named like one part of a segmented stream.
 */
export function isSegmentUrl(url) {
  return (
    !isManifestFormat(getFormatFromUrl(url)) &&
    (SEGMENT_EXTENSION.test(url.pathname) ||
      SEGMENT_FILE_NAME.test(getFileName(url)) ||
      BYTE_RANGE.test(url.pathname + url.search))
  );
}

/**
 * @param {URL} url
 * @returns {boolean}
 */
export function isAudioUrl({pathname}) {
  return AUDIO_EXTENSION.test(pathname);
}

/**
 * @param {URL} url
 * @returns {string} Equal for URLs that name the same media resource.
 */
export function getUrlKey({host, pathname, search}) {
  // Without a media file name, any parameter may be what selects the resource.
  const hasFileName = getFormatFromUrl({pathname, search: ''}) !== undefined;
  const query = hasFileName
    ? removeParameters(search, VOLATILE_PARAMETER)
    : search;
  const path = hasFileName ? removeSignatureDirectories(pathname) : pathname;
  return host + path + query;
}

/**
 * @param {string} key From `getUrlKey`.
 * @returns {string} Its host and directory, with the trailing slash.
 */
export function getKeyDirectory(key) {
  const [path] = key.split('?');
  return path.slice(0, path.lastIndexOf('/') + 1);
}

/**
 * @param {string} key From `getUrlKey`.
 * @returns {string} Equal for `talk-720p.mp4` and `talk-1080p.webm`.
 */
export function getRenditionStem(key) {
  const [path, query = ''] = key.split('?');
  return `${path.replace(/\.\w+$/, '').replace(QUALITY_TOKEN, '')}?${query}`;
}

/**
 * @param {URL | Location} url
 * @returns {string} Equal for URLs that show the same page. A fragment counts only as a route (`#/`, `#!`).
 */
export function getPageKey({host, pathname, search, hash}) {
  const route = /^#[/!]/.test(hash) ? hash : '';
  return (
    host + pathname + removeParameters(search, PAGE_STATE_PARAMETER) + route
  );
}
