import {toCastItem} from '../../browser/detection/toCastItem.js';
import {useServices} from '../../context/ServicesContext.js';

/**
 * @param {object} video A detected video.
 * @param {() => void} closeSheet
 */
export function useVideoActions(video, closeSheet) {
  const {browser, casting, notices, platform, settings} = useServices();
  return {
    /** @param {{startSec: number}} [options] */
    castVideo(options) {
      casting.session.castItem(toCastItem(video), options);
      browser.pausePageMedia(video.tabId);
      settings.updateSettings({isFirstRunHintDismissed: true});
      closeSheet();
    },
    queueVideo: () => casting.queue.addItems([toCastItem(video)]),
    async copyLink() {
      await platform.clipboard.setText(video.mediaUrl);
      notices.show({message: 'Link copied'});
    },
  };
}
