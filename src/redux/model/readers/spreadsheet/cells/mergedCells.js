// A workbook stores the value of cells that are merged down a column only in the first of them.
import sortedIndexBy from 'lodash/sortedIndexBy';

/** @import { Row } from './sheet' */

const RANGE = /<(?:\w+:)?mergeCell\s[^>]*?\bref=["']([A-Z]{1,2}\d+:[A-Z]+\d+)/g;

/** @param {string} xml What follows a sheet's rows. @returns {string} As "C2:C4 F2:F3". */
export const mergedRangesIn = (xml) => Array.from(xml.matchAll(RANGE), ([, range]) => range).join(' ');

/** @param {string} letters */
const columnAt = (letters) => [...letters].reduce((count, letter) => count * 26 + letter.charCodeAt(0) - 64, 0) - 1;

/**
 * @param {Row[]} rows Changed in place.
 * @param {string} ranges
 */
export function markMerged(rows, ranges) {
  for (const [, letters, first, last] of ranges.matchAll(/([A-Z]+)(\d+):[A-Z]+(\d+)/g)) {
    const [column, top] = [columnAt(letters), sortedIndexBy(rows, { number: Number(first), cells: [] }, 'number')];
    const value = rows[top]?.number === Number(first) && rows[top].cells[column];
    for (let at = top + 1; value && rows[at]?.number <= Number(last); at += 1) {
      // Ranges overlap only in a damaged file.
      if (rows[at].merged?.[column]) break;
      (rows[at].merged ??= {})[column] = value;
    }
  }
}
