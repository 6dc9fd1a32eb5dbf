// Takes the list `photoFiles` out of a backup while it is read, one photo at a time. This works on the bytes, before
// they become text or JSON, so that damage within a photo, or an end that comes too early, costs only photos.
import { strFromU8, strToU8 } from 'fflate';
import { decode as fromBase64 } from 'uint8-base64';

import { joinBytes } from '@/redux/model/values/byteFile';
import { LIMITS } from '@/redux/model/values/limits';

/** @typedef {(sha256: string, bytes: Uint8Array) => Promise<unknown>} OnPhotoFile The bytes are not checked yet. */

const [LETTER_O, CAPITAL_F, OPEN_BRACE, CLOSE_BRACE, CLOSE_BRACKET, COMMA, SPACE] = strToU8('oF{}], ');
const [QUOTE, BACKSLASH] = strToU8('"\\');

/** The quotation mark after the key would be escaped in any text of the user's. */
const LIST_START = /^"photoFiles"\s*:\s*\[/;
const LONGEST_START = 64;

const DIGITS_START = /"base64"\s*:\s*"/;
const LONGEST_LEAD = 512;

/** @param {Uint8Array} bytes */
const textOf = (bytes) => strFromU8(bytes, true);

/**
 * The place after the list's opening bracket, or -1.
 * @param {Uint8Array} bytes
 * @param {number} searched This many at the start were searched before, and are only here for a key that they begin.
 */
function findListStart(bytes, searched) {
  for (let at = bytes.indexOf(CAPITAL_F); at >= 0; at = bytes.indexOf(CAPITAL_F, at + 1)) {
    const from = at - '"photo'.length;
    if (from < 0 || bytes[at - 1] !== LETTER_O) continue;
    const match = LIST_START.exec(textOf(bytes.subarray(from, from + LONGEST_START)));
    if (match && from + match[0].length > searched) return from + match[0].length;
  }
  return -1;
}

/**
 * Its `base64` stays bytes, unless another program has escaped some of them.
 * @param {Uint8Array} entry
 */
function parseEntry(entry) {
  const lead = DIGITS_START.exec(textOf(entry.subarray(0, LONGEST_LEAD)));
  if (!lead || entry.includes(BACKSLASH)) return JSON.parse(textOf(entry));
  const start = lead.index + lead[0].length;
  const end = entry.indexOf(QUOTE, start);
  const rest = JSON.parse(textOf(entry.subarray(0, start)) + textOf(entry.subarray(end)));
  return { ...rest, base64: entry.subarray(start, end) };
}

/**
 * Passes on an entry of the list, unless it is damaged.
 * @param {() => any} parse
 * @param {OnPhotoFile} onPhotoFile
 */
export async function readEntry(parse, onPhotoFile) {
  let photo;
  try {
    const { sha256, base64 } = parse();
    photo = { sha256, bytes: fromBase64(base64 instanceof Uint8Array ? base64 : strToU8(base64)) };
  } catch {
    // Its record is then counted among those without a file.
    return;
  }
  await onPhotoFile(photo.sha256, photo.bytes);
}

/**
 * Give `push` piece after piece, and then call `finish`.
 * @param {(bytes: Uint8Array) => void} onJson Gets the backup with its list empty.
 * @param {OnPhotoFile} onPhotoFile
 */
export function createPhotoSifter(onJson, onPhotoFile) {
  /** @type {'outside' | 'betweenEntries' | 'inEntry'} */
  let place = 'outside';
  let seam = new Uint8Array(0);
  /** @type {Uint8Array[]} */
  let entry = [];
  let entryBytes = 0;

  /** Each takes what belongs to its place from the start of some bytes, and says how many that were. */
  const TAKE = {
    /** @param {Uint8Array} bytes */
    outside(bytes) {
      const joined = joinBytes([seam, bytes]);
      const start = findListStart(joined, seam.length);
      const taken = start < 0 ? bytes.length : start - seam.length;
      onJson(bytes.subarray(0, taken));
      if (start >= 0) place = 'betweenEntries';
      seam = joined.slice(start < 0 ? -LONGEST_START : joined.length);
      return taken;
    },

    /** @param {Uint8Array} bytes */
    betweenEntries(bytes) {
      const next = bytes.findIndex((byte) => byte !== COMMA && byte > SPACE);
      if (next < 0) return bytes.length;
      place = bytes[next] === CLOSE_BRACKET ? 'outside' : 'inEntry';
      return next;
    },

    /** @param {Uint8Array} bytes */
    async inEntry(bytes) {
      const taken = bytes.indexOf(CLOSE_BRACE) + 1 || bytes.length;
      if ((entryBytes += taken) <= LIMITS.pictureBytes) entry.push(bytes.subarray(0, taken));
      if (bytes[taken - 1] !== CLOSE_BRACE) return taken;
      const whole = joinBytes(entry);
      [entry, entryBytes, place] = [[], 0, 'betweenEntries'];
      // The entry before this one may have lost its end.
      await readEntry(() => parseEntry(whole.subarray(whole.lastIndexOf(OPEN_BRACE))), onPhotoFile);
      return taken;
    },
  };

  return {
    /** @param {Uint8Array} piece */
    async push(piece) {
      for (let at = 0; at < piece.length;) at += await TAKE[place](piece.subarray(at));
    },
    finish() {
      if (place !== 'outside') onJson(Uint8Array.of(CLOSE_BRACKET, CLOSE_BRACE));
    },
  };
}
