import {forEachSliced} from '../utils/forEachSliced.js';
import {getCategoryNames} from './groups.js';
import {findLockedGroups, getLockedIds} from './parentalLock/lockRules.js';
import {removeAccents} from '../utils/removeAccents.js';

const PLAYABLE_URL = /^https?:/i;

/** @returns {string} `text` in lowercase and without accents. */
export function foldText(text) {
  return removeAccents(text.toLowerCase());
}

/** No TV can open `rtmp:`, `rtsp:`, `udp:` and the like. */
export const isChannelPlayable = ({url}) => PLAYABLE_URL.test(url);

function appendValue(valuesByKey, key, value) {
  if (valuesByKey.has(key)) {
    valuesByKey.get(key).push(value);
  } else {
    valuesByKey.set(key, [value]);
  }
}

/**
 * @param {import('./playlistTypes.js').Channel[]} channels
 * @returns {Promise<import('./playlistTypes.js').ChannelIndex>}
 */
export async function buildChannelIndex(channels) {
  const searchTexts = [];
  const channelById = new Map();
  const channelsByCategory = new Map();
  const groupsByCategory = new Map();
  const categoriesByGroup = new Map();

  await forEachSliced(channels, channel => {
    const {group} = channel;
    if (!categoriesByGroup.has(group)) {
      const names = getCategoryNames(group);
      categoriesByGroup.set(group, names);
      names.forEach(name => appendValue(groupsByCategory, name, group));
    }
    categoriesByGroup
      .get(group)
      .forEach(name => appendValue(channelsByCategory, name, channel));
    searchTexts.push(foldText(channel.name));
    channelById.set(channel.id, channel);
  });
  return {
    channels,
    searchTexts,
    channelById,
    channelsByCategory,
    groupsByCategory,
  };
}

function searchChannels({channels, searchTexts}, words) {
  // The longest word rejects the most names, so it is tested first.
  const [firstWord, ...otherWords] = words.sort((a, b) => b.length - a.length);
  const matches = [];
  for (let index = 0; index < channels.length; index += 1) {
    const text = searchTexts[index];
    let isMatch = text.includes(firstWord);
    for (let at = 0; isMatch && at < otherWords.length; at += 1) {
      isMatch = text.includes(otherWords[at]);
    }
    if (isMatch) {
      matches.push(channels[index]);
    }
  }
  return matches;
}

/**
 * Lists the channels that match `filter` and may be shown. A locked playlist or
 * category shows none. Any other locked channel stays in the list, so that it
 * can be unlocked there, but a search does not find it.
 *
 * @param {import('./playlistTypes.js').ChannelIndex} index
 * @param {import('./playlistTypes.js').ChannelFilter} filter
 * @param {{favoriteIds: string[], locks: import('./parentalLock/lockRules.js').PlaylistLocks, omitsLocked?: boolean}} context
 * @returns {import('./playlistTypes.js').Channel[]}
 */
export function selectChannels(
  index,
  {category = null, isFavoritesOnly = false, query = ''},
  {favoriteIds, locks, omitsLocked = false},
) {
  if (locks.isLocked) {
    return [];
  }
  const words = foldText(query).split(/\s+/).filter(Boolean);
  const isSearch = words.length > 0;
  let channels = isSearch ? searchChannels(index, words) : index.channels;

  if (category !== null) {
    const groups = new Set(index.groupsByCategory.get(category));
    channels = channels.filter(({group}) => groups.has(group));
  }
  if (isFavoritesOnly) {
    const ids = new Set(favoriteIds);
    channels = channels.filter(({id}) => ids.has(id));
  }
  const lockedGroups = findLockedGroups(locks, index);
  const omittedIds = isSearch || omitsLocked ? getLockedIds(locks) : new Set();
  return lockedGroups.size + omittedIds.size === 0
    ? channels
    : channels.filter(
        ({id, group}) => !lockedGroups.has(group) && !omittedIds.has(id),
      );
}
