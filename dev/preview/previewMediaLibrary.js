import {createFakeMediaLibrary} from '../fakes/fakeMediaLibrary.js';

const PHOTO_COUNT = 18;
const TRACK_SEC = 24;
const NEWEST_PHOTO_MS = Date.UTC(2026, 7, 23, 18);
const DAY_MS = 86_400_000;

/** Title, clip under /site/media/, its duration in seconds, and photo number. */
const VIDEOS = [
  ['Desert drive', 'dunes.webm', 32, 2],
  ['Moonrise', 'fjords.mp4', 96, 3],
  ['Lake weekend', 'meadow.mp4', 24, 7],
  ['Summit', 'fjords.mp4', 96, 6],
  ['Harbour at dawn', 'fjords.mp4', 96, 4],
  ['First snow', 'meadow.mp4', 24, 5],
  ['Forest trail', 'meadow.mp4', 24, 1],
  ['Evening sail', 'dunes.webm', 32, 0],
];

/** Title, artist and track titles. */
const ALBUMS = [
  [
    'Afterglow',
    'Paper Lanterns',
    ['Golden Hour', 'Slow Bloom', 'Porch Light', 'Last Train Home', 'Embers'],
  ],
  ['Low Tide', 'The Estuary', ['Driftwood', 'Salt Air', 'Undertow']],
  ['Field Notes', 'Amber Radio', ['Copper Wire', 'Harvest', 'Back Roads']],
  ['Night Shift', 'Quiet Orbit', ['Crescent', 'Blue Static']],
];

/** A `MediaLibrary` with sample videos, photos and music. */
export function createPreviewMediaLibrary() {
  const getSampleUrl = name => `${location.origin}/samples/media/${name}`;

  const videos = VIDEOS.map(([title, clipName, durationSec, photoNumber]) => ({
    id: title,
    kind: 'video',
    uri: `${location.origin}/site/media/${clipName}`,
    fileName: `${title}.${clipName.split('.')[1]}`,
    thumbnailUri: getSampleUrl(`photo-${photoNumber}.jpg`),
    durationSec,
  }));
  const photos = Array.from({length: PHOTO_COUNT}, (_, index) => ({
    kind: 'photo',
    uri: getSampleUrl(`photo-${index}.jpg`),
    fileName: `IMG_${2041 - index}.jpg`,
    createdAtMs: NEWEST_PHOTO_MS - index * DAY_MS,
  }));
  const tracks = ALBUMS.flatMap(([album, artist, titles], albumIndex) =>
    titles.map((title, index) => ({
      id: title,
      kind: 'audio',
      uri: getSampleUrl(`track-${index % 2}.mp3`),
      fileName: `${title}.mp3`,
      thumbnailUri: getSampleUrl(`cover-${albumIndex}.jpg`),
      durationSec: TRACK_SEC,
      title,
      artist,
      album,
    })),
  );

  const library = createFakeMediaLibrary();
  library.setAssets([...videos, ...photos, ...tracks]);
  return library;
}
