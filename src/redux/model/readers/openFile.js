// The one registry of the formats that Import knows. Only a file's content counts, never its name. Each list is tried
// from the top, and a format that wraps another hands its content to the next list.
import { strFromU8 } from 'fflate';

import { isTextExport } from '@/redux/model/formats/textFormat';
import { UserError } from '@/redux/model/problems/errors';
import { hasData } from './backupReader';
import {
  holdsBeanconqueror,
  isBeanconqueror,
  openBeanconquerorFiles,
  openBeanconquerorJson,
} from './beanconqueror/openBeanconqueror';
import { isFlow } from './beanconqueror/flows';
import { checkSize, checkSizeWithPhotos } from './files/fileLimits';
import { decodeText, readText, TEXT_BYTES } from './files/fileText';
import { parseBackup, parseJson } from './files/jsonPieces';
import { damagedJson, isJson, looksLikeBackup } from './files/jsonText';
import { withoutHidden } from './files/namedFiles';
import { readEntry } from './files/photoFiles';
import { listZip } from './files/zip';
import { isForVisualizer, readBareFlow, readForVisualizer } from './shotFiles/beanconquerorShot';
import { collectShots } from './shotFiles/collectShots';
import * as decent from './shotFiles/decent';
import * as machines from './shotFiles/machines';
import { openShotFiles } from './shotFiles/readShotFiles';
import { isSepCsv, readSepCsv } from './shotFiles/sepCsv';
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
import { findFirstHeader } from './spreadsheet/tables/headerRows';
import { listsIn, tableOfList } from './spreadsheet/tables/jsonTables';
import { findTables } from './spreadsheet/tables/tables';

/** @import { Problem } from '@/redux/model/problems/problems' */
/** @import { ByteFile } from '@/redux/model/values/byteFile' */
/** @import { Pause } from './files/fileLimits' */
/** @import { NamedFile } from './files/namedFiles' */
/** @import { OnPhotoFile } from './files/photoFiles' */
/** @import { ZipEntry } from './files/zip' */
/** @import { Source } from './reading' */
/** @import { ShotFile } from './shotFiles/shotFile' */
/** @import { Sheet } from './spreadsheet/cells/sheet' */
/** @import { Table } from './spreadsheet/tables/tables' */
/** @typedef {{ source: Source, shot?: ShotFile } | { json: unknown } | { text: string, damage: Problem }} OpenedFile */
/**
 * @typedef {{ file: ByteFile, head: Uint8Array, start: string, onPhotoFile: OnPhotoFile }} Bytes
 *   `start` is the first bytes read as Latin-1.
 */
/** @typedef {{ file: ByteFile, head: string }} Text */

/**
 * How to tell a format, and either how to open it or why it is refused.
 * @template Content
 * @typedef {{ is: (content: Content) => boolean }
 *   & ({ open: (content: Content, pause: Pause) => Promise<OpenedFile> } | { refusal: Problem })} Format
 */

const START_BYTES = 2048;
const ZIP_START = /^PK(\x03\x04|\x05\x06|\x07\x08)/;

const anyOther = () => true;
/** @param {RegExp} pattern @returns {(file: Bytes) => boolean} */
const startsLike =
  (pattern) =>
  ({ start }) =>
    pattern.test(start);
/** @param {RegExp} pattern @returns {(files: NamedFile[]) => boolean} */
const holds = (pattern) => (files) => files.some(({ name }) => pattern.test(name));

/** @param {ShotFile} shot */
const oneShot = (shot) => ({ shot, source: openShotFiles([shot]) });
/** @type {(is: (json: any) => boolean, read: (json: any) => ShotFile) => Format<{ json: any }>} */
const shotInJson = (is, read) => ({ is: ({ json }) => is(json), open: async ({ json }) => oneShot(read(json)) });

/** @type {Format<Bytes>[]} */
const FILES = [
  { is: startsLike(ZIP_START), open: openZip },
  { is: startsLike(/^%PDF-/), refusal: { code: 'isPdf' } },
  {
    is: startsLike(/^(\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF[^]{4}WEBP|II\*\0|MM\0\*|\0[^]{3}ftyp)/),
    refusal: { code: 'isPhoto' },
  },
  { is: startsLike(/^\xd0\xcf\x11\xe0/), refusal: { code: 'isOldOffice' } },
  { is: startsLike(/^SQLite format 3\0/), refusal: { code: 'isDatabase' } },
  { is: startsLike(/^(\x1f\x8b|7z\xbc\xaf|Rar!\x1a|\x28\xb5\x2f\xfd)/), refusal: { code: 'isOtherArchive' } },
  { is: startsLike(/^\{\\rtf/), refusal: { code: 'isRichText' } },
  { is: startsLike(/^(\xef\xbb\xbf)?\s*<(\?xml|!doctype|html|table)/i), refusal: { code: 'isMarkup' } },
  {
    is: ({ start }) => looksLikeBackup(start),
    open: async ({ file, onPhotoFile }, pause) => openJson(file, await parseBackup(file, pause, onPhotoFile), pause),
  },
  {
    is: ({ head }) => decent.isDecentText(head),
    open: async ({ file }, pause) => oneShot(decent.readDecentText(await readText(file, pause))),
  },
  { is: anyOther, open: ({ file, head }, pause) => openAs(TEXTS, { file, head: decodeText(head, true) }, pause) },
];

/**
 * What a folder can hold, or a zip of one.
 * @type {Format<NamedFile[]>[]}
 */
const FOLDERS = [
  { is: holdsBeanconqueror, open: async (files, pause) => ({ source: await openBeanconquerorFiles(files, pause) }) },
];

/** @type {Format<ZipEntry[]>[]} */
const ZIPS = [
  ...FOLDERS,
  { is: isWorkbook, open: async (entries, pause) => openAs(SHEETS, await readWorkbook(entries, pause), pause) },
  { is: holds(/^(xl\/|content\.xml$|Index\/.*\.iwa$|Index\.zip$)/), refusal: { code: 'isOtherWorkbook' } },
  { is: holds(/^(word|ppt)\//), refusal: { code: 'isOffice' } },
  { is: holds(/\.(csv|tsv|json|xlsx)$/i), open: shotsOr({ code: 'zipOfFiles' }) },
  { is: anyOther, open: shotsOr({ code: 'zipUnknown' }) },
];

/** @type {Format<Text>[]} */
const TEXTS = [
  { is: ({ file, head }) => file.size <= TEXT_BYTES && !/\S/.test(head), refusal: { code: 'fileEmpty' } },
  {
    is: ({ head }) => decent.startsAsDecentJson(head),
    open: async ({ file }, pause) => oneShot(decent.readDecentJsonText(await readText(file, pause))),
  },
  {
    is: ({ head }) => isJson(head),
    open: async ({ file }, pause) => openJson(file, await parseJson(file, pause), pause),
  },
  // UTF-16 without a byte-order mark is valid UTF-8, full of NULs.
  { is: ({ head }) => head.slice(0, 16).includes('\0'), refusal: { code: 'notUtf8' } },
  { is: ({ head }) => isTextExport(head), refusal: { code: 'isTextExport' } },
  {
    is: ({ head }) => isMarkdown(head),
    open: async ({ file }, pause) => openAs(SHEETS, [await readMarkdown(file, pause)], pause),
  },
  { is: anyOther, open: async (text, pause) => openAs(SHEETS, [await readCsv(text, findFirstHeader, pause)], pause) },
];

/** @type {Format<{ file: ByteFile, json: any }>[]} */
const JSONS = [
  {
    is: ({ json }) => json.format === 'espresso-log-backup',
    open: async ({ file, json }, pause) => (hasData(json) ? { json } : damagedJson(file, 'noData', pause)),
  },
  { is: ({ json }) => isBeanconqueror(json), open: async ({ json }) => ({ source: openBeanconquerorJson(json) }) },
  { is: ({ json }) => Boolean(json[0]?.config?.uuid), refusal: { code: 'beanconquerorPart' } },
  shotInJson(isForVisualizer, readForVisualizer),
  shotInJson(isFlow, readBareFlow),
  shotInJson(machines.isGaggiuino, machines.readGaggiuino),
  shotInJson(machines.isGaggiMate, machines.readGaggiMate),
  shotInJson(machines.isMeticulous, machines.readMeticulous),
  shotInJson(decent.isDecentJson, decent.readDecentJson),
  { is: ({ json }) => machines.isProfile(json), refusal: { code: 'isProfile' } },
  { is: ({ json }) => listsIn(json).length > 0, open: ({ json }, pause) => openJsonLists(json, pause) },
  { is: anyOther, refusal: { code: 'jsonUnknown' } },
];

/** @type {Format<Sheet[]>[]} */
const SHEETS = [
  { is: isSepCsv, open: async (sheets) => oneShot(readSepCsv(sheets)) },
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
 * @param {ByteFile} file
 * @param {Pause} pause
 */
async function readShotIn(file, pause) {
  // A zip in a zip could go on for ever.
  if (ZIP_START.test(strFromU8(await file.slice(0, 4), true))) return undefined;
  const opened = await openFile(file, pause);
  return 'source' in opened ? opened.shot : undefined;
}

/**
 * Opens those of some files that hold one shot each.
 * @param {Problem} refusal For when there is none.
 * @returns {(files: NamedFile[], pause: Pause) => Promise<OpenedFile>}
 */
function shotsOr(refusal) {
  return async (files, pause) => {
    const source = await collectShots(files, readShotIn, pause);
    if (!source) throw new UserError(refusal);
    return { source };
  };
}

/**
 * @param {Bytes} zip
 * @param {Pause} pause
 * @returns {Promise<OpenedFile>}
 */
async function openZip({ file }, pause) {
  return openAs(ZIPS, withoutHidden(await listZip(file)), pause);
}

/**
 * @param {ByteFile} file
 * @param {import('./files/jsonPieces').Parsed} parsed
 * @param {Pause} pause
 * @returns {Promise<OpenedFile>}
 */
function openJson(file, { json, fault }, pause) {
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
 * @param {ByteFile} file A zip's source reads it again, for the files that its records name.
 * @param {Pause} pause
 * @param {OnPhotoFile} [onPhotoFile] Gets each photo of a backup.
 * @returns {Promise<OpenedFile>} Rejects with a UserError for a file that holds no log.
 */
export async function openFile(file, pause, onPhotoFile = async () => {}) {
  const head = await file.slice(0, TEXT_BYTES);
  const start = strFromU8(head.subarray(0, START_BYTES), true);
  if (looksLikeBackup(start) || ZIP_START.test(start)) checkSizeWithPhotos(file.size);
  else checkSize(file.size);
  const opened = await openAs(FILES, { file, head, start, onPhotoFile }, pause);
  // A backup whose keys were put in another order is known for one only once it is parsed, with its photos.
  const { photoFiles } = /** @type {any} */ ('json' in opened ? opened.json : {});
  if (Array.isArray(photoFiles)) for (const entry of photoFiles.splice(0)) await readEntry(() => entry, onPhotoFile);
  return opened;
}

/**
 * @param {NamedFile[]} files
 * @param {Pause} pause
 * @returns {Promise<OpenedFile>} Rejects with a UserError for a folder that holds no log.
 */
export const openFolder = (files, pause) =>
  openAs([...FOLDERS, { is: anyOther, open: shotsOr({ code: 'folderUnknown' }) }], withoutHidden(files), pause);
