// Dates for display. These use moment, so they are for what is on screen, not for loops over a log.

import { t } from '@lingui/core/macro';
import moment from 'moment';

import { daysBetween, localDayOf, wallClockOf } from '@/redux/model/values/time';

/** @import { Moment } from '@/redux/model/values/time' */
/** @import { ScreenDisplay } from './format' */
/** @import { Period, PeriodUnit } from './periods' */

/**
 * @param {string} wallClock A day, or a day and time with `Z`.
 * @param {string} pattern
 */
const formatPart = (wallClock, pattern) => moment.utc(Date.parse(wallClock)).format(pattern);

/**
 * "14 Nov 2026".
 * @param {string} day
 */
export const formatDay = (day) => formatPart(day, 'D MMM YYYY');

/**
 * "Today", "Yesterday", "Sat 14 Nov", with the year when it is another.
 * @param {string} day
 * @param {ScreenDisplay} display
 */
export function formatRecentDay(day, { today: now }) {
  const pattern = day.slice(0, 4) === now.slice(0, 4) ? 'ddd D MMM' : 'ddd D MMM YYYY';
  return [t`Today`, t`Yesterday`][daysBetween(day, now)] ?? formatPart(day, pattern);
}

/**
 * The time of day where a shot was pulled.
 * @param {Moment} shot
 * @param {ScreenDisplay} display
 */
export const formatClock = (shot, { uses24HourClock }) =>
  formatPart(`${wallClockOf(shot)}Z`, uses24HourClock ? 'HH:mm' : 'h:mm a');

/**
 * "Today, 07:10".
 * @param {Moment} shot
 * @param {ScreenDisplay} display
 */
export const formatPulledAt = (shot, display) =>
  `${formatRecentDay(localDayOf(shot), display)}, ${formatClock(shot, display)}`;

/**
 * Any instant, on the device's clock.
 * @param {string} instant
 * @param {ScreenDisplay} display
 */
export const formatInstant = (instant, display) =>
  formatPulledAt({ pulledAt: instant, utcOffsetMinutes: null }, display);

/**
 * A day, week or month in two short lines, and in words.
 * @param {Period} period
 * @param {PeriodUnit} unit
 */
export function describePeriod({ fromDay, toDay }, unit) {
  if (unit === 'month')
    return { lines: formatPart(fromDay, 'MMM YYYY').split(' '), name: formatPart(fromDay, 'MMMM YYYY') };
  return {
    lines: formatPart(fromDay, 'D MMM').split(' '),
    name: unit === 'day' ? formatDay(fromDay) : `${formatDay(fromDay)} – ${formatDay(toDay)}`,
  };
}
