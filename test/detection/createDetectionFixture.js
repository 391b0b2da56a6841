import {createDetection} from '../../src/browser/detection/createDetection.js';
import {createProbeResult} from '../../src/casting/delivery/probeResult.js';
import {sleep} from '../../src/utils/timing.js';

export const TAB_ID = 'tab';
export const PAGE_URL = 'https://coast.example/watch/1';

/**
 * The detection service with one tab at `url`, and a probe that answers when
 * the test says so.
 *
 * @param {{url?: string, title?: string, isPrivate?: boolean}} [navigation]
 */
export function createDetectionFixture(navigation) {
  const pendingProbes = [];
  const detection = createDetection({
    streamProbe: {
      probeStream: stream =>
        new Promise(resolve => pendingProbes.push({...stream, resolve})),
    },
  });
  const getRows = () => detection.store.getState().videosByTabId[TAB_ID];
  const postMessage = message =>
    detection.handleMessage(TAB_ID, JSON.stringify(message));
  const navigateTo = (url, fields) =>
    detection.handleNavigation(TAB_ID, {
      url,
      title: 'Harbour at dawn',
      isPrivate: false,
      ...fields,
    });
  navigateTo(PAGE_URL, navigation);

  return {
    detection,
    pendingProbes,
    getRows,
    getMediaUrls: () => getRows().map(({mediaUrl}) => mediaUrl),
    navigateTo,
    postMessage,
    announcePage: pageUrl =>
      postMessage({type: 'page', pageId: pageUrl, pageUrl}),
    reportMedia: (url, {frameUrl = PAGE_URL, ...fields} = {}) =>
      postMessage({
        type: 'mediaFound',
        frameUrl,
        media: [{url, source: 'element', ...fields}],
      }),
    async answerProbe(uri, fields) {
      const index = pendingProbes.findIndex(probe => probe.uri === uri);
      if (index === -1) {
        throw new Error(`No probe of ${uri} is pending`);
      }
      pendingProbes.splice(index, 1)[0].resolve(createProbeResult(uri, fields));
      await sleep(0);
    },
  };
}
