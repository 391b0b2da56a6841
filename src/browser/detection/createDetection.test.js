import {
  PAGE_URL,
  TAB_ID,
  createDetectionFixture,
} from '../../../test/detection/createDetectionFixture.js';
import {RATE_LIMIT} from './createDetection.js';
import {MAX_CONCURRENT_PROBES} from './createProbeQueue.js';
import {MAX_ROW_COUNT} from './createRows.js';
import {MAX_CANDIDATE_COUNT} from './pageMedia.js';
import {toCastItem} from './toCastItem.js';

const CLIP_URL = 'https://cdn.example/clip.mp4';
const OTHER_CLIP_URL = 'https://cdn.example/dunes.mp4';
const NEXT_PAGE_URL = 'https://coast.example/watch/2';

let tab;

beforeEach(() => {
  tab = createDetectionFixture();
});

afterEach(() => jest.useRealTimers());

function reportClips(count, fields) {
  for (let index = 0; index < count; index += 1) {
    tab.reportMedia(`https://cdn.example/clip${index}.mp4`, fields);
  }
}

describe('probing', () => {
  test('lists a video element before the probe answers', () => {
    tab.reportMedia(CLIP_URL);

    expect(tab.getMediaUrls()).toEqual([CLIP_URL]);
  });

  test('lists a link only when the probe confirms it', async () => {
    tab.reportMedia(CLIP_URL, {source: 'link'});
    expect(tab.getRows()).toEqual([]);

    await tab.answerProbe(CLIP_URL, {format: 'mp4'});

    expect(tab.getMediaUrls()).toEqual([CLIP_URL]);
  });

  test.each([
    [
      'keeps a source when the probe cannot reach it',
      {},
      'streamUnreachable',
      1,
    ],
    ['removes a source that the site refuses', {}, 'linkExpired', 0],
    [
      'keeps a refused source that the page has loaded',
      {isLoaded: true},
      'linkExpired',
      1,
    ],
  ])('%s', async (_, report, errorCode, rowCount) => {
    tab.reportMedia(CLIP_URL, report);

    await tab.answerProbe(CLIP_URL, {errorCode});

    expect(tab.getRows()).toHaveLength(rowCount);
  });

  test("tries again with the playing frame's Referer after a refusal", async () => {
    tab.reportMedia(CLIP_URL, {source: 'config'});
    await tab.answerProbe(CLIP_URL, {errorCode: 'linkExpired'});

    tab.reportMedia(CLIP_URL, {frameUrl: 'https://embed.example/7'});

    expect(tab.pendingProbes).toMatchObject([
      {headers: {referer: 'https://embed.example/7'}},
    ]);
  });

  test("uses a private tab's profile", () => {
    tab = createDetectionFixture({isPrivate: true});

    tab.reportMedia(CLIP_URL);

    expect(tab.pendingProbes).toMatchObject([{isPrivate: true}]);
  });

  test("leaves the home network alone on a public page's word", () => {
    tab.reportMedia('http://192.168.1.20/clip.mp4', {source: 'link'});

    expect(tab.pendingProbes).toEqual([]);
  });

  test('limits concurrent probes', () => {
    reportClips(20);

    expect(tab.pendingProbes).toHaveLength(MAX_CONCURRENT_PROBES);
  });

  test('does not keep a player waiting behind slow links', () => {
    reportClips(20, {source: 'link'});

    tab.reportMedia(CLIP_URL);

    expect(tab.pendingProbes.map(({uri}) => uri)).toContain(CLIP_URL);
  });

  test('ignores an answer for a closed tab', async () => {
    tab.reportMedia(CLIP_URL);
    tab.detection.removeTab(TAB_ID);

    await tab.answerProbe(CLIP_URL, {format: 'mp4'});

    expect(tab.detection.store.getState().videosByTabId).toEqual({});
  });
});

describe('navigation', () => {
  beforeEach(() => {
    tab.announcePage(PAGE_URL);
    tab.reportMedia(CLIP_URL);
  });

  test('empties the list', () => {
    tab.navigateTo(NEXT_PAGE_URL);

    expect(tab.getRows()).toEqual([]);
  });

  test('keeps reports that arrive before its event', () => {
    tab.announcePage(NEXT_PAGE_URL);
    tab.reportMedia(OTHER_CLIP_URL);

    tab.navigateTo(NEXT_PAGE_URL);

    expect(tab.getRows()).toMatchObject([
      {mediaUrl: OTHER_CLIP_URL, pageUrl: NEXT_PAGE_URL},
    ]);
  });

  test('keeps them through a late event for a page in between', () => {
    tab.announcePage(NEXT_PAGE_URL);
    tab.reportMedia(OTHER_CLIP_URL);

    tab.navigateTo('https://coast.example/redirect');
    tab.navigateTo(NEXT_PAGE_URL);

    expect(tab.getMediaUrls()).toEqual([OTHER_CLIP_URL]);
  });

  test("ignores the old page's late reports", () => {
    tab.detection.resetTab(TAB_ID);
    tab.navigateTo(NEXT_PAGE_URL);

    tab.reportMedia(CLIP_URL, {positionSec: 9});
    tab.announcePage(NEXT_PAGE_URL);

    expect(tab.getRows()).toEqual([]);
  });

  test('restores the list when it is cancelled', () => {
    tab.navigateTo('https://coast.example/download.zip');

    tab.navigateTo(PAGE_URL);

    expect(tab.getMediaUrls()).toEqual([CLIP_URL]);
  });

  test('in another tab changes nothing', () => {
    tab.detection.handleNavigation('other', {url: NEXT_PAGE_URL});

    expect(tab.getMediaUrls()).toEqual([CLIP_URL]);
  });

  test('to a playlist lists it, though no script runs there', async () => {
    const url = 'https://cdn.example/master.m3u8';
    tab.navigateTo(url);

    await tab.answerProbe(url, {format: 'hls'});

    expect(tab.getRows()).toMatchObject([{mediaUrl: url, mimeType: 'hls'}]);
  });
});

describe('limits', () => {
  test('cap the list', () => {
    reportClips(MAX_ROW_COUNT + 10);

    expect(tab.getRows()).toHaveLength(MAX_ROW_COUNT);
  });

  test('leave room for a player on a page full of links', () => {
    reportClips(MAX_CANDIDATE_COUNT + 10, {source: 'link'});

    tab.reportMedia(CLIP_URL);

    expect(tab.getMediaUrls()).toEqual([CLIP_URL]);
  });

  test('drop messages during a flood and accept them after it', () => {
    jest.useFakeTimers();
    for (let index = 0; index < RATE_LIMIT.burstCount; index += 1) {
      tab.postMessage({type: 'mediaFound', media: []});
    }

    tab.reportMedia(CLIP_URL);
    jest.advanceTimersByTime(1000);
    tab.reportMedia(OTHER_CLIP_URL);

    expect(tab.getMediaUrls()).toEqual([OTHER_CLIP_URL]);
  });
});

test('a repeated report does not change the store', () => {
  tab.reportMedia(CLIP_URL);
  const state = tab.detection.store.getState();

  tab.reportMedia(CLIP_URL);

  expect(tab.detection.store.getState()).toBe(state);
});

test('a row converts to a cast item', () => {
  tab = createDetectionFixture({isPrivate: true});
  tab.reportMedia('https://cdn.example/live.m3u8', {
    format: 'hls',
    isLive: true,
  });

  expect(toCastItem(tab.getRows()[0])).toMatchObject({
    source: 'web',
    uri: 'https://cdn.example/live.m3u8',
    mimeType: 'application/x-mpegURL',
    title: 'Harbour at dawn',
    pageUrl: PAGE_URL,
    headers: {referer: PAGE_URL, origin: 'https://coast.example'},
    isLive: true,
    isPrivate: true,
  });
});
