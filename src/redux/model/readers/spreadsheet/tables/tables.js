// The second stage cuts a sheet into tables, each under a header of its own.
import map from 'lodash/map';
import sumBy from 'lodash/sumBy';

import { UserError } from '@/redux/model/problems/errors';
import { checkRecordCount } from '@/redux/model/readers/files/fileLimits';
import { HEAD_ROWS } from '@/redux/model/readers/spreadsheet/cells/sheet';
import { isValue } from '@/redux/model/readers/spreadsheet/notation/amounts';
import { eachWithPauses, mapWithPauses } from '@/redux/model/values/eachWithPauses';
import { asCard, countCardLines, isLabelledLine } from './cards';
import { countValues, filledCells, findFirstHeader, isLaterHeader, joinHeaderRows } from './headerRows';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Row, Sheet } from '@/redux/model/readers/spreadsheet/cells/sheet' */

/**
 * @typedef {object} Table
 * @property {Sheet} sheet
 * @property {number} start The number of its header's row, or else of its first.
 * @property {Row[]} above Titles and remarks between the table before and its header.
 * @property {string[]} labels None in a table without a header.
 * @property {Row[]} rows
 */

/**
 * Whether an empty row, or a line of dashes, stands before a row.
 * @param {Row[]} rows
 * @param {number} index
 */
export const followsGap = (rows, index) => index > 0 && rows[index].number > rows[index - 1].number + 1;

/** @type {(sheet: Sheet, header: Row, above: Row[]) => Table} */
function tableUnder(sheet, { number, cells }, above) {
  return { sheet, start: number, above, labels: cells.map((cell) => cell.trim()), rows: [] };
}

/**
 * Removes from the end of a table the titles and cards that introduce the next one. They have hardly any values, and
 * begin after an empty row, with a card or with a single cell.
 * @param {Row[]} rows Changed in place.
 */
function takeLeadIn(rows) {
  const usualValues = Math.min(2, countValues(rows[0].cells));
  let start = rows.length;
  for (let at = rows.length - 1; at > 0 && (rows[at].isText || countValues(rows[at].cells) < usualValues); at -= 1) {
    if (rows[at].isText || followsGap(rows, at) || filledCells(rows[at].cells).length === 1) start = at;
  }
  return rows.splice(start);
}

/**
 * Starts a table under a later header. If the table before only described a bean, it becomes text above the new one.
 * @param {Table[]} tables Changed in place.
 * @param {Row} header
 */
function startTable(tables, header) {
  const last = tables[tables.length - 1];
  const leadIn = last.rows.length > 0 ? takeLeadIn(last.rows) : [];
  const card = asCard(last);
  if (!card && last.rows.some(({ cells }) => cells.some((cell) => /^\s*\d/.test(cell)))) {
    return void tables.push(tableUnder(last.sheet, header, leadIn));
  }
  const lines =
    card ?? [{ number: last.start, cells: last.labels }, ...last.rows].filter(({ cells }) => cells.length > 0);
  tables[tables.length - 1] = tableUnder(last.sheet, header, [...last.above, ...lines, ...leadIn]);
}

/**
 * @param {Sheet} sheet
 * @param {Pause} pause
 * @returns {Promise<Table[]>} None in a sheet that holds no table.
 */
async function tablesOfSheet(sheet, pause) {
  const rows = await mapWithPauses(sheet.rows, pause, (row) => (isLabelledLine(row) ? { ...row, isText: true } : row));
  const head = rows.filter(({ isText }) => !isText).slice(0, HEAD_ROWS);
  const first = findFirstHeader(map(head, 'cells'));
  if (first.rating === 0) return [];

  const headerIndex = rows.indexOf(head[first.index]);
  const header = rows[headerIndex] ?? { number: rows[0].number, cells: [] };
  const tables = [tableUnder(sheet, header, rows.slice(0, Math.max(headerIndex, 0)))];
  /** @type {string[]} */
  let valuesAbove = [];
  let cardEnd = 0;
  await eachWithPauses(rows, pause, (row, index) => {
    if (index <= headerIndex) return;
    const table = tables[tables.length - 1];
    if (row.isText) return void table.rows.push(row);
    const { labels } = table;
    const isApart = followsGap(rows, index) || rows[index - 1]?.cells !== valuesAbove;
    const hasValues = row.cells.some(isValue);
    const isHeader = isLaterHeader(row.cells, { labels, valuesAbove, isApart });
    const joined = row.number === table.start + 1 && joinHeaderRows(labels, row.cells);
    if (index >= cardEnd && !hasValues && !joined) cardEnd = index + countCardLines(rows, index, isHeader);
    if (joined) table.labels = joined;
    else if (index < cardEnd) table.rows.push({ ...row, isText: true });
    else if (isHeader) startTable(tables, row);
    else {
      table.rows.push(row);
      if (hasValues) valuesAbove = row.cells;
    }
  });
  return tables;
}

/**
 * @param {Sheet[]} sheets
 * @param {Pause} pause
 * @returns {Promise<Table[]>} Those with rows, in the file's order.
 */
export async function findTables(sheets, pause) {
  const found = [];
  for (const sheet of sheets) found.push(await tablesOfSheet(sheet, pause));
  const tables = found.flat();
  const rowCount = sumBy(tables, ({ rows }) => rows.length);
  checkRecordCount(rowCount);
  if (rowCount === 0) throw new UserError({ code: tables.length > 0 ? 'noRows' : 'noTable' });
  return tables.filter(({ rows }) => rows.length > 0);
}
