import {screen} from '@testing-library/react-native';
import {
  chooseMenuItem,
  closePrivateTab,
  openPrivateTab,
  visitPage,
} from '../support/browserActions.js';
import {
  pressButton,
  pressElement,
  renderApp,
  startSite,
} from '../support/renderApp.jsx';
import {waitUntil} from '../support/waitUntil.js';

const AD_HOST = 'ads.doubleclick.net';

const getRequestCount = (site, path) =>
  site.requests.filter(request => request.path === path).length;

test('acceptance check 2: a page with an MP4 shows "Videos (1)" with its title and duration', async () => {
  const site = await startSite();
  const url = site.addPage(
    '/ridge',
    '<title>Above the Ridge</title><video controls src="/ten-minutes.mp4"></video>',
  );
  await renderApp();

  await visitPage(url);
  await pressButton('Videos (1)');

  expect(await screen.findByText('Above the Ridge')).toBeOnTheScreen();
  expect(await screen.findByText('10:00')).toBeOnTheScreen();
});

test('acceptance check 10: History contains no page of a closed private tab', async () => {
  const site = await startSite();
  const addPage = title => site.addPage(`/${title}`, `<title>${title}</title>`);
  await renderApp();
  await openPrivateTab();

  await visitPage(addPage('Secret-one'));
  await visitPage(addPage('Secret-two'));
  await closePrivateTab('Secret-two');
  // History is written in order, so this later visit proves that none is pending.
  await visitPage(addPage('Public'));
  await chooseMenuItem('History');

  await screen.findByRole('button', {name: 'Remove Public'});
  expect(screen.queryByText(/Secret/)).toBeNull();
});

test('acceptance check 11: turning the ad blocker off reloads the page with its ads', async () => {
  const site = await startSite();
  const adServer = await startSite();
  adServer.addFile('/ad.js', '');
  const url = site.addPage(
    '/news',
    `<title>News</title><script src="http://${AD_HOST}/ad.js"></script>`,
  );
  const hostRules = [`MAP ${AD_HOST} ${new URL(adServer.url).host}`];
  await renderApp({chromiumOptions: {hostRules}});
  await visitPage(url);
  await pressButton('Browser menu');
  await screen.findByText('1 blocked on this page');
  expect(adServer.requests).toEqual([]);

  await pressElement('switch', 'Ad blocker');

  await waitUntil(() => getRequestCount(adServer, '/ad.js') === 1);
  expect(getRequestCount(site, '/news')).toBe(2);
});
