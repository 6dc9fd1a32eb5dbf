// What only this app's CSV has: ids, creation and update times, and text that is exact.
import { CSV_HEADERS, unescapeFormula } from '@/redux/model/formats/csvFormat';
import { REFERENCE_KEYS } from '@/redux/model/records/records';
import { isId } from '@/redux/model/values/ids';
import { isDay } from '@/redux/model/values/time';
import { readDate, toDay } from './dateCells';
import { cellOf } from './shotRows';
import { toMoment } from './timeline';

/** @import { Row } from './rows' */
/** @import { Column, Table } from './table' */

const ID_KEYS = /** @type {const} */ (['id', ...Object.values(REFERENCE_KEYS)]);
const EXPORTED_INSTANT = /^.{10}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const TIME_KEYS = /** @type {const} */ (['createdAt', 'updatedAt']);

/** @param {Row} row @param {Column | undefined} column */
const exactText = ({ cells }, column) => (column ? unescapeFormula(cells[column.index] ?? '') : '');

/** @param {Row} row @param {Column | undefined} column */
function tidyText(row, column) {
  const text = cellOf(row, column);
  return text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
}

/**
 * In any other file, each of these finds nothing.
 * @param {Table} table
 */
export function findOwnColumns({ columns, rows, isOurs }) {
  const found = Object.fromEntries(
    [...ID_KEYS, ...TIME_KEYS].map((key) => [
      key,
      isOurs ? columns.find(({ label }) => label.toLowerCase() === CSV_HEADERS[key]) : undefined,
    ]),
  );

  /** @param {Row} row @param {(typeof ID_KEYS)[number]} key */
  function idOf(row, key) {
    const id = exactText(row, found[key]).trim();
    return isId(id) ? id : null;
  }

  return {
    columns: Object.values(found),
    textOf: isOurs ? exactText : tidyText,
    idOf,
    /** @returns {Set<string>} */
    itemIds: () =>
      new Set(
        Object.values(REFERENCE_KEYS).flatMap((key) => [
          ...new Set(found[key] ? rows.map((row) => exactText(row, found[key]).trim()) : []),
        ]),
      ),
    /** @param {Row} row @param {(typeof TIME_KEYS)[number]} key */
    instantOf(row, key) {
      const cell = cellOf(row, found[key]);
      if (EXPORTED_INSTANT.test(cell) && isDay(cell.slice(0, 10))) return cell;
      const date = cell ? readDate(cell) : null;
      const day = date?.order && toDay(date, date.order, 0);
      return day && date.clock ? toMoment(day, date.clock).pulledAt : null;
    },
  };
}
