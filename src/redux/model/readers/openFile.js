// The one registry of the formats that Import knows. Only a file's content counts, never its name. Each list is tried
// from the top, and a format that wraps another hands its content to the next list.
import { strFromU8 } from 'fflate';

import { TEXT_TITLE } from '@/redux/model/formats/textFormat';
import { UserError } from '@/redux/model/problems/errors';
import {
  isBeanconqueror,
  isBeanconquerorZip,
  openBeanconquerorJson,
  openBeanconquerorZip,
} from './beanconqueror/openBeanconqueror';
import { checkListLengths, checkSize } from './files/fileLimits';
import { decodeText, parseJson } from './files/fileText';
import { damagedJson, isJson, looksLikeBackup } from './files/jsonText';
import { listZip } from './files/zip';
import { isBeanconquerorExport } from './spreadsheet/beanconquerorColumns';
import { openBeanconquerorExport } from './spreadsheet/beanconquerorSheets';
import { readCsv } from './spreadsheet/cells/csvCells';
import { isMarkdown, readMarkdown } from './spreadsheet/cells/markdownCells';
import { readWorkbook } from './spreadsheet/cells/workbookCells';
import { isWorkbook } from './spreadsheet/cells/workbookWindows';
import { isCurve } from './spreadsheet/columns/curves';
import { guessColumns } from './spreadsheet/columns/guessColumns';
import { isOwnExport, matchOwnColumns } from './spreadsheet/columns/ownColumns';
import { openTables } from './spreadsheet/readTables';
import { rateAsTable } from './spreadsheet/tables/headerRows';
import { findTables, isSideways } from './spreadsheet/tables/tables';

/** @import { Problem } from '@/redux/model/problems/problems' */
/** @import { Pause } from './files/fileLimits' */
/** @import { ZipEntry } from './files/zip' */
/** @import { Source } from './reading' */
/** @import { Sheet } from './spreadsheet/cells/sheet' */
/** @import { Table } from './spreadsheet/tables/tables' */
/** @typedef {{ source: Source } | { text: string, json: unknown } | { text: string, damage: Problem }} OpenedFile */
/** @typedef {{ bytes: Uint8Array, start: string }} Bytes `start` has a character for each of the first bytes. */
/** @typedef {{ bytes: Uint8Array, entries: ZipEntry[] }} Zip */

/**
 * How to tell a format, and either how to open it or why it is refused.
 * @template Content
 * @typedef {{ is: (content: Content) => boolean }
 *   & ({ open: (content: Content, pause: Pause) => Promise<OpenedFile> } | { refusal: Problem })} Format
 */

const START_BYTES = 2048;

const anyOther = () => true;
/** @param {RegExp} pattern @returns {(file: Bytes) => boolean} */
const startsLike =
  (pattern) =>
  ({ start }) =>
    pattern.test(start);
/** @param {RegExp} pattern @returns {(zip: Zip) => boolean} */
const holds =
  (pattern) =>
  ({ entries }) =>
    entries.some(({ name }) => pattern.test(name));

/** @type {Format<Bytes>[]} */
const FILES = [
  {
    is: startsLike(/^PK(\x03\x04|\x05\x06|\x07\x08)/),
    open: ({ bytes }, pause) => openAs(ZIPS, { bytes, entries: listZip(bytes) }, pause),
  },
  { is: startsLike(/^%PDF-/), refusal: { code: 'isPdf' } },
  {
    is: startsLike(/^(\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF[^]{4}WEBP|II\*\0|MM\0\*|\0[^]{3}ftyp)/),
    refusal: { code: 'isPhoto' },
  },
  { is: startsLike(/^\xd0\xcf\x11\xe0/), refusal: { code: 'isOldOffice' } },
  { is: startsLike(/^SQLite format 3\0/), refusal: { code: 'isDatabase' } },
  { is: startsLike(/^(\x1f\x8b|7z\xbc\xaf|Rar!\x1a)/), refusal: { code: 'isOtherArchive' } },
  { is: startsLike(/^\{\\rtf/), refusal: { code: 'isRichText' } },
  { is: startsLike(/^(\xef\xbb\xbf)?\s*<(\?xml|!doctype|html|table)/i), refusal: { code: 'isMarkup' } },
  { is: ({ start }) => looksLikeBackup(start), open: openBackupBytes },
  { is: anyOther, open: ({ bytes }, pause) => openAs(TEXTS, decodeText(bytes), pause) },
];

/** @type {Format<Zip>[]} */
const ZIPS = [
  {
    is: ({ entries }) => isBeanconquerorZip(entries),
    open: async ({ bytes, entries }, pause) => ({ source: await openBeanconquerorZip(bytes, entries, pause) }),
  },
  {
    is: ({ entries }) => isWorkbook(entries),
    open: async ({ bytes, entries }, pause) => openAs(SHEETS, await readWorkbook(bytes, entries, pause), pause),
  },
  { is: holds(/^(xl\/|content\.xml$|Index\/.*\.iwa$|Index\.zip$)/), refusal: { code: 'isOtherWorkbook' } },
  { is: holds(/^(word|ppt)\//), refusal: { code: 'isOffice' } },
  { is: holds(/\.(csv|tsv|json|xlsx)$/i), refusal: { code: 'zipOfFiles' } },
  { is: anyOther, refusal: { code: 'zipUnknown' } },
];

/** @type {Format<string>[]} */
const TEXTS = [
  { is: (text) => !/\S/.test(text), refusal: { code: 'fileEmpty' } },
  { is: isJson, open: openJson },
  // UTF-16 without a byte-order mark is valid UTF-8, full of NULs.
  { is: (text) => text.slice(0, 16).includes('\0'), refusal: { code: 'notUtf8' } },
  { is: (text) => new RegExp(`^${TEXT_TITLE}\\r?\\n  \\S`).test(text), refusal: { code: 'isTextExport' } },
  { is: isMarkdown, open: async (text, pause) => openAs(SHEETS, [await readMarkdown(text, pause)], pause) },
  { is: anyOther, open: async (text, pause) => openAs(SHEETS, [await readCsv(text, rateAsTable, pause)], pause) },
];

/** @type {Format<{ text: string, json: any }>[]} */
const JSONS = [
  { is: ({ json }) => json.format === 'espresso-log-backup', open: openBackup },
  { is: ({ json }) => isBeanconqueror(json), open: async ({ json }) => ({ source: openBeanconquerorJson(json) }) },
  { is: ({ json }) => Boolean(json[0]?.config?.uuid), refusal: { code: 'beanconquerorPart' } },
  { is: anyOther, refusal: { code: 'jsonUnknown' } },
];

/** @type {Format<Sheet[]>[]} */
const SHEETS = [
  { is: isBeanconquerorExport, open: async (sheets) => ({ source: openBeanconquerorExport(sheets) }) },
  { is: anyOther, open: async (sheets, pause) => openAs(TABLES, await findTables(sheets, pause), pause) },
];

/** @type {Format<Table[]>[]} */
const TABLES = [
  {
    is: (tables) => tables.some(isOwnExport),
    open: async (tables, pause) => ({ source: await openTables(tables, matchOwnColumns, pause) }),
  },
  { is: (tables) => tables.every(isCurve), refusal: { code: 'isCurve' } },
  { is: (tables) => tables.every(isSideways), refusal: { code: 'tableSideways' } },
  { is: anyOther, open: async (tables, pause) => ({ source: await openTables(tables, guessColumns, pause) }) },
];

/**
 * @template Content
 * @param {Format<Content>[]} formats The last takes any content.
 * @param {Content} content
 * @param {Pause} pause
 */
async function openAs(formats, content, pause) {
  const format = /** @type {Format<Content>} */ (formats.find(({ is }) => is(content)));
  if ('refusal' in format) throw new UserError(format.refusal);
  return format.open(content, pause);
}

/**
 * @param {string} text
 * @param {Pause} pause
 * @returns {Promise<OpenedFile>}
 */
async function openJson(text, pause) {
  const { json, fault } = await parseJson(text, pause);
  return fault ? damagedJson(text, fault) : openAs(JSONS, { text, json }, pause);
}

/** @param {{ text: string, json: any }} backup */
async function openBackup(backup) {
  checkListLengths(backup.json.data);
  return backup;
}

/**
 * @param {Bytes} file
 * @param {Pause} pause
 * @returns {Promise<OpenedFile>}
 */
async function openBackupBytes({ bytes }, pause) {
  let text;
  try {
    text = decodeText(bytes);
  } catch (error) {
    // This text is only kept in quarantine. No record is read from it.
    text = new TextDecoder().decode(bytes);
    if (!looksLikeBackup(text)) throw error;
    return { text, damage: { code: 'backupNotUtf8' } };
  }
  return openJson(text, pause);
}

/**
 * @param {Uint8Array} bytes
 * @param {Pause} pause
 * @returns {Promise<OpenedFile>} Rejects with a UserError for a file that holds no log.
 */
export async function openFile(bytes, pause) {
  checkSize(bytes.length);
  return openAs(FILES, { bytes, start: strFromU8(bytes.subarray(0, START_BYTES), true) }, pause);
}
