// Decides which column is which, from its header and its content.
import sortBy from 'lodash/sortBy';

import { CSV_HEADERS } from '@/redux/model/formats/csvFormat';
import { medianOf } from '@/redux/model/readers/foreign/median';
import { readAmount, readDuration } from './amounts';
import { isAmount, TARGET_KEYS, TARGETS } from './targets';

/** @import { ColumnKey } from './headers' */
/** @import { Column, Table } from './table' */
/** @typedef {Partial<Record<ColumnKey, Column>>} Matches */
/** @typedef {{ matches: Matches, doubts: Set<ColumnKey> }} Guess `doubts` are the fields that the user must settle. */

/**
 * Who gets a column that two fields fit: "Time" is a duration first, and "Grinder" a name.
 * @type {ColumnKey[]}
 */
const FIRST_PICK = ['timeS', 'pulledAt', 'overall', 'grinderName', 'roastDate', 'roastLevel'];
const PICKING_ORDER = [...new Set([...FIRST_PICK, ...TARGET_KEYS])];

/** Below this a dose, yield or time is something else, such as a ratio, or 0.28 for 28 s. */
const LEAST_BELIEVABLE = 4;

/** @param {Column} column @param {ColumnKey} key */
const allowsUnit = ({ unit }, key) => unit === null || (TARGETS[key].units?.includes(unit) ?? true);

/** @param {Column} column @param {ColumnKey} key */
const fitsContent = ({ samples }, key) =>
  samples.length > 0 && samples.filter(TARGETS[key].fits).length * 2 >= samples.length;

/**
 * Whether the header decides by itself. Values that do not fit then go into the notes.
 * @param {Column} column
 * @param {ColumnKey} key
 */
function hasClearHeader({ ranks }, key) {
  if (key === 'beanName' || key === 'notes') return ranks[key] === Math.min(...Object.values(ranks));
  return Object.keys(ranks).length === 1;
}

/** @param {Column} column @param {ColumnKey} key */
const middleOf = ({ samples, unit }, key) =>
  medianOf(samples.map((cell) => (key === 'timeS' ? readDuration(cell, unit) : readAmount(cell)).value));

/**
 * Whether a column that no field took may be this one after all.
 * @param {Column} column
 * @param {ColumnKey} key
 */
function mayBe(column, key) {
  const { usual } = TARGETS[key];
  if (!allowsUnit(column, key)) return false;
  if (key === 'timeS' && key in column.ranks) return column.samples.some((cell) => /\d/.test(cell));
  if (!column.isUnknown || !(usual || key === 'pulledAt') || !fitsContent(column, key)) return false;
  if (!usual) return !column.samples.some(isAmount);
  const middle = middleOf(column, key) ?? 0;
  return middle >= usual[0] && middle <= usual[1];
}

/**
 * Whether a column's values speak against its header.
 * @param {Column} column
 * @param {ColumnKey} key
 */
function beliesHeader(column, key) {
  if (key === 'pulledAt') return column.samples.length > 0 && !fitsContent(column, key);
  const isInOunces = column.unit === 'oz' || column.samples.some((cell) => /oz/i.test(cell));
  return Boolean(TARGETS[key].usual) && !isInOunces && (middleOf(column, key) ?? Infinity) < LEAST_BELIEVABLE;
}

/**
 * @param {Column[]} columns
 * @returns {Guess}
 */
function matchOwnHeaders(columns) {
  const keys = new Map(Object.entries(CSV_HEADERS).map(([key, header]) => [String(header), key]));
  const pairs = columns.map((column) => /** @type {const} */ ([keys.get(column.label.toLowerCase()) ?? '', column]));
  return { matches: Object.fromEntries(pairs.filter(([key]) => key in TARGETS).reverse()), doubts: new Set() };
}

/**
 * @param {Table} table
 * @returns {Guess}
 */
export function guessColumns({ columns, isOurs }) {
  if (isOurs) return matchOwnHeaders(columns);
  /** @type {Guess} */
  const { matches, doubts } = { matches: {}, doubts: new Set() };
  let free = columns;
  for (const accepts of [fitsContent, hasClearHeader]) {
    for (const key of PICKING_ORDER.filter((unmatched) => !matches[unmatched])) {
      const named = free.filter((column) => key in column.ranks && allowsUnit(column, key) && accepts(column, key));
      const [best, next] = sortBy(named, ({ ranks }) => ranks[key]);
      if (!best) continue;
      matches[key] = best;
      free = free.filter((column) => column !== best);
      const isTied = next?.ranks[key] === best.ranks[key] && next.samples.join() !== best.samples.join();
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
  for (const key of TARGET_KEYS) {
    if (!matches[key]?.samples.length && free.some((column) => mayBe(column, key))) doubts.add(key);
  }
  const hasUnknownWords = free.some(
    (column) => column.isUnknown && fitsContent(column, 'beanName') && !fitsContent(column, 'pulledAt'),
  );
  if (!matches.beanName && hasUnknownWords) doubts.add('beanName');
  return { matches, doubts };
}
