// Dates for display, as the device writes them.
import { t } from '@lingui/core/macro';
import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';

import { deviceFormats } from '@/redux/model/values/deviceFormats';
import { daysBetween, localDayOf, wallClockOf } from '@/redux/model/values/time';

/** @import { Moment } from '@/redux/model/values/time' */
/** @import { ScreenDisplay } from './format' */
/** @import { Period, PeriodUnit } from './periods' */

/** @satisfies {Record<string, Intl.DateTimeFormatOptions>} */
const STYLES = {
  day: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayInYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  monthInYear: { month: 'long', year: 'numeric' },
  shortMonthInYear: { month: 'short', year: 'numeric' },
  dayInMonth: { day: 'numeric', month: 'short' },
  dayAlone: { day: 'numeric' },
  monthAlone: { month: 'short' },
  clock24: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  // With `hour12`, Hermes can write noon as 0:00 where 24 hours are usual.
  clock12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
};

/** On a phone each call crosses to the system, so what was written is kept. */
const writerOf = memoize(
  (/** @type {keyof typeof STYLES} */ style, /** @type {string} */ locale) => {
    const format = new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone: 'UTC' });
    return memoize((/** @type {string} */ wallClock) => format.format(Date.parse(wallClock)));
  },
  (style, locale) => style + locale,
);

/**
 * @param {string} wallClock A day, or a day and time with `Z`.
 * @param {keyof typeof STYLES} style
 */
const formatPart = (wallClock, style) => writerOf(style, deviceFormats().dateLocale)(wallClock);

/**
 * "14 Nov 2026".
 * @param {string} day
 */
export const formatDay = (day) => formatPart(day, 'day');

/**
 * "14 Nov".
 * @param {string} day
 */
export const formatDayInMonth = (day) => formatPart(day, 'dayInMonth');

/**
 * "Today", "Yesterday", "Sat 14 Nov", with the year when it is another.
 * @param {string} day
 * @param {ScreenDisplay} display
 */
export function formatRecentDay(day, { today: now }) {
  const style = day.slice(0, 4) === now.slice(0, 4) ? 'weekday' : 'weekdayInYear';
  return [t`Today`, t`Yesterday`][daysBetween(day, now)] ?? formatPart(day, style);
}

/** @param {string} wallClock */
const clockOf = (wallClock) =>
  formatPart(`2000-01-01T${wallClock.slice(11, 16)}Z`, deviceFormats().uses24HourClock ? 'clock24' : 'clock12');

/** @type {(day: string, clock: string) => string} */
const joinDayAndClock = (day, clock) => t`${day}, ${clock}`;

/**
 * The time of day where a shot was pulled.
 * @param {Moment} shot
 */
export const formatClock = (shot) => clockOf(wallClockOf(shot));

/**
 * "14 Nov 2026, 07:10".
 * @param {string} wallClock
 */
export const formatWallClock = (wallClock) => joinDayAndClock(formatDay(wallClock.slice(0, 10)), clockOf(wallClock));

/**
 * "Today, 07:10".
 * @param {Moment} shot
 * @param {ScreenDisplay} display
 */
export const formatPulledAt = (shot, display) =>
  joinDayAndClock(formatRecentDay(localDayOf(shot), display), formatClock(shot));

/**
 * Any instant, on the device's clock.
 * @param {string} instant
 * @param {ScreenDisplay} display
 */
export const formatInstant = (instant, display) =>
  formatPulledAt({ pulledAt: instant, utcOffsetMinutes: null }, display);

/**
 * A day, week or month in words, and as the two lines under its bar, in the order in which the device writes them.
 * One that is cut has its first and last day.
 * @param {Period} period
 * @param {PeriodUnit} unit
 */
export function describePeriod({ fromDay, toDay, isCut }, unit) {
  const month = formatPart(fromDay, 'monthAlone');
  if (unit === 'month' && !isCut) {
    const year = fromDay.slice(0, 4);
    const isYearFirst = formatPart(fromDay, 'shortMonthInYear').startsWith(year);
    return { lines: isYearFirst ? [year, month] : [month, year], name: formatPart(fromDay, 'monthInYear') };
  }
  const days = uniq([fromDay, toDay]);
  const day = isCut ? days.map((each) => Number(each.slice(8))).join('–') : formatPart(fromDay, 'dayAlone');
  const isMonthFirst = formatPart(fromDay, 'dayInMonth').startsWith(month);
  return { lines: isMonthFirst ? [month, day] : [day, month], name: days.map(formatDay).join(' – ') };
}
