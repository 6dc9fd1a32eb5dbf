import { plural, t } from '@lingui/core/macro';

import { formatNumber } from '@/redux/model/values/numbers';
import { formatCount, MISSING } from '@/redux/model/values/text';
import { formatAmount } from './format';

/** @import { Field } from '@/redux/model/records/fields' */
/** @import { Display } from './format' */
/** @import { Statistics } from './statistics' */
/** @typedef {keyof Statistics['tables']} TableName */

/** @returns {Record<TableName, { title: string, blank: string }>} */
export const tableWords = () => ({
  bean: { title: t`Bean`, blank: MISSING },
  roaster: { title: t`Roaster`, blank: t`No roaster` },
  origin: { title: t`Origin`, blank: t`No origin` },
  grinder: { title: t`Grinder`, blank: t`No grinder` },
});

/** @param {number} grams */
export const formatKilos = (grams) => t`${{ weight: formatNumber(grams / 1000, grams < 1000 ? 3 : 2) }} kg`;

/**
 * @param {Statistics} statistics
 * @returns {[label: string, value: string][]}
 */
export const listTotals = ({ count, grams, bags, cost }) => [
  [t`Shots`, formatCount(count)],
  [t`Coffee`, formatKilos(grams)],
  [t`Bags`, formatCount(bags)],
  ...(cost
    ? /** @type {[string, string][]} */ ([
        [t`Cost`, formatNumber(cost.total, 2)],
        [t`Cost of a shot`, formatNumber(cost.each, 2)],
      ])
    : []),
];

/** @param {Statistics} statistics */
export const describeCostBase = ({ cost, count }) =>
  cost &&
  cost.shots < count &&
  plural(
    { shots: cost.shots },
    {
      one: 'Cost is of the # shot that has a dose, and a bag with a price and a weight.',
      other: 'Cost is of the # shots that have a dose, and a bag with a price and a weight.',
    },
  );

/**
 * @param {Field} field
 * @param {number | null} mean
 * @param {Display} display
 */
export const formatMean = (field, mean, display) =>
  formatAmount(field, mean, display, field.kind === 'rating' ? Math.max(display.decimals, 1) : undefined);
