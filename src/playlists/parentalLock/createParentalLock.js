import {createStore} from 'zustand/vanilla';
import {createPinPrompt} from './createPinPrompt.js';
import {createPinVerifier} from './createPinVerifier.js';
import {
  applyLock,
  hasAnyLock,
  isChannelLocked,
  isValidLockRecord,
  selectEnforcedLocks,
  selectLocks,
} from './lockRules.js';

const LOCKS_RECORD_NAME = 'parentalLocks';

// Everything counts as locked until `restore` has read both records.
const INITIAL_STATE = {
  hasPin: true,
  isPinUnreadable: false,
  isUnlocked: false,
  failedAttemptCount: 0,
  lockoutEndsAt: 0,
  /** @type {Record<string, import('./lockRules.js').PlaylistLocks> | null} Null when unknown. */
  locksByPlaylistId: null,
  /** @type {import('./createPinPrompt.js').PinPrompt | null} */
  prompt: null,
};

/**
 * The PIN and the locks on playlists, categories and channels. Implements the
 * `ItemLock` of casting. An action that asks for the PIN resolves to false when
 * the prompt is cancelled.
 */
export function createParentalLock({platform, storage}) {
  const store = createStore(() => INITIAL_STATE);
  const verifier = createPinVerifier({store, storage, crypto: platform.crypto});
  const {startDialogue, submitPin, cancelPrompt} = createPinPrompt({
    store,
    verifier,
  });

  const getLocks = playlistId => selectLocks(store.getState(), playlistId);
  const getEnforcedLocks = playlistId =>
    selectEnforcedLocks(store.getState(), playlistId);
  const endUnlock = () => store.setState({isUnlocked: false});

  const unsubscribeFromAppState = platform.appState.subscribe(appState => {
    if (appState === 'background') {
      cancelPrompt();
      endUnlock();
    }
  });

  // Settings can reset an unreadable record, after asking for the PIN.
  const unsubscribeFromStorage = storage.store.subscribe((_, previous) => {
    const wasUnreadable = previous.unreadableNames.includes(LOCKS_RECORD_NAME);
    if (wasUnreadable && !storage.isUnreadable(LOCKS_RECORD_NAME)) {
      store.setState({locksByPlaylistId: {}});
    }
  });

  async function requestUnlock() {
    const {hasPin, isUnlocked} = store.getState();
    return (
      !hasPin ||
      isUnlocked ||
      startDialogue({onCompleted: () => store.setState({isUnlocked: true})})
    );
  }

  async function saveLocks(playlistId, locks) {
    const previous = store.getState().locksByPlaylistId;
    if (previous === null) {
      return false;
    }
    store.setState({locksByPlaylistId: {...previous, [playlistId]: locks}});
    // Read again, because a subscriber may have saved a further change.
    const {locksByPlaylistId} = store.getState();
    return storage.writeRecord(LOCKS_RECORD_NAME, locksByPlaylistId);
  }

  function deleteLocks() {
    store.setState({locksByPlaylistId: {}});
    return storage.removeRecord(LOCKS_RECORD_NAME);
  }

  async function setPin() {
    if (!store.getState().hasPin) {
      await deleteLocks();
    }
    return startDialogue({setsNewPin: true, onCompleted: endUnlock});
  }

  return {
    store,
    getLocks,
    getEnforcedLocks,
    requestUnlock,
    endUnlock,
    submitPin,
    cancelPrompt,
    /** Sets the first PIN, or changes it after asking for the current one. */
    setPin,

    isItemLocked: ({channel}) =>
      Boolean(channel) &&
      isChannelLocked(getEnforcedLocks(channel.playlistId), {
        id: channel.channelId,
        group: channel.group,
      }),

    /** Asks for the PIN when one of `playlistIds` holds a lock of any kind. */
    requestUnlockFor: async playlistIds =>
      !playlistIds.some(id => hasAnyLock(getLocks(id))) || requestUnlock(),

    /** Also removes every lock. */
    async removePin() {
      if (!store.getState().hasPin || !(await startDialogue())) {
        return false;
      }
      await verifier.deletePin();
      await deleteLocks();
      return true;
    },

    /**
     * Locking asks for a new PIN where none is set, and takes effect at once.
     * Removing a lock asks for the PIN.
     *
     * @param {import('./lockRules.js').LockTarget} target
     * @param {boolean} isLocked
     */
    async setLock(target, isLocked) {
      const isAllowed = isLocked
        ? store.getState().hasPin || (await setPin())
        : await requestUnlock();
      if (!isAllowed) {
        return false;
      }
      const {playlistId} = target;
      saveLocks(playlistId, applyLock(getLocks(playlistId), target, isLocked));
      if (isLocked) {
        endUnlock();
      }
      return true;
    },

    /**
     * Adds locks that a refresh derives from existing ones.
     *
     * @param {string} playlistId
     * @param {{categories: string[], channelIds: string[]}} additions
     * @returns {Promise<boolean>} False when they were not stored.
     */
    async extendLocks(playlistId, additions) {
      const locks = getLocks(playlistId);
      const mergeField = name => [
        ...new Set([...locks[name], ...additions[name]]),
      ];
      return (
        additions.categories.length + additions.channelIds.length === 0 ||
        saveLocks(playlistId, {
          ...locks,
          categories: mergeField('categories'),
          channelIds: mergeField('channelIds'),
        })
      );
    },

    setInheritedIds: (playlistId, categoryChannelIds) =>
      saveLocks(playlistId, {...getLocks(playlistId), categoryChannelIds}),

    async restore() {
      const [record] = await Promise.all([
        storage.readRecord(LOCKS_RECORD_NAME, isValidLockRecord),
        verifier.restore(),
      ]);
      if (!storage.isUnreadable(LOCKS_RECORD_NAME)) {
        store.setState({locksByPlaylistId: record ?? {}});
      }
    },

    dispose() {
      unsubscribeFromAppState();
      unsubscribeFromStorage();
      cancelPrompt();
    },
  };
}
