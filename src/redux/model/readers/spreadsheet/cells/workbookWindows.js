// read-excel-file unpacks large files in a Worker, which phones lack, and parses a whole sheet without a pause.
// So we hand it a series of small, unpacked workbooks ("windows"), each with the next rows of every sheet.
import { strToU8, zipSync } from 'fflate';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { UserError } from '@/redux/model/problems/errors';
import { checkSize } from '@/redux/model/readers/files/fileLimits';
import { createDecoder, createSplitter, decodeText } from '@/redux/model/readers/files/fileText';
import { unzipEntry } from '@/redux/model/readers/files/zip';
import { LIMITS } from '@/redux/model/values/limits';
import { createPadder } from './fixedPlaces';
import { mergedRangesIn } from './mergedCells';
import { checkSheetSize } from './sheet';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { ZipEntry } from '@/redux/model/readers/files/zip' */

const SHEET_PART = /^xl\/worksheets\/[^/]+\.xml$/;
const BOOK_PART = 'xl/workbook.xml';
/** The sheets' names, and the texts and formats that their cells refer to. */
const SHARED_PART = /^xl\/(workbook\.xml|_rels\/workbook\.xml\.rels|styles\.xml|sharedStrings\.xml)$/i;

const ROW_END = /<\/(?:\w+:)?row>|<(?:\w+:)?row\s[^>]*\/>/;
/** A typed value, or a formula's result other than blank, 0 or an error. Formulas are often filled far down a sheet. */
const VALUE = /<(?:\w+:)?(?:c\s[^>]*>\s*<(?:\w+:)?v[\s>]|is[\s>]|v>(?![\s0-]*<|#))/;
const FIRST_CELL = /<(?:\w+:)?c\s[^>]*?\br=["'][A-Z]+(\d+)/;
const EACH_CELL = /(<(?:\w+:)?c\s[^>]*?\br=["'][A-Z]+)\d+/g;
const FAR_RIGHT_VALUE = /\br=["'][A-Z]{3}\d[^<>/]*><(?:\w+:)?(?:v|is|f)[\s>]/;

/** The library ignores merged ranges. A last window passes them through it as cell A1, to learn which sheet they are of. */
export const MERGES = Infinity;

const LEAST_ROWS_IN_WINDOW = 500;
const USUAL_ROW_BYTES = 400;

/** @param {ZipEntry[]} entries */
export const isWorkbook = (entries) => entries.some(({ name }) => name === BOOK_PART);

/**
 * A sheet's rows that hold a value, by their window and renumbered within it. Empty rows count towards no limit.
 * @param {(visit: (piece: Uint8Array) => void) => Promise<void>} unzip
 * @param {number} windowRows
 * @param {(row: string) => string} pad
 * @param {{ rows: number, bytes: number }} kept Of all sheets so far. Changed in place.
 */
async function cutSheet(unzip, windowRows, pad, kept) {
  /** @type {Map<number, string>} */
  const windows = new Map();
  const rows = createSplitter(ROW_END, (row) => {
    if (!VALUE.test(row)) return;
    checkSheetSize({ rows: (kept.rows += 1) });
    checkSize((kept.bytes += row.length), 'unzippedTooLarge');
    const first = FIRST_CELL.exec(row);
    if (!first) throw new UserError({ code: 'workbookUnread' });
    // The library pads every row to the widest.
    if (FAR_RIGHT_VALUE.test(row)) checkSheetSize({ columns: Infinity });
    const place = Number(first[1]) - 1;
    const rowsBefore = place - (place % windowRows);
    const cells = pad(row.slice(first.index)).replace(EACH_CELL, `$01${place - rowsBefore + 1}`);
    windows.set(rowsBefore, `${windows.get(rowsBefore) ?? ''}<row>${cells}</row>`);
  });
  const decoder = createDecoder();
  await unzip((piece) => rows.push(decodeText(piece, true, decoder)));
  const ranges = mergedRangesIn(rows.lastPart());
  // eslint-disable-next-line lingui/no-unlocalized-strings -- XML.
  if (ranges) windows.set(MERGES, `<row><c r="A1" t="str"><v>${ranges}</v></c></row>`);
  return windows;
}

/**
 * @param {ZipEntry[]} entries
 * @param {Pause} pause
 * @returns {Promise<{ rowsBefore: number, pack: () => Uint8Array }[]>} In the order of their rows.
 */
export async function cutIntoWindows(entries, pause) {
  const [sharedParts, sheetParts] = [SHARED_PART, SHEET_PART].map((part) =>
    entries.filter(({ name }) => part.test(name)),
  );
  const kept = { rows: 0, bytes: sumBy(sharedParts, 'size') };
  checkSize(kept.bytes, 'unzippedTooLarge');
  checkSize(sumBy(sheetParts, 'size'), 'unzippedTooLarge', LIMITS.sheetBytes);
  // Every window parses the shared parts again. Windows of about their size at most double the work.
  const windowRows = Math.max(LEAST_ROWS_IN_WINDOW, Math.ceil(kept.bytes / USUAL_ROW_BYTES));

  /** @type {Record<string, Uint8Array>} */
  const shared = {};
  for (const part of sharedParts) shared[part.name] = await unzipEntry(part, pause);
  // The library knows only "1" for dates that count from 1904, and LibreOffice writes "true".
  shared[BOOK_PART] = strToU8(decodeText(shared[BOOK_PART]).replace('date1904="true"', 'date1904="1"'));
  /** @type {Record<string, Map<number, string>>} */
  const sheets = {};
  const pad = createPadder(decodeText(shared['xl/styles.xml'] ?? new Uint8Array()));
  for (const part of sheetParts) {
    sheets[part.name] = await cutSheet((visit) => part.eachPiece(pause, visit), windowRows, pad, kept);
  }

  const starts = uniq(Object.values(sheets).flatMap((windows) => [...windows.keys()]));
  return sortBy(starts).map((rowsBefore) => ({
    rowsBefore,
    pack() {
      const parts = mapValues(sheets, (windows) =>
        strToU8(`<worksheet><sheetData>${windows.get(rowsBefore) ?? ''}</sheetData></worksheet>`),
      );
      return zipSync({ ...shared, ...parts }, { level: 0 });
    },
  }));
}
