import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {startTestReceiver} from '../../support/castReceiver/startTestReceiver.js';
import {startMediaOrigin} from '../../support/mediaOrigin.js';
import {advertiseCastService} from './mdns.js';
import {
  getScenarioPath,
  NAMESPACE_ADDRESS,
  runScenario,
  SYSTEM_PYTHON,
} from './networkNamespace.js';

runScenario(async () => {
  const origin = await startMediaOrigin();
  const tv = await startTestReceiver({host: NAMESPACE_ADDRESS});
  advertiseCastService(tv.service);

  const {stdout} = await promisify(execFile)(SYSTEM_PYTHON, [
    getScenarioPath('drive_test_receiver.py'),
    tv.info.friendlyName,
    origin.getUrl('clip.mp4'),
    origin.addFile('a.vtt', 'WEBVTT\n\n00:15.000 --> 00:40.000\nHello\n'),
  ]);
  return {
    sender: JSON.parse(stdout),
    receiver: {id: tv.service.txt.id, cues: await tv.getActiveCues()},
  };
});
