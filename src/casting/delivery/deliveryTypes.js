/**
 * @typedef {import('../castItem.js').CastItem} CastItem
 *
 * @typedef {object} StreamProbe
 * @property {(stream: {uri: string, headers: Record<string, string>, isPrivate: boolean}, options?: {isRefresh?: boolean}) => Promise<ProbeResult>} probeStream
 *   Never rejects. Results are cached in memory and concurrent calls share one request; `isRefresh` skips the cache.
 * @property {() => void} clearPrivateResults
 *
 * @typedef {object} ProbeResult
 * @property {'linkExpired' | 'streamUnreachable' | 'unsupportedScheme' | 'unsupportedFormat' | null} errorCode
 *   When set, `format` and `contentType` may be guessed from the URL.
 * @property {'mp4' | 'webm' | 'hls' | 'mpegTs' | 'dash' | 'audio' | 'notMedia' | 'unknown'} format
 * @property {string | null} contentType The type to declare to the TV.
 * @property {string} finalUrl After redirects.
 * @property {number | null} sizeBytes
 * @property {boolean} isLive
 * @property {boolean} isProtected An HLS playlist with a DRM key.
 * @property {number | null} durationSec HLS only.
 * @property {number | null} width The highest HLS variant.
 * @property {number | null} height
 * @property {string[]} childUrls The variant and rendition playlists that a master playlist names.
 * @property {Quality[]} qualities Highest first.
 * @property {AudioRendition[]} audioRenditions
 * @property {'open' | 'noCors' | 'gated' | 'unknown'} access What a TV meets; 'gated' needs the page's headers or cookies.
 * @property {boolean} isTimedOut
 * @property {boolean} isRefererRefused The origin answers only without the stream's Referer.
 * @property {boolean} isByteSeekable
 * @property {'ts' | 'fmp4' | null} hlsSegmentFormat
 * @property {'ts' | 'aac' | 'fmp4' | null} hlsAudioSegmentFormat
 * @property {'type' | 'prefix' | null} segmentDisguise Segments declared as images or text; 'prefix' ones also start with such bytes.
 *
 * @typedef {{id: string, height: number | null, bandwidth: number}} Quality
 * @typedef {{id: string, name: string, language: string | null, isDefault: boolean}} AudioRendition
 */

/**
 * @typedef {object} Delivery
 * @property {(item: CastItem, options: DeliveryOptions) => Promise<PreparedLoad>} prepareLoad
 *   Rejects with an error whose `code` is a `DeliveryErrorCode`. Starts the media server when needed.
 * @property {(item: CastItem, capabilities: object) => Promise<PreparedLoad | null>} prepareDirectLoad
 *   For the TV's own queue: null unless the TV can play `item` without the phone. Never rejects.
 * @property {(item: CastItem, url: string, maxBytes: number) => Promise<Uint8Array>} fetchSubtitleBytes
 *   Downloads a page's subtitle track with the item's headers and profile. Rejects past `maxBytes`.
 * @property {(listener: () => void) => () => void} subscribeToAddressChange
 *   The phone's address changed, so a load that it serves must be prepared again.
 * @property {() => Promise<void>} endSession Expires every URL and stops the media server.
 *
 * @typedef {object} DeliveryOptions
 * @property {import('../../receivers/receiverTypes.js').ReceiverCapabilities} capabilities
 * @property {boolean} [isRelayForced] The retry after a failed load.
 * @property {boolean} [isOptional] The TV is playing the item, so an expired link is refused instead of tried.
 * @property {number} [startSec]
 * @property {{text: string, format: 'vtt' | 'srt'} | null} [subtitle] Already shifted and in the TV's format.
 * @property {string | null} [qualityId]
 * @property {string | null} [audioRenditionId]
 *
 * @typedef {object} PreparedLoad
 * @property {'direct' | 'relay' | 'joined' | 'local'} mode A 'joined' stream seeks by another `prepareLoad`.
 * @property {string} url
 * @property {string} contentType
 * @property {string | null} subtitleUrl
 * @property {import('../../receivers/receiverTypes.js').LoadOptions} loadOptions
 *   `kind`, `title`, `artist`, `album`, `artUrl`, `isLive`, `isByteSeekable`, `durationSec`,
 *   the HLS segment formats, `startSec` and `isMediaBeingFetched`.
 * @property {number} positionOffsetSec Add to the TV's position; non-zero for a joined stream, whose `durationSec` counts from there.
 * @property {Quality[]} qualities
 * @property {AudioRendition[]} audioRenditions
 * @property {(receiverCode?: string) => DeliveryErrorCode | 'phoneUnreachable' | null} getFailureCode
 *   After the TV failed with `receiverCode`: a better cause that the media server saw, such as an expired link.
 * @property {() => void} release Expires this load's URLs.
 *
 * @typedef {'linkExpired' | 'streamUnreachable' | 'protected' | 'unsupportedScheme' | 'unsupportedFormat'
 *   | 'unsupportedHls' | 'notMedia' | 'fileMissing' | 'serverUnavailable'} DeliveryErrorCode
 */

export {};
