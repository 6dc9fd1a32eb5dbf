// Values from another app's file, which can be of any type.

/** @param {unknown} value @returns {any[]} */
export const listOf = (value) => (Array.isArray(value) ? value : []);

/** @param {unknown} value */
export const textOf = (value) =>
  typeof value === 'string' ? value.trim() : typeof value === 'number' ? String(value) : '';

/**
 * A number can be stored as typed. 0 is "not entered".
 * @param {unknown} value
 * @returns {number | string} The text itself, when it is no number.
 */
export function numberOf(value) {
  if (typeof value === 'number') return value;
  const text = textOf(value);
  const number = Number(text.replace(',', '.'));
  return Number.isNaN(number) ? text : number;
}

/** A measurement, which can be 0. NaN where there is none. @param {unknown} value */
export const readingOf = (value) => (typeof value === 'number' || textOf(value) ? Number(numberOf(value)) : NaN);
