import {requireNativeModule} from 'expo';

const nativeModule = requireNativeModule('MediaServer');

function subscribe(eventName, listener) {
  const subscription = nativeModule.addListener(eventName, listener);
  return () => subscription.remove();
}

/** @type {import('../server/httpServerTypes.js').HttpServer} */
export const httpServer = {
  start: (...args) => nativeModule.start(...args),
  stop: () => nativeModule.stop(),
  subscribeToRequests: listener => subscribe('onRequest', listener),
  subscribeToFailure: listener => subscribe('onFailure', listener),
  sendHead: (...args) => nativeModule.sendHead(...args),
  sendText: (...args) => nativeModule.sendText(...args),
  sendFile: (...args) => nativeModule.sendFile(...args),
  openRemote: (...args) => nativeModule.openRemote(...args),
  sendRemoteBody: requestId => nativeModule.sendRemoteBody(requestId),
  finishResponse: requestId => nativeModule.finishResponse(requestId),
  abortResponse: requestId => nativeModule.abortResponse(requestId),
};
