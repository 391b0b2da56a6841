import {screen} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {
  closePrivateTab,
  openPrivateTab,
  visitPage,
} from '../support/browserActions.js';
import {
  connectTv,
  pressButton,
  renderApp,
  startSite,
  startTv,
} from '../support/renderApp.jsx';
import {waitUntil} from '../support/waitUntil.js';

const TITLE = 'Secret film';
const PAGE_HTML = `<title>${TITLE}</title>
  <video controls poster="/poster.jpg" src="/ten-minutes.mp4"></video>`;

let site;
let tv;
let app;

/** Every stored key and value, and the names of the app's files. */
async function readAllStorage({platform, services}) {
  await services.storage.flushWrites();
  const fileUris = await platform.files.listImportedFiles();
  return JSON.stringify([...platform.keyValueStore.rows, fileUris]);
}

async function expectNoTraceInStorage(runningApp) {
  const storedText = await readAllStorage(runningApp);
  expect(storedText).toContain('beamlet:tabs');
  for (const trace of [TITLE, 'secret', 'ten-minutes', 'poster', site.url]) {
    expect(storedText).not.toContain(trace);
  }
}

/** Pausing midway is when a normal video gets a resume point. */
async function pauseMidway() {
  tv.setPositionSec(240);
  await pressButton(/^Pause/);
  await waitUntil(() => tv.getPlayerState() === 'PAUSED');
}

beforeEach(async () => {
  site = await startSite();
  tv = await startTv();
  app = await renderApp({tv});
  await connectTv();
  await openPrivateTab();
  await visitPage(site.addPage('/secret', PAGE_HTML));
  await pressButton('Videos (1)');
  await pressButton('Add to Up Next');
  await pressButton('Cast');
  await waitUntil(() => tv.getPlayerState() === 'PLAYING');
});

test('a private tab that cast, queued and closed leaves nothing in storage, also after a restart rejoins its playback', async () => {
  await pauseMidway();
  await closePrivateTab(TITLE);
  await expectNoTraceInStorage(app);

  const restartedApp = await app.restartApp();
  await pressButton(/^Play$/);
  await waitUntil(() => tv.getPlayerState() === 'PLAYING');
  await pauseMidway();
  await restartedApp.services.casting.session.stopCasting();

  await expectNoTraceInStorage(restartedApp);
});

test("closing a private tab deletes its cookies and keeps a normal tab's login", async () => {
  const {browserEngine} = app.platform;
  const otherSite = await startSite({host: '127.0.0.2'});
  await app.services.browser.openPage(otherSite.addPage('/', 'Signed in'));
  await waitUntil(() => browserEngine.getCookies(otherSite.url, 'default'));
  expect(await browserEngine.getCookies(site.url, 'private')).toBe(site.cookie);

  app.services.browser.tabs.closeTabs(tab => tab.isPrivate);

  expect(await browserEngine.getCookies(site.url, 'private')).toBe('');
  expect(await browserEngine.getCookies(site.url, 'default')).toBe('');
  expect(await browserEngine.getCookies(otherSite.url, 'default')).toBe(
    otherSite.cookie,
  );
});

test("a private video's picture is never cached on disk", async () => {
  const getCachePolicies = () =>
    screen.UNSAFE_getAllByType(Image).map(image => image.props.cachePolicy);

  await pressButton('Videos (1)');
  await screen.findByRole('button', {name: 'Copy link'});
  const sheetPolicies = getCachePolicies();
  await pressButton('Close');
  await pressButton('Show 1 tab');
  await screen.findByRole('button', {name: `Close ${TITLE}`});

  const policies = new Set([...sheetPolicies, ...getCachePolicies()]);
  expect(policies).toEqual(new Set(['none']));
});
