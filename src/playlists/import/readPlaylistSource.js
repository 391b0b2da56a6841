import {FormatError} from '../../formats/FormatError.js';
import {
  assertPlaylistSize,
  parseM3u,
  parseM3uStream,
} from '../../formats/m3u.js';
import {downloadChunks} from './downloadChunks.js';

/** @typedef {{url: string} | {file: import('../../platform/platformTypes.js').PickedFile}} PlaylistSource */

async function parseFile(files, {uri, size}) {
  let bytes;
  assertPlaylistSize(size ?? (await files.getInfo(uri))?.size ?? 0);
  try {
    bytes = await files.readBytes(uri);
  } catch (error) {
    throw new FormatError('unreadableFile', error.message);
  }
  return parseM3u(bytes);
}

function parseDownload({chunks, finalUrl, totalBytes}) {
  assertPlaylistSize(totalBytes ?? 0);
  return parseM3uStream(chunks, {baseUrl: finalUrl});
}

/**
 * @param {import('../../platform/platformTypes.js').Platform} platform
 * @param {PlaylistSource} source
 * @param {{signal: AbortSignal, onProgress?: Function}} options
 * @returns {Promise<import('../../formats/m3u.js').M3uPlaylist>} With at least one channel.
 */
export async function readPlaylistSource({fetch, files}, {url, file}, options) {
  const parsed = file
    ? await parseFile(files, file)
    : await downloadChunks({fetch, url, ...options}, parseDownload);
  if (parsed.channels.length === 0) {
    throw new FormatError(
      parsed.skippedCount > 0 ? 'onlySkippedEntries' : 'noChannels',
      `Playlist has 0 channels and ${parsed.skippedCount} skipped entries`,
    );
  }
  return parsed;
}
