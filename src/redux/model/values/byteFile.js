import { bothOf } from './bothOf';

/**
 * A file that is read a part at a time, so that a large one is never in memory whole.
 * @typedef {object} ByteFile
 * @property {number} size
 * @property {(start: number, end: number) => Promise<Uint8Array>} slice Shorter where the file ends sooner.
 */

/**
 * Adds to the end of a file. Await each call before making the next. Do not use the bytes afterwards: their whole
 * buffer may have been transferred to a worker.
 * @typedef {(bytes: Uint8Array) => Promise<unknown>} Append
 */

/** @typedef {(append: Append) => Promise<unknown>} Fill Writes a file from its start to its end. */

/** @param {Iterable<number>} bytes */
export const toHex = (bytes) => Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');

/** @param {Uint8Array[]} pieces */
const sizeOf = (pieces) => pieces.reduce((size, piece) => size + piece.length, 0);

/** @param {Uint8Array[]} pieces */
export function joinBytes(pieces) {
  const bytes = new Uint8Array(sizeOf(pieces));
  let at = 0;
  for (const piece of pieces) {
    bytes.set(piece, at);
    at += piece.length;
  }
  return bytes;
}

/**
 * @param {Uint8Array[]} pieces
 * @returns {ByteFile}
 */
export const fileOf = (pieces) => ({
  size: sizeOf(pieces),
  async slice(start, end) {
    const parts = [];
    let at = 0;
    for (const piece of pieces) {
      if (at < end && at + piece.length > start) parts.push(piece.subarray(Math.max(start - at, 0), end - at));
      at += piece.length;
    }
    return parts.length === 1 ? parts[0] : joinBytes(parts);
  },
});

const READ_BYTES = 2 ** 20;

/**
 * @param {ByteFile} file
 * @param {number} from
 * @param {number} size
 * @returns {ByteFile}
 */
export const partOf = (file, from, size) => ({
  size,
  slice: (start, end) => file.slice(from + start, from + Math.min(end, size)),
});

/**
 * Visits a file from its start to its end. The next piece is read while this one is visited.
 * @param {ByteFile} file
 * @param {(piece: Uint8Array, start: number) => unknown} visit
 */
export async function eachPiece(file, visit) {
  const read = (/** @type {number} */ start) => file.slice(start, start + READ_BYTES);
  let piece = await read(0);
  for (let start = 0; start < file.size; start += READ_BYTES) {
    const next = start + READ_BYTES;
    const visiting = async () => visit(piece, start);
    [piece] = await bothOf(next < file.size ? read(next) : piece, visiting());
  }
}

/** @param {ByteFile} file */
export async function readWhole(file) {
  if (file.size <= READ_BYTES) return file.slice(0, file.size);
  const bytes = new Uint8Array(file.size);
  await eachPiece(file, (piece, start) => bytes.set(piece, start));
  return bytes;
}
