import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {
  formatUpnpTime,
  parseUpnpTime,
} from '../../../src/receivers/dlna/upnpTime.js';
import {inspectMedia} from '../inspectMedia.js';
import {fetchLoopback} from '../nodeFetch.js';
import {PlaybackClock} from '../PlaybackClock.js';

const MAX_RECORDED_BYTES = 64 * 1024 * 1024;
// Enough for the header of any fixture, so that an endless stream can start.
const START_BUFFER_BYTES = 16 * 1024;

const didlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  isArray: name => name === 'res',
});

export class UpnpFault extends Error {
  constructor(code) {
    super(`UPnP error ${code}`);
    this.code = code;
  }
}

function assertOrFault(isValid, code) {
  if (!isValid) {
    throw new UpnpFault(code);
  }
}

function parseMetadata(uri, metadata) {
  assertOrFault(XMLValidator.validate(metadata) === true, 714);
  const item = didlParser.parse(metadata)['DIDL-Lite']?.item;
  const [resource, subtitleResource] = item?.res ?? [];
  assertOrFault(item?.['dc:title'] && item['upnp:class'], 714);
  assertOrFault(resource?.['#text'] === uri, 714);
  const [, , contentType, features] = resource.protocolInfo.split(':');
  return {
    url: uri,
    contentType,
    features,
    title: item['dc:title'],
    upnpClass: item['upnp:class'],
    declaredDurationSec: parseUpnpTime(resource.duration ?? ''),
    subtitleUrl: subtitleResource?.['#text'] ?? null,
    captionUrl: item['sec:CaptionInfoEx']?.['#text'] ?? null,
    metadata,
  };
}

/** The AVTransport service of the test renderer. Capitalised methods are its actions. */
export class TestTransport {
  state = 'NO_MEDIA_PRESENT';
  status = 'OK';
  media = null;
  durationSec = null;
  /** `{url, method, status, headers, chunks, isComplete}` for each request made. */
  requests = [];
  ignoredPlayCount = 0;
  clock = new PlaybackClock(() => this.stopPlayback());
  #contentTypes;
  #download = null;

  /** @param {string[]} contentTypes The types that it accepts. */
  constructor(contentTypes) {
    this.#contentTypes = contentTypes;
  }

  stopPlayback(status = 'OK') {
    this.#download?.abort();
    this.clock.update({state: 'paused', positionSec: 0});
    Object.assign(this, {state: 'STOPPED', status});
  }

  async SetAVTransportURI({CurrentURI, CurrentURIMetaData = ''}) {
    assertOrFault(['STOPPED', 'NO_MEDIA_PRESENT'].includes(this.state), 705);
    const media = parseMetadata(CurrentURI, CurrentURIMetaData);
    assertOrFault(this.#contentTypes.includes(media.contentType), 714);
    const {response} = await this.#sendRequest(media.url, 'HEAD');
    assertOrFault(response?.ok, 716);
    assertOrFault(!/mpegurl/i.test(response.headers.get('content-type')), 714);
    Object.assign(this, {media, durationSec: null});
    this.stopPlayback();
  }

  Play({Speed}) {
    assertOrFault(Speed === '1', 717);
    assertOrFault(['STOPPED', 'PAUSED_PLAYBACK'].includes(this.state), 701);
    if (this.ignoredPlayCount > 0) {
      this.ignoredPlayCount -= 1;
    } else if (this.state === 'STOPPED') {
      this.state = 'TRANSITIONING';
      this.#download = new AbortController();
      this.#streamMedia(this.#download.signal);
    } else {
      this.#resumePlayback();
    }
  }

  Pause() {
    assertOrFault(this.state === 'PLAYING', 701);
    this.state = 'PAUSED_PLAYBACK';
    this.clock.update({state: 'paused'});
  }

  Stop() {
    assertOrFault(this.state !== 'NO_MEDIA_PRESENT', 701);
    this.stopPlayback();
  }

  Seek({Unit, Target}) {
    assertOrFault(['PLAYING', 'PAUSED_PLAYBACK'].includes(this.state), 701);
    assertOrFault(Unit === 'REL_TIME', 710);
    assertOrFault(this.media.features.includes('DLNA.ORG_OP=01'), 710);
    assertOrFault(/^\d+:\d\d:\d\d$/.test(Target), 711);
    this.clock.update({positionSec: parseUpnpTime(Target)});
  }

  GetTransportInfo() {
    return {
      CurrentTransportState: this.state,
      CurrentTransportStatus: this.status,
      CurrentSpeed: 1,
    };
  }

  GetPositionInfo() {
    return {
      TrackDuration: formatUpnpTime(this.durationSec ?? 0),
      TrackMetaData: this.media?.metadata ?? '',
      TrackURI: this.media?.url ?? '',
      RelTime: formatUpnpTime(Math.floor(this.clock.getPositionSec())),
      AbsTime: 'NOT_IMPLEMENTED',
    };
  }

  #resumePlayback() {
    this.state = 'PLAYING';
    this.clock.update({state: 'playing', durationSec: this.durationSec});
  }

  async #sendRequest(url, method, signal) {
    const response = await fetchLoopback(url, {
      method,
      signal,
      headers: {'getcontentFeatures.dlna.org': '1'},
    }).catch(() => null);
    const request = {
      url,
      method,
      status: response?.status ?? null,
      headers: Object.fromEntries(response?.headers ?? []),
      chunks: [],
      isComplete: false,
    };
    this.requests.push(request);
    return {request, response};
  }

  async #streamMedia(signal) {
    const {url} = this.media;
    const {request, response} = await this.#sendRequest(url, 'GET', signal);
    const startOnce = () =>
      this.state === 'TRANSITIONING' && !signal.aborted && this.#start(request);
    try {
      assertOrFault(response?.ok, 716);
      let byteCount = 0;
      for await (const chunk of response.body) {
        request.chunks.push(chunk);
        byteCount += chunk.length;
        if (byteCount > MAX_RECORDED_BYTES) {
          return;
        }
        if (byteCount >= START_BUFFER_BYTES) {
          startOnce();
        }
      }
      request.isComplete = true;
      startOnce();
    } catch {
      if (!signal.aborted) {
        this.stopPlayback('ERROR_OCCURRED');
      }
    }
  }

  #start({chunks}) {
    const {format, durationSec} = inspectMedia(Buffer.concat(chunks));
    assertOrFault(format, 704);
    this.durationSec = durationSec ?? this.media.declaredDurationSec;
    this.#resumePlayback();
  }
}
