// Where things go in a Plot. d3-scale and d3-shape would add 100 KB to the first screen for these few lines.
import { extent, least as leastBy, nice, ticks } from 'd3-array';

/**
 * @typedef {object} Axis
 * @property {string} title
 * @property {(value: number) => string} format
 * @property {number} [places] The decimal places of `format`, where it rounds.
 * @property {boolean} [wholeNumbers]
 * @property {[number, number]} [domain]
 * @property {number} [leastLetters] Its labels get room for this many, so that plots above each other line up.
 */
/** @typedef {{ left: number, top: number }} Spot */

/** A digit's width, as a share of the font's size. */
const DIGIT_WIDTH = 0.62;

/**
 * @param {Axis} axis
 * @param {number[]} values
 * @param {{ tickCount: number, endsOnTicks: boolean }} options
 */
function rangeOf(axis, values, { tickCount, endsOnTicks }) {
  const [least = 0, most = 0] = axis.domain ?? extent(values);
  // Ticks that were closer than the last place of their labels would repeat a label.
  const finest = 10 ** -(axis.places ?? 6);
  const margin = most - least < 1e-6 ? 1 : Math.max(0, finest * tickCount - (most - least));
  const span = /** @type {const} */ ([Math.max(Math.min(least, 0), least - margin), most + margin]);
  const [start, end] = endsOnTicks ? nice(...span, tickCount) : span;
  const marks = ticks(start, end, tickCount).filter(
    (tick) => !axis.wholeNumbers || (Number.isInteger(tick) && tick >= least && tick <= most),
  );
  const letters = Math.max(axis.leastLetters ?? 0, ...marks.map((tick) => axis.format(tick).length));
  return { start, end, ticks: marks, letters };
}

/**
 * Lays a range along a line on screen, with as many of its ticks as have room for a label.
 * @param {ReturnType<typeof rangeOf>} range
 * @param {{ from: number, to: number, labelSize: number }} line
 */
function scaleFor({ start, end, ticks: all }, { from, to, labelSize }) {
  const place = (/** @type {number} */ value) => from + ((value - start) / (end - start)) * (to - from);
  const every = all.length > 1 ? Math.ceil(labelSize / Math.abs(place(all[1]) - place(all[0]))) : 1;
  return { place, ticks: all.filter((_, index) => index % every === 0) };
}

/**
 * Both axes, inside margins that hold their labels.
 * @param {{ x: number, y: number | null }[]} points
 * @param {{ x: Axis, y: Axis, joined?: boolean }} axes
 * @param {{ width: number, height: number, fontSize: number }} size
 */
export function layOutAxes(points, { x, y, joined }, { width, height, fontSize }) {
  const [xs, ys] = [points.map((point) => point.x), points.flatMap((point) => point.y ?? [])];
  const across = rangeOf(x, xs, { tickCount: joined ? 6 : 4, endsOnTicks: !joined });
  const up = rangeOf(y, ys, { tickCount: height > 130 ? 4 : 3, endsOnTicks: true });
  const [xLabel, yLabel] = [across, up].map(({ letters }) => letters * fontSize * DIGIT_WIDTH);
  const left = yLabel + 8;
  return {
    left,
    right: width - 14,
    across: scaleFor(across, {
      from: Math.max(left + 10, xLabel / 2),
      to: width - Math.max(18, xLabel / 2),
      labelSize: xLabel + fontSize / 2,
    }),
    up: scaleFor(up, { from: height - 8 - 1.4 * fontSize, to: 4 + fontSize / 2, labelSize: 1.2 * fontSize }),
  };
}

/**
 * The spot nearest to a tap, if it is within reach, and those whose dots overlap it.
 * @template {Spot} T
 * @param {Spot} tap
 * @param {T[]} spots
 * @param {number} reach
 * @param {number} radius Of a dot.
 */
export function spotsUnder(tap, spots, reach, radius) {
  const between = (/** @type {Spot} */ a, /** @type {Spot} */ b) => Math.hypot(a.left - b.left, a.top - b.top);
  const nearest = leastBy(spots, (spot) => between(spot, tap));
  return nearest && between(nearest, tap) <= reach ? spots.filter((spot) => between(spot, nearest) < 2 * radius) : [];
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
