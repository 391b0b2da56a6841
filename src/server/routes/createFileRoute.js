import parseRange from 'range-parser';
import {DeliveryError} from '../DeliveryError.js';
import {getMediaFileName, getMediaHeaders} from './mediaHeaders.js';

const UNSATISFIABLE = -1;

/** Null for the whole file: a malformed or multiple range may be ignored. */
function selectRange(rangeHeader = '', size) {
  // A suffix longer than the file means the whole file; range-parser refuses it.
  const header = rangeHeader.replace(
    /^bytes=-(\d+)$/,
    (_, length) => `bytes=-${Math.min(Number(length), size)}`,
  );
  const ranges = header.startsWith('bytes=') ? parseRange(size, header) : [];
  if (ranges === UNSATISFIABLE) {
    return UNSATISFIABLE;
  }
  return ranges.length === 1 ? ranges[0] : null;
}

/**
 * @param {object} options
 * @param {import('../../platform/platformTypes.js').Files} options.files
 * @param {string} options.uri A result of `files.resolveUri`.
 * @param {import('./mediaHeaders.js').MediaDescription} options.media
 * @returns {import('../createMediaServer.js').Route}
 */
export function createFileRoute({files, uri, media}) {
  async function serve(exchange) {
    const info = await files.getInfo(uri);
    if (!info) {
      throw new DeliveryError('fileMissing', `${uri} is unreadable`, {
        httpStatus: 404,
      });
    }
    const range = selectRange(exchange.headers.range, info.size);
    if (range === UNSATISFIABLE) {
      await exchange.sendEmpty(416, {'Content-Range': `bytes */${info.size}`});
      return;
    }
    const {start, end} = range ?? {start: 0, end: info.size - 1};
    const length = end - start + 1;
    await exchange.sendHead(range ? 206 : 200, {
      ...getMediaHeaders(media),
      'Accept-Ranges': 'bytes',
      'Content-Length': String(length),
      ...(range && {'Content-Range': `bytes ${start}-${end}/${info.size}`}),
    });
    if (!exchange.isHead && length > 0) {
      await exchange.sendFile(uri, start, length);
    }
  }

  return {fileName: getMediaFileName(media), serve};
}
