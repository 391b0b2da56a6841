import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import mime from 'mime';
import parseRange from 'range-parser';

export const MEDIA_DIRECTORY = path.resolve('test/fixtures/media');

const SESSION_COOKIE = 'session=signed-in';
const LIVE_SEGMENT_SEC = 4;
const LIVE_WINDOW_COUNT = 5;
const FIXTURE_SEGMENT_COUNT = 10;

/** The ten fixture segments in an endless loop, from `firstSequence`. */
function createLivePlaylist(firstSequence) {
  const loopCount = Math.floor(firstSequence / FIXTURE_SEGMENT_COUNT);
  const lines = [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    `#EXT-X-TARGETDURATION:${LIVE_SEGMENT_SEC}`,
    `#EXT-X-MEDIA-SEQUENCE:${firstSequence}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${loopCount}`,
  ];
  for (let index = 0; index < LIVE_WINDOW_COUNT; index += 1) {
    const sequence = firstSequence + index;
    if (index > 0 && sequence % FIXTURE_SEGMENT_COUNT === 0) {
      lines.push('#EXT-X-DISCONTINUITY');
    }
    lines.push(`#EXTINF:${LIVE_SEGMENT_SEC},`, `segment-${sequence}.ts`);
  }
  return `${lines.join('\n')}\n`;
}

const LIVE_MASTER = `#EXTM3U
#EXT-X-STREAM-INF:BANDWIDTH=35200,RESOLUTION=160x90,CODECS="avc1.42c00a,mp4a.40.2"
index.m3u8
`;

function sendBytes(request, response, bytes, contentType) {
  const headers = {'Content-Type': contentType, 'Accept-Ranges': 'bytes'};
  const ranges = parseRange(bytes.length, request.headers.range ?? '');
  if (ranges === -1) {
    response.writeHead(416, {'Content-Range': `bytes */${bytes.length}`}).end();
  } else if (ranges === -2) {
    response.writeHead(200, {...headers, 'Content-Length': bytes.length});
    response.end(bytes);
  } else {
    const [{start, end}] = ranges;
    response.writeHead(206, {
      ...headers,
      'Content-Length': end - start + 1,
      'Content-Range': `bytes ${start}-${end}/${bytes.length}`,
    });
    response.end(bytes.subarray(start, end + 1));
  }
}

/**
 * @typedef {'open' | 'noCors' | 'referer' | 'cookie' | 'expired'} Gate
 *   Every gate but 'noCors' allows any origin. 'referer' needs a Referer on this
 *   origin, 'cookie' needs `origin.cookie`, and 'expired' refuses everything.
 *
 * @typedef {object} MediaOrigin
 * @property {string} url Without a trailing slash.
 * @property {(pathname: string) => string} getUrl The leading slash is optional, as in every `pathname` here.
 * @property {string} pageUrl A Referer that the 'referer' gate accepts.
 * @property {string} cookie The Cookie header that the 'cookie' gate accepts.
 * @property {{method: string, path: string, headers: object, status: number | null}[]} requests
 * @property {(gate: Gate, pathPattern?: RegExp) => void} setGate Paths outside `pathPattern` are open.
 * @property {(pathname: string, html: string) => string} addPage Never gated; sets `cookie` as HttpOnly. Returns its URL.
 * @property {(pathname: string, content: string | Uint8Array, contentType?: string) => string} addFile Returns its URL.
 * @property {(pathname: string, handleRequest: http.RequestListener) => string} addRoute Returns its URL.
 * @property {(segmentCount: number) => void} advanceLive Moves the live window ahead of the clock.
 * @property {() => Promise<void>} close
 */

/**
 * Starts a website on loopback that serves test/fixtures/media, and a live
 * stream at /live/master.m3u8 and /live/index.m3u8.
 *
 * @param {{gate?: Gate, host?: string}} [options]
 * @returns {Promise<MediaOrigin>}
 */
export async function startMediaOrigin({
  gate = 'open',
  host = '127.0.0.1',
} = {}) {
  const server = http.createServer(handleRequest);
  await once(server.listen(0, host), 'listening');
  const url = `http://${host}:${server.address().port}`;
  const routes = new Map();
  const pages = new Map();
  const requests = [];
  let gateRule = {gate, pathPattern: /./};
  let liveStartMs = Date.now();

  const getUrl = pathname => new URL(pathname, url).href;

  function isAllowed(activeGate, {referer = '', cookie = ''}) {
    const isAllowedByGate = {
      open: true,
      noCors: true,
      referer: referer.startsWith(`${url}/`),
      cookie: cookie.split('; ').includes(SESSION_COOKIE),
      expired: false,
    };
    return isAllowedByGate[activeGate];
  }

  async function readMedia(pathname) {
    if (pathname === '/live/master.m3u8') {
      return Buffer.from(LIVE_MASTER);
    }
    if (pathname === '/live/index.m3u8') {
      const elapsedSec = (Date.now() - liveStartMs) / 1000;
      const firstSequence = Math.floor(elapsedSec / LIVE_SEGMENT_SEC);
      return Buffer.from(createLivePlaylist(firstSequence));
    }
    const fixturePath = pathname.replace(
      /^\/live\/segment-(\d+)\.ts$/,
      (_, sequence) => `/hls-ts/low-${sequence % FIXTURE_SEGMENT_COUNT}.ts`,
    );
    return readFile(path.join(MEDIA_DIRECTORY, fixturePath)).catch(() => null);
  }

  async function handleRequest(request, response) {
    const {method, headers} = request;
    const {pathname} = new URL(request.url, url);
    requests.push({
      method,
      path: request.url,
      headers,
      get status() {
        return response.headersSent ? response.statusCode : null;
      },
    });
    if (pages.has(pathname)) {
      response.setHeader('Set-Cookie', `${SESSION_COOKIE}; HttpOnly; Path=/`);
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(pages.get(pathname));
      return;
    }
    const activeGate = gateRule.pathPattern.test(pathname)
      ? gateRule.gate
      : 'open';
    if (activeGate !== 'noCors') {
      response.setHeader('Access-Control-Allow-Origin', '*');
      response.setHeader('Access-Control-Allow-Headers', '*');
    }
    if (method === 'OPTIONS') {
      response.writeHead(204).end();
    } else if (!isAllowed(activeGate, headers)) {
      response.writeHead(403).end();
    } else if (routes.has(pathname)) {
      routes.get(pathname)(request, response);
    } else {
      const bytes = await readMedia(pathname);
      if (bytes) {
        sendBytes(request, response, bytes, getContentType(pathname));
      } else {
        response.writeHead(404).end();
      }
    }
  }

  function addEntry(entries, pathname, entry) {
    entries.set(new URL(pathname, url).pathname, entry);
    return getUrl(pathname);
  }

  return {
    url,
    getUrl,
    pageUrl: getUrl('/watch'),
    cookie: SESSION_COOKIE,
    requests,
    setGate(newGate, pathPattern = /./) {
      gateRule = {gate: newGate, pathPattern};
    },
    addPage: (pathname, html) => addEntry(pages, pathname, html),
    addRoute: (pathname, handleRoute) =>
      addEntry(routes, pathname, handleRoute),
    addFile: (pathname, content, contentType = getContentType(pathname)) =>
      addEntry(routes, pathname, (request, response) =>
        sendBytes(request, response, Buffer.from(content), contentType),
      ),
    advanceLive(segmentCount) {
      liveStartMs -= segmentCount * LIVE_SEGMENT_SEC * 1000;
    },
    async close() {
      const closed = new Promise(resolve => server.close(resolve));
      server.closeAllConnections();
      await closed;
    },
  };
}

function getContentType(pathname) {
  return mime.getType(pathname) ?? 'application/octet-stream';
}
