// How a bag's recipe reads, and how a shot differs from it.
import { t } from '@lingui/core/macro';
import clamp from 'lodash/clamp';
import compact from 'lodash/compact';
import round from 'lodash/round';
import uniq from 'lodash/uniq';

import { FIELD, fieldValue } from '@/redux/model/records/fields';
import { ratioOfRecipe, yieldAt } from '@/redux/model/records/recipes';
import { formatDifference, withMarks } from '@/redux/model/values/numbers';
import { joinFacts } from '@/redux/model/values/text';
import { formatValue, formatWeights, placesOf } from './format';

/** @import { Field } from '@/redux/model/records/fields' */
/** @import { Recipe, Shot } from '@/redux/model/records/records' */
/** @import { Display } from './format' */

/** A recipe's ratio and seconds are written as they were typed: "1:2", not "1:2.00". @param {number} value */
const plainly = (value) => withMarks(round(value, 2));

/** @param {Recipe} recipe */
function formatSeconds({ recipeMinTimeS, recipeMaxTimeS }) {
  const [least, most] = [recipeMinTimeS, recipeMaxTimeS].map((time) => (time === null ? null : plainly(time)));
  const { unit } = FIELD.timeS;
  if (least && most) return `${uniq([least, most]).join('–')} ${unit}`;
  return (least || most) && `${least ? '≥' : '≤'}${least ?? most} ${unit}`;
}

/** @type {(recipe: Recipe, display: Display) => string | null} */
function formatGrams({ recipeDoseG: doseG, recipeYieldG: yieldG }, display) {
  if (yieldG === null) return doseG === null ? null : formatValue(FIELD.doseG, doseG, display);
  return doseG === null ? `→ ${formatValue(FIELD.yieldG, yieldG, display)}` : formatWeights({ doseG, yieldG }, display);
}

/**
 * The ratio, with the yield that it gives for a dose. A recipe that states its yield needs that only for another dose.
 * @type {(recipe: Recipe, doseG: number | null, display: Display) => string | null}
 */
function formatRatio(recipe, doseG, display) {
  const ratio = ratioOfRecipe(recipe);
  const yieldG = yieldAt(ratio, doseG);
  const isImplied = recipe.recipeRatio === null;
  if (ratio === null || (isImplied && (yieldG === null || doseG === recipe.recipeDoseG))) return null;
  const text = `1:${plainly(ratio)}`;
  return yieldG === null ? text : t`${{ ratio: text }} is ${{ weight: formatValue(FIELD.yieldG, yieldG, display) }}`;
}

/**
 * "18.0 g", "1:2" and "26–30 s". With the dose of a shot, the second is "1:2 is 36.6 g".
 * @param {Recipe} recipe
 * @param {Display} display
 * @param {number | null} [doseG]
 */
export const listRecipeFigures = (recipe, display, doseG = null) =>
  compact([formatGrams(recipe, display), formatRatio(recipe, doseG, display), formatSeconds(recipe)]);

/**
 * The whole recipe in a line, which is empty without one.
 * @param {Recipe} recipe
 * @param {Display} display
 */
export const describeRecipe = (recipe, display) => joinFacts(...listRecipeFigures(recipe, display), recipe.recipeText);

/**
 * "Dose +0.3 g", for each figure of a shot that differs from the recipe. A time is measured from the nearer end of the
 * range. It is null when the two have no figure in common.
 * @param {Recipe} recipe
 * @param {Shot} shot
 * @param {Display} display
 */
export function listRecipeDifferences(recipe, shot, display) {
  const { recipeDoseG, recipeYieldG, recipeRatio, recipeMinTimeS, recipeMaxTimeS } = recipe;
  const yieldG = recipeYieldG ?? yieldAt(recipeRatio, shot.doseG);
  const hasRange = recipeMinTimeS !== null || recipeMaxTimeS !== null;
  /** @type {[Field, number | null][]} */
  const aims = [
    [FIELD.doseG, recipeDoseG],
    [FIELD.yieldG, yieldG],
    // The yield was rounded, so a shot that meets it exactly can still miss the ratio by a hair.
    [FIELD.ratio, yieldG === shot.yieldG ? null : recipeRatio],
    [FIELD.timeS, hasRange ? clamp(shot.timeS ?? 0, recipeMinTimeS ?? 0, recipeMaxTimeS ?? Infinity) : null],
  ];
  const compared = aims.flatMap(([field, aim]) => {
    const value = fieldValue(field, shot);
    return aim === null || value === null ? [] : { field, ...formatDifference(aim, value, placesOf(field, display)) };
  });
  if (compared.length === 0) return null;
  return compared
    .filter(({ changed }) => changed)
    .map(({ field, text }) => `${field.label()} ${text} ${field.unit ?? ''}`.trimEnd());
}
