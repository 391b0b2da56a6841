/**
 * The casting services. Each `store` is a zustand vanilla store. No action
 * rejects: a failure ends in store state or a notice.
 *
 * @typedef {import('./castItem.js').CastItem} CastItem
 * @typedef {import('../receivers/receiverTypes.js').ReceiverInfo} ReceiverInfo
 *
 * @typedef {object} CastingServices
 * @property {Devices} devices
 * @property {CastSession} session
 * @property {Queue} queue
 * @property {ResumePoints} resumePoints
 * @property {SleepTimer} sleepTimer
 * @property {Tracks} tracks
 * @property {() => CastItem[]} listStoredItems The items of the queue, the resume points and the last session. Complete after `restore`.
 * @property {() => Promise<void>} restore Reads stored state; the rejoin of a playing TV continues after it resolves.
 * @property {() => void} dispose Clears timers and subscriptions.
 */

/**
 * @typedef {object} Devices
 * @property {Store<DevicesState>} store
 * @property {() => () => void} startDiscovery Reference-counted; returns the release function.
 * @property {() => void} retryDiscovery
 * @property {(address: string) => Promise<{receiver: ReceiverInfo} | {errorMessage: string}>} addByAddress
 *
 * @typedef {object} DevicesState
 * @property {'idle' | 'searching' | 'settled' | 'noWifi'} phase 'settled' follows 'searching' after 10 s; discovery continues.
 * @property {ReceiverInfo[]} receivers The last used first.
 * @property {string | null} lastUsedId
 * @property {'vpn' | 'localNetworkPermission' | null} likelyCause Why nothing was found.
 */

/**
 * @typedef {object} CastSession
 * @property {Store<SessionState>} store
 * @property {Store<{positionSec: number}>} positionStore Ticks during playback; `store` does not.
 * @property {(item: CastItem, options?: {startSec?: number}) => Promise<void>} castItem
 *   Without `startSec`, a part-watched item continues at its resume point.
 *   With no suitable TV connected, sets `pendingItem`, which opens the picker.
 * @property {(items: CastItem[], startIndex: number) => Promise<void>} castItems
 *   Replaces the queue (with an Undo notice when it was not empty) and casts `items[startIndex]`.
 * @property {(queueItemId: string) => Promise<void>} castQueueItem
 * @property {() => void} cancelPendingItem
 * @property {(receiver: ReceiverInfo) => Promise<void>} connect Plays `pendingItem`, or moves the current item at its position.
 * @property {() => void} disconnect The TV plays on; media that the phone serves stops, with a notice.
 * @property {() => Promise<void>} stopCasting
 * @property {() => Promise<void>} retryItem Loads the current item again after an error or its end.
 * @property {() => void} play
 * @property {() => void} pause
 * @property {(positionSec: number) => void} seek
 * @property {(offsetSec: number) => void} skip
 * @property {(volume: number) => void} setVolume
 * @property {(isMuted: boolean) => void} setMute
 * @property {(speed: number) => void} setSpeed
 * @property {() => Promise<void>} playNext
 * @property {() => Promise<void>} playPrevious
 *
 * @typedef {object} SessionState
 * @property {'idle' | 'connecting' | 'loading' | 'playing' | 'paused' | 'buffering' | 'ended' | 'error'} state
 * @property {ReceiverInfo | null} receiver The connected TV; stays set during a silent reconnect.
 * @property {string | null} connectingReceiverId
 * @property {boolean} isAwaitingApproval
 * @property {{receiverId: string, message: string} | null} connectError
 * @property {import('../receivers/receiverTypes.js').ReceiverCapabilities | null} capabilities
 * @property {CastItem | null} item
 * @property {CastItem | null} pendingItem
 * @property {boolean} isLive
 * @property {number | null} durationSec
 * @property {number} volume
 * @property {boolean} muted
 * @property {number} speed
 * @property {boolean} hasNext
 * @property {boolean} hasPrevious
 * @property {boolean} isServedByPhone The TV fetches the media through the phone.
 * @property {PlaybackError | null} error
 *
 * @typedef {object} PlaybackError
 * @property {string} message "This video can't be played on the TV".
 * @property {string | null} detail The cause in the viewer's words.
 * @property {string | null} reopenUrl The page to reopen for an expired link.
 */

/**
 * @typedef {object} Queue
 * @property {Store<QueueState>} store
 * @property {(items: CastItem[]) => void} addItems Shows the "Added to Up Next" notice.
 * @property {(itemId: string) => void} removeItem Shows an Undo notice.
 * @property {(fromIndex: number, toIndex: number) => void} moveItem Indexes into `items`.
 * @property {() => void} clear
 * @property {(isShuffled: boolean) => void} setShuffle
 * @property {(repeatMode: 'off' | 'one' | 'all') => void} setRepeatMode Casting a new item from outside the queue turns it off.
 *
 * @typedef {object} QueueState
 * @property {(CastItem & {order: number, error: PlaybackError | null})[]} items
 *   What Up Next lists, by `order`: unplayed and failed items, without the current one.
 * @property {CastItem | null} nextItem What plays next, given shuffle, repeat and locks.
 * @property {boolean} isShuffled
 * @property {'off' | 'one' | 'all'} repeatMode
 */

/**
 * @typedef {object} ResumePoints
 * @property {Store<{points: ResumePoint[]}>} store Newest first.
 * @property {(itemKey: string) => Promise<void>} resumeItem
 * @property {(itemKey: string) => void} removePoint Shows an Undo notice.
 * @property {() => Promise<void>} clear Also deletes stored subtitle files.
 *
 * @typedef {{itemKey: string, item: CastItem, positionSec: number, durationSec: number, updatedAt: number}} ResumePoint
 */

/**
 * @typedef {object} SleepTimer
 * @property {Store<{sleepAt: number | null, sleepEndOfItem: boolean}>} store
 * @property {(minutes: number) => void} startCountdown
 * @property {() => void} startUntilItemEnd
 * @property {() => void} cancel
 */

/**
 * Subtitles, audio tracks and quality of the current item.
 *
 * @typedef {object} Tracks
 * @property {Store<TracksState>} store
 * @property {(optionId: string | null) => Promise<void>} selectSubtitle Null turns subtitles off.
 * @property {(optionId: string) => Promise<void>} selectAudio
 * @property {(optionId: string | null) => Promise<void>} selectQuality Null is automatic.
 * @property {() => Promise<void>} pickSubtitleFile
 * @property {(encoding: string | null) => Promise<void>} setSubtitleEncoding Null is automatic.
 * @property {(changes: Partial<TracksState['subtitleStyle']>) => void} updateSubtitleStyle
 * @property {() => void} resetSubtitleStyle
 *
 * @typedef {{id: string, label: string}} TrackOption
 *
 * @typedef {object} TracksState
 * @property {(TrackOption & {origin: 'file' | 'page' | 'stream'})[]} subtitleOptions The offset does not apply to 'stream'.
 * @property {string | null} activeSubtitleId
 * @property {TrackOption[]} audioOptions
 * @property {string | null} activeAudioId
 * @property {TrackOption[]} qualityOptions
 * @property {string | null} activeQualityId
 * @property {string | null} subtitleEncoding
 * @property {string | null} subtitlePreviewText The first cue of the active file or page track.
 * @property {{offsetSec: number, sizePct: number, color: string, bgColor: string, bgOpacity: number}} subtitleStyle
 */

/**
 * What casting needs from the parental lock.
 *
 * @typedef {object} ItemLock
 * @property {Store<object>} store Changes whenever a result of `isItemLocked` may.
 * @property {(item: CastItem) => boolean} isItemLocked True while the item needs the PIN.
 * @property {() => Promise<boolean>} requestUnlock Prompts for the PIN; true at once when none is set or it is already entered.
 */

/**
 * @template State
 * @typedef {import('zustand/vanilla').StoreApi<State>} Store
 */

export {};
