// How values read on screen and in the text export.
import { formatNumber } from './numbers';
import { countOf, MISSING } from './text';
import { daysBetween } from './time';
import { scaleOf } from './units';

/** @import { Field } from './fields' */
/** @typedef {{ tempUnit: import('./units').TempUnit, decimals: number }} Display */

/** @typedef {Display & { uses24HourClock: boolean, today: string }} ScreenDisplay */

export const RATIO_PLACES = 2;

/**
 * A stored number in the user's unit and places, without the unit.
 * @param {Field} field
 * @param {number | null} value
 * @param {Display} display
 */
export function formatAmount(field, value, { tempUnit, decimals }) {
  if (value === null) return MISSING;
  return formatNumber(scaleOf(field, tempUnit).toShown(value), field.kind === 'rating' ? 0 : decimals);
}

/**
 * A field's value with its unit: "18.5 g".
 * @param {Field} field
 * @param {string | number | null} value
 * @param {Display} display
 */
export function formatValue(field, value, display) {
  if (typeof value !== 'number') return value ?? MISSING;
  return `${formatAmount(field, value, display)} ${scaleOf(field, display.tempUnit).unit}`.trimEnd();
}

/**
 * @param {number | null} ratio
 * @param {number} [places]
 */
export const formatRatio = (ratio, places = RATIO_PLACES) =>
  ratio === null ? MISSING : `1:${formatNumber(ratio, places)}`;

/**
 * "12 days since roast", or null without a roast date.
 * @param {string | null} roastDate
 * @param {string} day
 */
export function formatRoastAge(roastDate, day) {
  if (roastDate === null) return null;
  const days = daysBetween(roastDate, day);
  return days < 0 ? `${countOf(-days, 'day')} before the roast date` : `${countOf(days, 'day')} since roast`;
}
