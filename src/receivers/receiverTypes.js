/**
 * The `CastReceiver` interface, implemented by Google Cast, DLNA and the fake.
 * An instance holds at most one connection. Every promise rejects with a
 * `ReceiverError`.
 *
 * @typedef {object} CastReceiver
 * @property {(listeners: DiscoveryListeners) => () => void} discover Returns the function that stops discovery.
 * @property {(host: string) => Promise<ReceiverInfo>} findByAddress
 * @property {(id: string, options?: ConnectOptions) => Promise<ReceiverStatus>} connect
 *   Replaces any open connection and resolves with what the TV is doing now.
 * @property {() => void} disconnect Closes the connection, or cancels a pending one; the TV plays on.
 * @property {(url: string, contentType: string, headers: Record<string, string>, subtitleUrl: string | null, options?: LoadOptions) => Promise<void>} load
 *   Resolves when the TV plays or holds the media; a shown photo is 'paused'. Emits 'loading' at once, and 'error' before a rejection other than `cancelled`.
 *   No TV can send `headers`: a stream that needs them goes through the relay.
 * @property {() => Promise<void>} play
 * @property {() => Promise<void>} pause
 * @property {(positionSec: number) => Promise<void>} seek
 * @property {(volume: number) => Promise<void>} setVolume 0 to 1.
 * @property {(isMuted: boolean) => Promise<void>} setMute
 * @property {(rate: number) => Promise<void>} setRate
 * @property {(type: 'text' | 'audio', trackId: number | null) => Promise<void>} selectTrack Null turns text tracks off.
 * @property {(style: SubtitleStyle) => Promise<void>} setSubtitleStyle
 * @property {(items: UpcomingItem[]) => Promise<void>} setUpcomingItems
 *   Makes the TV's own queue after the current item equal `items`. A `load` empties that queue.
 * @property {() => Promise<void>} stop Ends playback, returns the TV to its home screen and closes the connection.
 * @property {(listener: (status: ReceiverStatus) => void) => () => void} onStatus Emits complete statuses.
 * @property {(listener: (reason: 'connectionLost' | 'takenOver') => void) => () => void} onDisconnect
 *   Not emitted for `disconnect` or `stop`. The caller decides whether to reconnect.
 */

/**
 * @typedef {object} ReceiverInfo JSON-serialisable.
 * @property {string} id
 * @property {string} friendlyName
 * @property {string} modelName
 * @property {'googleCast' | 'dlna'} protocol
 * @property {boolean} isAudioOnly
 * @property {{host: string}} endpoint Other fields belong to the protocol.
 *
 * @typedef {object} DiscoveryListeners
 * @property {(receiver: ReceiverInfo) => void} onFound Emitted again when a receiver changes.
 * @property {(id: string) => void} onLost
 * @property {(error: Error) => void} onError
 *
 * @typedef {object} ConnectOptions
 * @property {ReceiverInfo} [receiver] Lets a stored receiver be reached without discovery.
 * @property {boolean} [isJoinOnly] Launch nothing; reject with `notPlaying` when the TV has no media session.
 * @property {() => void} [onApprovalRequired] The TV shows an approval prompt.
 */

/**
 * @typedef {object} LoadOptions
 * @property {'video' | 'audio' | 'photo'} [kind] Default 'video'.
 * @property {string} [title]
 * @property {string | null} [artist]
 * @property {string | null} [album]
 * @property {string | null} [artUrl]
 * @property {boolean} [isLive]
 * @property {boolean} [isByteSeekable] Default true. False for a joined stream.
 * @property {number | null} [durationSec]
 * @property {'ts' | 'fmp4' | null} [hlsSegmentFormat]
 * @property {'ts' | 'aac' | 'fmp4' | null} [hlsAudioSegmentFormat]
 * @property {number} [startSec]
 * @property {boolean} [isPaused]
 * @property {number} [rate]
 * @property {SubtitleStyle} [subtitleStyle]
 * @property {() => boolean} [isMediaBeingFetched] True counts as acceptance and extends the 10 s timeout to 45 s.
 * @property {object} [customData] JSON, echoed in statuses. Google Cast also echoes it after a rejoin.
 *
 * @typedef {{url: string, contentType: string, options: LoadOptions}} UpcomingItem `options.customData.itemId` identifies it.
 *
 * @typedef {UpcomingItem & {subtitleUrl: string | null}} LoadItem
 *
 * @typedef {{sizePct: number, color: string, bgColor: string, bgOpacity: number}} SubtitleStyle Colours are `#RRGGBB`.
 */

/**
 * @typedef {object} ReceiverStatus
 * @property {'idle' | 'loading' | 'playing' | 'paused' | 'buffering' | 'ended' | 'error'} state
 *   'ended' is the natural end with nothing left in the TV's queue; a stop from the TV's own remote is 'idle'.
 * @property {number} positionSec As measured at `measuredAtMs`; extrapolate with `getPositionSec`.
 * @property {number} measuredAtMs
 * @property {number | null} durationSec
 * @property {number} rate
 * @property {number} volume
 * @property {boolean} muted
 * @property {ReceiverMedia | null} media Changes without a `load` when the TV advances through its own queue.
 * @property {ReceiverTrack[]} tracks
 * @property {ReceiverCapabilities} capabilities
 * @property {string | null} errorCode A `ReceiverError` code, when `state` is 'error'.
 *
 * @typedef {{url: string, contentType: string | null, title: string | null, artUrl: string | null, isLive: boolean, customData: object | null}} ReceiverMedia
 *
 * @typedef {{id: number, type: 'text' | 'audio', name: string | null, language: string | null, isActive: boolean, isExternal: boolean}} ReceiverTrack
 *   `isExternal` marks the track made from `subtitleUrl`.
 *
 * @typedef {object} ReceiverCapabilities
 * @property {boolean} video
 * @property {boolean} rate
 * @property {boolean} tracks
 * @property {boolean} subtitleStyle
 * @property {boolean} volume
 * @property {boolean} queue
 * @property {boolean} hls
 * @property {boolean} requiresCors For HLS, and for any video with a subtitle track.
 * @property {'vtt' | 'srt'} subtitleFormat
 */

/**
 * What `createCastReceiver` needs from each protocol.
 *
 * @typedef {object} ReceiverProtocol
 * @property {CastReceiver['discover']} discover
 * @property {CastReceiver['findByAddress']} findByAddress
 * @property {(receiver: ReceiverInfo, listeners: SessionListeners) => ReceiverSession} createSession
 *
 * @typedef {{onStatus: (status: ReceiverStatus) => void, onDisconnect: (reason: 'connectionLost' | 'takenOver') => void}} SessionListeners
 *
 * @typedef {object} ReceiverSession One connection. It also has `CastReceiver`'s commands from `play` to `stop`.
 * @property {(options: ConnectOptions) => Promise<void>} open
 * @property {() => ReceiverStatus} getStatus
 * @property {(item: LoadItem) => Promise<void>} load
 * @property {() => void} close Idempotent. Pending calls reject with `cancelled`.
 */

export {};
