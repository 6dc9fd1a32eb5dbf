// A run is a series of readings without a jump, as coffee alone would give. Knocks, tares and false readings end one.
import range from 'lodash/range';

import { indexAt, LONGEST_GAP_S } from '@/redux/model/values/samples';

/** @import { Sample } from '@/redux/model/values/samples' */

/** Vibration and single drops move a reading by up to this much. */
export const JITTER_G = 1.3;

/** No espresso runs faster. */
export const FASTEST_G_PER_S = 15;

/** Packets that were held up arrive at once, though they were weighed about this far apart. */
const USUAL_INTERVAL_S = 0.05;

const RISE_READINGS = 3;

/** The most that one large drop weighs. */
export const DROP_G = 0.35;

/** @param {number[]} values At least one. */
export function medianOf(values) {
  const sorted = [...values].sort((a, b) => a - b);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

/** @param {Sample[]} samples At least one. */
export const lastOf = (samples) => samples[samples.length - 1];

/** @param {Sample[]} run */
export const durationOf = (run) => lastOf(run)[0] - run[0][0];

/**
 * Both ends count.
 * @param {Sample[]} samples
 * @param {number} fromS
 * @param {number} toS
 */
export const between = (samples, fromS, toS) => samples.slice(indexAt(samples, fromS), indexAt(samples, toS + 1e-6));

/**
 * Whether a reading jumps to exactly zero. A tare does that, however little it takes away.
 * @param {number} beforeG
 * @param {number} grams
 */
export const isTare = (beforeG, grams) => Math.abs(grams) < 0.05 && Math.abs(beforeG) > DROP_G;

/**
 * @param {Sample} before
 * @param {Sample} reading
 */
export function follows([beforeS, beforeG], [seconds, grams]) {
  const [interval, change] = [Math.max(seconds - beforeS, USUAL_INTERVAL_S), grams - beforeG];
  const isReachable = change >= -JITTER_G && change <= JITTER_G + FASTEST_G_PER_S * interval;
  return interval <= LONGEST_GAP_S && isReachable && !isTare(beforeG, grams);
}

/**
 * On a quick scale, poured milk or a pressing hand adds too little between two readings to show. It shows over several.
 * @param {Sample[]} run
 * @param {Sample} reading
 */
function risesTooFast(run, [seconds, grams]) {
  const [beforeS, beforeG] = run[run.length - RISE_READINGS] ?? [seconds, grams];
  return grams - beforeG > JITTER_G + FASTEST_G_PER_S * Math.max(seconds - beforeS, RISE_READINGS * USUAL_INTERVAL_S);
}

/** @param {Sample[]} readings */
export function splitIntoRuns(readings) {
  /** @type {Sample[][]} */
  const runs = [];
  for (const reading of readings) {
    const run = runs[runs.length - 1];
    if (run && follows(lastOf(run), reading) && !risesTooFast(run, reading)) run.push(reading);
    else runs.push([reading]);
  }
  return runs;
}

/**
 * Fills each silence after which the weight is the same. It hid nothing, and some scales send only changes.
 * @param {Sample[]} readings
 * @returns {Sample[]}
 */
export const withStillGapsFilled = (readings) =>
  readings.flatMap((reading, at) => {
    const [[seconds, grams], [nextS, nextG]] = [reading, readings[at + 1] ?? reading];
    if (nextS - seconds <= LONGEST_GAP_S || Math.abs(nextG - grams) > DROP_G) return [reading];
    const held = range(Math.max(seconds, -1) + 0.25, Math.max(nextS - 0.1, -0.75), 0.25);
    return [reading, ...held.map((heldS) => /** @type {Sample} */ ([heldS, grams]))];
  });

/**
 * The weight and the flow at one end of a run. They come from medians over a second, so a stray reading does not count.
 * @param {Sample[]} run
 * @param {'start' | 'end'} side
 */
export function edgeOf(run, side) {
  const [seconds] = side === 'start' ? run[0] : lastOf(run);
  const near = between(run, seconds - 1, seconds + 1);
  const half = Math.ceil(near.length / 2);
  const slopes = near.slice(half).flatMap(([toS, toG], at) => {
    const [fromS, fromG] = near[at];
    return toS - fromS > 0.1 ? (toG - fromG) / (toS - fromS) : [];
  });
  const flow = slopes.length > 0 ? Math.max(0, medianOf(slopes)) : 0;
  return { seconds, flow, grams: medianOf(near.map(([atS, grams]) => grams + flow * (seconds - atS))) };
}
