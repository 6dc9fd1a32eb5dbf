// Totals and means of a set of shots. Nothing here ranks by taste: tables go by their counts.
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import { valueKey } from '@/redux/model/records/coffees';
import { MEASURES, RATING_VALUES } from '@/redux/model/records/fields';
import { nameSortKey } from '@/redux/model/values/text';
import { equipmentNameOf, nameBags } from './itemText';

/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */
/** @import { Bean, Library } from '@/redux/model/records/records' */
/** @import { NamedBag } from './itemText' */
/** @typedef {{ beanId: string, grinderId: string | null } & Record<string, any>} Sums With `count`, `<key>_count`, `<key>_sum` and `rated<N>`. */
/** @typedef {{ key: string, name: string | null, count: number, means: Record<string, number | null>, filter: Partial<HistoryFilter> }} TableRow */
/** @typedef {ReturnType<typeof toStatistics>} Statistics */

export const AVERAGED = MEASURES.filter(({ headline }) => headline);

/** @param {Sums[]} groups */
const meansOf = (groups) =>
  Object.fromEntries(
    AVERAGED.map(({ key }) => {
      const count = sumBy(groups, `${key}_count`);
      return [key, count > 0 ? sumBy(groups, `${key}_sum`) / count : null];
    }),
  );

/**
 * @param {Sums[]} groups
 * @param {(group: Sums) => Pick<TableRow, 'key' | 'name' | 'filter'>} rowOf
 * @returns {TableRow[]}
 */
function tableOf(groups, rowOf) {
  const rows = Object.values(groupBy(groups, (group) => `:${rowOf(group).key}`)).map((own) => ({
    ...rowOf(own[0]),
    count: sumBy(own, 'count'),
    means: meansOf(own),
  }));
  return sortBy(
    rows,
    ({ count }) => -count,
    ({ name }) => name && nameSortKey(name),
  );
}

/**
 * A shot costs its dose's share of its bag's price, so it needs a dose, a price and a bag weight.
 * @param {Sums[]} groups
 * @param {(group: Sums) => Bean} beanOf
 */
function costOf(groups, beanOf) {
  const priced = groups.filter((group) => beanOf(group).price !== null && beanOf(group).bagWeightG);
  const shots = sumBy(priced, 'doseG_count');
  const total = sumBy(
    priced,
    (group) => (group.doseG_sum * Number(beanOf(group).price)) / Number(beanOf(group).bagWeightG),
  );
  const hasWholePrices = priced.every((group) => Number.isInteger(beanOf(group).price));
  return shots > 0 ? { total, shots, each: total / shots, hasWholePrices } : null;
}

/**
 * @param {Sums[]} allGroups
 * @param {{ day: string, count: number }[]} dayCounts A day can stand more than once.
 * @param {Library} library
 */
export function toStatistics(allGroups, dayCounts, library) {
  const bags = nameBags(library.beans);
  // A bean that was added during the count is in the next one.
  const groups = allGroups.filter(({ beanId }) => bags.has(beanId));
  const bagOf = (/** @type {Sums} */ { beanId }) => /** @type {NamedBag} */ (bags.get(beanId));
  const beanOf = (/** @type {Sums} */ group) => bagOf(group).bean;
  const keyOf = memoize(valueKey);

  /** @param {'roaster' | 'origin'} field @param {'noRoaster' | 'noOrigin'} blank */
  const byValue = (field, blank) =>
    tableOf(groups, (group) => {
      const value = beanOf(group)[field];
      return { key: keyOf(value), name: value, filter: keyOf(value) ? { [field]: value } : { [blank]: true } };
    });
  const grinderNameOf = memoize((/** @type {string | null} */ id) => equipmentNameOf(id, library.grinders));

  /** @type {Record<string, number>} */
  const days = {};
  for (const { day, count } of dayCounts) days[day] = (days[day] ?? 0) + count;
  const count = sumBy(groups, 'count');
  return {
    count,
    grams: sumBy(groups, 'doseG_sum'),
    withoutDose: count - sumBy(groups, 'doseG_count'),
    bags: uniqBy(groups, 'beanId').length,
    cost: costOf(groups, beanOf),
    days,
    ratings: RATING_VALUES.map((rating) => sumBy(groups, `rated${rating}`)),
    unrated: count - sumBy(groups, 'overall_count'),
    tables: {
      bean: tableOf(groups, (group) => ({
        key: group.beanId,
        name: bagOf(group).name(),
        filter: { beanId: group.beanId, allBags: false },
      })),
      roaster: byValue('roaster', 'noRoaster'),
      origin: byValue('origin', 'noOrigin'),
      grinder: tableOf(groups, ({ grinderId }) => ({
        key: grinderId ?? '',
        name: grinderNameOf(grinderId),
        filter: grinderId ? { grinderId } : { noGrinder: true },
      })),
    },
  };
}
