import {createFakeDevice} from '../../../dev/fakes/fakeDevice.js';
import {createFakeMediaLibrary} from '../../../dev/fakes/fakeMediaLibrary.js';
import {createLibrary} from './createLibrary.js';
import {PAGE_SIZE} from './createPagedList.js';

const createVideos = (count, prefix = 'video') =>
  Array.from({length: count}, (_, index) => ({
    kind: 'video',
    uri: `${prefix}${index}`,
    fileName: `${prefix}${index}.mp4`,
  }));

async function setUpLibrary({permission = 'granted', videoCount = 3} = {}) {
  const mediaLibrary = createFakeMediaLibrary();
  mediaLibrary.setPermission('video', permission);
  mediaLibrary.setAssets(createVideos(videoCount));
  const platform = {...createFakeDevice(), mediaLibrary};
  const library = createLibrary({platform, notices: {show: jest.fn()}});
  await library.checkPermissions();
  const {videos} = library;
  const listIds = () => videos.store.getState().items.map(({id}) => id);
  return {library, videos, platform, mediaLibrary, listIds};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('access to videos also covers photos, but not music', async () => {
  const {library} = await setUpLibrary({permission: 'notAsked'});
  await library.requestPermission('video');
  expect(library.permissionStore.getState()).toEqual({
    video: 'granted',
    photo: 'granted',
    audio: 'notAsked',
  });
});

test('the library is not observed before a permission is held', async () => {
  const {library, mediaLibrary} = await setUpLibrary({permission: 'notAsked'});
  const subscribeToChanges = jest.spyOn(mediaLibrary, 'subscribeToChanges');
  await library.checkPermissions();
  expect(subscribeToChanges).not.toHaveBeenCalled();
});

test('a permission revoked in the background empties the list', async () => {
  const {videos, platform, mediaLibrary, listIds} = await setUpLibrary();
  await videos.loadNextPage();
  platform.appState.setState('background', true);
  mediaLibrary.setPermission('video', 'denied');
  platform.appState.setState('active', true);
  await jest.runAllTimersAsync();
  expect(listIds()).toEqual([]);
});

test('selecting more adds to a limited list', async () => {
  const {library, videos, mediaLibrary, listIds} = await setUpLibrary({
    permission: 'limited',
    videoCount: 1,
  });
  await videos.loadNextPage();
  mediaLibrary.nextSelection = createVideos(1, 'extra');
  await library.selectMoreAssets();
  expect(listIds()).toEqual(['video0', 'extra0']);
});

test('concurrent requests for the next page share one query', async () => {
  const {videos, mediaLibrary} = await setUpLibrary({videoCount: 50_000});
  await Promise.all([videos.loadNextPage(), videos.loadNextPage()]);
  expect(mediaLibrary.queries).toEqual([
    {kind: 'video', offset: 0, limit: PAGE_SIZE},
  ]);
});

test('no query follows the last page', async () => {
  const {videos, mediaLibrary} = await setUpLibrary();
  await videos.loadNextPage();
  await videos.loadNextPage();
  expect(mediaLibrary.queries).toHaveLength(1);
});

test('a video recorded between two pages repeats no item', async () => {
  const {videos, mediaLibrary, listIds} = await setUpLibrary({videoCount: 100});
  await videos.loadNextPage();
  mediaLibrary.setAssets([...createVideos(1, 'new'), ...createVideos(100)]);
  await videos.loadNextPage();
  expect(listIds()).toEqual(createVideos(100).map(({uri}) => uri));
});

test('a burst of changes refreshes the loaded pages in one query', async () => {
  const {videos, mediaLibrary, listIds} = await setUpLibrary({videoCount: 500});
  await videos.loadNextPage();
  await videos.loadNextPage();
  mediaLibrary.setAssets(createVideos(500, 'first'));
  mediaLibrary.setAssets(createVideos(500, 'second'));
  await jest.runAllTimersAsync();
  expect(mediaLibrary.queries.slice(2)).toEqual([
    {kind: 'video', offset: 0, limit: 2 * PAGE_SIZE},
  ]);
  expect(listIds()[0]).toBe('second0');
});

test('a failed page keeps the items and can be retried', async () => {
  const {videos, mediaLibrary, listIds} = await setUpLibrary({videoCount: 100});
  await videos.loadNextPage();
  jest.spyOn(mediaLibrary, 'beforeQuery').mockRejectedValueOnce(new Error());
  await videos.loadNextPage();
  expect(videos.store.getState().status).toBe('error');
  await videos.loadNextPage();
  expect(listIds()).toHaveLength(100);
});

test('a page that arrives after a reset is ignored', async () => {
  const {videos, listIds} = await setUpLibrary();
  const loading = videos.loadNextPage();
  videos.reset();
  await loading;
  expect(listIds()).toEqual([]);
});
