// Finds the table in CSV text: its separator, its header and its columns.
import { t } from '@lingui/core/macro';
import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

import { CSV_HEADERS } from '@/redux/model/formats/csvFormat';
import { TEXT_TITLE } from '@/redux/model/formats/textFormat';
import { UserError } from '@/redux/model/problems/errors';
import { checkRecordCount } from '@/redux/model/readers/files/fileLimits';
import { foldText } from '@/redux/model/values/text';
import { isBlank, LONGEST_VALUE } from './amounts';
import { readHeader, UNITS } from './headers';
import { allRows, firstRows, newlineOf } from './rows';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Row } from './rows' */
/** @typedef {import('./headers').Header & { index: number, label: string, samples: string[] }} Column */

/**
 * @typedef {object} Table
 * @property {Column[]} columns
 * @property {Row[]} rows Those under the header.
 * @property {number} rowsAbove
 * @property {number} usualLength How many cells most rows have.
 * @property {string} delimiter
 * @property {boolean} isOurs This app exported it.
 */

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_COLUMNS = 500;
const SAMPLE_SIZE = 200;
const TEXT_EXPORT = new RegExp(`^${TEXT_TITLE}\\r?\\n  \\S`);

/** @param {string[]} cells */
const countKnownHeaders = (cells) =>
  cells.slice(0, MOST_COLUMNS).filter((cell) => cell && Object.keys(readHeader(cell).ranks).length > 0).length;

/** @param {string} cell */
const isValue = (cell) => cell.length <= LONGEST_VALUE && /^\s*[-+]?\d[\d\s.,:/T+Z-]*[a-z]{0,2}\s*$/i.test(cell);

/** @param {string[][]} rows */
const usualLengthOf = (rows) => Number(maxBy(Object.entries(countBy(rows, 'length')), 1)?.[0] ?? 0);

/**
 * The header is the row with the most known names. Without one, it is the last full row of words before the values.
 * @param {string[][]} rows
 */
function findHeader(rows) {
  const scores = rows.map((cells) => countKnownHeaders(cells) - cells.filter(isValue).length);
  const score = Math.max(0, ...scores);
  const length = usualLengthOf(rows);
  const even = length < 2 ? [] : rows.filter((cells) => cells.length === length);
  // Decimal commas make a file look evenly divided by commas, but give it no whole values.
  const values = even.flat().filter(isValue).length;
  if (score >= 2) return { index: scores.indexOf(score), score, values };
  const firstValues = rows.findIndex(
    (cells) => cells.length >= length && cells.filter(isValue).length >= Math.min(2, length - 1),
  );
  const hasHeader =
    firstValues > 0 && rows[firstValues - 1].filter((cell) => cell.trim()).length >= Math.max(2, length / 2);
  return {
    index: hasHeader ? firstValues - 1 : -1,
    score: 0,
    values: firstValues < 0 ? 0 : values * (hasHeader ? 10 : 1),
  };
}

/** @param {string} text */
function findLayout(text) {
  const newline = newlineOf(text);
  const layouts = DELIMITERS.map((delimiter) => {
    const rows = firstRows(text, { delimiter, newline });
    return { dialect: { delimiter, newline }, rows, ...findHeader(rows) };
  });
  const layout = layouts.reduce((a, b) => (b.score > a.score || (b.score === a.score && b.values > a.values) ? b : a));

  if (TEXT_EXPORT.test(text)) {
    throw new UserError({ code: 'isTextExport' });
  }
  if (layout.score === 0 && layout.values === 0) throw new UserError({ code: 'noTable' });
  if (layout.score === 0 && countKnownHeaders(layout.rows.map((cells) => cells[0])) >= 3) {
    throw new UserError({ code: 'tableSideways' });
  }
  return layout;
}

/**
 * Filled cells from all over a column.
 * @param {Row[]} rows
 * @param {number} index
 */
function samplesOf(rows, index) {
  /** @type {string[]} */
  const samples = [];
  const step = Math.ceil(rows.length / SAMPLE_SIZE);
  for (let at = 0; at < rows.length; at += 1) {
    const cell = rows[at].cells[index];
    if (!cell || isBlank(cell.trim())) continue;
    samples.push(cell.trim());
    at += step - 1;
  }
  return samples;
}

/** @param {string} cell */
const unitIn = (cell) => UNITS.get(foldText(cell).replace(/[\s()[\]°]/g, ''));

/**
 * @param {string} text
 * @param {Pause} pause
 * @returns {Promise<Table>}
 */
export async function readTable(text, pause) {
  const { dialect, index: headerIndex } = findLayout(text);
  const all = await allRows(text, dialect, pause);
  const labels = (all[headerIndex]?.cells ?? []).map((cell) => cell.trim());
  const under = all[headerIndex + 1]?.cells ?? [];
  const hasUnitsRow = under.filter(unitIn).length >= 2 && !under.some((cell) => /^\s*[\d.,]+\s*$/.test(cell));
  /** @param {Row} row A header that is repeated further down. */
  const isHeader = ({ cells }) =>
    labels.length > 0 && labels.every((label, index) => label === (cells[index] ?? '').trim());
  const rows = all.slice(headerIndex + (hasUnitsRow ? 2 : 1)).filter((row) => !isHeader(row));
  checkRecordCount(rows.length);
  if (rows.length === 0) throw new UserError({ code: 'noRows' });

  const usualLength = usualLengthOf(rows.slice(0, SAMPLE_SIZE).map(({ cells }) => cells));
  const width = labels.length || usualLength;
  if (width > MOST_COLUMNS) throw new UserError({ code: 'tooManyColumns', most: MOST_COLUMNS });
  const columns = range(width).map((index) => {
    const label = labels[index] ?? '';
    const header = readHeader(hasUnitsRow ? `${label} ${under[index] ?? ''}` : label);
    return { ...header, index, label: label || t`Column ${{ number: index + 1 }}`, samples: samplesOf(rows, index) };
  });
  const isOurs = [CSV_HEADERS.id, CSV_HEADERS.beanId].every((name) =>
    labels.some((label) => label.toLowerCase() === name),
  );
  return { columns, rows, rowsAbove: Math.max(0, headerIndex), usualLength, delimiter: dialect.delimiter, isOurs };
}
