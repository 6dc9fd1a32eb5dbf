// The fields that a column can fill, and what their cells look like.
import { t } from '@lingui/core/macro';

import { FIELD, MEASURES, RATINGS } from '@/redux/model/records/fields';
import { readAmount, readDuration, readFlag, readRating, readRatio } from './amounts';
import { readClock, readDate } from './dateCells';

/** @import { ColumnKey } from './headers' */

/** In a column called "Time", "2:00" and less is a duration, and more is a time of day. */
const LONGEST_WRITTEN_SECONDS = 120;

const TIME_UNITS = ['s', 'ms', 'min'];

/** @param {string} cell */
export const isAmount = (cell) => !Number.isNaN(readAmount(cell).value);
/** @param {string} cell */
const isWords = (cell) => !isAmount(cell);
/** @param {string} cell */
const isDate = (cell) => readDate(cell) !== null;
/** @param {string} cell */
const isRating = (cell) => !Number.isNaN(readRating(cell).value);
/** @param {string} cell */
const isDuration = (cell) =>
  readDuration(cell, null).value <= (cell.includes(':') ? LONGEST_WRITTEN_SECONDS : Infinity);
const anything = () => true;

/**
 * @typedef {object} Target
 * @property {() => string} label
 * @property {(cell: string) => boolean} fits
 * @property {[number, number]} [usual] Where the middle value of such a column lies.
 * @property {string[]} [units] Those that its header can name. Any other shows that the column is something else.
 */

/** @type {Record<string, Target>} */
const KNOWN_TARGETS = {
  pulledAt: { label: () => t`Date`, fits: isDate, units: [] },
  clock: { label: () => t`Time of day`, fits: (cell) => readClock(cell) !== null, units: [] },
  beanName: { label: FIELD.beanId.label, fits: isWords, units: [] },
  doseG: { label: FIELD.doseG.label, fits: isAmount, usual: [5, 30], units: ['g', 'oz'] },
  yieldG: { label: FIELD.yieldG.label, fits: isAmount, usual: [10, 100], units: ['g', 'oz', 'ml'] },
  timeS: { label: FIELD.timeS.label, fits: isDuration, usual: [10, 90], units: TIME_UNITS },
  grindSetting: { label: FIELD.grindSetting.label, fits: anything, units: [] },
  tempC: { label: FIELD.tempC.label, fits: (cell) => readAmount(cell).value >= 70, units: ['c', 'f'] },
  preinfusionS: { label: FIELD.preinfusionS.label, fits: isDuration, units: TIME_UNITS },
  ...Object.fromEntries(RATINGS.map(({ key, label }) => [key, { label, fits: isRating }])),
  notes: { label: FIELD.notes.label, fits: isWords },
  isPersonalBest: { label: FIELD.isPersonalBest.label, fits: (cell) => readFlag(cell) !== null },
  machineName: { label: FIELD.machineId.label, fits: anything },
  grinderName: { label: FIELD.grinderId.label, fits: isWords },
  basketName: { label: FIELD.basketId.label, fits: anything },
  roaster: { label: FIELD.roaster.label, fits: anything },
  roastDate: { label: FIELD.roastDate.label, fits: isDate },
  roastLevel: { label: FIELD.roastLevel.label, fits: (cell) => /light|med|dark|hell|mittel|dunkel/i.test(cell) },
  origin: { label: FIELD.origin.label, fits: isWords },
  process: { label: FIELD.process.label, fits: isWords },
  ratio: { label: FIELD.ratio.label, fits: (cell) => !Number.isNaN(readRatio(cell)) },
};

/**
 * In the order in which they are shown. A measure that needs no rule of its own takes any column of numbers.
 * @type {Record<string, Target>}
 */
export const TARGETS = {
  ...KNOWN_TARGETS,
  ...Object.fromEntries(MEASURES.map(({ key, label }) => [key, KNOWN_TARGETS[key] ?? { label, fits: isAmount }])),
};

export const TARGET_KEYS = /** @type {ColumnKey[]} */ (Object.keys(TARGETS));
