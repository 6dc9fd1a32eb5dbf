// A portion is coffee that was split off a bag and frozen, and a shot names the portion that it came from.
// A portion without a weight stands for the bag itself in the freezer, as a bean's own `frozenDate` and `thawedDate` do.
import sortBy from 'lodash/sortBy';

import { daysBetween } from '@/redux/model/values/time';

/** @import { Bean, Portion } from './records' */
/** @typedef {{ frozenDate: string, thawedDate: string | null }} Freeze One stay in the freezer. */

export const MOST_PORTIONS_AT_ONCE = 200;

/** @param {Pick<Portion, 'weightG'>} portion */
export const isWholeBag = ({ weightG }) => weightG === null;

/**
 * @param {Partial<Pick<Bean, 'frozenDate' | 'thawedDate'>>} record
 * @returns {Freeze[]}
 */
export const ownFreezeOf = ({ frozenDate, thawedDate = null }) => (frozenDate ? [{ frozenDate, thawedDate }] : []);

/**
 * The times that some coffee has spent in the freezer: as a portion, as the portion that it was split from, and in its
 * bag. Each counts only up to the day on which the coffee was taken out of it.
 * @param {Pick<Bean, 'frozenDate' | 'thawedDate'>} bean
 * @param {Portion[]} portions The bag's.
 * @param {string | null} portionId With null, or a portion of another bag, the coffee is from the bag itself.
 * @returns {Freeze[]}
 */
export function freezesOf(bean, portions, portionId) {
  const chain = new Set(portions.filter((portion) => portion.id === portionId && !isWholeBag(portion)));
  // A set's loop also visits what is added on the way, and ends even if a file has portions in a circle.
  for (const { fromPortionId } of chain) for (const each of portions) if (each.id === fromPortionId) chain.add(each);
  const containers = [...chain].map(ownFreezeOf).concat([[bean, ...portions.filter(isWholeBag)].flatMap(ownFreezeOf)]);
  return containers.flatMap((freezes, index) => {
    const leftOn = containers[index - 1]?.[0].frozenDate;
    return freezes.map(({ frozenDate, thawedDate }) => ({
      frozenDate,
      thawedDate: leftOn && (!thawedDate || leftOn < thawedDate) ? leftOn : thawedDate,
    }));
  });
}

/**
 * How many of the days from one day to another were spent frozen. Freezes that overlap count once.
 * @param {Freeze[]} freezes
 * @param {string} from
 * @param {string} to
 */
export function frozenDaysBetween(freezes, from, to) {
  let [days, countedUpTo] = [0, from];
  for (const { frozenDate, thawedDate } of sortBy(freezes, 'frozenDate')) {
    const [start, end] = [
      frozenDate > countedUpTo ? frozenDate : countedUpTo,
      thawedDate && thawedDate < to ? thawedDate : to,
    ];
    if (end > start) [days, countedUpTo] = [days + daysBetween(start, end), end];
  }
  return days;
}

/**
 * The labels of portions that are frozen together. A number at the end counts on, so "K08" gives K08, K09, K10. Any
 * other label is numbered from 1.
 * @param {string | null} first
 * @param {number} count
 */
export function labelsFrom(first, count) {
  const [, stem = `${first} `, digits = '1'] = /^(.*?)(\d{1,9})$/.exec(first ?? '') ?? [];
  return Array.from({ length: count }, (_, index) =>
    first === null || count === 1 ? first : stem + String(Number(digits) + index).padStart(digits.length, '0'),
  );
}
