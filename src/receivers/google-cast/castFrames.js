import {PbfReader, PbfWriter} from 'pbf';
import {concatBytes} from '../../utils/byteChunks.js';
import {ReceiverError} from '../ReceiverError.js';

/**
 * @typedef {object} CastMessage
 * @property {string} sourceId
 * @property {string} destinationId
 * @property {string} namespace
 * @property {object | null} payload Null for a binary payload.
 */

export const MAX_MESSAGE_BYTES = 65_536;
const HEADER_BYTES = 4;

// Field numbers of the protobuf `CastMessage`.
const VERSION_FIELD = 1;
const SOURCE_FIELD = 2;
const DESTINATION_FIELD = 3;
const NAMESPACE_FIELD = 4;
const PAYLOAD_TYPE_FIELD = 5;
const PAYLOAD_TEXT_FIELD = 6;
const VARINT_FIELDS = [VERSION_FIELD, PAYLOAD_TYPE_FIELD];
const REQUIRED_FIELDS = [
  ...VARINT_FIELDS,
  SOURCE_FIELD,
  DESTINATION_FIELD,
  NAMESPACE_FIELD,
];

const CASTV2_1_0 = 0;
const TEXT_PAYLOAD = 0;

function assertMessageSize(byteCount) {
  if (byteCount > MAX_MESSAGE_BYTES) {
    throw new ReceiverError(
      'protocolError',
      `Cast message of ${byteCount} bytes exceeds ${MAX_MESSAGE_BYTES}`,
    );
  }
}

/**
 * @param {CastMessage} message
 * @returns {Uint8Array} The big-endian length, then the protobuf message.
 */
export function encodeFrame({sourceId, destinationId, namespace, payload}) {
  const writer = new PbfWriter();
  writer.writeVarintField(VERSION_FIELD, CASTV2_1_0);
  writer.writeStringField(SOURCE_FIELD, sourceId);
  writer.writeStringField(DESTINATION_FIELD, destinationId);
  writer.writeStringField(NAMESPACE_FIELD, namespace);
  writer.writeVarintField(PAYLOAD_TYPE_FIELD, TEXT_PAYLOAD);
  writer.writeStringField(PAYLOAD_TEXT_FIELD, JSON.stringify(payload));
  const body = writer.finish();
  assertMessageSize(body.length);

  const header = new Uint8Array(HEADER_BYTES);
  new DataView(header.buffer).setUint32(0, body.length);
  return concatBytes([header, body]);
}

function readFields(body) {
  const reader = new PbfReader(body);
  const fields = {};
  // pbf does not check lengths, and a negative one would move it backwards.
  let previousOffset = -1;
  reader.readFields(field => {
    if (reader.pos <= previousOffset) {
      throw new Error(`Field before offset ${reader.pos} has a bad length`);
    }
    previousOffset = reader.pos;
    if (VARINT_FIELDS.includes(field)) {
      fields[field] = reader.readVarint();
    } else if (field <= PAYLOAD_TEXT_FIELD) {
      fields[field] = reader.readString();
    }
  });
  if (reader.pos !== body.length) {
    throw new Error(`Fields end at ${reader.pos}, not at ${body.length}`);
  }
  const missingField = REQUIRED_FIELDS.find(field => !(field in fields));
  if (missingField) {
    throw new Error(`Required field ${missingField} is missing`);
  }
  return fields;
}

function decodeMessage(body) {
  try {
    const fields = readFields(body);
    const isText = fields[PAYLOAD_TYPE_FIELD] === TEXT_PAYLOAD;
    return {
      sourceId: fields[SOURCE_FIELD],
      destinationId: fields[DESTINATION_FIELD],
      namespace: fields[NAMESPACE_FIELD],
      payload: isText ? JSON.parse(fields[PAYLOAD_TEXT_FIELD]) : null,
    };
  } catch (cause) {
    throw new ReceiverError('protocolError', 'Malformed Cast message', {cause});
  }
}

/**
 * Creates a parser for one connection. It takes chunks split at any byte,
 * returns the messages that they complete, and throws `protocolError` for a
 * malformed or oversized frame.
 *
 * @returns {(chunk: Uint8Array) => CastMessage[]}
 */
export function createFrameParser() {
  const frame = new Uint8Array(HEADER_BYTES + MAX_MESSAGE_BYTES);
  const frameView = new DataView(frame.buffer);
  let filledBytes = 0;

  function getFrameSize() {
    const bodyBytes = filledBytes < HEADER_BYTES ? 0 : frameView.getUint32(0);
    assertMessageSize(bodyBytes);
    return HEADER_BYTES + bodyBytes;
  }

  return function parseChunk(chunk) {
    const messages = [];
    let offset = 0;
    while (offset < chunk.length) {
      const part = chunk.subarray(
        offset,
        offset + getFrameSize() - filledBytes,
      );
      frame.set(part, filledBytes);
      filledBytes += part.length;
      offset += part.length;
      if (filledBytes === getFrameSize()) {
        messages.push(decodeMessage(frame.subarray(HEADER_BYTES, filledBytes)));
        filledBytes = 0;
      }
    }
    return messages;
  };
}
