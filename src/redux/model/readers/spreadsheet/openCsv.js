import { plural, t } from '@lingui/core/macro';

import { UserError } from '@/redux/model/problems/errors';
import { createLibraryMatcher } from '@/redux/model/readers/foreign/libraryMatcher';
import { createNotices } from '@/redux/model/readers/foreign/notices';
import { createQuestions } from '@/redux/model/readers/foreign/questions';
import { askColumns, askNoteColumns, quotedLabel } from './columnQuestions';
import { guessColumns } from './columns';
import { createCellFitter } from './fitCells';
import { findOwnColumns } from './ownColumns';
import { findShotRows } from './shotRows';
import { readTable } from './table';
import { dateRows } from './timeline';
import { toShots } from './toShots';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Answers, ReadContext, Reading, Source } from '@/redux/model/readers/reading' */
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
  reasons: [{ code: 'rowShifted', row: number, cells: cells.length, columns: columns.length, delimiter }],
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
    matched: matcher.matched,
    isOurCsv: table.isOurs,
    rejected,
    notices: notices.list(),
    questions: questions.list,
  });

  const matches = askColumns(table, guess, questions);
  // Whether to ask for a date or a bean depends on these two.
  if (questions.list.some(({ id, open }) => open && /^column:(pulledAt|beanName)$/.test(id))) return result([], []);

  if (table.rowsAbove > 0)
    notices.add(
      plural(
        { count: table.rowsAbove },
        { one: '# row above the header: not imported.', other: '# rows above the header: not imported.' },
      ),
    );
  if (matches.ratio?.samples.length && matches.yieldG?.samples.length && !table.isOurs) {
    notices.add(
      t`${{ column: quotedLabel(matches.ratio) }} is not imported: the app works each ratio out from dose and yield.`,
    );
  }
  const used = new Set([...Object.values(matches), ...own.columns]);
  const spare = table.columns.filter((column) => !used.has(column) && column.samples.length > 0);
  const noteColumns = askNoteColumns(spare, questions, notices);

  const { rows, shifted } = await findShotRows(table, matches, reading);
  const prompt = t`This file names no bean. Which bean are these shots of?`;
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
    throw new UserError({ code: 'noShotColumns' });
  }
  return { read: (answers, context) => readCsv(table, guess, answers, context) };
}
