// Leaves out the rows that sum up others, with a label or without.
import { plural, t } from '@lingui/core/macro';

import { shortened } from '@/redux/model/readers/foreign/questions';
import { readAmount, readDuration } from '@/redux/model/readers/spreadsheet/notation/amounts';
import { readDate } from '@/redux/model/readers/spreadsheet/notation/dates';
import { TOTALS_LABEL } from '@/redux/model/readers/spreadsheet/notation/rowVocabulary';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { onceForEach } from '@/redux/model/values/onceForEach';
import { foldText } from '@/redux/model/values/text';
import { cellOf } from './rows';

/** @import { Questions } from '@/redux/model/readers/foreign/questions' */
/** @import { Asking, LogRow } from './rows' */
/** @typedef {{ count: number, sum: number, least: number, most: number, places: number }} Tally Of a column's cells so far. */
/** @typedef {{ value: number, places: number } | null} Figure */

const FIGURE_KEYS = ['doseG', 'yieldG', 'timeS'];
const LARGEST_DOSE = 25;

/** @returns {Tally[]} */
const newTallies = () => FIGURE_KEYS.map(() => ({ count: 0, sum: 0, least: Infinity, most: 0, places: 0 }));

/** @param {string} cell @returns {Figure} */
function readFigure(cell) {
  const { value } = cell.includes(':') ? readDuration(cell, null) : readAmount(cell);
  return Number.isNaN(value) ? null : { value, places: /[.,](\d+)/.exec(cell)?.[1].length ?? 0 };
}

/** @param {Tally[]} tallies Changed in place. @param {Figure[]} figures */
function addTo(tallies, figures) {
  figures.forEach((figure, index) => {
    if (!figure) return;
    const tally = tallies[index];
    tally.count += 1;
    tally.sum += figure.value;
    tally.least = Math.min(tally.least, figure.value);
    tally.most = Math.max(tally.most, figure.value);
    tally.places = Math.max(tally.places, figure.places);
  });
}

/**
 * How a row's figures stand to those above. Sums, or means with more places than anyone typed, are no shot's,
 * unless the dose is still that of a double after two singles.
 * @param {Figure[]} figures
 * @param {Tally[]} tallies
 * @returns {'total' | 'maybe' | null}
 */
function compare(figures, tallies) {
  const kinds = figures.flatMap((figure, index) => {
    if (!figure) return [];
    const { count, sum, least, most, places } = tallies[index];
    /** @param {number} exact */
    const shows = (exact) => count >= 2 && Math.abs(figure.value - exact) <= 0.5001 / 10 ** Math.min(figure.places, 4);
    if (shows(sum) && figure.value > most + 1) return 'sum';
    if (!shows(sum / count)) return 'other';
    return least === most ? 'same' : figure.places > places + 1 ? 'longMean' : 'mean';
  });
  if (kinds.includes('other')) return null;
  const mayBeDouble = kinds[0] === 'sum' && Number(figures[0]?.value) <= LARGEST_DOSE;
  if ((kinds.includes('sum') && !mayBeDouble) || kinds.includes('longMean')) return 'total';
  return mayBeDouble || kinds.includes('mean') ? 'maybe' : null;
}

/** @param {string} cell */
const isTotalsLabel = (cell) => /^\D/.test(cell) && TOTALS_LABEL.test(foldText(cell.slice(0, 40)));

/** @param {LogRow} row */
const hasTotalsLabel = ({ cells, date }) =>
  (isTotalsLabel(cells.find((cell) => cell.trim() !== '')?.trim() ?? '') || isTotalsLabel(date)) && !readDate(date);

/** @param {LogRow} row */
const hasOnlyNumbers = ({ cells }) => cells.every((cell) => !/^\s*[^\d\s#-]/.test(cell));

/**
 * @param {LogRow[]} rows
 * @param {Questions} questions
 */
function areTotals(rows, questions) {
  const numbers = shortened(rows.map(({ number }) => number).join(', '), 40);
  const prompt = plural(rows.length, {
    one: `Row ${numbers} equals the averages or totals of the rows above it. Is it a shot?`,
    other: `Rows ${numbers} equal the averages or totals of the rows above them. Are they shots?`,
  });
  const options = [
    { value: 'shots', label: t`Yes, import` },
    { value: 'averages', label: t`No, leave out` },
  ];
  return questions.ask({ id: 'averages', prompt, kind: 'one', options }) === 'averages';
}

/**
 * @param {LogRow[]} rows
 * @param {Asking} asking
 */
export async function withoutTotals(rows, { questions, notices, pause }) {
  const figureIn = onceForEach(readFigure);
  const [totals, doubtful] = /** @type {LogRow[][]} */ ([[], []]);
  // A total can cover its sheet, its table or the block of rows above it.
  let [ofSheet, ofTable, ofBlock] = [newTallies(), newTallies(), newTallies()];
  await eachWithPauses(rows, pause, (row, index) => {
    if (row.sheet !== rows[index - 1]?.sheet) ofSheet = newTallies();
    if (row.role !== 'shot' || row.sheet !== rows[index - 1]?.sheet || row.layout !== rows[index - 1].layout)
      ofTable = newTallies();
    if (row.role !== 'above' && hasTotalsLabel(row)) return void totals.push(row);
    if (row.role !== 'shot' || row.layout.isExact) return;

    const figures = FIGURE_KEYS.map((key) => figureIn(cellOf(row, key)));
    const kinds = row.date ? [] : [ofSheet, ofTable, ofBlock].map((tallies) => compare(figures, tallies));
    if (kinds.includes('total')) return void totals.push(row);
    const next = rows[index + 1];
    const endsBlock = row.isApart || !next || next.isApart || next.role !== 'shot' || hasTotalsLabel(next);
    if (kinds.includes('maybe') && endsBlock && hasOnlyNumbers(row)) return void doubtful.push(row);
    if (row.isApart || totals.at(-1) === rows[index - 1]) ofBlock = newTallies();
    for (const tallies of [ofSheet, ofTable, ofBlock]) addTo(tallies, figures);
  });

  const left = new Set(doubtful.length > 0 && areTotals(doubtful, questions) ? [...totals, ...doubtful] : totals);
  left.forEach(() => notices.count('rows', t`Left out as a total or an average.`));
  return rows.filter((row) => !left.has(row));
}
