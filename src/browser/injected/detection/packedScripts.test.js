import {unpackScripts} from './packedScripts.js';

const createPackedScript = (payload, words) =>
  `eval(function(p,a,c,k,e,d){return p}('${payload}',62,${words.length},'${words.join('|')}'.split('|')))`;

test('replaces each index with its word, and keeps a code whose word is empty', () => {
  const script = createPackedScript("0(\\'/1.2\\')", ['play', '', 'mp4']);

  expect(unpackScripts(script, 1000)).toContain("play('/1.mp4')");
});

test('reads an index of several digits', () => {
  const words = Array.from({length: 125}, (_, index) => `word${index}`);

  expect(unpackScripts(createPackedScript('Z,20', words), 1000)).toContain(
    'word61,word124',
  );
});

test('adds no more than `maxAddedLength` characters', () => {
  const script = createPackedScript('0 '.repeat(1000), ['x'.repeat(1000)]);

  expect(unpackScripts(script, 5000).length).toBeLessThan(script.length + 5000);
});
