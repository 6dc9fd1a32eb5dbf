// Gives a year to dates that have none.
import { t } from '@lingui/core/macro';
import once from 'lodash/once';
import range from 'lodash/range';

import { shortened } from '@/redux/model/readers/foreign/questions';
import { LEAP_YEAR, toDay } from '@/redux/model/readers/spreadsheet/notation/dates';
import { eachWithPauses, mapWithPauses } from '@/redux/model/values/eachWithPauses';
import { formatCount } from '@/redux/model/values/text';
import { addDays, daysBetween, today } from '@/redux/model/values/time';

/** @import { Order, WrittenDate } from '@/redux/model/readers/spreadsheet/notation/dates' */
/** @import { Asking, LogRow } from './rows' */

const YEARS_OFFERED = 15;
const DAYS_IN_YEAR = 366;

/** Dates this many days apart or fewer are neighbours, also across New Year and in the wrong order. */
const SHORT_STEP = 31;

/** A clock in another time zone can be a day ahead. Any later date is a typing mistake. */
export const latestDay = () => addDays(today(), 1);

/** The days from one place in the year to another, the shorter way round. @param {number} from @param {number} to */
const shortWay = (from, to) => to - from - Math.round((to - from) / DAYS_IN_YEAR) * DAYS_IN_YEAR;

/**
 * 1 where most steps from one row to the next go forwards, and -1 where the newest is first.
 * @type {<T>(list: T[], stepOf: (from: T, to: T) => number, pause: Asking['pause']) => Promise<number>}
 */
export async function directionOf(list, stepOf, pause) {
  let balance = 0;
  await eachWithPauses(list.slice(1), pause, (each, index) => (balance += Math.sign(stepOf(list[index], each))));
  return balance < 0 ? -1 : 1;
}

/** Long breaks could go either way, so they do not count. @param {number} from @param {number} to */
const shortStep = (from, to) => (Math.abs(shortWay(from, to)) <= SHORT_STEP ? shortWay(from, to) : 0);

/** @param {Asking} asking */
function askFirstYear({ questions }) {
  const thisYear = Number(today().slice(0, 4));
  const options = range(thisYear, thisYear - YEARS_OFFERED).map((year) => ({ value: `${year}`, label: `${year}` }));
  const prompt = t`The dates have no year. Which year is the first row from?`;
  return Number(questions.ask({ id: 'year', prompt, kind: 'one', options }));
}

/**
 * @param {LogRow} from
 * @param {LogRow} to
 * @param {Asking} asking
 */
function askTurnOfYear(from, to, { questions }) {
  const prompt = t`The dates go from ${{ from: shortened(from.date, 24) }} to ${{ to: shortened(to.date, 24) }} in row ${{ row: formatCount(to.number) }}. Does a new year start there?`;
  return questions.choose('turn-of-year', prompt, { turns: t`Yes, a new year`, stays: t`No, it is the same year` });
}

/**
 * The day of each date of a sheet. One without a year takes it from the row before.
 * @param {{ row: LogRow, date: WrittenDate | null }[]} rows
 * @param {Order} order
 * @param {Asking} asking
 * @returns {Promise<(string | null)[]>} Provisional while a question is open.
 */
export async function toDays(rows, order, asking) {
  const days = await mapWithPauses(rows, asking.pause, ({ date }) => date && toDay(date, order, LEAP_YEAR));
  if (!rows.some(({ date }) => date?.parts.length === 2)) return days;

  const tomorrow = latestDay();
  const known = rows.flatMap(({ row, date }, index) => {
    const day = days[index];
    const hasYear = date?.parts.length === 3;
    if (!date || !day || (hasYear && day > tomorrow)) return [];
    const place = daysBetween(`${LEAP_YEAR}-01-01`, LEAP_YEAR + day.slice(4));
    return { row, date, index, place, year: hasYear ? Number(day.slice(0, 4)) : 0 };
  });
  const direction = await directionOf(known, (from, to) => shortStep(from.place, to.place), asking.pause);
  const turnsAt = once(askTurnOfYear);

  /** @param {(typeof known)[number]} from @param {(typeof known)[number]} to */
  function yearsBetween(from, to) {
    const [step, short] = [to.place - from.place, shortWay(from.place, to.place)];
    if (Math.abs(short) <= SHORT_STEP) return Math.round((short - step) / DAYS_IN_YEAR);
    if (step * direction > 0) return 0;
    return short * direction > 0 || turnsAt(from.row, to.row, asking) === 'turns' ? direction : 0;
  }

  known.forEach((current, at) => {
    if (current.year) return;
    const previous = known[at - 1];
    current.year = previous ? previous.year + yearsBetween(previous, current) : askFirstYear(asking);
    days[current.index] = toDay(current.date, order, current.year);
  });
  return days;
}

/**
 * A roast date never lies after the shot. Without a year, it is the last such day up to the shot's.
 * @param {WrittenDate} date
 * @param {Order} order
 * @param {string | null} shotDay
 */
export function toRoastDay(date, order, shotDay) {
  const year = Number(shotDay?.slice(0, 4));
  return [year, year - 1].map((each) => toDay(date, order, each)).find((day) => day && day <= (shotDay ?? day)) ?? null;
}
