// Pages whose HTML names the video.
import {createHtml, readFixture} from '../testSites.js';

export const MARKUP_PAGES = {
  'video element': ({site}) => ({
    body: '<video src="/clip.mp4" controls></video>',
    expectedUrls: [`${site.url}/clip.mp4`],
  }),
  'video element that preloads nothing': ({cdn}) => ({
    body: `<video src="${cdn.url}/clip.webm" preload="none" controls></video>`,
    expectedUrls: [`${cdn.url}/clip.webm`],
  }),
  'alternative sources': ({site}) => ({
    body: `<video controls>
      <source src="/three-seconds.webm" type="video/webm">
      <source src="/three-seconds.mp4" type="video/mp4">
    </video>`,
    expectedUrls: [`${site.url}/three-seconds.mp4`],
  }),
  'HLS source element': ({cdn}) => ({
    body: `<video controls><source src="${cdn.url}/hls-ts/master.m3u8" type="application/x-mpegURL"></video>`,
    expectedUrls: [`${cdn.url}/hls-ts/master.m3u8`],
  }),
  'source without a file extension': ({cdn}) => {
    const url = `${cdn.addFile('/get', readFixture('clip.mp4'), 'video/mp4')}?id=7&quality=2`;
    return {
      body: `<video src="${url.replace('&', '&amp;')}" controls></video>`,
      expectedUrls: [url],
    };
  },
  'base element': ({cdn}) => ({
    head: `<base href="${cdn.url}/">`,
    body: '<video src="clip.mp4" controls></video>',
    expectedUrls: [`${cdn.url}/clip.mp4`],
  }),
  'main video after a small one': ({site}) => ({
    body: `<video src="/three-seconds.mp4" width="80" controls></video>
      <video src="/clip.mp4" width="380" controls></video>`,
    expectedUrls: [`${site.url}/clip.mp4`, `${site.url}/three-seconds.mp4`],
  }),
  'main video after a background loop': ({site}) => ({
    body: `<video src="/three-seconds.mp4" width="380" autoplay muted loop></video>
      <video src="/clip.mp4" width="300" controls></video>`,
    expectedUrls: [`${site.url}/clip.mp4`],
  }),
  'og:video': ({cdn}) => ({
    head: `<meta property="og:video" content="${cdn.url}/clip.mp4">
      <meta property="og:video:type" content="video/mp4">`,
    body: '<p>Press play.</p>',
    expectedUrls: [`${cdn.url}/clip.mp4`],
  }),
  'twitter:player:stream': ({cdn}) => ({
    head: `<meta name="twitter:player:stream" content="${cdn.url}/clip.mp4">`,
    body: '<p>Press play.</p>',
    expectedUrls: [`${cdn.url}/clip.mp4`],
  }),
  'JSON-LD': ({cdn}) => ({
    head: `<script type="application/ld+json">${JSON.stringify({
      '@context': 'https://schema.org',
      '@type': 'VideoObject',
      name: 'Tide pools',
      contentUrl: `${cdn.url}/clip.mp4`,
    })}</script>`,
    body: '<p>Press play.</p>',
    expectedUrls: [`${cdn.url}/clip.mp4`],
  }),
  'links to files': ({site}) => ({
    body: '<a href="/clip.mp4">Lecture one</a> <a href="/ten-minutes.mp4">Lecture two</a>',
    expectedUrls: [`${site.url}/clip.mp4`, `${site.url}/ten-minutes.mp4`],
  }),
  'frame that points at a file': ({cdn}) => ({
    body: `<iframe src="${cdn.url}/clip.mp4"></iframe>`,
    expectedUrls: [`${cdn.url}/clip.mp4`],
  }),
  'frame with the stream as a parameter': ({embed, cdn}) => {
    const url = `${cdn.url}/hls-ts/master.m3u8`;
    const playerUrl = embed.addPage(
      '/idle-player',
      createHtml('<button>Play</button>'),
    );
    return {
      body: `<iframe src="${playerUrl}?file=${encodeURIComponent(url)}"></iframe>`,
      expectedUrls: [url],
    };
  },
  'nested cross-origin frames': ({embed, cdn}) => {
    const innerUrl = cdn.addPage(
      '/inner',
      createHtml('<video src="/clip.mp4" controls></video>'),
    );
    const outerUrl = embed.addPage(
      '/outer',
      createHtml(`<iframe src="${innerUrl}"></iframe>`),
    );
    return {
      body: `<iframe src="${outerUrl}"></iframe>`,
      expectedUrls: [`${cdn.url}/clip.mp4`],
    };
  },
  'custom element with a source child': ({site}) => ({
    body: '<amp-video><source src="/clip.mp4" type="video/mp4"></amp-video>',
    expectedUrls: [`${site.url}/clip.mp4`],
  }),
  'template for a dialog': ({site}) => ({
    body: '<template><video src="/clip.mp4"></video></template>',
    expectedUrls: [`${site.url}/clip.mp4`],
  }),
  'srcdoc frame': ({site}) => ({
    body: `<iframe srcdoc="<video src='/clip.mp4' controls></video>"></iframe>`,
    expectedUrls: [`${site.url}/clip.mp4`],
  }),
  'declarative closed shadow root': ({site}) => ({
    body: '<div><template shadowrootmode="closed"><video src="/clip.mp4" controls></video></template></div>',
    expectedUrls: [`${site.url}/clip.mp4`],
  }),
  'MP4 opened as the document': ({cdn}) => ({
    url: `${cdn.url}/clip.mp4`,
    expectedUrls: [`${cdn.url}/clip.mp4`],
  }),
  'playlist opened as a text document': ({cdn}) => {
    const url = cdn.addFile(
      '/hls-ts/as-text',
      readFixture('hls-ts/master.m3u8'),
      'text/plain',
    );
    return {url, expectedUrls: [url]};
  },
};
