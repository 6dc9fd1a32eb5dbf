// The fourth stage works out what each row says. Its first step sorts the rows into shots, text and broken rows.
import { t } from '@lingui/core/macro';

import { unescapeFormula } from '@/redux/model/formats/csvFormat';
import { cellIn, writtenIn } from '@/redux/model/readers/spreadsheet/columns/columns';
import { TARGET_KEYS } from '@/redux/model/readers/spreadsheet/columns/targets';
import { hasAmount } from '@/redux/model/readers/spreadsheet/notation/amounts';
import { withoutMarkup } from '@/redux/model/readers/spreadsheet/notation/names';
import { filledCells, loneCellOf } from '@/redux/model/readers/spreadsheet/tables/headerRows';
import { followsGap } from '@/redux/model/readers/spreadsheet/tables/tables';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Notices } from '@/redux/model/readers/foreign/notices' */
/** @import { Questions } from '@/redux/model/readers/foreign/questions' */
/** @import { Reading } from '@/redux/model/readers/reading' */
/** @import { Row, Sheet } from '@/redux/model/readers/spreadsheet/cells/sheet' */
/** @import { Settled } from '@/redux/model/readers/spreadsheet/columns/columnQuestions' */
/** @import { Column } from '@/redux/model/readers/spreadsheet/columns/columns' */
/** @import { Table } from '@/redux/model/readers/spreadsheet/tables/tables' */

/** @typedef {Row & Meaning} LogRow */

/**
 * @typedef {object} Meaning What is known of a row beside its cells.
 * @property {string[]} [written] The file's own, where a later step has changed `cells`. A row's id comes from these.
 * @property {Sheet} sheet
 * @property {Settled} layout
 * @property {boolean} isApart An empty row, a header or the sheet's top is before it.
 * @property {'shot' | 'above' | 'heading' | 'remark' | 'unused' | 'total' | 'otherBrew'} role Text is "above" a table or a
 *   "heading" between its rows. A "remark" follows the columns but has only words. An "unused" row has no result yet.
 * @property {string} date As written. Later steps fill in what a row takes from above.
 * @property {string} bean
 * @property {string} [beanInId] What release 1.1.0 took for the name: a remark, or all of a heading such as "Kenya, 2 Nov".
 * @property {string} [remark] Words such as "NEW BAG" that stand where its bean would.
 * @property {Record<string, string>} [details] Of the bean, from lines such as "Roaster: Quay".
 * @property {Record<string, string>} [equipment] From lines such as "Grinder: Niche".
 * @property {boolean} [isDateInText] Its date stood among other words, as in "Session 2026-11-02" or "Date: 2 Nov".
 * @property {boolean} [endsDate] A heading without a date that ends the section of one with a date.
 */

/** @typedef {{ questions: Questions, notices: Notices, pause: Pause }} Asking What every step needs to talk to the user. */
/** @typedef {(rows: LogRow[], asking: Asking) => Promise<void>} Step It changes the rows in place. */

/** Whether a row can give its date, its bean or its words to the rows below it. @param {LogRow} row */
export const isText = ({ role }) => role === 'above' || role === 'heading' || role === 'remark';

/** Titles and details that were used are not counted. @param {LogRow[]} rows @param {Asking} asking */
export function countLeftOut(rows, { notices }) {
  for (const { role, date, bean, details, equipment, cells } of rows) {
    const isUsed =
      (date || bean || details || equipment) &&
      (role === 'above' || (role === 'heading' && filledCells(cells).length === 1));
    if (role === 'otherBrew') notices.count('brews', t`Left out because the preparation is not espresso.`);
    else if (role === 'total') notices.count('rows', t`Left out as a total, an average or a target.`);
    else if (role !== 'shot' && !isUsed) notices.count('rows', t`Left out because it has no shot data.`);
  }
}

/** A row that has only these, such as a ratio that a formula fills in, is no shot. */
const WEAK_KEYS = ['pulledAt', 'clock', 'beanName', 'method', 'ratio', 'extraction', 'isPersonalBest'];
const SHOT_KEYS = TARGET_KEYS.filter((key) => !WEAK_KEYS.includes(key));

/** @param {LogRow} row @param {string} key */
export const cellOf = ({ cells, layout }, key) => cellIn(cells, layout.matches[key]);

/**
 * A cell as a record stores it.
 * @param {LogRow} row
 * @param {Column | undefined} column
 */
export function textOf({ cells, layout }, column) {
  if (layout.isExact) return unescapeFormula(writtenIn(cells, column));
  const text = cellIn(cells, column);
  return text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
}

/**
 * A name, or a detail of the bean, without the link around it.
 * @param {LogRow} row
 * @param {string} key
 */
export function nameOf(row, key) {
  const stated = row.details?.[key] ?? row.equipment?.[key] ?? '';
  const text = key === 'beanName' ? row.bean : textOf(row, row.layout.matches[key]) || stated;
  return row.layout.isExact ? text : withoutMarkup(text);
}

/**
 * A row's cells under their headers, or null when an unquoted separator has shifted them.
 * @param {string[]} cells
 * @param {Settled} layout
 * @param {string} delimiter
 */
function alignCells(cells, { width, usualLength, matches }, delimiter) {
  const last = width - 1;
  if (cells.length <= width) return cells;
  const hasDecimalComma = delimiter === ',' && /(^|,)\d+,\d(,|$)/.test(cells.join());
  if (cells.slice(width).every((cell) => cell.trim() === '')) {
    return cells.length > usualLength && hasDecimalComma && /^\d+$/.test(cells[last]) ? null : cells;
  }
  const isSplitNote = matches.notes?.index === last && !/^[\s\d.:-]*$/.test(cells[last]);
  return isSplitNote ? [...cells.slice(0, last), cells.slice(last).join(delimiter)] : null;
}

/**
 * Words alone in the first column are a title.
 * @param {LogRow} row
 * @param {string[]} labels
 */
function mayBeShot(row, labels) {
  if (row.date && row.bean) return true;
  const lone = loneCellOf(row.cells, labels);
  return (lone === null || hasAmount(lone)) && SHOT_KEYS.some((key) => cellOf(row, key));
}

/**
 * @param {{ table: Table, layout: Settled }[]} tables In the file's order.
 * @param {Asking} asking
 * @returns {Promise<{ rows: LogRow[], shifted: Reading['rejected'] }>}
 */
export async function sortRows(tables, { notices, pause }) {
  /** @type {LogRow[]} */
  const rows = [];
  /** @type {Reading['rejected']} */
  const shifted = [];
  for (const [done, { table, layout }] of tables.entries()) {
    const { sheet, above, labels } = table;
    const delimiter = sheet.delimiter ?? '';
    const all = [...above, ...table.rows];
    await eachWithPauses(all, pause, ({ number, cells: written, merged, level }, index) => {
      const isInTable = index >= above.length && !all[index].isText;
      const cells = isInTable ? alignCells(written, layout, delimiter) : written;
      if (!cells) {
        const reason = { row: number, cells: written.length, columns: layout.width, delimiter };
        const raw = { header: labels, cells: written };
        return void shifted.push({ entity: 'shots', raw, reasons: [{ code: 'rowShifted', ...reason }] });
      }
      const isApart = index === 0 || followsGap(all, index);
      /** @type {LogRow} */
      const row = { number, cells, merged, level, sheet, layout, isApart, role: 'above', date: '', bean: '' };
      rows.push(row);
      if (!isInTable) return;
      row.date = cellOf(row, 'pulledAt');
      row.bean = cellOf(row, 'beanId') ? textOf(row, layout.matches.beanName) : cellOf(row, 'beanName');
      row.role = mayBeShot(row, labels) ? 'shot' : 'heading';
      if (row.role === 'shot' && delimiter && cells.length < Math.min(layout.width, layout.usualLength)) {
        notices.count('rows', t`It has fewer cells than the header. The last fields are blank.`);
      }
    });
    await pause(done, tables.length);
  }
  return { rows, shifted };
}
