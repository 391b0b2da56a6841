import {createAssetItem} from './mediaItems.js';

/** Up Next is stored whole on every change, so a large library is queued in part. */
export const MAX_QUEUED_TRACKS = 1000;
const MAX_EARLIER_TRACKS = 100;
const MAX_SHUFFLE_POOL_SIZE = 50_000;

const getRandomIndex = length => Math.floor(Math.random() * length);

/** A uniform sample of `items`, in their order. */
function sampleItems(items, sampleSize) {
  const sample = [];
  items.forEach((item, index) => {
    if (getRandomIndex(items.length - index) < sampleSize - sample.length) {
      sample.push(item);
    }
  });
  return sample;
}

/**
 * Builds Up Next from the phone's music.
 *
 * @param {object} dependencies
 * @param {import('./mediaTypes.js').MediaLibrary} dependencies.mediaLibrary
 * @param {import('../casting/castingTypes.js').CastingServices} dependencies.casting
 * @param {import('../utils/createNotices.js').Notices} dependencies.notices
 */
export function createMusic({mediaLibrary, casting, notices}) {
  const isShuffled = () => casting.queue.store.getState().isShuffled;

  /**
   * @param {import('./mediaTypes.js').MediaAsset[]} tracks
   * @param {number} [startIndex] By default the first track, or a random one when shuffle is on.
   */
  function castTracks(tracks, startIndex) {
    return casting.session.castItems(
      tracks.map(createAssetItem),
      startIndex ?? (isShuffled() ? getRandomIndex(tracks.length) : 0),
    );
  }

  const queryTracks = (offset, limit) =>
    mediaLibrary.queryAssets('audio', {offset, limit}).catch(() => []);

  return {
    castTracks,

    /** Casts `track`, which is at `index` in the library, and queues the tracks around it. */
    async castLibraryTrack(track, index) {
      const offset =
        index < MAX_QUEUED_TRACKS - MAX_EARLIER_TRACKS
          ? 0
          : index - MAX_EARLIER_TRACKS;
      const tracks = await queryTracks(offset, MAX_QUEUED_TRACKS);
      const startIndex = tracks.findIndex(({id}) => id === track.id);
      await (startIndex === -1
        ? castTracks([track], 0)
        : castTracks(tracks, startIndex));
    },

    async castAllTracks() {
      const poolSize = isShuffled() ? MAX_SHUFFLE_POOL_SIZE : MAX_QUEUED_TRACKS;
      const tracks = await queryTracks(0, poolSize);
      if (tracks.length === 0) {
        notices.show({message: "Couldn't read your music", isError: true});
        return;
      }
      await castTracks(sampleItems(tracks, MAX_QUEUED_TRACKS));
    },
  };
}
