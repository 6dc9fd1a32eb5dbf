// Turns the cells of a row into a shot's values.
import { t } from '@lingui/core/macro';
import round from 'lodash/round';
import uniq from 'lodash/uniq';

import { BLANK, fitNumber, inNotes, remarkOf } from '@/redux/model/readers/foreign/foreignValues';
import { shortened } from '@/redux/model/readers/foreign/questions';
import { askScale, OUR_SCALE } from '@/redux/model/readers/foreign/ratingScale';
import { readAmount, readRating, readRatio, withoutAsides } from '@/redux/model/readers/spreadsheet/notation/amounts';
import { FIELD, MEASURES, RATINGS } from '@/redux/model/records/fields';
import { filterWithPauses, mapWithPauses } from '@/redux/model/values/eachWithPauses';
import { onceForEach } from '@/redux/model/values/onceForEach';
import { createRestorer } from './convertedCells';
import { fitCell } from './fitters';
import { cellOf, textOf } from './rows';

/** @import { Fitted } from '@/redux/model/readers/foreign/foreignValues' */
/** @import { Settled } from '@/redux/model/readers/spreadsheet/columns/columnQuestions' */
/** @import { Field } from '@/redux/model/records/fields' */
/** @import { LogRow } from './rows' */
/** @typedef {Record<string, Fitted>} Values By field. */

/** In the order in which their values go into the notes, where they do not fit. */
const CELL_FIELDS = [FIELD.grindSetting, ...MEASURES.filter(({ range }) => range), FIELD.isPersonalBest, ...RATINGS];

/** A ratio or an extraction that was rounded to one place is this far off at most. */
const ROUNDING = 0.051;

/**
 * The top of each rating column's scale. It is 5 only where nothing in the table points to another.
 * @param {LogRow[]} rows
 * @param {Settled} layout
 */
async function askScales(rows, { matches, isExact, questions, pause }) {
  const rated = [];
  for (const field of isExact ? [] : RATINGS) {
    const column = matches[field.key];
    if (!column) continue;
    const cells = uniq(await mapWithPauses(rows, pause, (row) => cellOf(row, field.key)));
    const ratings = cells.map((cell) => readRating(withoutAsides(cell) || cell)).filter(({ value }) => value > 0);
    const highest = ratings.reduce((most, { value, scale }) => (scale ? most : Math.max(most, value)), 0);
    const areFractions = highest <= 1 && ratings.some(({ value, scale }) => !scale && value < 1);
    const showsAnother =
      (column.scale ?? highest) > OUR_SCALE || ratings.some(({ scale }) => scale && scale !== OUR_SCALE);
    rated.push({ field, column, highest, areFractions, showsAnother });
  }
  const plainScale = rated.some(({ showsAnother }) => showsAnother) ? null : OUR_SCALE;
  /** @type {Record<string, number | null>} */
  const scales = {};
  for (const { field, column, highest, areFractions } of rated.filter((rating) => rating.highest > 0)) {
    const question = { id: `scale:${field.key}`, label: shortened(column.label, 60), highest };
    scales[field.key] = askScale(question, areFractions ? null : (column.scale ?? plainScale), questions);
  }
  return scales;
}

/**
 * A table without a column of yields gets them from its ratios. Beside an empty yield, a ratio may be only a target.
 * @param {LogRow[]} rows
 * @param {Settled} layout
 */
function takesYieldFromRatio(rows, { matches, isExact, questions }) {
  const first = matches.ratio && !isExact && rows.find((row) => cellOf(row, 'ratio'));
  if (!first || cellOf(first, 'yieldG')) return false;
  const prompt = t`What is the yield of a row that has only a ratio?`;
  const labels = { ratio: t`The dose times the ratio`, blank: t`Leave it blank` };
  return questions.choose('yield-from-ratio', prompt, labels, matches.yieldG ? null : 'ratio') === 'ratio';
}

/** @param {Values} values @param {string} cell @returns {Fitted} */
function yieldFromRatio({ doseG }, cell) {
  const ratio = readRatio(cell);
  const { value } = fitNumber(FIELD.yieldG, round(Number(doseG?.value ?? NaN) * ratio.value, 2), cell);
  const notice =
    value === null
      ? t`Yield is blank, because it cannot be worked out from the dose and ratio. The ratio is in the notes.`
      : t`Yield is the dose times the ratio, since the file has no yields.`;
  // Release 1.0.0 got no yield from a ratio such as "01:02", so the row's id must not contain one.
  return { value, remark: remarkOf(FIELD.ratio.label(), cell), notice, ...(ratio.wasTime && { inId: '' }) };
}

/**
 * The app works out ratio and extraction, so the file's own is kept only where it says something else.
 * @param {Field} field
 */
function createDerivedFitter(field) {
  const read = onceForEach((/** @type {string} */ cell) => (field === FIELD.ratio ? readRatio : readAmount)(cell));
  const label = field.label();
  const notice = t`${label} in the file is not what the app works out from the shot. It is in the notes.`;
  /** @param {Values} values @param {string} cell @returns {Fitted} */
  function fit(values, cell) {
    /** @type {Record<string, unknown>} */
    const shot = {};
    for (const key in values) shot[key] = values[key].value;
    const [written, worked] = [read(cell).value, field.derive?.(shot) ?? NaN];
    if (written === 0 || [written, written * 100].some((value) => Math.abs(value - worked) <= ROUNDING)) return BLANK;
    return { ...inNotes(label, cell), notice };
  }
  return { field, fit };
}

/**
 * @param {LogRow[]} rows Those of the layout.
 * @param {Settled} layout
 * @returns {Promise<(row: LogRow) => Values>}
 */
async function createLayoutFitter(rows, layout) {
  const { matches, isExact, noteColumns } = layout;
  const [restore, scales] = [createRestorer(rows, layout), await askScales(rows, layout)];
  const fitters = CELL_FIELDS.flatMap((field) => {
    const column = matches[field.key];
    if (!column) return [];
    const fit = (/** @type {string} */ cell) => fitCell(field, cell, { ...column, scale: scales[field.key] }, isExact);
    const fitOnce = onceForEach((/** @type {string} */ cell) => (cell === '' ? BLANK : restore(field, cell, fit)));
    return { field, column, fitOnce };
  });
  const usesRatio = takesYieldFromRatio(rows, layout);
  const derived = MEASURES.filter(({ key, derive }) => derive && matches[key] && !isExact).map(createDerivedFitter);

  return (row) => {
    /** @type {Values} */
    const values = {};
    for (const { field, column, fitOnce } of fitters) {
      values[field.key] = fitOnce(field === FIELD.grindSetting ? textOf(row, column) : cellOf(row, field.key));
    }
    for (const { field, fit } of derived) {
      const cell = cellOf(row, field.key);
      if (!cell) continue;
      if (usesRatio && field === FIELD.ratio && !cellOf(row, 'yieldG')) values.yieldG = yieldFromRatio(values, cell);
      else values[field.key] = fit(values, cell);
    }
    if (row.remark) values.remark = inNotes(FIELD.beanId.label(), row.remark);
    for (const column of noteColumns) {
      const text = textOf(row, column);
      if (text) values[`column ${column.id}`] = inNotes(column.label, text);
    }
    return values;
  };
}

/**
 * @param {LogRow[]} rows
 * @returns {Promise<(row: LogRow) => Values>} For any shot among those rows.
 */
export async function createRowFitter(rows) {
  const fitters = new Map();
  for (const layout of uniq(rows.map((row) => row.layout))) {
    const own = await filterWithPauses(rows, layout.pause, (row) => row.layout === layout && row.role === 'shot');
    fitters.set(layout, await createLayoutFitter(own, layout));
  }
  return (row) => fitters.get(row.layout)(row);
}
