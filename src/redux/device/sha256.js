import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

/**
 * The lower-case hex digest of the pieces, joined.
 * @param {Uint8Array[]} pieces
 */
export async function sha256(pieces) {
  const bytes = new Uint8Array(pieces.reduce((length, piece) => length + piece.length, 0));
  let start = 0;
  for (const piece of pieces) {
    bytes.set(piece, start);
    start += piece.length;
  }
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
