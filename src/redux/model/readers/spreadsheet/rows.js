// Splits CSV text into rows, a window at a time.
import Papa from 'papaparse';

import { UserError } from '@/redux/model/problems/errors';
import { checkRecordCount } from '@/redux/model/readers/files/fileLimits';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @typedef {{ number: number, cells: string[] }} Row `number` is the row's number in a spreadsheet. */
/** @typedef {{ delimiter: string, newline: '\n' | '\r' }} Dialect */

const WINDOW_CHARACTERS = 65_536;
const LONGEST_ROW = 2_000_000;
const MOST_CELLS = 20_000_000;

/** Room for the header and what stands above it. */
const HEAD_ROWS = 50;

/**
 * Splitting at LF also reads CRLF, and files that mix the two.
 * @param {string} text
 * @returns {Dialect['newline']}
 */
export function newlineOf(text) {
  const unquoted = text.slice(0, WINDOW_CHARACTERS).replace(/"[^"]*("|$)/g, '');
  return unquoted.includes('\r') && !unquoted.includes('\n') ? '\r' : '\n';
}

/**
 * @param {string} text
 * @param {Dialect} dialect
 * @param {number} start
 * @param {number} length
 * @returns {Papa.ParseResult<string[]>} The whole rows in the window.
 */
const parseWindow = (text, dialect, start, length) =>
  new Papa.Parser({ ...dialect, fastMode: false }).parse(
    text.slice(start, start + length),
    0,
    start + length < text.length,
  );

/** @param {string[]} cells */
const hasContent = (cells) => cells.some((cell) => cell.trim() !== '');

/**
 * The first rows that are not empty, whatever faults they have.
 * @param {string} text
 * @param {Dialect} dialect
 */
export const firstRows = (text, dialect) =>
  parseWindow(text, dialect, 0, WINDOW_CHARACTERS).data.filter(hasContent).slice(0, HEAD_ROWS);

/**
 * Every row that is not empty.
 * @param {string} text
 * @param {Dialect} dialect
 * @param {Pause} pause
 */
export async function allRows(text, dialect, pause) {
  /** @type {Row[]} */
  const rows = [];
  let [start, length, number, cellCount] = [0, WINDOW_CHARACTERS, 0, 0];
  while (start < text.length) {
    const isLast = start + length >= text.length;
    const { data, errors, meta } = parseWindow(text, dialect, start, length);
    // A stray quotation mark swallows the rows after it, so reading on would lose shots.
    const fault = errors.find(({ row = 0 }) => row < data.length);
    if (fault || length > LONGEST_ROW) {
      const row = number + (fault?.row ?? 0) + 1;
      throw new UserError(fault ? { code: 'unpairedQuote', row } : { code: 'rowTooLong', row, most: LONGEST_ROW / 2 });
    }
    for (const cells of data) {
      number += 1;
      cellCount += cells.length;
      const last = cells.length - 1;
      if (cells[last].endsWith('\r')) cells[last] = cells[last].slice(0, -1);
      if (hasContent(cells)) rows.push({ number, cells });
    }
    checkRecordCount(rows.length - HEAD_ROWS);
    if (cellCount > MOST_CELLS) throw new UserError({ code: 'tooManyCells', most: MOST_CELLS });
    if (isLast) break;
    start += meta.cursor;
    length = data.length === 0 ? length * 2 : WINDOW_CHARACTERS;
    await pause(start, text.length);
  }
  return rows;
}
