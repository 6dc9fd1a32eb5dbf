// The third stage finds out which column is which. Tables with one header share their columns.
import { t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';

import { UserError } from '@/redux/model/problems/errors';
import { checkSheetSize } from '@/redux/model/readers/spreadsheet/cells/sheet';
import { hasAmount, isBlank, splitPair } from '@/redux/model/readers/spreadsheet/notation/amounts';
import { isDitto } from '@/redux/model/readers/spreadsheet/notation/dittos';
import { namesField, readHeader, tagTypeOf } from '@/redux/model/readers/spreadsheet/notation/headers';
import { loneCellOf, usualLengthOf } from '@/redux/model/readers/spreadsheet/tables/headerRows';
import { filterWithPauses } from '@/redux/model/values/eachWithPauses';
import { FIGURE_KEYS } from './targets';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Row } from '@/redux/model/readers/spreadsheet/cells/sheet' */
/** @import { Header } from '@/redux/model/readers/spreadsheet/notation/headers' */
/** @import { Table } from '@/redux/model/readers/spreadsheet/tables/tables' */

/**
 * @typedef {Header & { id: string, index: number, side?: number, label: string, samples: string[], isSeries?: boolean }} Column
 *   With a `side`, it is one half of cells such as "18/36". In a series, each cell holds a scale's many readings.
 */

/** @typedef {Partial<Record<string, Column>>} Matches By the key of a target, or of a column of our own CSV. */

/**
 * @typedef {object} Layout
 * @property {Table[]} tables
 * @property {number} width
 * @property {number} usualLength How many cells most rows have.
 * @property {Column[]} columns
 * @property {Matches} matches
 * @property {Set<string>} doubts The fields whose column the user must choose.
 * @property {boolean} isExact It is this app's own CSV, so no cell needs interpreting.
 */

/** Only the first cells of a column tell what it is, so that rows added later change nothing. */
const SAMPLE_SIZE = 200;
const MOST_HEADERS = 200;

/**
 * @param {string[]} cells
 * @param {Pick<Column, 'index' | 'side'> | undefined} column
 */
export function writtenIn(cells, column) {
  const cell = column ? (cells[column.index] ?? '') : '';
  return column?.side === undefined ? cell : splitPair(cell)[column.side];
}

/**
 * A cell's text without outer spaces, and '' for any way to write a blank.
 * @param {string[]} cells
 * @param {Pick<Column, 'index' | 'side'> | undefined} column
 */
export function cellIn(cells, column) {
  const cell = writtenIn(cells, column).trim();
  return cell === '' || isBlank(cell) ? '' : cell;
}

/**
 * A column's first values. Ditto marks are skipped, since they only repeat the value above.
 * @param {Row[]} rows
 * @param {Pick<Column, 'index' | 'side'>} column
 */
function samplesOf(rows, column) {
  const samples = [];
  for (let at = 0; at < rows.length && samples.length < SAMPLE_SIZE; at += 1) {
    const cell = cellIn(rows[at].cells, column);
    if (cell && !(samples.length > 0 && isDitto(cell))) samples.push(cell);
  }
  return samples;
}

/**
 * The headers of the two values that each cell holds, as under "In/Out", or in "18 → 36" under "Recipe".
 * @param {Column} column
 * @returns {Header[] | null}
 */
function headersOfPair(column) {
  const pairs = column.samples.filter((cell) => splitPair(cell).every(hasAmount));
  if (pairs.length * 2 <= column.samples.length) return null;
  const headers = splitPair(column.label).map(readHeader);
  const [first, second] = headers.map(({ ranks }) => Object.keys(ranks).find((key) => FIGURE_KEYS.includes(key)));
  if (first && second && first !== second) return headers;
  const isRecipe = (!namesField(column) || 'ratio' in column.ranks) && pairs.every((cell) => /[→➔>g]|in/.test(cell));
  return isRecipe ? [{ doseG: 0 }, { yieldG: 0 }].map((ranks) => ({ ...readHeader(''), ranks })) : null;
}

/** Many numbers close together, as in "0.0;0.3;0.6;…". @param {string} cell */
const isSeries = (cell) =>
  (cell.slice(0, 200).match(/\d[,;|\s\]}]/g)?.length ?? 0) >= Math.max(7, Math.min(cell.length, 200) / 14);

/**
 * @param {string} label
 * @param {number} index
 * @param {Row[]} rows
 * @returns {Column[]}
 */
function columnsAt(label, index, rows) {
  const name = label || t`Column ${{ number: index + 1 }}`;
  const column = { ...readHeader(label), id: `${index}`, index, label: name, samples: samplesOf(rows, { index }) };
  if (!('notes' in column.ranks) && column.samples.filter(isSeries).length * 2 > column.samples.length) {
    return [{ ...column, ranks: {}, isUnknown: false, isSeries: true }];
  }
  if (tagTypeOf(label)) return [{ ...column, ranks: {}, isUnknown: false }];
  const halves = headersOfPair(column)?.map((header, side) => ({
    ...header,
    id: `${index}.${side}`,
    index,
    side,
    label: side === 0 ? t`${name}, first value` : t`${name}, second value`,
    samples: samplesOf(rows, { index, side }),
  }));
  return halves ?? [column];
}

/**
 * @param {Table[]} tables With one header.
 * @param {(columns: Column[]) => Pick<Layout, 'matches' | 'doubts' | 'isExact'>} match
 * @param {Pause} pause
 * @returns {Promise<Layout>}
 */
async function toLayout(tables, match, pause) {
  const [{ labels, sheet }] = tables;
  const rows = tables.flatMap((table) => table.rows);
  const usualLength = usualLengthOf(rows.slice(0, SAMPLE_SIZE).map(({ cells }) => cells));
  // In a workbook, a cell beyond the header is a column without a name. In text, a stray separator made it.
  const width = sheet.delimiter
    ? labels.length || usualLength
    : rows.reduce((most, { cells }) => Math.max(most, cells.length), labels.length);
  checkSheetSize({ columns: width });
  // Titles between the rows are no values of the column that they stand in.
  const isInColumns = (/** @type {Row} */ row) => width <= 2 || (!row.isText && loneCellOf(row.cells, labels) === null);
  const sampled = await filterWithPauses(rows, pause, isInColumns);
  const columns = Array.from({ length: width }, (_, index) => columnsAt(labels[index] ?? '', index, sampled)).flat();
  return { tables, width, usualLength, columns, ...match(columns) };
}

/**
 * @param {Table[]} tables
 * @param {Parameters<typeof toLayout>[1]} match
 * @param {Pause} pause
 */
export async function findLayouts(tables, match, pause) {
  const groups = Object.values(groupBy(tables, ({ labels }) => `:${labels.join('\t').trimEnd().toLowerCase()}`));
  if (groups.length > MOST_HEADERS) throw new UserError({ code: 'tooManyHeaders', most: MOST_HEADERS });
  const layouts = [];
  for (const group of groups) {
    layouts.push(await toLayout(group, match, pause));
    await pause(layouts.length, groups.length);
  }
  return layouts;
}
