import { CryptoDigestAlgorithm, digest as digestBy } from 'expo-crypto';

/** @param {Uint8Array<ArrayBuffer>} bytes The caller has no further use for them. */
export const digest = (bytes) => digestBy(CryptoDigestAlgorithm.SHA256, bytes);
