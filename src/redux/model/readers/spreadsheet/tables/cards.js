// A card is some lines of a label and a value, such as "Bean, Huila", that lead up to a header or to shots.
import { HEAD_ROWS } from '@/redux/model/readers/spreadsheet/cells/sheet';
import { isValue } from '@/redux/model/readers/spreadsheet/notation/amounts';
import { readHeader } from '@/redux/model/readers/spreadsheet/notation/headers';
import { countValues, filledCells, SURE_NAMES } from './headerRows';

/** @import { Row } from '@/redux/model/readers/spreadsheet/cells/sheet' */
/** @import { CountNames } from './headerRows' */

/**
 * How many rows from this one on are a card. The header of a table of two columns has values right under it, or no
 * wider row after it.
 * @param {Row[]} rows
 * @param {number} index That of a row without values.
 * @param {boolean} looksLikeHeader
 * @param {CountNames} countNames
 */
export function countCardLines(rows, index, looksLikeHeader, countNames) {
  const first = filledCells(rows[index].cells);
  const isLabelled = countNames(first.slice(0, 1)) > 0;
  if (first.length > 2 && isLabelled && !looksLikeHeader) {
    return Number(countNames(rows[index + 1]?.cells ?? []) >= SURE_NAMES);
  }
  if (first.length !== 2 || !(looksLikeHeader || isLabelled)) return 0;
  const ahead = rows.slice(index, index + HEAD_ROWS).map(({ cells }) => filledCells(cells));
  const count = ahead.findIndex((cells) => cells.length > 2 || isValue(cells[0]));
  if (count < 0 || ahead[count].length <= 2) return 0;
  const [, ...below] = ahead.slice(0, count);
  const isTable =
    first.every((cell) => !readHeader(cell).isUnknown) &&
    (count === 1 ? countValues(ahead[1]) > 0 : below.every(([label]) => countNames([label]) === 0));
  return isTable ? 0 : count;
}
