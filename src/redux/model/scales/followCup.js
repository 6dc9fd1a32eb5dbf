// What is in the cup over time, from what the scale reads. The two differ by the scale's zero, and by whatever else
// touches the scale: a hand, a spoon, the cup being set down or lifted.
import { indexAt, LONGEST_GAP_S } from '@/redux/model/values/samples';
import {
  between,
  DROP_G,
  durationOf,
  edgeOf,
  FASTEST_G_PER_S,
  isTare,
  JITTER_G,
  lastOf,
  medianOf,
  splitIntoRuns,
  withStillGapsFilled,
} from './runs';

/** @import { Sample } from '@/redux/model/values/samples' */

/**
 * @typedef {object} Cup
 * @property {Sample[]} track The grams of coffee, with a gap wherever the readings say nothing about them.
 * @property {number} zeroG What the scale now reads with no coffee in the cup.
 * @property {boolean} isAway The cup has been lifted, or something rests on it.
 * @property {boolean} isUnheard The readings broke off after the track's end, so more coffee may have run.
 */

/** With less, a pause is taken for a bloom, and not for the shot's end. */
export const SMALLEST_SHOT_G = 8;

/** Slower than this, coffee drips and does not flow. */
export const DRIPPING_G_PER_S = 0.25;

/** A shorter run is noise, even if it fits. */
const SHORTEST_RUN_S = 0.6;

/** A run that does not fit is believed only once it has lasted this long. */
const LASTING_S = 2;

/** Up to this much, a jump in mid-flow can be coffee: a gush, or a scale that catches up. */
const LARGEST_GUSH_G = 10;

/** A jump leaves a scale swinging for about this long. */
const SWING_S = 0.5;

/** A hand touches the cup up to this long before it lifts it. */
const HANDLING_S = 2.5;

/** Drops add no more than this to a settled weight in that time. */
const LAST_DROPS_G = 0.5;

/** @param {Sample[]} samples */
const gramsOf = (samples) => samples.map(([, grams]) => grams);

/**
 * The weight at Start.
 * @param {Sample[]} run
 */
function zeroOf(run) {
  const first = indexAt(run, 0);
  return Math.abs(run[first][1]) < 0.15 ? 0 : medianOf(gramsOf(run.slice(indexAt(run, -0.5), first + 3)));
}

/**
 * The track without what a hand added just before a jump.
 * @param {Sample[]} track
 */
function beforeHandling(track) {
  const [endS] = lastOf(track);
  /** @param {number} length */
  const strays = (length) => {
    const earlier = track.slice(0, length).filter(([seconds]) => seconds < track[length - 1][0] - 0.15);
    if (earlier.length === 0) return false;
    const { seconds, grams, flow } = edgeOf(earlier, 'end');
    return Math.abs(track[length - 1][1] - grams - flow * (track[length - 1][0] - seconds)) > LAST_DROPS_G;
  };
  // A slow press looks like flow, except that the weight had settled before it.
  for (let length = track.length; length > 1 && track[length - 1][0] > endS - HANDLING_S; length -= 1) {
    const [seconds, grams] = track[length - 1];
    const second = gramsOf(between(track, seconds - 1, seconds));
    const hadSettled = second.length > 2 && Math.max(...second) - Math.min(...second) <= DRIPPING_G_PER_S;
    if (hadSettled && Math.abs(lastOf(track)[1] - grams) > LAST_DROPS_G) return track.slice(0, length);
    if (hadSettled) return track;
  }
  let { length } = track;
  while (length > 1 && track[length - 1][0] > endS - SWING_S && strays(length)) length -= 1;
  return track.slice(0, length);
}

/**
 * Whether flow alone explains how the weight got from the track's end to a run.
 * @param {Pick<Cup, 'track' | 'zeroG'>} cup
 * @param {Sample[]} run
 * @param {number} unheardS How long the scale was not heard in between. Anything may have flowed then.
 */
function continues({ track, zeroG }, run, unheardS) {
  const [from, to] = [edgeOf(track, 'end'), edgeOf(run, 'start')];
  const change = to.grams - zeroG - from.grams;
  const most = 1.5 * Math.max(from.flow, to.flow) * (to.seconds - from.seconds) + FASTEST_G_PER_S * unheardS;
  return (
    change >= -JITTER_G && change <= JITTER_G + most && !isTare(from.grams + zeroG, medianOf(gramsOf(run.slice(0, 3))))
  );
}

/**
 * Whether a run starts with a tare that took some coffee away, and more follows at once.
 * @param {Cup} cup
 * @param {Sample[]} run
 */
function isTaredInFlow({ track }, run) {
  const [[seconds, grams], { flow }] = [lastOf(track), edgeOf(run, 'start')];
  const gapS = run[0][0] - seconds;
  return grams >= 0.2 && flow > DRIPPING_G_PER_S && gapS < SWING_S && Math.abs(run[0][1]) < DROP_G + 2 * flow * gapS;
}

/**
 * The cup after a lasting jump, or null when the run is not of the cup alone.
 * @param {Cup} cup Up to the jump.
 * @param {Sample[]} run
 * @returns {{ zeroG: number, run: Sample[] } | null}
 */
function afterJump(cup, run) {
  const { track, zeroG } = cup;
  const steady = run.slice(indexAt(run, run[0][0] + SWING_S));
  const [from, to] = [edgeOf(track, 'end'), edgeOf(steady, 'start')];
  const isFlowing = from.flow > DRIPPING_G_PER_S;
  const isDry = from.grams < 1 && !isFlowing;
  const isTared = Math.abs(run[0][1]) < 0.05 || Math.abs(to.grams) < JITTER_G + to.flow * SWING_S;
  const grams = to.grams - zeroG;

  const goesOn = edgeOf(steady, 'end').grams - to.grams >= 2;
  const wasTaredInFlow = isTaredInFlow(cup, run);
  if (!isDry && (!goesOn || (!isTared && !wasTaredInFlow && grams < -JITTER_G))) return null;
  const isGush = Math.abs(grams - from.grams) <= LARGEST_GUSH_G && to.flow > DRIPPING_G_PER_S && grams > 0;
  if (isGush && !isTared) return { zeroG, run };
  if (wasTaredInFlow) {
    const [, lastG] = lastOf(track);
    return { zeroG: run[0][1] - lastG - to.flow * (run[0][0] - from.seconds), run };
  }
  if (isDry) return { zeroG: isTared ? 0 : to.grams, run: steady };
  const flowed = ((from.flow + to.flow) / 2) * Math.min(to.seconds - from.seconds, LASTING_S);
  return { zeroG: to.grams - from.grams - flowed, run: steady };
}

/**
 * @param {Sample[]} readings In order, with Start at 0 s. Earlier ones help to find the zero.
 * @param {number[]} [resumedAtS] The timer was paused at these times, while the coffee may have run on.
 * @returns {Cup}
 */
export function followCup(readings, resumedAtS = []) {
  const [first, ...runs] = splitIntoRuns(withStillGapsFilled(readings)).filter((run) => lastOf(run)[0] >= 0);
  if (!first) return { track: [], zeroG: 0, isAway: false, isUnheard: false };
  /** @type {Cup} */
  const cup = { track: [], zeroG: zeroOf(first), isAway: false, isUnheard: false };
  /** What was put on the scale can be taken off again, which brings back an earlier zero. */
  const zeros = [cup.zeroG];
  /** @param {{ zeroG: number, run: Sample[] }} next */
  function take({ zeroG, run }) {
    cup.zeroG = zeroG;
    for (const [seconds, grams] of run) if (seconds >= 0) cup.track.push([seconds, grams - cup.zeroG]);
    cup.isAway = false;
  }
  take({ zeroG: cup.zeroG, run: first });

  let [heardS, unheardS] = [lastOf(first)[0], 0];
  for (const run of runs) {
    if (run[0][0] - heardS > LONGEST_GAP_S) unheardS += run[0][0] - heardS;
    if (resumedAtS.some((seconds) => seconds >= heardS && seconds <= run[0][0])) unheardS += 10;
    [heardS] = lastOf(run);
    const isSinking = run[0][1] - lastOf(run)[1] > JITTER_G && durationOf(run) < LASTING_S;
    if (durationOf(run) < SHORTEST_RUN_S || isSinking) continue;

    const knownZeroG = [cup.zeroG, ...zeros].find((zeroG) => continues({ ...cup, zeroG }, run, unheardS));
    if (knownZeroG !== undefined) take({ zeroG: knownZeroG, run });
    else if (durationOf(run) < LASTING_S) continue;
    else {
      if (!cup.isAway && !isTaredInFlow(cup, run)) cup.track = beforeHandling(cup.track);
      const { grams, flow } = edgeOf(cup.track, 'end');
      cup.isAway = true;
      const next = afterJump(cup, run);
      // Once the flow has stopped, only a scale that catches up adds coffee. Anything else is the cup being handled.
      const hadStopped = grams >= SMALLEST_SHOT_G && flow <= DRIPPING_G_PER_S && unheardS === 0;
      if (hadStopped && next?.zeroG !== cup.zeroG) return cup;
      if (!next) continue;
      // A tare is for good.
      zeros.splice(0, isTare(lastOf(cup.track)[1] + cup.zeroG, run[0][1]) ? Infinity : 0, next.zeroG);
      take(next);
    }
    unheardS = 0;
  }
  cup.isUnheard = unheardS > 0;
  // The readings end in a jump that is too young to judge.
  const isDisturbed = !cup.isAway && lastOf(cup.track)[0] < heardS;
  return isDisturbed ? { ...cup, track: beforeHandling(cup.track) } : cup;
}
