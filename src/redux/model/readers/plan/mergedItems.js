// A backup can hold or name an item that the user has since merged into another. The merge is then made in it too.
import * as v from '@badrap/valita';
import sortBy from 'lodash/sortBy';

import { byEntity } from '@/redux/model/records/counts';
import { gainsFrom, withBulkChanges } from '@/redux/model/records/edits';
import { createFollower, keyOfItem, withItemsOf } from '@/redux/model/records/merges';
import { isLibraryKind, LIBRARY_KINDS } from '@/redux/model/records/records';
import { isId } from '@/redux/model/values/ids';

/** @import { ItemMerge } from '@/redux/model/records/merges' */
/** @import { Entity, LibraryKind } from '@/redux/model/records/records' */
/** @import { LocalLog } from './localLog' */
/** @import { Values } from './versions' */

const BACKUP_MERGE = v.object({
  entity: v.union(...LIBRARY_KINDS.map((kind) => v.literal(kind))),
  id: v.string().assert(isId),
  intoId: v.string().assert(isId).nullable(),
  decidedAt: v.string().assert((text) => new Date(text).toJSON() === text),
});

/**
 * @param {unknown} entry
 * @returns {ItemMerge[]} None, when it cannot be read.
 */
export function fromBackupMerge(entry) {
  const result = BACKUP_MERGE.try(entry, { mode: 'strip' });
  return result.ok ? [result.value] : [];
}

/**
 * @param {Record<LibraryKind, Values[]>} items The file's.
 * @param {ItemMerge[]} inFile
 * @param {LocalLog} local
 */
export function findMergedItems(items, inFile, { merges, library }) {
  const here = new Map(merges.map((merge) => [keyOfItem(merge), merge]));
  const later = sortBy(inFile, 'decidedAt').filter(
    (merge) => merge.decidedAt > (here.get(keyOfItem(merge))?.decidedAt ?? ''),
  );
  const gone = new Set(merges.filter(({ intoId }) => intoId).map(keyOfItem));
  for (const merge of later) if (!merge.intoId) gone.delete(keyOfItem(merge));

  const arriving = byEntity(() => new Set());
  for (const entity of LIBRARY_KINDS) {
    for (const { id } of items[entity]) if (!gone.has(keyOfItem({ entity, id }))) arriving[entity].add(id);
  }
  const follow = createFollower([...merges, ...later], (kind, id) => library[kind].has(id) || arriving[kind].has(id));

  /** What a local item was to gain, it gained then. @type {Map<string, Values[]>} By the one that is new here. */
  const sources = new Map();
  for (const entity of LIBRARY_KINDS) {
    for (const item of items[entity]) {
      const id = follow(entity, item.id);
      const key = keyOfItem({ entity, id });
      if (id !== item.id && !library[entity].has(id)) sources.set(key, [...(sources.get(key) ?? []), item]);
    }
  }

  return {
    /** The file's decisions that this log takes over. */
    later,

    /** @param {Entity} entity @param {Values} record */
    isMerged: (entity, { id }) => isLibraryKind(entity) && follow(entity, id) !== id,

    /**
     * The record as the merges would have left it: just newer, so that the move reaches the file's device too.
     * @param {Entity} entity
     * @param {any} record
     * @returns {Values}
     */
    afterMerges(entity, record) {
      if (merges.length + later.length === 0) return record;
      const gained = (sources.get(keyOfItem({ entity, id: record.id })) ?? []).reduce(
        (target, source) => ({ ...target, ...gainsFrom(/** @type {LibraryKind} */ (entity), source, target) }),
        record,
      );
      const moved = withItemsOf(gained, follow);
      return moved === record ? record : withBulkChanges(record, moved);
    },
  };
}
