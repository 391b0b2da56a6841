import {Parser} from 'm3u8-parser';
import {MediaLoadError} from './tvFetch.js';

const ERROR_CODES = {master: 311, playlist: 312, key: 314, segment: 301};
const INVALID_MANIFEST_CODE = 411;

async function fetchPlaylist(url, errorCode, fetchResource) {
  const {body, finalUrl} = await fetchResource(url, {
    kind: 'playlist',
    isCorsRequired: true,
    errorCode,
  });
  if (!body.includes('#EXTM3U')) {
    throw new MediaLoadError(INVALID_MANIFEST_CODE, `${url} is no playlist`);
  }
  const parser = new Parser();
  parser.push(body.toString());
  parser.end();
  return {...parser.manifest, resolveUri: uri => new URL(uri, finalUrl).href};
}

async function fetchFirstSegment(playlist, fetchResource) {
  const [segment] = playlist.segments;
  if (!segment) {
    throw new MediaLoadError(INVALID_MANIFEST_CODE, 'Playlist is empty');
  }
  const resources = [
    ['key', segment.key?.uri],
    ['segment', segment.map?.uri],
    ['segment', segment.uri],
  ];
  for (const [kind, uri] of resources.filter(resource => resource[1])) {
    await fetchResource(playlist.resolveUri(uri), {
      kind,
      isCorsRequired: true,
      errorCode: ERROR_CODES[kind],
    });
  }
}

const listRenditions = (master, type) =>
  Object.values(master.mediaGroups?.[type] ?? {})
    .flatMap(group => Object.entries(group))
    .map(([name, rendition]) => ({name, ...rendition}));

/**
 * Fetches what a player needs to start an HLS stream: the playlists, and the
 * key and first segment of the best variant and of the default audio.
 *
 * @returns {Promise<{durationSec: number | null, isFmp4: boolean, tracks: object[]}>}
 */
export async function fetchHls(url, fetchResource) {
  const master = await fetchPlaylist(url, ERROR_CODES.master, fetchResource);
  const fetchChild = ({uri}) =>
    fetchPlaylist(master.resolveUri(uri), ERROR_CODES.playlist, fetchResource);

  const [bestVariant] = [...(master.playlists ?? [])].sort(
    (a, b) => b.attributes.BANDWIDTH - a.attributes.BANDWIDTH,
  );
  const playlist = bestVariant ? await fetchChild(bestVariant) : master;
  await fetchFirstSegment(playlist, fetchResource);

  const audioRenditions = listRenditions(master, 'AUDIO');
  const audio =
    audioRenditions.find(rendition => rendition.default) ?? audioRenditions[0];
  if (audio?.uri) {
    await fetchFirstSegment(await fetchChild(audio), fetchResource);
  }

  return {
    durationSec: playlist.endList
      ? playlist.segments.reduce((sum, {duration}) => sum + duration, 0)
      : null,
    isFmp4: Boolean(playlist.segments[0].map),
    tracks: listRenditions(master, 'SUBTITLES').map(({name, language}) => ({
      type: 'TEXT',
      name,
      language,
    })),
  };
}
