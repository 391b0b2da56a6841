// Pages with real player libraries.
import {
  createHlsPlayer,
  createHtml,
  readFixture,
  toComputedString,
} from '../testSites.js';

const createHlsPage = pathname => sites => ({
  body: createHlsPlayer(sites, sites.cdn.url + pathname),
  expectedUrls: [sites.cdn.url + pathname],
});

function addDashStream(cdn) {
  for (let index = 0; index < 10; index += 1) {
    cdn.addFile(
      `/dash/${index}.mp4`,
      readFixture(`hls-fmp4/segment-${index}.m4s`),
    );
  }
  cdn.addFile('/dash/header.mp4', readFixture('hls-fmp4/init.mp4'));
  return cdn.addFile(
    '/dash/manifest.mpd',
    `<?xml version="1.0"?>
    <MPD xmlns="urn:mpeg:dash:schema:mpd:2011" type="static" mediaPresentationDuration="PT40S" minBufferTime="PT2S">
      <Period><AdaptationSet mimeType="video/mp4" codecs="avc1.42c00a,mp4a.40.2">
        <SegmentTemplate initialization="header.mp4" media="$Number$.mp4" startNumber="0" duration="4"/>
        <Representation id="1" bandwidth="30000" width="160" height="90"/>
      </AdaptationSet></Period>
    </MPD>`,
  );
}

const createShakaPlayer = ({cdn}, url) => `<video muted autoplay></video>
  <script src="${cdn.url}/lib/shaka.js"></script>
  <script>
    const player = new shaka.Player();
    player.attach(document.querySelector('video')).then(() => player.load(${toComputedString(url)}));
  </script>`;

export const PLAYER_PAGES = {
  'hls.js with a master playlist': sites => ({
    ...createHlsPage('/hls-ts/master.m3u8')(sites),
    autoplays: true,
  }),
  'hls.js with separate audio': createHlsPage('/hls-audio/master.m3u8'),
  'hls.js with fragmented MP4': createHlsPage('/hls-fmp4/index.m3u8'),
  'hls.js with a live stream': createHlsPage('/live/master.m3u8'),
  'hls.js with a playlist known by its signature': sites => {
    sites.cdn.addFile(
      '/hls-ts/disguised.txt',
      readFixture('hls-ts/master.m3u8'),
    );
    return createHlsPage('/hls-ts/disguised.txt')(sites);
  },
  'hls.js behind a redirect': sites => {
    sites.cdn.addRoute('/redirect.m3u8', (request, response) =>
      response.writeHead(302, {Location: '/hls-ts/master.m3u8'}).end(),
    );
    return createHlsPage('/redirect.m3u8')(sites);
  },
  'hls.js in a cross-origin frame': sites => {
    const url = `${sites.cdn.url}/hls-ts/master.m3u8`;
    const frameUrl = sites.embed.addPage(
      '/hls-player',
      createHtml(createHlsPlayer(sites, url)),
    );
    return {body: `<iframe src="${frameUrl}"></iframe>`, expectedUrls: [url]};
  },
  'video.js': ({cdn}) => ({
    body: `<video id="player" class="video-js" muted autoplay>
        <source src="${cdn.url}/hls-audio/master.m3u8" type="application/x-mpegURL">
      </video>
      <script src="${cdn.url}/lib/video.js"></script>
      <script>videojs('player', {html5: {vhs: {overrideNative: true}}});</script>`,
    expectedUrls: [`${cdn.url}/hls-audio/master.m3u8`],
    autoplays: true,
  }),
  'Shaka with HLS': sites => ({
    body: createShakaPlayer(sites, `${sites.cdn.url}/hls-fmp4/index.m3u8`),
    expectedUrls: [`${sites.cdn.url}/hls-fmp4/index.m3u8`],
    autoplays: true,
  }),
  'Shaka with DASH segments named .mp4': sites => {
    const url = addDashStream(sites.cdn);
    return {
      body: createShakaPlayer(sites, url),
      expectedUrls: [url],
      autoplays: true,
    };
  },
  'Plyr with two qualities': ({cdn}) => {
    const [lowUrl, highUrl] = ['/small.mp4', '/large.mp4'].map(name =>
      cdn.addFile(name, readFixture('clip.mp4')),
    );
    return {
      body: `<video id="player" controls>
          <source src="${lowUrl}" type="video/mp4" size="576">
          <source src="${highUrl}" type="video/mp4" size="1080">
        </video>
        <script src="${cdn.url}/lib/plyr.js"></script>
        <script>new Plyr('#player', {loadSprite: false, blankVideo: '/blank.mp4'});</script>`,
      expectedUrls: [highUrl],
    };
  },
  Clappr: ({cdn}) => ({
    body: `<div id="player"></div>
      <script src="${cdn.url}/lib/clappr.js"></script>
      <script>
        new Clappr.Player({source: '${cdn.url}/hls-ts/master.m3u8', parentId: '#player', autoPlay: true, mute: true});
      </script>`,
    expectedUrls: [`${cdn.url}/hls-ts/master.m3u8`],
    autoplays: true,
  }),
};
