// Puts a backup into the ids of this log, so that it can be merged by id.
import { byEntity } from '@/redux/model/records/counts';
import { withItemsOf } from '@/redux/model/records/merges';
import { ENTITIES } from '@/redux/model/records/records';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { findLinks, linkEntry } from './links';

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
 */

/**
 * @param {CheckedRecords} checked
 * @param {LocalLog} local
 * @param {Pause} pause
 */
export async function inLocalIds({ records, originals, importEntries, deletions, hasLocalIds }, local, pause) {
  const entriesOf = byEntity((entity) => importEntries.filter((entry) => entry.entity === entity));
  const links = byEntity(() => /** @type {Map<string, Link>} */ (new Map()));
  for (const entity of hasLocalIds ? [] : ENTITIES) {
    const deleted = deletions.filter((deletion) => deletion.entity === entity);
    links[entity] = await findLinks(entity, [...records[entity], ...deleted], entriesOf[entity], local);
  }
  const isLinked = ENTITIES.some((entity) => links[entity].size > 0);
  /** @param {Entity} entity @param {string} id */
  const localIdOf = (entity, id) => links[entity].get(id)?.localId ?? id;
  /** @param {Entity} entity @param {Values} record */
  const linked = (entity, record) =>
    isLinked ? withItemsOf({ ...record, id: localIdOf(entity, record.id) }, localIdOf) : record;

  const arrivals = byEntity(() => /** @type {Arrival[]} */ ([]));
  for (const entity of ENTITIES) {
    await eachWithPauses(/** @type {Values[]} */ (records[entity]), pause, (given) => {
      arrivals[entity].push({
        record: linked(entity, given),
        original: originals.get(given) ?? given,
        isFirstMeeting: links[entity].get(given.id)?.isNew ?? false,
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
  const markers = deletions.map(({ entity, id, intoId, ...decision }) => ({
    ...decision,
    entity,
    id: localIdOf(entity, id),
    ...(intoId && { intoId: localIdOf(entity, intoId) }),
  }));
  return { arrivals, importEntries: entriesOf, deletions: markers };
}
