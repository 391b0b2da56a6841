import {createStore} from 'zustand/vanilla';
import {createSettings} from '../../settings/createSettings.js';
import {createPagedList, PAGE_SIZE} from '../library/createPagedList.js';
import {createPhotoViewer} from './createPhotoViewer.js';

const RENDER_MS = 100;
const TV = {id: 'tv', isAudioOnly: false};
const PLAYING_VIDEO = {state: 'playing', item: {kind: 'video', uri: 'film'}};

const createPhotos = count =>
  Array.from({length: count}, (_, index) => ({
    id: `photo${index}`,
    uri: `photo${index}`,
    fileName: `photo${index}.jpg`,
  }));

function setUpViewer(sessionState, photos = createPhotos(5)) {
  const renderedUris = [];
  const existingUris = new Set();
  const castUris = [];
  const platform = {
    imageRenderer: {
      async renderJpeg(uri, {quarterTurns, region}) {
        await new Promise(resolve => setTimeout(resolve, RENDER_MS));
        if (uri === 'deleted') {
          throw new Error(`${uri} is missing`);
        }
        const renderedUri = `${uri} ${quarterTurns * 90}° ${region.width}`;
        renderedUris.push(renderedUri);
        existingUris.add(renderedUri);
        return renderedUri;
      },
    },
    files: {deleteFile: async uri => existingUris.delete(uri)},
  };
  const session = {
    store: createStore(() => ({
      state: 'idle',
      receiver: TV,
      item: null,
      pendingItem: null,
      ...sessionState,
    })),
    async castItem(item) {
      castUris.push(item.uri);
      const {receiver} = session.store.getState();
      session.store.setState(
        receiver ? {item, state: 'playing'} : {pendingItem: item},
      );
    },
  };
  const settings = createSettings({});
  const notices = {show: jest.fn()};
  const viewer = createPhotoViewer({platform, session, settings, notices});
  viewer.openPhotos(photos, 0);
  return {
    viewer,
    session,
    settings,
    notices,
    castUris,
    renderedUris,
    existingUris,
  };
}

const finishRenders = () => jest.advanceTimersByTimeAsync(5 * RENDER_MS);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the TV', () => {
  test('follows a zoom and a rotation', async () => {
    const {viewer, castUris} = setUpViewer();
    await finishRenders();
    viewer.setRegion({x: 0, y: 0, width: 0.5, height: 1});
    await finishRenders();
    viewer.rotatePhoto();
    await finishRenders();
    expect(castUris).toEqual(['photo0 0° 1', 'photo0 0° 0.5', 'photo0 90° 1']);
  });

  test('gets the next photo without waiting for a render', async () => {
    const {viewer, castUris} = setUpViewer();
    await finishRenders();
    viewer.showPhoto(1);
    await jest.advanceTimersByTimeAsync(0);
    expect(castUris.at(-1)).toBe('photo1 0° 1');
  });

  test('gets only the last photo of fast swipes', async () => {
    const {viewer, castUris, renderedUris} = setUpViewer({}, createPhotos(9));
    for (const index of [1, 2, 3, 4, 5, 6]) {
      await jest.advanceTimersByTimeAsync(10);
      viewer.showPhoto(index);
    }
    await finishRenders();
    expect(castUris).toEqual(['photo6 0° 1']);
    expect(renderedUris).toEqual(['photo0 0° 1', 'photo6 0° 1', 'photo7 0° 1']);
  });

  test('gets the open photo when it connects', async () => {
    const {session, castUris} = setUpViewer({receiver: null});
    await finishRenders();
    session.store.setState({receiver: TV});
    await finishRenders();
    expect(castUris).toEqual(['photo0 0° 1']);
  });

  test('gets a requested photo once when it connects', async () => {
    const {viewer, session, castUris} = setUpViewer({receiver: null});
    viewer.castPhoto();
    await finishRenders();
    session.store.setState({receiver: TV});
    await finishRenders();
    expect(castUris).toEqual(['photo0 0° 1']);
  });

  test('keeps playing a video while photos are browsed', async () => {
    const {viewer, castUris} = setUpViewer(PLAYING_VIDEO);
    viewer.showPhoto(1);
    await finishRenders();
    expect(castUris).toEqual([]);
  });

  test('leaves a video on request, for the photo swiped to meanwhile', async () => {
    const {viewer, castUris} = setUpViewer(PLAYING_VIDEO);
    viewer.castPhoto();
    viewer.showPhoto(1);
    await finishRenders();
    expect(castUris).toEqual(['photo1 0° 1']);
  });

  test('gets nothing after the viewer is closed', async () => {
    const {viewer, castUris} = setUpViewer();
    viewer.closeViewer();
    await finishRenders();
    expect(castUris).toEqual([]);
  });
});

describe('rendered files', () => {
  test('only the one on the TV outlives the viewer', async () => {
    const {viewer, existingUris} = setUpViewer();
    await finishRenders();
    viewer.showPhoto(1);
    await finishRenders();
    viewer.closeViewer();
    await finishRenders();
    expect([...existingUris]).toEqual(['photo1 0° 1']);
  });

  test('the last one is deleted when casting stops', async () => {
    const {viewer, session, existingUris} = setUpViewer();
    await finishRenders();
    viewer.closeViewer();
    session.store.setState({item: null, receiver: null});
    await finishRenders();
    expect([...existingUris]).toEqual([]);
  });
});

describe('the slideshow', () => {
  const getIndex = viewer => viewer.store.getState().index;

  test('shows each photo for the interval and starts over', async () => {
    const {viewer, castUris} = setUpViewer({}, createPhotos(2));
    await finishRenders();
    viewer.setSlideshowInterval(3);
    viewer.setSlideshowRunning(true);
    await jest.advanceTimersByTimeAsync(2999);
    expect(castUris).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(3001);
    expect(castUris).toEqual(['photo0 0° 1', 'photo1 0° 1', 'photo0 0° 1']);
  });

  test('gives a photo chosen by hand the whole interval', async () => {
    const {viewer} = setUpViewer({receiver: null});
    viewer.setSlideshowRunning(true);
    await jest.advanceTimersByTimeAsync(4000);
    viewer.showPhoto(3);
    await jest.advanceTimersByTimeAsync(4999);
    expect(getIndex(viewer)).toBe(3);
  });

  test('reports a deleted photo and moves on', async () => {
    const photos = createPhotos(3);
    photos[1].uri = 'deleted';
    const {viewer, castUris, notices} = setUpViewer({}, photos);
    viewer.setSlideshowRunning(true);
    await jest.advanceTimersByTimeAsync(11_000);
    expect(notices.show.mock.calls).toMatchObject([
      [{message: "This photo can't be shown on the TV"}],
    ]);
    expect(castUris).toEqual(['photo0 0° 1', 'photo2 0° 1']);
  });

  test('stops when other photos are opened', () => {
    const {viewer} = setUpViewer();
    viewer.setSlideshowRunning(true);
    viewer.openPhotos(createPhotos(1), 0);
    expect(viewer.store.getState().isSlideshowRunning).toBe(false);
  });

  test('stops when the viewer is closed', async () => {
    const {viewer} = setUpViewer();
    viewer.setSlideshowRunning(true);
    viewer.closeViewer();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(getIndex(viewer)).toBe(0);
  });

  test.each([
    [1, 3],
    [99, 30],
  ])('limits an interval of %i s to %i s', (intervalSec, expectedSec) => {
    const {viewer, settings} = setUpViewer();
    viewer.setSlideshowInterval(intervalSec);
    expect(settings.store.getState().slideshowSec).toBe(expectedSec);
  });
});

test('loads the next page of photos near the end of the loaded ones', async () => {
  const {viewer} = setUpViewer({receiver: null});
  const allPhotos = createPhotos(3 * PAGE_SIZE);
  const list = createPagedList(async ({offset, limit}) =>
    allPhotos.slice(offset, offset + limit),
  );
  await list.loadNextPage();
  await viewer.openPhotos(list.store.getState().items, PAGE_SIZE - 1, list);
  expect(viewer.store.getState().photos).toHaveLength(2 * PAGE_SIZE);
});
