import {
  advanceSec,
  BEDROOM_TV,
  SPEAKER,
  startFakeCasting,
  TV,
  useFakeTimers,
  waitForReplies,
} from '../../../test/support/casting/fakeCasting.js';

useFakeTimers();

async function startSearching(options) {
  const app = await startFakeCasting({isConnected: false, ...options});
  const getDevices = () => app.devices.store.getState();
  const discover = jest.spyOn(app.tv, 'discover');
  const release = app.devices.startDiscovery();
  await waitForReplies();
  return {app, getDevices, discover, release};
}

test('the search settles after 10 s and keeps listening', async () => {
  const {app, getDevices} = await startSearching();
  expect(getDevices().phase).toBe('searching');
  await advanceSec(10);
  app.tv.setReceivers([SPEAKER]);
  expect(getDevices()).toMatchObject({phase: 'settled', receivers: [SPEAKER]});
});

test('the last used TV is first, also after a restart', async () => {
  const {app, getDevices} = await startSearching();
  await app.connect(BEDROOM_TV);
  await app.restartApp();
  app.devices.startDiscovery();
  await waitForReplies();
  expect(getDevices().receivers).toEqual([BEDROOM_TV, TV, SPEAKER]);
});

test('discovery runs until its last user releases it', async () => {
  const {app, getDevices, release} = await startSearching();
  const releaseSecond = app.devices.startDiscovery();
  release();
  release();
  expect(getDevices().phase).toBe('searching');
  releaseSecond();
  expect(getDevices().phase).toBe('idle');
});

test('without Wi-Fi nothing is listed, and the search resumes with it', async () => {
  const {app, getDevices} = await startSearching();
  app.platform.network.setState({isWifi: false});
  expect(getDevices()).toMatchObject({phase: 'noWifi', receivers: []});
  app.platform.network.setState({isWifi: true});
  await waitForReplies();
  expect(getDevices().receivers).toHaveLength(3);
});

test('a VPN is the likely cause of an empty list', async () => {
  const {app, getDevices} = await startSearching();
  app.tv.setReceivers([]);
  app.platform.network.setState({isVpn: true});
  expect(getDevices().likelyCause).toBe('vpn');
});

test('on iOS a discovery error points to the local network permission', async () => {
  const {app, getDevices, discover} = await startSearching({
    canRunInBackground: false,
  });
  app.tv.setReceivers([]);
  discover.mock.calls[0][0].onError(new Error('Policy denied'));
  expect(getDevices().likelyCause).toBe('localNetworkPermission');
});

describe('Add by IP address', () => {
  async function addByAddress(app, text) {
    const result = app.devices.addByAddress(text);
    await waitForReplies();
    return result;
  }

  test.each([
    '',
    'tv.local',
    '192.168.1',
    '192.168.1.256',
    '0.0.0.0',
    '239.255.255.250',
  ])('refuses "%s" without asking the network', async text => {
    const {app} = await startSearching();
    const findByAddress = jest.spyOn(app.tv, 'findByAddress');
    expect((await addByAddress(app, text)).errorMessage).toMatch(
      'Enter an address',
    );
    expect(findByAddress).not.toHaveBeenCalled();
  });

  test.each([' 192.168.1.21 ', '192,168,1,21', '192.168.001.021'])(
    'accepts "%s"',
    async text => {
      const {app} = await startSearching();
      expect(await addByAddress(app, text)).toEqual({receiver: BEDROOM_TV});
    },
  );

  test('names an address at which no TV answers', async () => {
    const {app} = await startSearching();
    expect((await addByAddress(app, '192.168.1.99')).errorMessage).toMatch(
      'No TV answered at 192.168.1.99',
    );
  });

  test('remembers the TV after a restart', async () => {
    const {app, getDevices} = await startSearching();
    await addByAddress(app, '192.168.1.21');
    await app.restartApp();
    expect(getDevices().receivers).toEqual([BEDROOM_TV]);
  });
});
