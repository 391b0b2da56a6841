import {createHash, randomBytes} from 'node:crypto';

/** @type {import('../../src/platform/platformTypes.js').Crypto} */
export const nodeCrypto = {
  getRandomBytes: byteCount => new Uint8Array(randomBytes(byteCount)),
  computeSha256: async text => createHash('sha256').update(text).digest('hex'),
};
