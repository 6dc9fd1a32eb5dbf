// Tells the rows that are shots from totals, headings and rows whose cells are out of place.
import { t } from '@lingui/core/macro';

import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { foldText } from '@/redux/model/values/text';
import { isBlank } from './amounts';
import { readDate } from './dateCells';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Notices } from '@/redux/model/readers/foreign/notices' */
/** @import { Questions } from '@/redux/model/readers/foreign/questions' */
/** @import { Matches } from './columns' */
/** @import { Row } from './rows' */
/** @import { Column, Table } from './table' */
/** @typedef {Row & { date: string, bean: string }} ShotRow With the date and the bean that apply to it. */

/** "Ø", the sign for an average, folds to "o". */
const TOTALS =
  /^(grand )?(totals?|totale?s?|sum|summe|summary|gesamt|averages?|avg|mean|median|min|max|count|durchschnitt|mittelwert|schnitt|moyenne|promedio|media|gemiddelde?|o)\b[\s:.]*(\(.*\))?$/;
const DITTO = /^("|''|〃|“|”|„|\^|same|ditto|dito|idem)$/i;

const BLANK_WORDS = {
  date: () => ({
    prompt: t`What does an empty date cell mean?`,
    above: t`The same date as the row above`,
    unknown: t`The date is unknown`,
    taken: t`The date is taken from the row above.`,
  }),
  bean: () => ({
    prompt: t`What does an empty bean cell mean?`,
    above: t`The same bean as the row above`,
    unknown: t`The bean is unknown`,
    taken: t`The bean is taken from the row above.`,
  }),
};

/** @param {string} cell */
const isTotalsLabel = (cell) => !/^\d/.test(cell) && TOTALS.test(foldText(cell.slice(0, 40)));

/** @param {Row} row @param {Column | undefined} column */
export function cellOf({ cells }, column) {
  const cell = column ? (cells[column.index] ?? '').trim() : '';
  return cell === '' || isBlank(cell) ? '' : cell;
}

/**
 * A row's cells under their headers, or null when an unquoted separator has shifted them.
 * @param {Row} row
 * @param {Table} table
 * @param {Matches} matches
 */
function alignCells({ cells }, { columns, usualLength, delimiter }, matches) {
  const last = columns.length - 1;
  if (cells.length <= columns.length) return cells;
  const hasDecimalComma = delimiter === ',' && /(^|,)\d+,\d(,|$)/.test(cells.join());
  if (cells.slice(last + 1).every((cell) => cell.trim() === '')) {
    return cells.length > usualLength && hasDecimalComma && /^\d+$/.test(cells[last]) ? null : cells;
  }
  const isSplitNote = matches.notes?.index === last && !/^[\s\d.:-]*$/.test(cells[last]);
  return isSplitNote ? [...cells.slice(0, last), cells.slice(last).join(delimiter)] : null;
}

/**
 * Some people write a date or a bean only where it changes. Then it is never the same twice running.
 * @param {ShotRow[]} rows Changed in place.
 * @param {'date' | 'bean'} key
 * @param {Questions} questions
 * @param {Notices} notices
 * @param {Set<Row>} headings
 */
function fillDown(rows, key, questions, notices, headings) {
  const words = BLANK_WORDS[key]();
  const written = rows.map((row) => row[key]).filter(Boolean);
  const blanks = rows.length - written.length;
  const isHabit =
    blanks >= 2 && blanks * 5 >= rows.length && written.every((cell, index) => cell !== written[index - 1]);
  const fillsBlanks =
    rows.some((row) => row[key] === '' && !headings.has(row)) &&
    questions.ask(
      {
        id: `blank-${key}`,
        prompt: words.prompt,
        kind: 'one',
        options: [
          { value: 'above', label: words.above },
          { value: 'unknown', label: words.unknown, detail: t`The row goes to quarantine.` },
        ],
      },
      isHabit ? 'above' : 'unknown',
    ) === 'above';
  let above = '';
  for (const row of rows) {
    if (above && (row[key] === '' ? fillsBlanks : row[key].length < 6 && DITTO.test(row[key]))) {
      row[key] = above;
      if (!headings.has(row)) notices.count('rows', words.taken);
    }
    above = row[key] || above;
  }
}

/**
 * @param {Table} table
 * @param {Matches} matches
 * @param {{ questions: Questions, notices: Notices, pause: Pause }} reading
 */
export async function findShotRows(table, matches, { questions, notices, pause }) {
  const { pulledAt, clock, beanName, ratio, isPersonalBest, ...details } = matches;
  const detailColumns = Object.values(details);
  /** @type {ShotRow[]} */
  const rows = [];
  /** @type {Row[]} */
  const shifted = [];
  /** @type {Set<Row>} */
  const headings = new Set();

  await eachWithPauses(table.rows, pause, (written) => {
    const cells = alignCells(written, table, matches);
    if (!cells) return void shifted.push(written);
    const row = { number: written.number, cells, date: cellOf(written, pulledAt), bean: cellOf(written, beanName) };
    if (table.isOurs && beanName) row.bean = (cells[beanName.index] ?? '').trim();
    const first = cells.find((cell) => cell.trim() !== '')?.trim() ?? '';
    if ((isTotalsLabel(first) || isTotalsLabel(row.date)) && !readDate(row.date)) {
      return notices.count('rows', t`Left out as a total or an average.`);
    }
    if (!(row.date && row.bean) && detailColumns.every((column) => cellOf(row, column) === '')) {
      notices.count('rows', t`Left out, because it holds no values of a shot.`);
      if (!row.bean && !readDate(row.date)) return;
      headings.add(row);
    } else if (cells.length < table.columns.length && cells.length < table.usualLength) {
      notices.count('rows', t`It has fewer cells than the header. The last fields are blank.`);
    }
    rows.push(row);
  });
  if (pulledAt && !table.isOurs) fillDown(rows, 'date', questions, notices, headings);
  if (beanName && !table.isOurs) fillDown(rows, 'bean', questions, notices, headings);
  return { rows: rows.filter((row) => !headings.has(row)), shifted };
}
