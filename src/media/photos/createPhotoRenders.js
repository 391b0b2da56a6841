/**
 * @typedef {import('../mediaTypes.js').PhotoView & {photo: import('../mediaTypes.js').MediaAsset}} Slide
 */

/** @param {Slide} slide */
export const getSlideKey = ({photo, quarterTurns, region}) =>
  JSON.stringify([photo.uri, quarterTurns, region]);

/**
 * Renders slides to files, one at a time because a decoded photo takes tens of
 * megabytes, and deletes the files that are no longer needed.
 *
 * @param {object} dependencies
 * @param {import('../../platform/platformTypes.js').Platform} dependencies.platform
 * @param {(uri: string) => boolean} dependencies.isFileInUse
 */
export function createPhotoRenders({platform, isFileInUse}) {
  const {imageRenderer, files} = platform;
  const uriByKey = new Map();
  let neededKeys = new Set();
  let lastTask = Promise.resolve();

  function enqueueTask(runTask) {
    // A failed render is reported as null, and a failed deletion is repeated at the next start.
    lastTask = lastTask.then(runTask).catch(() => null);
    return lastTask;
  }

  function deleteUnusedFiles() {
    return enqueueTask(async () => {
      for (const [key, uri] of [...uriByKey]) {
        if (!neededKeys.has(key) && !isFileInUse(uri)) {
          uriByKey.delete(key);
          await files.deleteFile(uri);
        }
      }
    });
  }

  function renderSlide(slide) {
    const key = getSlideKey(slide);
    return enqueueTask(async () => {
      if (neededKeys.has(key) && !uriByKey.has(key)) {
        const {photo, ...view} = slide;
        uriByKey.set(key, await imageRenderer.renderJpeg(photo.uri, view));
      }
      return uriByKey.get(key) ?? null;
    });
  }

  return {
    deleteUnusedFiles,
    deleteLeftoverFiles: () =>
      enqueueTask(() => imageRenderer.deleteRenderedFiles()),

    /**
     * Renders `slides` in order, and skips those of earlier calls that have not
     * started.
     *
     * @param {Slide[]} slides
     * @returns {Promise<string | null>} The first slide's file; null when it failed or was skipped.
     */
    async renderSlides(slides) {
      neededKeys = new Set(slides.map(getSlideKey));
      const [firstRender] = slides.map(renderSlide);
      deleteUnusedFiles();
      return firstRender ?? null;
    },
  };
}
