// Decides whether the day or the month comes first in a file's dates.
import { t } from '@lingui/core/macro';
import uniqBy from 'lodash/uniqBy';

import { formatDay } from '@/redux/model/display/dateText';
import { LEAP_YEAR, toDay } from '@/redux/model/readers/spreadsheet/notation/dates';

/** @import { Order, WrittenDate } from '@/redux/model/readers/spreadsheet/notation/dates' */
/** @import { Asking } from './rows' */

/**
 * Whether "26-11-14" can begin with its year. With slashes or points that is rare, so there it must
 * show: the first number has fewer different values than the last.
 * @param {WrittenDate[]} dates
 */
function canStartWithYear(dates) {
  if (!dates.every(({ parts }) => parts[2] < 100)) return false;
  /** @param {number} place */
  const variety = (place) => new Set(dates.map(({ parts }) => parts[place])).size;
  return dates[0].separator === '-' || variety(0) < variety(2);
}

/**
 * @param {(WrittenDate | null)[]} written
 * @param {Asking} asking
 * @param {() => boolean} [isDayFirstInDoubt] Whether reading the day first would put a roast after its shots.
 * @returns {Order | null} null until the user has answered.
 */
export function askDateOrder(written, { questions, notices }, isDayFirstInDoubt) {
  const unclear = /** @type {WrittenDate[]} */ (written.filter((date) => date && !date.order));
  const dates = uniqBy(unclear, ({ parts }) => parts[0] * 1e6 + parts[1] * 1e4 + (parts[2] ?? 0));
  if (dates.length === 0) return 'dmy';
  /** @type {Order[]} */
  const orders = canStartWithYear(dates) ? ['dmy', 'mdy', 'ymd'] : ['dmy', 'mdy'];
  const days = dates.map((date) => orders.map((order) => toDay(date, order, LEAP_YEAR)));
  const example = days.findIndex((ways) => new Set(ways).size > 1);
  if (example < 0) return 'dmy';

  // A date that no order can read says nothing about the order.
  const possible = orders.filter((_, index) => days.every((ways) => ways[index] || !ways.some(Boolean)));
  const hasPoints = dates.every(({ separator }) => separator === '.');
  const isDotted = hasPoints && possible.join() === 'dmy,mdy' && !isDayFirstInDoubt?.();
  // Dates with dots are read day first without a question. So if a new row rules that out, the user is asked before
  // the dates of an earlier import change.
  const isClear = isDotted || (possible.length === 1 && !(hasPoints && possible[0] === 'mdy'));
  const { parts, separator } = dates[example];
  const [text, labels] = [parts.join(separator), [t`Day first`, t`Month first`, t`Year first`]];
  const options = days[example].map((day, index) => {
    const meaning = day && formatDay(day).slice(0, parts.length === 2 ? -5 : undefined);
    const detail = meaning ? t`${{ written: text }} is ${meaning}` : t`${{ written: text }} is not a date`;
    return { value: orders[index], label: labels[index], detail };
  });
  const prompt = t`Does the day or the month come first in the dates?`;
  const answer = questions.ask({ id: 'date-order', prompt, kind: 'one', options }, isClear ? possible[0] : null);
  if (isDotted && answer === 'dmy')
    notices.add(t`Dates with dots are read day first: ${{ example: options[0].detail }}.`);
  return /** @type {Order | null} */ (answer);
}

/**
 * A spreadsheet that expects the other order makes 3 October of "10/03", and leaves "13/03" as text.
 * @param {{ date: WrittenDate | null }[]} rows Of a workbook. Changed in place.
 * @param {Asking} asking
 */
export function askSwappedDates(rows, { questions }) {
  /** @param {{ date: WrittenDate | null }} row */
  const fitsPattern = ({ date }) =>
    !date || (date.order ? date.order === 'ymd' && date.parts[2] <= 12 : Math.max(...date.parts.slice(0, 2)) > 12);
  if (!rows.every(fitsPattern) || !rows.some(({ date }) => date && !date.order)) return;
  const real = rows.flatMap(({ date }) => (date?.order && date.parts[1] !== date.parts[2] ? date : []));
  if (real.length === 0) return;
  /** @param {WrittenDate} date @returns {WrittenDate} */
  const swapped = (date) => ({ ...date, parts: [date.parts[0], date.parts[2], date.parts[1]] });
  const [held, typed] = [real[0], swapped(real[0])].map((date) => formatDay(toDay(date, 'ymd', 0) ?? ''));
  const prompt = t`The spreadsheet may have swapped day and month in some dates. Which day is meant?`;
  if (questions.choose('date-swapped', prompt, { held, swapped: typed }) !== 'swapped') return;
  for (const row of rows) if (row.date?.order) row.date = swapped(row.date);
}
