import {createStore} from 'zustand/vanilla';
import {describeImportError} from '../import/importErrors.js';
import {
  downloadListing,
  GUIDE_MAX_AGE_MS,
  LISTING_SPAN_MS,
} from './downloadListing.js';
import {buildGuide} from './programmes.js';

const RETRY_DELAY_MS = 10 * 60 * 1000;
const TOO_LARGE_MESSAGE = 'The guide is too large for Beamlet to open.';
const NO_MATCH_MESSAGE = 'The guide lists nothing for these channels today.';

/**
 * @typedef {object} GuideState
 * @property {import('./programmes.js').Guide | null} guide Null hides the guide.
 * @property {boolean} isLoading
 * @property {string | null} errorMessage Why the last download gave no guide.
 */

/** @type {GuideState} */
export const NO_GUIDE = {guide: null, isLoading: false, errorMessage: null};

/** @param {import('../playlistTypes.js').Playlist} playlist */
const getGuideUrl = playlist => playlist.epgUrl ?? playlist.headerEpgUrl;

/** Each playlist's guide: read from storage, and downloaded when stale. */
export function createGuides({platform, records, channels}) {
  const store = createStore(() => ({
    /** @type {Record<string, GuideState | undefined>} */
    stateByPlaylistId: {},
  }));
  // A session serves one guide URL and one version of the playlist's channels.
  const sessionByPlaylistId = new Map();
  const expiredIds = new Set();

  function setState(playlistId, state) {
    store.setState(({stateByPlaylistId}) => ({
      stateByPlaylistId: {...stateByPlaylistId, [playlistId]: state},
    }));
  }

  function updateState({playlistId, controller}, changes) {
    if (!controller.signal.aborted) {
      const state = store.getState().stateByPlaylistId[playlistId];
      setState(playlistId, {...NO_GUIDE, ...state, ...changes});
    }
  }

  function unloadGuide(playlistId) {
    sessionByPlaylistId.get(playlistId)?.controller.abort();
    sessionByPlaylistId.delete(playlistId);
    setState(playlistId, undefined);
  }

  async function showListing(session, listing, fetchedAt) {
    const guide = await buildGuide(session.index.channels, listing);
    session.fetchedAt = fetchedAt;
    updateState(session, {
      guide: guide.size > 0 ? guide : null,
      errorMessage: guide.size > 0 ? null : NO_MATCH_MESSAGE,
    });
  }

  async function readStoredListing(session) {
    const stored = records.findPlaylist(session.playlistId)?.guide;
    if (
      stored?.url !== session.url ||
      Date.now() - stored.fetchedAt > LISTING_SPAN_MS
    ) {
      return;
    }
    const guideChannels = await records.readPages(stored.channelPages);
    const programmes = await records.readPages(stored.programmePages);
    if (guideChannels && programmes) {
      const listing = {channels: guideChannels, programmes};
      await showListing(session, listing, stored.fetchedAt);
    }
  }

  function saveListing({playlistId, url, controller}, listing, fetchedAt) {
    return records.saveLists(
      [listing.channels, listing.programmes],
      namesByList => {
        if (namesByList === null || controller.signal.aborted) {
          return undefined;
        }
        const [channelPages, programmePages] = namesByList;
        return records.updatePlaylist(playlistId, {
          guide: {url, fetchedAt, channelPages, programmePages},
        });
      },
    );
  }

  /** A guide that still covers the present stays shown. */
  function showFailure(session, error) {
    session.retryAt = Date.now() + RETRY_DELAY_MS;
    const {message} = describeImportError(error, platform.network.getState());
    updateState(session, {
      errorMessage: error.code === 'tooLarge' ? TOO_LARGE_MESSAGE : message,
      ...(Date.now() - session.fetchedAt > LISTING_SPAN_MS && {guide: null}),
    });
  }

  async function downloadGuide(session) {
    const nowMs = Date.now();
    updateState(session, {isLoading: true});
    try {
      const listing = await downloadListing({
        fetch: platform.fetch,
        url: session.url,
        signal: session.controller.signal,
        channels: session.index.channels,
        nowMs,
      });
      await showListing(session, listing, nowMs);
      await saveListing(session, listing, nowMs);
    } catch (error) {
      showFailure(session, error);
    }
    updateState(session, {isLoading: false});
  }

  async function updateSession(session) {
    if (session.fetchedAt === 0 && session.retryAt === 0) {
      await readStoredListing(session);
    }
    const isStale = Math.abs(Date.now() - session.fetchedAt) > GUIDE_MAX_AGE_MS;
    const isDue = isStale && Date.now() >= session.retryAt;
    if (
      !session.controller.signal.aborted &&
      (expiredIds.delete(session.playlistId) || isDue)
    ) {
      await downloadGuide(session);
    }
  }

  function findSession(playlistId, url, index) {
    const session = sessionByPlaylistId.get(playlistId);
    if (session?.url === url && session.index === index) {
      return session;
    }
    session?.controller.abort();
    if (session?.url !== url) {
      setState(playlistId, undefined);
    }
    sessionByPlaylistId.set(playlistId, {
      playlistId,
      url,
      index,
      controller: new AbortController(),
      fetchedAt: 0,
      retryAt: 0,
      lastUpdate: Promise.resolve(),
    });
    return sessionByPlaylistId.get(playlistId);
  }

  return {
    store,
    unloadGuide,

    /** Makes the next `loadGuide` download the guide, however fresh it is. */
    expireGuide: playlistId => expiredIds.add(playlistId),

    /** Cheap when the guide is fresh, so screens call it as time passes. */
    async loadGuide(playlistId) {
      const index = await channels.loadIndex(playlistId);
      const playlist = records.findPlaylist(playlistId);
      const url = playlist && getGuideUrl(playlist);
      if (!url || !index) {
        unloadGuide(playlistId);
        return;
      }
      const session = findSession(playlistId, url, index);
      session.lastUpdate = session.lastUpdate.then(() =>
        updateSession(session),
      );
      await session.lastUpdate;
    },

    dispose: () => [...sessionByPlaylistId.keys()].forEach(unloadGuide),
  };
}
