// Files that people pick by mistake, each with what to bring instead.

export const WHAT_TO_BRING = 'Choose a JSON backup from this app, a Beanconqueror backup, or a CSV file of shots.';

const SAVE_AS_CSV = 'Save the sheet with your shots as "CSV UTF-8" and choose that file.';
const WORKBOOK = `This is a spreadsheet workbook. ${SAVE_AS_CSV}`;

/**
 * By a file's first bytes, one character for each.
 * @type {[RegExp, string][]}
 */
const BY_START = [
  [/^%PDF-/, `This is a PDF document. ${WHAT_TO_BRING}`],
  [
    /^(\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF[^]{4}WEBP|II\*\0|MM\0\*|\0[^]{3}ftyp)/,
    `This is a photo or video. ${WHAT_TO_BRING}`,
  ],
  [/^\xd0\xcf\x11\xe0/, `This is an Excel workbook or another Office document. ${SAVE_AS_CSV}`],
  [/^SQLite format 3\0/, `This is another app's database. Export the shots from that app as CSV and choose that file.`],
  [/^(\x1f\x8b|7z\xbc\xaf|Rar!\x1a)/, `This is an archive that is not a zip. Unpack it first. ${WHAT_TO_BRING}`],
  [/^\{\\rtf/, `This is a rich-text document. ${WHAT_TO_BRING}`],
  [/^(\xef\xbb\xbf)?\s*<(\?xml|!doctype|html|table)/i, `This is a web page or an XML document. ${WHAT_TO_BRING}`],
];

/** @param {string} start */
export const refusalByStart = (start) => BY_START.find(([pattern]) => pattern.test(start))?.[1];

/**
 * Why a zip without a Beanconqueror backup is refused.
 * @param {string[]} names Its entries.
 */
export function refusalOfZip(names) {
  /** @param {RegExp} pattern */
  const holds = (pattern) => names.some((name) => pattern.test(name));
  if (holds(/^(xl\/|content\.xml$|Index\/.*\.iwa$|Index\.zip$)/)) return WORKBOOK;
  if (holds(/^(word|ppt)\//)) return `This is an Office document. ${WHAT_TO_BRING}`;
  if (holds(/\.(csv|tsv|json)$/i)) {
    return 'This zip is not a Beanconqueror backup. If it holds a CSV file of shots or a JSON backup from this app, unzip it and choose that file.';
  }
  return `This zip is not a Beanconqueror backup. ${WHAT_TO_BRING}`;
}
