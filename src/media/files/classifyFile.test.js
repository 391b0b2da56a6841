import {classifyFile} from './classifyFile.js';

test.each([
  ['Film.MP4', 'application/octet-stream', 'video', 'video/mp4'],
  ['1000042', 'video/webm', 'video', 'video/webm'],
  ['1000042', 'video/*', 'video', null],
  ['Song #2?.mp3', null, 'audio', 'audio/mpeg'],
  ['IMG_1.HEIC', null, 'photo', 'image/heic'],
  ['tv.m3u', 'text/plain', 'playlist', 'audio/x-mpegurl'],
  ['tv', 'application/x-mpegURL', 'playlist', 'application/x-mpegurl'],
  ['notes.pdf', 'application/pdf', null, 'application/pdf'],
])('%s declared as %s is %s', (name, declaredType, kind, mimeType) => {
  expect(classifyFile({name, mimeType: declaredType})).toMatchObject({
    kind,
    mimeType,
  });
});
