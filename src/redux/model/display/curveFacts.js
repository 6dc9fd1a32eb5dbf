// What can be read from a curve. Each fact is a field, so that it is shown and compared like those of a shot.
import { t } from '@lingui/core/macro';
import max from 'lodash/max';
import mean from 'lodash/mean';
import round from 'lodash/round';

import { FIELD, fieldValue } from '@/redux/model/records/fields';
import { samplesOf, SERIES_KEYS } from '@/redux/model/values/samples';
import { byNumber } from './comparison';
import { formatValue } from './format';

/** @import { Field } from '@/redux/model/records/fields' */
/** @import { Series, SeriesKey } from '@/redux/model/values/samples' */
/** @import { Display } from './format' */

/** @type {Record<SeriesKey, Field>} */
const SERIES_FIELDS = {
  weightG: FIELD.weightG,
  flowGPerS: { key: 'flowGPerS', label: () => t`Flow`, kind: 'number', unit: 'g/s' },
  pressureBar: FIELD.pressureBar,
  tempC: FIELD.tempC,
};

/** Flow is the slope of the weight over this long before and after, which evens out single drops. */
const FLOW_REACH_S = 1;

/**
 * The slope of the line that fits some points best.
 * @param {number[][]} points
 */
function slopeOf(points) {
  const [meanX, meanY] = [0, 1].map((axis) => mean(points.map((point) => point[axis])));
  return mean(points.map(([x, y]) => (x - meanX) * (y - meanY))) / mean(points.map(([x]) => (x - meanX) ** 2));
}

/**
 * The curve with the flow that follows from its weight, unless it has one of its own.
 * @param {Series} curve
 * @returns {Series}
 */
export function withFlow(curve) {
  const { stepS, weightG } = curve;
  if (!weightG || curve.flowGPerS) return curve;
  const reach = Math.max(1, Math.round(FLOW_REACH_S / stepS));
  const flowGPerS = weightG.map((grams, step) => {
    const near = weightG
      .slice(Math.max(0, step - reach), step + reach + 1)
      .flatMap((each, at) => (each === null ? [] : [[at * stepS, each]]));
    return grams === null || near.length < 2 ? null : round(Math.max(0, slopeOf(near)), 2);
  });
  return { ...curve, flowGPerS };
}

/**
 * The series that any of some curves has, with each curve's samples.
 * @param {Series[]} curves
 */
export const linesOf = (curves) =>
  SERIES_KEYS.filter((key) => curves.some((curve) => curve[key])).map((key) => ({
    key,
    field: SERIES_FIELDS[key],
    samples: curves.map((curve) => samplesOf(curve, key)),
  }));

/**
 * @param {Series} curve
 * @param {SeriesKey} key
 * @param {number} seconds
 * @returns {number | null} null where nothing was measured.
 */
export function readingAt(curve, key, seconds) {
  const step = round(seconds / curve.stepS, 6);
  const [from = null, to = null] = [curve[key]?.[Math.floor(step)], curve[key]?.[Math.ceil(step)]];
  if (from === null || to === null) return null;
  const value = from + (to - from) * (step % 1);
  // A scale or a sensor at rest can read a little below zero.
  return Math.max(0, value);
}

/**
 * When the weight passed some grams for good. It is unknown if that happened in a gap.
 * @param {Series} curve
 * @param {number} grams
 */
function timeTo({ stepS, weightG = [] }, grams) {
  const step = weightG.map((each) => each !== null && each < grams).lastIndexOf(true);
  const [from = null, to = null] = [weightG[step], weightG[step + 1]];
  return from === null || to === null ? null : round((step + (grams - from) / (to - from)) * stepS, 1);
}

/**
 * In tenths, since a finer difference between two peaks is noise.
 * @type {(key: SeriesKey, label: () => string) => Field}
 */
const peak = (key, label) => ({
  ...SERIES_FIELDS[key],
  label,
  derive(curve) {
    const value = max(curve[key]) ?? null;
    return value && round(value, 1);
  },
});

/** @type {Field[]} */
const CURVE_FACTS = [
  ...[10, 20, 30].map((grams) => ({
    ...FIELD.timeS,
    key: `timeTo${grams}`,
    label: () => t`Time to ${grams} g`,
    derive: (/** @type {Series} */ curve) => timeTo(curve, grams),
  })),
  peak('flowGPerS', () => t`Peak flow`),
  peak('pressureBar', () => t`Peak pressure`),
  peak('tempC', () => t`Peak temperature`),
];

/** @param {Series[]} curves */
const factsOf = (curves) => CURVE_FACTS.filter((fact) => curves.some((curve) => fieldValue(fact, curve) !== null));

/**
 * @param {Series} curve
 * @param {Display} display
 * @returns {[label: string, value: string][]}
 */
export const listCurveFacts = (curve, display) =>
  factsOf([curve]).map((fact) => [fact.label(), formatValue(fact, fieldValue(fact, curve), display)]);

/**
 * The facts of two curves side by side, with current − reference.
 * @param {Series} reference
 * @param {Series} current
 * @param {Display} display
 */
export const compareCurves = (reference, current, display) =>
  factsOf([reference, current]).map((fact) => byNumber(fact, [reference, current], display));
