import memoize from 'lodash/memoize';
import { createContext, use, useSyncExternalStore } from 'react';
import { Dimensions, StyleSheet } from 'react-native';

import { useTextSize } from './textSize';

/** @import { TextSize } from './textSize' */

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

/** No phone's screen is this long on its shorter side. */
const TABLET_FROM = 500;

/** No upright phone is this wide. */
const SIDEWAYS_FROM = 560;

/** @param {() => void} listener */
function watchDimensions(listener) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** By the screen, since the keyboard makes a browser's window as low as that of a phone on its side. */
function isTablet() {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= TABLET_FROM;
}

/** Whether there is room for two columns, at the user's text size. A phone on its side is too low for them. */
export function useIsWide() {
  const leastWidth = WIDE_FROM * Math.max(1, useTextSize().scale / 1.3);
  return useSyncExternalStore(watchDimensions, () => isTablet() && Dimensions.get('window').width >= leastWidth);
}

export const useIsPhoneOnItsSide = () =>
  useSyncExternalStore(watchDimensions, () => !isTablet() && Dimensions.get('window').width >= SIDEWAYS_FROM);

export const ColorsContext = createContext(light);

export const useColors = () => use(ColorsContext);

/**
 * Returns a hook that gives a style sheet in the current colours and text size.
 * @template {StyleSheet.NamedStyles<T>} T
 * @param {(colors: Colors, textSize: TextSize) => T & StyleSheet.NamedStyles<any>} define
 */
export function makeStyles(define) {
  const sheetFor = memoize((/** @type {Colors} */ colors) =>
    memoize((/** @type {TextSize} */ textSize) => StyleSheet.create(define(colors, textSize))),
  );
  return function useStyles() {
    return sheetFor(useColors())(useTextSize());
  };
}
