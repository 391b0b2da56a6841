import {getBasicAuthorization} from '../../utils/basicAuthorization.js';

const STALL_TIMEOUT_MS = 45_000;

/** A failed request. Its message never holds the URL, which may hold credentials. */
class DownloadError extends Error {
  /**
   * @param {'unreachable' | 'interrupted' | 'timeout' | 'httpStatus'} code
   * @param {number | null} [status]
   */
  constructor(code, status = null) {
    super(`Download failed with code ${code} and HTTP status ${status}`);
    this.name = 'DownloadError';
    this.code = code;
    this.status = status;
  }
}

/** Moves the `user:password@` of `url` into a header. */
function createRequest(url) {
  const parsedUrl = new URL(url);
  const authorization = getBasicAuthorization(parsedUrl);
  parsedUrl.username = '';
  parsedUrl.password = '';
  return {
    requestUrl: parsedUrl.href,
    headers: authorization ? {authorization} : {},
  };
}

/** A compressed response's length says nothing about the decoded body. */
function getTotalBytes({headers}) {
  const length = Number(headers.get('content-length'));
  const encoding = headers.get('content-encoding') || 'identity';
  return length > 0 && encoding.toLowerCase() === 'identity' ? length : null;
}

/**
 * Requests `url` and passes its body to `consumeBody`. The connection closes
 * when that returns or throws, so the unread rest is not downloaded.
 *
 * @template Result
 * @param {object} options
 * @param {typeof fetch} options.fetch
 * @param {string} options.url
 * @param {AbortSignal} options.signal
 * @param {(progress: {loadedBytes: number, totalBytes: number | null}) => void} [options.onProgress]
 * @param {number} [options.stallTimeoutMs] The longest wait for the next bytes.
 * @param {(body: {chunks: AsyncIterable<Uint8Array>, finalUrl: string, totalBytes: number | null}) => Promise<Result>} consumeBody
 * @returns {Promise<Result>}
 * @throws {DownloadError} Also when `signal` aborts.
 */
export async function downloadChunks(
  {fetch, url, signal, onProgress, stallTimeoutMs = STALL_TIMEOUT_MS},
  consumeBody,
) {
  const controller = new AbortController();

  /** Settles by itself, because not every `fetch` rejects a read on abort. */
  function awaitNetwork(startOperation, failureCode) {
    let timer;
    let rejectOnAbort;
    return new Promise((resolve, reject) => {
      const rejectWith = code => reject(new DownloadError(code));
      rejectOnAbort = () => rejectWith('interrupted');
      if (signal.aborted) {
        rejectOnAbort();
        return;
      }
      signal.addEventListener('abort', rejectOnAbort);
      timer = setTimeout(() => rejectWith('timeout'), stallTimeoutMs);
      startOperation().then(resolve, () => rejectWith(failureCode));
    }).finally(() => {
      clearTimeout(timer);
      signal.removeEventListener('abort', rejectOnAbort);
    });
  }

  async function* readChunks(body, totalBytes) {
    const reader = body?.getReader();
    let loadedBytes = 0;
    while (reader) {
      const {done, value} = await awaitNetwork(
        () => reader.read(),
        'interrupted',
      );
      if (done) {
        break;
      }
      loadedBytes += value.length;
      onProgress?.({loadedBytes, totalBytes});
      yield value;
    }
    // On Android, `expo/fetch` can end a broken body without an error.
    if (totalBytes !== null && loadedBytes < totalBytes) {
      throw new DownloadError('interrupted');
    }
  }

  try {
    const {requestUrl, headers} = createRequest(url);
    const response = await awaitNetwork(
      () =>
        fetch(requestUrl, {
          headers,
          credentials: 'omit',
          signal: controller.signal,
        }),
      'unreachable',
    );
    if (!response.ok) {
      throw new DownloadError('httpStatus', response.status);
    }
    const totalBytes = getTotalBytes(response);
    const isRedirected = Boolean(response.url) && response.url !== requestUrl;
    return await consumeBody({
      chunks: readChunks(response.body, totalBytes),
      finalUrl: isRedirected ? response.url : url,
      totalBytes,
    });
  } finally {
    controller.abort();
  }
}
