// Fits another log's values to our limits. What does not fit goes into the notes, and the record is still imported.
import { t } from '@lingui/core/macro';

import { FIELD } from '@/redux/model/records/fields';
import { UNSTORABLE_CHARACTERS } from '@/redux/model/records/validation';
import { LIMITS } from '@/redux/model/values/limits';
import { formatCount, isLongerThan } from '@/redux/model/values/text';
import { toCelsius } from '@/redux/model/values/units';

/** @import { Field } from '@/redux/model/records/fields' */

/**
 * @typedef {object} Fitted
 * @property {string | number | boolean | null} value
 * @property {string} [remark] A line for the record's notes.
 * @property {string} [notice] What the preview says about it.
 * @property {string | number} [inId] Used in place of the value when a row's id is made, so that ids of earlier releases stay the same.
 */

/** @type {Fitted} */
export const BLANK = { value: null };

/** @param {string} text */
export const storable = (text) => text.replace(UNSTORABLE_CHARACTERS, '');

/** @param {string} text @param {number} length */
export const cutTo = (text, length) => storable(text.slice(0, length));

/**
 * A line for the notes: "Dose: 900".
 * @param {string} label
 * @param {string | number} original
 */
export const remarkOf = (label, original) => `${label}: ${original}`;

/**
 * @param {string} label
 * @param {string | number} original
 * @returns {Fitted}
 */
export const inNotes = (label, original) => ({ value: null, remark: remarkOf(label, original) });

/**
 * @param {Field} field
 * @param {string | number} original
 * @param {(label: string) => string} explain Why the field is blank.
 * @returns {Fitted}
 */
export const keptInNotes = (field, original, explain) => ({
  ...inNotes(field.label(), original),
  notice: `${explain(field.label())} ${t`That value is in the notes.`}`,
});

/** @param {Field} field @param {string} original */
export const notADate = (field, original) =>
  keptInNotes(field, original, (label) => t`${label} is blank, because the file's value is not a date.`);

/**
 * @param {Field} field
 * @param {number} value NaN for what is no number.
 * @param {string | number} original
 * @returns {Fitted}
 */
export function fitNumber(field, value, original) {
  const [least, most] = field.range ?? [0, 0];
  if (value >= least && value <= most) return { value };
  return keptInNotes(
    field,
    original,
    (label) =>
      t`${label} is blank, because the file's value is not a number from ${least} to ${{ most: formatCount(most) }} ${{ unit: field.unit ?? '' }}.`,
  );
}

/** @param {string} original A yield in millilitres. */
export const millilitresAsGrams = (original) => ({
  remark: remarkOf(FIELD.yieldG.label(), original),
  notice: t`Yield is in millilitres in the file, and is stored as that many grams. The notes say so.`,
});

/**
 * Without a unit, the number tells °C from °F, since their brewing ranges do not overlap. 0 is "not entered".
 * @param {number} value
 * @param {string | null} unit
 * @param {string | number} original
 * @returns {Fitted}
 */
export function fitTemperature(value, unit, original) {
  if (value === 0) return BLANK;
  const celsius = fitNumber(FIELD.tempC, unit === 'f' ? NaN : value, original);
  if (celsius.value !== null || unit === 'c') return celsius;
  const converted = fitNumber(FIELD.tempC, toCelsius(value), original);
  return converted.value === null ? converted : { ...converted, notice: t`Temperature is converted from °F.` };
}

/**
 * @param {Field} field
 * @param {number} value 0 is unrated.
 * @param {number} scale The top of the file's scale.
 * @param {string | number} original
 * @returns {Fitted}
 */
export function fitRating(field, value, scale, original) {
  if (value === 0) return BLANK;
  if (!(value > 0 && value <= scale))
    return keptInNotes(
      field,
      original,
      (label) => t`${label} is blank, because the file's value is not a rating on its scale.`,
    );
  const rating = Math.max(1, Math.round((value * 5) / scale));
  if (rating === value) return { value };
  return {
    value: rating,
    remark: remarkOf(field.label(), t`${value} of ${scale}`),
    notice: t`${{ label: field.label() }} is converted to a whole number from 1 to 5. The file's rating is in the notes.`,
  };
}

/**
 * @param {Field} field
 * @param {string} original
 * @returns {Fitted}
 */
export function fitText(field, original) {
  const text = storable(original);
  if (text === '') return BLANK;
  const most = field.longest ?? LIMITS.nameLength;
  if (!isLongerThan(text, most)) return { value: text };
  if (!field.required) {
    return keptInNotes(
      field,
      text,
      (label) => t`${label} is blank, because the file's value is longer than ${most} characters.`,
    );
  }
  return {
    value: cutTo(text.trim(), most),
    remark: remarkOf(field.label(), text),
    notice: t`${{ label: field.label() }} is cut to ${most} characters. The full text is in the notes.`,
  };
}
