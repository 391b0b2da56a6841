import {requireNativeModule} from 'expo';
import {Platform} from 'react-native';
import {createContentRules} from './contentRules.js';

const nativeBrowserEngine = requireNativeModule('BrowserEngine');

/** @type {import('./platformTypes.js').BrowserEngine} */
export const browserEngine = {
  getCookies: (url, profile) =>
    nativeBrowserEngine.getCookies(url, profile === 'private'),
  isPrivateProfileSupported: () =>
    nativeBrowserEngine.isPrivateProfileSupported(),
  clearProfile: profile =>
    nativeBrowserEngine.clearProfile(profile === 'private'),
  setBlockedHosts: hosts =>
    Platform.OS === 'android'
      ? nativeBrowserEngine.setBlockedHosts(hosts)
      : nativeBrowserEngine.setContentRules(
          JSON.stringify(createContentRules(hosts)),
        ),
};
