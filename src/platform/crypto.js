import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomValues,
} from 'expo-crypto';

/** @type {import('./platformTypes.js').Crypto} */
export const crypto = {
  // expo-crypto's `getRandomBytes` can fall back to Math.random in development.
  getRandomBytes: byteCount => getRandomValues(new Uint8Array(byteCount)),
  computeSha256: text => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
