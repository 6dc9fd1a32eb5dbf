// The recipe that a user sets for a bag. The app works with its numbers, and never proposes any.
import round from 'lodash/round';

import { ratioOf } from '@/redux/model/values/numbers';
import { RECIPE_KEYS } from './fields';

/** @import { Recipe, Shot } from './records' */

/** @param {Recipe} recipe */
export const hasRecipe = (recipe) => RECIPE_KEYS.some((key) => recipe[key] !== null);

/**
 * The ratio that was set, or the one that follows from the dose and the yield.
 * @param {Recipe} recipe
 */
export const ratioOfRecipe = ({ recipeDoseG, recipeYieldG, recipeRatio }) =>
  recipeRatio ?? ratioOf({ doseG: recipeDoseG, yieldG: recipeYieldG });

/**
 * The yield that a ratio gives for a dose, to the tenth of a gram that a scale shows.
 * @param {number | null} ratio
 * @param {number | null} doseG
 */
export const yieldAt = (ratio, doseG) => (ratio === null || !doseG ? null : round(ratio * doseG, 1));

/**
 * The parts of a recipe that a shot has figures for. Its time is both ends of the range, which the user can widen.
 * @param {Shot} shot
 * @returns {Partial<Recipe>}
 */
export const recipeFrom = ({ doseG, yieldG, timeS }) => ({
  ...(doseG !== null && { recipeDoseG: doseG }),
  ...(yieldG !== null && { recipeYieldG: yieldG, recipeRatio: null }),
  ...(timeS !== null && { recipeMinTimeS: timeS, recipeMaxTimeS: timeS }),
});
