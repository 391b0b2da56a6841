// Steps that scenes share.
import {createCastItem} from '../../src/casting/castItem.js';

export const LONG_TITLE =
  'The remarkably long and winding road over the northern mountain passes, part two: winter';
export const RIGHT_TO_LEFT_TITLE = 'رحلة عبر الصحراء الكبرى، الجزء الثاني';

const SAMPLES = {
  ridge: ['Above the Ridge', 'ridge/master.m3u8', 96],
  fjords: ['Northern Fjords', 'fjords.mp4', 3510],
  dunes: ['Dune Walk', 'dunes.webm', 1872],
  meadow: ['Spring hike', 'meadow.mp4', 2530],
  harbour: ['Harbour camera', 'harbour/live.m3u8', null],
};

/** Presses the topmost visible button with this accessible name. */
export function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).last().click();
}

export function selectTab(page, name) {
  return page.getByRole('tab', {name, exact: true}).last().click();
}

/**
 * @param {import('playwright-core').Page} page
 * @param {keyof typeof SAMPLES} sampleName
 * @param {Partial<import('../../src/casting/castItem.js').CastItem>} [fields]
 */
export function createSampleItem(page, sampleName, fields) {
  const [title, mediaPath, durationSec] = SAMPLES[sampleName];
  return createCastItem({
    source: 'web',
    title,
    uri: new URL(`/site/media/${mediaPath}`, page.url()).href,
    artUrl: new URL(`/site/art/${sampleName}.jpg`, page.url()).href,
    pageUrl: `https://films.example/${sampleName}`,
    height: 1080,
    durationSec,
    isLive: durationSec === null,
    ...fields,
  });
}

/** Connects the fake TV without going through the picker. */
export function connectTv(page) {
  return page.evaluate(async () => {
    const {devices, session} = window.beamlet.services.casting;
    const stopDiscovery = devices.startDiscovery();
    while (devices.store.getState().receivers.length === 0) {
      await new Promise(resolve => setTimeout(resolve, 20));
    }
    await session.connect(devices.store.getState().receivers[0]);
    stopDiscovery();
  });
}

/** Connects the fake TV and plays `item` from `startSec`. */
export async function startCasting(page, item, startSec = 0) {
  await connectTv(page);
  await page.evaluate(
    args =>
      window.beamlet.services.casting.session.castItem(args.item, {
        startSec: args.startSec,
      }),
    {item, startSec},
  );
}

/** Fills Continue Watching by playing and stopping two videos. */
export async function addResumePoints(page) {
  for (const sampleName of ['dunes', 'fjords']) {
    await startCasting(page, createSampleItem(page, sampleName), 1150);
    await page.evaluate(() =>
      window.beamlet.services.casting.session.stopCasting(),
    );
  }
}
