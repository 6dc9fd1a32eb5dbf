// Files that people pick by mistake, each with what to bring instead.

/** @import { Problem } from '@/redux/model/problems/problems' */
/** @typedef {Extract<Problem['code'], `is${string}` | `zip${string}`>} Refusal */

/**
 * By a file's first bytes, one character for each.
 * @type {[RegExp, Refusal][]}
 */
const BY_START = [
  [/^%PDF-/, 'isPdf'],
  [/^(\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF[^]{4}WEBP|II\*\0|MM\0\*|\0[^]{3}ftyp)/, 'isPhoto'],
  [/^\xd0\xcf\x11\xe0/, 'isOldOffice'],
  [/^SQLite format 3\0/, 'isDatabase'],
  [/^(\x1f\x8b|7z\xbc\xaf|Rar!\x1a)/, 'isOtherArchive'],
  [/^\{\\rtf/, 'isRichText'],
  [/^(\xef\xbb\xbf)?\s*<(\?xml|!doctype|html|table)/i, 'isMarkup'],
];

/** @param {string} start */
export const refusalByStart = (start) => BY_START.find(([pattern]) => pattern.test(start))?.[1];

/**
 * Why a zip without a Beanconqueror backup is refused.
 * @param {string[]} names Its entries.
 * @returns {Refusal}
 */
export function refusalOfZip(names) {
  /** @param {RegExp} pattern */
  const holds = (pattern) => names.some((name) => pattern.test(name));
  if (holds(/^(xl\/|content\.xml$|Index\/.*\.iwa$|Index\.zip$)/)) return 'isWorkbook';
  if (holds(/^(word|ppt)\//)) return 'isOffice';
  return holds(/\.(csv|tsv|json)$/i) ? 'zipOfFiles' : 'zipUnknown';
}
