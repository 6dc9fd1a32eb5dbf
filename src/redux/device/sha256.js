import { digest } from './digest';
import { nextTurn } from './nextTurn';

const BYTES_PER_TURN = 8_000_000;

/** @param {Uint8Array[]} pieces */
async function join(pieces) {
  const bytes = new Uint8Array(pieces.reduce((length, piece) => length + piece.length, 0));
  let [start, turns] = [0, 0];
  for (const piece of pieces) {
    bytes.set(piece, start);
    start += piece.length;
    if (start > (turns + 1) * BYTES_PER_TURN) {
      turns += 1;
      await nextTurn();
    }
  }
  return bytes;
}

/**
 * The lower-case hex digest of the pieces, joined.
 * @param {Uint8Array[]} pieces
 */
export async function sha256(pieces) {
  const hash = new Uint8Array(await digest(await join(pieces)));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
