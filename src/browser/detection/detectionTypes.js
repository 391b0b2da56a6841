/**
 * One row of the detected videos sheet.
 *
 * @typedef {object} DetectedVideo
 * @property {string} id Stable while the page lasts, also when `mediaUrl` changes to a better source.
 * @property {string} tabId
 * @property {string} pageUrl
 * @property {string} mediaUrl HTTP(S), or `blob:` for a protected row with no stream found.
 * @property {'mp4' | 'webm' | 'hls' | 'unknown'} mimeType
 * @property {string} title
 * @property {string | null} thumbnailUrl
 * @property {number | null} width
 * @property {number | null} height
 * @property {number | null} durationSec
 * @property {boolean} isLive
 * @property {Record<string, string>} headers `referer`, `origin` and `user-agent`, where known.
 * @property {boolean} isProtected DRM, or a `blob:` with no stream found: it cannot be cast.
 * @property {number | null} positionSec The position of the page's own player.
 * @property {SubtitleTrack[]} subtitleTracks
 * @property {boolean} isPrivate
 *
 * @typedef {{url: string, label: string, language: string | null}} SubtitleTrack
 */

/**
 * What the detection script posts, as JSON. Any frame can forge any of it.
 * Its other messages are described in `pages/createViewMessageHandler.js`.
 *
 * @typedef {PageMessage | MediaFoundMessage | MediaExcludedMessage} DetectionMessage
 *
 * @typedef {object} PageMessage From the main frame, before any media of that page.
 * @property {'page'} type
 * @property {string} pageId Changes with each load and single-page navigation.
 * @property {string} pageUrl
 * @property {string} [title] From the page's metadata.
 * @property {string} [siteName]
 * @property {string} [imageUrl]
 *
 * @typedef {object} MediaFoundMessage
 * @property {'mediaFound'} type
 * @property {string} [frameUrl]
 * @property {string} [userAgent]
 * @property {MediaReport[]} media
 *
 * @typedef {object} MediaExcludedMessage Ad clips, segments and media that has left the page.
 * @property {'mediaExcluded'} type
 * @property {string[]} urlKeys From `getUrlKey`.
 * @property {boolean} isPermanent When false, a later MediaReport lists the URL again.
 *
 * @typedef {object} MediaReport A later report of the same URL overrides the fields that it has.
 * @property {string} url
 * @property {MediaSourceKind} source
 * @property {MediaFormat} [format] Defaults to the URL's.
 * @property {boolean} [isLoaded] The page received it.
 * @property {boolean} [hasFailed] The page's player could not load it.
 * @property {boolean} [isProtected]
 * @property {boolean} [isLive]
 * @property {boolean} [hasPlayed]
 * @property {boolean} [isDecorative] A muted loop without controls.
 * @property {boolean} [isInMetadata] The page's metadata names it, whatever `source` is.
 * @property {string} [playerId] Identifies the video element.
 * @property {string} [groupId] Shared by alternative sources of one video.
 * @property {string[]} [childKeys] The URL keys of a master playlist's variants and renditions.
 * @property {string} [title]
 * @property {string} [nearbyTitle] The closest heading or caption.
 * @property {string} [posterUrl]
 * @property {number} [width]
 * @property {number} [height]
 * @property {number} [displayArea] In CSS pixels.
 * @property {number} [durationSec]
 * @property {number} [positionSec]
 * @property {SubtitleTrack[]} [subtitleTracks]
 *
 * @typedef {'element' | 'network' | 'document' | 'metadata' | 'config' | 'request' | 'link'} MediaSourceKind
 *   'network' is a fetch or XHR of the page; 'request' is a URL whose response was not seen.
 * @typedef {'mp4' | 'webm' | 'hls' | 'dash' | 'other'} MediaFormat
 */

export {};
