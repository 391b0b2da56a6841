import {sleep} from '../../utils/timing.js';
import {buildChannelIndex} from '../channelIndex.js';
import {findMovedLocks} from '../parentalLock/findMovedLocks.js';
import {assignChannelIds} from './assignChannelIds.js';
import {describeImportError} from './importErrors.js';
import {readPlaylistSource} from './readPlaylistSource.js';

const PROGRESS_INTERVAL_MS = 100;

function throttleProgress(onProgress) {
  let lastReportMs = 0;
  return progress => {
    if (Date.now() - lastReportMs >= PROGRESS_INTERVAL_MS) {
      lastReportMs = Date.now();
      onProgress?.(progress);
    }
  };
}

const describeVersion = ({channels, epgUrl, skippedCount, skippedEntries}) => ({
  headerEpgUrl: epgUrl,
  lastLoadedAt: Date.now(),
  channelCount: channels.length,
  skippedCount,
  skippedEntries,
});

/** Loads a source and makes its channels the current version of a playlist. */
export function createImporter({platform, records, channels, parentalLock}) {
  /** @returns {Promise<{index: object, areLocksStored: boolean}>} */
  async function indexChannels(playlistId, parsed, signal) {
    const previousIndex = await channels.loadIndex(playlistId);
    await sleep(0);
    await assignChannelIds(parsed.channels, previousIndex?.channels ?? []);
    await sleep(0);
    const index = await buildChannelIndex(parsed.channels);
    if (!previousIndex || signal.aborted) {
      return {index, areLocksStored: true};
    }
    const locks = parentalLock.getLocks(playlistId);
    const movedLocks = await findMovedLocks(locks, previousIndex, index);
    const areLocksStored = await parentalLock.extendLocks(
      playlistId,
      movedLocks,
    );
    return {index, areLocksStored};
  }

  /**
   * When a write fails, the new channels stay in memory and the stored playlist
   * keeps its previous version.
   *
   * @param {string} playlistId
   * @param {import('./readPlaylistSource.js').PlaylistSource} source
   * @param {object} options
   * @param {AbortSignal} options.signal
   * @param {Function} [options.onProgress]
   * @param {(version: object, channelPages: string[] | null) => Promise<void>} options.saveVersion
   * @returns {Promise<import('../playlistTypes.js').ImportResult>}
   */
  return async function importChannels(
    playlistId,
    source,
    {signal, onProgress, saveVersion},
  ) {
    let parsed;
    try {
      parsed = await readPlaylistSource(platform, source, {
        signal,
        onProgress: throttleProgress(onProgress),
      });
    } catch (error) {
      return signal.aborted
        ? {}
        : {error: describeImportError(error, platform.network.getState())};
    }

    const {index, areLocksStored} = await indexChannels(
      playlistId,
      parsed,
      signal,
    );
    let isApplied = false;
    await records.saveLists([parsed.channels], namesByList => {
      if (signal.aborted) {
        return undefined;
      }
      isApplied = true;
      channels.setIndex(playlistId, index);
      const isStored = namesByList !== null && areLocksStored;
      return saveVersion(
        describeVersion(parsed),
        isStored ? namesByList[0] : null,
      );
    });
    return isApplied ? {playlist: records.findPlaylist(playlistId)} : {};
  };
}
