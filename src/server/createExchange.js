import {DeliveryError} from './DeliveryError.js';

/** @typedef {ReturnType<typeof createExchange>} Exchange */

function getCorsHeaders(requestHeaders) {
  return {
    'Access-Control-Allow-Origin': requestHeaders.origin ?? '*',
    'Access-Control-Expose-Headers':
      'Accept-Ranges, Content-Length, Content-Range',
    Vary: 'Origin',
  };
}

/**
 * One request and the calls that answer it.
 *
 * @param {import('./httpServerTypes.js').HttpServer} httpServer
 * @param {import('./httpServerTypes.js').HttpRequest} request
 */
export function createExchange(httpServer, {requestId, method, path, headers}) {
  const abortController = new AbortController();
  const isHead = method === 'HEAD';
  let isHeadSent = false;

  function sendHead(status, responseHeaders) {
    isHeadSent = true;
    return httpServer.sendHead(requestId, status, {
      ...getCorsHeaders(headers),
      ...responseHeaders,
    });
  }

  const sendEmpty = (status, responseHeaders = {}) =>
    sendHead(status, {...responseHeaders, 'Content-Length': '0'});

  function abort() {
    abortController.abort();
    return httpServer.abortResponse(requestId);
  }

  return {
    method,
    path,
    headers,
    isHead,
    signal: abortController.signal,
    sendHead,
    sendEmpty,
    abort,
    sendFile: (uri, offset, length) =>
      httpServer.sendFile(requestId, uri, offset, length),
    openRemote: (url, remoteHeaders) =>
      httpServer.openRemote(requestId, url, remoteHeaders),
    sendRemoteBody: () => httpServer.sendRemoteBody(requestId),
    finish: () => httpServer.finishResponse(requestId),

    /** Sends the head and the body. */
    async sendDocument(text, contentType) {
      await sendHead(200, {
        'Content-Type': contentType,
        'Content-Length': String(new TextEncoder().encode(text).length),
        'Cache-Control': 'no-cache',
      });
      if (!isHead) {
        await httpServer.sendText(requestId, text);
      }
    },

    /** Answers with the error's status, or breaks off a response that has begun. */
    sendError(error) {
      const status = error instanceof DeliveryError ? error.httpStatus : 500;
      return isHeadSent ? abort() : sendEmpty(status).catch(abort);
    },
  };
}
