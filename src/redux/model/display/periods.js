import { deviceFormats } from '@/redux/model/values/deviceFormats';
import { addDays, daysBetween } from '@/redux/model/values/time';

/** @typedef {'day' | 'week' | 'month'} PeriodUnit */
/** @typedef {{ fromDay: string, toDay: string, count: number, isCut: boolean }} Period It is cut when the filter leaves out some of its days. */

/**
 * The first day of the period that holds a day.
 * @param {string} day
 * @param {PeriodUnit} unit
 */
function startOf(day, unit) {
  if (unit === 'month') return `${day.slice(0, 7)}-01`;
  return unit === 'week' ? addDays(day, -((new Date(day).getUTCDay() + 7 - deviceFormats().firstWeekday) % 7)) : day;
}

/**
 * Successive periods, oldest first, of which the last holds a day. One without shots is there too.
 * @param {Record<string, number>} days The shots of each day.
 * @param {{ unit: PeriodUnit, lastDay: string, most: number, firstDay: string }} span
 * @param {{ fromDay?: string | null, toDay?: string | null }} [filter]
 */
export function periodsUpTo(days, { unit, lastDay, most, firstDay }, filter = {}) {
  /** @type {Period[]} */
  const periods = [];
  for (let day = lastDay; periods.length < most && day >= firstDay; day = addDays(periods[0].fromDay, -1)) {
    const start = startOf(day, unit);
    const end = addDays(startOf(addDays(start, { day: 1, week: 7, month: 31 }[unit]), unit), -1);
    const fromDay = filter.fromDay && filter.fromDay > start ? filter.fromDay : start;
    const toDay = filter.toDay && filter.toDay < end ? filter.toDay : end;
    let count = 0;
    for (let each = fromDay; each <= toDay; each = addDays(each, 1)) count += days[each] ?? 0;
    periods.unshift({ fromDay, toDay, count, isCut: fromDay !== start || toDay !== end });
  }
  return periods;
}

/**
 * The first and the last day with shots, and the unit in which that span is easiest to read.
 * @param {Record<string, number>} days
 */
export function spanOf(days) {
  const sorted = Object.keys(days).sort();
  const [firstDay, lastDay] = [sorted[0], sorted[sorted.length - 1]];
  const length = daysBetween(firstDay, lastDay);
  return { firstDay, lastDay, unit: /** @type {PeriodUnit} */ (length < 14 ? 'day' : length < 91 ? 'week' : 'month') };
}
