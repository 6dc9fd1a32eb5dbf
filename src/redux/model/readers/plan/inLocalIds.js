// Puts a backup into the ids of this log, so that it can be merged by id.
import { byEntity } from '@/redux/model/records/counts';
import { withItemsOf } from '@/redux/model/records/merges';
import { ENTITIES } from '@/redux/model/records/records';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { findLinks, linkEntry } from './links';
import { findMergedItems } from './mergedItems';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Entity } from '@/redux/model/records/records' */
/** @import { Link } from './links' */
/** @import { LocalLog } from './localLog' */
/** @import { CheckedRecords } from './planRecords' */
/** @import { Values } from './versions' */

/**
 * @typedef {object} Arrival
 * @property {Values} record
 * @property {Values} original As the file has it.
 * @property {boolean} isFirstMeeting Its local version was made apart from it.
 * @property {boolean} isMerged It is an item that the user merged into another.
 */

/**
 * @param {CheckedRecords} checked
 * @param {LocalLog} local
 * @param {Pause} pause
 */
export async function inLocalIds({ records, originals, importEntries, merges, hasLocalIds }, local, pause) {
  const entriesOf = byEntity((entity) => importEntries.filter((entry) => entry.entity === entity));
  const links = byEntity(() => /** @type {Map<string, Link>} */ (new Map()));
  for (const entity of hasLocalIds ? [] : ENTITIES) {
    links[entity] = await findLinks(entity, records[entity], entriesOf[entity], local);
  }
  const isLinked = ENTITIES.some((entity) => links[entity].size > 0);
  /** @param {Entity} entity @param {string} id */
  const localIdOf = (entity, id) => links[entity].get(id)?.localId ?? id;
  /** @param {Entity} entity @param {Values} record */
  const linked = (entity, record) =>
    isLinked ? withItemsOf({ ...record, id: localIdOf(entity, record.id) }, localIdOf) : record;

  const items = byEntity((entity) => (entity === 'shots' ? [] : records[entity].map((item) => linked(entity, item))));
  const { later, isMerged, afterMerges } = findMergedItems(
    items,
    merges.map((merge) => ({ ...merge, intoId: merge.intoId && localIdOf(merge.entity, merge.intoId) })),
    local,
  );

  const arrivals = byEntity(() => /** @type {Arrival[]} */ ([]));
  for (const entity of ENTITIES) {
    await eachWithPauses(/** @type {Values[]} */ (records[entity]), pause, (given) => {
      const record = afterMerges(entity, linked(entity, given));
      arrivals[entity].push({
        record,
        original: originals.get(given) ?? given,
        isFirstMeeting: links[entity].get(given.id)?.isNew ?? false,
        isMerged: isMerged(entity, record),
      });
    });
    const brought = entriesOf[entity].map((entry) =>
      isLinked
        ? { ...entry, localId: localIdOf(entity, entry.localId), fileValues: withItemsOf(entry.fileValues, localIdOf) }
        : entry,
    );
    const made = [...links[entity]].map(([id, { localId }]) => linkEntry(entity, id, localId));
    entriesOf[entity] = [...brought, ...made];
  }
  return { arrivals, importEntries: entriesOf, merges: later };
}
