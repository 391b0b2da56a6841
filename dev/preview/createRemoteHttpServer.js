import {createEmitter} from '../../src/utils/createEmitter.js';

export const HTTP_SERVER_CALLS = [
  'start',
  'stop',
  'sendHead',
  'sendText',
  'sendFile',
  'openRemote',
  'sendRemoteBody',
  'finishResponse',
  'abortResponse',
];

/**
 * An `HttpServer` whose implementation runs in another process.
 *
 * @param {(call: {callId: number, name: string, args: unknown[]}) => void} sendCall
 * @returns {{httpServer: import('../../src/server/httpServerTypes.js').HttpServer, handleMessage: (json: string) => void}}
 *   A message is `{request}`, `{isFailure: true}`, `{callId, result}` or `{callId, error}`.
 */
export function createRemoteHttpServer(sendCall) {
  const requests = createEmitter();
  const failures = createEmitter();
  const pendingCalls = new Map();
  let callCount = 0;

  const createCall =
    name =>
    (...args) =>
      new Promise((resolve, reject) => {
        callCount += 1;
        pendingCalls.set(callCount, {resolve, reject});
        sendCall({callId: callCount, name, args});
      });

  function handleMessage(json) {
    const {request, isFailure, callId, result, error} = JSON.parse(json);
    if (request) {
      requests.emit(request);
    } else if (isFailure) {
      failures.emit();
    } else {
      const {resolve, reject} = pendingCalls.get(callId);
      pendingCalls.delete(callId);
      if (error === undefined) {
        resolve(result);
      } else {
        reject(new Error(error));
      }
    }
  }

  return {
    handleMessage,
    httpServer: {
      ...Object.fromEntries(
        HTTP_SERVER_CALLS.map(name => [name, createCall(name)]),
      ),
      subscribeToRequests: requests.subscribe,
      subscribeToFailure: failures.subscribe,
    },
  };
}
