// An item that was merged into another is gone, but files, drafts, quarantine and other devices still name it.
import uniqBy from 'lodash/uniqBy';

import { idsIn, toIdSet } from '@/redux/model/values/idSets';
import { REFERENCES } from './kinds';

/** @import { Deletion } from './deletions' */
/** @import { Entity } from './records' */

/** @typedef {(entity: Entity, id: string) => string} ItemIdOf Another id for an item, or the same. */

/** A key refers to the same kind in every record that has it. */
const REFERENCES_BY_KEY = uniqBy(REFERENCES, 'key');

/** @param {{ entity: string, id: string }} item */
export const keyOfItem = ({ entity, id }) => `${entity} ${id}`;

/**
 * Follows an item through its merges to one that is there. It keeps its id when they lead to none.
 * @param {Deletion[]} deletions
 * @param {(kind: Entity, id: string) => boolean} isThere
 * @returns {ItemIdOf}
 */
export function createFollower(deletions, isThere) {
  const targets = new Map(deletions.filter(({ intoId }) => intoId).map((merge) => [keyOfItem(merge), merge.intoId]));
  return (entity, first) => {
    if (!targets.has(keyOfItem({ entity, id: first }))) return first;
    /** @type {string | undefined} */
    let id = first;
    // The merges of two devices can go in a circle.
    for (let left = targets.size; id && left >= 0; left -= 1) {
      if (isThere(entity, id)) return id;
      id = targets.get(keyOfItem({ entity, id }));
    }
    return first;
  };
}

/**
 * The values, naming other items. It is the same object when none differs.
 * @template T
 * @param {T} values Anything, as in quarantine.
 * @param {ItemIdOf} idOf
 * @returns {T}
 */
export function withItemsOf(values, idOf) {
  let result = /** @type {any} */ (values);
  for (const { from, to, key, isSet } of REFERENCES_BY_KEY) {
    const id = result?.[key];
    if (typeof id !== 'string') continue;
    const other = isSet ? toIdSet(idsIn(id).map((each) => idOf(to, each))) : idOf(to, id);
    // A bag cannot be its own previous bag.
    if (other !== id) result = { ...result, [key]: from === to && other === result.id ? null : other };
  }
  return result;
}
