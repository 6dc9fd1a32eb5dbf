import clamp from 'lodash/clamp';

import { GUTTER } from '@/components/theme/theme';

/** @typedef {{ x: number, y: number, width: number, height: number }} Frame In the window. */

const LEAST_WIDTH = 320;
/** The title, a button and three rows. */
const LEAST_HEIGHT = 300;
const KEYBOARD_HEIGHT = 300;

/**
 * Where a list drops from its field, or null when no usable one fits on either side.
 * @param {Frame} field
 * @param {{ width: number, height: number }} window
 * @param {import('react-native-safe-area-context').EdgeInsets} insets
 * @param {boolean} hasSearch
 * @param {import('@/components/theme/textSize').TextSize} textSize
 */
export function placeList(field, window, insets, hasSearch, { forText }) {
  const above = field.y - insets.top;
  const below = window.height - insets.bottom - field.y - field.height;
  const needed = forText(LEAST_HEIGHT) + (hasSearch ? KEYBOARD_HEIGHT : 0);
  // The library draws nothing for a field that is narrower than 1 dp, or at the very edge of the window.
  if (field.width < 1 || Math.min(above, below) < 0 || Math.max(above, below) < needed) return null;

  const [start, end] = [insets.left + GUTTER, window.width - insets.right - GUTTER];
  const width = Math.min(Math.max(field.width, forText(LEAST_WIDTH)), end - start);
  const box = { width, left: clamp(field.x, start, end - width) };
  return below >= needed
    ? { side: /** @type {const} */ ('bottom'), box: { ...box, marginBottom: insets.bottom + GUTTER } }
    : { side: /** @type {const} */ ('top'), box: { ...box, marginTop: insets.top + GUTTER } };
}
