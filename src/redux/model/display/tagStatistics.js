// Counts and means of the shots with each tag, and of those without it. They stand side by side, with no verdict.
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { nameSortKey } from '@/redux/model/values/text';
import { AVERAGED } from './statistics';

/** @import { Tag } from '@/redux/model/records/records' */
/** @typedef {Record<string, any>} Sums With `count`, `<key>_count` and `<key>_sum`. */
/** @typedef {{ count: number, means: Record<string, { n: number, mean: number | null }> }} Side */
/** @typedef {{ tag: Tag, sides: [withIt: Side, withoutIt: Side] }} TagComparison */

export const SUMMED_COLUMNS = ['count', ...AVERAGED.flatMap(({ key }) => [`${key}_count`, `${key}_sum`])];

/** @param {Sums[]} groups @returns {Sums} */
const totalOf = (groups) => Object.fromEntries(SUMMED_COLUMNS.map((column) => [column, sumBy(groups, column)]));

/** @param {(column: string) => number} sumOf @returns {Side} */
const sideOf = (sumOf) => ({
  count: sumOf('count'),
  means: Object.fromEntries(
    AVERAGED.map(({ key }) => {
      const n = sumOf(`${key}_count`);
      return [key, { n, mean: n > 0 ? sumOf(`${key}_sum`) / n : null }];
    }),
  ),
});

/**
 * For each tag that one of the shots has, the most used first.
 * @param {Sums[]} groups Of all the shots.
 * @param {Sums[]} tagGroups Of those with a tag, which `tagId` names.
 * @param {Tag[]} tags
 * @returns {TagComparison[]}
 */
export function compareByTags(groups, tagGroups, tags) {
  const [all, byTag] = [totalOf(groups), groupBy(tagGroups, ({ tagId }) => `:${tagId}`)];
  const comparisons = tags.flatMap((tag) => {
    if (!byTag[`:${tag.id}`]) return [];
    const own = totalOf(byTag[`:${tag.id}`]);
    /** @type {TagComparison['sides']} */
    const sides = [sideOf((column) => own[column]), sideOf((column) => all[column] - own[column])];
    return { tag, sides };
  });
  return sortBy(comparisons, [({ sides }) => -sides[0].count, ({ tag }) => nameSortKey(tag.name)]);
}
