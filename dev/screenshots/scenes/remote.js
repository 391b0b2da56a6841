import {
  LONG_TITLE,
  RIGHT_TO_LEFT_TITLE,
  createSampleItem,
  pressButton,
  startCasting,
} from '../actions.js';

const SRT_TEXT =
  '1\n00:00:01,000 --> 00:00:09,000\nThe water is still before the wind wakes.\n';

const setOnReceiver = (page, methodName, argument) =>
  page.evaluate(
    call =>
      window.beamlet.platform.castReceiver[call.methodName](call.argument),
    {methodName, argument},
  );

async function openRemote(page, item, startSec) {
  await startCasting(page, item, startSec);
  await page.getByRole('button', {name: /^Open remote/}).click();
}

async function loadSubtitleFile(page) {
  await page.evaluate(async text => {
    const {files, documentPicker} = window.beamlet.platform;
    documentPicker.enqueueSelection([
      await files.createFile('English.srt', text),
    ]);
  }, SRT_TEXT);
  await pressButton(page, 'Load subtitle file');
}

export const scenes = {
  async playing({page, capture}) {
    await page.evaluate(
      item => window.beamlet.services.casting.queue.addItems([item]),
      createSampleItem(page, 'dunes'),
    );
    await openRemote(page, createSampleItem(page, 'fjords'), 1062);
    await pressButton(page, 'Speed');
    await capture('speed');
    await pressButton(page, 'Close');
    await pressButton(page, 'Sleep timer');
    await capture('sleepTimer');
    await pressButton(page, '30 minutes');
  },

  async subtitleStyle({page, capture}) {
    await openRemote(page, createSampleItem(page, 'ridge'), 20);
    await pressButton(page, 'Subtitles and audio');
    await loadSubtitleFile(page);
    await capture('tracks');
    await pressButton(page, 'Close');
    await pressButton(page, 'Subtitle style');
    await pressButton(page, 'Show subtitles later');
    await page.getByLabel('Text colour: Yellow').click();
  },

  async live({page}) {
    await openRemote(
      page,
      createSampleItem(page, 'harbour', {title: RIGHT_TO_LEFT_TITLE}),
    );
  },

  async music({page}) {
    const track = createSampleItem(page, 'meadow', {
      kind: 'audio',
      title: 'First Light',
      durationSec: 214,
    });
    await openRemote(page, track, 61);
  },

  async photo({page}) {
    const uri = new URL('/site/art/dunes.jpg', page.url()).href;
    const fields = {
      source: 'local',
      kind: 'photo',
      mimeType: 'image/jpeg',
      uri,
      durationSec: null,
    };
    await page.evaluate(
      item => window.beamlet.services.casting.queue.addItems([item]),
      createSampleItem(page, 'meadow', fields),
    );
    await openRemote(page, createSampleItem(page, 'dunes', fields));
  },

  async limitedTv({page}) {
    await page.evaluate(() => {
      window.beamlet.platform.canRunInBackground = false;
    });
    await setOnReceiver(page, 'setCapabilities', {volume: false, rate: false});
    const item = createSampleItem(page, 'fjords', {
      title: LONG_TITLE,
      artUrl: null,
    });
    await openRemote(page, item, 300);
  },

  async loading({page}) {
    await openRemote(page, createSampleItem(page, 'dunes'));
    await setOnReceiver(page, 'setDelay', 60_000);
    await page.evaluate(
      item => void window.beamlet.services.casting.session.castItem(item),
      createSampleItem(page, 'ridge'),
    );
  },

  async failed({page}) {
    const uri = new URL('/site/media/expired.mp4', page.url()).href;
    await setOnReceiver(page, 'failNextLoad', 'loadFailed');
    await openRemote(page, createSampleItem(page, 'dunes', {uri}));
  },
};
