// An item that was merged into another is gone, but files, drafts, quarantine and other devices still name it.
import { FIELD } from './fields';
import { LIBRARY_KINDS, REFERENCE_KEYS } from './records';

/** @import { Entity, LibraryKind } from './records' */

/**
 * The user's last word on an item. It has no effect in a log that still holds that item.
 * @typedef {object} ItemMerge
 * @property {LibraryKind} entity
 * @property {string} id
 * @property {string | null} intoId null after Undo.
 * @property {string} decidedAt Between two logs, the later one holds.
 */

/** @typedef {(entity: Entity, id: string) => string} ItemIdOf Another id for an item, or the same. */

/** @type {[LibraryKind, string][]} */
const REFERENCES = LIBRARY_KINDS.map((kind) => [kind, REFERENCE_KEYS[kind]]);
REFERENCES.push(['beans', FIELD.previousBagId.key]);

/** @param {{ entity: string, id: string }} item */
export const keyOfItem = ({ entity, id }) => `${entity} ${id}`;

/**
 * Follows an item through its merges to one that is there. It keeps its id when they lead to none.
 * @param {ItemMerge[]} merges Of two for one item, the second holds.
 * @param {(kind: LibraryKind, id: string) => boolean} isThere
 * @returns {ItemIdOf}
 */
export function createFollower(merges, isThere) {
  const targets = new Map(merges.map((merge) => [keyOfItem(merge), merge.intoId]));
  return (entity, first) => {
    if (!targets.has(keyOfItem({ entity, id: first }))) return first;
    /** @type {string | null | undefined} */
    let id = first;
    // The merges of two devices can go in a circle.
    for (let left = targets.size; id && left >= 0; left -= 1) {
      if (isThere(/** @type {LibraryKind} */ (entity), id)) return id;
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
  for (const [kind, key] of REFERENCES) {
    const id = result?.[key];
    const other = typeof id === 'string' ? idOf(kind, id) : id;
    if (other !== id)
      result = { ...result, [key]: key === FIELD.previousBagId.key && other === result.id ? null : other };
  }
  return result;
}
