const WITHIN_MS = 300;
const WITHIN_DP = 20;

let last = { time: -Infinity, x: 0, y: 0 };

/**
 * Call it for every tap.
 * @param {number} time
 * @param {number} x
 * @param {number} y
 */
export function isSecondTap(time, x, y) {
  const isSecond = time - last.time < WITHIN_MS && Math.hypot(x - last.x, y - last.y) < WITHIN_DP;
  if (!isSecond) last = { time, x, y };
  return isSecond;
}
