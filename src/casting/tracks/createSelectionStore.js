import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {DEFAULT_SELECTION} from '../session/sessionState.js';
import {createSubtitleSource, getActiveSource} from './subtitleSource.js';

export const MAX_STORED_SUBTITLE_COUNT = 20;

const INDEX_RECORD_NAME = 'subtitleIndex';
const getRecordName = sourceId => `subtitle:${sourceId}`;

/**
 * Converts a track selection to and from a small record for resume points and
 * the session. The subtitle file that it names has a record of its own; the
 * least recently used files are deleted.
 */
export function createSelectionStore({storage}) {
  /** The most recently used first. */
  let storedIds = [];

  function storeSource({id, name, bytes, encoding}) {
    if (storedIds[0] === id) {
      return;
    }
    const isStored = storedIds.includes(id);
    const ids = [id, ...storedIds.filter(other => other !== id)];
    storedIds = ids.slice(0, MAX_STORED_SUBTITLE_COUNT);
    ids
      .slice(MAX_STORED_SUBTITLE_COUNT)
      .forEach(evictedId => storage.removeRecord(getRecordName(evictedId)));
    storage.writeRecord(INDEX_RECORD_NAME, storedIds);
    if (!isStored) {
      storage.writeRecord(getRecordName(id), {
        name,
        encoding,
        base64: toBase64(bytes),
      });
    }
  }

  async function readSource(id) {
    let source = null;
    // Converting inside the validator reports a damaged record as unreadable.
    await storage.readRecord(getRecordName(id), ({name, encoding, base64}) => {
      source = createSubtitleSource({
        id,
        name,
        encoding,
        bytes: fromBase64(base64),
      });
      return true;
    });
    return source;
  }

  return {
    /** Also stores the active subtitle file: never call it for a private item. */
    toRecord(selection) {
      const {subtitleSources, ...fields} = selection;
      const source = getActiveSource(selection);
      if (source) {
        storeSource(source);
      }
      return {...fields, sourceId: source?.id ?? null};
    },

    /** @returns {Promise<import('../session/sessionState.js').TrackSelection>} */
    async fromRecord(record) {
      const {sourceId, ...fields} = record ?? {};
      const selection = {...DEFAULT_SELECTION, ...fields};
      if (!sourceId) {
        return selection;
      }
      const source = await readSource(sourceId);
      return source
        ? {...selection, subtitleSources: {[selection.subtitleId]: source}}
        : {...selection, subtitleId: undefined, subtitleOffsetSec: 0};
    },

    async clear() {
      const recordNames = [...storedIds.map(getRecordName), INDEX_RECORD_NAME];
      storedIds = [];
      await Promise.all(recordNames.map(name => storage.removeRecord(name)));
    },

    async restore() {
      storedIds =
        (await storage.readRecord(INDEX_RECORD_NAME, Array.isArray)) ?? [];
    },
  };
}
