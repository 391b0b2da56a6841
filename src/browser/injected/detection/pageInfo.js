// Tells the app which page the following reports belong to.
import {createId} from '../../../utils/createId.js';
import {postToApp} from '../bridge.js';
import {resolveUrl, toTitle} from './frame.js';
import {getMetaContent} from './markup.js';

let page = null;
let postedJson = '';
let postedTitle;
let metadata = null;
// Single-page apps often leave the first route's metadata in place.
let staleMetadata = {};

function readMetadata() {
  return {
    title: toTitle(getMetaContent('og:title')),
    imageUrl: resolveUrl(
      getMetaContent('og:image') ?? getMetaContent('twitter:image'),
    )?.href,
  };
}

const getFreshValue = name =>
  metadata[name] === staleMetadata[name] ? undefined : metadata[name];

// A web view reports a title only with a navigation, and a router sets it later.
function postDocumentTitle() {
  const title = toTitle(document.title);
  if (title && title !== postedTitle) {
    postedTitle = title;
    postToApp({type: 'titleChanged', url: location.href, title});
  }
}

function postPageMessage(message) {
  const json = JSON.stringify(message);
  if (json !== postedJson) {
    postedJson = json;
    postToApp(message);
  }
}

/** Posts the page's identity, metadata and title, if they have changed. */
export function postPageInfo() {
  if (!page) {
    return;
  }
  metadata = readMetadata();
  postPageMessage({
    ...page,
    title: getFreshValue('title'),
    imageUrl: getFreshValue('imageUrl'),
    siteName: toTitle(getMetaContent('og:site_name')),
  });
  postDocumentTitle();
}

/**
 * Posts the identity of the main frame's page, without its metadata.
 *
 * @param {{isNewRoute: boolean}} options
 */
export function announcePage({isNewRoute}) {
  page = {type: 'page', pageId: createId(), pageUrl: location.href};
  if (isNewRoute) {
    // The route may change before the first scan has read the metadata.
    staleMetadata = metadata ?? readMetadata();
  }
  postPageMessage(page);
}
