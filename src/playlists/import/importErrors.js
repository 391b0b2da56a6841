const MESSAGE_BY_CODE = {
  offline: "You're offline. Connect to the internet and try again.",
  unreachable: "Couldn't reach the server. Check the address.",
  interrupted: 'The download stopped before it finished.',
  timeout: 'The server took too long to answer.',
  markup: "That's a web page, not a playlist. Use the link to the M3U file.",
  missingHeader: "That isn't an M3U playlist: it doesn't start with #EXTM3U.",
  lineTooLong: "That isn't an M3U playlist: one of its lines is far too long.",
  hlsStream: "That's a single video stream, not a list of channels.",
  tooLarge: 'That playlist is larger than 20 MB, the most Beamlet can open.',
  tooManyChannels:
    'That playlist has more than 20,000 channels, the most Beamlet can open.',
  noChannels: 'That playlist has no channels.',
  onlySkippedEntries:
    'None of the entries in that playlist has a full address.',
  unreadableFile: "That file couldn't be read. Choose it again.",
  notXmltv: "That address isn't an XMLTV guide.",
  malformed: 'The file is damaged or incomplete.',
};

function describeHttpStatus(status) {
  if (status === 401 || status === 403) {
    return 'The server refused access. Check your login or subscription.';
  }
  return status === 404 || status === 410
    ? 'Nothing was found at that address.'
    : 'The server has a problem. Try again later.';
}

/**
 * Builds the viewer's message from the error's code alone, so that no URL or
 * credential can appear in it.
 *
 * @param {Error & {code?: string, status?: number}} error
 * @param {import('../../platform/platformTypes.js').NetworkState} network
 * @returns {{code: string, message: string}}
 */
export function describeImportError({code, status}, network) {
  if (code === 'httpStatus') {
    return {code, message: describeHttpStatus(status)};
  }
  const cause = code === 'unreachable' && !network.isOnline ? 'offline' : code;
  return {
    code: cause ?? 'unknown',
    message: MESSAGE_BY_CODE[cause] ?? "That couldn't be opened.",
  };
}
