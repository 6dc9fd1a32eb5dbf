import sortBy from 'lodash/sortBy';
import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTextSize } from '@/components/theme/textSize';
import { parseNumber } from '@/redux/model/values/numbers';

const MOST_CHIPS = 5;
const CHIP_WIDTH = 58;

/** The gutters, and the button that switches the keyboard. */
const BESIDE_CHIPS = 92;

/** Only iOS has a full keyboard that opens on digits. */
const LETTERS = process.env.EXPO_OS === 'ios' ? { keyboardType: /** @type {const} */ ('numbers-and-punctuation') } : {};
const DIGITS = { inputMode: /** @type {const} */ ('decimal') };

/** @typedef {{ current: import('react-native').TextInput | null }} InputRef */
/** @typedef {ReturnType<typeof useGrindTools>} Tools */

/**
 * What the grind field shares with the bar above the keyboard. The bar stays until another field
 * is tapped, since a browser takes the focus away before a chip gets its tap.
 * @param {string[]} grinds The grinder's recent settings.
 */
export function useGrindTools(grinds) {
  const input = /** @type {InputRef} */ (useRef(null));
  const next = /** @type {InputRef} */ (useRef(null));
  const [isShown, setShown] = useState(false);
  const [wantsDigits, setWantsDigits] = useState(/** @type {boolean | null} */ (null));
  const usesDigits = wantsDigits ?? (grinds.length > 0 && grinds.every((grind) => !Number.isNaN(parseNumber(grind))));

  const { forText } = useTextSize();
  const room = Math.floor((useWindowDimensions().width - BESIDE_CHIPS) / forText(CHIP_WIDTH));

  useEffect(() => {
    if (wantsDigits !== null) input.current?.focus();
  }, [wantsDigits]);

  return {
    input,
    next,
    isShown,
    usesDigits,
    keyboard: usesDigits ? DIGITS : LETTERS,
    chips: sortBy(grinds.slice(0, Math.min(room, MOST_CHIPS)), (grind) => parseNumber(grind)),
    show: () => setShown(true),
    hide: () => setShown(false),
    switchKeyboard() {
      // An open keyboard keeps its keys until the field has lost the focus.
      input.current?.blur();
      setWantsDigits(!usesDigits);
    },
  };
}
