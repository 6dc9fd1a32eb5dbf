// Some rows of a table are no shots: totals, remarks such as "cleaned the grinder", and rows that were filled in ahead.
// One question lists them all, and the user ticks those that are shots after all.
import { t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';

import { shortened } from '@/redux/model/readers/foreign/questions';
import { isDitto } from '@/redux/model/readers/spreadsheet/notation/dittos';
import { filledCells } from '@/redux/model/readers/spreadsheet/tables/headerRows';
import { MEASURES, RATINGS } from '@/redux/model/records/fields';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { formatCount, joinFacts } from '@/redux/model/values/text';
import { cellOf } from './rows';
import { createTotalTest } from './totals';

/** @import { LogRow, Step } from './rows' */
/** @typedef {{ row: LogRow, role: LogRow['role'], isSure: boolean }} Doubt */

const VALUE_KEYS = ['grindSetting', ...MEASURES.filter(({ derive }) => !derive).map(({ key }) => key)];
/** What is known only once a shot is pulled. */
const RESULT_KEYS = ['yieldG', 'timeS', 'notes', 'clock', 'firstDripS', 'tdsPercent', ...RATINGS.map(({ key }) => key)];
const WORDS = /^(?!ca\b|circa|about|approx)\D*([a-z\u00c0-\u1fff]{3}|[\u3040-\ud7ff]{2})/i;
const MOST_OPTIONS = 30;

/** A formula gives 0 in a row that is not filled in. */
const NOTHING = /^(0[0.,:]*%?)?$/;

/** @param {LogRow} row */
const valuesIn = (row) => VALUE_KEYS.map((key) => cellOf(row, key)).filter((cell) => !NOTHING.test(cell));

/** A single cell of words, such as "descaled" under Dose, is no value. @param {LogRow} row */
const hasValues = (row) =>
  VALUE_KEYS.some((key) => /^[1-9]/.test(cellOf(row, key))) ||
  valuesIn(row).some((cell, index) => index > 0 || isDitto(cell) || !WORDS.test(cell));

/** A shot that was given up has no result either, but it has its own date and bean. @param {LogRow} row */
function isFilledInAhead(row) {
  const { pulledAt, beanName, yieldG, timeS } = row.layout.matches;
  const isNamed = pulledAt ? row.date && (row.bean || !beanName) : row.bean;
  return !isNamed && (yieldG || timeS)?.samples.length && RESULT_KEYS.every((key) => NOTHING.test(cellOf(row, key)));
}

/** @param {Doubt[]} group @param {number} index */
function toOption([{ row }, ...more], index) {
  const [number, count] = [row.number, more.length].map(formatCount);
  const detail = joinFacts(row.sheet.name, t`Row ${number}`, more.length > 0 && t`${count} more`);
  return { value: `${index}`, label: shortened(filledCells(row.cells).join(' · '), 80), detail };
}

/** @type {Step} */
export async function markDoubtfulRows(rows, { questions, pause }) {
  const [isTotal, withValues, found] = [createTotalTest(), new Set(), /** @type {Doubt[]} */ ([])];
  await eachWithPauses(rows, pause, (row, index) => {
    const total = isTotal(row, rows[index - 1], rows[index + 1]);
    if (total) found.push({ row, role: 'total', isSure: total === 'sure' });
    else if (row.role !== 'shot') return;
    else if (!hasValues(row)) found.push({ row, role: 'remark', isSure: true });
    else if (withValues.has(row.layout) && isFilledInAhead(row)) {
      found.push({ row, role: 'unused', isSure: !row.date && valuesIn(row).length === 1 });
    } else withValues.add(row.layout);
  });
  // In a table that has only dates, beans and notes, those make a shot.
  const doubts = found.filter(({ row, role }) => role === 'total' || withValues.has(row.layout));
  if (doubts.length === 0) return;

  // Rows with the same words share an option. The last option also has all rows for which there is no more room.
  const wordsIn = (/** @type {LogRow} */ row) => row.cells.join('').replace(/[\d\s.,:/-]/g, '');
  const groups = Object.values(groupBy(doubts, ({ row, role, isSure }) => `${role} ${isSure} ${wordsIn(row)}`));
  if (groups.length > MOST_OPTIONS) groups.push(groups.splice(MOST_OPTIONS).flat());
  const own = doubts.every(({ isSure }) => isSure) ? [] : null;
  const prompt = t`Which of these rows are shots?`;
  const shots = questions.ask({ id: 'rows', prompt, kind: 'many', options: groups.map(toOption) }, own);
  for (const { row, role } of groups.filter((_, index) => !shots?.includes(`${index}`)).flat()) row.role = role;
}
