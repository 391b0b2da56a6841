import {randomUUID} from 'node:crypto';
import dgram from 'node:dgram';
import {once} from 'node:events';
import http from 'node:http';
import {text as readText} from 'node:stream/consumers';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {parseDeviceDescription} from '../../../src/receivers/dlna/deviceDescription.js';
import {SSDP_MULTICAST_ADDRESS} from '../../../src/receivers/dlna/ssdp.js';
import {createNodeSockets} from '../nodeSockets.js';
import {TestTransport, UpnpFault} from './TestTransport.js';
import {
  createActionResponse,
  createDescription,
  createFaultResponse,
  getServiceType,
  SERVICE_NAMES,
} from './upnpDocuments.js';

const HOST = '127.0.0.1';
const INVALID_ACTION_CODE = 401;
const INVALID_INSTANCE_CODE = 718;
const DEFAULT_CONTENT_TYPES = [
  'video/mp4',
  'video/webm',
  'video/mpeg',
  'audio/mpeg',
  'image/jpeg',
  'image/png',
];

const soapParser = new XMLParser({removeNSPrefix: true, parseTagValue: false});

function createServices(transport, volume, contentTypes) {
  const sink = contentTypes.map(type => `http-get:*:${type}:*`).join(',');
  return {
    AVTransport: transport,
    RenderingControl: {
      GetVolume: () => ({CurrentVolume: volume.level}),
      GetMute: () => ({CurrentMute: Number(volume.muted)}),
      SetVolume({DesiredVolume}) {
        volume.level = Number(DesiredVolume);
      },
      SetMute({DesiredMute}) {
        volume.muted = DesiredMute === '1';
      },
    },
    ConnectionManager: {GetProtocolInfo: () => ({Source: '', Sink: sink})},
  };
}

function parseAction(serviceName, soapAction, body) {
  const [, serviceType, action] = /^"(.+)#([A-Z]\w+)"$/.exec(soapAction) ?? [];
  const args =
    XMLValidator.validate(body) === true &&
    soapParser.parse(body).Envelope?.Body?.[action];
  if (serviceType !== getServiceType(serviceName) || (!args && args !== '')) {
    throw new UpnpFault(INVALID_ACTION_CODE);
  }
  if (serviceName !== 'ConnectionManager' && args.InstanceID !== '0') {
    throw new UpnpFault(INVALID_INSTANCE_CODE);
  }
  return {action, args};
}

async function answerAction({services, faults, actions}, request, response) {
  const serviceName = request.url.split('/').pop();
  try {
    const body = await readText(request);
    const {soapaction} = request.headers;
    const {action, args} = parseAction(serviceName, soapaction, body);
    actions.push({action, args});
    if (faults.stalledActions.includes(action)) {
      return;
    }
    const faultCode = faults.codesByAction[action]?.shift();
    if (faultCode || !services[serviceName][action]) {
      throw new UpnpFault(faultCode ?? INVALID_ACTION_CODE);
    }
    const outputs = await services[serviceName][action](args);
    response.end(createActionResponse(serviceName, action, outputs));
  } catch (error) {
    response.writeHead(500).end(createFaultResponse(error.code));
  }
}

async function startSsdpResponder(getLocation) {
  const socket = dgram.createSocket('udp4');
  socket.on('message', (message, {address, port}) => {
    const isSearch = [
      'M-SEARCH * ',
      '"ssdp:discover"',
      'MediaRenderer:1',
    ].every(part => message.includes(part));
    if (isSearch && getLocation()) {
      const reply = `HTTP/1.1 200 OK\r\nLocation: ${getLocation()}\r\n\r\n`;
      socket.send(reply, port, address);
    }
  });
  await once(socket.bind(0, HOST), 'listening');
  return socket;
}

/** Node sockets that deliver an SSDP multicast to this renderer's loopback port. */
function createRoutedSockets(ssdpPort) {
  const sockets = createNodeSockets();
  return {
    ...sockets,
    async openUdp(options) {
      const socket = await sockets.openUdp(options);
      const send = (bytes, port, host) =>
        host === SSDP_MULTICAST_ADDRESS
          ? socket.send(bytes, ssdpPort, HOST)
          : socket.send(bytes, port, host);
      return {...socket, send};
    },
  };
}

/**
 * Starts a DLNA renderer on loopback that is as strict as a TV. It refuses HLS,
 * an unlisted content type and empty metadata (714) and a URL that fails HEAD
 * (716); answers 701 to an invalid transition and 705 to a new URI while it
 * plays; seeks only with `DLNA.ORG_OP=01`; and records the bytes it fetches.
 *
 * @param {{friendlyName?: string, contentTypes?: string[], serviceNames?: string[]}} [options]
 */
export async function startTestRenderer({
  friendlyName = 'Bedroom TV',
  contentTypes = DEFAULT_CONTENT_TYPES,
  serviceNames = SERVICE_NAMES,
} = {}) {
  const uuid = randomUUID();
  const description = createDescription({friendlyName, uuid, serviceNames});
  const transport = new TestTransport(contentTypes);
  const volume = {level: 50, muted: false};
  const services = createServices(transport, volume, contentTypes);
  const faults = {
    isOffline: false,
    resetAction: null,
    stalledActions: [],
    codesByAction: {},
  };
  const actions = [];

  const server = http.createServer((request, response) => {
    if (
      faults.isOffline ||
      request.headers.soapaction?.includes(`#${faults.resetAction}"`)
    ) {
      faults.resetAction = null;
      request.socket.destroy();
    } else if (request.method === 'POST') {
      answerAction({services, faults, actions}, request, response);
    } else {
      response.end(description);
    }
  });
  const startListening = () => once(server.listen(0, HOST), 'listening');
  const stopListening = () => server.close().closeAllConnections();
  const getLocation = () =>
    `http://${HOST}:${server.address().port}/upnp/description.xml`;
  await startListening();
  const ssdpSocket = await startSsdpResponder(
    () => server.listening && !faults.isOffline && getLocation(),
  );
  const ssdpPort = ssdpSocket.address().port;
  let isClosed = false;

  return {
    /** The `ReceiverInfo` that discovery reports for a TV. */
    info: parseDeviceDescription(description, getLocation()),
    /** For `createCastReceiver`, so that discovery reaches it without multicast. */
    sockets: createRoutedSockets(ssdpPort),
    /** For `createCastReceiver`'s `ports`, so that `findByAddress` reaches it and nothing else. */
    ports: {ssdp: ssdpPort, cast: server.address().port},

    /** What the DIDL-Lite metadata says: `url`, `contentType`, `features`, `title`, `upnpClass`, `subtitleUrl`, `captionUrl`. */
    getMedia: () => transport.media,
    getTransportState: () => transport.state,
    getPositionSec: () => transport.clock.getPositionSec(),
    /** @returns {{level: number, muted: boolean}} Live state; `level` is 0 to 100. */
    getVolume: () => volume,
    getActions: name => actions.filter(({action}) => !name || action === name),
    /** The last GET of media, with the response's `headers`, the `body` so far and `isComplete`. */
    getLastDownload() {
      const request = transport.requests.findLast(
        ({method}) => method === 'GET',
      );
      return request && {...request, body: Buffer.concat(request.chunks)};
    },

    /** Moves the position without telling the phone, as time passing does. */
    setPositionSec: positionSec => transport.clock.update({positionSec}),
    stopFromRemote: () => transport.stopPlayback(),
    failPlayback: () => transport.stopPlayback('ERROR_OCCURRED'),
    /** Another app's media replaces the current one. */
    takeOver() {
      transport.media = {...transport.media, url: `http://${HOST}/other.mp4`};
    },
    /** Answers the next calls of `action` with these UPnP error codes. */
    failAction: (action, ...codes) => (faults.codesByAction[action] = codes),
    /** Leaves every call of these actions unanswered. */
    stallActions: (...names) => (faults.stalledActions = names),
    /** Closes the connection of the next call of `action` without an answer. */
    resetConnectionOn: action => (faults.resetAction = action),
    /** Play then reports PLAYING at 0:00:00 and fetches nothing, as some renderers do for a dead link. */
    reportFalsePlayback() {
      transport.Play = () => {
        transport.state = 'PLAYING';
      };
    },
    ignoreNextPlay: () => (transport.ignoredPlayCount += 1),
    setOffline: isOffline => (faults.isOffline = isOffline),
    async restartOnNewPort() {
      stopListening();
      await startListening();
    },
    /** Idempotent. */
    async close() {
      if (!isClosed) {
        isClosed = true;
        transport.stopPlayback();
        stopListening();
        ssdpSocket.close();
      }
    },
  };
}
