// A coffee is the bags that follow each other, or that share a name and a roaster.
import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import { foldForSearch } from '@/redux/model/values/search';
import { RECIPE_KEYS } from './fields';

/** @import { Bean } from './records' */
/** @typedef {Pick<Bean, 'id' | 'name' | 'roaster' | 'previousBagId'>} Bag */

/** @param {string | null} text */
export const valueKey = (text) =>
  foldForSearch(text ?? '')
    .trim()
    .replace(/\s+/g, ' ');

/** @param {Bag} bag */
export const coffeeKey = ({ name, roaster }) => `${valueKey(name)}\n${valueKey(roaster)}`;

/**
 * Makes a function that gives the bags of a bean's coffee. Call it once for each coffee.
 * @template {Bag} T
 * @param {T[]} beans
 */
function createCoffeeFinder(beans) {
  const [byId, byPrevious, byCoffee] = [
    groupBy(beans, ({ id }) => `:${id}`),
    groupBy(beans, ({ previousBagId }) => `:${previousBagId}`),
    groupBy(beans, coffeeKey),
  ];
  return (/** @type {string | null} */ beanId) => {
    const bags = new Set(byId[`:${beanId}`]);
    // A set's loop also visits what is added on the way.
    for (const bag of bags) {
      const related = [byId[`:${bag.previousBagId}`], byPrevious[`:${bag.id}`], byCoffee[coffeeKey(bag)]];
      delete byCoffee[coffeeKey(bag)];
      for (const other of related.flatMap((list) => list ?? [])) bags.add(other);
    }
    return bags;
  };
}

/**
 * Every bag of a bean's coffee, that bean included, in the library's order.
 * @template {Bag} T
 * @param {string | null} beanId
 * @param {T[]} beans
 */
export function bagsOfCoffee(beanId, beans) {
  const bags = createCoffeeFinder(beans)(beanId);
  return beans.filter((bean) => bags.has(bean));
}

/**
 * The bags of each coffee, in the library's order.
 * @param {Bean[]} beans
 */
export function groupIntoCoffees(beans) {
  const findBags = createCoffeeFinder(beans);
  /** The first bag of each bag's coffee. @type {Map<Bean, string>} */
  const firstIds = new Map();
  for (const bean of beans) if (!firstIds.has(bean)) for (const bag of findBags(bean.id)) firstIds.set(bag, bean.id);
  return Object.values(groupBy(beans, (bean) => `:${firstIds.get(bean)}`));
}

/** The details that are the same from bag to bag. */
const COFFEE_KEYS = /** @type {const} */ ([
  'name',
  'roaster',
  'origin',
  'region',
  'variety',
  'process',
  'roastLevel',
  'flavours',
  'isDecaf',
  'link',
  'buyAgain',
]);

/**
 * A coffee's newest bag, with the details that only earlier bags have.
 * @param {Bean[]} bags Newest first.
 * @returns {Bean}
 */
export const detailsOfCoffee = (bags) => ({
  ...bags[0],
  ...Object.fromEntries(COFFEE_KEYS.map((key) => [key, (bags.find((bag) => bag[key]) ?? bags[0])[key]])),
});

/**
 * The open bag of a bean's coffee, when it has exactly one.
 * @param {string} beanId
 * @param {Bean[]} beans
 */
export function onlyOpenBag(beanId, beans) {
  const open = bagsOfCoffee(beanId, beans).filter(({ archived }) => !archived);
  return open.length === 1 ? open[0] : null;
}

/**
 * The bags of a bean's coffee that came before it, latest first: those that it follows, then the others by when they were added.
 * @template {Bag & { createdAt: string }} T
 * @param {string | null} beanId
 * @param {T[]} beans
 */
export function earlierBags(beanId, beans) {
  const bags = bagsOfCoffee(beanId, beans);
  const chain = new Set(bags.filter(({ id }) => id === beanId));
  // Merging two logs can leave bags that follow each other in a circle. The set then stops growing, which ends the
  // loop.
  for (const { previousBagId } of chain) bags.filter(({ id }) => id === previousBagId).forEach((bag) => chain.add(bag));
  const [bean, ...followed] = chain;
  const others = bags.filter((bag) => !chain.has(bag) && bag.createdAt < bean.createdAt);
  return [...followed, ...sortBy(others, 'createdAt').reverse()];
}

/**
 * The different values that beans have in a field, the most used first.
 * @param {Bean[]} beans
 * @param {'roaster' | 'origin' | 'region' | 'variety' | 'process'} key
 */
export const valuesInUse = (beans, key) =>
  sortBy(
    groupBy(
      beans.flatMap((bean) => bean[key] ?? []),
      valueKey,
    ),
    ({ length }) => -length,
  ).map(([value]) => value);

/**
 * What a new bag takes from the bag before it.
 * @param {Bean} bag
 */
export const followingBag = (bag) => ({
  ...pick(bag, ...COFFEE_KEYS, 'bagWeightG', 'price', 'notes', ...RECIPE_KEYS),
  previousBagId: bag.id,
});
