/** What the viewer reads when casting fails. */

const FAILURE_MESSAGES = {
  video: "This video can't be played on the TV",
  audio: "This track can't be played on the TV",
  photo: "This photo can't be shown on the TV",
};

const PLAYBACK_CAUSES = {
  linkExpired: 'The link has expired.',
  notMedia: "The link doesn't lead to a video.",
  streamUnreachable: "The site isn't responding.",
  protected: "It's copy-protected.",
  unsupportedScheme: "TVs can't open this kind of link.",
  unsupportedFormat: "This TV doesn't support its format or sound.",
  unsupportedHls: "This TV doesn't support this kind of stream.",
  fileMissing: "The file was deleted or can't be read.",
  serverUnavailable:
    'Casting from this phone is unavailable. Check that Wi-Fi is on.',
  phoneUnreachable:
    "The TV can't reach this phone. Turn off any VPN and leave guest Wi-Fi.",
  mediaNetworkError: "The TV couldn't download it.",
  timeout: 'The TV took too long to start it.',
  notConnected: 'The connection to the TV keeps dropping.',
};

const CONNECT_MESSAGES = {
  timeout: "The TV didn't answer. Check that it's on, then try again.",
  launchFailed: "The TV didn't allow casting. Try again.",
  audioOnly: 'This speaker plays music only. Choose a TV.',
};

/**
 * @param {import('./castItem.js').CastItem} item
 * @param {string | null | undefined} code A receiver or delivery error code, or 'phoneUnreachable'.
 * @returns {import('./castingTypes.js').PlaybackError}
 */
export function createPlaybackError(item, code) {
  // Many sites answer an expired link with a web page.
  const mayBeExpired = code === 'linkExpired' || code === 'notMedia';
  // Reopening uses a normal tab, which would put a private page in History.
  const canReopen = mayBeExpired && !item.isPrivate;
  return {
    message: FAILURE_MESSAGES[item.kind],
    detail: PLAYBACK_CAUSES[code] ?? null,
    reopenUrl: canReopen ? item.pageUrl : null,
  };
}

/**
 * @param {string | undefined} code A receiver error code, or 'audioOnly'.
 * @returns {string}
 */
export function getConnectMessage(code) {
  return (
    CONNECT_MESSAGES[code] ??
    "Couldn't connect. Check that the TV is on and on the same Wi-Fi."
  );
}

/**
 * @param {string} reason See `CloseReason` in session/sessionState.js.
 * @param {string} receiverName
 * @returns {import('../utils/createNotices.js').Notice | null} Null when the viewer closed the session.
 */
export function createCloseNotice(reason, receiverName) {
  switch (reason) {
    case 'connectionLost':
      return {message: `Lost the connection to ${receiverName}`, isError: true};
    case 'takenOver':
      return {
        message: `Disconnected from ${receiverName}`,
        detail: 'Another app or remote took over the TV.',
      };
    case 'playbackGone':
      return {message: `Casting to ${receiverName} has ended`};
    case 'phoneRequired':
      return {
        message: 'Casting stopped',
        detail: "It was playing through this phone, so it couldn't go on.",
      };
    default:
      return null;
  }
}
