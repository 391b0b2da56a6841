import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import {Appearance, Linking, Platform} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import {createCastReceiver} from '../receivers/createCastReceiver.js';
import {createAppStateStore} from './appState.js';
import {BlurView} from './BlurView.jsx';
import {browserEngine} from './browserEngine.js';
import {crypto} from './crypto.js';
import {deviceServices} from './deviceServices.js';
import {documentPicker} from './documentPicker.js';
import {fetchWithoutCookieJar} from './fetch.js';
import {files} from './files.js';
import {httpServer} from './httpServer.js';
import {imageRenderer} from './imageRenderer.js';
import {mediaLibrary} from './mediaLibrary.js';
import {createNetworkStore} from './network.js';
import {createNotifications} from './notifications.js';
import {serviceDiscovery} from './serviceDiscovery.js';
import {shareIntake} from './shareIntake.js';
import {sockets} from './sockets.js';
import {wakeLocks} from './wakeLocks.js';
import {WebView} from './WebView.jsx';

/**
 * Builds the `Platform` from the real libraries. Call it once: its
 * subscriptions last as long as the process.
 *
 * @returns {import('./platformTypes.js').Platform}
 */
export function createPhonePlatform() {
  const appState = createAppStateStore();
  const fetch = fetchWithoutCookieJar;

  return {
    appVersion: deviceServices.getAppVersion(),
    canRunInBackground: Platform.OS === 'android',
    fetch,
    keyValueStore: AsyncStorage,
    castReceiver: createCastReceiver({sockets, serviceDiscovery, fetch}),
    httpServer,
    network: createNetworkStore({appState}),
    appState,
    notifications: createNotifications({appState}),
    wakeLocks,
    mediaLibrary,
    imageRenderer,
    documentPicker,
    files,
    browserEngine,
    crypto,
    shareIntake,
    clipboard: {
      async setText(text) {
        await Clipboard.setStringAsync(text);
      },
    },
    system: {
      openSettings: () => Linking.openSettings(),
      openExternalUrl: url => Linking.openURL(url),
      setColorScheme: scheme =>
        Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
    },
    components: {WebView, BlurView, LinearGradient},
  };
}
