import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {Platform} from 'react-native';
import {deviceServices} from './deviceServices.js';

const KEEP_AWAKE_TAG = 'casting';

/** @type {import('./platformTypes.js').WakeLocks} */
export const wakeLocks = {
  setBackgroundLock(isHeld) {
    if (Platform.OS === 'android') {
      deviceServices.setBackgroundLock(isHeld);
    }
  },
  setScreenLock(isHeld) {
    const changeLock = isHeld ? activateKeepAwakeAsync : deactivateKeepAwake;
    // Android rejects when no activity exists, and so no screen to keep on.
    changeLock(KEEP_AWAKE_TAG).catch(() => {});
  },
};
