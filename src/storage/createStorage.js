import {createStore} from 'zustand/vanilla';
import {createChunkedText} from './chunkedText.js';
import {decodeList, encodeList} from './listCodec.js';

/**
 * Versioned records. No call rejects: a failure raises a notice. Calls on one
 * name run in order. A record that could not be read is not overwritten until
 * it is removed.
 *
 * @typedef {object} Storage
 * @property {import('zustand/vanilla').StoreApi<{unreadableNames: string[]}>} store
 * @property {(name: string, isValid?: (value: any) => boolean) => Promise<any>} readRecord
 *   Null when absent or unreadable. A value that `isValid` rejects, or throws on, is unreadable.
 * @property {(name: string, value: unknown) => Promise<boolean>} writeRecord False when not stored.
 * @property {(name: string) => Promise<any[] | null>} readList For long arrays: yields while parsing.
 * @property {(name: string, items: unknown[]) => Promise<boolean>} writeList
 * @property {(name: string) => Promise<boolean>} removeRecord
 * @property {(name: string) => boolean} isUnreadable
 * @property {() => Promise<void>} flushWrites Resolves when every started call has finished.
 */

/**
 * @param {object} dependencies
 * @param {import('../platform/platformTypes.js').KeyValueStore} dependencies.keyValueStore
 * @param {import('../utils/createNotices.js').Notices} dependencies.notices
 * @returns {Storage}
 */
export function createStorage({keyValueStore, notices}) {
  const chunkedText = createChunkedText(keyValueStore);
  const store = createStore(() => ({unreadableNames: []}));
  const lastOperationByName = new Map();
  const waitingWriteByName = new Map();

  const isUnreadable = name => store.getState().unreadableNames.includes(name);

  function setUnreadable(name, isNowUnreadable) {
    if (isUnreadable(name) !== isNowUnreadable) {
      store.setState(({unreadableNames}) => ({
        unreadableNames: isNowUnreadable
          ? [...unreadableNames, name]
          : unreadableNames.filter(other => other !== name),
      }));
    }
  }

  function enqueueOperation(name, runOperation) {
    // A later write must not merge into one that is ahead of this operation.
    waitingWriteByName.delete(name);
    const previous = lastOperationByName.get(name) ?? Promise.resolve();
    const operation = previous.then(runOperation);
    lastOperationByName.set(name, operation);
    return operation;
  }

  async function runMutation(mutate) {
    try {
      await mutate();
      return true;
    } catch {
      notices.show({
        message: "Couldn't save your changes",
        detail: 'They stay until you close Beamlet. Check the free space.',
        isError: true,
      });
      return false;
    }
  }

  function readValue(name, decodeText) {
    return enqueueOperation(name, async () => {
      try {
        const text = await chunkedText.readText(name);
        const value = text === null ? null : await decodeText(text);
        setUnreadable(name, false);
        return value;
      } catch {
        setUnreadable(name, true);
        notices.show({
          message: "Some saved data couldn't be opened",
          detail: 'It was left untouched. See Settings to reset it.',
          isError: true,
        });
        return null;
      }
    });
  }

  /** Writes that wait behind a running operation merge into the latest one. */
  function writeValue(name, encodeValue) {
    const waitingWrite = waitingWriteByName.get(name);
    if (waitingWrite) {
      waitingWrite.encodeValue = encodeValue;
      return waitingWrite.result;
    }
    const write = {encodeValue};
    write.result = enqueueOperation(name, () => {
      if (waitingWriteByName.get(name) === write) {
        waitingWriteByName.delete(name);
      }
      return (
        !isUnreadable(name) &&
        runMutation(async () =>
          chunkedText.writeText(name, await write.encodeValue()),
        )
      );
    });
    waitingWriteByName.set(name, write);
    return write.result;
  }

  return {
    store,
    isUnreadable,
    readRecord: (name, isValid = () => true) =>
      readValue(name, text => {
        const value = JSON.parse(text);
        if (!isValid(value)) {
          throw new Error(`Record ${name} failed validation`);
        }
        return value;
      }),
    readList: name => readValue(name, decodeList),
    writeRecord: (name, value) => writeValue(name, () => JSON.stringify(value)),
    writeList: (name, items) => writeValue(name, () => encodeList(items)),
    removeRecord: name =>
      enqueueOperation(name, () =>
        runMutation(async () => {
          await chunkedText.removeText(name);
          setUnreadable(name, false);
        }),
      ),
    async flushWrites() {
      await Promise.all(lastOperationByName.values());
    },
  };
}
