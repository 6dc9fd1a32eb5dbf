// A merged cell gives its value to each of its rows, and a ditto mark stands for the value above it.
import { t } from '@lingui/core/macro';
import omit from 'lodash/omit';

import { shortened } from '@/redux/model/readers/foreign/questions';
import { isDitto, isDittoMark, pointsDown, pointsUp } from '@/redux/model/readers/spreadsheet/notation/dittos';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { onceForEach } from '@/redux/model/values/onceForEach';
import { cellOf } from './rows';

/** @import { Settled } from '@/redux/model/readers/spreadsheet/columns/columnQuestions' */
/** @import { Column } from '@/redux/model/readers/spreadsheet/columns/columns' */
/** @import { Asking, LogRow } from './rows' */

/** @param {LogRow} row Changed in place. @param {number} index @param {string} value */
function setCell(row, index, value) {
  row.written ??= row.cells;
  row.cells = Array.from({ length: Math.max(row.cells.length, index + 1) }, (_, at) => row.cells[at] ?? '');
  row.cells[index] = value;
}

/** @param {LogRow} row Changed in place. */
function spreadMerged(row) {
  for (const [index, value] of Object.entries(row.merged ?? {})) setCell(row, Number(index), value);
  row.date ||= cellOf(row, 'pulledAt');
  row.bean ||= cellOf(row, 'beanName');
}

/**
 * Where some arrows point down, one that points up may mean "more".
 * @param {Column} column
 * @param {Settled} layout
 * @returns {(cell: string) => boolean}
 */
function askDittos({ id, label, samples }, { questions }) {
  if (!samples.some(pointsDown)) return isDitto;
  const prompt = t`What does ↑ mean under “${{ label: shortened(label, 60) }}”?`;
  const options = [
    { value: 'above', label: t`The same as the row above` },
    { value: 'written', label: t`It stays as it is written` },
  ];
  const repeats = questions.ask({ id: `arrow:${id}`, prompt, kind: 'one', options }) === 'above';
  return (cell) => isDitto(cell) && (repeats || !pointsUp(cell));
}

/**
 * In notes, "same" and ↑ are the user's own words. Dates and beans can come from headings, so `fillDown` has those.
 * @param {Settled} layout
 */
function dittoTestsOf(layout) {
  const { matches, noteColumns, isExact } = layout;
  const fields = /** @type {Column[]} */ (Object.values(omit(matches, 'pulledAt', 'beanName', 'notes')));
  const texts = [matches.notes ?? [], noteColumns.filter((column) => !fields.includes(column))].flat();
  return isExact
    ? []
    : [
        ...fields.map((column) => ({ index: column.index, repeats: askDittos(column, layout) })),
        ...texts.map(({ index }) => ({ index, repeats: isDittoMark })),
      ];
}

/**
 * @param {LogRow[]} rows Changed in place.
 * @param {Asking} asking
 */
export async function repeatCells(rows, { notices, pause }) {
  const testsOf = onceForEach(dittoTestsOf);
  const shots = rows.filter(({ role }) => role === 'shot');
  /** The last value of each column. @type {string[]} */
  let above = [];
  await eachWithPauses(shots, pause, (row, at) => {
    if (row.sheet !== shots[at - 1]?.sheet || row.layout !== shots[at - 1].layout) above = [];
    if (row.merged) spreadMerged(row);
    const { cells } = row;
    for (const { index, repeats } of testsOf(row.layout)) {
      const cell = row.cells[index]?.trim();
      if (cell && above[index] && repeats(cell)) setCell(row, index, above[index]);
      else if (cell) above[index] = cell;
    }
    if (row.cells !== cells) notices.count('rows', t`A ditto mark is read as the value above it.`);
  });
}
