import {pressButton, selectTab} from '../actions.js';

const openRow = (page, title) => page.getByText(title, {exact: true}).click();

export const scenes = {
  async about({page, capture}) {
    await selectTab(page, 'Settings');
    await capture('top');
    await openRow(page, 'Search engine');
    await capture('searchEngine');
    await pressButton(page, 'Close');
    await openRow(page, 'Legal notice');
    await capture('legal');
    await pressButton(page, 'Back');
    await page.getByText(/^Beamlet \d/).scrollIntoViewIfNeeded();
  },

  async license({page, capture}) {
    await selectTab(page, 'Settings');
    await openRow(page, 'Open-source licences');
    await capture('licenses');
    await openRow(page, '@exodus/bytes');
  },

  async clearConfirmation({page, capture}) {
    await selectTab(page, 'Settings');
    await openRow(page, 'Clear data');
    await page.getByRole('checkbox', {name: /History/}).click();
    await page.getByRole('checkbox', {name: /Cookies/}).click();
    await capture('clearData');
    await pressButton(page, 'Clear selected');
  },

  async renderError({page}) {
    await page.evaluate(() => {
      // React logs the error that the boundary catches.
      console.error = () => {};
      window.beamlet.services.settings.store.setState({searchEngine: 'none'});
    });
    await selectTab(page, 'Settings');
  },

  async unreadableData({page}) {
    await page.evaluate(() => localStorage.setItem('beamlet:settings', '{'));
    await page.reload();
    await selectTab(page, 'Settings');
    await page.getByText('See Settings').waitFor({state: 'hidden'});
  },
};
