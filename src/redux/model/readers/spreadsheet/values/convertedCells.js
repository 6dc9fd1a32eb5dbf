// A spreadsheet program takes "2.5" or "2-5" for a date, and "2:30" for a time of day. This gets back what was typed.
import { t } from '@lingui/core/macro';
import mapValues from 'lodash/mapValues';
import once from 'lodash/once';

import { keptInNotes, remarkOf } from '@/redux/model/readers/foreign/foreignValues';
import { plainText } from '@/redux/model/readers/spreadsheet/notation/amounts';
import { LEAP_YEAR, readDate, toDay } from '@/redux/model/readers/spreadsheet/notation/dates';
import { FIELD } from '@/redux/model/records/fields';

/** @import { Fitted } from '@/redux/model/readers/foreign/foreignValues' */
/** @import { WrittenDate } from '@/redux/model/readers/spreadsheet/notation/dates' */
/** @import { Field } from '@/redux/model/records/fields' */
/** @import { Asking, LogRow } from './rows' */

/** As a workbook holds it, and as it is saved in a CSV: "02.05.2026", "2-May" or "02. Mai". */
const DATE = /^(\d{4}-\d\d-\d\d|\d\d?[./]\d\d?[./]\d{4}|\d\d?(-|\. )[a-zà-ÿ]{3,4}\.?)$/;
const TIME = /^0?(\d+:\d\d):00( am)?$/;
/** "28:00" was 28 seconds, and became 28 hours. */
const HOURS = /^([1-9]\d):00:00$/;

/** @type {Record<string, (day: number, month: number) => string>} */
const SPELLINGS = {
  'd.m': (day, month) => `${day}.${month}`,
  'd-m': (day, month) => `${day}-${month}`,
  'm-d': (day, month) => `${month}-${day}`,
};

/**
 * @param {string} cell
 * @param {number[]} numbers Its day and month.
 * @param {Asking} asking
 */
function askSpelling(cell, [day, month], { questions }) {
  const prompt = t`A grind setting is “${cell}”, which looks like a spreadsheet turned it into a date. What did you type?`;
  const spelled = mapValues(SPELLINGS, (spell) => spell(day, month));
  return SPELLINGS[questions.choose('grind-as-date', prompt, { ...spelled, written: t`Keep it as written` }) ?? ''];
}

/**
 * @param {LogRow[]} rows Those of one layout.
 * @param {LogRow['layout']} layout In our own CSV, any text can be a grind setting.
 * @returns {(field: Field, cell: string, fit: (cell: string) => Fitted) => Fitted}
 */
export function createRestorer(rows, layout) {
  const yearIn = (/** @type {WrittenDate | null} */ date) => Number(date?.parts[date.order === 'ymd' ? 0 : 2]) % 100;
  const logYears = once(() => new Set([...new Set(rows.map(({ date }) => date))].map(readDate).map(yearIn)));
  const spellingFor = once(askSpelling);

  /**
   * A spreadsheet gives "2.5" the year in which it was typed. Any other year came from a third number, as in "1.2.3",
   * or from a large one, as in "36.5", and then the typed text cannot be told.
   * @param {WrittenDate} date
   */
  function dayAndMonthOf(date) {
    const day = date.separator === '/' ? null : toDay(date, 'dmy', LEAP_YEAR);
    const [year, month, dayOfMonth] = day?.split('-').map(Number) ?? [];
    const isOfLog = date.parts.length === 2 || [0, 1].some((since) => logYears().has((year - since) % 100));
    return day && isOfLog ? [dayOfMonth, month] : null;
  }

  return (field, cell, fit) => {
    const [text, asWritten] = [plainText(cell), fit(cell)];
    const isGrind = field === FIELD.grindSetting;
    /** Release 1.0.0 did not restore such cells, and the row must keep the id that it got then. @param {Fitted} fitted */
    const withSameId = (fitted) => ({ ...fitted, inId: isGrind ? cell : '' });
    /** @param {string} typed */
    function restored(typed) {
      const { value } = fit(typed);
      const notice = t`${{ label: field.label() }} was turned into a date or a time by the spreadsheet, and has been converted back. The file's value is in the notes.`;
      return value === null ? asWritten : withSameId({ value, remark: remarkOf(field.label(), cell), notice });
    }

    if (isGrind && !layout.isExact && TIME.test(text)) return restored(text.replace(TIME, '$1'));
    if (field.unit === 's' && HOURS.test(text)) return restored(text.replace(HOURS, '$1'));
    const date = (isGrind || asWritten.value === null) && DATE.test(text) ? readDate(text) : null;
    if (!date) return asWritten;
    const numbers = dayAndMonthOf(date);
    if (field.kind === 'rating') {
      // "4/5" and "4.5" become the same date, so only "7/10" is certain.
      return numbers && Math.max(...numbers) === 10 ? restored(`${Math.min(...numbers)}/10`) : asWritten;
    }
    if (!numbers) {
      if (layout.isExact || !isGrind) return asWritten;
      return withSameId(keptInNotes(field, cell, (label) => t`${label} is blank, because the file's value is a date.`));
    }
    const spell = isGrind ? spellingFor(cell, numbers, layout) : SPELLINGS['d.m'];
    return spell ? restored(spell(numbers[0], numbers[1])) : asWritten;
  };
}
