// A row that names a bean but no roast date belongs to the bag of that bean that was in use on the row's day.
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import memoize from 'lodash/memoize';

import { likeness, nameKey } from '@/redux/model/readers/foreign/libraryMatcher';
import { blankRecord } from '@/redux/model/records/fields';
import { isStableId, stableId } from '@/redux/model/values/ids';
import { deviceDayOf, wallClockOf } from '@/redux/model/values/time';

/** @import { Values } from './versions' */

/**
 * @param {Map<string, Values>} stored The library's beans.
 * @param {Values[]} arriving The file's.
 */
export function createBagFinder(stored, arriving) {
  const beans = new Map([...arriving.map((bean) => /** @type {const} */ ([bean.id, bean])), ...stored]);
  const namesakes = groupBy([...stored.values()], ({ name }) => `:${nameKey(name)}`);
  const successors = groupBy([...stored.values()], ({ previousBagId }) => `:${previousBagId}`);
  const startOf = memoize((/** @type {Values} */ bag) => bag.roastDate ?? deviceDayOf(bag.createdAt));

  /** The bag, the others with its name and roaster, and the bags that followed any of them. */
  const familyOf = memoize((/** @type {Values} */ bag) => {
    const named = namesakes[`:${nameKey(bag.name)}`] ?? [];
    const family = new Set([bag, ...named.filter((other) => likeness(other, { roaster: bag.roaster }) >= 0)]);
    for (const { id } of family) for (const next of successors[`:${id}`] ?? []) family.add(next);
    return [...family];
  });

  /** New bags, for shots that are older than every bag of their bean. By the later bag's id. @type {Map<string, Values>} */
  const added = new Map();
  /** @param {Values} later @param {string} createdAt */
  function bagBefore({ id, name, roaster }, createdAt) {
    const values = { id: stableId(`before ${id}`), name, roaster, archived: true, createdAt, updatedAt: createdAt };
    if (!stored.has(values.id) && !added.has(id)) added.set(id, blankRecord('beans', values));
    return values.id;
  }

  return {
    added,
    /** @param {any} shot @returns {string} The id of its bag. */
    bagOf(shot) {
      const bag = beans.get(shot.beanId);
      if (!bag || (!bag.roastDate && familyOf(bag).length === 1)) return shot.beanId;
      const day = wallClockOf(shot).slice(0, 10);
      const isOnlyAName = !bag.roastDate && isStableId(bag.id);
      if (startOf(bag) <= day && !bag.archived && !isOnlyAName) return bag.id;
      const begun = familyOf(bag).filter((other) => startOf(other) <= day);
      const found = maxBy(begun, startOf) ?? familyOf(bag).find(({ roastDate }) => !roastDate);
      // If the bag was in the library on that day, its roast date is wrong, and the shot does belong to it.
      return found?.id ?? (day < deviceDayOf(bag.createdAt) ? bagBefore(bag, shot.createdAt) : bag.id);
    },
  };
}
