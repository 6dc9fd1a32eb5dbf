import { UserError } from '../../errors';
import { countOf, formatCount } from '../../text';
import { createLibraryMatcher } from '../libraryMatcher';
import { createNotices } from '../notices';
import { createQuestions } from '../questions';
import { WHAT_TO_BRING } from '../refusals';
import { askColumns, askNoteColumns, quotedLabel } from './columnQuestions';
import { guessColumns } from './columns';
import { createCellFitter } from './fitCells';
import { findOwnColumns } from './ownColumns';
import { findShotRows } from './shotRows';
import { readTable } from './table';
import { dateRows } from './timeline';
import { toShots } from './toShots';

/** @import { Pause } from '../fileLimits' */
/** @import { Answers, ReadContext, Reading, Source } from '../reading' */
/** @import { Guess } from './columns' */
/** @import { Row } from './rows' */
/** @import { Table } from './table' */

/**
 * @param {Row} row
 * @param {Table} table
 * @returns {Reading['rejected'][number]}
 */
const toShiftedRow = ({ number, cells }, { columns, delimiter }) => ({
  entity: 'shots',
  raw: { header: columns.map(({ label }) => label), cells },
  reason: `Row ${formatCount(number)} has ${formatCount(cells.length)} cells, and the header has ${columns.length}. A cell with ${delimiter === '\t' ? 'a tab' : `“${delimiter}”`} in it needs quotation marks around it.`,
});

/**
 * @param {Table} table
 * @param {Guess} guess
 * @param {Answers} answers
 * @param {ReadContext} context
 * @returns {Promise<Reading>}
 */
async function readCsv(table, guess, answers, { library, pause }) {
  const notices = createNotices();
  const questions = createQuestions(answers);
  const own = findOwnColumns(table);
  const matcher = createLibraryMatcher(library, own.itemIds(), notices);
  const reading = { questions, notices, matcher, pause };
  /** @param {unknown[]} shots @param {Reading['rejected']} rejected @returns {Reading} */
  const result = (shots, rejected) => ({
    source: 'csv',
    records: { ...matcher.added, shots },
    rejected,
    notices: notices.list(),
    questions: questions.list,
  });

  const matches = askColumns(table, guess, questions);
  // Whether to ask for a date or a bean depends on these two.
  if (questions.list.some(({ id, open }) => open && /^column:(pulledAt|beanName)$/.test(id))) return result([], []);

  if (table.rowsAbove > 0) notices.add(`${countOf(table.rowsAbove, 'row')} above the header: not imported.`);
  if (matches.ratio?.samples.length && matches.yieldG?.samples.length && !table.isOurs) {
    notices.add(`${quotedLabel(matches.ratio)} is not imported: the app works each ratio out from dose and yield.`);
  }
  const used = new Set([...Object.values(matches), ...own.columns]);
  const spare = table.columns.filter((column) => !used.has(column) && column.samples.length > 0);
  const noteColumns = askNoteColumns(spare, questions, notices);

  const { rows, shifted } = await findShotRows(table, matches, reading);
  const prompt = 'This file names no bean. Which bean are these shots of?';
  const onlyBean = matches.beanName ? null : (questions.ask({ id: 'bean', prompt, kind: 'text' })?.trim() ?? null);
  const fitCells = createCellFitter(rows, matches, table.isOurs, own.textOf, questions);
  const dated = await dateRows(rows, matches, reading);
  if (!dated || !(matches.beanName || onlyBean)) return result([], []);

  const { shots, rejected } = await toShots(dated, { matches, onlyBean, noteColumns, own, fitCells }, reading);
  return result(shots, [...rejected, ...shifted.map((row) => toShiftedRow(row, table))]);
}

/** One of these makes a table a log of shots. */
const SHOT_KEYS = /** @type {const} */ (['doseG', 'yieldG', 'timeS', 'grindSetting', 'overall']);

/**
 * @param {string} text
 * @param {Pause} pause
 * @returns {Promise<Source>}
 */
export async function openCsv(text, pause) {
  const table = await readTable(text, pause);
  const guess = guessColumns(table);
  const { pulledAt, beanName } = guess.matches;
  if (!(pulledAt && beanName) && !SHOT_KEYS.some((key) => guess.matches[key] || guess.doubts.has(key))) {
    throw new UserError(`This table has no column of doses, yields or times. ${WHAT_TO_BRING}`);
  }
  return { read: (answers, context) => readCsv(table, guess, answers, context) };
}
