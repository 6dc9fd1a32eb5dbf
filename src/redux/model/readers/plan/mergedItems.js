// A backup can hold an item that the user has since merged into another.
import { MERGED_HERE } from '@/redux/model/records/edits';
import { FIELD } from '@/redux/model/records/fields';
import { LIBRARY_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';

/** @import { Entity } from '@/redux/model/records/records' */
/** @import { LocalLog } from './localLog' */
/** @import { RecordLists } from './planRecords' */
/** @import { Values } from './versions' */

/**
 * @param {RecordLists} records
 * @param {LocalLog} local
 */
export async function findMergedItems(records, local) {
  /** @type {Map<string, string>} The local id, by the file's kind and id. */
  const targets = new Map();
  for (const kind of LIBRARY_KINDS) {
    const absent = records[kind].map(({ id }) => id).filter((id) => !local.library[kind].has(id));
    for (const { id, localId, source } of (await local.recall(kind, absent)).values()) {
      if (source === MERGED_HERE && local.library[kind].has(localId)) targets.set(`${kind} ${id}`, localId);
    }
  }
  const references = [...Object.entries(REFERENCE_KEYS), ['beans', FIELD.previousBagId.key]];
  return {
    /** @param {Entity} entity @param {Values} record */
    isMerged: (entity, { id }) => targets.size > 0 && targets.has(`${entity} ${id}`),

    /** The record, naming the items that took the place of those that it names. @param {Values} record */
    redirect(record) {
      if (targets.size === 0) return record;
      const moved = references.flatMap(([kind, key]) => {
        const id = targets.get(`${kind} ${record[key]}`);
        return id ? [[key, id === record.id ? null : id]] : [];
      });
      return { ...record, ...Object.fromEntries(moved) };
    },
  };
}
