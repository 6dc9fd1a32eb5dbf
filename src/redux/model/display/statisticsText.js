import { plural, t } from '@lingui/core/macro';

import { formatNumber } from '@/redux/model/values/numbers';
import { formatCount, MISSING } from '@/redux/model/values/text';
import { formatCoffeeWeight } from './doseText';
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

/** Prices have no currency. Where a shot costs this much and all prices are whole, it is one without cents, such as yen. */
const LEAST_COST_WITHOUT_CENTS = 20;

/** @param {NonNullable<Statistics['cost']>} cost */
const placesOfCost = ({ each, hasWholePrices }) => (hasWholePrices && each >= LEAST_COST_WITHOUT_CENTS ? 0 : 2);

/**
 * @param {Statistics} statistics
 * @returns {[label: string, value: string][]}
 */
export const listTotals = ({ count, grams, bags, cost }) => [
  [t`Shots`, formatCount(count)],
  [t`Coffee`, formatCoffeeWeight(grams)],
  [t`Bags`, formatCount(bags)],
  ...(cost
    ? /** @type {[string, string][]} */ ([
        [t`Cost`, formatNumber(cost.total, placesOfCost(cost))],
        [t`Cost per shot`, formatNumber(cost.each, placesOfCost(cost))],
      ])
    : []),
];

/** @param {Statistics} statistics */
const describeCostBase = ({ cost, count }) =>
  cost &&
  cost.shots < count &&
  plural(
    { shots: cost.shots },
    {
      one: 'The cost covers the # shot with a known dose, bag price and bag weight.',
      other: 'The cost covers the # shots with a known dose, bag price and bag weight.',
    },
  );

/**
 * Which shots the totals leave out, in sentences. Empty when they hold all.
 * @param {Statistics} statistics
 */
export function describeLeftOut(statistics) {
  const count = statistics.withoutDose;
  const weightBase =
    count > 0 &&
    plural(count, {
      one: 'The weight leaves out # shot without a dose.',
      other: 'The weight leaves out # shots without a dose.',
    });
  return [weightBase, describeCostBase(statistics)].filter(Boolean).join(' ');
}

/**
 * @param {Field} field
 * @param {number | null} mean
 * @param {Display} display
 */
export const formatMean = (field, mean, display) =>
  formatAmount(field, mean, display, field.kind === 'rating' ? Math.max(display.decimals, 1) : undefined);
