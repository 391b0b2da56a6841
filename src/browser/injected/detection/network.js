// Observes fetch and XMLHttpRequest.
import {getFormatFromUrl, isManifestFormat} from '../../detection/mediaUrls.js';
import {MAX_TEXT_LENGTH} from './configScanner.js';
import {resolveUrl} from './frame.js';
import {isolateErrors, observeMethod, runLater} from './hooks.js';
import {hasPlayers} from './players.js';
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
const BINARY_SAMPLE_LENGTH = 16 * 1024;

const requestByXhr = new WeakMap();
let requestCount = 0;

function startRequest(method, url) {
  const parsedUrl = resolveUrl(url);
  if (!parsedUrl) {
    return null;
  }
  requestCount += 1;
  // The TV can only repeat a GET.
  const isGet = String(method).toUpperCase() === 'GET';
  const format = isGet ? getFormatFromUrl(parsedUrl) : undefined;
  const slowTimer = isManifestFormat(format)
    ? runLater(() => reportManifestRequest(parsedUrl, format), SLOW_RESPONSE_MS)
    : 0;
  return {url: parsedUrl, requestIndex: requestCount, slowTimer};
}

/** Reports a URL whose response the script cannot see, for the app to probe. */
function reportUnseenResponse(url) {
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
    requestIndex: request.requestIndex,
    finalUrl: finalUrl || request.url.href,
    contentType: getHeader('content-type') ?? '',
    contentLength: Number(getHeader('content-length')),
  };
}

const isBinary = text => text.slice(0, 64).includes('\0');

/** Reads at most MAX_TEXT_LENGTH of a text body, and the start of a binary one. */
async function readText(body) {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  while (
    text.length <= (isBinary(text) ? BINARY_SAMPLE_LENGTH : MAX_TEXT_LENGTH)
  ) {
    const {done, value} = await reader.read();
    if (done) {
      return text;
    }
    text += decoder.decode(value.subarray(0, MAX_TEXT_LENGTH), {stream: true});
  }
  reader.cancel().catch(() => {});
  return text;
}

const handleFetchResponse = isolateErrors((request, response) => {
  clearTimeout(request.slowTimer);
  if (response.type === 'opaque') {
    reportUnseenResponse(request.url);
  }
  if (!response.ok) {
    return;
  }
  const exchange = createExchange(request, response.url, name =>
    response.headers.get(name),
  );
  if (response.body && shouldReadBody(exchange)) {
    readText(response.clone().body)
      .then(text => inspectBody(exchange, text))
      .catch(() => {});
  } else {
    inspectHeaders(exchange);
  }
});

const handleFailure = isolateErrors(request => {
  clearTimeout(request.slowTimer);
  reportUnseenResponse(request.url);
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
        handleFailure(request);
        throw error;
      },
    )
  );
}

function decodeBuffer(buffer) {
  const bytes = new Uint8Array(buffer);
  const maxLength = bytes.subarray(0, 64).includes(0)
    ? BINARY_SAMPLE_LENGTH
    : MAX_TEXT_LENGTH;
  return new TextDecoder().decode(bytes.subarray(0, maxLength));
}

function getXhrText({responseType, response}) {
  switch (responseType) {
    case 'json':
      return JSON.stringify(response);
    case 'arraybuffer':
      return decodeBuffer(response);
    case 'document':
      return response && new XMLSerializer().serializeToString(response);
    case 'blob':
      return null;
    default:
      return response;
  }
}

const handleXhrStateChange = isolateErrors(({target: xhr}) => {
  const request = requestByXhr.get(xhr);
  if (!request || xhr.readyState !== XMLHttpRequest.DONE) {
    return;
  }
  clearTimeout(request.slowTimer);
  if (xhr.status === 0) {
    handleFailure(request);
  } else if (xhr.status < 300) {
    const exchange = createExchange(request, xhr.responseURL, name =>
      xhr.getResponseHeader(name),
    );
    const text = shouldReadBody(exchange) ? getXhrText(xhr) : null;
    if (text) {
      inspectBody(exchange, text);
    } else {
      inspectHeaders(exchange);
    }
  }
});

function observeXhrOpen({receiver: xhr, args: [method, url]}) {
  clearTimeout(requestByXhr.get(xhr)?.slowTimer);
  requestByXhr.set(xhr, startRequest(method, String(url)));
  // Capturing runs first, before the page reuses the request or its buffer.
  xhr.addEventListener('readystatechange', handleXhrStateChange, true);
}

/** Covers requests made before a late injection, and players out of reach. */
function watchResourceTiming() {
  const inspectEntry = ({name, responseStatus}) => {
    const url = resolveUrl(name);
    if (url && !(responseStatus >= 400)) {
      reportUnseenResponse(url);
    }
  };
  performance.getEntriesByType('resource').forEach(inspectEntry);
  new PerformanceObserver(
    isolateErrors(entries =>
      entries
        .getEntries()
        .filter(entry => entry.initiatorType === 'video' && !hasPlayers())
        .forEach(inspectEntry),
    ),
  ).observe({entryTypes: ['resource']});
}

export function watchNetwork() {
  observeMethod(window, 'fetch', observeFetch);
  observeMethod(XMLHttpRequest.prototype, 'open', observeXhrOpen);
  watchResourceTiming();
}
