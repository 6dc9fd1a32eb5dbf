import { createHash } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export const digest = async (algorithm, bytes) =>
  Uint8Array.from(createHash(algorithm.replace('-', '')).update(bytes).digest()).buffer;
