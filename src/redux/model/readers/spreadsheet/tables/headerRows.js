// Tells a header from the rows around it.
import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';

import { MOST_COLUMNS } from '@/redux/model/readers/spreadsheet/cells/sheet';
import { isValue } from '@/redux/model/readers/spreadsheet/notation/amounts';
import { isDitto } from '@/redux/model/readers/spreadsheet/notation/dittos';
import { isLabel, UNITS } from '@/redux/model/readers/spreadsheet/notation/headers';
import { foldText } from '@/redux/model/values/text';

/** A row that names this many fields is a header, whatever stands around it. */
export const SURE_NAMES = 3;

/** How many of the cells name a field. @param {string[]} cells */
export const countNames = (cells) => cells.slice(0, MOST_COLUMNS).filter(isLabel).length;

/** @param {string[]} cells */
export const countValues = (cells) => cells.filter(isValue).length;

/** @param {string[]} cells */
export const filledCells = (cells) => cells.map((cell) => cell.trim()).filter(Boolean);

/** @param {string[][]} rows */
export const usualLengthOf = (rows) => Number(maxBy(Object.entries(countBy(rows, 'length')), 1)?.[0] ?? 0);

/**
 * The first header names two fields. In a language that we do not know, it is the last full row of words before the values.
 * @param {string[][]} rows The first of a sheet.
 * @returns {{ index: number, rating: number }} -1 without a header. The rating is 0 where there is no table at all.
 */
export function findFirstHeader(rows) {
  const length = usualLengthOf(rows);
  // Splitting at decimal commas also gives rows of equal length, but few cells that are plain values.
  const values = length < 2 ? 0 : countValues(rows.filter((cells) => cells.length === length).flat());
  const scores = rows.map((cells) => countNames(cells) - countValues(cells));
  const index = scores.findIndex((score) => score >= 2);
  if (index >= 0) return { index, rating: Math.max(...scores) * 1e6 + values };

  const first = rows.findIndex((cells) => cells.length >= length && countValues(cells) >= Math.min(2, length - 1));
  const hasHeader = first > 0 && filledCells(rows[first - 1]).length >= Math.max(2, length / 2);
  return hasHeader ? { index: first - 1, rating: values * 10 } : { index: -1, rating: first < 0 ? 0 : values };
}

/**
 * Whether a row further down is a header: it repeats the last one, or has words where the table has its values.
 * @param {string[]} cells
 * @param {{ labels: string[], valuesAbove: string[], isApart: boolean }} context `valuesAbove` is the last row that had values.
 */
export function isLaterHeader(cells, { labels, valuesAbove, isApart }) {
  if (labels.length > 0 && labels.every((label, index) => label === (cells[index] ?? '').trim())) return true;
  if (cells.findIndex(isValue) !== cells.findLastIndex(isValue)) return false;
  const values = countValues(cells);
  const names = countNames(cells) - values;
  const words = cells.filter(
    (cell, index) => /^\s*[^\d\s~≈<>?-]/.test(cell) && isValue(valuesAbove[index] ?? '') && !isDitto(cell.trim()),
  );
  return names >= SURE_NAMES || (values === 0 && new Set(words).size >= 2 && (isApart || names >= 2));
}

/** @param {string} cell */
const isUnit = (cell) => UNITS.has(foldText(cell).replace(/[\s()[\]°]/g, ''));

/**
 * The labels of a header over two rows. The second has units, or the names under a group such as "Weight: In, Out".
 * @param {string[]} upper
 * @param {string[]} lower
 * @returns {string[] | null} null when the lower row is no part of the header.
 */
export function joinHeaderRows(upper, lower) {
  if (countValues(lower) > 0) return null;
  const hasMoreNames = countNames(lower) > countNames(upper);
  // "Bean, Huila, Roaster, Onyx" over a complete header is a card, and no part of that header.
  const edge = upper.findIndex(Boolean);
  if (hasMoreNames && upper[edge + 1] && countNames([upper[edge], lower[edge] ?? '']) === 2) return null;
  const fillsGaps = countNames(lower) >= 2 && lower.some((cell, index) => cell.trim() !== '' && !upper[index]);
  if (!hasMoreNames && !fillsGaps && lower.filter(isUnit).length < 2) return null;
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    const [above, below] = [upper[index] ?? '', (lower[index] ?? '').trim()];
    const standsAlone = !isUnit(below) && (hasMoreNames || isLabel(below));
    return below && standsAlone ? below : `${above} ${below}`.trim();
  });
}

/**
 * The only cell of a row, when it stands at the table's left edge, as a title does.
 * @param {string[]} cells
 * @param {string[]} labels
 */
export function loneCellOf(cells, labels) {
  const edge = Math.max(0, labels.findIndex(Boolean));
  return cells.some((cell, index) => index > edge && cell.trim() !== '') ? null : filledCells(cells)[0];
}
