import {createCastItem} from '../../src/casting/castItem.js';
import {visitPage} from './browserActions.js';
import {pressButton} from './renderApp.jsx';
import {waitUntil} from './waitUntil.js';

/** Visits a new page of `site` that holds one video element, and opens its sheet. */
export async function openVideoSheet(site, {title, src}) {
  const html = `<title>${title}</title><video controls src="${src}"></video>`;
  await visitPage(site.addPage(`/${encodeURIComponent(title)}`, html));
  await pressButton('Videos (1)');
}

/** A cast item for one of the media fixtures on `site`. */
export function createSiteItem(site, pathname, fields) {
  return createCastItem({
    source: 'web',
    title: pathname,
    uri: site.getUrl(pathname),
    ...fields,
  });
}

/** Waits until the test receiver plays the item with this title. */
export function waitForPlayback(tv, title) {
  return waitUntil(
    () =>
      tv.getPlayerState() === 'PLAYING' &&
      tv.getMedia().metadata.title === title,
  );
}

export const openRemote = () => pressButton(/^Open remote/);
