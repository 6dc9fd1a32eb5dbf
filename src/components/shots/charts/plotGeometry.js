// Where things go in a Plot. d3-scale and d3-shape would add 100 KB to the first screen for these few lines.
import { extent, nice, ticks } from 'd3-array';

/** @typedef {{ title: string, format: (value: number) => string, wholeNumbers?: boolean, domain?: [number, number] }} Axis */
/** @typedef {{ left: number, top: number }} Spot */

/**
 * @param {Axis} axis
 * @param {number[]} values
 * @param {{ from: number, to: number, tickCount: number, endsOnTicks: boolean }} line The axis on screen.
 */
export function scaleFor(axis, values, { from, to, tickCount, endsOnTicks }) {
  const [least = 0, most = 0] = axis.domain ?? extent(values);
  const margin = most - least < 1e-6 ? 1 : 0;
  const span = /** @type {const} */ ([Math.max(Math.min(least, 0), least - margin), most + margin]);
  const [start, end] = endsOnTicks ? nice(...span, tickCount) : span;
  return {
    place: (/** @type {number} */ value) => from + ((value - start) / (end - start)) * (to - from),
    ticks: ticks(start, end, tickCount).filter(
      (tick) => !axis.wholeNumbers || (Number.isInteger(tick) && tick >= least && tick <= most),
    ),
  };
}

/** @param {Spot} spot */
const at = ({ left, top }) => `${left.toFixed(1)},${top.toFixed(1)}`;

/**
 * A line through successive spots, with a gap for each that is missing.
 * @param {(Spot | null)[]} spots
 */
export const linePath = (spots) =>
  spots.map((spot, index) => (spot ? (spots[index - 1] ? 'L' : 'M') + at(spot) : '')).join('');

/**
 * All dots as one path, so that thousands draw as quickly as five.
 * @param {Spot[]} spots
 * @param {number} radius
 */
export function dotsPath(spots, radius) {
  const arc = `a${radius},${radius} 0 1 0`;
  return spots.map((spot) => `M${at(spot)}m${-radius},0${arc} ${2 * radius},0${arc} ${-2 * radius},0`).join('');
}

/** @param {Spot} spot */
export const diamondPath = (spot) => `M${at(spot)}m0,-8l8,8l-8,8l-8,-8z`;
