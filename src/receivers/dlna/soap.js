import {sleep} from '../../utils/timing.js';
import {fetchText} from '../fetchText.js';
import {ReceiverError} from '../ReceiverError.js';
import {escapeXmlText, getText, parseXml} from './xml.js';

/** @typedef {{type: string, controlUrl: string}} UpnpService */

const MAX_BUSY_RETRIES = 12;

export const UPNP_ERRORS = {
  transitionNotAvailable: 701,
  formatNotSupported: 704,
  transportLocked: 705,
  illegalMimeType: 714,
  resourceNotFound: 716,
};

/** An action that the TV answered with a fault. */
export class UpnpError extends ReceiverError {
  /**
   * @param {string} action
   * @param {number | null} upnpCode
   */
  constructor(action, upnpCode) {
    super('commandRejected', `${action} failed with UPnP error ${upnpCode}`);
    this.upnpCode = upnpCode;
  }
}

/**
 * A `catch` handler for an action that the TV may refuse.
 *
 * @param {Error} error
 * @returns {null}
 */
export function ignoreUpnpError(error) {
  if (!(error instanceof UpnpError)) {
    throw error;
  }
  return null;
}

/**
 * @param {Error} error
 * @returns {boolean} Whether the TV refused an action because it is changing state.
 */
export function isBusyError({upnpCode}) {
  return (
    upnpCode === UPNP_ERRORS.transitionNotAvailable ||
    upnpCode === UPNP_ERRORS.transportLocked
  );
}

/**
 * @param {() => Promise<unknown>} sendAction
 * @param {number} intervalMs
 */
export async function retryWhileBusy(sendAction, intervalMs) {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await sendAction();
    } catch (error) {
      if (!isBusyError(error) || retryCount >= MAX_BUSY_RETRIES) {
        throw error;
      }
    }
    await sleep(intervalMs);
  }
}

function createEnvelope(serviceType, action, args) {
  const argumentElements = Object.entries(args).map(
    ([name, value]) => `<${name}>${escapeXmlText(String(value))}</${name}>`,
  );
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/" s:encodingStyle="http://schemas.xmlsoap.org/soap/encoding/">',
    `<s:Body><u:${action} xmlns:u="${serviceType}">`,
    ...argumentElements,
    `</u:${action}></s:Body></s:Envelope>`,
  ].join('');
}

/**
 * @param {typeof fetch} fetch
 * @param {{service: UpnpService, action: string, args?: object, timeoutMs: number, signal?: AbortSignal}} call
 *   `args` must be in the order that the action declares.
 * @returns {Promise<object>} The output arguments; read them with `getText`.
 */
export async function invokeAction(
  fetch,
  {service, action, args = {}, ...options},
) {
  const sendRequest = () =>
    fetchText(fetch, service.controlUrl, {
      ...options,
      method: 'POST',
      headers: {
        'Content-Type': 'text/xml; charset="utf-8"',
        SOAPACTION: `"${service.type}#${action}"`,
      },
      body: createEnvelope(service.type, action, args),
    });
  // Every action used is idempotent, so one reset connection is retried.
  const {isOk, text} = await sendRequest().catch(error =>
    error.code === 'unreachable' ? sendRequest() : Promise.reject(error),
  );
  const body = parseXml(text).Envelope?.Body;
  if (!isOk || body?.Fault) {
    const errorCode = getText(body?.Fault?.detail?.UPnPError?.errorCode);
    throw new UpnpError(action, Number(errorCode) || null);
  }
  return body?.[`${action}Response`] || {};
}
