import {CAST_TV, DLNA_TV} from '../../../test/support/server/setUpDelivery.js';
import {createProbeResult} from './probeResult.js';
import {selectDelivery} from './selectDelivery.js';

const CAST = {capabilities: CAST_TV};
const DLNA = {capabilities: DLNA_TV};
const OPTIONS = {
  Cast: CAST,
  'Cast with a subtitle': {...CAST, subtitle: {format: 'vtt'}},
  'a Cast retry': {...CAST, isRelayForced: true},
  DLNA,
  'DLNA with a subtitle': {...DLNA, subtitle: {format: 'srt'}},
};

const selectFor = (fields, optionsName) =>
  selectDelivery(createProbeResult('', fields), OPTIONS[optionsName]);

test.each([
  ['open', 'mp4', 'Cast', 'direct'],
  ['open', 'mp4', 'Cast with a subtitle', 'direct'],
  ['open', 'mp4', 'a Cast retry', 'relay'],
  ['open', 'mp4', 'DLNA with a subtitle', 'relay'],
  ['open', 'hls', 'Cast', 'direct'],
  ['open', 'hls', 'DLNA', 'joined'],
  ['open', 'dash', 'Cast', 'direct'],
  ['noCors', 'mp4', 'Cast', 'direct'],
  ['noCors', 'mp4', 'Cast with a subtitle', 'relay'],
  ['noCors', 'hls', 'Cast', 'relay'],
  ['gated', 'mp4', 'Cast', 'relay'],
  ['gated', 'mpegTs', 'DLNA', 'relay'],
  ['unknown', 'hls', 'Cast', 'direct'],
])('%s %s for %s is %s', (access, format, optionsName, mode) => {
  expect(selectFor({access, format}, optionsName)).toBe(mode);
});

test('a retry after a probe timeout is still relayed', () => {
  const fields = {errorCode: 'streamUnreachable', isTimedOut: true};

  expect(selectFor(fields, 'a Cast retry')).toBe('relay');
});

test.each([
  [{isProtected: true}, 'Cast', 'protected'],
  [{format: 'notMedia'}, 'Cast', 'notMedia'],
  [{format: 'dash', access: 'open'}, 'DLNA', 'unsupportedFormat'],
  [{format: 'dash', access: 'gated'}, 'Cast', 'unsupportedFormat'],
  [{errorCode: 'linkExpired'}, 'a Cast retry', 'linkExpired'],
])('%j for %s is refused as %s', (fields, optionsName, code) => {
  expect(() => selectFor(fields, optionsName)).toThrow(
    expect.objectContaining({code}),
  );
});
