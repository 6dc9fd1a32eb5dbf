// The second tap of a double tap would land on whatever the first one opened, such as a dialog's Delete, or on
// what it turned a button into, such as Start into "Use time".
import { useLayoutEffect, useRef } from 'react';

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

/** A screen, sheet or dialog has come or gone, or a button has changed its meaning. */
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

/**
 * For controls that stay where they are, and do something else once `meaning` changes.
 * @param {unknown} meaning
 */
export function useMeaning(meaning) {
  const before = useRef(meaning);
  useLayoutEffect(() => {
    if (meaning !== before.current) noteSceneChange();
    before.current = meaning;
  }, [meaning]);
}
