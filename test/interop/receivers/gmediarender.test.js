import {NAMESPACE_ADDRESS, runInNamespace} from './networkNamespace.js';

describe('casting to gmediarender', () => {
  let result;

  beforeAll(async () => {
    result = await runInNamespace('gmediarenderScenario.js');
  });

  test('it is discovered by SSDP', () => {
    expect(result.info).toMatchObject({
      friendlyName: 'Den',
      protocol: 'dlna',
      isAudioOnly: false,
      endpoint: {host: NAMESPACE_ADDRESS},
    });
  });

  test('it plays an MP4 from the site', () => {
    expect(result.playing.state).toBe('PLAYING');
    expect(result.playing.uri).toMatch(/clip\.mp4$/);
    expect(result.durationSec).toBe(40);
  });

  test('it seeks', () => {
    const {playing, afterSeek} = result;
    const jumpSec =
      afterSeek.positionSec - playing.positionSec - afterSeek.elapsedSec;
    expect(jumpSec).toBeGreaterThan(5);
  });

  test('it pauses', () => {
    expect(result.stillPaused.state).toBe('PAUSED_PLAYBACK');
    expect(result.stillPaused.positionSec).toBeLessThanOrEqual(
      result.paused.positionSec + 1,
    );
  });

  test('the queue advances to an HLS item, joined by the phone', () => {
    expect(result.nextItem).toMatchObject({
      state: 'PLAYING',
      isServedByPhone: true,
    });
    expect(result.nextItem.uri).not.toBe(result.playing.uri);
  });

  test('it starts an item at a position', () => {
    expect(result.resumed.positionSec).toBeGreaterThanOrEqual(20);
  });

  test('Stop casting stops it', () => {
    expect(result.stopped.state).toBe('STOPPED');
  });
});
