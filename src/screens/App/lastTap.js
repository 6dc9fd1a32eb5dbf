/** @typedef {{ timestamp: number, pageX: number, pageY: number }} Touch */

const WITHIN_MS = 300;
const WITHIN_DP = 20;

/** @type {Touch | undefined} */
let last;

/** @param {Touch} touch */
export const isSecondTap = ({ timestamp, pageX, pageY }) =>
  last !== undefined &&
  timestamp - last.timestamp < WITHIN_MS &&
  Math.hypot(pageX - last.pageX, pageY - last.pageY) < WITHIN_DP;

/** @param {Touch} touch */
export function noteTap({ timestamp, pageX, pageY }) {
  last = { timestamp, pageX, pageY };
}
