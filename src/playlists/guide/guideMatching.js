import {forEachSliced} from '../../utils/forEachSliced.js';
import {foldText} from '../channelIndex.js';

// "UK: Coast One HD (1080p) [Geo-blocked]" is the guide's "Coast One".
const DECORATION =
  /^[a-z]{2,3} ?[:|]|\([^()]*\)|\[[^[\]]*\]|\b(?:[fu]?hd|sd|4k|hevc)\b/g;
const SEPARATOR = /[\s.,:;|_'"!&/-]+/g;

/**
 * @typedef {object} MatchableChannel
 * @property {string | null} id
 * @property {string[]} names
 */

/**
 * Keys under which two channels are the same, best first: the id, the id
 * without its case and feed suffix (`@HD`), a name, and an undecorated name.
 *
 * @param {MatchableChannel} channel
 * @returns {string[]}
 */
function getMatchKeys({id, names}) {
  const idKeys = id
    ? [`id:${id}`, `base:${id.toLowerCase().split('@')[0]}`]
    : [];
  const foldedNames = names.map(foldText);
  const bareNames = foldedNames
    .map(name => name.replace(DECORATION, '').replace(SEPARATOR, ''))
    .filter(Boolean);
  return [
    ...idKeys,
    ...foldedNames.map(name => `name:${name}`),
    ...bareNames.map(name => `bare:${name}`),
  ];
}

const getPlaylistChannelKeys = ({tvgId, tvgName, name}) =>
  getMatchKeys({
    id: tvgId,
    names: tvgName && tvgName !== name ? [tvgName, name] : [name],
  });

/**
 * @param {import('../playlistTypes.js').Channel[]} channels
 * @returns {Promise<(guideChannel: MatchableChannel) => boolean>} Whether one of `channels` could match it.
 */
export async function createGuideFilter(channels) {
  const keys = new Set();
  await forEachSliced(channels, channel =>
    getPlaylistChannelKeys(channel).forEach(key => keys.add(key)),
  );
  return guideChannel => getMatchKeys(guideChannel).some(key => keys.has(key));
}

/**
 * Matches by `tvg-id`, then by name.
 *
 * @param {import('../playlistTypes.js').Channel[]} channels
 * @param {MatchableChannel[]} guideChannels
 * @returns {Promise<Map<string, string>>} Guide ids by channel id.
 */
export async function matchChannels(channels, guideChannels) {
  const guideIdByKey = new Map();
  await forEachSliced(guideChannels, guideChannel => {
    for (const key of getMatchKeys(guideChannel)) {
      if (!guideIdByKey.has(key)) {
        guideIdByKey.set(key, guideChannel.id);
      }
    }
  });

  const guideIdByChannelId = new Map();
  await forEachSliced(channels, channel => {
    const key = getPlaylistChannelKeys(channel).find(each =>
      guideIdByKey.has(each),
    );
    if (key) {
      guideIdByChannelId.set(channel.id, guideIdByKey.get(key));
    }
  });
  return guideIdByChannelId;
}
