import {requireNativeModule} from 'expo';
import {Image} from 'expo-image';
import {createControlsContent} from './notificationContent.js';

const MAX_ART_SIZE = {maxWidth: 512, maxHeight: 512};

/**
 * Android's media controls on the lock screen and in the notification drawer.
 * They replace notifee's action buttons, which start an activity on Android 12
 * and later and therefore require an unlocked phone.
 *
 * @param {{onAction: (action: import('./platformTypes.js').PlaybackAction) => void}} listeners
 */
export function createMediaControls({onAction}) {
  const nativeControls = requireNativeModule('MediaControls');
  let playback = null;
  let art = null;

  nativeControls.addListener('onAction', ({actionId}) => onAction(actionId));

  const updateControls = () =>
    nativeControls.showControls(createControlsContent(playback), art);

  async function loadArt(artUrl) {
    const image = await Image.loadAsync(artUrl, MAX_ART_SIZE);
    if (playback?.artUrl === artUrl) {
      art = image;
      updateControls();
    }
  }

  return {
    /** @param {import('./platformTypes.js').PlaybackNotification} nextPlayback */
    show(nextPlayback) {
      const hasArtChanged = nextPlayback.artUrl !== playback?.artUrl;
      playback = nextPlayback;
      if (hasArtChanged) {
        art = null;
      }
      updateControls();
      if (hasArtChanged && playback.artUrl) {
        // Not awaited: the controls work without the art.
        loadArt(playback.artUrl).catch(() => {});
      }
    },
    hide() {
      playback = null;
      art = null;
      nativeControls.hideControls();
    },
  };
}
