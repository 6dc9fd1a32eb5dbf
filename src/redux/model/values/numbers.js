import round from 'lodash/round';

import { deviceFormats } from './deviceFormats';

/** Differences beyond this place are float noise. */
const FINEST_PLACE = 9;

/** The zero of each set of digits that keyboards type: full-width, Arabic, Persian, and those of South and Southeast Asia. */
const ZEROS = [...'０٠۰०০੦૦୦௦౦೦൦๐໐༠၀០'].map((zero) => zero.charCodeAt(0));

/** The signs and marks of Japanese, Chinese and Arabic keyboards, and the same in ASCII. */
const [MARKS, ASCII_MARKS] = ['＋－．。，、٫،٬', "+-..,,.,'"];

/** @param {string} character */
function inAscii(character) {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((each) => code >= each && code < each + 10);
  return zero ? String(code - zero) : (ASCII_MARKS[MARKS.indexOf(character)] ?? character);
}

/** @param {string} text */
const withAsciiDigits = (text) => text.replace(/[\u0600-\uffff]/g, inAscii);

/**
 * Reads a typed number, with a point or a comma for decimals.
 * @param {string} text
 * @returns {number | null} null when blank, NaN when it is no number.
 */
export function parseNumber(text) {
  const trimmed = withAsciiDigits(text).trim();
  if (trimmed === '') return null;
  if (!/^[+-]?(\d+[.,]?\d*|[.,]\d+)$/.test(trimmed)) return NaN;
  // Adding 0 turns -0 into 0.
  return Number(trimmed.replace(',', '.')) + 0;
}

/**
 * Equal for all spellings of one grind setting: "12,5" and "１２．５", or "11" and "11.0". "1.1" and "1.10" stay apart,
 * since some grinders count turns and clicks that way.
 * @param {string} setting
 */
export const grindKey = (setting) =>
  withAsciiDigits(setting)
    .trim()
    .replace(/(\d),(?=\d)/g, '$1.')
    .replace(/^(\d+)\.0*$/, '$1');

/**
 * Reads a number that can be in the thousands, where three digits after the one mark are no decimals: "1,000" and "1.000".
 * Decimals can follow after another mark: "1.000,5".
 * @param {string} text
 */
export function parseGrouped(text) {
  const [, whole, mark, decimals = ''] =
    /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)((?!\2)[.,]\d*)?$/.exec(withAsciiDigits(text).trim()) ?? [];
  return parseNumber(whole ? whole.replaceAll(mark, '') + decimals : text);
}

/**
 * A number as a field holds it: with the device's decimal mark, and no grouping.
 * @param {string | number} number
 */
export const asTyped = (number) => String(number).replace('.', deviceFormats().decimalMark);

/**
 * A number with the device's marks.
 * @param {string | number} number
 */
export function withMarks(number) {
  const { decimalMark, groupMark } = deviceFormats();
  const [whole, ...decimals] = String(number).split('.');
  return [whole.length > 3 ? whole.replace(/\B(?=(\d{3})+$)/g, groupMark) : whole, ...decimals].join(decimalMark);
}

/**
 * Rounds an amount, which is never negative, as on paper (1.005 → 1.01), which toFixed alone does not.
 * @param {number} value
 * @param {number} places
 */
const toPlaces = (value, places) => (value + 10 ** -(FINEST_PLACE + 1)).toFixed(places);

/**
 * @param {number} value
 * @param {number} places
 */
export const formatNumber = (value, places) => withMarks(toPlaces(value, places));

/**
 * The signed difference of two values as they are shown, so that a row adds up. It takes as many places as a real
 * difference needs to show at all, and up to two to be the true one, rounded.
 * @param {number} reference
 * @param {number} current
 * @param {number} leastPlaces
 */
export function formatDifference(reference, current, leastPlaces) {
  const difference = round(current - reference, FINEST_PLACE);
  /** @param {number} places */
  const shownSize = (places) =>
    toPlaces(Math.abs(Number(toPlaces(current, places)) - Number(toPlaces(reference, places))), places);
  /** @param {number} places */
  const isTrue = (places) =>
    Number(shownSize(places)) > 0 && (places >= 2 || shownSize(places) === toPlaces(Math.abs(difference), places));

  let places = leastPlaces;
  while (difference !== 0 && places < FINEST_PLACE && !isTrue(places)) places += 1;
  const sign = difference === 0 ? '±' : difference > 0 ? '+' : '−';
  return { text: sign + withMarks(shownSize(places)), places, changed: difference !== 0 };
}

/** @param {{ doseG: number | null, yieldG: number | null }} shot */
export const ratioOf = ({ doseG, yieldG }) => (doseG !== null && doseG > 0 && yieldG !== null ? yieldG / doseG : null);

/** @param {number} value */
export const twoDigits = (value) => (value < 10 ? `0${value}` : String(value));

/**
 * The share of the dose that was dissolved, in per cent.
 * @param {{ doseG: number | null, yieldG: number | null, tdsPercent: number | null }} shot
 */
export function extractionOf(shot) {
  const ratio = ratioOf(shot);
  return ratio === null || shot.tdsPercent === null ? null : ratio * shot.tdsPercent;
}
