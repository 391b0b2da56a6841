import sharp from 'sharp';
import {startTestReceiver} from '../../test/support/castReceiver/startTestReceiver.js';
import {
  createAsset,
  createMediaTestApp,
  drawQuadrants,
  readFixture,
  readQuadrants,
} from '../../test/support/createMediaTestApp.js';
import {waitUntil} from '../../test/support/waitUntil.js';
import {createAssetItem} from './mediaItems.js';

const COLORS = ['red', 'lime', 'blue', 'yellow'];

let tv;
let app;

async function startApp(tvOptions) {
  tv = await startTestReceiver(tvOptions);
  app = await createMediaTestApp({tv});
  await app.connectTv();
}

afterEach(async () => {
  await app.close();
  await tv.close();
});

const createVideo = (fileName, fixtureName = 'ten-minutes.mp4') =>
  createAsset(app.platform.files, 'video', fileName, readFixture(fixtureName));

const createTrack = (fileName, fields) =>
  createAsset(
    app.platform.files,
    'audio',
    fileName,
    readFixture('track.mp3'),
    fields,
  );

const getTvTitle = () => tv.getMedia()?.metadata.title;

function waitUntilPlaying(title) {
  return waitUntil(
    () => getTvTitle() === title && tv.getPlayerState() === 'PLAYING',
  );
}

describe('videos', () => {
  test('a video decodes, and seeks through Range requests', async () => {
    await startApp({decode: true});
    const video = await createVideo('Film.mp4');
    await app.casting.session.castItem(createAssetItem(video));
    await waitUntil(async () => (await tv.getDecodedFrameCount()) > 0);
    const frameCount = await tv.getDecodedFrameCount();

    app.casting.session.seek(500);

    await waitUntil(() => tv.getPositionSec() > 500.5);
    expect(await tv.getDecodedFrameCount()).toBeGreaterThan(frameCount);
    expect(tv.getRequests('media').map(({status}) => status)).toContain(206);
  });

  test.each(['My film', 'Take #2', '100% %20 fun?', 'Озеро 湖 بحيرة'])(
    'a file named "%s" reaches the TV',
    async title => {
      await startApp();
      const video = await createVideo(`${title}.mp4`);
      await app.casting.session.castItem(createAssetItem(video));
      expect(getTvTitle()).toBe(title);
      expect(tv.getRequests('media')[0].body.length).toBe(
        readFixture('ten-minutes.mp4').length,
      );
    },
  );

  test.each([
    ['a deleted file', 'Gone.mp4', "The file was deleted or can't be read."],
    ['an AVI file', 'Old.avi', "This TV doesn't support its format or sound."],
  ])('%s is reported and the queue moves on', async (_, fileName, detail) => {
    await startApp();
    const videos = [await createVideo(fileName), await createVideo('Next.mp4')];
    if (fileName === 'Gone.mp4') {
      await app.platform.files.deleteFile(videos[0].uri);
    }
    await app.casting.session.castItems(videos.map(createAssetItem), 0);
    await waitUntilPlaying('Next');
    expect(app.shownNotices).toMatchObject([
      {message: "This video can't be played on the TV", detail},
    ]);
  });
});

describe('music', () => {
  beforeEach(() => startApp());

  test("the TV shows a track's tags and fetches its album art", async () => {
    const artBytes = readFixture('poster.jpg');
    const art = await app.platform.files.createFile('Cover #1.jpg', artBytes);
    const track = await createTrack('01.mp3', {
      title: 'Embers',
      artist: 'Paper Lanterns',
      album: 'Afterglow',
      thumbnailUri: art.uri,
    });
    await app.media.music.castTracks([track]);
    const {body} = await waitUntil(() => tv.getRequests('art')[0]);
    expect(body.equals(artBytes)).toBe(true);
    expect(tv.getMedia().metadata).toMatchObject({
      title: 'Embers',
      artist: 'Paper Lanterns',
      albumName: 'Afterglow',
    });
  });

  test('a track whose album art is missing still plays', async () => {
    const track = await createTrack('A.mp3', {thumbnailUri: 'file:///none'});
    await app.media.music.castTracks([track]);
    expect(app.casting.session.store.getState().state).toBe('playing');
  });

  test('a shuffled album plays each track once', async () => {
    const titles = ['A', 'B', 'C', 'D'];
    const tracks = await Promise.all(
      titles.map(title => createTrack(`${title}.mp3`)),
    );
    const getSession = app.casting.session.store.getState;
    const playedTitles = [];
    app.casting.queue.setShuffle(true);
    await app.media.music.castTracks(tracks);
    while (getSession().state !== 'ended') {
      const {item} = getSession();
      playedTitles.push(getTvTitle());
      tv.finishItem();
      await waitUntil(() =>
        getSession().item === item
          ? getSession().state === 'ended' && !getSession().hasNext
          : getSession().state === 'playing',
      );
    }
    expect(playedTitles.sort()).toEqual(titles);
  });

  test('Undo brings back the queue that an album replaced', async () => {
    const {queue} = app.casting;
    queue.addItems([createAssetItem(await createVideo('Film.mp4'))]);
    await app.media.music.castTracks([await createTrack('A.mp3')]);
    app.shownNotices.at(-1).action.onPress();
    expect(queue.store.getState().items).toMatchObject([{title: 'Film'}]);
  });
});

describe('photos', () => {
  beforeEach(() => startApp());

  async function openPhoto(image) {
    const {files} = app.platform;
    const bytes = await image.toBuffer();
    const photo = await createAsset(files, 'photo', 'Photo.jpg', bytes);
    await app.media.photoViewer.openPhotos([photo], 0);
  }

  const getTvImage = () => tv.getRequests('image').at(-1).body;

  test('EXIF orientation is applied at TV size', async () => {
    await openPhoto(drawQuadrants(COLORS).withMetadata({orientation: 6}));
    expect(await readQuadrants(getTvImage())).toEqual({
      width: 810,
      height: 1080,
      colors: ['blue', 'red', 'yellow', 'lime'],
    });
  });

  test('nothing that the TV fetches holds the location', async () => {
    const location = {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'};
    await openPhoto(drawQuadrants(COLORS).withExif({IFD3: location}));
    const metadata = await Promise.all(
      tv.getRequests().map(({body}) => sharp(body).metadata()),
    );
    expect(metadata.map(({exif}) => exif)).toEqual([undefined]);
  });

  test('a zoom into a turned photo shows the visible region', async () => {
    await openPhoto(drawQuadrants(COLORS));
    await app.media.photoViewer.rotatePhoto();
    await app.media.photoViewer.setRegion({x: 0, y: 0, width: 1, height: 0.5});
    expect((await readQuadrants(getTvImage())).colors).toEqual([
      'blue',
      'red',
      'blue',
      'red',
    ]);
  });
});
