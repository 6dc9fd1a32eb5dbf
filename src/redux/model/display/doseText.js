// Sums of doses. A shot without a dose adds nothing to one, so each sum comes with the number of those.
import { plural, t } from '@lingui/core/macro';

import { FIELD } from '@/redux/model/records/fields';
import { gramsLeftOf } from '@/redux/model/records/stock';
import { formatNumber } from '@/redux/model/values/numbers';
import { joinFacts } from '@/redux/model/values/text';
import { formatRoastAge, formatValue } from './format';

/** @import { Bean } from '@/redux/model/records/records' */
/** @import { Display, ScreenDisplay } from './format' */
/** @typedef {{ gramsLogged: number, withoutDose: number, stock?: import('@/redux/model/records/stock').Stock | null }} Doses */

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
 * @param {Pick<Bean, 'bagWeightG'> & Partial<Bean>} bean
 * @param {Doses} doses
 * @param {Display} display
 */
export function describeBag(bean, doses, display) {
  const { gramsLogged, withoutDose } = doses;
  const grams = (/** @type {number} */ value) => formatValue(FIELD.bagWeightG, value, display);
  const [logged, missing] = [t`${{ weight: grams(gramsLogged) }} logged`, describeMissingDoses(withoutDose)];
  const left = gramsLeftOf(bean, doses);
  if (left === null) return { logged, left, missing };
  return {
    logged,
    left:
      left > -1e-9 || bean.weighedAt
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
  return joinFacts(
    formatRoastAge(bean, display.today, doses.stock?.freezes),
    left ?? (doses.gramsLogged > 0 && logged),
    missing,
  );
}
