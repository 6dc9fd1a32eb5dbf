import round from 'lodash/round';

/** Differences beyond this place are float noise. */
const FINEST_PLACE = 9;

/**
 * Reads a typed number, with a point or a comma for decimals.
 * @param {string} text
 * @returns {number | null} null when blank, NaN when it is no number.
 */
export function parseNumber(text) {
  const trimmed = text.trim();
  if (trimmed === '') return null;
  if (!/^[+-]?(\d+[.,]?\d*|[.,]\d+)$/.test(trimmed)) return NaN;
  // Adding 0 turns -0 into 0.
  return Number(trimmed.replace(',', '.')) + 0;
}

/**
 * Reads a number that can be in the thousands, where three digits after the one mark are no decimals: "1,000" and "1.000".
 * @param {string} text
 */
export const parseGrouped = (text) => parseNumber(text.trim().replace(/^([1-9]\d{0,2})[.,\s'’](\d{3})$/, '$1$2'));

/**
 * Rounds an amount, which is never negative, as on paper (1.005 → 1.01), which toFixed alone does not.
 * @param {number} value
 * @param {number} places
 */
export const formatNumber = (value, places) => (value + 10 ** -(FINEST_PLACE + 1)).toFixed(places);

/**
 * The signed difference, with as many places as it takes for a real one to show, and for the two
 * values and their difference to add up as they are shown.
 * @param {number} reference
 * @param {number} current
 * @param {number} leastPlaces
 */
export function formatDifference(reference, current, leastPlaces) {
  const difference = round(current - reference, FINEST_PLACE);
  /** @param {number} places */
  const shownSize = (places) =>
    formatNumber(Math.abs(Number(formatNumber(current, places)) - Number(formatNumber(reference, places))), places);
  /** @param {number} places */
  const isTrue = (places) =>
    Number(shownSize(places)) > 0 && shownSize(places) === formatNumber(Math.abs(difference), places);

  let places = leastPlaces;
  while (difference !== 0 && places < FINEST_PLACE && !isTrue(places)) places += 1;
  const sign = difference === 0 ? '±' : difference > 0 ? '+' : '−';
  return { text: sign + shownSize(places), places, changed: difference !== 0 };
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
