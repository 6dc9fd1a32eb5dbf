// People fill in the dose, or a formula, far down a sheet. Such a row is no shot until it has a result.
import { plural, t } from '@lingui/core/macro';
import pick from 'lodash/pick';

import { shortened } from '@/redux/model/readers/foreign/questions';
import { cellIn } from '@/redux/model/readers/spreadsheet/columns/columns';
import { isValue } from '@/redux/model/readers/spreadsheet/notation/amounts';
import { RATINGS } from '@/redux/model/records/fields';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { onceForEach } from '@/redux/model/values/onceForEach';
import { cellOf } from './rows';

/** @import { Questions } from '@/redux/model/readers/foreign/questions' */
/** @import { Settled } from '@/redux/model/readers/spreadsheet/columns/columnQuestions' */
/** @import { Asking, LogRow } from './rows' */

/** What is known only once a shot is pulled. */
const RESULTS = ['yieldG', 'timeS', 'notes', 'firstDripS', 'tdsPercent', ...RATINGS.map(({ key }) => key)];

/** What a formula gives for a row that is not filled in. */
const NOTHING = /^(0[0.,:]*%?)?$/;

/** @param {Settled} layout */
const resultColumnsOf = ({ matches, isExact }) =>
  isExact || !(matches.yieldG || matches.timeS) ? [] : Object.values(pick(matches, RESULTS));

/**
 * Whether a row has both a date and a bean of its own, as far as its table has columns for them.
 * @param {LogRow} row
 */
function isBegun({ date, bean, layout: { matches } }) {
  if (!matches.pulledAt) return bean !== '';
  return date !== '' && (bean !== '' || !matches.beanName);
}

/**
 * A row's cells, but for its date and for numbers in other columns, which may only count the rows.
 * @param {LogRow} row
 */
function settingsOf({ cells, layout: { columns, matches, noteColumns } }) {
  return columns.map((column) => {
    const cell = column === matches.pulledAt ? '' : cellIn(cells, column);
    return noteColumns.includes(column) && isValue(cell) ? '' : cell;
  });
}

/**
 * Whether a row without results is the same as another such row beside it, or adds nothing to the shot above.
 * @param {LogRow[]} rows
 * @param {number} index
 * @param {Set<LogRow>} idle
 */
function saysNothing(rows, index, idle) {
  const row = rows[index];
  const own = settingsOf(row);
  const beside = [rows[index - 1], rows[index + 1]].filter((other) => other?.layout === row.layout);
  if (beside.some((other) => idle.has(other) && settingsOf(other).join('\t') === own.join('\t'))) return true;
  const above = beside[0] === rows[index - 1] ? settingsOf(beside[0]) : [];
  const { columns, matches } = row.layout;
  return !row.date && own.every((cell, at) => !cell || cell === above[at] || columns[at] === matches.doseG);
}

/**
 * A row with a date may be a shot of which little was written down, so that one is asked about.
 * @param {LogRow[]} rows
 * @param {Questions} questions
 */
function areUnused(rows, questions) {
  const numbers = shortened(
    rows
      .slice(0, 40)
      .map(({ number }) => number)
      .join(', '),
    40,
  );
  const prompt = plural(rows.length, {
    one: `Row ${numbers} has no results, like a row that is filled in ahead. Is it a shot?`,
    other: `Rows ${numbers} have no results, like rows that are filled in ahead. Are they shots?`,
  });
  const options = [
    { value: 'shots', label: t`Yes, import` },
    { value: 'unused', label: t`No, leave out` },
  ];
  const own = rows.some(({ date }) => date) ? null : 'unused';
  return questions.ask({ id: 'template', prompt, kind: 'one', options }, own) !== 'shots';
}

/**
 * @param {LogRow[]} rows
 * @param {Asking} asking
 */
export async function withoutTemplateRows(rows, { questions, notices, pause }) {
  const columnsOf = onceForEach(resultColumnsOf);
  /** @type {Set<LogRow>} */
  const idle = new Set();
  // In a table whose results nobody fills in, a row without them is a shot like the others.
  const withResults = new Set();
  await eachWithPauses(rows, pause, (row) => {
    if (row.role !== 'shot' || (withResults.has(row.layout) && isBegun(row))) return;
    if (columnsOf(row.layout).some((column) => !NOTHING.test(cellIn(row.cells, column)))) withResults.add(row.layout);
    else if (withResults.has(row.layout) && !cellOf(row, 'clock')) idle.add(row);
  });
  if (idle.size === 0) return rows;

  /** @type {Set<LogRow>} */
  const unused = new Set();
  await eachWithPauses(rows, pause, (row, index) => idle.has(row) && saysNothing(rows, index, idle) && unused.add(row));
  if (unused.size === 0 || !areUnused([...unused], questions)) return rows;
  unused.forEach(() => notices.count('rows', t`Left out, because it holds no values of a shot.`));
  return rows.filter((row) => !unused.has(row));
}
