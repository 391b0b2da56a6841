// Pages with an ad clip beside, or before, the video.
import {createHtml, readFixture, toComputedString} from '../testSites.js';

const createVast = clipUrl => `<?xml version="1.0"?>
  <VAST version="3.0"><Ad><InLine><Creatives><Creative><Linear><MediaFiles>
    <MediaFile type="video/mp4"><![CDATA[ ${clipUrl} ]]></MediaFile>
  </MediaFiles></Linear></Creative></Creatives></InLine></Ad></VAST>`;

// Plays the last moment of `adUrl`, then the content, in one element.
const createPrerollScript = contentUrl => `
  const video = document.querySelector('video');
  function playAd(adUrl, onEnded = () => {}) {
    video.src = adUrl;
    video.currentTime = 2.7;
    video.onended = () => {
      onEnded();
      video.src = ${toComputedString(contentUrl)};
    };
  }`;

export const AD_PAGES = {
  'VAST ad before the video': ({embed, cdn}) => {
    const tagUrl = embed.addFile(
      '/tag.xml',
      createVast(`${embed.url}/three-seconds.mp4`),
    );
    return {
      body: `<video muted autoplay></video><script>
        ${createPrerollScript(`${cdn.url}/clip.mp4`)}
        fetch('${tagUrl}').then(response => response.text()).then(text => {
          const vast = new DOMParser().parseFromString(text, 'text/xml');
          playAd(vast.querySelector('MediaFile').textContent.trim());
        });
      </script>`,
      expectedUrls: [`${cdn.url}/clip.mp4`],
    };
  },
  'ad break that the player marks with a class': ({embed, cdn}) => ({
    body: `<div id="player" class="ad-showing"><video muted autoplay></video></div><script>
      ${createPrerollScript(`${cdn.url}/clip.mp4`)}
      playAd(${toComputedString(`${embed.url}/three-seconds.mp4`)}, () => {
        document.getElementById('player').className = '';
      });
    </script>`,
    expectedUrls: [`${cdn.url}/clip.mp4`],
  }),
  'ad slot beside the video': ({site, embed}) => ({
    body: `<div class="ad-container"><video src="${embed.url}/three-seconds.mp4" muted autoplay></video></div>
      <main class="has-ads"><video src="/clip.mp4" controls></video></main>`,
    expectedUrls: [`${site.url}/clip.mp4`],
  }),
  'cross-origin frame in an ad slot': ({site, embed}) => {
    const frameUrl = embed.addPage(
      '/creative',
      createHtml('<video src="/three-seconds.mp4" muted autoplay></video>'),
    );
    return {
      body: `<div id="ad-slot-1"><iframe src="${frameUrl}"></iframe></div>
        <video src="/clip.mp4" controls></video>`,
      expectedUrls: [`${site.url}/clip.mp4`],
    };
  },
  'long video named like an ad, after an ad': ({cdn}) => {
    const [adUrl, contentUrl] = ['three-seconds.mp4', 'ten-minutes.mp4'].map(
      name => cdn.addFile(`/vast/${name}`, readFixture(name)),
    );
    return {
      body: `<video muted autoplay></video><script>
        ${createPrerollScript(contentUrl)}
        playAd(${toComputedString(adUrl)});
      </script>`,
      expectedUrls: [contentUrl],
    };
  },
  'short video named like an ad, and declared in metadata': ({cdn}) => {
    const url = cdn.addFile('/ads/spring.mp4', readFixture('clip.mp4'));
    return {
      head: `<meta property="og:video" content="${url}">`,
      body: `<video src="${url}" controls></video>`,
      expectedUrls: [url],
    };
  },
  'ad in the player configuration': ({embed, cdn}) => ({
    body: `<script>var options = {
      file: '${cdn.url}/clip.mp4',
      advertising: {schedule: [{offset: 'pre', file: '${embed.url}/three-seconds.mp4'}]},
    };</script>`,
    expectedUrls: [`${cdn.url}/clip.mp4`],
  }),
};
