import {getBOMEncoding, TextDecoder} from '@exodus/bytes/encoding.js';
import {Gunzip} from 'fflate';
import {splitBytes, joinHeadChunks} from '../utils/byteChunks.js';
import {decodeText} from './decodeText.js';
import {FormatError} from './FormatError.js';

// One push inflates synchronously, to as much as 1,032 times its size.
const GZIP_BLOCK_BYTES = 128;
const TEXT_BLOCK_BYTES = 32 * 1024;
const GZIP_MAGIC = [0x1f, 0x8b];
const DECLARATION_BYTES = 256;
const DECLARED_ENCODING = /<\?xml[^>]*\sencoding\s*=\s*["']([\w.:-]+)/;

function createInflater() {
  const inflatedChunks = [];
  const gunzip = new Gunzip(chunk => inflatedChunks.push(chunk));
  return function inflateBlock(block, isLast) {
    try {
      gunzip.push(block, isLast);
    } catch (error) {
      throw new FormatError('malformed', `Invalid gzip: ${error.message}`);
    }
    return inflatedChunks.splice(0);
  };
}

/** Inflates `chunks` when they start with gzip's magic number. */
async function* decompressChunks(chunks) {
  let isGzip;
  const inflateBlock = createInflater();
  for await (const chunk of joinHeadChunks(chunks, GZIP_MAGIC.length)) {
    isGzip ??= GZIP_MAGIC.every((byte, index) => chunk[index] === byte);
    if (!isGzip) {
      yield chunk;
      continue;
    }
    for (const block of splitBytes(chunk, GZIP_BLOCK_BYTES)) {
      yield* inflateBlock(block, false);
    }
  }
  if (isGzip) {
    yield* inflateBlock(new Uint8Array(0), true);
  }
}

/** XML's rule: the BOM, else the declaration, else UTF-8. */
function createDecoder(head) {
  const declaration = decodeText(head.subarray(0, DECLARATION_BYTES), {
    encoding: 'utf-8',
  });
  const declared = DECLARED_ENCODING.exec(declaration)?.[1];
  const encoding = getBOMEncoding(head) ?? declared ?? 'utf-8';
  try {
    return new TextDecoder(encoding);
  } catch {
    throw new FormatError('malformed', `Unknown encoding ${encoding}`);
  }
}

/**
 * @param {Iterable<Uint8Array> | AsyncIterable<Uint8Array>} chunks Plain or gzip.
 * @param {number} maxBytes The limit on the decompressed size.
 * @returns {AsyncGenerator<string>} The document, in pieces of at most 32 K characters.
 */
export async function* readGuideText(chunks, maxBytes) {
  const plainChunks = joinHeadChunks(
    decompressChunks(chunks),
    DECLARATION_BYTES,
  );
  let decoder;
  let byteCount = 0;
  for await (const chunk of plainChunks) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new FormatError('tooLarge', `Guide exceeds ${maxBytes} bytes`);
    }
    decoder ??= createDecoder(chunk);
    for (const block of splitBytes(chunk, TEXT_BLOCK_BYTES)) {
      yield decoder.decode(block, {stream: true});
    }
  }
}
