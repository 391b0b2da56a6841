// Writes screenshots/<variant>/<area>-<name>.png for every scene, and one
// contact sheet per area and variant.
//
//   --only browser,cast   areas (file names in scenes/)
//   --match picker        only scenes whose name contains the text
//   --variants light,dark any of the keys of VARIANTS, or "all"
//   --url URL             use a running `npm run dev`
//
// A file in scenes/ exports `scenes`: an object from a name to
// `async ({page, capture}) => {}`. Each scene starts on a fresh install, and is
// captured when it returns; `await capture(name)` takes further screenshots.
// In `page.evaluate`, `window.beamlet` holds `platform` and `services`.
import fs from 'node:fs';
import {parseArgs} from 'node:util';
import {launchChromium} from '../../test/support/chromium.js';
import {BUNDLE_PATH, startDevServer} from '../server/createDevServer.js';
import {writeContactSheets} from './contactSheets.js';
import {scaleText} from './scaleText.js';

const SETTLE_MS = 700;
const PHONE = {width: 390, height: 800};
const SMALL_PHONE = {width: 320, height: 600};
const VARIANTS = {
  light: {colorScheme: 'light', viewport: PHONE},
  dark: {colorScheme: 'dark', viewport: PHONE},
  small: {colorScheme: 'light', viewport: SMALL_PHONE},
  largeText: {colorScheme: 'dark', viewport: SMALL_PHONE, textScale: 2},
  landscape: {colorScheme: 'light', viewport: {width: 800, height: 390}},
};

const {values: options} = parseArgs({
  options: {
    only: {type: 'string'},
    match: {type: 'string', default: ''},
    variants: {type: 'string', default: 'light,dark'},
    url: {type: 'string'},
  },
});

function reportProblem(sceneLabel, message) {
  console.error(`${sceneLabel}: ${message}`);
  process.exitCode = 1;
}

async function openApp({browser, url, bundle}, variantName, sceneLabel) {
  const {textScale, ...contextOptions} = VARIANTS[variantName];
  const page = await browser.newPage({...contextOptions, deviceScaleFactor: 2});
  page.on('pageerror', error => reportProblem(sceneLabel, error.stack));
  page.on('console', message => {
    const isProblem = ['warning', 'error'].includes(message.type());
    // Scenes break pictures and pages on purpose.
    if (isProblem && !message.text().startsWith('Failed to load resource')) {
      reportProblem(sceneLabel, message.text());
    }
  });
  // One bundle for the whole run, with no Fast Refresh in the middle of a scene.
  await page.route(url + BUNDLE_PATH, route =>
    route.fulfill({
      body: bundle,
      contentType: 'text/javascript; charset=utf-8',
    }),
  );
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  if (textScale) {
    await page.addInitScript(scaleText, textScale);
  }
  await page.goto(`${url}/phone`, {timeout: 120_000});
  await page.getByRole('tab', {name: 'Browser'}).waitFor({timeout: 120_000});
  return page;
}

async function runScene(preview, {area, name, playScene, variantName}) {
  const sceneLabel = `${variantName}/${area}-${name}`;
  const page = await openApp(preview, variantName, sceneLabel);
  const filePaths = [];
  async function capture(captureName) {
    const path = `screenshots/${variantName}/${area}-${captureName}.png`;
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({path});
    filePaths.push(path);
  }
  try {
    await playScene({page, capture});
    await capture(name);
  } catch (error) {
    reportProblem(sceneLabel, error.message);
    await capture(`${name}-failed`);
  }
  await page.close();
  return filePaths;
}

const areas =
  options.only?.split(',') ??
  fs.readdirSync('dev/screenshots/scenes').map(name => name.split('.')[0]);
const variantNames =
  options.variants === 'all'
    ? Object.keys(VARIANTS)
    : options.variants.split(',');
const ownServer = options.url ? null : await startDevServer(0);
const url = options.url ?? ownServer.url;
const browser = await launchChromium();

try {
  const bundleResponse = await fetch(url + BUNDLE_PATH);
  const bundle = await bundleResponse.text();
  if (!bundleResponse.ok) {
    throw new Error(`The bundle failed to build: ${bundle.slice(0, 1500)}`);
  }
  for (const area of areas) {
    const {scenes} = await import(`./scenes/${area}.js`);
    const matchingScenes = Object.entries(scenes).filter(([name]) =>
      name.includes(options.match),
    );
    for (const variantName of variantNames) {
      const filePaths = [];
      for (const [name, playScene] of matchingScenes) {
        const scene = {area, name, playScene, variantName};
        filePaths.push(...(await runScene({browser, url, bundle}, scene)));
      }
      await writeContactSheets(filePaths, `screenshots/${area}-${variantName}`);
    }
  }
} finally {
  await browser.close();
  ownServer?.stop();
}
