import fc from 'fast-check';
import {
  createFrameParser,
  encodeFrame,
  MAX_MESSAGE_BYTES,
} from './castFrames.js';

const SEEDED = {seed: 8009, numRuns: 300};
const PING = {
  sourceId: 'a',
  destinationId: 'b',
  namespace: 'c',
  payload: {},
};
// prettier-ignore
const PING_BODY = [
  0x08, 0, 0x12, 1, 0x61, 0x1a, 1, 0x62, 0x22, 1, 0x63, 0x28, 0, 0x32, 2, 0x7b, 0x7d,
];

const messageArbitrary = fc.record({
  sourceId: fc.string(),
  destinationId: fc.string(),
  namespace: fc.string(),
  payload: fc.record({title: fc.string({unit: 'binary', maxLength: 300})}),
});

const parseBody = body =>
  createFrameParser()(Uint8Array.from([0, 0, 0, body.length, ...body]));
const expectProtocolError = run =>
  expect(run).toThrow(expect.objectContaining({code: 'protocolError'}));

test('encodes the required fields that are zero', () => {
  expect([...encodeFrame(PING)]).toEqual([0, 0, 0, 17, ...PING_BODY]);
});

test('messages survive any splitting and merging of frames', () => {
  fc.assert(
    fc.property(
      fc.array(messageArbitrary, {maxLength: 5}),
      fc.array(fc.integer({min: 1, max: 400}), {minLength: 1}),
      (messages, chunkSizes) => {
        const bytes = Buffer.concat(messages.map(encodeFrame));
        const parseChunk = createFrameParser();
        const parsed = [];
        for (let offset = 0, index = 0; offset < bytes.length; index += 1) {
          const size = chunkSizes[index % chunkSizes.length];
          parsed.push(...parseChunk(bytes.subarray(offset, (offset += size))));
        }
        expect(parsed).toEqual(messages);
      },
    ),
    SEEDED,
  );
});

test('a corrupted frame gives messages or a protocol error', () => {
  fc.assert(
    fc.property(
      messageArbitrary,
      fc.array(fc.tuple(fc.nat(), fc.nat(255)), {minLength: 1}),
      (message, edits) => {
        const frame = encodeFrame(message);
        edits.forEach(
          ([offset, byte]) => (frame[offset % frame.length] = byte),
        );
        try {
          return Array.isArray(createFrameParser()(frame));
        } catch (error) {
          return error.code === 'protocolError';
        }
      },
    ),
    SEEDED,
  );
});

test('a message of exactly the maximum size is accepted', () => {
  const overheadBytes = 19;
  const payload = 'x'.repeat(MAX_MESSAGE_BYTES - overheadBytes);
  const frame = encodeFrame({...PING, payload});
  expect(frame).toHaveLength(MAX_MESSAGE_BYTES + 4);
  expect(createFrameParser()(frame)).toEqual([{...PING, payload}]);
});

test('an oversized frame is refused from its header alone', () => {
  expectProtocolError(() => createFrameParser()(Uint8Array.of(0, 1, 0, 1)));
});

test('an oversized message is not encoded', () => {
  const payload = 'x'.repeat(MAX_MESSAGE_BYTES);
  expectProtocolError(() => encodeFrame({...PING, payload}));
});

test.each([
  ['a missing version', PING_BODY.slice(2)],
  ['a truncated field', PING_BODY.slice(0, -1)],
  ['a payload that is not JSON', [...PING_BODY.slice(0, -1), 0x7b]],
  ['a huge field length', [...PING_BODY, 0x12, 0xff, 0xff, 0xff, 0xff, 0x0f]],
])('%s is a protocol error', (_name, body) => {
  expectProtocolError(() => parseBody(body));
});

test('an unknown field is skipped', () => {
  expect(parseBody([...PING_BODY, 0x48, 5])).toEqual([PING]);
});

test('a binary payload is null', () => {
  const body = [...PING_BODY.slice(0, 12), 1, 0x3a, 2, 0xff, 0xfe];
  expect(parseBody(body)).toEqual([{...PING, payload: null}]);
});
