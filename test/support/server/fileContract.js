import fs from 'node:fs/promises';
import http from 'node:http';
import {fileURLToPath} from 'node:url';
import {openResponse, sendRawText, sendRequest} from './httpClient.js';
import {setUpDelivery} from './setUpDelivery.js';

const CONTENT = '0123456789';
const GIB = 2 ** 30;

/** How any `HttpServer` serves a local file through src/server. */
export function describeFileContract(getHttpServer) {
  const fixture = setUpDelivery(getHttpServer);
  let item;
  let url;

  const requestRange = range => sendRequest(url, {headers: {range}});
  const growFile = size => fs.truncate(fileURLToPath(item.uri), size);

  beforeEach(async () => {
    item = await fixture.createLocalItem('clip.mp4', CONTENT);
    ({url} = await fixture.prepareItem(item));
  });

  test('GET returns the whole file', async () => {
    expect(await sendRequest(url)).toMatchObject({
      status: 200,
      headers: {'content-type': 'video/mp4', 'accept-ranges': 'bytes'},
      text: CONTENT,
    });
  });

  test('HEAD returns the length and no body', async () => {
    const {pathname} = new URL(url);
    const reply = await sendRawText(
      url,
      `HEAD ${pathname} HTTP/1.1\r\nConnection: close\r\n\r\n`,
    );
    expect(reply).toMatch(/^HTTP\/1.1 200 OK\r\n.*Length: 10\r\n.*\r\n$/s);
  });

  test('OPTIONS allows a range request from the caller', async () => {
    const {headers} = await sendRequest(url, {
      method: 'OPTIONS',
      headers: {origin: 'https://tv.example'},
    });
    expect(headers).toMatchObject({
      'access-control-allow-origin': 'https://tv.example',
      'access-control-allow-headers': expect.stringContaining('Range'),
    });
  });

  test('another method gets 405', async () => {
    expect((await sendRequest(url, {method: 'DELETE'})).status).toBe(405);
  });

  test.each([
    ['bytes=2-4', '234', 'bytes 2-4/10'],
    ['bytes=0-0', '0', 'bytes 0-0/10'],
    ['bytes=7-', '789', 'bytes 7-9/10'],
    ['bytes=8-99', '89', 'bytes 8-9/10'],
    ['bytes=-3', '789', 'bytes 7-9/10'],
    ['bytes=-99', CONTENT, 'bytes 0-9/10'],
  ])('%s returns that range', async (range, text, contentRange) => {
    expect(await requestRange(range)).toMatchObject({
      status: 206,
      headers: {'content-range': contentRange},
      text,
    });
  });

  test.each(['bytes=10-', 'bytes=20-30', 'bytes=-0'])(
    '%s gets 416 with the size',
    async range => {
      expect(await requestRange(range)).toMatchObject({
        status: 416,
        headers: {'content-range': 'bytes */10'},
      });
    },
  );

  test.each(['bytes=a-b', 'seconds=1-2', 'bytes=0-1,4-5'])(
    '%s is ignored',
    async range => {
      expect(await requestRange(range)).toMatchObject({
        status: 200,
        text: CONTENT,
      });
    },
  );

  test('a range beyond 4 GB returns the bytes at that offset', async () => {
    await growFile(5 * GIB);
    await fs.appendFile(fileURLToPath(item.uri), 'tail');

    expect(await requestRange(`bytes=${5 * GIB}-`)).toMatchObject({
      headers: {'content-range': 'bytes 5368709120-5368709123/5368709124'},
      text: 'tail',
    });
  });

  test('a file name with spaces, #, % and non-Latin letters is served', async () => {
    const load = await fixture.prepareItem(
      await fixture.createLocalItem('100% #1 фильм 映画.mp4', CONTENT),
    );
    expect((await sendRequest(load.url)).text).toBe(CONTENT);
  });

  test('DLNA header names keep their letter case', async () => {
    expect((await sendRequest(url)).rawHeaders).toEqual(
      expect.arrayContaining([
        'contentFeatures.dlna.org',
        'transferMode.dlna.org',
      ]),
    );
  });

  test('a subtitle is served as UTF-8', async () => {
    const text = 'WEBVTT\n\n00:01.000 --> 00:02.000\nПривет 🎬\n';
    const {subtitleUrl} = await fixture.prepareItem(item, {
      subtitle: {text, format: 'vtt'},
    });
    expect((await sendRequest(subtitleUrl)).text).toBe(text);
  });

  test('one connection serves consecutive requests', async () => {
    const agent = new http.Agent({keepAlive: true, maxSockets: 1});
    await sendRequest(url, {agent, method: 'HEAD'});
    await sendRequest(url, {agent, headers: {range: 'bytes=0-1'}});
    const response = await sendRequest(url, {agent});
    agent.destroy();

    expect(response).toMatchObject({isSocketReused: true, text: CONTENT});
  });

  test('parallel clients each get their own range', async () => {
    const responses = await Promise.all(
      [...CONTENT].map(digit => requestRange(`bytes=${digit}-${digit}`)),
    );
    expect(responses.map(({text}) => text)).toEqual([...CONTENT]);
  });

  test('a paused client does not delay another', async () => {
    await growFile(GIB);
    const pausedResponse = await openResponse(url);

    expect((await requestRange('bytes=0-3')).text).toBe('0123');
    pausedResponse.destroy();
  });

  test('more aborted downloads than the connection limit leave it serving', async () => {
    await growFile(GIB);
    for (let index = 0; index < 80; index += 1) {
      (await openResponse(url)).destroy();
    }
    expect((await requestRange('bytes=0-3')).text).toBe('0123');
  });

  test('ending the session breaks off a running download', async () => {
    await growFile(GIB);
    const response = await openResponse(url);
    await fixture.delivery.endSession();

    await expect(response.toArray()).rejects.toThrow('aborted');
  });
}
