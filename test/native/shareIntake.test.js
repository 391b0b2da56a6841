import {shareIntake} from '../../src/platform/shareIntake.js';
import {sleep} from '../../src/utils/timing.js';
import {nativeEvents} from './support/fakeReactNative.js';

const mockInbox = [];

jest.mock('expo', () => {
  const {DeviceEventEmitter} = require('./support/fakeReactNative.js');
  return {
    requireNativeModule: () => ({
      addListener: DeviceEventEmitter.addListener,
      takeShares: async () => mockInbox.splice(0),
    }),
  };
});

const LINK_SHARE = {text: 'https://video.example/', files: []};

function sendShare(share) {
  mockInbox.push(share);
  nativeEvents.emit('onSharesAvailable');
}

/** Subscribes, calls `act`, and returns the shares delivered meanwhile. */
async function collectShares(act = () => {}) {
  const shares = [];
  const unsubscribe = shareIntake.subscribe(share => shares.push(share));
  act();
  await sleep(0);
  unsubscribe();
  return shares;
}

test('delivers the share that started the app', async () => {
  sendShare(LINK_SHARE);

  expect(await collectShares()).toEqual([LINK_SHARE]);
});

test('delivers a share that arrives while the app runs', async () => {
  expect(await collectShares(() => sendShare(LINK_SHARE))).toEqual([
    LINK_SHARE,
  ]);
});

test('maps the keys that iOS leaves out to null', async () => {
  const file = {uri: 'file:///tmp/1.mkv', name: 'clip.mkv'};
  sendShare({files: [file]});

  expect(await collectShares()).toEqual([
    {text: null, files: [{...file, mimeType: null, size: null}]},
  ]);
});
