import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {
  chooseMenuItem,
  enterAddress,
  visitPage,
} from '../support/browserActions.js';
import {
  connectTv,
  pressButton,
  pressElement,
  renderApp,
  selectTab,
  startSite,
  startTv,
} from '../support/renderApp.jsx';
import {waitUntil} from '../support/waitUntil.js';

const VIDEO_PAGE_HTML = `<title>Above the Ridge</title>
  <video id="player" controls src="/ten-minutes.mp4"></video>`;

let site;
beforeEach(async () => {
  site = await startSite();
});

const getPageRequests = path =>
  site.requests.filter(request => request.path === path);

test("continuing on the TV pauses the page's video and starts at its position", async () => {
  const tv = await startTv();
  const {webView} = await renderApp({tv});
  await connectTv();
  const url = site.addPage('/ridge', VIDEO_PAGE_HTML);
  await visitPage(url);
  const page = webView.findPage(url);
  await page.evaluate('player.currentTime = 240; player.play()');

  await pressButton('Videos (1)');
  await pressButton(/^Continue on TV from 4:/);

  await waitUntil(() => tv.getPlayerState() === 'PLAYING');
  expect(tv.getPositionSec()).toBeGreaterThanOrEqual(240);
  await waitUntil(() => page.evaluate('player.paused'));
});

test('a page stays loaded while other screens are shown', async () => {
  await renderApp();
  await visitPage(site.addPage('/ridge', VIDEO_PAGE_HTML));
  const webView = screen.getByTestId('web-view');

  await chooseMenuItem('History');
  await selectTab('Settings');
  await selectTab('Browser');
  await pressButton('Back');

  expect(await screen.findByTestId('web-view')).toBe(webView);
  expect(getPageRequests('/ridge')).toHaveLength(1);
});

test('Desktop site reloads the page with a desktop user agent', async () => {
  await renderApp();
  await visitPage(site.addPage('/news', '<title>News</title>'));
  await pressButton('Browser menu');

  await pressElement('switch', 'Desktop site');

  const reload = await waitUntil(() => getPageRequests('/news')[1]);
  expect(reload.headers['user-agent']).not.toContain('Mobile');
});

test('Find in page counts the matches and steps through them', async () => {
  await renderApp();
  await visitPage(site.addPage('/poem', '<p>dune, sea, dune and Dune</p>'));
  await chooseMenuItem('Find in page');

  fireEvent.changeText(
    await screen.findByPlaceholderText('Find in page'),
    'dune',
  );
  await screen.findByText('1 of 3');
  await pressButton('Previous match');

  expect(await screen.findByText('3 of 3')).toBeOnTheScreen();
});

test('Retry on the error page loads a site that has recovered', async () => {
  const url = site.addRoute('/ridge', request => request.socket.destroy());
  await renderApp();
  await enterAddress(url);
  await screen.findByText("This page didn't load");

  site.addPage('/ridge', VIDEO_PAGE_HTML);
  await pressButton('Retry');

  expect(await screen.findByText('Videos (1)')).toBeOnTheScreen();
  expect(screen.queryByText("This page didn't load")).toBeNull();
});

test('a stream URL typed into the address bar can be cast', async () => {
  await renderApp();

  await enterAddress(site.getUrl('/live/master.m3u8'));
  await pressButton('Videos (1)');

  expect(await screen.findByText('LIVE')).toBeOnTheScreen();
});

test('a link to a blocklisted pop-up opens only after Open', async () => {
  const adUrl = 'http://serve.popads.net/offer';
  const hostRules = [`MAP serve.popads.net ${new URL(site.url).host}`];
  const {webView} = await renderApp({chromiumOptions: {hostRules}});
  const url = site.addPage(
    '/news',
    `<a target="_blank" href="${adUrl}">Play</a>`,
  );
  await visitPage(url);

  await webView.findPage(url).click('a');
  await screen.findByText('Pop-up blocked');
  expect(screen.getByRole('button', {name: 'Show 1 tab'})).toBeOnTheScreen();

  await pressButton('Open');
  await screen.findByRole('button', {name: 'Show 2 tabs'});
});

if (Platform.OS === 'android') {
  test("the back button closes the sheet, then goes through the page's history to the start page", async () => {
    const pressBack = () =>
      act(() => DeviceEventEmitter.emit('hardwareBackPress', {}));
    const {services} = await renderApp();
    const getTitle = () => services.browser.tabs.getActiveTab().title;
    await visitPage(site.addPage('/first', '<title>First</title>'));
    await visitPage(site.addPage('/second', '<title>Second</title>'));
    await pressButton('Browser menu');
    await screen.findByText('Find in page');

    pressBack();
    await waitUntil(() => screen.queryByText('Find in page') === null);
    expect(getTitle()).toBe('Second');

    pressBack();
    await waitUntil(() => getTitle() === 'First');

    pressBack();
    expect(await screen.findByText('Recent')).toBeOnTheScreen();
  });
}
