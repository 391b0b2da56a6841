// Observes fetch and XMLHttpRequest.
import {getFormatFromUrl, isManifestFormat} from '../../detection/mediaUrls.js';
import {getXhrText, readStreamText} from './bodyText.js';
import {resolveUrl} from './frame.js';
import {isolateErrors, observeMethod, runLater} from './hooks.js';
import {reportMedia} from './reporter.js';
import {
  inspectBody,
  inspectHeaders,
  reportManifestRequest,
  shouldReadBody,
} from './responses.js';
import {isKnownStream, isSegment} from './streams.js';

// A manifest that takes longer is reported by its URL alone.
const SLOW_RESPONSE_MS = 100;

const requestByXhr = new WeakMap();
let requestCount = 0;

function startRequest(method, url) {
  const parsedUrl = resolveUrl(url);
  if (!parsedUrl) {
    return null;
  }
  requestCount += 1;

  const isGet = String(method).toUpperCase() === 'GET';
  const format = isGet ? getFormatFromUrl(parsedUrl) : undefined;
  const slowTimer = isManifestFormat(format)
    ? runLater(() => reportManifestRequest(parsedUrl, format), SLOW_RESPONSE_MS)
    : 0;
  return {
    url: parsedUrl,
    isGet,
    requestIndex: requestCount,
    slowTimer,
    loadedLength: 0,
  };
}

/**
 * Reports a URL whose response the script cannot see, for the app to probe.
 *
 * @param {URL} url
 */
export function reportUrlToProbe(url) {
  const format = getFormatFromUrl(url);
  if (
    format &&
    !isKnownStream(url) &&
    (isManifestFormat(format) || !isSegment(url))
  ) {
    reportMedia({url: url.href, source: 'request', format});
  }
}

function createExchange(request, finalUrl, getHeader) {
  return {
    url: request.url,
    isGet: request.isGet,
    requestIndex: request.requestIndex,
    finalUrl: finalUrl || request.url.href,
    contentType: getHeader('content-type') ?? '',
    contentLength: Math.max(
      Number(getHeader('content-length')),
      request.loadedLength,
    ),
  };
}

function inspectStream(exchange, body) {
  readStreamText(body)
    .then(text => inspectBody(exchange, text))
    // The page sees an aborted or broken download on its own copy.
    .catch(() => {});
}

const handleFetchResponse = isolateErrors((request, response) => {
  clearTimeout(request.slowTimer);
  if (response.type === 'opaque') {
    handleUnseenResponse(request);
  }
  if (!response.ok) {
    return;
  }
  const exchange = createExchange(request, response.url, name =>
    response.headers.get(name),
  );
  if (response.body && shouldReadBody(exchange)) {
    inspectStream(exchange, response.clone().body);
  } else {
    inspectHeaders(exchange);
  }
});

const handleUnseenResponse = isolateErrors(request => {
  clearTimeout(request.slowTimer);
  if (request.isGet) {
    reportUrlToProbe(request.url);
  }
});

function observeFetch({args: [input, options], result}) {
  const isRequest = input instanceof Request;
  const method = options?.method ?? (isRequest ? input.method : 'GET');
  const request = startRequest(method, isRequest ? input.url : String(input));
  // The page gets the derived promise, so that a rejection stays unhandled.
  return (
    request &&
    result.then(
      response => {
        handleFetchResponse(request, response);
        return response;
      },
      error => {
        handleUnseenResponse(request);
        throw error;
      },
    )
  );
}

const handleXhrStateChange = isolateErrors(({target: xhr}) => {
  const request = requestByXhr.get(xhr);
  if (!request || xhr.readyState !== XMLHttpRequest.DONE) {
    return;
  }
  clearTimeout(request.slowTimer);
  if (xhr.status === 0) {
    handleUnseenResponse(request);
  } else if (xhr.status < 300) {
    const exchange = createExchange(request, xhr.responseURL, name =>
      xhr.getResponseHeader(name),
    );
    if (!shouldReadBody(exchange)) {
      inspectHeaders(exchange);
    } else if (xhr.responseType === 'blob') {
      inspectStream(exchange, new Response(xhr.response).body);
    } else {
      inspectBody(exchange, getXhrText(xhr) ?? '');
    }
  }
});

const handleXhrProgress = isolateErrors(({target: xhr, loaded}) => {
  requestByXhr.get(xhr).loadedLength = loaded;
});

function observeXhrOpen({receiver: xhr, args: [method, url]}) {
  clearTimeout(requestByXhr.get(xhr)?.slowTimer);
  requestByXhr.set(xhr, startRequest(method, String(url)));
  // Capturing runs first, before the page reuses the request or its buffer.
  xhr.addEventListener('readystatechange', handleXhrStateChange, true);
  xhr.addEventListener('progress', handleXhrProgress, true);
}

export function watchNetwork() {
  observeMethod(window, 'fetch', observeFetch);
  observeMethod(XMLHttpRequest.prototype, 'open', observeXhrOpen);
}
