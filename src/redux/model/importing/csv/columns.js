// Decides which column is which, from its header and its content, and lets the user change each match.
import sortBy from 'lodash/sortBy';

import { FIELD, RATING_KEYS } from '../../fields';
import { medianOf } from '../median';
import { readAmount, readDuration, readFlag, readRating, readRatio } from './amounts';
import { readClock, readDate } from './dateCells';

/** @import { Questions } from '../questions' */
/** @import { ColumnKey } from './headers' */
/** @import { Column, Table } from './table' */
/** @typedef {Partial<Record<ColumnKey, Column>>} Matches */

const NONE = 'none';

/** In a column called "Time", "2:00" and less is a duration, and more is a time of day. */
const LONGEST_WRITTEN_SECONDS = 120;

/** @param {string} cell */
const isAmount = (cell) => !Number.isNaN(readAmount(cell).value);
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
 * @property {string} label
 * @property {(cell: string) => boolean} fits
 * @property {[number, number]} [usual] Where the middle value of such a column lies.
 */

/**
 * In the order in which they are shown.
 * @type {Record<ColumnKey, Target>}
 */
export const TARGETS = {
  pulledAt: { label: 'Date', fits: isDate },
  clock: { label: 'Time of day', fits: (cell) => readClock(cell) !== null },
  beanName: { label: FIELD.beanId.label, fits: isWords },
  doseG: { label: FIELD.doseG.label, fits: isAmount, usual: [5, 30] },
  yieldG: { label: FIELD.yieldG.label, fits: isAmount, usual: [10, 100] },
  timeS: { label: FIELD.timeS.label, fits: isDuration, usual: [10, 90] },
  grindSetting: { label: FIELD.grindSetting.label, fits: anything },
  tempC: { label: FIELD.tempC.label, fits: (cell) => readAmount(cell).value >= 70 },
  preinfusionS: { label: FIELD.preinfusionS.label, fits: isDuration },
  .../** @type {Record<(typeof RATING_KEYS)[number], Target>} */ (
    Object.fromEntries(RATING_KEYS.map((key) => [key, { label: FIELD[key].label, fits: isRating }]))
  ),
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
  ratio: { label: 'Ratio', fits: (cell) => !Number.isNaN(readRatio(cell)) },
};

const KEYS = /** @type {ColumnKey[]} */ (Object.keys(TARGETS));

/** Who gets a column that two fields fit: "Time" is a duration first, and "Grinder" a name. */
const FIRST_PICK = ['timeS', 'pulledAt', 'overall', 'grinderName', 'roastDate', 'roastLevel'];

/** The units that a header can give each field. Any other unit shows that the column is something else. */
const FIELD_UNITS = /** @type {Partial<Record<ColumnKey, string[]>>} */ ({
  timeS: ['s', 'ms', 'min'],
  doseG: ['g', 'oz'],
  yieldG: ['g', 'oz', 'ml'],
  tempC: ['c', 'f'],
  grindSetting: [],
  clock: [],
  beanName: [],
});

/** @param {Column} column @param {ColumnKey} key */
const allowsUnit = ({ unit }, key) => unit === null || (FIELD_UNITS[key]?.includes(unit) ?? true);

/** @param {Column} column @param {ColumnKey} key */
const fitsContent = ({ samples }, key) =>
  samples.length > 0 && samples.filter(TARGETS[key].fits).length * 2 >= samples.length;

/** @param {Column} column @param {ColumnKey} key */
const middleOf = ({ samples, unit }, key) =>
  medianOf(samples.map((cell) => (key === 'timeS' ? readDuration(cell, unit) : readAmount(cell)).value));

/** @param {Column} column @param {ColumnKey} key */
function holdsUsualValues(column, key) {
  if (key === 'pulledAt') return fitsContent(column, key) && !column.samples.some(isAmount);
  const [least, most] = TARGETS[key].usual ?? [Infinity, 0];
  const middle = least < most && fitsContent(column, key) ? (middleOf(column, key) ?? 0) : 0;
  return middle >= least && middle <= most;
}

/**
 * Whether the values are too small for what the header says, as ratios under "Yield" or 0.28 for 28 s.
 * @param {Column} column
 * @param {ColumnKey} key
 */
function holdsTinyValues(column, key) {
  const isInOunces = column.unit === 'oz' || column.samples.some((cell) => /oz/i.test(cell));
  return Boolean(TARGETS[key].usual) && !isInOunces && (middleOf(column, key) ?? Infinity) < 4;
}

/**
 * The reader's own matches, and the fields for which the file leaves a doubt.
 * @param {Table} table
 */
export function guessColumns({ columns, isOurs }) {
  /** @type {Matches} */
  const matches = {};
  /** @type {Set<ColumnKey>} */
  const doubts = new Set();
  const free = new Set(columns);
  /** @param {(column: Column, key: ColumnKey) => boolean} accepts */
  function assign(accepts) {
    for (const key of sortBy(KEYS, (key) => (FIRST_PICK.includes(key) ? FIRST_PICK.indexOf(key) : KEYS.length))) {
      if (matches[key]) continue;
      const named = [...free].filter(
        (column) => key in column.ranks && allowsUnit(column, key) && accepts(column, key),
      );
      const [best, next] = sortBy(named, ({ ranks }) => ranks[key]);
      if (!best) continue;
      matches[key] = best;
      free.delete(best);
      const isTied = next?.ranks[key] === best.ranks[key] && next.samples.join() !== best.samples.join();
      if (!isOurs && ((isTied && key !== 'notes') || holdsTinyValues(best, key))) doubts.add(key);
    }
  }
  /** @param {Column} column @param {ColumnKey} key */
  const meansMostly = ({ ranks }, key) => ranks[key] === Math.min(...Object.values(ranks));
  /** A numbering of the rows, under a header such as "Shot". @param {Column} column */
  const isNumbering = ({ samples, unit, ranks }) =>
    !unit && Number(ranks.timeS) > 0 && samples[0] === '1' && samples.every((cell) => /^\d+$/.test(cell));

  if (isOurs) assign(meansMostly);
  assign(
    (column, key) =>
      fitsContent(column, key) && !isNumbering(column) && (key !== 'beanName' || !('origin' in column.ranks)),
  );
  // The header alone decides where it has one meaning. Values that do not fit then go into the notes.
  assign(
    (column, key) =>
      meansMostly(column, key) &&
      (Object.keys(column.ranks).length === 1 || key === 'beanName' || key === 'notes') &&
      key !== 'roastLevel',
  );
  if (!matches.beanName && matches.origin) [matches.beanName, matches.origin] = [matches.origin, undefined];

  for (const key of KEYS) {
    const isMissing = !matches[key]?.samples.length;
    const rivals = [...free].filter((column) => column.isUnknown && allowsUnit(column, key));
    if (isMissing && !isOurs && rivals.some((column) => holdsUsualValues(column, key))) doubts.add(key);
  }
  if (matches.pulledAt && !fitsContent(matches.pulledAt, 'pulledAt') && matches.pulledAt.samples.length > 0)
    doubts.add('pulledAt');
  if (matches.pulledAt?.samples.length === 0) delete matches.pulledAt;
  if (matches.beanName?.samples.length === 0) delete matches.beanName;
  if (
    !matches.beanName &&
    [...free].some(
      (column) => column.isUnknown && fitsContent(column, 'beanName') && !fitsContent(column, 'pulledAt'),
    ) &&
    doubts.size > 0
  ) {
    doubts.add('beanName');
  }
  return { matches, doubts };
}

/** @param {string} text */
const shortened = (text) =>
  (text.length > 24 ? `${[...text.slice(0, 48)].slice(0, 23).join('')}…` : text).replace(/\s+/g, ' ');

/** @param {Column} column */
export const toOption = ({ index, label, samples }) => ({
  value: String(index),
  label: label.length <= 60 ? label : shortened(label),
  detail: [...new Set(samples)].slice(0, 3).map(shortened).join(' · ') || 'Empty',
});

/**
 * @param {Table} table
 * @param {ReturnType<typeof guessColumns>} guess
 * @param {Questions} questions
 * @returns {Matches}
 */
export function askColumns({ columns }, { matches, doubts }, questions) {
  const options = [...columns.map(toOption), { value: NONE, label: 'No column' }];
  /** @type {Matches} */
  const chosen = {};
  for (const key of KEYS) {
    const own = doubts.has(key) ? null : String(matches[key]?.index ?? NONE);
    const answer = questions.ask({ id: `column:${key}`, prompt: TARGETS[key].label, kind: 'one', options }, own);
    if (answer !== null && answer !== NONE) chosen[key] = columns[Number(answer)];
  }
  return chosen;
}
