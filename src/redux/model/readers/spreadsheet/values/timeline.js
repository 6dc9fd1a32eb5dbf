// Gives each row its date and time, in a way that keeps the rows' order.
import { t } from '@lingui/core/macro';
import filter from 'lodash/filter';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import { readClock, readDate, toDay } from '@/redux/model/readers/spreadsheet/notation/dates';
import { mapWithPauses } from '@/redux/model/values/eachWithPauses';
import { onceForEach } from '@/redux/model/values/onceForEach';
import { fromWallClock } from '@/redux/model/values/time';
import { askDateOrder, askSwappedDates } from './dateOrder';
import { cellOf, nameOf } from './rows';
import { directionOf, toDays, toRoastDay } from './years';

/** @import { Clock } from '@/redux/model/readers/spreadsheet/notation/dates' */
/** @import { Moment } from '@/redux/model/values/time' */
/** @import { Asking, LogRow } from './rows' */

/**
 * @typedef {object} DatedRow
 * @property {LogRow} row
 * @property {string | null} day null when the row has no date that can be read.
 * @property {Clock | null} clock The row's own.
 * @property {Clock} usedClock Its own, a neighbour's, or noon.
 * @property {string | null} roastDate
 */

/** For rows without a time of day. Noon stays on the same day in most other time zones. @type {Clock} */
export const NOON = { time: '12:00:00.000', offset: null };

/** Two times of one day have an order only if both rows give theirs. @param {DatedRow} from @param {DatedRow} to */
function stepOf(from, to) {
  const [a, b] = from.day === to.day && from.clock && to.clock ? [from.clock.time, to.clock.time] : [from.day, to.day];
  return a === b ? 0 : `${a}` < `${b}` ? 1 : -1;
}

/**
 * A row without a time of day takes that of its neighbour on the same day, so that it stays beside it.
 * @param {DatedRow[]} rows Changed in place.
 */
function lendClocks(rows) {
  for (const direction of [rows, [...rows].reverse()]) {
    direction.forEach((row, index) => {
      const neighbour = direction[index - 1];
      if (row.usedClock === NOON && neighbour?.day === row.day) row.usedClock = neighbour.usedClock;
    });
  }
}

/** @param {LogRow} row */
export const lacksDate = ({ date, layout }) => !date && !layout.matches.pulledAt;

/**
 * @param {LogRow[]} allRows Brews that are not espresso are dated too: they help to tell the year and the direction.
 * @param {Asking} asking
 * @returns {Promise<DatedRow[] | null>} The shots, oldest first, or null while the dates cannot be read.
 */
export async function dateRows(allRows, asking) {
  const { questions, pause } = asking;
  const rows = allRows.filter(({ role }) => role === 'shot' || role === 'otherBrew');
  const dateIn = onceForEach(readDate);
  const written = await mapWithPauses(rows, pause, (row) => {
    // Days repeat, so each is read once. Dates with a time hardly ever do.
    const date = row.date.includes(':') ? readDate(row.date) : dateIn(row.date);
    return { row, date, roasted: dateIn(nameOf(row, 'roastDate')) };
  });

  const dates = [...written.map(({ date }) => date), ...uniq(written.map(({ roasted }) => roasted))];
  const isDayFirstInDoubt = () =>
    written.some(({ date, roasted }) => date && roasted && !toRoastDay(roasted, 'dmy', toDay(date, 'dmy', 2999)));
  const order = askDateOrder(dates, asking, isDayFirstInDoubt);
  const prompt = rows.every(lacksDate)
    ? t`This file has no dates. Which day are these shots from?`
    : t`One table has no dates. Which day are its shots from?`;
  const onlyDay = rows.some(lacksDate) ? questions.ask({ id: 'date', prompt, kind: 'day' }) : null;
  if (!order) return null;
  await pause(1, 1);

  /** @type {DatedRow[][]} */
  const sheets = [];
  const groups = Object.values(groupBy(written, ({ row }) => `:${row.sheet.name}`));
  for (const group of groups) {
    const { name } = group[0].row.sheet;
    const ofSheet = { ...asking, questions: questions.about(sheets.length, groups.length > 1 ? name : undefined) };
    if (name) askSwappedDates(group, ofSheet);
    const days = await toDays(group, order, ofSheet);
    const dated = await mapWithPauses(group, pause, ({ row, date, roasted }, index) => {
      const clockCell = cellOf(row, 'clock');
      const clock = (clockCell && readClock(clockCell)) || date?.clock || null;
      const day = lacksDate(row) ? onlyDay : days[index];
      const roastDate = roasted && toRoastDay(roasted, order, row.layout.isExact ? null : day);
      return { row, day, clock, usedClock: clock ?? NOON, roastDate };
    });
    if ((await directionOf(filter(dated, 'day'), stepOf, pause)) < 0) dated.reverse();
    await pause(1, 1);
    const shots = dated.filter(({ row }) => row.role === 'shot');
    lendClocks(shots);
    sheets.push(shots);
  }
  return sheets.flat();
}

/**
 * @param {string} day
 * @param {Clock} clock
 * @returns {Moment}
 */
export const toMoment = (day, { time, offset }) =>
  offset === 'utc' ? { pulledAt: `${day}T${time}Z`, utcOffsetMinutes: null } : fromWallClock(`${day}T${time}`, offset);
