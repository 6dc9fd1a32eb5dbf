import { UserError } from '@/redux/model/problems/errors';
import { eachPiece } from '@/redux/model/values/byteFile';
import { LIMITS } from '@/redux/model/values/limits';
import { checkSize } from './fileLimits';

/** @import { ByteFile } from '@/redux/model/values/byteFile' */
/** @import { Pause } from './fileLimits' */

/** A phone decodes and parses this much well within a frame or two. */
export const TEXT_BYTES = 2 ** 16;
const LONGEST_SEPARATOR = 100;

/** On phones Expo supplies TextDecoder, and it honours `fatal` and `stream` too. */
export const createDecoder = (fatal = true) => new TextDecoder('utf-8', { fatal });

/**
 * @param {Uint8Array} bytes
 * @param {boolean} [stream] More may follow, so the last character can be unfinished.
 */
export function decodeText(bytes, stream = false, decoder = createDecoder()) {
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
  const decoder = createDecoder(options.fatal);
  await eachPiece(file, async (piece, start) => {
    for (let at = 0; at < piece.length; at += TEXT_BYTES) {
      const isLast = start + at + TEXT_BYTES >= file.size;
      visit(decodeText(piece.subarray(at, at + TEXT_BYTES), !isLast, decoder), isLast);
      await pause(start + at, file.size);
    }
  });
}

/**
 * The whole text of one shot's file. A machine can write stray bytes into its settings, which are no reason to refuse it.
 * @param {ByteFile} file
 * @param {Pause} pause
 */
export async function readText(file, pause) {
  checkSize(file.size, 'fileTooLarge', LIMITS.shotFileBytes);
  let text = '';
  await eachText(file, pause, (piece) => (text += piece), { fatal: false });
  return text;
}

/**
 * Splits text that arrives in pieces, as `split` would split the whole.
 * @param {string | RegExp} separator
 * @param {(part: string) => void} visit Gets every part but the last, which `lastPart` returns.
 */
export function createSplitter(separator, visit) {
  // Of an unfinished part, only the tail is searched again, for a separator that began in the piece before.
  let [body, tail] = ['', ''];
  return {
    /** @param {string} piece */
    push(piece) {
      const parts = (tail + piece).split(separator);
      const rest = /** @type {string} */ (parts.pop());
      parts.forEach((part, index) => visit(index === 0 ? body + part : part));
      body = (parts.length > 0 ? '' : body) + rest.slice(0, -LONGEST_SEPARATOR);
      tail = rest.slice(-LONGEST_SEPARATOR);
      checkSize(body.length, 'unzippedTooLarge');
    },
    lastPart: () => body + tail,
  };
}
