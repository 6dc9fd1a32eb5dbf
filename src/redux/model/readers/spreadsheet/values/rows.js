// The fourth stage settles what each row says. Its first step sorts the rows into shots, headings and faults.
import { t } from '@lingui/core/macro';

import { unescapeFormula } from '@/redux/model/formats/csvFormat';
import { cellIn, writtenIn } from '@/redux/model/readers/spreadsheet/columns/columns';
import { TARGET_KEYS } from '@/redux/model/readers/spreadsheet/columns/targets';
import { isAmount, withoutAsides } from '@/redux/model/readers/spreadsheet/notation/amounts';
import { loneCellOf } from '@/redux/model/readers/spreadsheet/tables/headerRows';
import { followsGap } from '@/redux/model/readers/spreadsheet/tables/tables';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { onceForEach } from '@/redux/model/values/onceForEach';

/** @import { Problem } from '@/redux/model/problems/problems' */
/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Notices } from '@/redux/model/readers/foreign/notices' */
/** @import { Questions } from '@/redux/model/readers/foreign/questions' */
/** @import { Reading } from '@/redux/model/readers/reading' */
/** @import { Row, Sheet } from '@/redux/model/readers/spreadsheet/cells/sheet' */
/** @import { Settled } from '@/redux/model/readers/spreadsheet/columns/columnQuestions' */
/** @import { Column } from '@/redux/model/readers/spreadsheet/columns/columns' */
/** @import { Table } from '@/redux/model/readers/spreadsheet/tables/tables' */

/**
 * @typedef {object} LogRow
 * @property {number} number
 * @property {string[]} cells
 * @property {string[]} [written] The file's own, where a later step has changed `cells`. A row's id comes from these.
 * @property {Record<number, string>} [merged] As in `Row`.
 * @property {Sheet} sheet
 * @property {Settled} layout
 * @property {boolean} isApart An empty row, a header or the sheet's top is before it.
 * @property {'shot' | 'heading' | 'above'} role A heading has no values of a shot, and neither has a card or a row above a header.
 * @property {string} date As written. Later steps fill in what a row takes from above.
 * @property {string} bean
 */

/** @typedef {{ questions: Questions, notices: Notices, pause: Pause }} Asking What each step reports to. */

/** A row that has only these is no shot. */
const BESIDE_SHOT = ['pulledAt', 'clock', 'beanName', 'method', 'ratio', 'extraction', 'isPersonalBest'];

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
 * Why a row goes to quarantine, with its sheet where it has one.
 * @param {Pick<LogRow, 'sheet'>} row
 * @param {Problem} reason
 * @returns {Problem[]}
 */
export const reasonsFor = ({ sheet }, reason) =>
  sheet.name ? [reason, { code: 'inSheet', sheet: sheet.name }] : [reason];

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
 * @param {Settled} layout
 * @returns {(row: LogRow, previous?: LogRow) => boolean}
 */
function createShotTest({ tables, matches, isExact }) {
  const columns = TARGET_KEYS.filter((key) => !BESIDE_SHOT.includes(key)).flatMap((key) => matches[key] ?? []);
  const [{ labels }] = tables;
  /**
   * Words alone at the left edge are a title. In a column of notes, they must not stand right under a shot.
   * @param {LogRow} row
   * @param {LogRow} [previous]
   */
  function isTitle(row, previous) {
    const lone = isExact ? null : loneCellOf(row.cells, labels);
    return (
      lone !== null &&
      !isAmount(withoutAsides(lone)) &&
      (row.isApart || previous?.role !== 'shot' || !cellOf(row, 'notes'))
    );
  }
  return (row, previous) =>
    Boolean(row.date && row.bean) || (columns.some((column) => cellIn(row.cells, column)) && !isTitle(row, previous));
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
  const shotTestOf = onceForEach(createShotTest);
  for (const [done, { table, layout }] of tables.entries()) {
    const { sheet, above } = table;
    const delimiter = sheet.delimiter ?? '';
    const isShot = shotTestOf(layout);
    /** @param {Row[]} list @param {number} index @returns {LogRow} */
    const rowAt = (list, index) => {
      const { number, cells } = list[index];
      return {
        number,
        cells,
        sheet,
        layout,
        isApart: index === 0 || followsGap(list, index),
        role: 'above',
        date: '',
        bean: '',
      };
    };
    above.forEach((_, index) => rows.push(rowAt(above, index)));

    await eachWithPauses(table.rows, pause, ({ number, cells: written, merged, isCard }, index) => {
      if (isCard) return void rows.push(rowAt(table.rows, index));
      const cells = alignCells(written, layout, delimiter);
      if (!cells) {
        const reason = { row: number, cells: written.length, columns: layout.width, delimiter };
        const raw = { header: table.labels, cells: written };
        return void shifted.push({ entity: 'shots', raw, reasons: [{ code: 'rowShifted', ...reason }] });
      }
      const row = rowAt(table.rows, index);
      row.cells = cells;
      if (merged) row.merged = merged;
      row.date = cellOf(row, 'pulledAt');
      row.bean = cellOf(row, 'beanId') ? textOf(row, layout.matches.beanName) : cellOf(row, 'beanName');
      row.role = isShot(row, rows.at(-1)) ? 'shot' : 'heading';
      if (row.role === 'shot' && delimiter && cells.length < Math.min(layout.width, layout.usualLength)) {
        notices.count('rows', t`It has fewer cells than the header. The last fields are blank.`);
      }
      rows.push(row);
    });
    await pause(done, tables.length);
  }
  return { rows, shifted };
}
