// This app's own CSV, whose columns go by their exact headers.
import keyBy from 'lodash/keyBy';

import { CSV_HEADERS } from '@/redux/model/formats/csvFormat';

/** @import { Table } from '@/redux/model/readers/spreadsheet/tables/tables' */
/** @import { Column } from './columns' */

const KEYS = new Map(Object.entries(CSV_HEADERS).map(([key, header]) => [header, key]));

/** @param {Table} table */
export const isOwnExport = ({ labels }) =>
  [CSV_HEADERS.id, CSV_HEADERS.beanId].every((header) => labels.some((label) => label.toLowerCase() === header));

/** Of a header that occurs twice, the first column counts. @param {Column[]} columns */
export function matchOwnColumns(columns) {
  const known = columns.filter(({ label }) => KEYS.has(label.toLowerCase())).reverse();
  return { matches: keyBy(known, ({ label }) => `${KEYS.get(label.toLowerCase())}`), doubts: new Set(), isExact: true };
}
