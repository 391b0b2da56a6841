import sharp from 'sharp';
import {startTestReceiver} from '../../../test/support/castReceiver/startTestReceiver.js';
import {
  createMediaTestApp,
  drawQuadrants,
  readFixture,
  readQuadrants,
} from '../../../test/support/createMediaTestApp.js';
import {waitUntil} from '../../../test/support/waitUntil.js';

const LINK = 'https://films.example/1';
const COLORS = ['red', 'lime', 'blue', 'yellow'];

let tv;
let app;

beforeEach(async () => {
  tv = await startTestReceiver();
  app = await createMediaTestApp({tv});
});

afterEach(async () => {
  await app.close();
  await tv.close();
});

const describeFile = name => ({uri: name, name, mimeType: null, size: 1});
const getOffer = () => app.media.fileIntake.store.getState().offer;
const listImports = () => app.platform.files.listImportedFiles();
const listTabUrls = () =>
  app.browser.tabs.store.getState().tabs.map(tab => tab.url);

function sendShare(text, files = []) {
  app.platform.shareIntake.sendShare({text, files});
}

/** Resolves to the offered files, whose originals are `files[].uri`. */
async function shareVideos(names, fixtureName = 'three-seconds.mp4') {
  const files = await Promise.all(
    names.map(name =>
      app.platform.files.createFile(name, readFixture(fixtureName)),
    ),
  );
  sendShare(null, files);
  return getOffer().mediaFiles;
}

describe('a share', () => {
  test('with a link in a sentence opens a tab', () => {
    sendShare(`Look at ${LINK}!`);
    expect(listTabUrls()).toContain(LINK);
  });

  test('that started the app opens a tab', async () => {
    app = await app.restart(platform =>
      platform.shareIntake.sendShare({text: LINK, files: []}),
    );
    expect(listTabUrls()).toContain(LINK);
  });

  test('of a file that started the app is offered', async () => {
    const share = {text: null, files: [describeFile('a.mp4')]};
    app = await app.restart(platform => platform.shareIntake.sendShare(share));
    expect(getOffer().mediaFiles).toMatchObject([{name: 'a.mp4'}]);
  });

  test('with a link and its preview picture opens the link', () => {
    sendShare(LINK, [describeFile('preview.png')]);
    expect(listTabUrls()).toContain(LINK);
  });

  test('of text without a link says so', () => {
    sendShare('Hello');
    expect(app.shownNotices).toMatchObject([{message: 'No link found'}]);
  });

  test('of several files offers them by kind', () => {
    sendShare(null, ['a.mp4', 'b.jpg', 'c.mp3', 'd.m3u'].map(describeFile));
    expect(getOffer()).toMatchObject({
      mediaFiles: [{kind: 'video'}, {kind: 'photo'}, {kind: 'audio'}],
      playlistFiles: [{name: 'd.m3u'}],
    });
  });

  test('of several playlists offers each', () => {
    sendShare(null, ['a.m3u', 'b.m3u8'].map(describeFile));
    expect(getOffer().playlistFiles).toHaveLength(2);
  });

  test('joins an earlier one that has not been shown yet', async () => {
    app = await app.restart(({shareIntake}) => {
      shareIntake.sendShare({text: null, files: [describeFile('a.mp4')]});
      shareIntake.sendShare({text: null, files: [describeFile('b.mp4')]});
    });
    expect(getOffer().mediaFiles).toMatchObject([
      {name: 'a.mp4'},
      {name: 'b.mp4'},
    ]);
  });

  test('of an unusable file names it', () => {
    sendShare(null, [describeFile('notes.pdf')]);
    expect(app.shownNotices).toMatchObject([
      {message: "Can't open “notes.pdf”", isError: true},
    ]);
  });
});

test('cancelling the picker offers nothing', async () => {
  await app.media.fileIntake.pickFiles();
  expect(getOffer()).toBeNull();
});

test('a queued file plays after a restart, when its original is gone', async () => {
  const files = await shareVideos(['Clip.mp4']);
  await app.media.fileIntake.queueFiles(files);
  await app.platform.files.deleteFile(files[0].uri);
  app = await app.restart();
  await app.connectTv();
  await app.casting.session.playNext();
  expect(tv.getRequests('media')[0].body).toEqual(
    readFixture('three-seconds.mp4'),
  );
});

test('a file that cannot be imported is reported and the others are queued', async () => {
  const files = await shareVideos(['Gone.mp4', 'Kept.mp4']);
  await app.platform.files.deleteFile(files[0].uri);
  await app.media.fileIntake.queueFiles(files);
  expect(app.casting.queue.store.getState().items).toMatchObject([
    {title: 'Kept'},
  ]);
  expect(app.shownNotices.at(-1).message).toBe(
    "Couldn't add “Gone.mp4” to Up Next",
  );
});

test('a file is cast from where it is when the disk is full', async () => {
  const files = await shareVideos(['Clip.mp4']);
  jest.spyOn(app.platform.files, 'importFile').mockRejectedValue(new Error());
  await app.media.fileIntake.castFiles(files);
  expect(app.casting.session.store.getState().pendingItem.uri).toBe(
    files[0].uri,
  );
});

describe('a shared photo', () => {
  async function sharePhoto(bytes) {
    sendShare(null, [await app.platform.files.createFile('Lake.tiff', bytes)]);
    return getOffer().mediaFiles;
  }

  async function playQueuedPhoto(image) {
    const files = await sharePhoto(await image.toBuffer());
    await app.media.fileIntake.queueFiles(files);
    await app.platform.files.deleteFile(files[0].uri);
    app = await app.restart();
    await app.connectTv();
    await app.casting.session.playNext();
    return tv.getRequests('image').at(-1).body;
  }

  test('plays from Up Next at TV size after a restart', async () => {
    const body = await playQueuedPhoto(drawQuadrants(COLORS).tiff());
    expect(await readQuadrants(body)).toEqual({
      width: 1440,
      height: 1080,
      colors: COLORS,
    });
  });

  test('is queued without its location', async () => {
    const location = {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'};
    const body = await playQueuedPhoto(
      drawQuadrants(COLORS).withExif({IFD3: location}),
    );
    expect((await sharp(body).metadata()).exif).toBeUndefined();
  });

  test('leaves no rendered file once it is queued', async () => {
    const {files, imageRenderer} = app.platform;
    const bytes = await drawQuadrants(COLORS).toBuffer();
    await app.media.fileIntake.queueFiles(await sharePhoto(bytes));
    expect(await files.getInfo(imageRenderer.renders[0].uri)).toBeNull();
  });

  test('that cannot be decoded is reported instead of cast', async () => {
    await app.media.fileIntake.castFiles(await sharePhoto('damaged'));
    expect(app.casting.session.store.getState().pendingItem).toBeNull();
    expect(app.shownNotices.at(-1).message).toBe("Couldn't cast “Lake.tiff”");
  });
});

describe('at the next start, an imported file', () => {
  async function playImportedFile() {
    const files = await shareVideos(['Film.mp4'], 'ten-minutes.mp4');
    await app.connectTv();
    await app.media.fileIntake.castFiles(files);
    await waitUntil(
      () => app.casting.session.store.getState().state === 'playing',
    );
  }

  test('is deleted when nothing refers to it', async () => {
    await app.media.fileIntake.queueFiles(await shareVideos(['Clip.mp4']));
    app.casting.queue.clear();
    app = await app.restart();
    expect(await listImports()).toEqual([]);
  });

  test('is kept while the TV is playing it', async () => {
    await playImportedFile();
    app = await app.restart();
    expect(await listImports()).toHaveLength(1);
  });

  test('is kept while it has a resume point', async () => {
    await playImportedFile();
    app.casting.session.seek(240);
    await waitUntil(() => tv.getPositionSec() >= 240);
    await app.casting.session.stopCasting();
    app = await app.restart();
    expect(await listImports()).toHaveLength(1);
  });

  test('is kept while a record is unreadable', async () => {
    await app.media.fileIntake.queueFiles(await shareVideos(['Clip.mp4']));
    app = await app.restart(({keyValueStore}) =>
      keyValueStore.setItem('beamlet:queue', 'damaged'),
    );
    expect(await listImports()).toHaveLength(1);
  });
});
