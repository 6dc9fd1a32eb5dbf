// The first stage gives every kind of file one shape: sheets of rows of text.
import { UserError } from '@/redux/model/problems/errors';
import { checkRecordCount } from '@/redux/model/readers/files/fileLimits';

/**
 * @typedef {object} Row
 * @property {number} number As a spreadsheet counts it.
 * @property {string[]} cells
 * @property {boolean} [isText] A title or a line such as "Roaster: Quay", which does not follow a table's columns.
 * @property {number} [level] Of a Markdown heading: 1 for "#", 2 for "##" and so on.
 * @property {Record<number, string>} [merged] By column, the values of merged cells that begin in a row above.
 */

/**
 * @typedef {object} Sheet
 * @property {string} name '' in a text file.
 * @property {Row[]} rows Those that are not empty.
 * @property {string | null} delimiter What divides the cells of a text file.
 * @property {string[]} notices For the preview, about what the file holds beside its cells.
 */

export const MOST_COLUMNS = 500;
const MOST_CELLS = 20_000_000;

/** The header is looked for in this many first rows. */
export const HEAD_ROWS = 50;

/** Excel's line that names the separator, and the ``` around text that was copied from a chat. */
const MARKER = /^(sep=.?|```\w*)\s*$/;

/**
 * Dashes only draw a line, and errors such as #DIV/0! come from formulas in an unused row.
 * @param {string[]} cells
 */
export const hasContent = (cells) =>
  cells.some((cell) => /[^\s:=_|+-]/.test(cell) && !/^#(N\/A|[A-Z/0]+[!?])$/.test(cell)) && !MARKER.test(cells[0]);

/** @param {{ rows?: number, cells?: number, columns?: number }} size What is known of it. */
export function checkSheetSize({ rows = 0, cells = 0, columns = 0 }) {
  checkRecordCount(rows - HEAD_ROWS);
  if (columns > MOST_COLUMNS) throw new UserError({ code: 'tooManyColumns', most: MOST_COLUMNS });
  if (cells > MOST_CELLS) throw new UserError({ code: 'tooManyCells', most: MOST_CELLS });
}

/** @returns {(rows: Row[], row: Row) => void} Adds a row of a file to its sheet's, unless it is empty or past a limit. */
export function createRowAdder() {
  let [rowCount, cellCount] = [0, 0];
  return (rows, row) => {
    if (!hasContent(row.cells)) return;
    checkSheetSize({ rows: (rowCount += 1), cells: (cellCount += row.cells.length) });
    rows.push(row);
  };
}
