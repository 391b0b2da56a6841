import {
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {View} from 'react-native';
import {App} from '../../App.jsx';
import {createServices} from '../../src/createServices.js';
import {startTestReceiver} from './castReceiver/startTestReceiver.js';
import {createChromiumWebView} from './chromiumWebView.jsx';
import {createTestPlatform} from './createTestPlatform.js';
import {startMediaOrigin} from './mediaOrigin.js';
import {waitUntil} from './waitUntil.js';

configure({asyncUtilTimeout: 30_000});

const cleanups = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) {
    await cleanUp();
  }
});

/** Closes `resource` after the test, and returns it. */
export function closeAfterTest(resource) {
  cleanups.push(() => resource.close());
  return resource;
}

/** Starts a test receiver that is closed after the test. */
export const startTv = async options =>
  closeAfterTest(await startTestReceiver(options));

/** Starts a media origin that is closed after the test. */
export const startSite = async options =>
  closeAfterTest(await startMediaOrigin(options));

/**
 * Renders the whole app on a test platform, with web views in real Chromium.
 * Query it with `screen`. Everything is closed after the test.
 *
 * @param {object} [options] Other options go to `createTestPlatform`.
 * @param {Parameters<typeof createChromiumWebView>[0]} [options.chromiumOptions]
 * @param {(platform: object) => unknown} [options.preparePlatform] Runs before the services start.
 * @returns The `platform`, the `services`, the Chromium stand-in `webView`, and
 *   `restartApp()`, which resolves to the same for a new process on the same storage and files.
 */
export async function renderApp({
  chromiumOptions,
  preparePlatform,
  ...platformOptions
} = {}) {
  // Sockets and timers update the app outside `act`, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  const webView = closeAfterTest(createChromiumWebView(chromiumOptions));
  const platform = createTestPlatform({
    browserEngine: webView.browserEngine,
    components: {
      WebView: webView.WebView,
      BlurView: View,
      LinearGradient: View,
    },
    ...platformOptions,
  });
  cleanups.push(platform.files.removeAllFiles);
  await preparePlatform?.(platform);

  const services = createServices(platform);
  const {unmount} = render(<App services={services} />);
  let isRunning = true;

  async function stopApp() {
    if (isRunning) {
      isRunning = false;
      unmount();
      services.dispose();
      platform.castReceiver.disconnect();
      await services.storage.flushWrites();
    }
  }
  cleanups.push(stopApp);

  async function restartApp() {
    await stopApp();
    const {keyValueStore, files, mediaLibrary} = platform;
    return renderApp({
      chromiumOptions,
      ...platformOptions,
      keyValueStore,
      files,
      mediaLibrary,
    });
  }

  // A sheet that opens at start-up hides the tabs.
  await screen.findAllByRole('tab', {includeHiddenElements: true});
  return {platform, services, webView, restartApp};
}

/** Waits for an enabled element with this role and name, and presses the topmost. */
export async function pressElement(role, name) {
  const elements = await screen.findAllByRole(role, {name, disabled: false});
  fireEvent.press(elements.at(-1));
}

export const pressButton = name => pressElement('button', name);

export const selectTab = name => pressElement('tab', name);

/** Connects to the test receiver through the cast button and the picker. */
export async function connectTv(friendlyName = 'Living Room TV') {
  await pressButton('Choose a TV');
  await pressButton(new RegExp(friendlyName));
  await waitUntil(() => screen.queryByText('Cast to') === null);
}
