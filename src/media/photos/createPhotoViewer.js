import {createStore} from 'zustand/vanilla';
import {clamp} from '../../utils/clamp.js';
import {appendNewItems} from '../library/createPagedList.js';
import {createPhotoCaster} from './createPhotoCaster.js';
import {FULL_REGION, WHOLE_PHOTO} from './photoGeometry.js';

export const MIN_SLIDESHOW_SEC = 3;
export const MAX_SLIDESHOW_SEC = 30;

const LOAD_AHEAD_PHOTO_COUNT = 10;
const ACTIVE_STATES = ['loading', 'playing', 'paused', 'buffering'];

/**
 * True when the TV can follow the viewer without interrupting a video or music.
 *
 * @param {import('../../casting/castingTypes.js').SessionState} sessionState
 */
function canTvFollow({receiver, item, pendingItem, state}) {
  const isBusy =
    (item !== null && item.kind !== 'photo' && ACTIVE_STATES.includes(state)) ||
    (pendingItem !== null && pendingItem.kind !== 'photo');
  return receiver !== null && !receiver.isAudioOnly && !isBusy;
}

/**
 * The photo viewer's state and slideshow. A connected TV follows every change.
 *
 * @param {object} dependencies
 * @param {import('../../platform/platformTypes.js').Platform} dependencies.platform
 * @param {import('../../casting/castingTypes.js').CastSession} dependencies.session
 * @param {import('../../settings/createSettings.js').Settings} dependencies.settings
 * @param {import('../../utils/createNotices.js').Notices} dependencies.notices
 */
export function createPhotoViewer({platform, session, settings, notices}) {
  const caster = createPhotoCaster({platform, session, notices});
  const store = createStore(() => ({
    /** @type {import('../mediaTypes.js').MediaAsset[]} */
    photos: [],
    index: 0,
    ...WHOLE_PHOTO,
    isOpen: false,
    isSlideshowRunning: false,
    /** True while the latest change is being rendered and sent to the TV. */
    isSending: false,
  }));
  let sourceList = null;
  let slideshowTimer = null;
  let updateId = 0;
  let isCastRequested = false;

  const shouldCast = () =>
    isCastRequested || canTvFollow(session.store.getState());

  function getNextIndex() {
    const {photos, index} = store.getState();
    return (index + 1) % photos.length;
  }

  function castCurrentSlide() {
    const {photos, index, quarterTurns, region} = store.getState();
    return caster.castSlide(
      {photo: photos[index], quarterTurns, region},
      {nextSlide: {photo: photos[getNextIndex()], ...WHOLE_PHOTO}, shouldCast},
    );
  }

  function restartSlideshowTimer() {
    clearTimeout(slideshowTimer);
    if (store.getState().isSlideshowRunning) {
      slideshowTimer = setTimeout(
        () => showPhoto(getNextIndex()),
        settings.store.getState().slideshowSec * 1000,
      );
    }
  }

  /** A slide's interval starts once the TV shows it. */
  async function updateViewer(changes) {
    updateId += 1;
    const ownUpdateId = updateId;
    clearTimeout(slideshowTimer);
    store.setState(changes);
    if (store.getState().isOpen && shouldCast()) {
      store.setState({isSending: true});
      await castCurrentSlide();
    }
    if (ownUpdateId === updateId) {
      isCastRequested = false;
      store.setState({isSending: false});
      restartSlideshowTimer();
    }
  }

  async function loadPhotosAhead() {
    const list = sourceList;
    const {photos, index} = store.getState();
    if (list && photos.length - index <= LOAD_AHEAD_PHOTO_COUNT) {
      await list.loadNextPage();
      if (list === sourceList) {
        store.setState(state => ({
          photos: appendNewItems(state.photos, list.store.getState().items),
        }));
      }
    }
  }

  async function showPhoto(index, changes) {
    const {photos} = changes ?? store.getState();
    if (index >= 0 && index < photos.length) {
      await Promise.all([
        updateViewer({...changes, index, ...WHOLE_PHOTO}),
        loadPhotosAhead(),
      ]);
    }
  }

  function setSlideshowRunning(isSlideshowRunning) {
    store.setState({isSlideshowRunning});
    restartSlideshowTimer();
  }

  function closeViewer() {
    isCastRequested = false;
    store.setState({isOpen: false});
    setSlideshowRunning(false);
    caster.cancelSlides();
  }

  const unsubscribe = session.store.subscribe((state, previousState) => {
    if (state.receiver && state.receiver.id !== previousState.receiver?.id) {
      updateViewer({});
    }
  });

  return {
    store,

    /**
     * @param {import('../mediaTypes.js').MediaAsset[]} photos
     * @param {number} index
     * @param {ReturnType<typeof import('../library/createPagedList.js').createPagedList>} [list] Supplies further photos.
     */
    openPhotos(photos, index, list = null) {
      sourceList = list;
      return showPhoto(index, {
        photos,
        isOpen: true,
        isSlideshowRunning: false,
      });
    },
    /** The TV keeps showing the last photo. */
    closeViewer,

    /** Ignores an index outside `photos`. */
    showPhoto: index => showPhoto(index),
    rotatePhoto: () =>
      updateViewer({
        quarterTurns: (store.getState().quarterTurns + 1) % 4,
        region: FULL_REGION,
      }),
    /** @param {import('../mediaTypes.js').Rect} region */
    async setRegion(region) {
      if (region !== store.getState().region) {
        await updateViewer({region});
      }
    },
    /** Interrupts what the TV plays, or asks for a TV. */
    castPhoto() {
      isCastRequested = true;
      return updateViewer({});
    },

    setSlideshowRunning,
    setSlideshowInterval(intervalSec) {
      settings.updateSettings({
        slideshowSec: clamp(
          Math.round(intervalSec),
          MIN_SLIDESHOW_SEC,
          MAX_SLIDESHOW_SEC,
        ),
      });
      restartSlideshowTimer();
    },

    deleteLeftoverFiles: caster.deleteLeftoverFiles,
    dispose() {
      unsubscribe();
      closeViewer();
      caster.dispose();
    },
  };
}
