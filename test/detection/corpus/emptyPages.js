// Pages with nothing to cast.
import {createHtml} from '../testSites.js';

const createEmptyPage = body => () => ({body, expectedUrls: []});

export const EMPTY_PAGES = {
  'article that mentions file names': createEmptyPage(
    '<p>Save it as clip.mp4, then open <code>/hls-ts/master.m3u8</code>.</p><img src="/poster.jpg" alt="clip.mp4">',
  ),
  'audio only': createEmptyPage(
    '<audio src="/track.mp3" controls></audio><a href="/track.mp3">Listen</a>',
  ),
  'script that tests for formats': createEmptyPage(`<script>
    // Example: '/clip.mp4'
    const extensions = ['.mp4', '.webm', '.m3u8'];
    const getUrl = id => '/videos/' + id + '/clip.mp4';
    document.createElement('video').canPlayType('video/mp4');
  </script>`),
  'dead link and a page named like a file': ({site}) => ({
    body: `<a href="/missing.mp4">Gone</a>
      <a href="${site.addPage('/wiki/File:Dunes.webm', createHtml('<p>Dunes</p>'))}">Dunes</a>`,
    expectedUrls: [],
  }),
  'segments without a playlist': createEmptyPage(`<script>
    ['hls-ts/low-0.ts', 'hls-fmp4/init.mp4', 'hls-fmp4/segment-0.m4s'].forEach(name => fetch('/' + name));
  </script>`),
  'channel list': ({site}) => ({
    body: `<script>fetch('${site.addFile('/channels', '#EXTM3U\n#EXTINF:-1,News\n/news\n', 'text/plain')}');</script>`,
    expectedUrls: [],
  }),
  'camera-like stream': createEmptyPage(`<video autoplay muted></video><script>
    const canvas = document.createElement('canvas');
    canvas.getContext('2d').fillRect(0, 0, 9, 9);
    document.querySelector('video').srcObject = canvas.captureStream();
  </script>`),
};
