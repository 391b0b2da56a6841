/* global TextDecoder -- Expo provides it for UTF-8. */
import {parseHttpUrl} from '../../utils/urls.js';

export const SSDP_MULTICAST_ADDRESS = '239.255.255.250';

const RENDERER_TYPE = 'urn:schemas-upnp-org:device:MediaRenderer:1';
// UDP is lossy, so the first search is repeated this soon.
const FIRST_REPEAT_DELAY_MS = 300;

// Older devices accept only the multicast HOST, also in a unicast search.
const SEARCH_REQUEST = [
  'M-SEARCH * HTTP/1.1',
  `HOST: ${SSDP_MULTICAST_ADDRESS}:1900`,
  'MAN: "ssdp:discover"',
  'MX: 1',
  `ST: ${RENDERER_TYPE}`,
  '',
  '',
].join('\r\n');

/**
 * @param {Uint8Array} bytes
 * @param {string} remoteAddress
 * @returns {string | null} The description URL, when it is on the host that answered.
 */
export function parseSearchResponse(bytes, remoteAddress) {
  const text = new TextDecoder().decode(bytes);
  const location = parseHttpUrl(/^location:[ \t]*(\S+)/im.exec(text)?.[1]);
  const isValid =
    /^HTTP\/1\.[01] 200/.test(text) && location?.hostname === remoteAddress;
  return isValid ? location.href : null;
}

/**
 * Searches for renderers until stopped. A socket failure is not reported: iOS
 * refuses multicast without an entitlement, and Cast discovery works regardless.
 *
 * @param {object} options
 * @param {import('../../platform/platformTypes.js').Sockets} options.sockets
 * @param {string} options.host The multicast address, or one device.
 * @param {number} options.port
 * @param {number} options.intervalMs
 * @param {(location: string) => void} options.onLocation Runs for every response.
 * @returns {() => void} Stops the search.
 */
export function searchRenderers({sockets, host, port, intervalMs, onLocation}) {
  const request = new TextEncoder().encode(SEARCH_REQUEST);
  let socket = null;
  let timer = null;
  let isStopped = false;

  function sendSearch(nextDelayMs) {
    socket.send(request, port, host).catch(() => {});
    timer = setTimeout(() => sendSearch(intervalMs), nextDelayMs);
  }

  function handleMessage(bytes, remoteAddress) {
    const location = parseSearchResponse(bytes, remoteAddress);
    if (location && !isStopped) {
      onLocation(location);
    }
  }

  sockets.openUdp({onMessage: handleMessage}).then(
    openedSocket => {
      if (isStopped) {
        openedSocket.close();
      } else {
        socket = openedSocket;
        sendSearch(Math.min(FIRST_REPEAT_DELAY_MS, intervalMs));
      }
    },
    () => {},
  );

  return function stopSearch() {
    isStopped = true;
    clearTimeout(timer);
    socket?.close();
    socket = null;
  };
}
