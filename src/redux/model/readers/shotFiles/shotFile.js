// What every file of one shot comes down to. Nothing else of it is held on to, so that a machine's settings and
// addresses reach neither a record nor the quarantine.
import { t } from '@lingui/core/macro';
import pickBy from 'lodash/pickBy';
import round from 'lodash/round';

import { UserError } from '@/redux/model/problems/errors';
import { fitEntered } from '@/redux/model/readers/beanconqueror/toRecords';
import { readCurve } from '@/redux/model/readers/foreign/foreignCurves';
import { BLANK, fitRating, fitText, inNotes } from '@/redux/model/readers/foreign/foreignValues';
import { numberOf, readingOf, textOf } from '@/redux/model/readers/foreign/jsonValues';
import { readDate, toDay } from '@/redux/model/readers/spreadsheet/notation/dates';
import { toMoment } from '@/redux/model/readers/spreadsheet/values/timeline';
import { FIELD } from '@/redux/model/records/fields';
import { stableOwnId } from '@/redux/model/values/ids';
import { MINUTE_MS } from '@/redux/model/values/time';

/** @import { Measured } from '@/redux/model/readers/foreign/foreignCurves' */
/** @import { Values } from '@/redux/model/readers/spreadsheet/values/fitCells' */
/** @import { Sample } from '@/redux/model/values/samples' */
/** @typedef {{ pulledAt: string, utcOffsetMinutes: number | null }} Moment */

/**
 * @typedef {object} ShotFile
 * @property {string} id The same for every file of this shot.
 * @property {Moment | null} moment
 * @property {string} [clock] The time of day, `HH:mm:ss.SSS`, in a file without a date.
 * @property {Values} values
 * @property {string} notes
 * @property {string | null} samples
 * @property {{ name: string, roaster: string, roastDate: string, notes?: string, details?: Values }} [bean]
 * @property {string} [machine]
 * @property {string} [grinder]
 * @property {string} [otherBrew] What was made, if it was no espresso.
 */

/** An earlier date comes from a clock that was never set. */
const FIRST_REAL_MS = Date.UTC(2000, 0, 1);

/**
 * A shot's date, from Unix time or from text. `written` is the date as the file has it, whatever this device's zone.
 * @param {unknown} value
 * @returns {{ moment: Moment, written: number } | null}
 */
export function dateOf(value) {
  const date = readDate(textOf(value));
  const days = date && [toDay(date, 'dmy', 0), toDay(date, 'mdy', 0)];
  const [day, other] = new Set(days?.filter(Boolean));
  if (!date || !day || other) return null;
  const clock = date.clock ?? { time: '12:00:00.000', offset: null };
  const moment = toMoment(day, clock);
  const written = Date.parse(clock.offset === null ? `${day}T${clock.time}Z` : moment.pulledAt);
  return written >= FIRST_REAL_MS ? { moment, written } : null;
}

/**
 * Adds the offset that follows from what the machine's own clock showed.
 * @param {ReturnType<typeof dateOf>} date
 * @param {unknown} localTime Such as "Tue Sep 21 08:59:10 CEST 2021".
 */
export function withLocalTime(date, localTime) {
  const local = dateOf(textOf(localTime).replace(/(:\d\d) \S+ (\d{4})$/, '$1 $2'));
  const utcOffsetMinutes = date && local ? 15 * Math.round((local.written - date.written) / MINUTE_MS / 15) + 0 : NaN;
  const isOnEarth = Math.abs(utcOffsetMinutes) <= 14 * 60;
  return date && isOnEarth ? { ...date, moment: { ...date.moment, utcOffsetMinutes } } : date;
}

/**
 * One series of a list of entries.
 * @template Entry
 * @param {Entry[]} entries
 * @param {(entry: Entry, index: number) => number} secondsOf
 * @returns {(valueOf: (entry: Entry, index: number) => unknown) => Sample[]}
 */
export const seriesOver = (entries, secondsOf) => (valueOf) =>
  entries.map((entry, index) => [secondsOf(entry, index), readingOf(valueOf(entry, index))]);

/** The first of some values that was entered. @param {unknown[]} values */
export const firstEntered = (...values) => values.map(numberOf).find(Boolean) ?? 0;

/**
 * @param {import('@/redux/model/records/fields').Field} field
 * @param {unknown} value
 * @param {number} scale
 */
export const fitRatingOf = (field, value, scale) => fitRating(field, Number(numberOf(value)), scale, textOf(value));

/**
 * A line for the notes, if there is any text.
 * @param {string} label
 * @param {unknown} text
 */
export const noted = (label, text) => (textOf(text) ? inNotes(label, textOf(text)) : BLANK);

/**
 * An engine keeps a file's whole text in memory for as long as any piece of it is in use.
 * @type {(file: ShotFile) => ShotFile}
 */
const detached = (file) => JSON.parse(JSON.stringify(file));

/**
 * A file's own values count. The curve gives the first drip, and the time and the yield where the file has none.
 * @param {Partial<Omit<ShotFile, 'moment' | 'samples'>> & {
 *   date: ReturnType<typeof dateOf>,
 *   measured: Measured,
 *   figures?: Partial<Record<'doseG' | 'yieldG' | 'timeS' | 'tdsPercent' | 'preinfusionS', unknown>>,
 *   grind?: unknown,
 *   profile?: unknown,
 * }} file
 * @returns {ShotFile}
 */
export function toShotFile({ date, measured, figures = {}, grind, profile, values, notes = '', ...file }) {
  const { samples, weighed } = readCurve(measured, Number(numberOf(figures.doseG)));
  const lastS = Object.values(measured)
    .flat()
    .reduce((last, [seconds, value]) => (seconds > last && Number.isFinite(value) ? seconds : last), 0);
  const timeS = firstEntered(figures.timeS, weighed?.hasEnded && weighed.flowEndS, lastS);
  if (!samples && !(date && timeS)) throw new UserError({ code: 'noShotInFile' });

  const entered = {
    ...figures,
    yieldG: firstEntered(figures.yieldG, weighed?.hasCoffee && weighed.weightG),
    timeS: typeof timeS === 'number' ? round(timeS, 1) : timeS,
    firstDripS: weighed?.firstDripS,
  };
  const fitted = Object.entries(entered).map(([key, value]) => [
    key,
    fitEntered(FIELD[/** @type {keyof entered} */ (key)], numberOf(value)),
  ]);
  // With the length, two machines that start in the same second give two shots.
  const identity = date ? [Math.floor(date.written / 1000), Math.round(Number(timeS) / 10)] : measured;
  return detached({
    id: stableOwnId(JSON.stringify(identity)),
    ...file,
    moment: date?.moment ?? null,
    samples,
    notes,
    values: {
      ...Object.fromEntries(fitted),
      grindSetting: fitText(FIELD.grindSetting, textOf(grind).replace(/^0$/, '')),
      profile: noted(t`Profile`, profile),
      ...pickBy(values, ({ value, remark }) => value !== null || remark),
    },
  });
}
