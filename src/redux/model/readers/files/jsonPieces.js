// Parses JSON a piece at a time. Every character still goes through JSON.parse, so the result and the errors are the
// same. Nearly all of a log is in its outer lists, those that are inside no other list. Their records are parsed as
// they arrive. The text around them is parsed last, with `[0]`, `[1]`, … as placeholders for the lists.
import { problemOf, UserError } from '@/redux/model/problems/errors';
import { eachPiece } from '@/redux/model/values/byteFile';
import { LIMITS } from '@/redux/model/values/limits';
import { checkBackupSize, checkRecordCount, checkSize } from './fileLimits';
import { createDecoder, decodeText, eachText, TEXT_BYTES } from './fileText';
import { createBracketFinder } from './jsonBrackets';
import { createPhotoSifter } from './photoFiles';

/** @import { ByteFile } from '@/redux/model/values/byteFile' */
/** @import { Pause } from './fileLimits' */
/**
 * @typedef {{ json: any, fault?: 'cutOff' | 'notJson' | 'notUtf8' }} Parsed A fault never quotes the text, which can
 *   hold API keys.
 */

/** A record with all its parts holds fewer lists and objects than this. */
const CONTAINERS_PER_RECORD = 20;

/**
 * Makes equal strings share one copy in memory. Shot after shot names the same bean and equipment, whose ids would
 * otherwise take a third of a preview's memory.
 * @param {any} record Changed in place.
 * @param {any} before
 */
function shareTexts(record, before) {
  if (typeof record !== 'object' || !before) return;
  for (const key in record)
    if (typeof before[key] === 'string' && record[key] === before[key]) record[key] = before[key];
}

/** @param {number} mostRecords In all outer lists together. */
export function createJsonParser(mostRecords) {
  const findBrackets = createBracketFinder();
  /** @type {unknown[][]} */
  const lists = [];
  /** `outline` is the text around the outer lists, and `waiting` the part of the current list that is not parsed yet. */
  let [outline, waiting] = ['', ''];
  /** `listDepth` is 0 outside a list. */
  let [depth, listDepth, records, containers, isValid] = [0, 0, 0, 0, true];

  /** After a fault nothing more is parsed, but the brackets still tell whether the file is cut off. */
  function parse(/** @type {Parameters<typeof JSON.parse>} */ ...call) {
    try {
      if (isValid) return JSON.parse(...call);
    } catch {
      isValid = false;
    }
    return null;
  }

  /** @param {string} text The rest of the waiting records, and a closing bracket. */
  function addRecords(text) {
    const list = lists[lists.length - 1];
    // Later records start with a comma, so a null stands in for those before them.
    const added = list.length === 0 ? parse(`[${waiting}${text}`) : parse(`[null${waiting}${text}`)?.slice(1);
    waiting = '';
    checkRecordCount((records += added?.length ?? 0), mostRecords);
    for (const record of added ?? []) {
      shareTexts(record, list[list.length - 1]);
      list.push(record);
    }
  }

  /** @param {string} piece */
  function push(piece) {
    let [taken, endOfRecord] = [0, 0];
    const takeUpTo = (/** @type {number} */ end) => piece.slice(taken, (taken = end));
    findBrackets(piece, (bracket, end) => {
      if (bracket === '{' || bracket === '[') {
        if ((depth += 1) > LIMITS.nesting) throw new UserError({ code: 'nestedTooDeep' });
        checkRecordCount((containers += 1) / CONTAINERS_PER_RECORD, mostRecords);
        if (bracket === '{' || listDepth > 0) return;
        outline += `${takeUpTo(end)}${lists.push([]) - 1}]`;
        listDepth = depth;
      } else if (depth === 0) isValid = false;
      else if ((depth -= 1) === listDepth && listDepth > 0) endOfRecord = end;
      else if (depth < listDepth) {
        addRecords(takeUpTo(end));
        listDepth = 0;
      }
    });
    if (endOfRecord > taken) addRecords(`${takeUpTo(endOfRecord)}]`);
    if (listDepth > 0) waiting += takeUpTo(piece.length);
    else outline += takeUpTo(piece.length);
    checkSize(outline.length + waiting.length);
  }

  /** @returns {Parsed} */
  function finish() {
    if (depth > 0) return { json: null, fault: 'cutOff' };
    const json = parse(outline, (_, value) => (Array.isArray(value) ? lists[value[0]] : value));
    return isValid ? { json } : { json: null, fault: 'notJson' };
  }

  return { push, finish };
}

/**
 * @param {number} mostRecords
 * @param {(push: (text: string) => void) => Promise<void>} fill
 * @returns {Promise<Parsed>}
 */
async function parsePieces(mostRecords, fill) {
  const parser = createJsonParser(mostRecords);
  try {
    await fill(parser.push);
  } catch (error) {
    if (problemOf(error).code !== 'notUtf8') throw error;
    return { json: null, fault: 'notUtf8' };
  }
  return parser.finish();
}

/**
 * @param {ByteFile} file
 * @param {Pause} pause
 */
export const parseJson = (file, pause, mostRecords = LIMITS.records) =>
  parsePieces(mostRecords, (push) => eachText(file, pause, push));

/**
 * Parses a backup of ours. Its photos go to `onPhotoFile`, and are not in the result. It may exceed the limit on
 * records, as far as a file of its size can hold them.
 * @param {ByteFile} file
 * @param {Pause} pause
 * @param {import('./photoFiles').OnPhotoFile} onPhotoFile
 */
export function parseBackup(file, pause, onPhotoFile) {
  const mostRecords = Math.floor(Math.min(file.size, LIMITS.backupBytes) / LIMITS.leastRecordBytes);
  return parsePieces(Math.max(LIMITS.records, mostRecords), async (push) => {
    const decoder = createDecoder();
    let jsonBytes = 0;
    const sifter = createPhotoSifter((bytes) => {
      checkBackupSize((jsonBytes += bytes.length));
      push(decodeText(bytes, true, decoder));
    }, onPhotoFile);
    await eachPiece(file, async (piece, start) => {
      for (let at = 0; at < piece.length; at += TEXT_BYTES) {
        await sifter.push(piece.subarray(at, at + TEXT_BYTES));
        await pause(start + at, file.size);
      }
    });
    sifter.finish();
    push(decodeText(new Uint8Array(0), false, decoder));
  });
}
