// Pages whose own code makes the player. The URL is computed, so only the
// running page shows it.
import {readFixture, toComputedString} from '../testSites.js';

const createClipPage =
  createScript =>
  ({cdn}) => ({
    body: `<div id="host"></div><script>
      const url = ${toComputedString(`${cdn.url}/clip.mp4`)};
      const host = document.getElementById('host');
      ${createScript}
    </script>`,
    expectedUrls: [`${cdn.url}/clip.mp4`],
  });

export const SCRIPTED_PAGES = {
  'element added after load': createClipPage(`
    onload = () => setTimeout(() => {
      host.innerHTML = '<video controls src="' + url + '"></video>';
    }, 200);`),
  'source set after load': createClipPage(`
    const video = host.appendChild(document.createElement('video'));
    onload = () => setTimeout(() => video.setAttribute('src', url), 200);`),
  'detached element': createClipPage(`
    document.createElement('video').src = url;`),
  'detached element with a source child': createClipPage(`
    const source = document.createElement('source');
    source.src = url;
    document.createElement('video').append(source);`),
  'open shadow root': createClipPage(`
    host.attachShadow({mode: 'open'}).innerHTML = '<video src="' + url + '"></video>';`),
  'closed shadow root inside another': createClipPage(`
    const inner = host.attachShadow({mode: 'closed'}).appendChild(document.createElement('div'));
    inner.attachShadow({mode: 'closed'}).innerHTML = '<video preload="none" src="' + url + '"></video>';`),
  'frame written by script': createClipPage(`
    const {contentDocument} = host.appendChild(document.createElement('iframe'));
    contentDocument.open();
    contentDocument.write('<video src="' + url + '"></video>');
    contentDocument.close();`),
  'file downloaded into a blob': createClipPage(`
    fetch(url).then(response => response.blob()).then(blob => {
      host.appendChild(document.createElement('video')).src = URL.createObjectURL(blob);
    });`),
  'playlist known by its content type': ({cdn}) => {
    const url = cdn.addFile(
      '/hls-ts/typed',
      readFixture('hls-ts/master.m3u8'),
      'application/vnd.apple.mpegurl',
    );
    return {
      body: `<script>fetch(new Request(${toComputedString(url)}));</script>`,
      expectedUrls: [url],
    };
  },
};
