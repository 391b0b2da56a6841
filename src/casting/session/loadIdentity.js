import {createId} from '../../utils/createId.js';

/**
 * @typedef {import('./sessionState.js').Load} Load
 * @typedef {import('../../receivers/receiverTypes.js').ReceiverMedia} ReceiverMedia
 */

/**
 * @param {import('../castItem.js').CastItem} item
 * @param {import('../delivery/deliveryTypes.js').PreparedLoad} prepared
 * @param {{isRetry?: boolean}} [options]
 * @returns {Load}
 */
export function createLoad(item, prepared, {isRetry = false} = {}) {
  const {durationSec} = prepared.loadOptions;
  return {
    id: createId(),
    mode: prepared.mode,
    url: prepared.url,
    positionOffsetSec: prepared.positionOffsetSec,
    durationSec: durationSec ? prepared.positionOffsetSec + durationSec : null,
    isLive: prepared.loadOptions.isLive ?? item.isLive,
    isRetry,
    qualities: prepared.qualities,
    audioRenditions: prepared.audioRenditions,
  };
}

/**
 * What the TV echoes in its statuses. `senderId` names this run of the app.
 *
 * @param {import('./sessionState.js').UpcomingEntry} entry
 * @param {string} senderId
 */
export const createCustomData = ({item, load}, senderId) => ({
  itemId: item.id,
  isPrivate: item.isPrivate,
  kind: item.kind,
  loadId: load.id,
  mode: load.mode,
  senderId,
});

/**
 * A DLNA TV echoes no `customData` after a reconnect, so its URL decides.
 *
 * @param {ReceiverMedia | null} media
 * @param {Load | null} load
 */
export function isMediaOfLoad(media, load) {
  if (!media || !load) {
    return false;
  }
  return media.customData
    ? media.customData.loadId === load.id
    : media.url === load.url;
}

/**
 * Locates `media` in the TV's own queue.
 *
 * @param {ReceiverMedia | null} media
 * @param {Pick<import('./sessionState.js').MachineState, 'upcoming' | 'sentUpcoming'>} queues
 * @returns {object | null} The payload of `playbackAdopted`; `passedItems` played before it.
 */
export function findAdvance(media, {upcoming, sentUpcoming}) {
  // An unacknowledged change may or may not have reached the TV.
  const candidates = [upcoming, sentUpcoming]
    .map(entries => ({
      entries,
      index: entries.findIndex(({load}) => isMediaOfLoad(media, load)),
    }))
    .filter(({index}) => index >= 0)
    .sort((first, second) => first.index - second.index);
  if (candidates.length === 0) {
    return null;
  }
  const [{entries, index}] = candidates;
  const reachedIds = entries.slice(0, index + 1).map(({load}) => load.id);
  const isAhead = ({load}) => !reachedIds.includes(load.id);
  return {
    ...entries[index],
    passedItems: entries.slice(0, index).map(({item}) => item),
    upcoming: upcoming.filter(isAhead),
    sentUpcoming: sentUpcoming.filter(isAhead),
  };
}
