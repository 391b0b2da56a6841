import {useEffect, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';
import {createHostMatcher} from '../../src/browser/blocking/blocklist.js';
import {launchChromium} from './chromium.js';
import {openChromiumPage} from './chromiumPage.js';

const COMMAND_NAMES = [
  'loadUrl',
  'reload',
  'goBack',
  'goForward',
  'stopLoading',
  'injectJavaScript',
];

// As on a phone, a command has no result: a failure arrives as an event.
const ignoreError = () => {};

/**
 * A `WebView` component and a `BrowserEngine` on one real Chromium, which
 * starts at first use. Each profile is a browser context. Pass `WebView` as
 * `platform.components.WebView` and `browserEngine` as `platform.browserEngine`.
 *
 * @param {Parameters<typeof launchChromium>[0]} [launchOptions]
 */
export function createChromiumWebView(launchOptions) {
  const contextByProfile = new Map();
  const openPages = new Set();
  let browserPromise = null;
  let matchBlockedUrl = createHostMatcher([]);

  function getContext(profile) {
    browserPromise ??= launchChromium(launchOptions);
    if (!contextByProfile.has(profile)) {
      const viewport = {width: 390, height: 700};
      contextByProfile.set(
        profile,
        browserPromise.then(browser => browser.newContext({viewport})),
      );
    }
    return contextByProfile.get(profile);
  }

  async function openView(getProps) {
    const {profile, initialUrl} = getProps();
    const view = await openChromiumPage(await getContext(profile), {
      getProps,
      isBlockedUrl: url => matchBlockedUrl(url),
    });
    openPages.add(view.page);
    view.page.on('close', () => openPages.delete(view.page));
    view.loadUrl(initialUrl).catch(ignoreError);
    return view;
  }

  function WebView({ref, ...props}) {
    const propsRef = useRef(props);
    const viewPromiseRef = useRef(null);
    propsRef.current = props;

    useEffect(() => {
      const viewPromise = openView(() => propsRef.current);
      viewPromiseRef.current = viewPromise;
      return () => {
        viewPromise.then(view => view.page.close()).catch(ignoreError);
      };
    }, []);

    useImperativeHandle(ref, () => {
      const createCommand = name => argument => {
        viewPromiseRef.current
          .then(view => view[name](argument))
          .catch(ignoreError);
      };
      return Object.fromEntries(
        COMMAND_NAMES.map(name => [name, createCommand(name)]),
      );
    }, []);

    return <View testID="web-view" />;
  }

  return {
    WebView,
    /** @type {import('../../src/platform/platformTypes.js').BrowserEngine} */
    browserEngine: {
      isPrivateProfileSupported: async () => true,
      async getCookies(url, profile) {
        const cookies = await (await getContext(profile)).cookies(url);
        return cookies.map(({name, value}) => `${name}=${value}`).join('; ');
      },
      async clearProfile(profile) {
        const contextPromise = contextByProfile.get(profile);
        contextByProfile.delete(profile);
        await (await contextPromise)?.close();
      },
      async setBlockedHosts(hosts) {
        matchBlockedUrl = createHostMatcher(hosts);
      },
    },
    /** @returns {import('playwright-core').Page | undefined} The mounted page at `url`. */
    findPage: url => [...openPages].find(page => page.url() === url),
    async close() {
      await (await browserPromise)?.close();
    },
  };
}
