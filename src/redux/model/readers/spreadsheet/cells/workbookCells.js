// The sheets of an .xlsx workbook, with each value as unambiguous text, such as an ISO date.
import { t } from '@lingui/core/macro';
import round from 'lodash/round';

import { UserError } from '@/redux/model/problems/errors';
import { twoDigits } from '@/redux/model/values/numbers';
import { markMerged } from './mergedCells';
import { createRowAdder } from './sheet';
import { cutIntoWindows, MERGES } from './workbookWindows';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { ZipEntry } from '@/redux/model/readers/files/zip' */
/** @import { Sheet } from './sheet' */

const COMMENTS_PART = /^xl\/(threadedC|c)omments/;

/** A spreadsheet keeps a time as a date on its day 0, which is one of these. */
const DAY_ZERO = { 1900: Date.UTC(1899, 11, 30), 1904: Date.UTC(1904, 0, 1) };

/** Spreadsheets show at most this many digits, which hides a formula's float noise. */
const SHOWN_DIGITS = 15;

/**
 * A time of day or a duration, as "7:10:00" or "0:00:27.5".
 * @param {number} milliseconds
 */
function toTimeText(milliseconds) {
  const seconds = round(milliseconds / 1000, 2);
  return `${Math.floor(seconds / 3600)}:${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(round(seconds % 60, 2))}`;
}

/** @param {Date} date Its UTC clock is the one that the cell shows. */
function toDateText(date) {
  const [time, year] = [date.getTime(), date.getUTCFullYear()];
  if (Number.isNaN(time)) return '';
  if (year <= 1904) return toTimeText(time - DAY_ZERO[year === 1904 ? 1904 : 1900]);
  const [day, clock] = new Date(round(time, -3)).toISOString().slice(0, -5).split('T');
  return clock === '00:00:00' ? day : `${day} ${clock}`;
}

/** @param {string} number As the workbook has it. A short one keeps its trailing zeros. */
const toNumberText = (number) =>
  /^-?\d{1,6}(\.0*[1-9]\d{0,5})?$/.test(number) ? number : String(Number(Number(number).toPrecision(SHOWN_DIGITS)));

/** @param {unknown} value */
const toText = (value) => (value instanceof Date ? toDateText(value) : String(value ?? ''));

/**
 * @param {ZipEntry[]} entries
 * @param {Pause} pause
 * @returns {Promise<Sheet[]>}
 */
export async function readWorkbook(entries, pause) {
  const windows = await cutIntoWindows(entries, pause);
  const { default: readSheets } = await import('read-excel-file/universal');
  const hasComments = entries.some(({ name }) => COMMENTS_PART.test(name));
  const notices = hasComments ? [t`Comments on cells are not imported.`] : [];
  /** @type {Sheet[]} */
  const sheets = [];
  const add = createRowAdder();
  for (const [done, { rowsBefore, pack }] of windows.entries()) {
    const parsed = await readSheets(pack(), { trim: false, parseNumber: toNumberText }).catch(() => {
      throw new UserError({ code: 'workbookUnread' });
    });
    // A sheet that is a chart has no data.
    parsed.forEach(({ sheet: name, data = [] }, place) => {
      const { rows } = (sheets[place] ??= { name, rows: [], delimiter: null, notices });
      if (rowsBefore === MERGES) return markMerged(rows, toText(data[0]?.[0]));
      data.forEach((values, index) => add(rows, { number: rowsBefore + index + 1, cells: values.map(toText) }));
    });
    await pause(done, windows.length);
  }
  return sheets;
}
