// Where a bag's coffee is: in the bag itself, in the freezer, or in portions that have been thawed.
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { deviceDayOf } from '@/redux/model/values/time';
import { freezesOf, isWholeBag } from './portions';

/** @import { Freeze } from './portions' */
/** @import { Bean, Portion } from './records' */

/**
 * The shots of a bag that name one portion, or none.
 * @typedef {{ portionId: string | null, shots: number, grams: number, gramsSinceWeighing: number, lastUse: string }} Use
 */

/** @typedef {Portion & { shots: number, leftG: number, state: 'frozen' | 'thawed' | 'usedUp' }} StockedPortion */

/**
 * @typedef {object} Stock
 * @property {StockedPortion[]} portions Those that were split off, in the order in which they are thawed.
 * @property {Portion[]} bagFreezes The times that the bag itself was frozen, apart from the one in the bean's own fields.
 * @property {string | null} bagFrozenSince While the bag itself is in the freezer.
 * @property {boolean} isFrozenByOwnDates
 * @property {number | null} inBagG What is in the bag itself. Below 0 when more was taken out than it weighed.
 * @property {number | null} leftG In the bag and its portions together.
 * @property {boolean} isAllFrozen
 * @property {string | null} sourceId The portion that the next shot is taken from, or null for the bag itself.
 * @property {Freeze[]} freezes Those of that coffee.
 */

/** Less than the dose of a single espresso is not counted as coffee to pull a shot from. */
const SMALLEST_DOSE_G = 7;

/** @param {Pick<Stock, 'portions'>} stock @param {StockedPortion['state']} state */
export const portionsThatAre = ({ portions }, state) => portions.filter((portion) => portion.state === state);

/** @param {Stock} stock */
export const hasFrozen = (stock) => stock.bagFrozenSince !== null || portionsThatAre(stock, 'frozen').length > 0;

/**
 * A portion that was thawed for this shot comes first, then whatever the last shot was taken from. With nothing out of
 * the freezer, the coffee is ground frozen.
 * @param {Pick<Stock, 'portions'>} stock
 * @param {boolean} hasCoffeeInBag
 * @param {Use | undefined} last That of the last shot.
 */
function sourceOfNextShot(stock, hasCoffeeInBag, last) {
  const thawed = portionsThatAre(stock, 'thawed');
  const lastDay = last ? deviceDayOf(last.lastUse) : '';
  const justThawed = thawed.filter(({ shots, thawedDate }) => shots === 0 && String(thawedDate) >= lastDay);
  if (justThawed.length > 0) return maxBy(justThawed, 'thawedDate')?.id ?? null;

  const lastPortion = stock.portions.find(({ id }) => id === last?.portionId);
  if (lastPortion && lastPortion.state !== 'usedUp') return lastPortion.id;
  if (hasCoffeeInBag && (!lastPortion || thawed.length === 0)) return null;
  return (thawed[0] ?? portionsThatAre(stock, 'frozen')[0] ?? lastPortion)?.id ?? null;
}

/**
 * @param {Bean} bean
 * @param {Portion[]} all The bag's portions.
 * @param {Use[]} uses
 * @param {string} today
 * @returns {Stock}
 */
export function stockOf(bean, all, uses, today) {
  const [bagFreezes, split] = partition(sortBy(all, 'frozenDate', 'createdAt', 'id'), isWholeBag);
  const ids = new Set(split.map(({ id }) => id));
  /** Whatever names no portion of this bag was taken from the bag itself. @param {string | null} id */
  const sourceKey = (id) => (id && ids.has(id) ? `:${id}` : 'bag');
  const usesOf = groupBy(uses, ({ portionId }) => sourceKey(portionId));
  const partsOf = groupBy(split, ({ fromPortionId }) => sourceKey(fromPortionId));

  const portions = split.map((portion) => {
    const key = sourceKey(portion.id);
    const leftG = Number(portion.weightG) - sumBy(usesOf[key], 'grams') - sumBy(partsOf[key], 'weightG');
    const isUsedUp = portion.isUsedUp || (Boolean(usesOf[key] ?? partsOf[key]) && leftG < SMALLEST_DOSE_G);
    /** @type {StockedPortion['state']} */
    const state = isUsedUp ? 'usedUp' : portion.thawedDate ? 'thawed' : 'frozen';
    return { ...portion, shots: sumBy(usesOf[key], 'shots'), leftG: isUsedUp ? 0 : leftG, state };
  });

  const { weighedG, weighedAt, bagWeightG } = bean;
  const isWeighed = weighedG !== null && weighedAt !== null;
  const startG = isWeighed ? weighedG : bagWeightG;
  const splitOff = partsOf.bag?.filter(({ createdAt }) => !isWeighed || createdAt > weighedAt);
  const takenG = sumBy(usesOf.bag, isWeighed ? 'gramsSinceWeighing' : 'grams') + sumBy(splitOff, 'weightG');
  const inBagG = startG === null ? null : startG - takenG;
  const inPortionsG = sumBy(portions, 'leftG');

  // A bean's own dates can be planned ahead.
  const isFrozenByOwnDates = (bean.frozenDate ?? '9') <= today && (bean.thawedDate ?? '9') > today;
  const bagFrozenSince =
    (isFrozenByOwnDates ? bean.frozenDate : bagFreezes.find(({ thawedDate }) => !thawedDate)?.frozenDate) ?? null;
  const hasCoffeeInBag = inBagG === null || inBagG >= SMALLEST_DOSE_G;
  const [frozen, thawed] = [portionsThatAre({ portions }, 'frozen'), portionsThatAre({ portions }, 'thawed')];
  const isBagOut = hasCoffeeInBag && bagFrozenSince === null;
  const sourceId = sourceOfNextShot({ portions }, isBagOut, maxBy(uses, 'lastUse'));
  return {
    portions,
    bagFreezes,
    bagFrozenSince,
    isFrozenByOwnDates,
    inBagG,
    leftG: inBagG === null || portions.length === 0 ? inBagG : Math.max(inBagG, 0) + inPortionsG,
    isAllFrozen: (bagFrozenSince !== null || frozen.length > 0) && !isBagOut && thawed.length === 0,
    sourceId,
    freezes: freezesOf(bean, all, sourceId),
  };
}

/** The portion that has been frozen longest. Without one, only the bag itself is left to thaw. @param {Stock} stock */
export const nextToThaw = (stock) => portionsThatAre(stock, 'frozen').at(0);

/**
 * What is left of a bag and its portions, where that is known. A bag that was never frozen or weighed needs no stock.
 * @param {Pick<Bean, 'bagWeightG'>} bean
 * @param {{ gramsLogged: number, stock?: Stock | null }} use
 */
export function gramsLeftOf({ bagWeightG }, { gramsLogged, stock }) {
  if (stock) return stock.leftG;
  return bagWeightG === null ? null : bagWeightG - gramsLogged;
}
