import {
  addResumePoints,
  connectTv,
  LONG_TITLE,
  pressButton,
  RIGHT_TO_LEFT_TITLE,
  selectTab,
} from '../actions.js';

const SEGMENTS = ['Videos', 'Photos', 'Music'];

async function openMedia(page, permission, segment = 'Videos') {
  await page.evaluate(newPermission => {
    const {mediaLibrary} = window.beamlet.platform;
    mediaLibrary.setPermission('photo', newPermission);
    mediaLibrary.setPermission(
      'audio',
      newPermission === 'limited' ? 'unavailable' : newPermission,
    );
  }, permission);
  await selectTab(page, 'Media');
  await selectTab(page, segment);
}

async function captureSegments({page, capture}, name) {
  for (const segment of SEGMENTS.slice(1)) {
    await selectTab(page, segment);
    await capture(`${name}-${segment.toLowerCase()}`);
  }
  await selectTab(page, SEGMENTS[0]);
}

function setAssets(page, assets) {
  return page.evaluate(
    newAssets => window.beamlet.platform.mediaLibrary.setAssets(newAssets),
    assets,
  );
}

const getSampleUrl = (page, name) =>
  new URL(`/samples/media/${name}`, page.url()).href;

function createUnusualAssets(page) {
  const titles = [LONG_TITLE, RIGHT_TO_LEFT_TITLE, 'No picture', '夏の旅 #2'];
  return ['video', 'photo', 'audio'].flatMap(kind =>
    titles.map((title, index) => {
      const uri = getSampleUrl(page, `photo-${index === 2 ? 99 : index}.jpg`);
      return {
        id: `${kind}-${index}`,
        kind,
        uri,
        thumbnailUri: uri,
        fileName: title,
        durationSec: index === 2 ? null : 7384,
        ...(kind === 'audio' && {
          album: title,
          artist: index === 2 ? null : title,
        }),
      };
    }),
  );
}

/** @param {[name: string, sampleName: string, size: number][]} fileRows */
function shareFiles(page, fileRows) {
  const files = fileRows.map(([name, sampleName, size]) => ({
    uri: getSampleUrl(page, sampleName),
    name,
    mimeType: null,
    size,
  }));
  return page.evaluate(
    share => window.beamlet.platform.shareIntake.sendShare(share),
    {text: null, files},
  );
}

export const scenes = {
  async videos({page, capture}) {
    await addResumePoints(page);
    await openMedia(page, 'granted');
    await capture('videos-idle');
    await connectTv(page);
    await pressButton(page, 'Cast Desert drive');
    await capture('videos-casting');
    await pressButton(page, 'More options for Moonrise');
  },

  async viewer({page, capture}) {
    await openMedia(page, 'granted', 'Photos');
    await capture('photos');
    await pressButton(page, 'Open photo IMG_2041');
    await capture('viewer-no-tv');
    await connectTv(page);
    const {width, height} = page.viewportSize();
    await page.mouse.move(width * 0.8, height / 2);
    await page.mouse.down();
    await page.mouse.move(width * 0.3, height / 2, {steps: 8});
    await capture('viewer-swiping');
    await page.mouse.up();
    await page.getByRole('heading', {name: 'IMG_2040'}).waitFor();
    await pressButton(page, 'Rotate');
    await capture('viewer-rotated');
    await pressButton(page, 'Next photo');
    await page.mouse.dblclick(width * 0.4, height / 2, {delay: 40});
    await capture('viewer-zoomed');
    await pressButton(page, 'Slideshow speed, 5 seconds per photo');
    await capture('viewer-interval');
    await pressButton(page, 'Start slideshow');
    await capture('viewer-slideshow');
    await pressButton(page, 'Close photo');
  },

  async music({page, capture}) {
    await openMedia(page, 'granted', 'Music');
    await connectTv(page);
    await pressButton(page, 'Shuffle');
    await pressButton(page, 'Cast Slow Bloom');
    await capture('music-tracks');
    await pressButton(page, 'Albums');
    await capture('music-albums');
    await pressButton(page, 'Open album Afterglow');
  },

  async 'unusual-titles'({page, capture}) {
    await setAssets(page, createUnusualAssets(page));
    await openMedia(page, 'granted');
    await captureSegments({page, capture}, 'unusual-titles');
    await selectTab(page, 'Music');
    await pressButton(page, 'Albums');
    await capture('unusual-titles-albums');
    await pressButton(page, `Open album ${LONG_TITLE}`);
    await capture('unusual-titles-album');
    await pressButton(page, 'Back');
    await selectTab(page, 'Photos');
    await pressButton(page, 'Open photo No picture');
    await capture('viewer-broken');
    await pressButton(page, 'Close photo');
    await selectTab(page, 'Videos');
  },

  async 'not-asked'(scene) {
    await openMedia(scene.page, 'notAsked');
    await captureSegments(scene, 'not-asked');
  },

  async limited(scene) {
    await openMedia(scene.page, 'limited');
    await captureSegments(scene, 'limited');
  },

  denied: ({page}) => openMedia(page, 'denied', 'Photos'),

  async empty({page}) {
    await setAssets(page, []);
    await openMedia(page, 'granted');
  },

  async loading(scene) {
    await scene.page.evaluate(() => {
      window.beamlet.platform.mediaLibrary.beforeQuery = () =>
        new Promise(() => {});
    });
    await openMedia(scene.page, 'granted');
    await captureSegments(scene, 'loading');
  },

  async error({page}) {
    await page.evaluate(() => {
      window.beamlet.platform.mediaLibrary.beforeQuery = () =>
        Promise.reject(new Error('Query failed'));
    });
    await openMedia(page, 'granted');
  },

  async 'queued-photos'({page, capture}) {
    await shareFiles(
      page,
      [0, 1, 2, 3].map(index => [
        `IMG_204${index}.jpg`,
        `photo-${index}.jpg`,
        3e6,
      ]),
    );
    await capture('share-photos');
    await pressButton(page, 'Add to Up Next');
    await selectTab(page, 'Queue');
  },

  async share({page, capture}) {
    await shareFiles(page, [['Lake weekend.mp4', 'track-0.mp3', 184e6]]);
    await capture('share-video');
    await pressButton(page, 'Close');
    await shareFiles(page, [['IMG_2041.jpg', 'photo-0.jpg', 3e6]]);
    await capture('share-photo');
    await pressButton(page, 'Close');
    await shareFiles(page, [
      ['Home channels.m3u', 'channels.m3u', 2e4],
      ['Radio.m3u', 'radio.m3u', 2e4],
    ]);
    await capture('share-playlists');
    await pressButton(page, 'Close');
    await shareFiles(page, [
      [`${LONG_TITLE}.mkv`, 'track-0.mp3', 2.4e9],
      [`${RIGHT_TO_LEFT_TITLE}.mp3`, 'track-1.mp3', 6.2e6],
      ['IMG_2040.jpg', 'photo-1.jpg', 3e6],
      ['IMG_2039.jpg', 'photo-2.jpg', 3e6],
      ['IMG_2038.jpg', 'photo-3.jpg', 3e6],
      ['Home channels.m3u', 'channels.m3u', 2e4],
    ]);
  },
};
