import {createServices} from '../../src/createServices.js';
import {createPhonePlatform} from '../../src/platform/createPhonePlatform.js';
import {waitUntil} from '../support/waitUntil.js';
import {findCaptures, readText} from './support/sourceFiles.js';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-file-system', () => require('./support/fakeFileSystem.js'));
jest.mock('expo-media-library', () => ({
  AssetField: {},
  MediaType: {},
  addListener: () => ({remove() {}}),
}));
jest.mock('react-native-tcp-socket', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({
    addListener: () => ({remove() {}}),
    getAppVersion: () => '1.0.0',
    isPrivateProfileSupported: async () => true,
    hideControls() {},
    isVpnActive: () => false,
    setBackgroundLock() {},
    setBlockedHosts: async () => {},
    setContentRules: async () => {},
    takeShares: async () => [{text: 'https://video.example/', files: []}],
  }),
}));

test('defines every member of the Platform interface', () => {
  const [typedef] = /@typedef \{object\} Platform\n.*?\*\//s.exec(
    readText('src/platform/platformTypes.js'),
  );
  const definedNames = Object.entries(createPhonePlatform())
    .filter(([, value]) => value !== undefined)
    .map(([name]) => name);

  expect(definedNames.sort()).toEqual(
    findCaptures(typedef, /@property \{.*\} (\w+)/g),
  );
});

test('the services open the link that started the app', async () => {
  const services = createServices(createPhonePlatform());
  const onPageOpened = jest.fn();
  services.browser.subscribeToPageOpened(onPageOpened);

  await services.ready;
  await waitUntil(() => onPageOpened.mock.calls.length > 0);
  const {url} = services.browser.tabs.getActiveTab();
  services.dispose();

  expect(url).toBe('https://video.example/');
});
