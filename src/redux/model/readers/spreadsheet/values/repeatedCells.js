// A merged cell gives its value to each of its rows, and a ditto mark stands for the value above it.
import { t } from '@lingui/core/macro';
import compact from 'lodash/compact';
import omit from 'lodash/omit';
import uniq from 'lodash/uniq';

import { DITTO_MARK, DOWN_ARROW, isDitto } from '@/redux/model/readers/spreadsheet/notation/dittos';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { onceForEach } from '@/redux/model/values/onceForEach';
import { cellOf } from './rows';

/** @import { Settled } from '@/redux/model/readers/spreadsheet/columns/columnQuestions' */
/** @import { LogRow, Step } from './rows' */

/** @param {LogRow} row Changed in place. @param {number} index @param {string} value */
function setCell(row, index, value) {
  row.written ??= row.cells;
  row.cells = Array.from({ length: Math.max(row.cells.length, index + 1) }, (_, at) => row.cells[at] ?? '');
  row.cells[index] = value;
}

/**
 * In notes, "same" and ↑ are the user's own words. In a column that also has ↓, an ↑ means "more". Dates and beans can
 * come from headings, so `fillDown` repeats those.
 * @param {Settled} layout
 */
function dittoTestsOf({ matches, noteColumns }) {
  const fields = Object.values(omit(matches, 'pulledAt', 'beanName', 'notes'));
  return compact(uniq([...fields, matches.notes, ...noteColumns])).map((column) => {
    const takesWords = fields.includes(column) && !column.samples.some((cell) => DOWN_ARROW.test(cell));
    return { index: column.index, takesWords };
  });
}

/** @type {Step} */
export async function repeatCells(rows, { notices, pause }) {
  const testsOf = onceForEach(dittoTestsOf);
  const shots = rows.filter(({ role }) => role === 'shot');
  /** The last value of each column. @type {string[]} */
  let above = [];
  await eachWithPauses(shots, pause, (row, at) => {
    if (row.sheet !== shots[at - 1]?.sheet || row.layout !== shots[at - 1].layout) above = [];
    if (row.merged) {
      for (const [index, value] of Object.entries(row.merged)) setCell(row, Number(index), value);
      [row.date, row.bean] = [cellOf(row, 'pulledAt'), cellOf(row, 'beanName')];
    }
    const { cells } = row;
    for (const { index, takesWords } of testsOf(row.layout)) {
      const cell = row.cells[index]?.trim();
      if (cell && above[index] && (takesWords ? isDitto(cell) : DITTO_MARK.test(cell)))
        setCell(row, index, above[index]);
      else if (cell) above[index] = cell;
    }
    if (row.cells !== cells) notices.count('rows', t`A ditto mark is read as the value above it.`);
  });
}
