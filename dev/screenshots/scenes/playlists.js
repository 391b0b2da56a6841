import {
  LONG_TITLE,
  RIGHT_TO_LEFT_TITLE,
  connectTv,
  pressButton,
  selectTab,
} from '../actions.js';

const PLAYLIST_PATH = '/samples/playlists/channels.m3u';

const getUrl = (page, pathname) => new URL(pathname, page.url()).href;
const pressText = (page, text) =>
  page.getByText(text, {exact: true}).last().click();

/** A click on a moving sheet would scroll it out of place. */
const waitForSheet = page => page.waitForTimeout(700);

async function enterPin(page, pin) {
  await waitForSheet(page);
  for (const digit of pin) {
    await pressButton(page, digit);
  }
}

async function addPlaylist(page, name, pathname = PLAYLIST_PATH) {
  await page.evaluate(
    draft => window.beamlet.services.playlists.library.addPlaylist(draft),
    {name, source: {url: getUrl(page, pathname)}},
  );
}

async function openPlaylist(page, name = 'Home channels', pathname) {
  await addPlaylist(page, name, pathname);
  await selectTab(page, 'Playlists');
  await pressText(page, name);
}

function setPin(page) {
  return page.evaluate(async () => {
    const {parentalLock} = window.beamlet.services.playlists;
    parentalLock.setPin();
    await new Promise(resolve => setTimeout(resolve, 400));
    await parentalLock.submitPin('2468');
    await parentalLock.submitPin('2468');
  });
}

async function submitUrl(page, url) {
  await page.getByLabel('Playlist URL').fill(url);
  await waitForSheet(page);
  await pressButton(page, 'Add playlist');
}

export const scenes = {
  async add({page, capture}) {
    await selectTab(page, 'Playlists');
    await capture('empty');
    await pressButton(page, 'Add by URL');
    await capture('addByUrl');
    await page.getByLabel('Guide URL (optional)').fill('ftp://guide');
    await pressButton(page, 'Add playlist');
    await capture('addFieldErrors');
    await page.getByLabel('Guide URL (optional)').fill('');
    await submitUrl(page, getUrl(page, '/site/index.html'));
    await capture('addFailed');
    await submitUrl(page, getUrl(page, '/site/media/ridge/master.m3u8'));
    await capture('addStream');
    await page.route('**/slow.m3u', () => {});
    await submitUrl(page, getUrl(page, '/slow.m3u'));
  },

  async addFromFile({page}) {
    await selectTab(page, 'Playlists');
    page.once('filechooser', chooser =>
      chooser.setFiles(`dev${PLAYLIST_PATH}`),
    );
    await pressButton(page, 'Add from file');
  },

  async list({page, capture}) {
    for (const name of ['Home channels', LONG_TITLE, RIGHT_TO_LEFT_TITLE]) {
      await addPlaylist(page, name);
    }
    await selectTab(page, 'Playlists');
    await pressButton(page, 'More options for Home channels');
    await capture('playlistMenu');
    await pressText(page, '1 entry skipped');
    await capture('skipped');
    await pressButton(page, 'Close');
    await pressButton(page, 'More options for Home channels');
    await pressText(page, 'Edit');
    await capture('edit');
    await pressButton(page, 'Close');
    await pressButton(page, 'More options for Home channels');
    await pressText(page, 'Delete');
    await capture('delete');
    await pressButton(page, 'Cancel');

    await page.route(`**${PLAYLIST_PATH}`, () => {});
    await page.route(
      `**${PLAYLIST_PATH}`,
      route => route.fulfill({status: 403}),
      {
        times: 1,
      },
    );
    await page.evaluate(async () => {
      const {store, library} = window.beamlet.services.playlists;
      const [, failing, loading] = store.getState().playlists;
      await library.refreshPlaylist(failing.id);
      library.refreshPlaylist(loading.id);
    });
  },

  async channels({page, capture}) {
    await openPlaylist(page);
    await pressButton(page, 'Favourites');
    await capture('noFavourites');
    await pressButton(page, 'Nature');
    await capture('category');
    await pressButton(page, 'All');
    await page.getByLabel('Search 11 channels').fill('tennis');
    await capture('noResults');
    await pressButton(page, 'Clear search');
    await setPin(page);
    await pressButton(page, 'More options for Late Movies');
    await capture('channelMenu');
    await pressText(page, 'Lock channel');
    await pressButton(page, 'Add Coast One to favourites');
    await connectTv(page);
    await pressText(page, 'City News');
    await page.waitForTimeout(1500);
  },

  async categories({page, capture}) {
    const entries = Array.from(
      {length: 1284},
      (_, index) =>
        `#EXTINF:-1 group-title="${['News', 'Sport', 'Films', 'Kids'][index % 4]} ${index % 10}",Channel ${index + 1}\n/site/media/harbour/live.m3u8?channel=${index}`,
    );
    await page.route('**/large.m3u', route =>
      route.fulfill({body: ['#EXTM3U', ...entries].join('\n')}),
    );
    await openPlaylist(page, LONG_TITLE, '/large.m3u');
    await capture('noGuide');
    await setPin(page);
    await pressButton(page, 'Categories');
    await pressButton(page, 'Lock Films 2');
  },

  async guide({page, capture}) {
    await openPlaylist(page);
    await pressButton(page, 'Guide');
    await capture('guideNow');
    await page
      .getByRole('button', {name: /On now$/})
      .first()
      .click();
    await capture('programme');
    await pressButton(page, 'Close');
    await waitForSheet(page);
    await page.mouse.move(200, 250);
    await page.mouse.wheel(1000, 0);
  },

  async pin({page, capture}) {
    await openPlaylist(page);
    await pressButton(page, 'Playlist options');
    await pressText(page, 'Lock playlist');
    await enterPin(page, '24');
    await capture('pinNew');
    await enterPin(page, '68');
    await enterPin(page, '2468');
    await capture('lockedPlaylist');
    await pressButton(page, 'Back');
    await capture('lockedCard');
    await pressText(page, 'Home channels');
    await enterPin(page, '1111');
    await capture('pinWrong');
    await pressButton(page, 'Forgot PIN?');
    await capture('pinForgot');
    await pressButton(page, 'Got it');
    for (let attempt = 0; attempt < 4; attempt += 1) {
      await enterPin(page, '1111');
    }
  },

  async pinSettings({page, capture}) {
    await selectTab(page, 'Settings');
    await pressText(page, 'Parental PIN');
    await capture('pinNotSet');
    await setPin(page);
  },
};
