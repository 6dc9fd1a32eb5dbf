// Date arithmetic that runs once per record, so it does without moment.

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** @typedef {{ pulledAt: string, utcOffsetMinutes: number | null }} Moment */

/**
 * The device's offset from UTC at an instant, in minutes.
 * @param {string | number} instant
 */
export const deviceOffsetAt = (instant) => 0 - Math.round(new Date(instant).getTimezoneOffset());

/**
 * The offset where a shot was pulled or, when that is unknown, the device's.
 * @param {Moment} shot
 */
const offsetOf = (shot) => shot.utcOffsetMinutes ?? deviceOffsetAt(shot.pulledAt);

/**
 * The clock time where a shot was pulled, as `YYYY-MM-DDTHH:mm:ss.SSS`.
 * @param {Moment} shot
 */
export const wallClockOf = (shot) =>
  new Date(Date.parse(shot.pulledAt) + offsetOf(shot) * MINUTE_MS).toISOString().slice(0, -1);

/** @param {Moment} shot */
export const localDayOf = (shot) => wallClockOf(shot).slice(0, 10);

/**
 * The day of an instant in the device's zone.
 * @param {string | number} instant
 */
export const deviceDayOf = (instant) =>
  localDayOf({ pulledAt: new Date(instant).toISOString(), utcOffsetMinutes: null });

export const today = () => deviceDayOf(Date.now());

/**
 * The moment that a clock shows `YYYY-MM-DDTHH:mm` (seconds optional).
 * @param {string} wallClock
 * @param {number | null} [offset] The clock's offset from UTC; without it, the device's zone.
 * @returns {{ pulledAt: string, utcOffsetMinutes: number }}
 */
export function fromWallClock(wallClock, offset = null) {
  const instant = offset === null ? Date.parse(wallClock) : Date.parse(`${wallClock}Z`) - offset * MINUTE_MS;
  return { pulledAt: new Date(instant).toISOString(), utcOffsetMinutes: offset ?? deviceOffsetAt(instant) };
}

/**
 * Whether text is a `YYYY-MM-DD` that the calendar has.
 * @param {string} text
 */
export function isDay(text) {
  if (!/^[1-8]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text)) return false;
  const day = Number(text.slice(8));
  return day <= 28 || new Date(text).getUTCDate() === day;
}

/**
 * @param {string} day
 * @param {number} days
 */
export const addDays = (day, days) => new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

/**
 * @param {string} from
 * @param {string} to
 */
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/**
 * The update time for a record changed now. It always moves forward, so that an edit wins a
 * merge even after the clock was set back.
 * @param {string | null} [previous]
 */
export const nextUpdateTime = (previous) =>
  new Date(Math.max(Date.now(), previous ? Date.parse(previous) + 1 : 0)).toISOString();
