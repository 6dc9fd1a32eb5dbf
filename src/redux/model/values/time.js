// Date arithmetic that runs once per record, so it does without moment.

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** The time given to a placeholder for a lost item. It is so early that the real record wins any merge. */
export const STAND_IN_TIME = new Date(0).toISOString();

/** @typedef {{ pulledAt: string, utcOffsetMinutes: number | null }} Moment */

/** @param {number} time */
export const engineOffsetAt = (time) => 0 - Math.round(new Date(time).getTimezoneOffset());

let offsetAt = engineOffsetAt;

/**
 * Sets where the device's UTC offset comes from. Never use Date's or moment's local time instead: on a phone they keep
 * the zone that the app started in.
 * @param {typeof engineOffsetAt} offsets
 */
export function setDeviceOffsets(offsets) {
  offsetAt = offsets;
}

/**
 * The device's offset from UTC at an instant, in minutes.
 * @param {string | number} instant
 */
export const deviceOffsetAt = (instant) => offsetAt(typeof instant === 'string' ? Date.parse(instant) : instant);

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
 * Where the clocks skip or repeat a time, it is read as before the change.
 * @param {number} clock A time on the device's clock, read as if it were UTC.
 */
function offsetOnClock(clock) {
  const [before, after] = [offsetAt(clock - DAY_MS), offsetAt(clock + DAY_MS)];
  const holds = (/** @type {number} */ offset) => offsetAt(clock - offset * MINUTE_MS) === offset;
  return before === after || holds(before) || !holds(after) ? before : after;
}

/**
 * The moment that a clock shows `YYYY-MM-DDTHH:mm` (seconds optional).
 * @param {string} wallClock
 * @param {number | null} [offset] The clock's offset from UTC; without it, the device's zone.
 * @returns {{ pulledAt: string, utcOffsetMinutes: number }}
 */
export function fromWallClock(wallClock, offset = null) {
  const clock = Date.parse(`${wallClock}Z`);
  const instant = clock - (offset ?? offsetOnClock(clock)) * MINUTE_MS;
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
 * The time of a change. It is always later than the time that it replaces, so that an edit wins a merge even after the
 * clock was set back.
 * @param {string | null} [previous]
 * @param {string} [at] When the change was made, if not now.
 */
export const nextUpdateTime = (previous, at) =>
  new Date(Math.max(at ? Date.parse(at) : Date.now(), previous ? Date.parse(previous) + 1 : 0)).toISOString();

/**
 * The device's offsets between two instants, each with the instant from which it holds.
 * @param {number} from
 * @param {number} to
 */
export function deviceOffsetsBetween(from, to) {
  const spans = [{ from, offset: deviceOffsetAt(from) }];
  for (let before = from; before < to; before += 7 * DAY_MS) {
    const { offset } = spans[spans.length - 1];
    let [held, changed] = [before, before + 7 * DAY_MS];
    if (deviceOffsetAt(changed) === offset) continue;
    while (changed - held > 1) {
      const middle = Math.floor((held + changed) / 2);
      [held, changed] = deviceOffsetAt(middle) === offset ? [middle, changed] : [held, middle];
    }
    spans.push({ from: changed, offset: deviceOffsetAt(changed) });
  }
  return spans;
}

/**
 * Allows five minutes, by which the clocks of two devices may differ.
 * @param {string} instant
 */
export const isInFuture = (instant) => Date.parse(instant) > Date.now() + 5 * MINUTE_MS;
