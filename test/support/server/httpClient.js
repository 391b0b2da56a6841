import {once} from 'node:events';
import http from 'node:http';
import net from 'node:net';

/**
 * Resolves at the response head. The path is sent as written, with any `..` in it.
 *
 * @param {string} url
 * @param {http.RequestOptions} [options]
 * @returns {Promise<http.IncomingMessage>}
 */
export function openResponse(url, options = {}) {
  const {origin} = new URL(url);
  const path = url.slice(origin.length);
  return new Promise((resolve, reject) => {
    http
      .request(origin, {agent: false, path, ...options}, resolve)
      .on('error', reject)
      .end();
  });
}

/**
 * @param {string} url
 * @param {http.RequestOptions} [options]
 * @returns {Promise<{status: number, headers: object, rawHeaders: string[], body: Buffer, text: string, isSocketReused: boolean}>}
 */
export async function sendRequest(url, options) {
  const response = await openResponse(url, options);
  const body = Buffer.concat(await response.toArray());
  return {
    status: response.statusCode,
    headers: response.headers,
    rawHeaders: response.rawHeaders,
    body,
    get text() {
      return body.toString();
    },
    isSocketReused: response.req.reusedSocket,
  };
}

/**
 * Writes `text` to the server of `url`.
 *
 * @param {string} url
 * @param {string} text
 * @returns {Promise<string>} What the server sent before it closed the connection.
 */
export async function sendRawText(url, text) {
  const {hostname, port} = new URL(url);
  const socket = net.connect(Number(port), hostname);
  await once(socket, 'connect');
  socket.write(text);
  return Buffer.concat(await socket.toArray()).toString();
}

/**
 * @param {string} playlistUrl
 * @returns {Promise<string[]>} The absolute URLs on the playlist's URI lines.
 */
export async function fetchListedUrls(playlistUrl) {
  const {text} = await sendRequest(playlistUrl);
  return (text.match(/^[^#\n].*/gm) ?? []).map(
    uri => new URL(uri, playlistUrl).href,
  );
}
