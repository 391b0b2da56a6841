import {joinDetails} from '../utils/formatText.js';
import {getDisplayHost} from '../utils/urls.js';

/**
 * Says where an item comes from, in the viewer's words.
 *
 * @param {import('./castItem.js').CastItem} item
 * @returns {string}
 */
export function describeItemSource(item) {
  if (item.source === 'local') {
    return joinDetails(item.artist, item.album) || 'On this phone';
  }
  if (item.source === 'playlist') {
    return 'Playlist channel';
  }
  return joinDetails(
    item.isPrivate && 'Private',
    getDisplayHost(item.pageUrl ?? item.uri),
  );
}
