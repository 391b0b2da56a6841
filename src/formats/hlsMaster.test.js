import {
  listAudioRenditions,
  listQualities,
  parseHlsMaster,
  reduceHlsMaster,
} from './hlsMaster.js';

const MASTER = `#EXTM3U
#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="aac",NAME="English",LANGUAGE="en",DEFAULT=YES,URI="aac-en"
#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="aac",NAME="Svenska",LANGUAGE="sv",AUTOSELECT=NO,URI="aac-sv"
#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="ac3",NAME="English",LANGUAGE="en",DEFAULT=YES,URI="ac3-en"
#EXT-X-MEDIA:TYPE=SUBTITLES,GROUP-ID="text",NAME="English",URI="text-en"
#EXT-X-STREAM-INF:BANDWIDTH=64,CODECS="mp4a.40.2",AUDIO="aac"
audio-only
#EXT-X-STREAM-INF:BANDWIDTH=800,RESOLUTION=640x360,AUDIO="aac"
360-aac
#EXT-X-STREAM-INF:BANDWIDTH=3000,RESOLUTION=1280x720,AUDIO="aac"
720-aac
#EXT-X-STREAM-INF:BANDWIDTH=3300,RESOLUTION=1280x720,AUDIO="ac3"
720-ac3
`;

const parseReduced = selection =>
  parseHlsMaster(reduceHlsMaster(MASTER, selection));
const listUrls = entries => entries.map(({url}) => url);

test('a media playlist is not a master playlist', () => {
  expect(parseHlsMaster('#EXTM3U\n#EXTINF:4,\na.ts')).toBeNull();
});

test('qualities list each height once, highest first', () => {
  expect(listQualities(parseHlsMaster(MASTER))).toEqual([
    {id: '720p', height: 720, bandwidth: 3300},
    {id: '360p', height: 360, bandwidth: 800},
  ]);
});

test('variants with no resolution are told apart by bandwidth', () => {
  const master = parseHlsMaster(MASTER.replace(/RESOLUTION=\w+,/g, ''));

  expect(listQualities(master).map(({bandwidth}) => bandwidth)).toEqual([
    3300, 3000, 800, 64,
  ]);
});

test('an audio rendition in several groups is listed once', () => {
  expect(listAudioRenditions(parseHlsMaster(MASTER))).toMatchObject([
    {name: 'English', language: 'en', isDefault: true},
    {name: 'Svenska', language: 'sv', isDefault: false},
  ]);
});

test('a chosen quality keeps each variant of its height', () => {
  expect(listUrls(parseReduced({qualityId: '720p'}).variants)).toEqual([
    '720-ac3',
    '720-aac',
  ]);
});

test('a chosen audio rendition is the only one of its group, and its default', () => {
  const {audioRenditions} = parseReduced({audioRenditionId: 'sv/Svenska'});

  expect(
    audioRenditions.filter(({groupId}) => groupId === 'aac'),
  ).toMatchObject([{url: 'aac-sv', isDefault: true}]);
});

test('a variant that lacks the chosen audio is removed', () => {
  const selection = {qualityId: '720p', audioRenditionId: 'sv/Svenska'};

  expect(listUrls(parseReduced(selection).variants)).toEqual(['720-aac']);
});

test('subtitle renditions stay', () => {
  expect(reduceHlsMaster(MASTER, {audioRenditionId: 'sv/Svenska'})).toContain(
    'text-en',
  );
});

test('ids that the playlist lacks remove nothing', () => {
  const selection = {qualityId: '2160p', audioRenditionId: 'de/Deutsch'};

  expect(reduceHlsMaster(MASTER, selection)).toBe(MASTER);
});
