// The limits on a picked file, each checked before the work that it guards.
import { UserError } from '@/redux/model/problems/errors';
import { LIMITS } from '@/redux/model/values/limits';

/** @typedef {import('@/redux/model/readers/reading').ReadContext['pause']} Pause */

/** A record with all its parts holds fewer lists and objects than this. */
const CONTAINERS_PER_RECORD = 20;
const CHARACTERS_PER_PAUSE = 1_000_000;

/**
 * @param {number} bytes
 * @param {'fileTooLarge' | 'unzippedTooLarge'} [code]
 */
export function checkSize(bytes, code = 'fileTooLarge') {
  if (bytes > LIMITS.fileBytes) throw new UserError({ code });
}

/** @param {number} count */
export function checkRecordCount(count) {
  if (count > LIMITS.records) throw new UserError({ code: 'tooManyRecords' });
}

/**
 * The place after the string that starts at `start`.
 * @param {string} text
 * @param {number} start
 */
function endOfString(text, start) {
  for (let quote = text.indexOf('"', start + 1); quote >= 0; quote = text.indexOf('"', quote + 1)) {
    let backslashes = 0;
    while (text[quote - backslashes - 1] === '\\') backslashes += 1;
    if (backslashes % 2 === 0) return quote + 1;
  }
  return Infinity;
}

/**
 * Checks the nesting and the number of records in JSON text, without building any of it.
 * @param {string} text
 * @param {Pause} pause
 * @returns {Promise<{ isCutOff: boolean }>}
 */
export async function checkJsonShape(text, pause) {
  // Skips to the next bracket in few steps, since Hermes runs a loop over characters slowly.
  const filler = /(?:[^"[\]{}]+|"[^"\\]*"){0,200}/y;
  let [at, depth, outerListDepth, records, containers, nextPause] = [0, 0, 0, 0, 0, CHARACTERS_PER_PAUSE];
  while (at < text.length) {
    filler.lastIndex = at;
    filler.test(text);
    at = filler.lastIndex;
    const mark = text[at];
    at = mark === '"' ? endOfString(text, at) : at + 1;
    if (mark === '{' || mark === '[') {
      if (outerListDepth > 0 && depth === outerListDepth) records += 1;
      containers += 1;
      depth += 1;
      if (mark === '[' && outerListDepth === 0) outerListDepth = depth;
      if (depth > LIMITS.nesting) throw new UserError({ code: 'nestedTooDeep' });
      checkRecordCount(Math.max(records, containers / CONTAINERS_PER_RECORD));
    } else if (mark === '}' || mark === ']') {
      if (depth === outerListDepth) outerListDepth = 0;
      depth -= 1;
    }
    if (at >= nextPause && at < text.length) {
      nextPause = at + CHARACTERS_PER_PAUSE;
      await pause(at, text.length);
    }
  }
  return { isCutOff: depth > 0 };
}

/**
 * Checks the number of entries in an object's lists, whatever those entries are.
 * @param {unknown} lists
 */
export function checkListLengths(lists) {
  if (typeof lists !== 'object' || lists === null || Array.isArray(lists)) return;
  checkRecordCount(Object.values(lists).reduce((sum, list) => sum + (Array.isArray(list) ? list.length : 0), 0));
}
