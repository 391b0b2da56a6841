import {forEachSliced} from '../../utils/forEachSliced.js';
import {createTimeSlicer} from '../../utils/timing.js';

const removeQuery = url => url.split('?', 1)[0];

function getFileName(url) {
  const path = removeQuery(url);
  return path.slice(path.lastIndexOf('/') + 1);
}

// Strictest first. Providers put tokens in the query or in the directories,
// and rename channels. An empty key matches nothing.
const MATCH_KEYS = [
  ({name, group, url}) => `${name}\n${group}\n${url}`,
  ({name, group, url}) => `${name}\n${group}\n${removeQuery(url)}`,
  ({name, group, url}) => `${name}\n${group}\n${getFileName(url)}`,
  ({name, group, tvgId}) => `${name}\n${group}\n${tvgId}`,
  ({name, url}) => `${name}\n${getFileName(url)}`,
  ({name}) => name,
  ({url}) => url,
  ({tvgId, url}) => tvgId && `${tvgId}\n${getFileName(url)}`,
  ({tvgId}) => tvgId,
  ({url}) => removeQuery(url),
];

/** Gives each channel the id of the first unclaimed previous one with its key. */
async function claimIds(channels, previousChannels, getKey, context) {
  const {claimedIds, yieldIfDue} = context;
  const idsByKey = new Map();
  await forEachSliced(
    [...previousChannels].reverse(),
    previous => {
      const key = claimedIds.has(previous.id) ? null : getKey(previous);
      if (idsByKey.has(key)) {
        idsByKey.get(key).push(previous.id);
      } else if (key) {
        idsByKey.set(key, [previous.id]);
      }
    },
    yieldIfDue,
  );
  await forEachSliced(
    idsByKey.size === 0 ? [] : channels,
    channel => {
      const id = channel.id ? null : idsByKey.get(getKey(channel))?.pop();
      if (id) {
        channel.id = id;
        claimedIds.add(id);
      }
    },
    yieldIfDue,
  );
}

/**
 * Sets `id` on each of `channels`. Favourites and locks refer to ids, so a
 * channel keeps the id that it had in `previousChannels`. A new id is built
 * from the name, so a channel that returns after an absence regains its own.
 *
 * @param {import('../../formats/m3uReader.js').M3uChannel[]} channels
 * @param {import('../playlistTypes.js').Channel[]} previousChannels
 */
export async function assignChannelIds(channels, previousChannels) {
  const context = {claimedIds: new Set(), yieldIfDue: createTimeSlicer()};
  const {claimedIds, yieldIfDue} = context;
  const matchableCount = Math.min(channels.length, previousChannels.length);
  for (const getKey of MATCH_KEYS) {
    if (claimedIds.size < matchableCount) {
      await claimIds(channels, previousChannels, getKey, context);
    }
  }

  const lastNumberByName = new Map();
  await forEachSliced(
    channels,
    channel => {
      while (!channel.id) {
        const number = (lastNumberByName.get(channel.name) ?? 0) + 1;
        lastNumberByName.set(channel.name, number);
        const id = `${channel.name}#${number}`;
        channel.id = claimedIds.has(id) ? undefined : id;
      }
    },
    yieldIfDue,
  );
}
