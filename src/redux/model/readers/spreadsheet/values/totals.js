// Recognises the rows that sum up others, with a label or without.
import { FIGURE_KEYS } from '@/redux/model/readers/spreadsheet/columns/targets';
import { readFigure } from '@/redux/model/readers/spreadsheet/notation/amounts';
import { readDate } from '@/redux/model/readers/spreadsheet/notation/dates';
import { TOTALS_LABEL } from '@/redux/model/readers/spreadsheet/notation/rowVocabulary';
import { onceForEach } from '@/redux/model/values/onceForEach';
import { foldText } from '@/redux/model/values/text';
import { cellOf } from './rows';

/** @import { LogRow } from './rows' */
/** @typedef {{ count: number, sum: number, last: number }[]} Tally Of the doses, yields and times so far. */

/** A sum of doses up to this may be a double shot after two singles. */
const LARGEST_DOSE = 25;

/** @returns {Tally} */
const newTally = () => FIGURE_KEYS.map(() => ({ count: 0, sum: 0, last: NaN }));

/** @param {string} cell */
const toFigure = (cell) => ({
  value: readFigure(cell.includes(':') ? 'timeS' : '', cell),
  places: /[.,](\d{1,4})/.exec(cell)?.[1].length ?? 0,
});

/**
 * Whether figures are the sums or the means of those above, as far as their rounding shows.
 * @param {ReturnType<typeof toFigure>[]} figures
 * @param {Tally} tally
 */
function compare(figures, tally) {
  const kinds = figures.map(({ value, places }, index) => {
    const { count, sum, last } = tally[index];
    const shows = (/** @type {number} */ exact) => count >= 2 && Math.abs(value - exact) <= 0.5001 / 10 ** places;
    if (Number.isNaN(value) || (value === last && shows(sum / count))) return 'either';
    return shows(sum / count) ? 'mean' : shows(sum) && value > last + 1 ? 'sum' : 'neither';
  });
  return /** @type {const} */ (['neither', 'sum', 'mean']).find((kind) => kinds.includes(kind));
}

/** @param {LogRow} row */
const hasLabel = ({ cells, date, role }) =>
  [cells.find((cell) => cell.trim() !== '') ?? '', date].some(
    (cell) => /^\D/.test(cell) && role !== 'above' && TOTALS_LABEL.test(foldText(cell.trim().slice(0, 40))),
  ) && !readDate(date);

/** @returns {(row: LogRow, previous?: LogRow, next?: LogRow) => 'sure' | 'unsure' | null} Call it for each row in turn. */
export function createTotalTest() {
  const figureIn = onceForEach(toFigure);
  // A total can cover its sheet, its table, or the block of rows since the last gap or total.
  let [ofSheet, ofTable, ofBlock, followsTotal] = [newTally(), newTally(), newTally(), false];
  return (row, previous, next) => {
    if (row.sheet !== previous?.sheet) ofSheet = newTally();
    if (row.role !== 'shot' || row.sheet !== previous?.sheet || row.layout !== previous.layout) ofTable = newTally();
    const figures = row.role === 'shot' ? FIGURE_KEYS.map((key) => figureIn(cellOf(row, key))) : [];
    const kinds = row.date ? [] : [ofSheet, ofTable, ofBlock].map((tally) => compare(figures, tally));
    const isSum = kinds.includes('sum');
    // Many shots are average ones. A row of means has no words, and ends its block or has more decimals than people type.
    const isMean =
      kinds.includes('mean') &&
      !row.cells.some((cell) => /^\s*[^\d\s#-]/.test(cell)) &&
      (row.isApart ||
        next?.role !== 'shot' ||
        next.isApart ||
        hasLabel(next) ||
        figures.some(({ places }) => places > 2));
    const isSure = hasLabel(row) || (isSum && !(figures[0].value <= LARGEST_DOSE));
    if (isSure || isSum || isMean) {
      followsTotal = true;
      return isSure ? 'sure' : 'unsure';
    }

    if (row.isApart || followsTotal) [ofBlock, followsTotal] = [newTally(), false];
    figures.forEach(({ value }, index) => {
      for (const tally of Number.isNaN(value) ? [] : [ofSheet, ofTable, ofBlock]) {
        tally[index].count += 1;
        tally[index].sum += value;
        tally[index].last = value;
      }
    });
    return null;
  };
}
