// Channels of a parsed playlist, through the production casting stack.
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {parseM3u} from '../../src/formats/m3u.js';
import {createChannelItem} from '../../src/playlists/createChannels.js';
import {createCastingFixture} from '../support/createCastingFixture.js';
import {startTestRenderer} from '../support/dlnaRenderer/startTestRenderer.js';
import {MEDIA_DIRECTORY} from '../support/mediaOrigin.js';
import {waitUntil} from '../support/waitUntil.js';

const USER_AGENT = 'Player/1.0';
const SEGMENT = readFileSync(path.join(MEDIA_DIRECTORY, 'hls-ts/low-0.ts'));
const CHANNEL_PATH = '/user/password/101';

let app;

/** Serves `pathname` without a content type, to `USER_AGENT` only. */
const serveChannel = (pathname, writeBody) =>
  app.origin.addRoute(pathname, (request, response) =>
    request.headers['user-agent'] === USER_AGENT
      ? writeBody(response)
      : response.writeHead(403).end(),
  );

function writeHls(response) {
  const segmentUrl = app.origin.getUrl('/hls-ts/low-0.ts');
  response.end(`#EXTM3U\n#EXT-X-TARGETDURATION:4\n#EXTINF:4,\n${segmentUrl}\n`);
}

/** As a live stream does, it sends no Content-Length and never ends. */
function writeEndlessTs(response) {
  response.write(SEGMENT, error => {
    if (!error) {
      setImmediate(writeEndlessTs, response);
    }
  });
}

async function castChannel(url) {
  const {channels} = await parseM3u(
    new TextEncoder().encode(
      `#EXTM3U\n#EXTINF:-1,Coast\n#EXTVLCOPT:http-user-agent=${USER_AGENT}\n${url}`,
    ),
  );
  await app.session.castItem(createChannelItem('playlist', channels[0]));
  await waitUntil(() => ['playing', 'error'].includes(app.getSession().state));
}

describe('on a Cast TV', () => {
  beforeEach(async () => {
    app = await createCastingFixture();
    await app.connect();
  });
  afterEach(() => app.close());

  test('an HLS channel without an extension plays with its own headers', async () => {
    await castChannel(serveChannel(CHANNEL_PATH, writeHls));

    expect(app.getSession().state).toBe('playing');
    expect(app.tv.getMedia()).toMatchObject({
      contentType: expect.stringMatching(/mpegurl$/i),
      streamType: 'LIVE',
    });
  });

  test("an MPEG-TS channel plays as the provider's HLS version, with its own headers", async () => {
    serveChannel(`/live${CHANNEL_PATH}.m3u8`, writeHls);

    await castChannel(serveChannel(CHANNEL_PATH, writeEndlessTs));

    expect(app.getSession().state).toBe('playing');
    expect(app.tv.getMedia().contentType).toMatch(/mpegurl$/i);
  });

  test('an MPEG-TS channel without an HLS version fails with the cause', async () => {
    await castChannel(serveChannel(CHANNEL_PATH, writeEndlessTs));

    expect(app.getSession().error.detail).toMatch(/format/);
  });
});

describe('on a DLNA TV', () => {
  beforeEach(async () => {
    const tv = await startTestRenderer();
    app = await createCastingFixture({
      tv,
      receiverOptions: {
        sockets: tv.sockets,
        timeouts: {dlnaPollIntervalMs: 100},
      },
    });
    await app.connect();
  });
  afterEach(async () => {
    await app.close();
    await app.tv.close();
  });

  test('an MPEG-TS channel plays with its own headers', async () => {
    await castChannel(serveChannel(CHANNEL_PATH, writeEndlessTs));
    const getBody = () => app.tv.getLastDownload()?.body;
    await waitUntil(() => getBody()?.length >= SEGMENT.length);

    expect(app.getSession().state).toBe('playing');
    expect(getBody().subarray(0, SEGMENT.length).equals(SEGMENT)).toBe(true);
  });
});
