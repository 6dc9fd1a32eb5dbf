// To freeze part of a bag, Beanconqueror copies the bean for each tube, and takes the tube's weight and cost off it.
// Here they are one bag again.
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

/** @import { Bean } from './backupContent' */

/**
 * @typedef {object} Bag
 * @property {Bean} whole It has the id of the bean that was split or, when that was deleted, of the first tube.
 * @property {Bean[]} beans All that the file has of it, with that one first.
 * @property {Bean[]} tubes
 */

/** @type {Bean['freezer']} */
export const NEVER_FROZEN = { groupId: '', code: '', note: '', storage: '', frozenDate: '', thawedDate: '' };

/**
 * The bean that was split was never frozen, or was thawed before any tube was filled.
 * @param {Bean} bean
 * @param {Bean[]} group
 */
function isSource({ id, freezer: { code, frozenDate, thawedDate } }, group) {
  if (!code && !frozenDate) return true;
  const others = group.filter((other) => other.id !== id);
  return Boolean(thawedDate) && others.length > 0 && others.every(({ freezer }) => freezer.frozenDate >= thawedDate);
}

/** @param {Bean} bean */
const roastOf = ({ name, roaster, roastingDate }) => JSON.stringify([name, roaster, roastingDate]);

/** Text in the bag's own field is kept, for its notes. @param {Bean[]} beans @param {'weight' | 'cost'} key */
const totalOf = (beans, key) =>
  typeof beans[0]?.[key] === 'string'
    ? beans[0][key]
    : round(
        sumBy(beans, (bean) => Math.max(Number(bean[key]) || 0, 0)),
        2,
      );

/**
 * @param {Bean[]} group The earliest first.
 * @param {Bean | undefined} source
 * @returns {Bag}
 */
function join(group, source) {
  const tubes = group.filter((bean) => bean !== source);
  const beans = source ? [source, ...tubes] : tubes;
  if (tubes.length === 0) return { whole: beans[0], beans, tubes };
  const firstEntered = mapValues(
    beans[0],
    (value, /** @type {keyof Bean} */ key) => beans.find((bean) => bean[key])?.[key] ?? value,
  );
  const whole = {
    .../** @type {Bean} */ (/** @type {unknown} */ (firstEntered)),
    note: beans[0].note,
    rating: beans[0].rating,
    weight: totalOf(beans, 'weight'),
    // A bean that was emptied into tubes and then kept has no weight, but still has the cost that they have too.
    cost: totalOf(
      beans.filter(({ weight }) => weight),
      'cost',
    ),
    archived: beans.every(({ archived, weight }) => archived || !weight),
    freezer: source?.freezer ?? NEVER_FROZEN,
  };
  return { whole, beans, tubes };
}

/**
 * @param {Bean[]} beans Each id once.
 * @returns {Bag[]}
 */
export function groupIntoBags(beans) {
  const groups = Object.values(
    groupBy(beans, ({ id, freezer }) => (freezer.groupId ? `:${freezer.groupId}` : `=${id}`)),
  );
  // Such an emptied bean is not given the id of its group.
  const emptied = groupBy(
    beans.filter(({ weight, freezer }) => !weight && !freezer.groupId),
    roastOf,
  );
  const bags = groups.map((group) => {
    if (!group[0].freezer.groupId) return join(group, group[0]);
    const inOrder = sortBy(group, 'createdAt');
    const source = inOrder.find((bean) => isSource(bean, inOrder));
    return join(inOrder, source ?? (inOrder[0].roastingDate ? emptied[roastOf(inOrder[0])]?.shift() : undefined));
  });
  const split = new Set(bags.flatMap(({ whole, tubes }) => (tubes.length > 0 ? whole.id : [])));
  return bags.filter(({ whole, tubes }) => tubes.length > 0 || !split.has(whole.id));
}
