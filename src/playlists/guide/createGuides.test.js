import {createPlaylistFixture} from '../../../test/support/playlists/createPlaylistFixture.js';
import {
  HOUR_MS,
  writeGuide,
} from '../../../test/support/playlists/playlistFiles.js';
import {findCurrentProgramme, layOutProgrammes} from './programmes.js';

let app;
beforeEach(async () => {
  app = await createPlaylistFixture();
});
afterEach(() => app.close());

afterEach(() => jest.restoreAllMocks());

const COAST = {name: 'Coast', tvgId: 'coast'};

const serveGuide = channels => app.site.addFile('/guide', writeGuide(channels));
const serveCoast = title =>
  serveGuide([{id: 'coast', titles: Array(8).fill(title)}]);
const advanceClock = hourCount =>
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + hourCount * HOUR_MS);
const getGuideState = id => app.guides.store.getState().stateByPlaylistId[id];

async function loadCurrentTitle(id) {
  await app.guides.loadGuide(id);
  const [channel] = await app.listChannels(id);
  const programmes = getGuideState(id)?.guide?.get(channel.id);
  return findCurrentProgramme(programmes, Date.now())?.title ?? null;
}

test.each([
  ['tvg-id before name', {name: 'City', tvgId: 'coast.uk'}, 'By id'],
  [
    'tvg-id in another case, with a feed',
    {name: 'X', tvgId: 'Coast.UK@HD'},
    'By id',
  ],
  [
    'name when the tvg-id is unknown',
    {name: 'city', tvgId: 'other'},
    'By name',
  ],
  ['name without decoration', {name: 'UK: City HD (720p)'}, 'By name'],
  ['nothing for a time-shifted channel', {name: 'City +1'}, null],
])('matches %s', async (_, channel, expectedTitle) => {
  const guideUrl = serveGuide([
    {id: 'city.uk', name: 'City', titles: ['By name']},
    {id: 'coast.uk', name: 'Coast', titles: ['By id']},
  ]);
  const id = await app.addChannels([channel], guideUrl);

  expect(await loadCurrentTitle(id)).toBe(expectedTitle);
});

test("uses the guide that the playlist's header names", async () => {
  serveCoast('Now');
  const {playlist} = await app.addUrl(
    app.site.addFile(
      '/list.m3u',
      '#EXTM3U url-tvg="guide"\n#EXTINF:-1,Coast\na',
    ),
  );

  expect(await loadCurrentTitle(playlist.id)).toBe('Now');
});

test("stores only the playlist's channels and the hours needed", async () => {
  const guideUrl = serveGuide([
    {id: 'coast', titles: [...Array(10).fill('Soon'), 'Far ahead']},
    {id: 'other', titles: ['Unlisted']},
  ]);
  await app.guides.loadGuide(await app.addChannels([COAST], guideUrl));

  const storedText = [...app.keyValueStore.rows.values()].join();
  expect(storedText).toMatch('Soon');
  expect(storedText).not.toMatch(/Far ahead|Unlisted/);
});

test.each([
  [5, 'Old'],
  [7, 'New'],
])('after %i hours shows the %s guide', async (hourCount, expectedTitle) => {
  const id = await app.addChannels([COAST], serveCoast('Old'));
  await app.guides.loadGuide(id);
  serveCoast('New');
  advanceClock(hourCount);

  expect(await loadCurrentTitle(id)).toBe(expectedTitle);
});

test('a refresh of the playlist downloads the guide again', async () => {
  const id = await app.addChannels([COAST], serveCoast('Old'));
  await app.guides.loadGuide(id);
  serveCoast('New');
  await app.library.refreshPlaylist(id);

  expect(await loadCurrentTitle(id)).toBe('New');
});

test('a failed guide is hidden and leaves the playlist working', async () => {
  const id = await app.addChannels([COAST], app.site.getUrl('/missing'));
  await app.guides.loadGuide(id);

  expect(getGuideState(id).guide).toBeNull();
  expect(app.getPlaylists()[0].status).toBe('ok');
});

test('a failed guide is not requested again at once', async () => {
  const id = await app.addChannels([COAST], app.site.getUrl('/missing'));
  await app.guides.loadGuide(id);
  await app.guides.loadGuide(id);

  expect(
    app.site.requests.filter(({path}) => path === '/missing'),
  ).toHaveLength(1);
});

test('a stale guide stays while its update fails', async () => {
  const id = await app.addChannels([COAST], serveCoast('Old'));
  await app.guides.loadGuide(id);
  app.site.addFile('/guide', '<html></html>');
  advanceClock(7);

  expect(await loadCurrentTitle(id)).toBe('Old');
});

test('removing the guide URL hides the guide', async () => {
  const id = await app.addChannels([COAST], serveCoast('Now'));
  await app.guides.loadGuide(id);
  await app.library.editPlaylist(id, {name: '', epgUrl: null, source: null});

  expect(await loadCurrentTitle(id)).toBeNull();
});

test('overlapping programmes are laid out without overlap', () => {
  const programmes = [
    {start: 0, stop: 50},
    {start: 30, stop: 120},
  ];

  expect(layOutProgrammes(programmes, 10, 100)).toMatchObject([
    {fromMs: 10, toMs: 30},
    {fromMs: 30, toMs: 100},
  ]);
});
