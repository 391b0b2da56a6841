import {createSampleItem, pressButton, startCasting} from '../actions.js';

const RECEIVERS = [
  ['Living Room TV', 'Chromecast', 'googleCast', false],
  ['Bedroom TV', 'Smart TV', 'dlna', false],
  ['Kitchen', 'Speaker', 'googleCast', true],
].map(([friendlyName, modelName, protocol, isAudioOnly], index) => ({
  id: `tv-${index}`,
  endpoint: {host: `192.168.1.${20 + index}`},
  ...{friendlyName, modelName, protocol, isAudioOnly},
}));

const setReceivers = (page, receivers) =>
  page.evaluate(
    list => window.beamlet.platform.castReceiver.setReceivers(list),
    receivers,
  );

async function castWithoutTv(page) {
  await setReceivers(page, RECEIVERS);
  await page.evaluate(
    item => window.beamlet.services.casting.session.castItem(item),
    createSampleItem(page, 'ridge'),
  );
  await page.getByText('Bedroom TV').waitFor();
}

export const scenes = {
  async noTvs({page, capture}) {
    await setReceivers(page, []);
    await pressButton(page, 'Choose a TV');
    await capture('searching');
    await page.getByText('No TVs found').waitFor();
  },

  async noWifi({page}) {
    await page.evaluate(() =>
      window.beamlet.platform.network.setState({
        isWifi: false,
        ipAddress: null,
      }),
    );
    await pressButton(page, 'Choose a TV');
  },

  async connecting({page, capture}) {
    await castWithoutTv(page);
    await capture('found');
    await page.evaluate(() =>
      window.beamlet.platform.castReceiver.failNextConnect('unreachable'),
    );
    await page.getByText('Bedroom TV').click();
    await capture('failed');
    await page.evaluate(() =>
      window.beamlet.platform.castReceiver.setDelay(60_000),
    );
    await page.getByText('Living Room TV').click();
  },

  async connected({page}) {
    await setReceivers(page, RECEIVERS);
    await startCasting(page, createSampleItem(page, 'fjords'), 900);
    await pressButton(page, 'Connected to Living Room TV');
  },

  async addByAddress({page, capture}) {
    await pressButton(page, 'Choose a TV');
    await pressButton(page, 'Ensure same Wi-Fi. Help');
    await capture('help');
    await pressButton(page, 'Close');
    await pressButton(page, 'Add by IP address');
    await page.getByLabel("TV's IP address").fill('192.168.1');
    await pressButton(page, 'Connect');
  },
};
