import {createFakeMediaLibrary} from '../../dev/fakes/fakeMediaLibrary.js';
import {createMusic, MAX_QUEUED_TRACKS} from './createMusic.js';

function setUpMusic({trackCount, isShuffled = false}) {
  const tracks = Array.from({length: trackCount}, (_, index) => ({
    id: String(index),
    kind: 'audio',
    uri: `track${index}`,
    fileName: `track${index}.mp3`,
  }));
  const mediaLibrary = createFakeMediaLibrary();
  mediaLibrary.setPermission('audio', 'granted');
  mediaLibrary.setAssets(tracks);
  const queued = {};
  const casting = {
    queue: {store: {getState: () => ({isShuffled})}},
    session: {
      castItems(items, startIndex) {
        queued.indexes = items.map(item => Number(item.assetId));
        queued.firstPlayed = queued.indexes[startIndex];
      },
    },
  };
  const music = createMusic({mediaLibrary, casting, notices: {}});
  return {music, tracks, mediaLibrary, queued};
}

test('a chosen track is queued with the whole of a small library', async () => {
  const {music, tracks, queued} = setUpMusic({trackCount: 4});
  await music.castLibraryTrack(tracks[2], 2);
  expect(queued).toEqual({indexes: [0, 1, 2, 3], firstPlayed: 2});
});

test('a chosen track is queued with its neighbours in a large library', async () => {
  const {music, tracks, queued} = setUpMusic({trackCount: 5000});
  await music.castLibraryTrack(tracks[3000], 3000);
  expect(queued.firstPlayed).toBe(3000);
  expect([queued.indexes[0], queued.indexes.at(-1)]).toEqual([2900, 3899]);
});

test('a chosen track is cast alone when the library cannot be read', async () => {
  const {music, tracks, mediaLibrary, queued} = setUpMusic({trackCount: 4});
  mediaLibrary.setPermission('audio', 'denied');
  await music.castLibraryTrack(tracks[2], 2);
  expect(queued).toEqual({indexes: [2], firstPlayed: 2});
});

test('shuffling a large library draws from all of it, in library order', async () => {
  const {music, queued} = setUpMusic({trackCount: 5000, isShuffled: true});
  await music.castAllTracks();
  expect(new Set(queued.indexes).size).toBe(MAX_QUEUED_TRACKS);
  expect(queued.indexes).toEqual([...queued.indexes].sort((a, b) => a - b));
  expect(queued.indexes.at(-1)).toBeGreaterThan(4000);
});
