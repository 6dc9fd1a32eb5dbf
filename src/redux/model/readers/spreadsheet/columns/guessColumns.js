// Matches the columns of anyone's log, by the words of their headers and by their content.
import sortBy from 'lodash/sortBy';

import { medianOf } from '@/redux/model/readers/foreign/median';
import {
  isAmount,
  isValue,
  readAmount,
  readDuration,
  withoutAsides,
} from '@/redux/model/readers/spreadsheet/notation/amounts';
import { meansAboveAll, namesField } from '@/redux/model/readers/spreadsheet/notation/headers';
import { TARGET_KEYS, TARGETS } from './targets';

/** @import { ColumnKey } from '@/redux/model/readers/spreadsheet/notation/headers' */
/** @import { Column, Matches } from './columns' */

/**
 * Who gets a column that two fields fit: "Time" is a duration first, and "Grinder" a name.
 * @type {ColumnKey[]}
 */
const FIRST_PICK = ['timeS', 'pulledAt', 'overall', 'grinderName', 'roastDate', 'roastLevel'];
const PICKING_ORDER = [...new Set([...FIRST_PICK, ...TARGET_KEYS])];

/** Below this a dose, yield or time is something else, such as a ratio, or 0.28 for 28 s. */
const LEAST_BELIEVABLE = 4;

/** @typedef {(column: Column, key: ColumnKey) => boolean} Test */

/** @param {Column} column @param {(cell: string) => boolean} test */
const mostCells = ({ samples }, test) => samples.length > 0 && samples.filter(test).length * 2 >= samples.length;

/** @type {Test} */
const allowsUnit = ({ unit }, key) => unit === null || (TARGETS[key].units?.includes(unit) ?? true);

/** @type {Test} */
const fitsContent = (column, key) => mostCells(column, (cell) => TARGETS[key].fits(cell, column));

/** @param {Column} column @param {ColumnKey} key */
const middleOf = ({ samples, unit }, key) =>
  medianOf(
    samples.map(withoutAsides).map((cell) => (key === 'timeS' ? readDuration(cell, unit) : readAmount(cell)).value),
  );

/** @type {Test} */
function hasUsualValues(column, key) {
  const { usual } = TARGETS[key];
  if (!usual) return key === 'grindSetting' && mostCells(column, (cell) => /^\d/.test(cell));
  const middle = middleOf(column, key) ?? 0;
  return middle >= usual[0] && middle <= usual[1];
}

/**
 * The ways in which a column becomes a field, the surest first.
 * @type {Test[]}
 */
const EVIDENCE = [
  // The header names it, and the content agrees. Beside an unknown word, the values must be the usual ones too.
  (column, key) =>
    key in column.ranks && fitsContent(column, key) && (!column.isUnknown || hasUsualValues(column, key)),
  // Names of brew methods need no header.
  (column, key) => key === 'method' && fitsContent(column, key),
  // The header can mean nothing else. Values that do not fit then go into the notes.
  (column, key) =>
    namesField(column) &&
    meansAboveAll(column, key) &&
    (key === 'beanName' || key === 'notes' || Object.keys(column.ranks).length === 1),
];

/**
 * Whether a column's values speak against its header.
 * @type {Test}
 */
function beliesHeader(column, key) {
  if (key === 'pulledAt') return column.samples.length > 0 && !fitsContent(column, key);
  const isInOunces = column.unit === 'oz' || column.samples.some((cell) => /oz/i.test(cell));
  return Boolean(TARGETS[key].usual) && !isInOunces && (middleOf(column, key) ?? Infinity) < LEAST_BELIEVABLE;
}

/**
 * Whether a column that no field took may be this one after all.
 * @type {Test}
 */
function mayBe(column, key) {
  if (!allowsUnit(column, key)) return false;
  if (TARGETS[key].usual && key in column.ranks) return column.samples.some((cell) => /^\d/.test(cell));
  if (!column.isUnknown || !fitsContent(column, key)) return false;
  if (key === 'pulledAt') return !column.samples.some(isAmount);
  if (key === 'beanName') return !fitsContent(column, 'pulledAt') && !mostCells(column, isValue);
  return Boolean(TARGETS[key].usual) && hasUsualValues(column, key);
}

/** @param {Column[]} columns */
function matchColumns(columns) {
  /** @type {Matches} */
  const matches = {};
  /** @type {Set<string>} */
  const doubts = new Set();
  let free = columns;
  for (const isEvidence of EVIDENCE) {
    for (const key of PICKING_ORDER.filter((unmatched) => !matches[unmatched])) {
      const named = free.filter((column) => allowsUnit(column, key) && isEvidence(column, key));
      const [best, next] = sortBy(named, ({ ranks }) => ranks[key]);
      if (!best) continue;
      matches[key] = best;
      free = free.filter((column) => column !== best);
      const isTied = next && next.ranks[key] === best.ranks[key] && next.samples.join() !== best.samples.join();
      if ((isTied && key !== 'notes') || beliesHeader(best, key)) doubts.add(key);
    }
  }

  // An empty column of dates or beans is as good as none: the user is asked for one date or bean.
  if (matches.pulledAt?.samples.length === 0) delete matches.pulledAt;
  if (matches.beanName?.samples.length === 0) delete matches.beanName;
  if (!matches.beanName && matches.origin?.samples.length) {
    matches.beanName = matches.origin;
    delete matches.origin;
  }
  // Among pour-overs, most of a column of durations reads as times of day.
  const open = matches.clock?.samples.some((cell) => /^0?0:/.test(cell)) ? [...free, matches.clock] : free;
  for (const key of TARGET_KEYS) {
    if (!matches[key]?.samples.length && open.some((column) => mayBe(column, key))) doubts.add(key);
  }
  return { matches, doubts, isExact: false };
}

/**
 * The file may have been imported when it was shorter. Where its first cells alone give a field another column,
 * the user is asked.
 * @param {Column[]} columns
 */
export function guessColumns(columns) {
  const guess = matchColumns(columns);
  for (let count = 1; columns.some(({ samples }) => samples.length > count); count *= 2) {
    const earlier = matchColumns(columns.map((column) => ({ ...column, samples: column.samples.slice(0, count) })));
    for (const [key, column] of Object.entries(earlier.matches)) {
      if (key !== 'method' && column?.id !== guess.matches[key]?.id && !earlier.doubts.has(key)) guess.doubts.add(key);
    }
  }
  return guess;
}
