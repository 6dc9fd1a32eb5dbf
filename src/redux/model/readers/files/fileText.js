import { UserError } from '@/redux/model/problems/errors';
import { eachPiece } from '@/redux/model/values/byteFile';

/** @import { ByteFile } from '@/redux/model/values/byteFile' */
/** @import { Pause } from './fileLimits' */

/** A phone decodes and parses this much well within a frame or two. */
export const TEXT_BYTES = 2 ** 16;
const LONGEST_SEPARATOR = 100;

/**
 * On phones Expo supplies TextDecoder, and it honours `fatal` and `stream` too.
 * @param {Uint8Array} bytes
 * @param {boolean} [stream] More may follow, so the last character can be unfinished.
 */
export function decodeText(bytes, stream = false, decoder = new TextDecoder('utf-8', { fatal: true })) {
  try {
    return decoder.decode(bytes, { stream });
  } catch {
    throw new UserError({ code: 'notUtf8' });
  }
}

/**
 * Visits a file's text in pieces, each of whole characters.
 * @param {ByteFile} file
 * @param {Pause} pause
 * @param {(text: string, isLast: boolean) => void} visit
 * @param {{ fatal: boolean }} [options] Without `fatal`, bytes that are not UTF-8 become U+FFFD.
 */
export async function eachText(file, pause, visit, options = { fatal: true }) {
  const decoder = new TextDecoder('utf-8', options);
  await eachPiece(file, async (piece, start) => {
    for (let at = 0; at < piece.length; at += TEXT_BYTES) {
      const isLast = start + at + TEXT_BYTES >= file.size;
      visit(decodeText(piece.subarray(at, at + TEXT_BYTES), !isLast, decoder), isLast);
      await pause(start + at, file.size);
    }
  });
}

/**
 * Visits the parts of a file's text between the matches of a pattern, as `split` gives them.
 * @param {ByteFile} file
 * @param {string | RegExp} separator
 * @param {Pause} pause
 * @param {(part: string) => void} visit It does not get the last.
 * @returns {Promise<string>} The last.
 */
export async function eachPart(file, separator, pause, visit) {
  let [last, seam] = ['', ''];
  await eachText(file, pause, (piece) => {
    // Only the end of a long part is searched again, for a separator that two pieces share.
    const parts = (seam + piece).split(separator);
    const rest = /** @type {string} */ (parts.pop());
    parts.forEach((part, index) => visit(index === 0 ? last + part : part));
    last = (parts.length > 0 ? '' : last) + rest.slice(0, -LONGEST_SEPARATOR);
    seam = rest.slice(-LONGEST_SEPARATOR);
  });
  return last + seam;
}
