// Gives each row its moment, in a way that keeps the rows' order.
import { t } from '@lingui/core/macro';

import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { fromWallClock } from '@/redux/model/values/time';
import { readClock, readDate, toDay } from './dateCells';
import { askDateOrder, toDays } from './dateOrder';
import { cellOf } from './shotRows';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Notices } from '@/redux/model/readers/foreign/notices' */
/** @import { Questions } from '@/redux/model/readers/foreign/questions' */
/** @import { Moment } from '@/redux/model/values/time' */
/** @import { Matches } from './columns' */
/** @import { Clock, WrittenDate } from './dateCells' */
/** @import { ShotRow } from './shotRows' */

/**
 * @typedef {object} DatedRow
 * @property {ShotRow} row
 * @property {string | null} day null when the row has no date that can be read.
 * @property {Clock | null} clock The row's own.
 * @property {Clock} usedClock
 * @property {string | null} roastDate
 */

/** Noon is the same day in the most time zones. @type {Clock} */
const NOON = { time: '12:00:00.000', offset: null };

/** @param {DatedRow[]} rows */
function isNewestFirst(rows) {
  let [balance, previous] = [0, ''];
  for (const { day, clock } of rows) {
    if (!day) continue;
    const current = clock ? `${day} ${clock.time}` : day;
    if (previous && !current.startsWith(previous) && !previous.startsWith(current))
      balance += current < previous ? 1 : -1;
    previous = current;
  }
  return balance > 0;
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

/**
 * @param {ShotRow[]} rows
 * @param {Matches} matches
 * @param {{ questions: Questions, notices: Notices, pause: Pause }} reading
 * @returns {Promise<DatedRow[] | null>} Oldest first, or null until the user has answered.
 */
export async function dateRows(rows, matches, { questions, notices, pause }) {
  /** @type {(WrittenDate | null)[]} */
  const dates = [];
  /** @type {Map<string, WrittenDate | null>} */
  const roastDates = new Map();
  await eachWithPauses(rows, pause, (row, index) => {
    dates.push(row.date === rows[index - 1]?.date ? dates[index - 1] : readDate(row.date));
    const roasted = cellOf(row, matches.roastDate);
    if (roasted && !roastDates.has(roasted)) roastDates.set(roasted, readDate(roasted));
  });

  const order = askDateOrder([...dates, ...roastDates.values()], questions, notices);
  const prompt = t`This file has no dates. Which day are these shots from?`;
  const onlyDay = matches.pulledAt ? null : questions.ask({ id: 'date', prompt, kind: 'day' });
  const days = order && (matches.pulledAt ? toDays(dates, order, questions) : onlyDay && rows.map(() => onlyDay));
  if (!order || !days) return null;

  const roastDays = new Map(
    [...roastDates].map(([cell, date]) => [cell, date?.parts.length === 3 ? toDay(date, order, 0) : null]),
  );
  /** @type {DatedRow[]} */
  const dated = [];
  await eachWithPauses(rows, pause, (row, index) => {
    const clockCell = cellOf(row, matches.clock);
    const clock = (clockCell && readClock(clockCell)) || dates[index]?.clock || null;
    const roastDate = roastDays.get(cellOf(row, matches.roastDate)) ?? null;
    dated.push({ row, day: days[index], clock, usedClock: clock ?? NOON, roastDate });
  });
  if (isNewestFirst(dated)) dated.reverse();
  lendClocks(dated);
  return dated;
}

/**
 * @param {string} day
 * @param {Clock} clock
 * @returns {Moment}
 */
export const toMoment = (day, { time, offset }) =>
  offset === 'utc' ? { pulledAt: `${day}T${time}Z`, utcOffsetMinutes: null } : fromWallClock(`${day}T${time}`, offset);
