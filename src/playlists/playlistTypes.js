/**
 * @typedef {object} Playlist An entry of the `playlists` record.
 * @property {string} id
 * @property {string} name
 * @property {'url' | 'file'} sourceType
 * @property {string} sourceUri The URL, which may hold credentials, or the file's name.
 * @property {string | null} epgUrl Typed by the viewer; overrides `headerEpgUrl`.
 * @property {string | null} headerEpgUrl
 * @property {'ok' | 'loading' | 'error'} status
 * @property {string | null} errorMsg
 * @property {number} lastLoadedAt
 * @property {number} channelCount
 * @property {number} skippedCount
 * @property {import('../formats/m3uReader.js').SkippedEntry[]} skippedEntries
 * @property {string[]} favoriteIds
 * @property {string[] | null} channelPages Record names; null when the channels could not be stored.
 * @property {{url: string, fetchedAt: number, channelPages: string[], programmePages: string[]} | null} guide
 *
 * @typedef {import('../formats/m3uReader.js').M3uChannel & {id: string}} Channel
 *
 * @typedef {object} ChannelIndex One playlist's channels in memory.
 * @property {Channel[]} channels
 * @property {string[]} searchTexts Parallel to `channels`.
 * @property {Map<string, Channel>} channelById
 * @property {Map<string, Channel[]>} channelsByCategory In the playlist's order.
 * @property {Map<string, string[]>} groupsByCategory The `group` values that name each category.
 *
 * @typedef {object} ChannelFilter
 * @property {string | null} [category]
 * @property {boolean} [isFavoritesOnly]
 * @property {string} [query]
 *
 * @typedef {object} PlaylistDraft
 * @property {string} name '' for a name taken from the source.
 * @property {string | null} epgUrl
 * @property {import('./import/readPlaylistSource.js').PlaylistSource | null} source
 *   In an edit, null keeps the source and its channels.
 *
 * @typedef {object} ImportResult Both fields are absent when the viewer cancelled.
 * @property {Playlist} [playlist]
 * @property {{code: string, message: string}} [error]
 */

export {};
