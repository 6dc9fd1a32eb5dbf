// The second tap of a double tap would land on whatever the first one opened, such as a dialog's Delete.
import { useLayoutEffect } from 'react';

/** @typedef {{ timestamp: number, pageX: number, pageY: number }} Touch */

const WITHIN_MS = 300;
const WITHIN_DP = 20;

/** @type {Touch | undefined} */
let last;
let hasSceneChanged = false;

/** @param {Touch} touch */
export function noteTap({ timestamp, pageX, pageY }) {
  last = { timestamp, pageX, pageY };
  hasSceneChanged = false;
}

/** A screen, sheet or dialog has come or gone. */
export function noteSceneChange() {
  hasSceneChanged = true;
}

/**
 * Whether a tap was aimed at something that the tap before has just taken away.
 * @param {Touch} touch
 */
export const isStrayTap = ({ timestamp, pageX, pageY }) =>
  hasSceneChanged &&
  last !== undefined &&
  timestamp - last.timestamp < WITHIN_MS &&
  Math.hypot(pageX - last.pageX, pageY - last.pageY) < WITHIN_DP;

/**
 * For a screen, sheet or dialog.
 * @param {boolean} [isShown]
 */
export function useScene(isShown = true) {
  useLayoutEffect(() => {
    if (!isShown) return;
    noteSceneChange();
    return noteSceneChange;
  }, [isShown]);
}
