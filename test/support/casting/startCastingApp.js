import {createStore} from 'zustand/vanilla';
import {createCastingServices} from '../../../src/casting/createCastingServices.js';
import {createSettings} from '../../../src/settings/createSettings.js';
import {createStorage} from '../../../src/storage/createStorage.js';
import {createNotices} from '../../../src/utils/createNotices.js';

/** An `ItemLock` that locks items by title. */
export function createFakeItemLock() {
  const store = createStore(() => ({lockedTitles: [], isUnlocked: false}));
  const itemLock = {
    store,
    /** Whether the viewer enters the right PIN when asked. */
    isPinKnown: false,
    promptCount: 0,
    lockTitles: lockedTitles =>
      store.setState({lockedTitles, isUnlocked: false}),
    isItemLocked({title}) {
      const {lockedTitles, isUnlocked} = store.getState();
      return !isUnlocked && lockedTitles.includes(title);
    },
    async requestUnlock() {
      itemLock.promptCount += 1;
      store.setState({isUnlocked: itemLock.isPinKnown});
      return itemLock.isPinKnown;
    },
  };
  return itemLock;
}

/**
 * One run of the casting services on `platform`, with real storage and settings.
 *
 * @param {object} options
 * @param {object} options.platform
 * @param {import('../../../src/casting/delivery/deliveryTypes.js').Delivery} options.delivery
 * @param {Function} [options.findAdjacentChannel]
 */
export async function startCastingApp({
  platform,
  delivery,
  itemLock = createFakeItemLock(),
  findAdjacentChannel = async () => null,
}) {
  const notices = createNotices();
  const shownNotices = [];
  const openedPages = [];
  notices.subscribe(notice => shownNotices.push(notice));
  const storage = createStorage({
    keyValueStore: platform.keyValueStore,
    notices,
  });
  const settings = createSettings({storage});
  const casting = createCastingServices({
    platform,
    storage,
    notices,
    settings,
    delivery,
    itemLock,
    findAdjacentChannel,
    openPage: url => openedPages.push(url),
  });
  await settings.restore();
  await casting.restore();

  return {
    ...casting,
    casting,
    platform,
    delivery,
    storage,
    settings,
    itemLock,
    shownNotices,
    openedPages,
    getSession: casting.session.store.getState,
    getPositionSec: () => casting.session.positionStore.getState().positionSec,
    getPoints: () => casting.resumePoints.store.getState().points,
    getTracks: casting.tracks.store.getState,
    getQueueTitles: () =>
      casting.queue.store.getState().items.map(({title}) => title),
    getStoredText: () => JSON.stringify([...platform.keyValueStore.rows]),
  };
}
