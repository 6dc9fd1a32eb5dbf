// Turns one cell into the value of one field.
import { t } from '@lingui/core/macro';
import round from 'lodash/round';

import {
  BLANK,
  fitNumber,
  fitRating,
  fitTemperature,
  fitText,
  keptInNotes,
  millilitresAsGrams,
  remarkOf,
} from '@/redux/model/readers/foreign/foreignValues';
import { OUR_SCALE } from '@/redux/model/readers/foreign/ratingScale';
import { TARGETS } from '@/redux/model/readers/spreadsheet/columns/targets';
import {
  plainText,
  readAmount,
  readDuration,
  readFlag,
  readRating,
  withoutAsides,
} from '@/redux/model/readers/spreadsheet/notation/amounts';
import { FIELD } from '@/redux/model/records/fields';

/** @import { Fitted } from '@/redux/model/readers/foreign/foreignValues' */
/** @import { Column } from '@/redux/model/readers/spreadsheet/columns/columns' */
/** @import { Field } from '@/redux/model/records/fields' */
/** @typedef {(field: Field, cell: string, column: Column) => Fitted} Fitter */

const GRAMS_PER_OUNCE = 28.349523125;

/** A 32-bit float is exact to this many digits. The rest is noise, as in 3.2999999523163. */
const EXACT_DIGITS = 6;

/** No coffee is this thin. A smaller number is a fraction: a workbook holds 9.5% as 0.095. */
const LEAST_PERCENT = 0.3;

/** @type {Fitter} */
function fitWeight(field, cell, column) {
  const amount = readAmount(cell);
  const unit = amount.unit ?? column.unit ?? 'g';
  const original = amount.unit || unit === 'g' ? cell : `${cell} ${unit}`;
  if (unit === 'ml' && field === FIELD.yieldG)
    return { ...millilitresAsGrams(original), ...fitNumber(field, amount.value, original) };
  if (unit !== 'oz') return fitNumber(field, unit === 'g' ? amount.value : NaN, original);
  return {
    remark: remarkOf(field.label(), original),
    notice: t`${{ label: field.label() }} is converted from ounces of weight. The file's value is in the notes.`,
    ...fitNumber(field, round(amount.value * GRAMS_PER_OUNCE, 2), original),
  };
}

/** @type {Fitter} */
function fitDuration(field, cell, column) {
  const { value, wasHours } = readDuration(cell, column.unit);
  const fitted = fitNumber(field, value, cell);
  const notice = t`${{ label: field.label() }} is written like 0:28:00, and is read as minutes and seconds.`;
  return wasHours ? { notice, ...fitted } : fitted;
}

/** @type {Fitter} */
function fitAmount(field, cell, column) {
  const { value, unit } = readAmount(cell);
  const isOurUnit = [unit, column.unit].every((named) => named === null || TARGETS[field.key].units?.includes(named));
  const number = isOurUnit ? value : NaN;
  return field === FIELD.tempC ? fitTemperature(number, unit ?? column.unit, cell) : fitNumber(field, number, cell);
}

/** @type {Fitter} */
function fitStars(field, cell, column) {
  const { value, scale } = readRating(cell);
  return fitRating(field, value, scale ?? column.scale ?? OUR_SCALE, cell);
}

/**
 * Where a cell is more than a value, as "~37" is, the field gets the value and the notes get the cell.
 * @type {Fitter}
 */
function fitWithAsides(field, cell, column) {
  const fit =
    field.kind === 'rating' ? fitStars : field.unit === 'g' ? fitWeight : field.unit === 's' ? fitDuration : fitAmount;
  const strict = fit(field, cell, column);
  if (strict.value !== null || !strict.remark) return strict;
  const { value } = fit(field, withoutAsides(cell), column);
  if (value === null) return strict;
  const notice = t`${{ label: field.label() }} has more than a number in its cell. The whole cell is in the notes.`;
  return { value, remark: remarkOf(field.label(), cell), notice, inId: '' };
}

/**
 * @param {Field} field
 * @param {string} cell
 * @param {Column} column
 * @param {boolean} isExact Other programs write 0 for a measure that was not taken, and percentages as fractions.
 * @returns {Fitted}
 */
export function fitCell(field, cell, column, isExact) {
  if (field === FIELD.grindSetting) return isExact ? fitText(field, cell) : fitForeignGrind(cell);
  if (field === FIELD.isPersonalBest) {
    const explain = (/** @type {string} */ label) => t`${label} is blank, because the file's value is not yes or no.`;
    return readFlag(cell) === null ? keptInNotes(field, cell, explain) : { value: readFlag(cell) };
  }
  const fitted = fitWithAsides(field, cell, column);
  const { value } = fitted;
  if (isExact || typeof value !== 'number') return fitted;
  if (field.rare && value === 0) return BLANK;
  if (field.unit !== '%' || value >= LEAST_PERCENT || cell.includes('%')) return fitted;
  const notice = t`${{ label: field.label() }} is written as a fraction, and is stored as a percentage.`;
  return { notice, ...fitted, value: round(value * 100, 6) };
}

/** A number gets a decimal point in place of a comma, and loses its float noise. @type {(cell: string) => Fitted} */
export function fitForeignGrind(cell) {
  const text = plainText(cell).replace(',', '.');
  if (!/^-?\d+(\.\d+)?$/.test(text)) return fitText(FIELD.grindSetting, cell);
  const short = Number(Number(text).toPrecision(EXACT_DIGITS));
  const isNoisy = /\.\d{7}/.test(text) && Math.fround(short) === Math.fround(Number(text));
  return isNoisy ? { value: String(short), inId: text } : fitText(FIELD.grindSetting, text);
}
