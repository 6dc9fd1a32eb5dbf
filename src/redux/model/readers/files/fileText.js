import { UserError } from '@/redux/model/problems/errors';
import { checkJsonShape } from './fileLimits';

/** @import { Pause } from './fileLimits' */

/**
 * On phones Expo supplies TextDecoder, and it honours `fatal` too.
 * @param {Uint8Array} bytes
 */
export function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserError({ code: 'notUtf8' });
  }
}

/**
 * Parses JSON that is within the limits. A fault never quotes the text, which can hold keys.
 * @param {string} text
 * @param {Pause} pause
 * @returns {Promise<{ json: any, fault?: 'cutOff' | 'notJson' }>}
 */
export async function parseJson(text, pause) {
  const { isCutOff } = await checkJsonShape(text, pause);
  try {
    return { json: JSON.parse(text) };
  } catch {
    return { json: null, fault: isCutOff ? 'cutOff' : 'notJson' };
  }
}
