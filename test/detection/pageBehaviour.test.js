import {waitUntil} from '../support/waitUntil.js';
import {BRIDGE_SCRIPT} from './detectionBrowser.js';
import {setUpDetectionBrowser} from './setUpDetectionBrowser.js';
import {createHtml} from './testSites.js';

const browser = setUpDetectionBrowser();

beforeAll(() => {
  const {site} = browser.sites;
  site.addFile('/data.json', '{"file": "/clip.mp4"}');
  site.addRoute('/broken', request => request.destroy());
});

// Each runs in the page, with and without the script, and returns what it saw.
const OBSERVATIONS = {
  'a fetch response': async () => {
    const response = await fetch('/data.json');
    const {url, status, type, bodyUsed, body} = response;
    return [url, status, type, bodyUsed, body.locked, await response.json()];
  },
  'a streamed fetch body': async () => {
    const reader = (await fetch('/clip.mp4')).body.getReader();
    let byteCount = 0;
    for (let chunk; !(chunk = await reader.read()).done;) {
      byteCount += chunk.value.length;
    }
    return byteCount;
  },
  'an aborted fetch': () => {
    const controller = new AbortController();
    const promise = fetch('/data.json', {signal: controller.signal});
    controller.abort();
    return promise.catch(error => error.name);
  },
  'a fetch with an invalid URL': () =>
    fetch('http://[').catch(error => error.name),
  'an unhandled fetch rejection': () =>
    new Promise(resolve => {
      addEventListener('unhandledrejection', ({reason}) =>
        resolve(reason.name),
      );
      fetch('/broken');
    }),
  'the events and body of a reused XMLHttpRequest': async () => {
    const request = new XMLHttpRequest();
    const log = [];
    request.onreadystatechange = () => log.push(request.readyState);
    for (const responseType of ['text', 'json', 'arraybuffer']) {
      request.open('GET', '/data.json');
      request.responseType = responseType;
      request.send();
      await new Promise(resolve => {
        request.onloadend = resolve;
      });
      log.push(request.response.byteLength ?? request.response);
    }
    return log;
  },
  'the errors that observed methods throw': () =>
    [
      () => new XMLHttpRequest().open('GET'),
      () => document.createElement('1'),
      () => document.createElement('a').attachShadow({mode: 'open'}),
      () => atob('%'),
      () => HTMLMediaElement.prototype.load.call({}),
    ].map(call => {
      try {
        return call();
      } catch (error) {
        return error.message;
      }
    }),
  'the shape of observed methods': () =>
    [
      fetch,
      atob,
      XMLHttpRequest.prototype.open,
      history.pushState,
      document.createElement,
      open,
      Function.prototype.toString,
      Object.getOwnPropertyDescriptor(HTMLMediaElement.prototype, 'src').set,
    ].map(method => [method.name, method.length, String(method)]),
  'a closed shadow root': () => {
    const host = document.createElement('div');
    return [host.attachShadow({mode: 'closed'}).mode, host.shadowRoot];
  },
  'the global variables': () => Object.keys(window),
  'the markup and the state of a video': () => {
    const {paused, muted, preload} = document.querySelector('video');
    return [document.body.outerHTML, paused, muted, preload];
  },
  'the messages from a new frame': () =>
    new Promise(resolve => {
      const received = [];
      addEventListener('message', ({data}) => {
        received.push(data);
        if (data === 'done') {
          resolve(received);
        }
      });
      const frame = document.createElement('iframe');
      frame.srcdoc = '<script>parent.postMessage("done", "*")</script>';
      document.body.append(frame);
    }),
};

describe('the page sees no difference in', () => {
  let tabs;

  beforeEach(async () => {
    const url = browser.sites.site.addPage(
      '/behaviour',
      createHtml('<video src="/clip.mp4"></video>'),
    );
    tabs = await Promise.all([
      browser.openUrl(url, {startScript: BRIDGE_SCRIPT}),
      browser.openUrl(url),
    ]);
    await tabs[1].waitForRow();
  });

  test.each(Object.keys(OBSERVATIONS))('%s', async name => {
    const [withoutScript, withScript] = await Promise.all(
      tabs.map(({page}) => page.evaluate(OBSERVATIONS[name])),
    );

    expect(withScript).toEqual(withoutScript);
  });
});

test("no getter on the page's configuration is called", async () => {
  const tab = await browser.openPage(`<script>
    let callCount = 0;
    window.playerConfig = {
      file: '/clip' + '.mp4',
      get token() { callCount += 1; },
    };
  </script>`);
  await tab.waitForRow();

  expect(await tab.page.evaluate('callCount')).toBe(0);
});

test.each([
  ['video/mp4', 1024 * 1024],
  ['application/json', 256 * 1024],
  ['text/plain', 1],
])(
  'an endless %s body stops when the page cancels it',
  async (contentType, chunkLength) => {
    let isClosed = false;
    browser.sites.site.addRoute('/endless', (request, response) => {
      response.writeHead(200, {
        'Content-Type': contentType,
        'X-Content-Type-Options': 'nosniff',
      });
      const timer = setInterval(
        () => response.write('x'.repeat(chunkLength)),
        20,
      );
      response.on('close', () => {
        clearInterval(timer);
        isClosed = true;
      });
    });

    await browser.openPage(
      `<script>fetch('/endless').then(response => response.body.cancel());</script>`,
    );

    expect(await waitUntil(() => isClosed)).toBe(true);
  },
);

test('a large response is not searched', async () => {
  const response = JSON.stringify({
    file: '/clip.mp4',
    padding: 'x'.repeat(2 * 1024 * 1024),
  });
  browser.sites.site.addFile('/large.json', response);
  const tab = await browser.openPage('');

  await tab.page.evaluate(
    async () => void (await (await fetch('/large.json')).text()),
  );

  await tab.waitUntilSettled();
  expect(tab.getRows()).toEqual([]);
});
