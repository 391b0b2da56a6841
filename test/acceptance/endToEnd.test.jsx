import {readFileSync} from 'node:fs';
import {visitPage} from '../support/browserActions.js';
import {
  openRemote,
  openVideoSheet,
  waitForPlayback,
} from '../support/castActions.js';
import {
  pressButton,
  renderApp,
  startSite,
  startTv,
} from '../support/renderApp.jsx';
import {waitUntil} from '../support/waitUntil.js';

const HLS_PLAYER_HTML = `<title>Above the Ridge</title>
<video autoplay muted></video>
<script src="/hls.js"></script>
<script>
  const hls = new Hls();
  hls.loadSource(['/hls-ts/master', 'm3u8'].join('.'));
  hls.attachMedia(document.querySelector('video'));
</script>`;

const waitForFrames = tv =>
  waitUntil(async () => (await tv.getDecodedFrameCount()) > 0);

test('a stream from hls.js is detected, cast, decoded, skipped and followed by the queued video', async () => {
  const [tv, site] = await Promise.all([startTv({decode: true}), startSite()]);
  site.addFile('/hls.js', readFileSync('node_modules/hls.js/dist/hls.min.js'));
  const {webView} = await renderApp({tv});
  await openVideoSheet(site, {title: 'Next film', src: '/clip.mp4'});
  await pressButton('Add to Up Next');
  await pressButton('Close');

  const pageUrl = site.addPage('/ridge', HLS_PLAYER_HTML);
  await visitPage(pageUrl);
  const page = await waitUntil(() => webView.findPage(pageUrl));
  await page.waitForFunction('document.querySelector("video").currentTime > 0');
  await pressButton('Videos (1)');
  await pressButton('Cast');
  await pressButton(/Living Room TV/);
  await waitForPlayback(tv, 'Above the Ridge');
  await waitForFrames(tv);
  expect(tv.getMedia().url).toBe(site.getUrl('/hls-ts/master.m3u8'));
  await page.waitForFunction('document.querySelector("video").paused');

  await openRemote();
  await pressButton('Pause');
  await waitUntil(() => tv.getPlayerState() === 'PAUSED');
  const startSec = tv.getPositionSec();
  await pressButton('Forward 10 seconds');
  await waitUntil(() => tv.getPositionSec() > startSec + 5);
  expect(Math.abs(tv.getPositionSec() - startSec - 10)).toBeLessThan(1);

  tv.setPositionSec(39);
  await pressButton('Play');
  await waitForPlayback(tv, 'Next film');
  await waitForFrames(tv);
}, 180_000);
