// Pages that name the stream in data and wait for a tap before they load it.
import {readFixture} from '../testSites.js';

const escapeSlashes = json => json.replaceAll('/', '\\/');

export const CONFIG_PAGES = {
  'JW Player setup with several sources': ({cdn}) => ({
    body: `<div id="player"></div><script>
      function jwplayer() { return {setup() {}}; }
      jwplayer('player').setup({
        title: 'Tide pools',
        sources: [{file: '${cdn.url}/hls-ts/master.m3u8'}, {file: '${cdn.url}/clip.mp4'}],
      });
    </script>`,
    expectedUrls: [`${cdn.url}/hls-ts/master.m3u8`],
  }),
  'escaped JSON in a script': ({cdn}) => ({
    body: `<script type="application/json">${escapeSlashes(
      JSON.stringify({
        props: {stream: `${cdn.url}/hls-aes/index.m3u8?a=1&b=2`},
      }),
    ).replace('&', '\\u0026')}</script>`,
    expectedUrls: [`${cdn.url}/hls-aes/index.m3u8?a=1&b=2`],
  }),
  'JSON inside a JSON string': ({cdn}) => ({
    body: `<script>const chunks = [${JSON.stringify(
      escapeSlashes(JSON.stringify({video: {url: `${cdn.url}/clip.mp4`}})),
    )}];</script>`,
    expectedUrls: [`${cdn.url}/clip.mp4`],
  }),
  'data attribute': ({site}) => ({
    body: '<div class="player" data-hls-url="/hls-fmp4/index.m3u8"></div>',
    expectedUrls: [`${site.url}/hls-fmp4/index.m3u8`],
  }),
  'JSON in a data attribute': ({cdn}) => ({
    body: `<div data-setup="${JSON.stringify({
      sources: [{src: `${cdn.url}/clip.webm`}, {src: `${cdn.url}/clip.mp4`}],
    }).replaceAll('"', '&quot;')}"></div>`,
    expectedUrls: [`${cdn.url}/clip.mp4`],
  }),
  'lazy video element': ({site}) => ({
    body: '<video controls><source data-src="/clip.mp4" type="video/mp4"></video>',
    expectedUrls: [`${site.url}/clip.mp4`],
  }),
  'Base64 URL': ({cdn}) => ({
    body: `<div data-key="${btoa(`${cdn.url}/hls-ts/master.m3u8`)}"></div>`,
    expectedUrls: [`${cdn.url}/hls-ts/master.m3u8`],
  }),
  'URL joined from constants': ({cdn}) => ({
    body: `<script>
      const base = '${cdn.url}' + '/hls-ts';
      const source = \`\${base}/master.m3u8\`;
    </script>`,
    expectedUrls: [`${cdn.url}/hls-ts/master.m3u8`],
  }),
  'two videos in one minified script': ({site}) => ({
    body: `<script>var a=/https?:\\/\\//,sources={intro:"/clip.mp4",lesson:"/ten-minutes.mp4"}</script>`,
    expectedUrls: [`${site.url}/clip.mp4`, `${site.url}/ten-minutes.mp4`],
  }),
  'configuration in an external script': ({site, cdn}) => ({
    body: `<script src="${site.addFile(
      '/config.js',
      `var host = '${cdn.url}'; window.playerConfig = {file: host + '/clip.mp4'};`,
    )}"></script>`,
    expectedUrls: [`${cdn.url}/clip.mp4`],
  }),
  'API response with qualities and related videos': ({site, cdn}) => {
    const [lowUrl, highUrl] = ['/a1.mp4', '/b2.mp4'].map(name =>
      cdn.addFile(name, readFixture('clip.mp4')),
    );
    const response = {
      title: 'Tide pools',
      files: [
        {url: lowUrl, height: 360},
        {url: highUrl, height: 720},
      ],
      related: [{title: 'Dunes', url: `${cdn.url}/ten-minutes.mp4`}],
    };
    site.addFile('/api/video.json', escapeSlashes(JSON.stringify(response)));
    return {
      body: `<script>fetch('/api/video.json').then(response => response.json());</script>`,
      expectedUrls: [highUrl],
    };
  },
  'XHR response with a typed URL that has no extension': ({site, cdn}) => {
    const url = cdn.addFile(
      '/hls-ts/signed',
      readFixture('hls-ts/master.m3u8'),
    );
    site.addFile(
      '/api/play',
      JSON.stringify({src: url, type: 'application/x-mpegURL'}),
      'application/json',
    );
    return {
      body: `<script>
        const request = new XMLHttpRequest();
        request.open('POST', '/api/play');
        request.responseType = 'json';
        request.send();
      </script>`,
      expectedUrls: [url],
    };
  },
  'XML response': ({site, cdn}) => {
    site.addFile(
      '/api/video.xml',
      `<video><file><![CDATA[${cdn.url}/clip.mp4]]></file></video>`,
    );
    return {
      body: `<script>fetch('/api/video.xml');</script>`,
      expectedUrls: [`${cdn.url}/clip.mp4`],
    };
  },
};
