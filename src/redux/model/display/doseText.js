// Sums of doses. A shot without a dose adds nothing to one, so each sum comes with the number of those.
import { plural, t } from '@lingui/core/macro';

import { FIELD } from '@/redux/model/records/fields';
import { formatNumber } from '@/redux/model/values/numbers';
import { joinFacts } from '@/redux/model/values/text';
import { formatRoastAge, formatValue } from './format';

/** @import { Bean } from '@/redux/model/records/records' */
/** @import { Display, ScreenDisplay } from './format' */
/** @typedef {{ gramsLogged: number, withoutDose: number }} Doses */

/**
 * "73 g", or "1.25 kg".
 * @param {number} grams
 */
export const formatCoffeeWeight = (grams) =>
  Math.round(grams) < 1000 ? `${formatNumber(grams, 0)} g` : t`${{ weight: formatNumber(grams / 1000, 2) }} kg`;

/** @param {number} count */
export const describeMissingDoses = (count) =>
  count > 0 ? plural(count, { one: '# shot without a dose', other: '# shots without a dose' }) : null;

/**
 * How much of a bag the logged doses account for.
 * @param {{ bagWeightG: number | null }} bean
 * @param {Doses} doses
 * @param {Display} display
 */
export function describeBag({ bagWeightG }, { gramsLogged, withoutDose }, display) {
  const grams = (/** @type {number} */ value) => formatValue(FIELD.bagWeightG, value, display);
  const [logged, missing] = [t`${{ weight: grams(gramsLogged) }} logged`, describeMissingDoses(withoutDose)];
  if (bagWeightG === null) return { logged, left: null, missing };
  const left = bagWeightG - gramsLogged;
  return {
    logged,
    left:
      left > -1e-9
        ? t`${{ weight: grams(Math.max(left, 0)) }} left`
        : t`${{ weight: grams(-left) }} more than the bag weight`,
    missing,
  };
}

/**
 * "17 days since roast · 104.7 g left".
 * @param {Bean} bean
 * @param {Doses} doses
 * @param {ScreenDisplay} display
 */
export function describeBagNow(bean, doses, display) {
  const { left, logged, missing } = describeBag(bean, doses, display);
  return joinFacts(formatRoastAge(bean, display.today), left ?? (doses.gramsLogged > 0 && logged), missing);
}
