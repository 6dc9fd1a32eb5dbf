// What only this app's CSV has: ids, and the times of creation and update. In any other file these return null.
import { readDate, toDay } from '@/redux/model/readers/spreadsheet/notation/dates';
import { cellOf, textOf } from '@/redux/model/readers/spreadsheet/values/rows';
import { toMoment } from '@/redux/model/readers/spreadsheet/values/timeline';
import { isId } from '@/redux/model/values/ids';
import { isDay } from '@/redux/model/values/time';

/** @import { LogRow } from '@/redux/model/readers/spreadsheet/values/rows' */

const EXPORTED_INSTANT = /^.{10}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

/** @param {LogRow} row @param {string} key */
export function ownIdOf(row, key) {
  const column = row.layout.matches[key];
  const id = column ? textOf(row, column).trim() : '';
  return id && isId(id) ? id : null;
}

/** @param {LogRow} row @param {'createdAt' | 'updatedAt'} key */
export function ownInstantOf(row, key) {
  const cell = cellOf(row, key);
  if (!cell) return null;
  if (EXPORTED_INSTANT.test(cell) && isDay(cell.slice(0, 10))) return cell;
  const date = readDate(cell);
  const day = date?.order && toDay(date, date.order, 0);
  return day && date.clock ? toMoment(day, date.clock).pulledAt : null;
}
