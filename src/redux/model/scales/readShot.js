// The rules that turn a scale's readings into a shot. They look at all readings so far, so a later one can correct
// what an earlier one suggested.
import clamp from 'lodash/clamp';
import round from 'lodash/round';

import { isInGap, LONGEST_GAP_S, valueAt } from '@/redux/model/values/samples';
import { DRIPPING_G_PER_S, followCup, SMALLEST_SHOT_G } from './followCup';
import { between, edgeOf, lastOf, medianOf } from './runs';

/** @import { Sample } from '@/redux/model/values/samples' */

/**
 * @typedef {object} WeighedShot
 * @property {Sample[]} track
 * @property {number} zeroG
 * @property {number | null} firstDripS
 * @property {number | null} flowEndS The last moment of flow so far. Like the first drip, it is null if it was not measured.
 * @property {boolean} hasEnded The flow has stopped for long enough to end the shot.
 * @property {number} weightG In the cup, at the track's end.
 * @property {number} flowGPerS
 * @property {boolean} hasCoffee More is in the cup than a scale drifts by.
 * @property {boolean} isUnheard More coffee may have run while the scale was not heard.
 * @property {boolean} isOver Later readings can change nothing.
 */

/** The longest time that a shot can have. */
export const LONGEST_RECORDING_S = 300;

const FIRST_DRIP_G = 0.3;

/** A scale can drift by a gram, so a first drip counts once this much has followed. */
const SURELY_COFFEE_G = 1.5;

/** Drips after the end of the flow add no more than this. */
const MOST_DRIPS_G = 2;

/** A jump in mid-flow may be a tare, until the flow has had this long to show again. */
const PULLED_AWAY_S = 6;

const SETTLED_G_PER_S = 0.1;
const USUAL_DOSE_G = 18;

/** Until it has been still for this many times `stillnessFor`, a shot that seemed to have ended can go on. */
const TIMES_UNTIL_OVER = 5;

/**
 * For how many seconds the weight has to be still. The less is in the cup, the likelier a pause is only a stall.
 * @param {number} grams
 * @param {number} doseG
 */
function stillnessFor(grams, doseG) {
  if (grams < SMALLEST_SHOT_G) return 60;
  return grams < 1.8 * doseG ? 7 : 3;
}

/**
 * Each weight becomes the median of itself and its neighbours.
 * @param {Sample[]} track
 * @returns {Sample[]}
 */
const smoothed = (track) =>
  track.map(([seconds, grams], at) => {
    const [before, after] = [track[at - 1]?.[1] ?? grams, track[at + 1]?.[1] ?? grams];
    return [seconds, Math.max(Math.min(before, after), Math.min(Math.max(before, after), grams))];
  });

/**
 * The time from which the weight stays at or above some grams.
 * @param {Sample[]} track
 * @param {number} grams
 */
function timeOfPassing(track, grams) {
  let at = track.length - 1;
  while (at > 0 && track[at - 1][1] >= grams - 0.005) at -= 1;
  return track[at][0];
}

/**
 * The time at which the weight first reaches some grams.
 * @param {Sample[]} track
 * @param {number} grams
 */
const timeOfReaching = (track, grams) => (track.find(([, each]) => each >= grams) ?? lastOf(track))[0];

/**
 * Finds the last moment of flow before the shot was over.
 * @param {Sample[]} track
 * @param {number} doseG
 * @returns {{ flowedS: number | null, overS: number | null, drippingGPerS: number }}
 */
function scanFlow(track, doseG) {
  /** @type {number | null} */
  let flowedS = null;
  let drippingGPerS = SETTLED_G_PER_S;
  /** A median, since jitter would pass for flow. @param {number} seconds */
  const levelAt = (seconds) => {
    const near = between(track, seconds - 0.5, seconds + 0.5);
    return near.length > 2 ? medianOf(near.map(([, grams]) => grams)) : valueAt(track, seconds);
  };
  const levels = [];
  for (let step = 0; step / 2 <= lastOf(track)[0]; step += 1) {
    const [seconds, grams] = [step / 2, levelAt(step / 2)];
    levels.push(grams);
    const flow = (grams - (levels[step - 4] ?? grams)) / 2;
    // A choked shot never does more than drip, so its own pace is the measure.
    drippingGPerS = clamp(flow / 2, drippingGPerS, DRIPPING_G_PER_S);
    if (flow >= drippingGPerS || isInGap(track, seconds)) flowedS = seconds;
    const stillS = stillnessFor(grams, doseG);
    const isStill = grams - levels[step - 2 * stillS] < SETTLED_G_PER_S * stillS;
    if (flowedS !== null && isStill && seconds - flowedS > TIMES_UNTIL_OVER * stillS)
      return { flowedS, overS: seconds, drippingGPerS };
  }
  return { flowedS, overS: null, drippingGPerS };
}

/**
 * The weight at the track's end: a median over the last second if that was still, or else the latest.
 * @param {Sample[]} track
 */
function finalWeightOf(track) {
  const { seconds, grams, flow } = edgeOf(track, 'end');
  const latest = medianOf(track.slice(-3).map(([, each]) => each));
  const isLastDrop =
    latest > grams && between(track, seconds - 1, seconds - 0.3).every(([, each]) => each < latest - 0.15);
  const mostG = Math.max(...between(track, seconds - 1, seconds).map(([, each]) => each));
  return clamp(flow <= DRIPPING_G_PER_S && isLastDrop ? latest : grams, 0, Math.max(0, mostG));
}

/**
 * @param {Sample[]} readings In order, with Start at 0 s.
 * @param {{ doseG?: number | null, resumedAtS?: number[] }} [shot]
 * @returns {WeighedShot | null} null until there is a reading after Start.
 */
export function readShot(readings, { doseG, resumedAtS = [] } = {}) {
  const cup = followCup(readings, resumedAtS);
  if (cup.track.length === 0) return null;
  const dose = doseG || USUAL_DOSE_G;
  const { flowedS, overS, drippingGPerS } = scanFlow(cup.track, dose);
  const track = smoothed(between(cup.track, 0, overS ?? Infinity));
  const [lastS] = lastOf(track);
  const weightG = finalWeightOf(track);

  /** @param {number} seconds */
  const wasStillFor = (seconds) =>
    lastS >= seconds &&
    !isInGap(track, lastS - seconds) &&
    weightG - edgeOf(between(track, 0, Math.max(track[0][0], lastS - seconds)), 'end').grams <
      SETTLED_G_PER_S * seconds;
  /** @param {number} seconds What happened just before it was not measured. */
  function unlessAfterGap(seconds) {
    const isAtResume = resumedAtS.some((resumedS) => seconds >= resumedS && seconds < resumedS + 0.5);
    return isAtResume || isInGap(track, seconds - 0.001) ? null : round(seconds, 1);
  }

  const hasCoffee = weightG >= SURELY_COFFEE_G;
  const flowGPerS = edgeOf(track, 'end').flow;
  const awayS = lastOf(readings)[0] - lastS;
  const isLifted =
    cup.isAway &&
    !cup.isUnheard &&
    weightG >= SMALLEST_SHOT_G &&
    (flowGPerS <= DRIPPING_G_PER_S || awayS > PULLED_AWAY_S);
  const hasEnded = hasCoffee && (isLifted || overS !== null || wasStillFor(stillnessFor(weightG, dose)));
  const flowedG = Math.min(weightG, valueAt(track, flowedS ?? 0));
  const endG = Math.max(flowedG - drippingGPerS, weightG - MOST_DRIPS_G);
  const isCutOff = isLifted && flowGPerS > DRIPPING_G_PER_S;
  return {
    track,
    zeroG: cup.zeroG,
    firstDripS: hasCoffee ? unlessAfterGap(timeOfPassing(track, FIRST_DRIP_G)) : null,
    hasEnded,
    flowEndS: hasCoffee ? unlessAfterGap(isCutOff ? lastS : timeOfReaching(track, endG)) : null,
    weightG: round(weightG, 1),
    flowGPerS: awayS > LONGEST_GAP_S + 1 ? 0 : flowGPerS,
    hasCoffee,
    isUnheard: cup.isUnheard,
    isOver: overS !== null,
  };
}
