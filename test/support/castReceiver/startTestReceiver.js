import {randomUUID} from 'node:crypto';
import dgram from 'node:dgram';
import {once} from 'node:events';
import http from 'node:http';
import tls from 'node:tls';
import {generate as generateCertificate} from 'selfsigned';
import {
  NAMESPACES,
  PLATFORM_ID,
} from '../../../src/receivers/google-cast/castProtocol.js';
import {parseCastService} from '../../../src/receivers/google-cast/createGoogleCast.js';
import {createServiceDirectory} from '../createServiceDirectory.js';
import {ChromiumPlayer, PLAYER_PAGE_HTML} from './ChromiumPlayer.js';
import {ClockPlayer} from './ClockPlayer.js';
import {getMediaUrl} from './loadItem.js';
import {TestDevice} from './TestDevice.js';

const MODEL_NAME = 'Chromecast';
const OTHER_APP_ID = '233637DE';

let certificatePromise = null;

async function startCastServer(device, host) {
  certificatePromise ??= generateCertificate(undefined, {
    keyType: 'ec',
    algorithm: 'sha256',
  });
  const {private: key, cert} = await certificatePromise;
  const server = tls.createServer({key, cert}, socket =>
    device.acceptSocket(socket),
  );
  server.on('connection', socket => {
    if (device.faults.isOffline) {
      socket.destroy();
    }
  });
  await once(server.listen(0, host), 'listening');
  return server;
}

/** Serves the device's setup information and the decoder's page. */
async function startSetupServer({name, uuid, isAudioOnly}, host) {
  const setupJson = JSON.stringify({
    name,
    device_info: {
      model_name: MODEL_NAME,
      ssdp_udn: uuid,
      capabilities: {display_supported: !isAudioOnly},
    },
  });
  const server = http.createServer((request, response) => {
    const isSetup = request.url.startsWith('/setup/eureka_info');
    response.setHeader(
      'content-type',
      isSetup ? 'application/json' : 'text/html',
    );
    response.end(isSetup ? setupJson : PLAYER_PAGE_HTML);
  });
  await once(server.listen(0, host), 'listening');
  return server;
}

const describeMedia = media => ({...media, url: getMediaUrl(media)});

function createInspection(device) {
  const getSession = () => device.getActiveMediaSession();
  return {
    /** The Cast `MediaInformation` that is loading or loaded, plus `url`; else null. */
    getMedia: () =>
      getSession() && describeMedia(getSession().currentItem.media),
    /** @returns {'IDLE' | 'BUFFERING' | 'PLAYING' | 'PAUSED'} 'IDLE' also while loading. */
    getPlayerState: () => getSession()?.playerState ?? 'IDLE',
    getPositionSec: () => device.player.getPositionSec(),
    getPlaybackRate: () => getSession()?.playbackRate ?? 1,
    getActiveTrackIds: () => getSession()?.currentItem.activeTrackIds ?? [],
    /** The media in the TV's own queue after the current item, as in `getMedia`. */
    getUpcomingMedia: () =>
      (getSession()?.getUpcomingItems() ?? []).map(({media}) =>
        describeMedia(media),
      ),
    /** @returns {{level: number, muted: boolean}} */
    getVolume: () => device.volume,
    /** @returns {string | null} Null on the home screen. */
    getAppId: () => device.app?.appId ?? null,
    getConnectionCount: () => device.sockets.size,
    /** @returns {import('./tvFetch.js').FetchedRequest[]} Finished requests, all or of one kind. */
    getRequests: kind =>
      device.requests.filter(request => !kind || request.kind === kind),
    /** The payloads received, all or of one type, each with `receivedAtMs` from `performance.now()`. */
    getMessages: type =>
      device.messages.filter(message => !type || message.type === type),
    /** @returns {Promise<string[]>} The text of the subtitle cues on screen. */
    getActiveCues: () => device.player.getActiveCues(),
    /** @returns {Promise<number>} For the current item; needs `decode: true`. */
    getDecodedFrameCount: () => device.player.getDecodedFrameCount(),
  };
}

function createControls(device) {
  const dropConnections = () =>
    device.sockets.forEach(socket => socket.destroy());
  return {
    /** Ends the current item as if it had played to its end. */
    finishItem: () => device.getActiveMediaSession().finishItem(),
    /** Moves the position without telling the phone, as time passing does. */
    setPositionSec: positionSec => device.player.update({positionSec}),
    /** The stop button of the TV's own remote. */
    stopFromRemote: () => device.getActiveMediaSession().end('CANCELLED'),
    failPlayback: (detailedErrorCode = 103) =>
      device.getActiveMediaSession().fail(detailedErrorCode),
    failNextLoad: (errorCode = 104) => (device.faults.nextLoad = {errorCode}),
    /** The next load reports LOADING and never completes. */
    stallNextLoad: () => (device.faults.nextLoad = {isStalled: true}),
    /** Launches another application. */
    takeOver: () => device.switchApp(OTHER_APP_ID),
    /** Closes the phone's connections; playback goes on. */
    dropConnections,
    /** While offline, it also closes each new connection at once. */
    setOffline(isOffline) {
      device.faults.isOffline = isOffline;
      if (isOffline) {
        dropConnections();
      }
    },
    /** While silent, it accepts connections and neither reads nor writes. */
    setSilent: isSilent => (device.faults.isSilent = isSilent),
    /** A launched application is then listed for `delayMs` before it takes messages. */
    delayLaunch: delayMs => (device.faults.launchDelayMs = delayMs),
    /** Each LAUNCH then waits for `answerApproval`. */
    requireApproval: () => (device.faults.isApprovalRequired = true),
    answerApproval: isAllowed => device.answerApproval(isAllowed),
    /** Changes `level`, `muted` or `controlType` on the TV's side. */
    setVolume(changes) {
      Object.assign(device.volume, changes);
      device.broadcastReceiverStatus();
    },
    sendPing: () =>
      device.broadcast(PLATFORM_ID, NAMESPACES.heartbeat, {type: 'PING'}),
    sendMediaPayload: payload => device.broadcastMedia(payload),
    sendBytes: bytes => device.sockets.forEach(socket => socket.write(bytes)),
  };
}

/**
 * Starts a Chromecast on TLS that is as strict as a real one. It fetches what
 * it is given without a Referer or cookies; needs CORS for HLS, for subtitles
 * and for a video that has them; stalls on wrong HLS segment format hints;
 * sends partial statuses; and advances through its own queue. It fetches from
 * loopback only. See `createInspection` and `createControls` for its methods.
 *
 * @param {object} [options]
 * @param {string} [options.friendlyName]
 * @param {boolean} [options.decode] Decode in Chromium. Otherwise it fetches the start of the media, reads the duration and runs a clock.
 * @param {boolean} [options.isAudioOnly]
 * @param {string} [options.host] The address to listen on.
 * @param {ReturnType<typeof createServiceDirectory>} [options.serviceDiscovery] Pass another receiver's to list both.
 */
export async function startTestReceiver({
  friendlyName = 'Living Room TV',
  decode = false,
  isAudioOnly = false,
  host = '127.0.0.1',
  serviceDiscovery = createServiceDirectory(),
} = {}) {
  const uuid = randomUUID();
  const device = new TestDevice();
  const castServer = await startCastServer(device, host);
  const setupServer = await startSetupServer(
    {name: friendlyName, uuid, isAudioOnly},
    host,
  );
  // Receives, and ignores, the SSDP search of `findByAddress`.
  const ssdpSocket = dgram.createSocket('udp4');
  await once(ssdpSocket.bind(0, host), 'listening');
  const ports = {
    ssdp: ssdpSocket.address().port,
    cast: castServer.address().port,
    castSetup: setupServer.address().port,
  };

  const getPlayingSession = () => {
    const session = device.getActiveMediaSession();
    return session?.isLoading ? null : session;
  };
  const Player = decode ? ChromiumPlayer : ClockPlayer;
  device.player = new Player({
    onEnded: () => getPlayingSession()?.finishItem(),
    onError: errorCode => getPlayingSession()?.fail(errorCode),
  });
  if (decode) {
    const pageUrl = `http://${host}:${ports.castSetup}/`;
    await device.player.open(pageUrl, device.requests);
  }

  const id = uuid.replaceAll('-', '');
  const service = {
    name: `${MODEL_NAME}-${id}`,
    addresses: [host],
    port: ports.cast,
    txt: {
      id,
      fn: friendlyName,
      md: MODEL_NAME,
      ve: '05',
      st: '0',
      ca: isAudioOnly ? '2052' : '4101',
    },
  };
  serviceDiscovery.announce(service);

  return {
    /** Announces this receiver without multicast. */
    serviceDiscovery,
    service,
    /** The `ReceiverInfo` that discovery reports. */
    info: parseCastService(service),
    /** For `createCastReceiver`'s `ports`, so that `findByAddress` reaches it. */
    ports,
    ...createInspection(device),
    ...createControls(device),
    /** Idempotent. */
    async close() {
      if (!castServer.listening) {
        return;
      }
      ssdpSocket.close();
      serviceDiscovery.withdraw(service.name);
      device.faults.isSilent = true;
      device.mediaSession?.end('CANCELLED');
      device.sockets.forEach(socket => socket.destroy());
      castServer.close();
      setupServer.close();
      setupServer.closeAllConnections();
      await device.player.close();
    },
  };
}
