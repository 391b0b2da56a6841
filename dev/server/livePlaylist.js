const SEGMENT_SEC = 4;
const SEGMENT_COUNT = 6;
const WINDOW_SIZE = 5;

/**
 * A sliding live playlist that loops the harbour clip's segments.
 *
 * @param {number} elapsedMs Since the server started.
 * @returns {string}
 */
export function createLivePlaylist(elapsedMs) {
  const firstSequence = Math.floor(elapsedMs / 1000 / SEGMENT_SEC);
  const segmentLines = Array.from({length: WINDOW_SIZE}, (_, offset) => {
    const index = (firstSequence + offset) % SEGMENT_COUNT;
    const tag = index === 0 && offset > 0 ? '#EXT-X-DISCONTINUITY\n' : '';
    return `${tag}#EXTINF:${SEGMENT_SEC},\nindex${index}.ts`;
  });
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    `#EXT-X-TARGETDURATION:${SEGMENT_SEC}`,
    `#EXT-X-MEDIA-SEQUENCE:${firstSequence}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${Math.floor(firstSequence / SEGMENT_COUNT)}`,
    ...segmentLines,
    '',
  ].join('\n');
}
