// A web view denies a window without a user gesture, and does not tell the app.
import {parseHttpUrl} from '../../../utils/urls.js';
import {postToApp} from '../bridge.js';
import {observeMethod} from './hooks.js';

const MAX_REPORT_COUNT = 20;

let reportCount = 0;

// `open` consumes the activation, so it is read before the call.
const lacksGesture = () => navigator.userActivation?.isActive === false;

function reportIfBlocked({args: [url], result, stateBefore: lackedGesture}) {
  // Null alone says nothing: `noopener` and iOS give it for allowed windows too.
  const isBlocked = lackedGesture && result === null;
  const parsedUrl = isBlocked && url && parseHttpUrl(url, document.baseURI);
  if (parsedUrl && reportCount < MAX_REPORT_COUNT) {
    reportCount += 1;
    postToApp({type: 'windowBlocked', url: parsedUrl.href});
  }
}

export function watchBlockedWindows() {
  observeMethod(window, 'open', reportIfBlocked, lacksGesture);
}
