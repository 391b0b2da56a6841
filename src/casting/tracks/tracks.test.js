import {
  advanceSec,
  createVideo,
  startFakeCasting,
  useFakeTimers,
  waitForReplies,
} from '../../../test/support/casting/fakeCasting.js';
import {MAX_SUBTITLE_BYTES} from '../../formats/subtitles.js';
import {MAX_STORED_SUBTITLE_COUNT} from './createSelectionStore.js';

useFakeTimers();

const SRT = '1\n00:00:05,000 --> 00:00:07,000\nHello, world\n';
const PAGE_TRACK = {
  url: 'https://videos.test/en.vtt',
  label: 'English',
  language: 'en',
};

const createTrack = (id, type, name, isActive = false) => ({
  id,
  type,
  name,
  language: null,
  isActive,
  isExternal: false,
});
const STREAM_TRACKS = [
  createTrack(1, 'audio', 'English', true),
  createTrack(2, 'audio', 'Svenska'),
  createTrack(3, 'text', 'Deutsch'),
];

const getSentSubtitle = app => app.delivery.preparedOptions.at(-1).subtitle;
const getLoadCount = app => app.delivery.preparedOptions.length;
const getActiveTrackNames = app =>
  app.tv
    .getStatus()
    .tracks.filter(({isActive}) => isActive)
    .map(({name}) => name);
const listSubtitleKeys = app =>
  [...app.platform.keyValueStore.rows.keys()].filter(key =>
    key.includes('subtitle:'),
  );

async function startPlaying({tracks = [], capabilities, ...fields} = {}) {
  const app = await startFakeCasting({capabilities});
  app.tv.setTracks(tracks);
  await app.cast(createVideo('film', fields), {startSec: 100});
  return app;
}

async function pickFile(app, content = SRT) {
  const {documentPicker, files} = app.platform;
  documentPicker.enqueueSelection([files.createFile('film.srt', content)]);
  app.tracks.pickSubtitleFile();
  await waitForReplies();
}

async function setOffset(app, offsetSec) {
  app.tracks.updateSubtitleStyle({offsetSec});
  await advanceSec(1.5);
}

describe('a subtitle file', () => {
  test('is converted, sent with a load at the position, and listed', async () => {
    const app = await startPlaying();
    await pickFile(app);
    expect(getSentSubtitle(app).text).toMatch(/^WEBVTT[^]*05\.000 --> /);
    expect(app.tv.getLoadedMedia().options.startSec).toBeCloseTo(100.4, 0);
    expect(app.getTracks()).toMatchObject({
      subtitleOptions: [{id: 'file', label: 'film.srt', origin: 'file'}],
      activeSubtitleId: 'file',
      subtitlePreviewText: 'Hello, world',
    });
  });

  test('goes to a TV that reads SRT as SRT', async () => {
    const app = await startPlaying({capabilities: {subtitleFormat: 'srt'}});
    await pickFile(app);
    expect(getSentSubtitle(app)).toEqual({
      format: 'srt',
      text: expect.stringContaining('00:00:05,000'),
    });
  });

  test.each([
    ['is not subtitles', '<html></html>'],
    ['is over 2 MB', SRT.padEnd(MAX_SUBTITLE_BYTES + 1, '\n')],
  ])('that %s is refused and changes nothing', async (_name, content) => {
    const app = await startPlaying();
    await pickFile(app, content);
    expect(app.getLastNotice().message).toBe('Invalid subtitle file');
    expect(getLoadCount(app)).toBe(1);
  });

  test('with undecodable bytes raises a notice about its encoding', async () => {
    const app = await startPlaying();
    await pickFile(app, `${SRT}\uFFFD`);
    expect(app.getLastNotice().detail).toMatch(/Text encoding/);
  });

  test('is decoded again with the chosen encoding', async () => {
    const app = await startPlaying();
    const timing = new TextEncoder().encode('00:00:05,000 --> 00:00:07,000\n');
    await pickFile(app, Uint8Array.from([...timing, 0xc4, 0xe0]));
    app.tracks.setSubtitleEncoding('windows-1251');
    await waitForReplies();
    expect(getSentSubtitle(app).text).toContain('Да');
  });

  test('turns off and on again without a load', async () => {
    const app = await startPlaying();
    await pickFile(app);
    app.tracks.selectSubtitle(null);
    await waitForReplies();
    expect(getActiveTrackNames(app)).toEqual([]);
    app.tracks.selectSubtitle('file');
    await waitForReplies();
    expect(getActiveTrackNames(app)).toEqual(['Subtitles']);
    expect(getLoadCount(app)).toBe(2);
  });

  test('turns off by a load on a TV that cannot switch tracks', async () => {
    const app = await startPlaying({capabilities: {tracks: false}});
    await pickFile(app);
    app.tracks.selectSubtitle(null);
    await waitForReplies();
    expect(app.tv.getLoadedMedia().subtitleUrl).toBeNull();
  });

  test('that the phone cannot serve leaves the video playing', async () => {
    const app = await startPlaying();
    app.delivery.errorCode = 'serverUnavailable';
    await pickFile(app);
    expect(app.getSession().state).toBe('playing');
    expect(app.getTracks().activeSubtitleId).toBeNull();
    expect(app.getLastNotice().isError).toBe(true);
  });

  test('does not carry over to the next item', async () => {
    const app = await startPlaying();
    await pickFile(app);
    await setOffset(app, 2);
    await app.cast(createVideo('other'));
    expect(app.getTracks()).toMatchObject({
      subtitleOptions: [],
      subtitleStyle: {offsetSec: 0},
    });
  });
});

describe('the offset', () => {
  test('reloads once after a run of taps', async () => {
    const app = await startPlaying();
    await pickFile(app);
    for (let step = 1; step <= 10; step += 1) {
      app.tracks.updateSubtitleStyle({offsetSec: step * 0.1});
      await advanceSec(0.2);
    }
    await advanceSec(1);
    expect(getLoadCount(app)).toBe(3);
    expect(getSentSubtitle(app).text).toMatch(/06\.000 --> /);
  });

  test('keeps the pause state, speed and audio track', async () => {
    const app = await startPlaying({tracks: STREAM_TRACKS});
    await pickFile(app);
    app.tracks.selectAudio('stream:1');
    app.session.setSpeed(1.5);
    app.session.pause();
    await advanceSec(5);
    await setOffset(app, 1);
    expect(app.tv.getStatus()).toMatchObject({state: 'paused', rate: 1.5});
    expect(getActiveTrackNames(app)).toEqual(['Svenska', 'Subtitles']);
  });

  test('is limited to 10 s', async () => {
    const app = await startPlaying();
    await setOffset(app, -25);
    expect(app.getTracks().subtitleStyle.offsetSec).toBe(-10);
  });
});

describe('storage', () => {
  test('Resume restores the file and its offset after a restart', async () => {
    const app = await startPlaying();
    await pickFile(app);
    await setOffset(app, 1);
    app.session.stopCasting();
    await app.restartApp();
    app.resumePoints.resumeItem(app.getPoints()[0].itemKey);
    await app.connect();
    expect(getSentSubtitle(app).text).toMatch(/06\.000 --> /);
  });

  test('a rejoin lists the file without loading again', async () => {
    const app = await startPlaying();
    await pickFile(app);
    await app.restartApp();
    expect(app.getTracks().activeSubtitleId).toBe('file');
    expect(getLoadCount(app)).toBe(0);
  });

  test('only the latest files are kept', async () => {
    const app = await startPlaying();
    for (let count = 0; count <= MAX_STORED_SUBTITLE_COUNT; count += 1) {
      await pickFile(app);
    }
    expect(listSubtitleKeys(app)).toHaveLength(MAX_STORED_SUBTITLE_COUNT);
  });

  test('clearing Continue Watching deletes the files', async () => {
    const app = await startPlaying();
    await pickFile(app);
    app.session.stopCasting();
    await app.resumePoints.clear();
    expect(listSubtitleKeys(app)).toEqual([]);
  });
});

describe('the style', () => {
  test('changes on the TV without a load', async () => {
    const app = await startPlaying();
    app.tracks.updateSubtitleStyle({sizePct: 150, color: '#FFFF00'});
    await waitForReplies();
    expect(app.tv.getSubtitleStyle()).toMatchObject({
      sizePct: 150,
      color: '#FFFF00',
    });
    expect(getLoadCount(app)).toBe(1);
  });

  test('goes with later loads, also after a restart', async () => {
    const app = await startPlaying();
    app.tracks.updateSubtitleStyle({sizePct: 150});
    await app.restartApp();
    await app.cast(createVideo('other'));
    expect(app.tv.getLoadedMedia().options.subtitleStyle.sizePct).toBe(150);
  });
});

describe('other tracks', () => {
  test("a page's track is downloaded and sent", async () => {
    const app = await startPlaying({subtitleTracks: [PAGE_TRACK]});
    app.delivery.subtitleTextByUrl[PAGE_TRACK.url] = SRT;
    app.tracks.selectSubtitle(app.getTracks().subtitleOptions[0].id);
    await waitForReplies();
    expect(getSentSubtitle(app).text).toContain('Hello, world');
  });

  test("a page's track that cannot be downloaded raises a notice", async () => {
    const app = await startPlaying({subtitleTracks: [PAGE_TRACK]});
    await app.tracks.selectSubtitle(app.getTracks().subtitleOptions[0].id);
    expect(app.getLastNotice().message).toBe("Couldn't load these subtitles");
  });

  test("a stream's subtitles switch without a load", async () => {
    const app = await startPlaying({tracks: STREAM_TRACKS});
    app.tracks.selectSubtitle(app.getTracks().subtitleOptions[0].id);
    await waitForReplies();
    expect(getActiveTrackNames(app)).toContain('Deutsch');
    expect(getLoadCount(app)).toBe(1);
  });

  test('audio that the TV does not list switches by a reduced playlist', async () => {
    const app = await startPlaying({query: 'variants'});
    app.tracks.selectAudio(app.getTracks().audioOptions[1].id);
    await waitForReplies();
    expect(app.delivery.preparedOptions.at(-1).audioRenditionId).toBe('sv');
  });

  test('audio that the TV refuses to switch does too', async () => {
    const app = await startPlaying({query: 'variants', tracks: STREAM_TRACKS});
    jest
      .spyOn(app.tv, 'selectTrack')
      .mockRejectedValue({code: 'commandRejected'});
    app.tracks.selectAudio(app.getTracks().audioOptions[1].id);
    await waitForReplies();
    expect(app.delivery.preparedOptions.at(-1).audioRenditionId).toBe('sv');
  });

  test('a quality is chosen by its height', async () => {
    const app = await startPlaying({query: 'variants'});
    const option = app
      .getTracks()
      .qualityOptions.find(({label}) => label === '360p');
    app.tracks.selectQuality(option.id);
    await waitForReplies();
    expect(app.delivery.preparedOptions.at(-1).qualityId).toBe('low');
  });
});
