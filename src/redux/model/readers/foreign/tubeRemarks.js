// A tube that another app keeps as a bean of its own can say things that its bag does not.
import { FIELD, isBlank } from '@/redux/model/records/fields';
import { remarkOf } from './foreignValues';

/** @import { Bean } from '@/redux/model/records/records' */

/** These are about the tube alone, and are no details of the coffee. */
export const OF_TUBE = {
  bagWeightG: null,
  price: null,
  weighedG: null,
  weighedAt: null,
  frozenDate: null,
  thawedDate: null,
  notes: null,
};

const BOOKKEEPING = ['id', 'createdAt', 'updatedAt', 'fieldTimes', 'previousBagId', 'archived'];

/**
 * Those things, as lines for its portion's notes.
 * @param {Bean} tube
 * @param {Bean} bag
 */
export function remarksOnTube(tube, bag) {
  const known = new Set(bag.notes?.split('\n'));
  const keys = /** @type {(keyof Bean & keyof typeof FIELD)[]} */ (Object.keys(tube)).filter(
    (key) => !(key in OF_TUBE) && !BOOKKEEPING.includes(key) && !isBlank(tube[key]) && tube[key] !== bag[key],
  );
  return [
    ...(tube.notes?.split('\n') ?? []).filter((line) => line && !known.has(line)),
    ...keys.map((key) => (tube[key] === true ? FIELD[key].label() : remarkOf(FIELD[key].label(), String(tube[key])))),
  ];
}
