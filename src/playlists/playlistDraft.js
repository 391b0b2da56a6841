import {getDisplayHost, parseHttpUrl} from '../utils/urls.js';

const ANY_SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const INVALID_ADDRESS = 'Enter a web address that starts with http or https.';

/** @param {import('./import/readPlaylistSource.js').PlaylistSource} source */
export function getDefaultName({url, file}) {
  const name = file ? file.name.replace(/\.\w{1,4}$/, '') : getDisplayHost(url);
  return name || 'Playlist';
}

/** Providers hand out addresses without a scheme, and most serve plain HTTP. */
function parseTypedUrl(text) {
  const hasScheme = ANY_SCHEME.test(text);
  const url = parseHttpUrl(hasScheme ? text : `http://${text}`);
  return url && (hasScheme || url.hostname.includes('.')) ? url.href : null;
}

/**
 * Checks the fields of the add and edit form.
 *
 * @param {object} fields
 * @param {string} fields.name
 * @param {string | null} fields.url Null when the playlist comes from a file.
 * @param {import('../platform/platformTypes.js').PickedFile | null} fields.file
 * @param {string} fields.epgUrl
 * @param {import('./playlistTypes.js').Playlist} [playlist] The one being edited.
 * @returns {{draft: import('./playlistTypes.js').PlaylistDraft} | {errors: {url?: string, epgUrl?: string}}}
 */
export function parsePlaylistForm(fields, playlist) {
  const urlText = fields.url?.trim();
  const epgUrlText = fields.epgUrl.trim();
  const url = urlText ? parseTypedUrl(urlText) : null;
  const epgUrl = epgUrlText ? parseTypedUrl(epgUrlText) : null;

  const errors = {};
  if (fields.url !== null && !url) {
    errors.url = urlText ? INVALID_ADDRESS : "Enter the playlist's address.";
  }
  if (epgUrlText && !epgUrl) {
    errors.epgUrl = INVALID_ADDRESS;
  }
  if (Object.keys(errors).length > 0) {
    return {errors};
  }
  const urlSource = url && url !== playlist?.sourceUri ? {url} : null;
  const source = fields.file ? {file: fields.file} : urlSource;
  return {draft: {name: fields.name.trim(), epgUrl, source}};
}
