// Turns the cells of each matched column into a shot's values.
import { t } from '@lingui/core/macro';
import memoize from 'lodash/memoize';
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
import { FIELD, keysOf, MEASURES, RATINGS } from '@/redux/model/records/fields';
import { isBlank, plainText, readAmount, readDuration, readFlag, readRating, readRatio } from './amounts';
import { cellOf } from './shotRows';

/** @import { Fitted } from '@/redux/model/readers/foreign/foreignValues' */
/** @import { Questions } from '@/redux/model/readers/foreign/questions' */
/** @import { Field } from '@/redux/model/records/fields' */
/** @import { Matches } from './columns' */
/** @import { ColumnKey } from './headers' */
/** @import { Row } from './rows' */
/** @import { Column } from './table' */

const GRAMS_PER_OUNCE = 28.349523125;
const SCALES = [5, 10, 20, 100];

/** @param {Field} field @param {string} cell @param {Column} column @returns {Fitted} */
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

/** @param {Field} field @param {string} cell @param {Column} column @returns {Fitted} */
function fitDuration(field, cell, column) {
  const { value, wasHours } = readDuration(cell, column.unit);
  const fitted = fitNumber(field, value, cell);
  const notice = t`${{ label: field.label() }} is written like 0:28:00, and is read as minutes and seconds.`;
  return wasHours ? { notice, ...fitted } : fitted;
}

/** @param {Field} _field @param {string} cell @param {Column} column */
function fitDegrees(_field, cell, column) {
  const { value, unit } = readAmount(cell);
  return fitTemperature(unit && unit !== 'c' && unit !== 'f' ? NaN : value, unit ?? column.unit, cell);
}

/** @param {Field} field @param {string} cell @returns {Fitted} */
function fitFlag(field, cell) {
  const value = readFlag(cell);
  return value === null
    ? keptInNotes(field, cell, (label) => t`${label} is blank, because the file's value is not yes or no.`)
    : { value };
}

/**
 * "2,4" and "2.4" are one grind setting, saved in two locales.
 * @param {string} text
 */
function withPlainNumber(text) {
  const plain = plainText(text);
  return /^-?\d+([.,]\d+)?$/.test(plain) ? plain.replace(',', '.') : text;
}

/** @param {Field} field @param {string} cell */
const fitAmount = (field, cell) => fitNumber(field, readAmount(cell).value, cell);

/** @type {Record<string, typeof fitWeight>} */
const FITTERS_BY_UNIT = { g: fitWeight, s: fitDuration, '°C': fitDegrees };

/** @type {[Field, typeof fitWeight][]} */
const FITTERS = MEASURES.filter(({ range }) => range).map((field) => [
  field,
  FITTERS_BY_UNIT[field.unit ?? ''] ?? fitAmount,
]);
FITTERS.push([FIELD.isPersonalBest, fitFlag]);

/**
 * The top of each rating column's scale. It is 5 only where nothing in the file points to another.
 * @param {Row[]} rows
 * @param {Matches} matches
 * @param {boolean} isOurs
 * @param {Questions} questions
 */
function askScales(rows, matches, isOurs, questions) {
  const rated = keysOf(RATINGS).flatMap((key) => {
    const column = matches[/** @type {ColumnKey} */ (key)];
    if (!column) return [];
    const cells = new Set(rows.map((row) => row.cells[column.index]?.trim() ?? ''));
    const ratings = [...cells]
      .filter(Boolean)
      .map(readRating)
      .filter(({ value }) => value > 0);
    const highest = ratings.reduce((most, { value, scale }) => (scale ? most : Math.max(most, value)), 0);
    const showsAnother = (column.scale ?? highest) > 5 || ratings.some(({ scale }) => scale && scale !== 5);
    return [{ key, column, highest, showsAnother }];
  });
  const isPlain = isOurs || !rated.some(({ showsAnother }) => showsAnother);
  return rated.map(({ key, column, highest }) => {
    if (highest === 0 || isOurs) return { key, column, scale: 5 };
    const options = [...new Set([...SCALES, column.scale ?? 5])].map((top) => ({
      value: `${top}`,
      label: t`Out of ${top}`,
    }));
    const prompt = t`What is the scale of “${{ column: column.label }}”? Its highest rating is ${highest}.`;
    const own = column.scale ?? (isPlain ? 5 : null);
    const answer = questions.ask({ id: `scale:${key}`, prompt, kind: 'one', options }, own === null ? null : `${own}`);
    return { key, column, scale: answer === null ? null : Number(answer) };
  });
}

/**
 * @param {Fitted | undefined} dose
 * @param {string} cell
 * @returns {Fitted}
 */
function yieldFromRatio(dose, cell) {
  const grams = round(Number(dose?.value ?? NaN) * readRatio(cell), 2);
  const remark = remarkOf(FIELD.ratio.label(), cell);
  return fitNumber(FIELD.yieldG, grams, cell).value === null
    ? {
        value: null,
        remark,
        notice: t`Yield is blank, because the dose and the ratio give none. The ratio is in the notes.`,
      }
    : { value: grams, remark, notice: t`Yield is the dose times the ratio, since the file has no yields.` };
}

/**
 * @param {Row[]} rows
 * @param {Matches} matches
 * @param {boolean} isOurs
 * @param {(row: Row, column: Column | undefined) => string} textOf
 * @param {Questions} questions
 * @returns {(row: Row) => Record<string, Fitted>}
 */
export function createCellFitter(rows, matches, isOurs, textOf, questions) {
  /** @type {{ key: string, column: Column, fit: (cell: string) => Fitted }[]} */
  const fitters = [];
  /**
   * A log repeats few values many times, so each is read once.
   * @param {string} key
   * @param {Column} column
   * @param {(cell: string) => Fitted} fit
   */
  function add(key, column, fit) {
    const cache = new Map();
    /** @param {string} written */
    const fitOnce = (written) => {
      const cell = written.trim();
      return isBlank(cell) ? BLANK : fit(cell);
    };
    fitters.push({ key, column, fit: (cell) => cache.get(cell) ?? cache.set(cell, fitOnce(cell)).get(cell) });
  }
  for (const [field, fit] of FITTERS) {
    const column = matches[/** @type {ColumnKey} */ (field.key)];
    if (column) add(field.key, column, (cell) => fit(field, cell, column));
  }
  for (const { key, column, scale } of askScales(rows, matches, isOurs, questions)) {
    add(key, column, (cell) => {
      const rating = readRating(cell);
      const top = rating.scale ?? scale;
      return top === null ? BLANK : fitRating(FIELD[key], rating.value, top, cell);
    });
  }
  const fitGrind = memoize((text) => fitText(FIELD.grindSetting, isOurs ? text : withPlainNumber(text)));
  const hasYields = Boolean(matches.yieldG?.samples.length) || isOurs;

  return (row) => {
    /** @type {Record<string, Fitted>} */
    const fitted = { grindSetting: fitGrind(textOf(row, matches.grindSetting)) };
    for (const { key, column, fit } of fitters) fitted[key] = fit(row.cells[column.index] ?? '');
    const ratio = hasYields ? '' : cellOf(row, matches.ratio);
    if (ratio) fitted.yieldG = yieldFromRatio(fitted.doseG, ratio);
    return fitted;
  };
}
