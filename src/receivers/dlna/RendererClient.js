import {clamp} from '../../utils/clamp.js';
import {ReceiverError} from '../ReceiverError.js';
import {ignoreUpnpError, invokeAction} from './soap.js';
import {formatUpnpTime, parseUpnpTime} from './upnpTime.js';
import {getText} from './xml.js';

const MAX_VOLUME = 100;

/**
 * @typedef {object} TransportSnapshot
 * @property {string} transportState Such as `PLAYING` or `STOPPED`.
 * @property {boolean} hasError
 * @property {number | null} positionSec Null when the TV does not say.
 * @property {number | null} durationSec
 * @property {string} uri '' when the TV does not say.
 * @property {string} metadata
 */

/** The AVTransport and RenderingControl actions of one renderer. */
export class RendererClient {
  #fetch;
  #endpoint;
  #timeouts;
  #signal;

  /** Every call rejects with `cancelled` once `signal` aborts. */
  constructor({fetch, endpoint, timeouts, signal}) {
    this.#fetch = fetch;
    this.#endpoint = endpoint;
    this.#timeouts = timeouts;
    this.#signal = signal;
  }

  // An LG TV probes the media before it answers SetAVTransportURI or Play.
  setUri(url, metadata) {
    const args = {CurrentURI: url, CurrentURIMetaData: metadata};
    const {completeMs} = this.#timeouts;
    return this.#invokeTransport('SetAVTransportURI', args, completeMs);
  }

  play(timeoutMs) {
    return this.#invokeTransport('Play', {Speed: 1}, timeoutMs);
  }

  pause() {
    return this.#invokeTransport('Pause');
  }

  /** A TV without media answers 701, which is as good as stopped. */
  stop() {
    return this.#invokeTransport('Stop').catch(ignoreUpnpError);
  }

  seek(positionSec) {
    const args = {Unit: 'REL_TIME', Target: formatUpnpTime(positionSec)};
    return this.#invokeTransport('Seek', args);
  }

  /**
   * @param {number} [timeoutMs]
   * @returns {Promise<TransportSnapshot>}
   */
  async readTransport(timeoutMs) {
    // The position is read first, since a TV resets it when it stops. It is
    // optional, since a Samsung TV stalls on it near the end.
    const position = await this.#invokeTransport(
      'GetPositionInfo',
      {},
      this.#timeouts.dlnaOptionalActionMs,
    ).catch(() => ({}));
    const transport = await this.#invokeTransport(
      'GetTransportInfo',
      {},
      timeoutMs,
    );
    const transportState = getText(transport.CurrentTransportState);
    if (!transportState) {
      throw new ReceiverError('protocolError', 'No CurrentTransportState');
    }
    return {
      transportState,
      hasError: getText(transport.CurrentTransportStatus) === 'ERROR_OCCURRED',
      positionSec: parseUpnpTime(getText(position.RelTime)),
      durationSec: parseUpnpTime(getText(position.TrackDuration)) || null,
      uri: getText(position.TrackURI).replace('NOT_IMPLEMENTED', ''),
      metadata: getText(position.TrackMetaData),
    };
  }

  setVolume(volume) {
    const DesiredVolume = Math.round(clamp(volume, 0, 1) * MAX_VOLUME);
    return this.#invokeRendering('SetVolume', {DesiredVolume});
  }

  setMute(isMuted) {
    return this.#invokeRendering('SetMute', {DesiredMute: Number(isMuted)});
  }

  /** @returns {Promise<{volume: number, muted: boolean} | null>} Null when the TV does not say. */
  async readVolume() {
    const invokeOptional = action =>
      this.#invokeRendering(
        action,
        {},
        this.#timeouts.dlnaOptionalActionMs,
      ).catch(() => ({}));
    const {CurrentVolume} = await invokeOptional('GetVolume');
    const level = Number.parseInt(getText(CurrentVolume), 10);
    if (Number.isNaN(level)) {
      return null;
    }
    const {CurrentMute} = await invokeOptional('GetMute');
    return {
      volume: clamp(level / MAX_VOLUME, 0, 1),
      muted: /^(1|true|yes)$/i.test(getText(CurrentMute)),
    };
  }

  #invokeTransport(action, args, timeoutMs) {
    return this.#invoke(this.#endpoint.avTransport, action, args, timeoutMs);
  }

  async #invokeRendering(action, args, timeoutMs) {
    const service = this.#endpoint.renderingControl;
    if (!service) {
      throw new ReceiverError('commandRejected', `No service for ${action}`);
    }
    const channelArgs = {Channel: 'Master', ...args};
    return this.#invoke(service, action, channelArgs, timeoutMs);
  }

  #invoke(service, action, args, timeoutMs = this.#timeouts.acceptMs) {
    return invokeAction(this.#fetch, {
      service,
      action,
      args: {InstanceID: 0, ...args},
      timeoutMs,
      signal: this.#signal,
    });
  }
}
