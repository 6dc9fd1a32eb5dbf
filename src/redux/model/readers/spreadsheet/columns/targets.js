// The fields that a column can fill (its "targets"), and what their cells look like.
import { t } from '@lingui/core/macro';

import { namesMethod } from '@/redux/model/readers/foreign/methods';
import {
  hasAmount,
  isAmount,
  readAmount,
  readDuration,
  readFlag,
  readRating,
  readRatio,
  withoutAsides,
} from '@/redux/model/readers/spreadsheet/notation/amounts';
import { readClock, readDate } from '@/redux/model/readers/spreadsheet/notation/dates';
import { FIELD, MEASURES } from '@/redux/model/records/fields';

/** @import { ColumnKey, Header } from '@/redux/model/readers/spreadsheet/notation/headers' */
/** @import { Field } from '@/redux/model/records/fields' */

/** In a column called "Time", "2:00" and less is a duration, and more is a time of day. */
const LONGEST_WRITTEN_SECONDS = 120;

/**
 * For each unit of the app, the units that a file can give such a value in.
 * @type {Record<string, string[]>}
 */
const UNITS_OF = { g: ['g', 'oz'], s: ['s', 'ms', 'min'], '°C': ['c', 'f'], '%': ['percent'] };

/** @param {string} cell */
const isWords = (cell) => !isAmount(cell);
/** "4.09" may be a number, so it is a date only under a header that can mean nothing else. @type {Target['fits']} */
const isDate = (cell, { ranks }) =>
  readDate(cell) !== null && (Object.keys(ranks).length === 1 || !/^\d\d?\.\d+$/.test(cell));
/** @param {(cell: string) => { value: number }} read @returns {Target['fits']} */
const readsAs = (read) => (cell) => !Number.isNaN(read(cell).value);
/** @param {string} cell */
const isDuration = (cell) =>
  readDuration(withoutAsides(cell), null).value <= (cell.includes(':') ? LONGEST_WRITTEN_SECONDS : Infinity);
const anything = () => true;

/**
 * @typedef {object} Target
 * @property {() => string} label
 * @property {(cell: string, header: Header) => boolean} fits
 * @property {string[]} [units] Those that its header may have. With any other, the column is something else.
 * @property {[number, number]} [usual] The range in which the median of such a column lies.
 * @property {boolean} [isMain] Most logs have it.
 */

/**
 * Every number in the table of fields can be imported, also without an entry of its own in TARGETS.
 * @param {Field} field
 * @returns {Target}
 */
function ofMeasure({ kind, label, unit = '' }) {
  if (kind === 'rating') return { label, fits: readsAs(readRating), usual: [1, 10] };
  return { label, fits: unit === 's' ? isDuration : hasAmount, units: UNITS_OF[unit] ?? [unit] };
}

/**
 * In the order in which they are shown.
 * @type {Record<string, Target>}
 */
export const TARGETS = {
  pulledAt: { label: () => t`Date`, fits: isDate, units: [], isMain: true },
  clock: { label: () => t`Time of day`, fits: (cell) => readClock(cell) !== null, units: [] },
  beanName: { label: FIELD.beanId.label, fits: isWords, units: [], isMain: true },
  grindSetting: { label: FIELD.grindSetting.label, fits: anything, units: [], isMain: true },
  ...Object.fromEntries(MEASURES.map((field) => [field.key, ofMeasure(field)])),
  doseG: { ...ofMeasure(FIELD.doseG), usual: [5, 30], isMain: true },
  yieldG: { ...ofMeasure(FIELD.yieldG), usual: [10, 100], units: ['g', 'oz', 'ml'], isMain: true },
  timeS: { ...ofMeasure(FIELD.timeS), usual: [10, 90], isMain: true },
  ratio: { label: FIELD.ratio.label, fits: readsAs(readRatio) },
  tempC: { ...ofMeasure(FIELD.tempC), fits: (cell) => readAmount(withoutAsides(cell)).value >= 70, usual: [85, 100] },
  notes: { label: FIELD.notes.label, fits: isWords },
  isPersonalBest: { label: FIELD.isPersonalBest.label, fits: (cell) => readFlag(cell) !== null },
  method: { label: () => t`Brew method`, fits: namesMethod },
  machineName: { label: FIELD.machineId.label, fits: anything },
  grinderName: { label: FIELD.grinderId.label, fits: isWords },
  basketName: { label: FIELD.basketId.label, fits: anything },
  roaster: { label: FIELD.roaster.label, fits: anything },
  roastDate: { label: FIELD.roastDate.label, fits: isDate },
  roastLevel: { label: FIELD.roastLevel.label, fits: (cell) => /light|med|dark|hell|mittel|dunkel/i.test(cell) },
  origin: { label: FIELD.origin.label, fits: isWords },
  process: { label: FIELD.process.label, fits: isWords },
};

/** Dose, yield and time, which tell a shot from other rows. */
export const FIGURE_KEYS = ['doseG', 'yieldG', 'timeS'];

export const DETAIL_KEYS = /** @type {const} */ (['roaster', 'origin', 'process', 'roastLevel', 'roastDate']);

export const TARGET_KEYS = /** @type {ColumnKey[]} */ (Object.keys(TARGETS));
