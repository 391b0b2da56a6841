import {createCastItem} from '../../casting/castItem.js';
import {getAssetTitle} from '../mediaItems.js';
import {createPhotoRenders, getSlideKey} from './createPhotoRenders.js';

/** @typedef {import('./createPhotoRenders.js').Slide} Slide */

function createPhotoItem(photo, renderedUri) {
  return createCastItem({
    source: 'local',
    kind: 'photo',
    uri: renderedUri,
    title: getAssetTitle(photo),
    // The original may hold a location, so it is never published, even as art.
    artUrl: renderedUri,
    mimeType: 'image/jpeg',
    assetId: photo.id,
  });
}

/**
 * Sends slides to the TV. The latest call wins.
 *
 * @param {object} dependencies
 * @param {import('../../platform/platformTypes.js').Platform} dependencies.platform
 * @param {import('../../casting/castingTypes.js').CastSession} dependencies.session
 * @param {import('../../utils/createNotices.js').Notices} dependencies.notices
 */
export function createPhotoCaster({platform, session, notices}) {
  let requestId = 0;
  let lastSent = null;

  function isFileInUse(uri) {
    const {item, pendingItem} = session.store.getState();
    return item?.uri === uri || pendingItem?.uri === uri;
  }

  const renders = createPhotoRenders({platform, isFileInUse});

  const isSlideOnTv = slide =>
    lastSent?.key === getSlideKey(slide) &&
    isFileInUse(lastSent.uri) &&
    session.store.getState().state !== 'error';

  const unsubscribe = session.store.subscribe((state, previousState) => {
    if (
      state.item !== previousState.item ||
      state.pendingItem !== previousState.pendingItem
    ) {
      renders.deleteUnusedFiles();
    }
  });

  function cancelSlides() {
    requestId += 1;
    renders.renderSlides([]);
  }

  return {
    deleteLeftoverFiles: renders.deleteLeftoverFiles,
    cancelSlides,

    /**
     * @param {Slide} slide
     * @param {object} options
     * @param {Slide | null} options.nextSlide Rendered ahead.
     * @param {() => boolean} options.shouldCast Asked again after the render, which takes time.
     */
    async castSlide(slide, {nextSlide, shouldCast}) {
      requestId += 1;
      const ownRequestId = requestId;
      const uri = await renders.renderSlides(
        [slide, nextSlide].filter(Boolean),
      );
      if (ownRequestId !== requestId || !shouldCast() || isSlideOnTv(slide)) {
        return;
      }
      if (uri === null) {
        notices.show({
          message: "This photo can't be shown on the TV",
          detail: 'It may have been deleted, or its format is not supported.',
          isError: true,
        });
        return;
      }
      lastSent = {key: getSlideKey(slide), uri};
      await session.castItem(createPhotoItem(slide.photo, uri));
    },

    dispose() {
      unsubscribe();
      cancelSlides();
    },
  };
}
