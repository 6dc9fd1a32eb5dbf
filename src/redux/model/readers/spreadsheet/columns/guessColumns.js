// Matches the columns of anyone's log, by the words of their headers and by their content.
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import without from 'lodash/without';

import { usualOf } from '@/redux/model/readers/foreign/usualOf';
import { isAmount, isValue, readFigure, withoutAsides } from '@/redux/model/readers/spreadsheet/notation/amounts';
import { isClosestMeaning, namesField } from '@/redux/model/readers/spreadsheet/notation/headers';
import { FIGURE_KEYS, TARGET_KEYS, TARGETS } from './targets';

/** @import { ColumnKey } from '@/redux/model/readers/spreadsheet/notation/headers' */
/** @import { Column, Matches } from './columns' */

/** Some fields choose their columns first, so that "Time" is a duration and "Grinder" a name where the values fit. */
const FIRST = /** @type {ColumnKey[]} */ (['timeS', 'pulledAt', 'overall', 'grinderName', 'roastDate', 'roastLevel']);

/** The fields to ask about for a header such as "Which grinder?". The first that fits is the likeliest. */
const ASKED_ORDER = without(TARGET_KEYS, 'notes', 'clock', 'grindSetting').concat('grindSetting');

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
const medianIn = ({ samples, unit }, key) => usualOf(samples.map((cell) => readFigure(key, withoutAsides(cell), unit)));

/** @type {Test} */
function hasUsualValues(column, key) {
  const { usual } = TARGETS[key];
  if (!usual) return key === 'grindSetting' && mostCells(column, (cell) => /^\d/.test(cell));
  const median = medianIn(column, key) ?? 0;
  return median >= usual[0] && median <= usual[1];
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
    isClosestMeaning(column, key) &&
    (key === 'beanName' || key === 'notes' || Object.keys(column.ranks).length === 1),
];

/**
 * Whether a column's values contradict its header.
 * @type {Test}
 */
function contradictsHeader(column, key) {
  if (key === 'pulledAt') return column.samples.length > 0 && !fitsContent(column, key);
  const isInOunces = column.unit === 'oz' || column.samples.some((cell) => /oz/i.test(cell));
  return FIGURE_KEYS.includes(key) && !isInOunces && (medianIn(column, key) ?? Infinity) < LEAST_BELIEVABLE;
}

/**
 * Whether a column that no field took may hold this field after all. The user is then asked.
 * @type {Test}
 */
function mayBe(column, key) {
  if (!allowsUnit(column, key)) return false;
  if (FIGURE_KEYS.includes(key) && key in column.ranks) return column.samples.some((cell) => /^\d/.test(cell));
  if (!column.isUnknown || !fitsContent(column, key)) return false;
  if (key === 'pulledAt') return !column.samples.some(isAmount);
  if (key === 'beanName') return !fitsContent(column, 'pulledAt') && !mostCells(column, isValue);
  return FIGURE_KEYS.includes(key) && hasUsualValues(column, key);
}

/** @param {Column[]} columns */
export function guessColumns(columns) {
  /** @type {Matches} */
  const matches = {};
  /** @type {Set<string>} */
  const doubts = new Set();
  let free = columns;
  for (const isEvidence of EVIDENCE) {
    for (const key of union(FIRST, TARGET_KEYS).filter((unmatched) => !matches[unmatched])) {
      const named = free.filter((column) => allowsUnit(column, key) && isEvidence(column, key));
      const [best, next] = sortBy(named, ({ ranks }) => ranks[key]);
      if (!best) continue;
      matches[key] = best;
      free = free.filter((column) => column !== best);
      const isTied = next && next.ranks[key] === best.ranks[key] && next.samples.join() !== best.samples.join();
      if ((isTied && key !== 'notes') || contradictsHeader(best, key)) doubts.add(key);
    }
  }

  // An empty column of dates or beans is as good as none: the user is asked for one date or bean.
  for (const key of ['pulledAt', 'beanName']) if (matches[key]?.samples.length === 0) delete matches[key];
  if (!matches.beanName && matches.origin?.samples.length) {
    matches.beanName = matches.origin;
    delete matches.origin;
  }
  // Pour-over times such as "3:10" read as times of day. A shot's time among them shows what they are.
  const open = matches.clock?.samples.some((cell) => /^(0?0:|\d\d ?s?$)/.test(cell)) ? [...free, matches.clock] : free;
  for (const key of TARGET_KEYS) {
    if (!matches[key]?.samples.length && open.some((column) => mayBe(column, key))) doubts.add(key);
  }
  for (const column of free.filter(({ isUnknown }) => isUnknown)) {
    const named = ASKED_ORDER.filter((key) => !matches[key] && column.mentions?.includes(key));
    const fitting = named.find((key) => allowsUnit(column, key) && fitsContent(column, key));
    if (fitting) doubts.add(fitting);
  }
  return { matches, doubts, isExact: false };
}
