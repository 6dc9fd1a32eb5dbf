/**
 * A file that is read a part at a time, so that a large one is never in memory whole.
 * @typedef {object} ByteFile
 * @property {number} size
 * @property {(start: number, end: number, room?: Uint8Array) => Promise<Uint8Array>} slice Shorter where the file ends
 *   sooner. It may put the bytes in `room`: a browser frees new buffers late, so they would add up to the whole file.
 */

/** @param {Uint8Array} bytes */
export const toHex = (bytes) => Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');

/** @param {Uint8Array[]} pieces */
const sizeOf = (pieces) => pieces.reduce((size, piece) => size + piece.length, 0);

/**
 * @param {Uint8Array[]} pieces
 * @param {Uint8Array} [room]
 */
export function joinBytes(pieces, room) {
  const bytes = room?.subarray(0, sizeOf(pieces)) ?? new Uint8Array(sizeOf(pieces));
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
  async slice(start, end, room) {
    const parts = [];
    let at = 0;
    for (const piece of pieces) {
      if (at < end && at + piece.length > start) parts.push(piece.subarray(Math.max(start - at, 0), end - at));
      at += piece.length;
    }
    return parts.length === 1 ? parts[0] : joinBytes(parts, room);
  },
});

const READ_BYTES = 2 ** 20;

/** @param {ByteFile} file */
export const roomForPiece = ({ size }) => new Uint8Array(Math.min(size, READ_BYTES));

/**
 * Visits a file from its start to its end. The next piece is read while this one is visited.
 * @param {ByteFile} file
 * @param {(piece: Uint8Array, start: number) => unknown} visit A piece is overwritten after its visit.
 */
export async function eachPiece(file, visit) {
  const rooms = [roomForPiece(file), roomForPiece(file)];
  const read = (/** @type {number} */ start) => file.slice(start, start + READ_BYTES, rooms.reverse()[0]);
  let piece = await read(0);
  for (let start = 0; start < file.size; start += READ_BYTES) {
    const next = start + READ_BYTES;
    const visiting = async () => visit(piece, start);
    [piece] = await Promise.all([next < file.size ? read(next) : piece, visiting()]);
  }
}

/** @param {ByteFile} file */
export async function readWhole(file) {
  const bytes = new Uint8Array(file.size);
  await eachPiece(file, (piece, start) => bytes.set(piece, start));
  return bytes;
}

/** @param {ByteFile} file */
export async function readPieces(file) {
  /** @type {Uint8Array[]} */
  const pieces = [];
  await eachPiece(file, (piece) => pieces.push(new Uint8Array(piece)));
  return pieces;
}
