import memoize from 'lodash/memoize';
import { createContext, use } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';

import { fontScale } from './fontScale';

/** @import { TextStyle } from 'react-native' */

const light = {
  ground: '#EADCC3',
  paper: '#FBF6EB',
  tint: '#F0E3C9',
  ink: '#2A1B11',
  muted: '#644F3B',
  rule: '#D5C2A1',
  edge: '#8C7558',
  accent: '#86400F',
  action: '#33200F',
  onAction: '#FBF6EB',
  band: '#6B3410',
  onBand: '#FBF6EB',
  danger: '#9E2A1B',
  backdrop: 'rgba(26, 19, 14, 0.55)',
};

/** @typedef {typeof light} Colors */

/** @type {Colors} */
const dark = {
  ground: '#1A130E',
  paper: '#292019',
  tint: '#403225',
  ink: '#F4E9D6',
  muted: '#C2AE93',
  rule: '#45372A',
  edge: '#8E795F',
  accent: '#E6AE6C',
  action: '#E6AE6C',
  onAction: '#23160B',
  band: '#5C3A1E',
  onBand: '#F4E9D6',
  danger: '#F2A495',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export const PALETTES = { light, dark };

export const GUTTER = 16;
export const RADIUS = 3;
export const TOUCH = 48;
export const COLUMN = 640;

export const WIDE_COLUMN = 1200;

const WIDE_FROM = 800;

/** Whether there is room for two columns, at the user's text size. */
export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM * Math.max(1, fontScale.wanted / 1.3);

/**
 * A length that holds text, and so grows with the user's text size.
 * @param {number} length
 */
export const forText = (length) => length * fontScale.wanted;

/** A longer word may break. */
const LONGEST_FIGURE = 10;

/**
 * The least width in which a figure stays on one line. A flexible box alone would break it between two digits.
 * @param {string} figure
 * @param {number} [fontSize]
 */
export const roomFor = (figure, fontSize = 14.5) => ({
  minWidth:
    forText(
      Math.min(figure.replace(/[.,: ]/g, '').length, LONGEST_FIGURE) * 0.6 +
        (figure.match(/[.,: ]/g)?.slice(0, 3).length ?? 0) * 0.33,
    ) * fontSize,
});

/**
 * @param {number} size
 * @param {number} lineHeight
 * @returns {TextStyle}
 */
const sized = (size, lineHeight) => ({
  fontSize: size * fontScale.ours,
  lineHeight: lineHeight * fontScale.ours,
  fontVariant: ['tabular-nums'],
});

/** Bitter has Latin and Cyrillic. Any other script comes from the system, in the same weight. */
const SLAB = /** @type {const} */ ({
  fontFamily: Platform.select({ web: 'Bitter, Georgia, serif', default: 'Bitter' }),
  fontWeight: '700',
});

/** Text that is large already grows less, as it does on the phones themselves. */
const LARGE = Math.min(1, 1.35 / fontScale.wanted);

export const TYPE = StyleSheet.create({
  timer: { ...sized(82 * LARGE, 100 * LARGE), ...SLAB },
  figure: { ...sized(30 * LARGE, 40 * LARGE), ...SLAB },
  title: { ...sized(25 * LARGE, 32 * LARGE), ...SLAB },
  heading: { ...sized(19, 26), ...SLAB },
  number: { ...sized(16, 22), ...SLAB },
  body: sized(16, 22),
  strong: { ...sized(16, 22), fontWeight: '600' },
  control: { ...sized(14.5, 20), fontWeight: '600' },
  cell: sized(14.5, 20),
  tab: { ...sized(12.5 * LARGE, 17 * LARGE), fontWeight: '600' },
  small: sized(13, 18),
  smallStrong: { ...sized(13, 18), fontWeight: '600' },
  hint: sized(12.5, 16),
  caption: { ...sized(11.5, 16), fontWeight: '700', letterSpacing: 0.9, textTransform: 'uppercase' },
});

export const ColorsContext = createContext(light);

export const useColors = () => use(ColorsContext);

/**
 * Returns a hook that gives a style sheet in the current colours.
 * @template {StyleSheet.NamedStyles<T>} T
 * @param {(colors: Colors) => T & StyleSheet.NamedStyles<any>} define
 */
export function makeStyles(define) {
  const sheetFor = memoize((/** @type {Colors} */ colors) => StyleSheet.create(define(colors)));
  return function useStyles() {
    return sheetFor(useColors());
  };
}
