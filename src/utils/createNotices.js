import {createEmitter} from './createEmitter.js';

/**
 * A message for the viewer, which the interface shows as a toast.
 *
 * @typedef {object} Notice
 * @property {string} message
 * @property {string | null} [detail]
 * @property {boolean} [isError]
 * @property {{label: string, onPress: () => void}} [action]
 *
 * @typedef {{show: (notice: Notice) => void, subscribe: (listener: (notice: Notice) => void) => () => void}} Notices
 */

/**
 * The latest notice raised before the first subscription is delivered to that
 * subscriber, so that a start-up failure is still shown.
 *
 * @returns {Notices}
 */
export function createNotices() {
  const emitter = createEmitter();
  let hasHadSubscriber = false;
  let startupNotice = null;

  return {
    show(notice) {
      if (hasHadSubscriber) {
        emitter.emit(notice);
      } else {
        startupNotice = notice;
      }
    },
    subscribe(listener) {
      if (!hasHadSubscriber && startupNotice) {
        listener(startupNotice);
      }
      hasHadSubscriber = true;
      return emitter.subscribe(listener);
    },
  };
}
