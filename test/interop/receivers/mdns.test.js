import {NAMESPACE_ADDRESS, runInNamespace} from './networkNamespace.js';

describe('discovery on mDNS answers from python-zeroconf', () => {
  let result;

  beforeAll(async () => {
    result = await runInNamespace('mdnsScenario.js');
  });

  test("reads a TV's name and model from its TXT record", () => {
    expect(result.foundById['cast:ab12']).toMatchObject({
      friendlyName: "Søren's TV = 📺",
      modelName: 'Chromecast',
      isAudioOnly: false,
    });
  });

  test('marks a speaker as audio only', () => {
    expect(result.foundById['cast:cd34'].isAudioOnly).toBe(true);
  });

  test("uses a speaker group's own port", () => {
    expect(result.foundById['cast:ef567890'].endpoint).toEqual({
      host: NAMESPACE_ADDRESS,
      port: 32_187,
    });
  });

  test('connects to the discovered TV', () => {
    expect(result.connectedState).toBe('idle');
  });

  test('drops a device that withdraws its service', () => {
    expect(result.remainingIds.sort()).toEqual(['cast:ab12', 'cast:ef567890']);
  });
});
