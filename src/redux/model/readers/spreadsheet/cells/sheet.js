// The first stage gives every kind of file one shape: sheets of rows of text.
import { UserError } from '@/redux/model/problems/errors';
import { checkRecordCount } from '@/redux/model/readers/files/fileLimits';

/**
 * @typedef {object} Row
 * @property {number} number As a spreadsheet counts it.
 * @property {string[]} cells
 * @property {Record<number, string>} [merged] By column, the values of merged cells that begin in a row above.
 */

/**
 * @typedef {object} Sheet
 * @property {string} name '' in a text file.
 * @property {Row[]} rows Those that are not empty.
 * @property {string | null} delimiter What divides the cells of a text file.
 * @property {string[]} notices What the file holds beside its cells.
 */

export const MOST_COLUMNS = 500;
const MOST_CELLS = 20_000_000;

/** Room for the header and what stands above it. */
export const HEAD_ROWS = 50;

/** Excel's hint of the separator, and the fence around text that was copied from a chat. */
const MARKER = /^(sep=.?|```\w*)\s*$/;

/**
 * A row of dashes is only a line.
 * @param {string[]} cells
 */
export const hasContent = (cells) => cells.some((cell) => /[^\s:=_|+-]/.test(cell)) && !MARKER.test(cells[0]);

/**
 * @param {number} rows
 * @param {number} cells
 */
export function checkSheetSize(rows, cells) {
  checkRecordCount(rows - HEAD_ROWS);
  if (cells > MOST_CELLS) throw new UserError({ code: 'tooManyCells', most: MOST_CELLS });
}
