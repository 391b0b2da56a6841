/**
 * @typedef {'video' | 'photo' | 'audio'} MediaKind
 *
 * @typedef {'notAsked' | 'granted' | 'limited' | 'denied' | 'unavailable'} MediaPermission
 *   'limited' covers only the items that the user selected. 'unavailable' is music on iOS.
 *
 * @typedef {{offset: number, limit: number}} PageRange
 */

/**
 * The phone's videos, photos and music. Videos and photos share one permission.
 *
 * @typedef {object} MediaLibrary
 * @property {(kind: MediaKind) => Promise<MediaPermission>} getPermission
 * @property {(kind: MediaKind) => Promise<MediaPermission>} requestPermission
 * @property {() => Promise<void>} selectMoreAssets Opens the system picker for a 'limited' permission.
 * @property {(kind: MediaKind, range: PageRange) => Promise<MediaAsset[]>} queryAssets
 *   Videos and photos newest first; tracks by title.
 * @property {(range: PageRange) => Promise<MusicAlbum[]>} queryAlbums By title.
 * @property {(albumId: string) => Promise<MediaAsset[]>} queryAlbumTracks In disc and track order.
 * @property {(listener: () => void) => () => void} subscribeToChanges
 *   Call it only once a permission is held: on iOS, observing the library prompts for one.
 *
 * @typedef {object} MediaAsset
 * @property {string} id
 * @property {MediaKind} kind
 * @property {string} uri A `content://`, `ph://` or `file://` URI.
 * @property {string} fileName
 * @property {string | null} thumbnailUri For expo-image: a video's or photo's own URI, or a track's album art.
 * @property {string | null} [mimeType]
 * @property {number | null} [durationSec]
 * @property {number | null} [height]
 * @property {number | null} [createdAtMs]
 * @property {string | null} [title] From a track's tags.
 * @property {string | null} [artist]
 * @property {string | null} [album]
 *
 * @typedef {{id: string, title: string, artist: string | null, artUri: string | null, trackCount: number}} MusicAlbum
 */

/**
 * @typedef {object} ImageRenderer
 * @property {(uri: string, view: PhotoView) => Promise<string>} renderJpeg
 *   Writes `view` of a photo to a new JPEG file of at most TV size and resolves to its URI. EXIF
 *   orientation is applied first, and the file has no metadata. Rejects when `uri` cannot be decoded.
 * @property {() => Promise<void>} deleteRenderedFiles Deletes every file that `renderJpeg` wrote.
 *
 * @typedef {object} PhotoView
 * @property {0 | 1 | 2 | 3} quarterTurns Clockwise.
 * @property {Rect} region The visible part of the turned photo, in fractions of its width and height.
 *
 * @typedef {{x: number, y: number, width: number, height: number}} Rect
 * @typedef {{width: number, height: number}} Size
 */

export {};
