import {toHex} from '@exodus/bytes/hex.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {createFakeBrowserEngine} from '../fakes/fakeBrowserEngine.js';
import {createFakeDevice} from '../fakes/fakeDevice.js';
import {createFakeReceiver} from '../fakes/fakeReceiver.js';
import {PreviewBlurView, PreviewLinearGradient} from './previewComponents.jsx';
import {
  createPreviewDocumentPicker,
  createPreviewFiles,
} from './previewFiles.js';
import {createPreviewHttpServer} from './previewHttpServer.js';
import {createPreviewImageRenderer} from './previewImageRenderer.js';
import {createPreviewMediaLibrary} from './previewMediaLibrary.js';
import {PreviewWebView} from './PreviewWebView.jsx';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

async function fetchLoopback(url, options) {
  const {hostname} = new URL(url);
  if (!LOOPBACK_HOSTS.includes(hostname)) {
    throw new TypeError(`Host ${hostname} is not a loopback address`);
  }
  return fetch(url, options);
}

const browserCrypto = {
  getRandomBytes: byteCount =>
    crypto.getRandomValues(new Uint8Array(byteCount)),
  async computeSha256(text) {
    const bytes = new TextEncoder().encode(text);
    const digest = await crypto.subtle.digest('SHA-256', bytes);
    return toHex(new Uint8Array(digest));
  },
};

/** @returns {import('../../src/platform/platformTypes.js').Platform} */
export function createPreviewPlatform() {
  const files = createPreviewFiles();
  return {
    ...createFakeDevice(),
    fetch: fetchLoopback,
    keyValueStore: AsyncStorage,
    castReceiver: createFakeReceiver({delayMs: 300}),
    httpServer: createPreviewHttpServer(),
    mediaLibrary: createPreviewMediaLibrary(),
    imageRenderer: createPreviewImageRenderer({files}),
    documentPicker: createPreviewDocumentPicker(files),
    files,
    browserEngine: createFakeBrowserEngine(),
    crypto: browserCrypto,
    components: {
      WebView: PreviewWebView,
      BlurView: PreviewBlurView,
      LinearGradient: PreviewLinearGradient,
    },
  };
}
