import {runInNamespace} from './networkNamespace.js';

describe('pychromecast on the test receiver', () => {
  let sender;
  let receiver;

  beforeAll(async () => {
    ({sender, receiver} = await runInNamespace('pychromecastScenario.js'));
  });

  test('discovers it from its mDNS record', () => {
    expect(sender).toMatchObject({id: receiver.id, modelName: 'Chromecast'});
  });

  test('loads media and reads its status', () => {
    expect(sender).toMatchObject({title: 'Clip', durationSec: 40});
  });

  test('turns a subtitle track off and on', () => {
    expect(sender).toMatchObject({initialTrackIds: [7], enabledTrackIds: [7]});
    expect(receiver.cues).toEqual(['Hello']);
  });

  test('seeks and pauses', () => {
    expect(sender.pausedPositionSec).toBeCloseTo(20, -1);
  });
});
