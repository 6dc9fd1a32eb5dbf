// A bean's shots in order, as a table and as chart points. Nothing here ranks or predicts.
import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import min from 'lodash/min';

import { FIELD } from './fields';
import { formatAmount, formatRatio, formatValue } from './format';
import { formatDifference, parseNumber, ratioOf } from './numbers';
import { countOf, MISSING } from './text';

/** @import { Display } from './format' */
/**
 * @typedef {Pick<import('./records').Shot, 'id' | 'pulledAt' | 'utcOffsetMinutes' | 'grinderId' | 'grindSetting'
 *   | 'doseG' | 'yieldG' | 'timeS' | 'overall'>} DialInShot
 */
/** @typedef {{ id: string, x: number, y: number | null }} Point */

/**
 * @typedef {object} Measure
 * @property {string} label
 * @property {string} [unit]
 * @property {(shot: DialInShot) => any} valueOf
 * @property {(value: any, display: Display) => string} format Without the unit.
 */

/**
 * @param {'doseG' | 'yieldG' | 'timeS' | 'overall'} key
 * @returns {Measure}
 */
const measureOf = (key) => ({
  label: FIELD[key].label,
  unit: FIELD[key].unit,
  valueOf: (shot) => shot[key],
  format: (value, display) => formatAmount(FIELD[key], value, display),
});

/** @satisfies {Record<string, Measure>} */
export const MEASURES = {
  grind: /** @type {Measure} */ ({
    label: 'Grind',
    valueOf: (shot) => shot.grindSetting,
    format: (text) => text ?? MISSING,
  }),
  dose: measureOf('doseG'),
  yield: measureOf('yieldG'),
  time: measureOf('timeS'),
  ratio: /** @type {Measure} */ ({ label: 'Ratio', valueOf: ratioOf, format: (ratio) => formatRatio(ratio) }),
  overall: measureOf('overall'),
};

/**
 * @param {string | number | null} before
 * @param {string | number | null} value
 */
function differs(before, value) {
  if (before === null || value === null) return false;
  return typeof value === 'number' ? formatDifference(Number(before), value, 0).changed : before !== value;
}

/**
 * One row of the dial-in table.
 * @param {DialInShot} shot
 * @param {DialInShot | undefined} before
 * @param {Display} display
 */
export const dialInCells = (shot, before, display) =>
  Object.values(MEASURES).map(({ label, valueOf, format }) => ({
    label,
    text: format(valueOf(shot), display),
    changed: before !== undefined && differs(valueOf(before), valueOf(shot)),
  }));

/**
 * A measure over successive shots.
 * @param {DialInShot[]} shots Oldest first.
 * @param {Measure} measure
 * @param {number} [firstNumber]
 * @returns {Point[]}
 */
export const pointsOver = (shots, measure, firstNumber = 1) =>
  shots.map((shot, index) => ({ id: shot.id, x: firstNumber + index, y: measure.valueOf(shot) }));

/**
 * Time against grind, apart for each grinder, since their scales differ.
 * @param {DialInShot[]} shots
 */
export function grindPoints(shots) {
  const plotted = shots
    .map((shot) => ({
      id: shot.id,
      grinderId: shot.grinderId,
      x: parseNumber(shot.grindSetting ?? '') ?? NaN,
      y: shot.timeS,
    }))
    .filter(({ x, y }) => Number.isFinite(x) && y !== null);
  return {
    grinders: Object.values(groupBy(plotted, 'grinderId')).map((points) => ({
      grinderId: points[0].grinderId,
      points,
    })),
    leftOut: shots.length - plotted.length,
  };
}

/**
 * How much of a bag the logged doses account for.
 * @param {{ bagWeightG: number | null }} bean
 * @param {number} gramsLogged
 * @param {Display} display
 */
export function describeBag({ bagWeightG }, gramsLogged, display) {
  const grams = (/** @type {number} */ value) => formatValue(FIELD.bagWeightG, value, display);
  const logged = `${grams(gramsLogged)} logged`;
  if (bagWeightG === null) return { logged, left: null };
  const left = bagWeightG - gramsLogged;
  return {
    logged,
    left: left > -1e-9 ? `${grams(Math.max(left, 0))} left` : `${grams(-left)} more than the bag weight`,
  };
}

const SPOKEN_POINTS = 12;

/**
 * A chart's facts as text: each point when they are few, otherwise their range.
 * @param {Point[]} points
 * @param {Measure} measure
 * @param {'shot' | 'grind'} across
 * @param {string | undefined} bestId
 * @param {Display} display
 */
export function describeSeries(points, measure, across, bestId, display) {
  const amount = (/** @type {number | null | undefined} */ value) =>
    value === null ? 'blank' : `${measure.format(value, display)} ${measure.unit ?? ''}`.trimEnd();
  const speak = (/** @type {Point} */ { id, x, y }) =>
    `${across} ${x}, ${amount(y)}${id === bestId ? ', marked best' : ''}`;
  const title = `${measure.label} by ${across}`;
  if (points.length <= SPOKEN_POINTS) return `${title}: ${points.map(speak).join('; ')}.`;

  const values = points.flatMap(({ y }) => y ?? []);
  const range = `${countOf(values.length, 'shot')}, from ${amount(min(values))} to ${amount(max(values))}`;
  const named = points.filter(({ id }, index) => id === bestId || index === 0 || index === points.length - 1);
  return `${title}: ${range}; ${named.map(speak).join('; ')}. The table lists every shot.`;
}
