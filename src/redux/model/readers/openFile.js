// The one registry of the formats that Import knows. Only a file's content counts, never its name. Each list is tried
// from the top, and a format that wraps another hands its content to the next list.
import { strFromU8 } from 'fflate';

import { isTextExport } from '@/redux/model/formats/textFormat';
import { UserError } from '@/redux/model/problems/errors';
import { readWhole } from '@/redux/model/values/byteFile';
import { LIMITS } from '@/redux/model/values/limits';
import { hasData } from './backupReader';
import {
  isBeanconqueror,
  isBeanconquerorZip,
  openBeanconquerorJson,
  openBeanconquerorZip,
} from './beanconqueror/openBeanconqueror';
import { checkBackupSize, checkSize } from './files/fileLimits';
import { decodeText, TEXT_BYTES } from './files/fileText';
import { parseJson } from './files/jsonPieces';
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
import { isSideways } from './spreadsheet/tables/cards';
import { rateAsTable } from './spreadsheet/tables/headerRows';
import { listsIn, tableOfList } from './spreadsheet/tables/jsonTables';
import { findTables } from './spreadsheet/tables/tables';

/** @import { Problem } from '@/redux/model/problems/problems' */
/** @import { ByteFile } from '@/redux/model/values/byteFile' */
/** @import { Pause } from './files/fileLimits' */
/** @import { ZipEntry } from './files/zip' */
/** @import { Source } from './reading' */
/** @import { Sheet } from './spreadsheet/cells/sheet' */
/** @import { Table } from './spreadsheet/tables/tables' */
/** @typedef {{ source: Source } | { json: unknown } | { text: string, damage: Problem }} OpenedFile */
/** @typedef {{ file: ByteFile, head: Uint8Array, start: string }} Bytes `start` is the first bytes read as Latin-1. */
/** @typedef {{ file: ByteFile, head: string }} Text */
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
  { is: startsLike(/^PK(\x03\x04|\x05\x06|\x07\x08)/), open: openZip },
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
  { is: ({ start }) => looksLikeBackup(start), open: openBackup },
  { is: anyOther, open: ({ file, head }, pause) => openAs(TEXTS, { file, head: decodeText(head, true) }, pause) },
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

/** @type {Format<Text>[]} */
const TEXTS = [
  { is: ({ file, head }) => file.size <= TEXT_BYTES && !/\S/.test(head), refusal: { code: 'fileEmpty' } },
  { is: ({ head }) => isJson(head), open: ({ file }, pause) => openJson(file, pause) },
  // UTF-16 without a byte-order mark is valid UTF-8, full of NULs.
  { is: ({ head }) => head.slice(0, 16).includes('\0'), refusal: { code: 'notUtf8' } },
  { is: ({ head }) => isTextExport(head), refusal: { code: 'isTextExport' } },
  {
    is: ({ head }) => isMarkdown(head),
    open: async ({ file }, pause) => openAs(SHEETS, [await readMarkdown(file, pause)], pause),
  },
  { is: anyOther, open: async (text, pause) => openAs(SHEETS, [await readCsv(text, rateAsTable, pause)], pause) },
];

/** @type {Format<{ file: ByteFile, json: any }>[]} */
const JSONS = [
  {
    is: ({ json }) => json.format === 'espresso-log-backup',
    open: async ({ file, json }, pause) => (hasData(json) ? { json } : damagedJson(file, 'noData', pause)),
  },
  { is: ({ json }) => isBeanconqueror(json), open: async ({ json }) => ({ source: openBeanconquerorJson(json) }) },
  { is: ({ json }) => Boolean(json[0]?.config?.uuid), refusal: { code: 'beanconquerorPart' } },
  { is: ({ json }) => listsIn(json).length > 0, open: ({ json }, pause) => openJsonLists(json, pause) },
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
 * A zip lists its entries at its end, and is small beside what it holds, so it is read whole.
 * @param {Bytes} zip
 * @param {Pause} pause
 * @returns {Promise<OpenedFile>}
 */
async function openZip({ file }, pause) {
  const bytes = await readWhole(file);
  return openAs(ZIPS, { bytes, entries: listZip(bytes) }, pause);
}

/**
 * @param {ByteFile} file
 * @param {Pause} pause
 * @param {number} [mostRecords]
 * @returns {Promise<OpenedFile>}
 */
async function openJson(file, pause, mostRecords) {
  const { json, fault } = await parseJson(file, pause, mostRecords);
  return fault ? damagedJson(file, fault, pause) : openAs(JSONS, { file, json }, pause);
}

/**
 * @param {unknown} json
 * @param {Pause} pause
 * @returns {Promise<OpenedFile>}
 */
async function openJsonLists(json, pause) {
  const tables = [];
  for (const list of listsIn(json)) tables.push(await tableOfList(list, pause));
  return openAs(TABLES, tables, pause);
}

/**
 * Our own backup may exceed the limit on records, as far as a file of its size can hold them.
 * @param {Bytes} backup
 * @param {Pause} pause
 */
function openBackup({ file }, pause) {
  return openJson(file, pause, Math.max(LIMITS.records, Math.floor(file.size / LIMITS.leastRecordBytes)));
}

/**
 * @param {ByteFile} file It is not read again once this has settled.
 * @param {Pause} pause
 * @returns {Promise<OpenedFile>} Rejects with a UserError for a file that holds no log.
 */
export async function openFile(file, pause) {
  const head = await file.slice(0, TEXT_BYTES);
  const start = strFromU8(head.subarray(0, START_BYTES), true);
  if (looksLikeBackup(start)) checkBackupSize(file.size);
  else checkSize(file.size);
  return openAs(FILES, { file, head, start }, pause);
}
