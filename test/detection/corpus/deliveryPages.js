// Pages modelled on how sites deliver video: frameworks, packers and signed URLs.
import {createHtml, readFixture, toComputedString} from '../testSites.js';

const addClip = (origin, pathname) =>
  origin.addFile(pathname, readFixture('clip.mp4'));

/** Two requests for the same video give two signatures; the player uses each in turn. */
const createResigningPage =
  getSignedPath =>
  ({site, cdn}) => {
    const urls = [1, 2].map(index => addClip(cdn, getSignedPath(index)));
    const [firstApiUrl, secondApiUrl] = urls.map((url, index) =>
      site.addFile(
        `/api${new URL(url).pathname}/${index}.json`,
        JSON.stringify({url}),
      ),
    );
    return {
      body: `<video controls></video><script>
        const video = document.querySelector('video');
        const loadSource = async apiUrl => {
          video.src = (await (await fetch(apiUrl)).json()).url;
        };
        loadSource('${firstApiUrl}');
        video.addEventListener('loadedmetadata', () => loadSource('${secondApiUrl}'), {once: true});
      </script>`,
      expectedUrls: [urls[1]],
    };
  };

export const DELIVERY_PAGES = {
  'Next.js flight data': ({cdn}) => {
    const url = `${cdn.url}/hls-ts/master.m3u8?a=1&b=2`;
    const chunk = `5:["$","$L6",null,${JSON.stringify({src: url})}]\n`;
    return {
      body: `<script>(self.__next_f = []).push([1, ${JSON.stringify(chunk).replace('&', '\\u0026')}]);</script>`,
      expectedUrls: [url],
    };
  },
  'packed player setup in a frame': ({embed, cdn}) => {
    const words = `${'|'.repeat(34)}setup|file|hls|ts|master|m3u8`;
    const frameUrl = embed.addPage(
      '/packed',
      createHtml(String.raw`<script>function setup() {}</script><script>
        eval(function(p,a,c,k,e,d){e=n=>n>35?String.fromCharCode(n+29):n.toString(36);while(c--)if(k[c])p=p.replace(new RegExp('\\b'+e(c)+'\\b','g'),k[c]);return p}('y({z:\'${cdn.url}/A-B/C.D\'})',62,40,'${words}'.split('|'),0,{}))
      </script>`),
    );
    return {
      body: `<iframe src="${frameUrl}"></iframe>`,
      expectedUrls: [`${cdn.url}/hls-ts/master.m3u8`],
    };
  },
  'signature in the path that changes with each request': createResigningPage(
    index => `/exp=170000000${index}~acl=%2F*~hmac=9f8e${index}/77.mp4`,
  ),
  'signature in the query that changes with each request': createResigningPage(
    index => `/77.mp4?fastly_token=a${index}&validto=170000000${index}`,
  ),
  'hover previews in links to other pages': ({site, cdn}) => ({
    body: `<video src="/clip.mp4" controls></video>
      <a href="/watch/2" data-clip="${cdn.url}/three-seconds.mp4"><img src="/poster.jpg"></a>
      <a href="/watch/3"><img src="/poster.jpg" data-clip="${cdn.url}/clip.webm"></a>`,
    expectedUrls: [`${site.url}/clip.mp4`],
  }),
  'link that opens a video in a dialog': ({cdn}) => ({
    body: `<a href="#player" data-clip="${cdn.url}/clip.mp4"><img src="/poster.jpg"></a>`,
    expectedUrls: [`${cdn.url}/clip.mp4`],
  }),
  'feed of muted loops': ({cdn}) => {
    const urls = [1, 2, 3].map(id => addClip(cdn, `/feed/${id}/720.mp4`));
    return {
      body: urls
        .map(url => `<video src="${url}" width="380" muted loop></video>`)
        .join(''),
      expectedUrls: urls,
    };
  },
  'blank clip that tests for autoplay': ({site, cdn}) => ({
    body: `<video src="/clip.mp4" controls></video><script>
      document.createElement('video').src = '${addClip(cdn, '/blank.mp4')}';
    </script>`,
    expectedUrls: [`${site.url}/clip.mp4`],
  }),
  'frozen prototypes under a strict content security policy': ({site, cdn}) => {
    const scriptUrl = site.addFile(
      '/hardened.js',
      `[Object, Array, Function, Promise, Response].forEach(type => Object.freeze(type.prototype));
      document.querySelector('video').src = ${toComputedString(`${cdn.url}/clip.mp4`)};`,
    );
    return {
      head: `<meta http-equiv="Content-Security-Policy" content="default-src 'self'; media-src *; require-trusted-types-for 'script'">`,
      body: `<video controls></video><script src="${scriptUrl}"></script>`,
      expectedUrls: [`${cdn.url}/clip.mp4`],
    };
  },
};
