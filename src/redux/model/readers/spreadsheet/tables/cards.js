// A card is some lines with a label and a value each, such as "Bean, Huila" and "Roaster, Quay".
import { HEAD_ROWS } from '@/redux/model/readers/spreadsheet/cells/sheet';
import { isValue } from '@/redux/model/readers/spreadsheet/notation/amounts';
import { isLabel, readHeader } from '@/redux/model/readers/spreadsheet/notation/headers';
import { countNames, countValues, filledCells, SURE_NAMES } from './headerRows';

/** @import { Row } from '@/redux/model/readers/spreadsheet/cells/sheet' */
/** @import { Table } from './tables' */

/** As in "Bean:, Huila, Roaster:, Quay". @param {Row} row */
export const isLabelledLine = ({ cells }) =>
  cells.some((cell) => cell.endsWith(':')) &&
  filledCells(cells).every((cell, at) => cell.endsWith(':') === (at % 2 === 0));

/**
 * How many rows from this one on are a card. A table of two columns looks much the same, but its first row names two
 * fields, and the rows under it do not start with labels.
 * @param {Row[]} rows
 * @param {number} index That of a row without values.
 * @param {boolean} looksLikeHeader
 */
export function countCardLines(rows, index, looksLikeHeader) {
  const first = filledCells(rows[index].cells);
  const isLabelled = isLabel(first[0]);
  if (first.length > 2 && isLabelled && !looksLikeHeader) {
    return Number(countNames(rows[index + 1]?.cells ?? []) >= SURE_NAMES);
  }
  if (first.length !== 2 || !(looksLikeHeader || isLabelled)) return 0;
  const ahead = rows.slice(index, index + HEAD_ROWS).map(({ cells }) => filledCells(cells));
  const end = ahead.findIndex((cells) => cells.length > 2 || isValue(cells[0]));
  // At the end of a sheet, a card shows by its labels alone.
  if (end < 0) return ahead.filter(([label]) => isLabel(label)).length > 1 ? ahead.length : 0;
  const count = ahead[end].length > 2 ? end : 0;
  const [, ...below] = ahead.slice(0, count);
  const isTable =
    first.every((cell) => !readHeader(cell).isUnknown) &&
    (count === 1 ? countValues(ahead[1]) > 0 : below.every(([label]) => !isLabel(label)));
  return isTable ? 0 : count;
}

/**
 * A table of one row under headers such as "Roaster, Origin, Process" is a card on its side.
 * @param {Table} table
 * @returns {Row[] | null}
 */
export function asCard({ labels, rows, start }) {
  const keys = rows.length !== 1 ? '' : labels.flatMap((label) => Object.keys(readHeader(label).ranks)).join();
  if (!/roaster|origin|process/.test(keys) || /yieldG|timeS|grind|pulledAt/.test(keys)) return null;
  return labels.flatMap((label, index) => (label ? { number: start, cells: [label, rows[0].cells[index] ?? ''] } : []));
}

/** Whether the names of the fields run down the first column, and not along a header. @param {Table} table */
export function isSideways({ above, labels, rows }) {
  const side = [...above, { cells: labels }, ...rows.slice(0, HEAD_ROWS)].map(({ cells }) => cells[0] ?? '');
  return countNames(labels) - countValues(labels) < 2 && countNames([...new Set(side)]) >= SURE_NAMES;
}
