import {spawn} from 'node:child_process';
import {sleep} from '../../../src/utils/timing.js';
import {createCastingFixture} from '../../support/createCastingFixture.js';
import {createNodeSockets} from '../../support/nodeSockets.js';
import {waitUntil} from '../../support/waitUntil.js';
import {INTERFACE_NAME, runScenario} from './networkNamespace.js';

const FAKE_SINK = 'fakesink sync=true';
const PAUSE_OBSERVATION_MS = 2000;

/** Asks the renderer itself, without the app's DLNA code. */
async function readOutput({endpoint: {avTransport}}, action, outputName) {
  const {type, controlUrl} = avTransport;
  const response = await fetch(controlUrl, {
    method: 'POST',
    headers: {
      Connection: 'close',
      'Content-Type': 'text/xml',
      SOAPACTION: `"${type}#${action}"`,
    },
    body: `<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/"><s:Body><u:${action} xmlns:u="${type}"><InstanceID>0</InstanceID></u:${action}></s:Body></s:Envelope>`,
  });
  return new RegExp(`<${outputName}>(.*?)<`).exec(await response.text())[1];
}

async function readRenderer(info) {
  const time = await readOutput(info, 'GetPositionInfo', 'RelTime');
  return {
    state: await readOutput(info, 'GetTransportInfo', 'CurrentTransportState'),
    uri: await readOutput(info, 'GetMediaInfo', 'CurrentURI'),
    positionSec: Number(time.split(':').pop()),
  };
}

runScenario(async () => {
  spawn(
    'gmediarender',
    [
      `--interface-name=${INTERFACE_NAME}`,
      '--friendly-name=Den',
      `--gstout-audiopipe=${FAKE_SINK}`,
      `--gstout-videopipe=${FAKE_SINK}`,
    ],
    {stdio: 'ignore'},
  );
  const app = await createCastingFixture({
    tv: {},
    receiverOptions: {
      sockets: createNodeSockets({isHostAllowed: () => true}),
      fetch,
    },
  });
  const {session, devices, queue, getSession} = app;
  const waitForPlayback = title =>
    waitUntil(
      () =>
        getSession().state === 'playing' && getSession().item.title === title,
    );

  devices.startDiscovery();
  const info = await waitUntil(() => devices.store.getState().receivers[0], {
    timeoutMs: 90_000,
  });
  const waitForRenderer = isExpected =>
    waitUntil(async () => {
      const renderer = await readRenderer(info);
      return isExpected(renderer) && renderer;
    });
  await session.connect(info);

  await session.castItem(app.createWebItem('clip.mp4'));
  await waitForPlayback('clip.mp4');
  const playing = await waitForRenderer(({positionSec}) => positionSec >= 1);
  const {durationSec} = getSession();

  session.seek(20);
  const seekStartMs = Date.now();
  const afterSeek = await waitForRenderer(({positionSec}) => positionSec >= 18);
  afterSeek.elapsedSec = (Date.now() - seekStartMs) / 1000;

  session.pause();
  const paused = await waitForRenderer(({state}) => state !== 'PLAYING');
  await sleep(PAUSE_OBSERVATION_MS);
  const stillPaused = await readRenderer(info);

  queue.addItems([app.createWebItem('hls-ts/master.m3u8')]);
  session.play();
  session.seek(37);
  await waitForPlayback('hls-ts/master.m3u8');
  const nextItem = await waitForRenderer(({positionSec}) => positionSec >= 1);
  nextItem.isServedByPhone = getSession().isServedByPhone;

  await session.castItem(app.createWebItem('clip.webm'), {startSec: 25});
  await waitForPlayback('clip.webm');
  const resumed = await readRenderer(info);

  await session.stopCasting();
  const stopped = await readRenderer(info);
  return {
    info,
    durationSec,
    playing,
    afterSeek,
    paused,
    stillPaused,
    nextItem,
    resumed,
    stopped,
  };
});
