// Splits CSV text into rows, a window at a time.
import Papa from 'papaparse';

import { UserError } from '@/redux/model/problems/errors';
import { checkSheetSize, hasContent, HEAD_ROWS } from './sheet';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Row, Sheet } from './sheet' */
/** @typedef {{ delimiter: string, newline: '\n' | '\r' }} Dialect */

const DELIMITERS = [',', ';', '\t', '|'];
const WINDOW_CHARACTERS = 65_536;
const LONGEST_ROW = 2_000_000;

/**
 * Splitting at LF also reads CRLF, and files that mix the two.
 * @param {string} text
 * @returns {Dialect['newline']}
 */
function newlineOf(text) {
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

/**
 * @param {string} text
 * @param {(firstRows: string[][]) => number} rate How much rows look like a table.
 */
function findDialect(text, rate) {
  const newline = newlineOf(text);
  const rated = DELIMITERS.map((delimiter) => {
    const { data } = parseWindow(text, { delimiter, newline }, 0, WINDOW_CHARACTERS);
    return { delimiter, rating: rate(data.filter(hasContent).slice(0, HEAD_ROWS)) };
  });
  const best = rated.reduce((a, b) => (b.rating > a.rating ? b : a));
  if (best.rating === 0) throw new UserError({ code: 'noTable' });
  return { delimiter: best.delimiter, newline };
}

/**
 * @param {string} text
 * @param {Parameters<typeof findDialect>[1]} rate
 * @param {Pause} pause
 * @returns {Promise<Sheet>}
 */
export async function readCsv(text, rate, pause) {
  const dialect = findDialect(text, rate);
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
    checkSheetSize(rows.length, cellCount);
    if (isLast) break;
    start += meta.cursor;
    length = data.length === 0 ? length * 2 : WINDOW_CHARACTERS;
    await pause(start, text.length);
  }
  return { name: '', rows, delimiter: dialect.delimiter, notices: [] };
}
