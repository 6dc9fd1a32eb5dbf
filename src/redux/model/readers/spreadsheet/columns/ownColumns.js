// This app's own CSV, whose columns go by their exact headers.
import { CSV_HEADERS } from '@/redux/model/formats/csvFormat';

/** @import { Table } from '@/redux/model/readers/spreadsheet/tables/tables' */
/** @import { Column, Matches } from './columns' */

const KEYS = new Map(Object.entries(CSV_HEADERS).map(([key, header]) => [header, key]));

/** @param {Table} table */
export const isOwnExport = ({ labels }) =>
  [CSV_HEADERS.id, CSV_HEADERS.beanId].every((header) => labels.some((label) => label.toLowerCase() === header));

/** @param {Column[]} columns */
export function matchOwnColumns(columns) {
  /** @type {Matches} */
  const matches = {};
  for (const column of columns) {
    const key = KEYS.get(column.label.toLowerCase());
    if (key) matches[key] ??= column;
  }
  return { matches, doubts: new Set(), isExact: true };
}
