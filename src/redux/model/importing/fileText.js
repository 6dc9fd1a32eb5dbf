import { UserError } from '../errors';
import { checkJsonShape } from './fileLimits';

/** @import { Pause } from './fileLimits' */

export const NOT_UTF8 =
  'This file is not UTF-8 text. Save it again as UTF-8 (in a spreadsheet, as "CSV UTF-8") and choose that file.';

/**
 * On phones Expo supplies TextDecoder, and it honours `fatal` too.
 * @param {Uint8Array} bytes
 */
export function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserError(NOT_UTF8);
  }
}

/**
 * Parses JSON that is within the limits. A fault never quotes the text, which can hold keys.
 * @param {string} text
 * @param {Pause} pause
 * @returns {Promise<{ json: any, fault?: string }>}
 */
export async function parseJson(text, pause) {
  const { isCutOff } = await checkJsonShape(text, pause);
  try {
    return { json: JSON.parse(text) };
  } catch {
    return { json: null, fault: isCutOff ? 'is cut off before its end' : 'is not valid JSON' };
  }
}
