// The type, and every length that depends on it, at the user's text size.
// The app scales text itself, and switches the phones' scaling off. Android's is not linear, so no length could be
// made to match it, and its line heights ignore `maxFontSizeMultiplier`.
import memoize from 'lodash/memoize';
import { createContext, use } from 'react';
import { Platform, StyleSheet } from 'react-native';

/** @import { TextStyle } from 'react-native' */

/** @typedef {ReturnType<typeof createTextSize>} TextSize */
/** @typedef {keyof TextSize['type']} Variant */

/** Beyond this, a small phone's title and footer would leave no room for the screen between them. */
const LARGEST_SCALE = 2;

/** Text that is large already grows less, as it does on the phones themselves. */
const LARGEST_SCALE_OF_LARGE_TEXT = 1.35;

/** Bitter has Latin and Cyrillic. Any other script comes from the system, in the same weight. */
const SLAB = /** @type {const} */ ({
  fontFamily: Platform.select({ web: 'Bitter, Georgia, serif', default: 'Bitter' }),
  fontWeight: '700',
});

/** A longer word may break. */
const LONGEST_FIGURE = 10;

/** @param {number} scale */
function createType(scale) {
  const large = Math.min(scale, LARGEST_SCALE_OF_LARGE_TEXT);
  /** @type {(size: number, lineHeight: number, times?: number) => TextStyle} */
  const sized = (size, lineHeight, times = scale) => ({
    fontSize: size * times,
    lineHeight: lineHeight * times,
    fontVariant: ['tabular-nums'],
  });
  return StyleSheet.create({
    timer: { ...sized(82, 100, large), ...SLAB },
    figure: { ...sized(30, 40, large), ...SLAB },
    title: { ...sized(25, 32, large), ...SLAB },
    heading: { ...sized(19, 26), ...SLAB },
    number: { ...sized(16, 22), ...SLAB },
    body: sized(16, 22),
    strong: { ...sized(16, 22), fontWeight: '600' },
    control: { ...sized(14.5, 20), fontWeight: '600' },
    cell: sized(14.5, 20),
    tab: { ...sized(12.5, 17, large), fontWeight: '600' },
    small: sized(13, 18),
    smallStrong: { ...sized(13, 18), fontWeight: '600' },
    hint: sized(12.5, 16),
    caption: { ...sized(11.5, 16), fontWeight: '700', letterSpacing: 0.9, textTransform: 'uppercase' },
  });
}

/** @param {string} figure */
const figureWidthInEms = (figure) =>
  Math.min(figure.replace(/[.,: ]/g, '').length, LONGEST_FIGURE) * 0.6 +
  (figure.match(/[.,: ]/g)?.slice(0, 3).length ?? 0) * 0.33;

/** @param {number} fontScale */
function createTextSize(fontScale) {
  const scale = Math.min(fontScale, LARGEST_SCALE);
  return {
    scale,
    type: createType(scale),
    /**
     * A length that holds text, and so grows with the user's text size.
     * @param {number} length
     */
    forText: (length) => length * scale,
    /**
     * The least width in which a figure stays on one line. A flexible box alone would break it between two digits.
     * @param {string} figure
     * @param {number} [fontSize] At the usual text size.
     */
    roomFor: (figure, fontSize = 14.5) => ({ minWidth: figureWidthInEms(figure) * scale * fontSize }),
  };
}

export const textSizeFor = memoize(createTextSize);

export const TextSizeContext = createContext(textSizeFor(1));

export const useTextSize = () => use(TextSizeContext);
